import { getHorizontalOverlap } from '../../../domain/geometry/rects';
import type { PageLayout } from '../layout/analyzePage';
import { isHeading, type TextSpan } from '../layout/findTextSpans';
import { intersectsRect } from '../layout/rectRelations';
import type { Rule } from './findRules';

// Lengths are in text heights.
const MAX_LABEL_ELEVATION = 1.3;
const MIN_PART_WIDTH = 3;
const MAX_COLON_DOT_SIZE = 0.4;
/** Includes the space that French sets before a colon. */
const COLON_WIDTH = 0.8;

/** Looks for the colon in the recognised words, and in the pixels as one dot above another. */
function endsWithColon(label: TextSpan, { marks, words, textHeight }: PageLayout): boolean {
  const area = { x: label.x + label.w, y: label.y, w: COLON_WIDTH * textHeight, h: label.h };
  const dots = marks.filter(
    (mark) => Math.max(mark.w, mark.h) < MAX_COLON_DOT_SIZE * textHeight && intersectsRect(area, mark),
  );
  return (
    dots.some((upper) =>
      dots.some((lower) => lower.y > upper.y + upper.h && getHorizontalOverlap(upper, lower) >= 0),
    ) || words.some((word) => word.text.endsWith(':') && intersectsRect(word, area))
  );
}

/**
 * Returns the part of `rule` after each label when labels such as "Name:" and "Date:" stand on it.
 * Returns nothing for a rule under other text.
 */
export function splitLabeledRule(rule: Rule, page: PageLayout): Rule[] {
  const { textSpans, textHeight } = page;
  const labels = textSpans
    .filter((span) => span.y < rule.y && rule.y - span.baselineY <= MAX_LABEL_ELEVATION * textHeight)
    .filter((span) => getHorizontalOverlap(span, rule) > span.w - textHeight)
    .sort((first, second) => first.x - second.x);
  const prompts = labels.filter((label) => !isHeading(label, textHeight) && endsWithColon(label, page));
  if (prompts.length <= labels.length / 2) return [];
  return prompts
    .map((prompt) => {
      const x = prompt.x + prompt.w + COLON_WIDTH * textHeight;
      const endX = labels.find((label) => label.x > prompt.x)?.x ?? rule.x + rule.w;
      return { ...rule, x, w: endX - x };
    })
    .filter((part) => part.w >= MIN_PART_WIDTH * textHeight);
}
