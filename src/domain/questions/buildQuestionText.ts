import type { WorksheetContent } from '../content/types';
import { findNearestRect, getRectCenter } from '../geometry/rects';
import type { ImageRect } from '../geometry/types';
import { getLines } from '../recognition/paragraphs';
import { buildParagraphTokens } from '../speech/buildParagraphTokens';
import { ENGLISH_BLANK_NAME } from '../speech/spokenSymbols';
import { findCheckboxLabel } from './checkboxTexts';
import { findAnchorParagraph } from './findAnchorLine';
import { findSentence } from './findSentence';
import { findColumnHeading, findRowHeading } from './findTableHeadings';
import { formatTokens } from './formatTokens';

/** A box after text that ends like this completes that text, even when the boxes form a grid. */
const PROMPT_END = /[=≈~:?]$/;

function joinTexts(texts: (string | undefined)[], separator: string): string {
  return texts.filter(Boolean).join(separator);
}

/**
 * Returns the question that the field or free text box at `target` answers, with `answerText` or the word
 * "blank" at its gap. The other gaps of the sentence hold their typed answers.
 */
export function buildQuestionText(target: ImageRect, content: WorksheetContent, answerText?: string): string {
  const fields = content.answerFields.filter(({ isDismissed }) => !isDismissed);
  const field = findNearestRect(fields, getRectCenter(target), 0);
  const paragraph = findAnchorParagraph(field ?? target, content.textBlocks);
  const gapText = answerText || ENGLISH_BLANK_NAME;
  if (!paragraph) {
    return gapText;
  }
  if (field?.kind === 'checkbox') {
    return findCheckboxLabel(field, content);
  }

  const tokens = buildParagraphTokens(paragraph, content);
  const blankIndex = field ? tokens.findIndex((token) => token.field === field) : -1;
  if (field?.kind === 'box' && !PROMPT_END.test(tokens[blankIndex - 1]?.text ?? '')) {
    const lines = getLines(content.textBlocks);
    const columnHeading = findColumnHeading(field, lines, fields);
    if (columnHeading !== '') {
      return `${joinTexts([findRowHeading(field, lines), columnHeading], ', ')}: ${gapText}`;
    }
  }
  if (blankIndex === -1) {
    return joinTexts([formatTokens(tokens), answerText], ' ');
  }
  return formatTokens(findSentence(tokens, tokens[blankIndex]), (blankField) =>
    blankField === field
      ? answerText
      : content.textBoxes.find(({ fieldId }) => fieldId === blankField.id)?.text,
  );
}
