import { expandRect, getRectCenter } from '../../../domain/geometry/rects';
import type { ImageRect } from '../../../domain/geometry/types';
import { measureRowCoverage } from '../ink/inkMask';
import type { PageLayout } from '../layout/analyzePage';
import { findTextBeside } from '../layout/findNearbyText';
import { getAspectRatio } from '../layout/rectRelations';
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
const MAX_LETTER_COUNTER_WIDTH = 0.72;
const MAX_LABEL_DISTANCE = 3;
const MAX_BORDER_WIDTH = 0.4;
const BORDER_WIDTH = 0.15;

/** Above that of the counter of a capital D. */
const MIN_SQUARE_RECTANGULARITY = 0.9;
/** Deskewing leaves steps of one pixel in the sides of a square. */
const MIN_RAGGED_SQUARE_RECTANGULARITY = 0.85;
const MIN_SHARP_SQUARE_RECTANGULARITY = 0.96;
const MIN_BUBBLE_RECTANGULARITY = 0.7;
/** The stem of a b, d, g or p makes its outline longer. */
const MAX_OUTLINE_ASPECT_RATIO = 1.25;
/** As a fraction of the outline's size. It allows for a drop shadow; the counter of a B, P or R lies further out. */
const MAX_CENTER_OFFSET = 0.15;
const MAX_SQUARE_ASPECT_RATIO = 1.2;
/** The counter of a letter O or a zero is taller than it is wide. */
const MAX_BUBBLE_ASPECT_RATIO = 1.09;
/** Relative to the capitals of the neighbouring text. */
const MAX_LETTER_HEIGHT_RATIO = 1.3;
const MAX_WORD_SPACE_RATIO = 0.8;

function isSquare({ w, rectangularity }: Enclosure, textHeight: number): boolean {
  const isWiderThanLetters = w > MAX_LETTER_COUNTER_WIDTH * textHeight;
  return (
    rectangularity >= (isWiderThanLetters ? MIN_RAGGED_SQUARE_RECTANGULARITY : MIN_SQUARE_RECTANGULARITY)
  );
}

function measureCenterOffset(enclosure: Enclosure): number {
  const [x, y] = getRectCenter(enclosure);
  const [outlineX, outlineY] = getRectCenter(enclosure.outline);
  return Math.hypot(x - outlineX, y - outlineY);
}

function hasCheckboxShape(enclosure: Enclosure, textHeight: number): boolean {
  const { w, h, outline, rectangularity } = enclosure;
  const size = Math.max(outline.w, outline.h);
  // Thresholding can add a pixel to either side length.
  const aspectRatio = (Math.max(w, h) - 1) / Math.min(w, h);
  const hasThinOutline = size - Math.max(w, h) <= 2 * MAX_BORDER_WIDTH * textHeight;
  if (size > MAX_CHECKBOX_SIZE * textHeight || !hasThinOutline) return false;
  if (getAspectRatio(outline) > MAX_OUTLINE_ASPECT_RATIO) return false;
  if (measureCenterOffset(enclosure) > MAX_CENTER_OFFSET * size) return false;
  if (isSquare(enclosure, textHeight)) {
    return aspectRatio <= MAX_SQUARE_ASPECT_RATIO && size >= MIN_SQUARE_SIZE * textHeight;
  }
  return (
    rectangularity >= MIN_BUBBLE_RECTANGULARITY &&
    aspectRatio <= MAX_BUBBLE_ASPECT_RATIO &&
    size >= MIN_BUBBLE_SIZE * textHeight
  );
}

/** A label may start right after a square, since few letters are square. A bubble needs space on both sides. */
function isPartOfWord(enclosure: Enclosure, { mask, textHeight }: PageLayout): boolean {
  const { outline } = enclosure;
  const w = MIN_SIDE_CLEARANCE * Math.max(textHeight, outline.h);
  const [hasLeftNeighbor, hasRightNeighbor] = [outline.x - w, outline.x + outline.w].map(
    (x) => measureRowCoverage(mask, { x, y: outline.y, w, h: outline.h }) > 0,
  );
  return hasLeftNeighbor || (hasRightNeighbor && enclosure.rectangularity < MIN_SHARP_SQUARE_RECTANGULARITY);
}

function isForWriting({ outline }: Enclosure, page: PageLayout): boolean {
  if (outline.h <= MAX_UNLABELED_SIZE * page.textHeight) return false;
  const { left, right } = findTextBeside(outline, MAX_LABEL_DISTANCE * page.textHeight, page);
  return left !== undefined || right === undefined;
}

/** Returns whether a circle is no taller than the word that it follows, as a letter O would be. */
function isLetterO({ outline }: Enclosure, page: PageLayout): boolean {
  const { left } = findTextBeside(outline, 0, page);
  if (left === undefined || outline.h > MAX_LETTER_HEIGHT_RATIO * left.textHeight) return false;
  const w = MAX_WORD_SPACE_RATIO * left.textHeight;
  return measureRowCoverage(page.mask, { x: outline.x - w, y: outline.y, w, h: outline.h }) > 0;
}

/** Returns whether two enclosures are of one size and share a row or a column, as alternative answers do. */
function areAlternatives(first: Enclosure, second: Enclosure): boolean {
  const isAligned = Math.min(Math.abs(first.x - second.x), Math.abs(first.y - second.y)) < first.h / 3;
  return first !== second && isAligned && Math.abs(first.h - second.h) < first.h / 5;
}

/** Returns the empty squares and bubbles that stand apart from the text. */
export function findCheckboxes(enclosures: Enclosure[], page: PageLayout): ImageRect[] {
  const candidates = enclosures
    .filter((enclosure) => enclosure.isEmpty && hasCheckboxShape(enclosure, page.textHeight))
    .filter((enclosure) => !isPartOfWord(enclosure, page) && !isShaded(enclosure, page));
  const squares = candidates.filter(
    (candidate) => isSquare(candidate, page.textHeight) && !isForWriting(candidate, page),
  );
  const circles = candidates.filter(
    (candidate) => !isSquare(candidate, page.textHeight) && !isLetterO(candidate, page),
  );
  const bubbles = circles.filter((circle) =>
    [...circles, ...squares].some((other) => areAlternatives(circle, other)),
  );
  return [...squares, ...bubbles].map((checkbox) => expandRect(checkbox, BORDER_WIDTH * page.textHeight));
}
