import type { AnswerField, TextBlock } from '../content/types';
import { getHorizontalOverlap } from '../geometry/rects';
import type { ImageRect } from '../geometry/types';
import type { ParagraphLine } from '../recognition/paragraphs';
import { sortLeftToRight, splitIntoRuns } from '../recognition/rows';
import { PRINTED_BLANK } from '../recognition/textPatterns';
import { BLANK_TEXT, type TextToken } from './types';

/** A word with more of its width inside a field is a misread rule, dot leader or checkbox. */
const MAX_FIELD_COVERAGE = 0.7;
/** In line heights. Wider than any space of justified text. */
const MIN_PAUSE_GAP = 1.5;

type PositionedToken = TextToken & ImageRect;

/** Splits "into____." into a word, a blank and a full stop, with widths in proportion to their lengths. */
function splitWord(word: TextBlock): PositionedToken[] {
  const characterWidth = word.w / word.text.length;
  const parts = word.text.split(PRINTED_BLANK).filter((part) => part !== '');
  return parts.map((part, index) => ({
    text: PRINTED_BLANK.test(part) ? BLANK_TEXT : part,
    wordIds: [word.id],
    x: word.x + parts.slice(0, index).join('').length * characterWidth,
    y: word.y,
    w: part.length * characterWidth,
    h: word.h,
  }));
}

function isMisreadField(word: TextBlock, fields: AnswerField[]): boolean {
  return (
    !PRINTED_BLANK.test(word.text) &&
    fields.some((field) => getHorizontalOverlap(word, field) > MAX_FIELD_COVERAGE * word.w)
  );
}

/** A run of blanks is its detected fields or, when it has none, one blank. */
function mergeBlanks(tokens: PositionedToken[]): PositionedToken[] {
  return splitIntoRuns(
    tokens,
    (previous, next) => previous.text !== BLANK_TEXT || next.text !== BLANK_TEXT,
  ).flatMap((run) => (run.some((token) => token.field) ? run.filter((token) => token.field) : [run[0]]));
}

/** Returns the words of `line` with a blank at each of `fields`, however the recogniser reported those. */
export function buildLineTokens(line: ParagraphLine, fields: AnswerField[]): TextToken[] {
  const wordTokens = line.words.filter((word) => !isMisreadField(word, fields)).flatMap(splitWord);
  const fieldTokens = fields.map((field) => ({ ...field, text: BLANK_TEXT, wordIds: [], field }));
  const tokens = mergeBlanks(sortLeftToRight([...wordTokens, ...fieldTokens]));
  return tokens.map((token, index) => {
    const previous = tokens[index - 1];
    const isBetweenWords = index > 0 && previous.text !== BLANK_TEXT && token.text !== BLANK_TEXT;
    const isAfterGap = isBetweenWords && -getHorizontalOverlap(previous, token) > MIN_PAUSE_GAP * line.h;
    return { text: token.text, wordIds: token.wordIds, field: token.field, isAfterGap };
  });
}
