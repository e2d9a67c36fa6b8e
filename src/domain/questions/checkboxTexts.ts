import type { AnswerField } from '../content/types';
import { getParagraphs } from '../recognition/paragraphs';
import { splitIntoRuns } from '../recognition/rows';
import { buildParagraphTokens, type RecognizedContent } from '../speech/buildParagraphTokens';
import type { TextToken } from '../speech/types';
import { findAnchorParagraph } from './findAnchorLine';
import { formatTokens, isCheckboxToken } from './formatTokens';

const QUESTION_END = /[?:]$/;

/**
 * Splits a paragraph into its options, each a checkbox with its label, and any text before them. A label
 * follows its checkbox, unless the paragraph ends with a checkbox, as in "Yes ☐ No ☐".
 */
function splitIntoOptions(tokens: TextToken[]): TextToken[][] {
  const isLabelFirst = isCheckboxToken(tokens.at(-1)) && !isCheckboxToken(tokens[0]);
  if (!isLabelFirst) {
    return splitIntoRuns(tokens, (_previous, next) => isCheckboxToken(next));
  }
  return splitIntoRuns(
    tokens,
    (previous, next) =>
      !isCheckboxToken(next) && (isCheckboxToken(previous) || QUESTION_END.test(previous.text)),
  );
}

/** Returns the text before the first option of the group that `checkbox` is in, or an empty string. */
export function findCheckboxQuestion(checkbox: AnswerField, content: RecognizedContent): string {
  const anchorOrder = findAnchorParagraph(checkbox, content.textBlocks)?.order ?? -1;
  const earlierParagraphs = getParagraphs(content.textBlocks).filter(({ order }) => order <= anchorOrder);
  for (const paragraph of earlierParagraphs.reverse()) {
    const firstPart = splitIntoOptions(buildParagraphTokens(paragraph, content)).at(0);
    if (firstPart && !firstPart.some(isCheckboxToken)) {
      return formatTokens(firstPart);
    }
  }
  return '';
}

/** Returns the words that `checkbox` stands for, or an empty string. */
export function findCheckboxLabel(checkbox: AnswerField, content: RecognizedContent): string {
  const paragraph = findAnchorParagraph(checkbox, content.textBlocks);
  const options = splitIntoOptions(paragraph ? buildParagraphTokens(paragraph, content) : []);
  return formatTokens(options.find((option) => option.some(({ field }) => field?.id === checkbox.id)) ?? []);
}
