import type { AnswerField, WorksheetContent } from '../content/types';
import { findNearestRect, getRectCenter } from '../geometry/rects';
import type { ImageRect } from '../geometry/types';
import { getParagraphs, type Paragraph } from '../recognition/paragraphs';
import { splitIntoRuns } from '../recognition/rows';
import { buildParagraphTokens } from '../speech/buildParagraphTokens';
import { ENGLISH_BLANK_NAME } from '../speech/spokenSymbols';
import { BLANK_TEXT, type TextToken } from '../speech/types';
import { findAnchorLine } from './findAnchorLine';
import { findSentence } from './findSentence';
import { findColumnHeading, findRowHeading } from './findTableHeadings';

/** A box after text that ends like this completes that text, even when the boxes form a grid. */
const PROMPT_END = /[=≈~:?]$/;

function isCheckbox(token: TextToken | undefined): boolean {
  return token?.field?.kind === 'checkbox';
}

function joinTexts(texts: (string | undefined)[], separator: string): string {
  return texts
    .filter(Boolean)
    .join(separator)
    .replace(/\s+/g, ' ')
    .replace(/ ([.,;?!]+)(?= |$)/g, '$1');
}

/** `getAnswer` returns the text for a field's blank; without one the blank is the word "blank". */
function formatTokens(tokens: TextToken[], getAnswer?: (field: AnswerField) => string | undefined): string {
  const texts = tokens
    .filter((token) => !isCheckbox(token))
    .map(({ text, field }) =>
      text === BLANK_TEXT ? (field && getAnswer?.(field)?.trim()) || ENGLISH_BLANK_NAME : text,
    );
  return joinTexts(texts, ' ');
}

/** Returns the text before the first checkbox of the group of options that `paragraph` is part of. */
function findOptionsPrompt(paragraph: Paragraph, content: WorksheetContent): string {
  const paragraphs = getParagraphs(content.textBlocks);
  for (const candidate of paragraphs.slice(0, paragraphs.indexOf(paragraph) + 1).reverse()) {
    const [prompt] = splitIntoRuns(buildParagraphTokens(candidate, content), (_previous, next) =>
      isCheckbox(next),
    );
    if (prompt && !isCheckbox(prompt[0])) {
      return formatTokens(prompt);
    }
  }
  return '';
}

/** A label follows its checkbox, unless the paragraph ends with a checkbox, as in "Yes ☐ No ☐". */
function buildOptionText(paragraph: Paragraph, checkbox: AnswerField, content: WorksheetContent): string {
  const tokens = buildParagraphTokens(paragraph, content);
  const isLabelFirst = isCheckbox(tokens.at(-1)) && !isCheckbox(tokens[0]);
  const options = splitIntoRuns(tokens, (previous, next) =>
    isLabelFirst ? isCheckbox(previous) && !isCheckbox(next) : isCheckbox(next),
  );
  const label = formatTokens(options.find((option) => option.some(({ field }) => field === checkbox)) ?? []);
  return isLabelFirst ? label : joinTexts([findOptionsPrompt(paragraph, content), label], ' ');
}

/**
 * Returns the question that the field or free text box at `target` answers, with `answerText` or the word
 * "blank" at its gap. The other gaps of the sentence hold their typed answers.
 */
export function buildQuestionText(target: ImageRect, content: WorksheetContent, answerText?: string): string {
  const fields = content.answerFields.filter(({ isDismissed }) => !isDismissed);
  const field = findNearestRect(fields, getRectCenter(target), 0);
  const paragraphs = getParagraphs(content.textBlocks);
  const lines = paragraphs.flatMap((paragraph) => paragraph.lines);
  const anchorLine = findAnchorLine(field ?? target, lines);
  const paragraph = paragraphs.find(({ id }) => id === anchorLine?.parentId);
  if (!paragraph) {
    return answerText || ENGLISH_BLANK_NAME;
  }
  if (field?.kind === 'checkbox') {
    return joinTexts([buildOptionText(paragraph, field, content), answerText], ', ');
  }

  const tokens = buildParagraphTokens(paragraph, content);
  const blankIndex = field ? tokens.findIndex((token) => token.field === field) : -1;
  if (field?.kind === 'box' && !PROMPT_END.test(tokens[blankIndex - 1]?.text ?? '')) {
    const columnHeading = findColumnHeading(field, lines, fields);
    if (columnHeading !== '') {
      return `${joinTexts([findRowHeading(field, lines), columnHeading], ', ')}: ${answerText || ENGLISH_BLANK_NAME}`;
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
