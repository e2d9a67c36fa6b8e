import type { AnswerField, TextBlock } from '../content/types';
import { getBoundingRect, getHorizontalOverlap, getRectCenter } from '../geometry/rects';
import type { ImageRect } from '../geometry/types';
import { areStackedNumbers } from '../recognition/fractions';
import type { ParagraphLine } from '../recognition/paragraphs';
import { MIN_PHRASE_GAP } from '../recognition/phrases';
import { splitIntoRuns } from '../recognition/rows';
import { PRINTED_BLANK } from '../recognition/textPatterns';
import { BLANK_TEXT, type TextToken } from './types';

/** Text with more of its width inside a field is a misread rule, dot leader or checkbox. */
const MAX_FIELD_COVERAGE = 0.7;
const DOTS = /^[.…]+$/;
const RULE_REMNANT = /^(?:[—–-]+|\.{2,})$/;

type PositionedToken = TextToken & ImageRect;

/** Makes one token of a fraction's two numbers, and of the separate dots of a spaced leader. */
function joinWordParts(words: TextBlock[]): PositionedToken[] {
  return splitIntoRuns(
    words,
    (left, right) => !areStackedNumbers(left, right) && !DOTS.test(left.text + right.text),
  ).map((parts) => ({
    ...getBoundingRect(parts),
    text: parts.map(({ text }) => text).join(DOTS.test(parts[0].text) ? '' : '/'),
    wordIds: parts.map(({ id }) => id),
  }));
}

function markEllipsesAsBlanks(word: PositionedToken): PositionedToken {
  return { ...word, text: word.text.replace(/[.…]{2,}|…/g, (dots) => '_'.repeat(dots.length)) };
}

function isInsideField(rect: ImageRect, fields: AnswerField[]): boolean {
  return fields.some((field) => getHorizontalOverlap(rect, field) > MAX_FIELD_COVERAGE * rect.w);
}

/** Splits "into____." into a word, a blank and a full stop, with widths in proportion to their lengths. */
function splitAtBlanks(word: PositionedToken, fields: AnswerField[]): PositionedToken[] {
  const characterWidth = word.w / word.text.length;
  const parts = word.text.split(PRINTED_BLANK).filter((part) => part !== '');
  return parts
    .map((part, index) => ({
      ...word,
      text: PRINTED_BLANK.test(part) ? BLANK_TEXT : part,
      x: word.x + parts.slice(0, index).join('').length * characterWidth,
      w: part.length * characterWidth,
    }))
    .filter((part) => !((parts.length === 1 || RULE_REMNANT.test(part.text)) && isInsideField(part, fields)));
}

function insertField(tokens: PositionedToken[], field: AnswerField): PositionedToken[] {
  const index = tokens.findLastIndex((token) => getRectCenter(token)[0] < getRectCenter(field)[0]) + 1;
  return [
    ...tokens.slice(0, index),
    { ...field, text: BLANK_TEXT, wordIds: [], field },
    ...tokens.slice(index),
  ];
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
  const wordTokens = joinWordParts(line.words)
    .map((word) => (line.text.includes('=') ? markEllipsesAsBlanks(word) : word))
    .flatMap((word) => splitAtBlanks(word, fields));
  const tokens = mergeBlanks(fields.reduce(insertField, wordTokens));
  return tokens.map((token, index) => {
    const previous = tokens[index - 1];
    const isBetweenWords = index > 0 && previous.text !== BLANK_TEXT && token.text !== BLANK_TEXT;
    const isAfterGap = isBetweenWords && -getHorizontalOverlap(previous, token) > MIN_PHRASE_GAP * line.h;
    return { text: token.text, wordIds: token.wordIds, field: token.field, isAfterGap };
  });
}
