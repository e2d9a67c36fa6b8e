import { expandRect } from '../../../domain/geometry/rects';
import type { ImageRect } from '../../../domain/geometry/types';
import { CORE_INK, measureRowCoverage } from '../ink/inkMask';
import type { PageLayout } from '../layout/analyzePage';
import { findTextBeside } from '../layout/findNearbyText';
import type { Enclosure } from './findEnclosures';
import { isShaded } from './isShaded';

// Lengths are in text heights.
const MAX_CHECKBOX_SIZE = 2.7;
/** A larger square may be for a digit or a letter, so it needs a label to count as a checkbox. */
const MAX_UNLABELED_SIZE = 1.7;
const MIN_SQUARE_SIZE = 0.65;
/** Larger than a lower-case o. */
const MIN_BUBBLE_SIZE = 0.9;
/** Narrower than a word space and wider than the gap between letters. */
const MIN_SIDE_CLEARANCE = 0.22;
const MAX_LABEL_DISTANCE = 3;

/** Above that of the counter of a capital D. */
const MIN_SQUARE_RECTANGULARITY = 0.9;
const MIN_BUBBLE_RECTANGULARITY = 0.7;
const MAX_SQUARE_ASPECT_RATIO = 1.3;
/** The counter of a letter O or a zero is taller than it is wide. */
const MAX_BUBBLE_ASPECT_RATIO = 1.12;

function hasCheckboxShape(enclosure: Enclosure, textHeight: number): boolean {
  const { w, h, outline, rectangularity } = enclosure;
  const size = Math.max(outline.w, outline.h);
  const aspectRatio = Math.max(w, h) / Math.min(w, h);
  const hasThinOutline = size - Math.max(w, h) <= Math.max(0.4 * size, 0.6 * textHeight);
  if (size > MAX_CHECKBOX_SIZE * textHeight || !hasThinOutline) return false;
  if (rectangularity >= MIN_SQUARE_RECTANGULARITY) {
    return aspectRatio <= MAX_SQUARE_ASPECT_RATIO && size >= MIN_SQUARE_SIZE * textHeight;
  }
  return (
    rectangularity >= MIN_BUBBLE_RECTANGULARITY &&
    aspectRatio <= MAX_BUBBLE_ASPECT_RATIO &&
    size >= MIN_BUBBLE_SIZE * textHeight
  );
}

function isPartOfWord({ outline }: Enclosure, { mask, textHeight }: PageLayout): boolean {
  const w = MIN_SIDE_CLEARANCE * Math.max(textHeight, outline.h);
  return [outline.x - w, outline.x + outline.w].some(
    (x) => measureRowCoverage(mask, { x, y: outline.y, w, h: outline.h }, CORE_INK) > 0,
  );
}

function isForWriting({ outline, rectangularity }: Enclosure, page: PageLayout): boolean {
  if (rectangularity < MIN_SQUARE_RECTANGULARITY || outline.h <= MAX_UNLABELED_SIZE * page.textHeight)
    return false;
  const { left, right } = findTextBeside(outline, MAX_LABEL_DISTANCE * page.textHeight, page);
  return left !== undefined || right === undefined;
}

/** Returns the empty squares and bubbles that stand apart from the text. */
export function findCheckboxes(enclosures: Enclosure[], page: PageLayout): ImageRect[] {
  return enclosures
    .filter((enclosure) => enclosure.isEmpty && hasCheckboxShape(enclosure, page.textHeight))
    .filter(
      (enclosure) =>
        !isPartOfWord(enclosure, page) && !isForWriting(enclosure, page) && !isShaded(enclosure, page),
    )
    .map(({ outline }) => expandRect(outline, 0));
}
