import { expandRect } from '../../../domain/geometry/rects';
import { measureRowCoverage } from '../ink/inkMask';
import type { PageLayout } from '../layout/analyzePage';
import { findTextAbove, findTextBeside } from '../layout/findNearbyText';
import type { Rule } from './findRules';
import { isSeparator } from './isSeparator';
import { findAdjacentRules } from './ruleNeighbors';

// Lengths are in text heights.
/** Longer than an em dash and shorter than three underscores. */
const MIN_SOLID_WIDTH = 1.8;
const MAX_ELLIPSIS_WIDTH = 2.2;
const MIN_WORD_SPACE = 0.3;
const MIN_STANDALONE_WIDTH = 2.5;
/** A shorter pale rule with no text beside it is a fragment of a grid, a guide or a border. */
const MIN_PALE_STANDALONE_WIDTH = 7;
const MAX_NEIGHBOR_DISTANCE = 2.5;
/** A blank lies on or below the baseline. Dashes, arrows and ornaments lie higher. */
const MAX_BASELINE_ELEVATION = 0.22;
const MIN_RULING_PITCH = 1.2;
const MAX_RULING_PITCH = 5.5;
const MAX_RULING_END_OFFSET = 3;
const END_CLEARANCE = 0.4;
/** How much taller than the rule a dot, a tick or an arrowhead is. */
const MIN_END_MARK_OVERHANG = 0.22;

/** Rasterisation alone makes equal rules differ by up to this much. */
const MAX_THICKNESS_DIFFERENCE_PIXELS = 1.5;
/** About 1 cm at the top and bottom of a page. A dashed or pale rule there is a decorative border. */
const PAGE_MARGIN_FRACTION = 0.035;

/** Returns whether `rule` is a dash, or an ellipsis that touches a word. Three dots on their own are a blank. */
function isPunctuation(rule: Rule, { mask, textHeight }: PageLayout): boolean {
  if (!rule.isDotted) return rule.w < MIN_SOLID_WIDTH * textHeight;
  if (rule.w >= MAX_ELLIPSIS_WIDTH * textHeight) return false;
  const w = MIN_WORD_SPACE * textHeight;
  return [rule.x - w, rule.x + rule.w].some(
    (x) => measureRowCoverage(mask, { x, y: rule.y - textHeight, w, h: textHeight + rule.h }) > 0,
  );
}

/** Returns how far `rule` lies above the baseline of the text on each side of it, in text heights. */
function measureElevations(rule: Rule, page: PageLayout): number[] {
  const { textHeight } = page;
  const writingArea = { x: rule.x, y: rule.y - textHeight, w: rule.w, h: textHeight };
  const { left, right } = findTextBeside(writingArea, MAX_NEIGHBOR_DISTANCE * textHeight, page);
  return [left, right]
    .filter((span) => span !== undefined)
    .map((span) => (span.baselineY - rule.y - rule.h) / textHeight);
}

/** Returns whether two rules are consecutive lines of one answer. The first may start late and the last end early. */
function areRuledLines(upper: Rule | undefined, lower: Rule | undefined, page: PageLayout): boolean {
  if (upper === undefined || lower === undefined) return false;
  const pitch = (lower.y - upper.y) / page.textHeight;
  const endOffset =
    Math.min(Math.abs(upper.x - lower.x), Math.abs(upper.x + upper.w - lower.x - lower.w)) / page.textHeight;
  const hasTextBetween = (findTextAbove(lower, page)?.y ?? 0) > upper.y;
  return (
    pitch >= MIN_RULING_PITCH &&
    pitch <= MAX_RULING_PITCH &&
    endOffset <= MAX_RULING_END_OFFSET &&
    Math.abs(upper.h - lower.h) <= MAX_THICKNESS_DIFFERENCE_PIXELS &&
    !hasTextBetween
  );
}

function isRuledLine(rule: Rule, rules: Rule[], page: PageLayout): boolean {
  const { above, below } = findAdjacentRules(rule, rules);
  return areRuledLines(above, rule, page) || areRuledLines(rule, below, page);
}

/** Returns whether `rule` ends at an arrowhead, a point or another part of a diagram. */
function endsAtMark(rule: Rule, { mask, textHeight }: PageLayout): boolean {
  return [rule.x, rule.x + rule.w].some((x) => {
    const area = expandRect({ x, y: rule.y, w: 0, h: 0 }, END_CLEARANCE * textHeight);
    return measureRowCoverage(mask, area) * area.h - rule.h >= MIN_END_MARK_OVERHANG * textHeight;
  });
}

function isInPageMargin(rule: Rule, { mask }: PageLayout): boolean {
  return Math.min(rule.y, mask.height - rule.y) < PAGE_MARGIN_FRACTION * mask.height;
}

/** Decides from its surroundings whether `rule`, which has room above it, is meant to be written on. */
export function isAnswerLine(rule: Rule, rules: Rule[], page: PageLayout): boolean {
  if (isPunctuation(rule, page)) return false;

  if ((rule.isDotted || rule.isPale) && isInPageMargin(rule, page)) return isRuledLine(rule, rules, page);

  const elevations = measureElevations(rule, page);
  if (elevations.length > 0) return rule.isDotted || Math.min(...elevations) <= MAX_BASELINE_ELEVATION;
  if (rule.isPale && rule.w < MIN_PALE_STANDALONE_WIDTH * page.textHeight) return false;
  if (isRuledLine(rule, rules, page)) return true;

  if (rule.w < MIN_STANDALONE_WIDTH * page.textHeight) return rule.isDotted;
  return !endsAtMark(rule, page) && !isSeparator(rule, rules, page);
}
