import { getHorizontalOverlap, getVerticalOverlap } from '../../../domain/geometry/rects';
import type { ImageRect } from '../../../domain/geometry/types';
import { CORE_INK, measureRowCoverage } from '../ink/inkMask';
import type { PageLayout } from '../layout/analyzePage';
import { containsRect } from '../layout/rectRelations';
import type { Rule } from './findRules';

// Lengths are in text heights.
/** Less than the space under the previous line of single-spaced text. */
const MIN_CLEARANCE = 0.9;
/** Skips the rule's own ragged edge. */
const EDGE_MARGIN = 0.2;
const MIN_PART_WIDTH = 1.25;
/** A neighbouring letter, a question number or a unit may overhang an end of the rule. */
const MAX_COVERED_WIDTH = 2;
const MIN_LABELED_PART_WIDTH = 4;

function findUncoveredParts(rule: Rule, { mask, textHeight }: PageLayout): Rule[] {
  const top = Math.min(...rule.segments.map((segment) => segment.y));
  const y = rule.y - MIN_CLEARANCE * textHeight;
  const h = Math.min(top, rule.y - EDGE_MARGIN * textHeight) - y;
  const parts: Rule[] = [];
  for (let x = rule.x; x < rule.x + rule.w; x++) {
    const startX = x;
    while (x < rule.x + rule.w && measureRowCoverage(mask, { x, y, w: 1, h }, CORE_INK) * h < 1.5) x++;
    if (x - startX >= MIN_PART_WIDTH * textHeight) parts.push({ ...rule, x: startX, w: x - startX });
  }
  return parts;
}

/** Returns whether a colon precedes `part`, in the recognised words or as one dot above another. */
function followsColon(part: ImageRect, { marks, words, textHeight }: PageLayout): boolean {
  const area = {
    x: part.x - 0.7 * textHeight,
    y: part.y - 1.8 * textHeight,
    w: 1.5 * textHeight,
    h: 1.8 * textHeight,
  };
  const dots = marks.filter(
    (mark) => Math.max(mark.w, mark.h) < 0.4 * textHeight && containsRect(area, mark),
  );
  return (
    dots.some((upper) =>
      dots.some((lower) => lower.y > upper.y + upper.h && getHorizontalOverlap(upper, lower) > 0),
    ) ||
    words.some(
      (word) =>
        word.text.endsWith(':') && getHorizontalOverlap(word, area) > 0 && getVerticalOverlap(word, area) > 0,
    )
  );
}

/**
 * Returns the parts of `rule` that have room for an answer above them. A rule under text is an underline and
 * has none, unless the text is a row of labels such as "Name:" and "Date:" that share the rule.
 */
export function findWritableParts(rule: Rule, page: PageLayout): Rule[] {
  const parts = findUncoveredParts(rule, page);
  const maxCoveredWidth = Math.min(MAX_COVERED_WIDTH * page.textHeight, rule.w / 4);
  return parts.filter(
    (part) =>
      part.w >= rule.w - maxCoveredWidth ||
      (part.w >= MIN_LABELED_PART_WIDTH * page.textHeight && followsColon(part, page)),
  );
}
