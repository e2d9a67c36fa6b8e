import type { AnswerField } from '../content/types';
import { getParagraphs } from '../recognition/paragraphs';
import { splitIntoRuns } from '../recognition/rows';
import { buildParagraphTokens, type RecognizedContent } from '../speech/buildParagraphTokens';
import { findAnchorParagraph } from './findAnchorLine';
import { formatTokens, isCheckboxToken } from './formatTokens';

/** Returns the text before the first option of the group that `checkbox` is in, or an empty string. */
export function findCheckboxQuestion(checkbox: AnswerField, content: RecognizedContent): string {
  const anchorOrder = findAnchorParagraph(checkbox, content.textBlocks)?.order ?? -1;
  const earlierParagraphs = getParagraphs(content.textBlocks).filter(({ order }) => order <= anchorOrder);
  for (const paragraph of earlierParagraphs.reverse()) {
    const tokens = buildParagraphTokens(paragraph, content);
    if (tokens.length > 0 && !isCheckboxToken(tokens[0])) {
      const [question] = splitIntoRuns(tokens, (_previous, next) => isCheckboxToken(next));
      return formatTokens(question);
    }
  }
  return '';
}

/** Returns the words after `checkbox`, or before it in a row such as "Yes ☐ No ☐"; empty when it has none. */
export function findCheckboxLabel(checkbox: AnswerField, content: RecognizedContent): string {
  const paragraph = findAnchorParagraph(checkbox, content.textBlocks);
  const tokens = paragraph ? buildParagraphTokens(paragraph, content) : [];
  const isLabelFirst = isCheckboxToken(tokens.at(-1)) && !isCheckboxToken(tokens[0]);
  const options = splitIntoRuns(tokens, (previous, next) =>
    isLabelFirst ? isCheckboxToken(previous) && !isCheckboxToken(next) : isCheckboxToken(next),
  );
  return formatTokens(options.find((option) => option.some(({ field }) => field?.id === checkbox.id)) ?? []);
}
