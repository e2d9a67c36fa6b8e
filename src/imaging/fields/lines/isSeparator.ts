import { expandRect, getHorizontalOverlap } from '../../../domain/geometry/rects';
import type { PageLayout } from '../layout/analyzePage';
import { findTextAbove, findTextBelow } from '../layout/findNearbyText';
import { isHeading, type TextSpan } from '../layout/findTextSpans';
import { containsRect, intersectsRect } from '../layout/rectRelations';
import type { Rule } from './findRules';
import { findAdjacentRules, haveSameExtent } from './ruleNeighbors';

// Lengths are in text heights.
/** A line of underscores under single-spaced text is further than this from its baseline. */
const MIN_WRITING_SPACE = 1.5;
const MAX_CELL_PADDING = 2;
/** A rule or a row of text is centred when the spaces above and below it differ by less. */
const CENTERING_TOLERANCE = 0.6;
const MAX_PROMPT_DISTANCE = 5.5;
const MAX_PROMPT_INDENT = 4;
/** The last two lines of a question. */
const PROMPT_HEIGHT = 3.5;
const MAX_NAME_ROW_DISTANCE = 3.5;
const COLUMN_SEARCH_DISTANCE = 12;
const MAX_COLUMN_OVERHANG = 1.5;

const MIN_COLUMN_WIDTH_FRACTION = 0.33;
/** The parts of the page's height that hold running headers and footers. */
const HEADER_FRACTION = 0.11;
const FOOTER_FRACTION = 0.12;
/** The part of the page's height that holds the title and the blanks for a name and a date. */
const TITLE_BLOCK_FRACTION = 0.25;
const QUESTION_WORD_PATTERN = /[?:]$|^\(?(\d{1,2}|[a-h])[.)]$/;

/** Returns the space between `rule` and the nearest text on each side, in text heights. */
function measureSpacing(rule: Rule, page: PageLayout): { above: number; below: number } {
  return {
    above: (rule.y - (findTextAbove(rule, page)?.baselineY ?? -Infinity)) / page.textHeight,
    below: ((findTextBelow(rule, page)?.y ?? Infinity) - rule.y) / page.textHeight,
  };
}

function areRowBorders(upper: Rule | undefined, lower: Rule | undefined, page: PageLayout): boolean {
  if (upper === undefined || lower === undefined || !haveSameExtent(upper, lower, page.textHeight))
    return false;
  const topPadding = measureSpacing(upper, page).below;
  const bottomPadding = measureSpacing(lower, page).above;
  return bottomPadding <= MAX_CELL_PADDING && Math.abs(topPadding - bottomPadding) <= CENTERING_TOLERANCE;
}

function spansColumn(rule: Rule, { textSpans, textHeight, mask }: PageLayout): boolean {
  const nearbySpans = textSpans
    .filter((span) => !isHeading(span, textHeight))
    .filter(
      (span) =>
        Math.abs(span.y - rule.y) <= COLUMN_SEARCH_DISTANCE * textHeight &&
        getHorizontalOverlap(span, rule) > 0,
    );
  return (
    rule.w >= MIN_COLUMN_WIDTH_FRACTION * mask.width &&
    nearbySpans.every((span) => span.w - getHorizontalOverlap(span, rule) <= MAX_COLUMN_OVERHANG * textHeight)
  );
}

/** Returns the line of body text that starts just above the left end of `rule`. */
function findPrompt(rule: Rule, page: PageLayout): TextSpan | undefined {
  const span = findTextAbove({ ...rule, w: MAX_PROMPT_INDENT * page.textHeight }, page);
  const isNear = span !== undefined && rule.y - span.baselineY <= MAX_PROMPT_DISTANCE * page.textHeight;
  return isNear && !isHeading(span, page.textHeight) ? span : undefined;
}

function isQuestion(prompt: TextSpan, { words, textHeight }: PageLayout): boolean {
  const h = PROMPT_HEIGHT * textHeight;
  const area = { ...expandRect(prompt, textHeight), y: prompt.baselineY - h, h };
  return words.some((word) => intersectsRect(word, area) && QUESTION_WORD_PATTERN.test(word.text));
}

/** Returns whether `rule` is part of a running header, or closes a title block that ends in shorter blanks. */
function isInHeader(rule: Rule, rules: Rule[], { mask, textHeight }: PageLayout): boolean {
  const followsBlank = rules.some(
    (other) =>
      other.y < rule.y && rule.y - other.y <= MAX_NAME_ROW_DISTANCE * textHeight && other.w < rule.w / 2,
  );
  return rule.y < (followsBlank ? TITLE_BLOCK_FRACTION : HEADER_FRACTION) * mask.height;
}

/** Returns whether a frame encloses `rule` but not the text after it, which leaves nothing to separate. */
function isLastInFrame(rule: Rule, nextSpan: TextSpan, { shapes, textHeight }: PageLayout): boolean {
  const writingArea = { ...rule, y: rule.y - textHeight, h: textHeight };
  return shapes.some((shape) => containsRect(shape, writingArea) && !containsRect(shape, nextSpan));
}

/** Returns whether `rule`, which has no text beside it, divides sections or the rows of a table. */
export function isSeparator(rule: Rule, rules: Rule[], page: PageLayout): boolean {
  const spacing = measureSpacing(rule, page);
  const { above, below } = findAdjacentRules(rule, rules);
  if (spacing.above < MIN_WRITING_SPACE) return true;
  if (areRowBorders(above, rule, page) || areRowBorders(rule, below, page)) return true;
  // A pale rule of any width may be what is left of a border or the edge of a panel.
  if (!rule.isPale && !spansColumn(rule, page)) return false;

  const isInFooter = rule.y > (1 - FOOTER_FRACTION) * page.mask.height && spacing.below < MIN_WRITING_SPACE;
  const prompt = findPrompt(rule, page);
  if (isInHeader(rule, rules, page) || isInFooter || prompt === undefined) return true;
  if (isQuestion(prompt, page)) return false;

  const nextSpan = findTextBelow(rule, page);
  if (nextSpan === undefined || isLastInFrame(rule, nextSpan, page)) return false;
  const isCentered = Math.abs(spacing.above - spacing.below) <= CENTERING_TOLERANCE;
  return isCentered || isHeading(nextSpan, page.textHeight);
}
