import { getHorizontalOverlap } from '../../../domain/geometry/rects';
import { countColumnPixels } from '../ink/inkMask';
import type { PageLayout } from '../layout/analyzePage';
import { intersectsRect } from '../layout/rectRelations';
import type { Rule } from './findRules';

// Lengths are in text heights.
/** Less than the space under the previous line of single-spaced text. */
const MIN_CLEARANCE = 0.9;
/** Skips the rule's own ragged edge. */
const EDGE_MARGIN = 0.2;
/** A neighbouring letter, a question number or a unit may overhang an end of the rule. */
const MAX_COVERED_WIDTH = 2;
/** Less than the space above the next line of single-spaced text. */
const MAX_OVERLINE_GAP = 0.3;
/** Text under a longer rule is a caption, such as "Signature". */
const MAX_OVERLINE_WIDTH = 7;

const MAX_COVERED_FRACTION = 0.25;
const MIN_OVERLINED_FRACTION = 0.4;
const MAX_SPECK_PIXEL_COUNT = 1;

/** Returns whether glyphs hang from `rule`: it is an overline, or the blurred tops of a row of letters. */
function isOverline(rule: Rule, { glyphs, textHeight }: PageLayout): boolean {
  if (rule.w > MAX_OVERLINE_WIDTH * textHeight) return false;
  const strip = { x: rule.x, y: rule.y + rule.h, w: rule.w, h: MAX_OVERLINE_GAP * textHeight };
  const coveredWidth = glyphs
    .filter((glyph) => glyph.y + glyph.h > strip.y + strip.h && intersectsRect(glyph, strip))
    .reduce((sum, glyph) => sum + getHorizontalOverlap(glyph, strip), 0);
  return coveredWidth > MIN_OVERLINED_FRACTION * rule.w;
}

/** Returns `rule` without its covered ends, or undefined when print leaves no room for an answer on it. */
export function findWritablePart(rule: Rule, page: PageLayout): Rule | undefined {
  const { mask, textHeight } = page;
  const top = Math.round(rule.y - MIN_CLEARANCE * textHeight);
  const bottom = Math.min(rule.topY, Math.round(rule.y - EDGE_MARGIN * textHeight));
  const minWidth = rule.w - Math.min(MAX_COVERED_WIDTH * textHeight, MAX_COVERED_FRACTION * rule.w);
  const endX = rule.x + rule.w;
  for (let x = rule.x; x <= endX - minWidth; x++) {
    const startX = x;
    while (x < endX && countColumnPixels(mask, x, top, bottom) <= MAX_SPECK_PIXEL_COUNT) x++;
    if (x - startX >= minWidth)
      return isOverline(rule, page) ? undefined : { ...rule, x: startX, w: x - startX };
  }
  return undefined;
}
