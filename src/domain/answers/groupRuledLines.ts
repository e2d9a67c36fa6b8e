import type { AnswerField, TextBlock } from '../content/types';
import { getBoundingRect, getHorizontalOverlap } from '../geometry/rects';
import type { ImageRect } from '../geometry/types';
import { buildChains } from './buildChains';
import { findWordInArea } from './printedWords';

// Lengths are multiples of a field's height, which follows the page's text size.
/** Shorter lines in a column, as in arithmetic, are separate answers even when no print was recognised. */
const MIN_RULE_WIDTH_RATIO = 8;
const MAX_RULE_SPACING_RATIO = 2.8;
/** How far left of a rule a question number or label can end. */
const LABEL_DISTANCE_RATIO = 2;
/** The first rule may start after its question, and the last may end early. */
const MIN_SHARED_WIDTH_FRACTION = 0.5;
const MAX_SPACING_DEVIATION_FRACTION = 0.25;

/** Returns the y coordinate of the printed line. */
export function getRuleY(field: ImageRect): number {
  return field.y + field.h;
}

function isNextRule(rule: AnswerField, chain: readonly AnswerField[], words: readonly TextBlock[]): boolean {
  const previousRule = chain[chain.length - 1];
  const spacing = getRuleY(rule) - getRuleY(previousRule);
  const firstSpacing = getRuleY(chain[1] ?? rule) - getRuleY(chain[0]);
  const bounds = getBoundingRect([previousRule, rule]);
  const minSharedWidth = Math.max(MIN_RULE_WIDTH_RATIO * rule.h, MIN_SHARED_WIDTH_FRACTION * bounds.w);
  const labelDistance = LABEL_DISTANCE_RATIO * rule.h;
  const writingArea = {
    x: bounds.x - labelDistance,
    y: getRuleY(previousRule),
    w: bounds.w + labelDistance,
    h: spacing,
  };
  return (
    spacing <= MAX_RULE_SPACING_RATIO * rule.h &&
    Math.abs(spacing - firstSpacing) <= MAX_SPACING_DEVIATION_FRACTION * firstSpacing &&
    getHorizontalOverlap(previousRule, rule) >= minSharedWidth &&
    !findWordInArea(words, writingArea)
  );
}

/** Groups long, evenly spaced `lineFields` with no print between or before them, each group from the top. */
export function groupRuledLines(
  lineFields: readonly AnswerField[],
  words: readonly TextBlock[],
): AnswerField[][] {
  const rules = [...lineFields].sort((first, second) => getRuleY(first) - getRuleY(second));
  return buildChains(rules, (rule, chain) => isNextRule(rule, chain, words));
}
