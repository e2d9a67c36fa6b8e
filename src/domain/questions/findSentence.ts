import { splitIntoRuns } from '../recognition/rows';
import {
  endsSentence,
  findItemMarker,
  hasLetterOrDigit,
  startsWithLowercase,
  startsWithUppercase,
} from '../recognition/textPatterns';
import { BLANK_TEXT, type TextToken } from '../speech/types';

const TITLE_ABBREVIATION = /^(?:Mr|Mrs|Ms|Dr|St|Sr|Sra|Mme)\.$/;

/** The full stop of "3." or "Mrs." ends no sentence. */
function isSentenceBoundary(previous: TextToken, next: TextToken, sentence: TextToken[]): boolean {
  const isItemMarker = sentence.length === 1 && findItemMarker(previous.text) !== null;
  const isContinued = startsWithLowercase(next.text) || next.text.startsWith('(');
  return (
    endsSentence(previous.text) && !isItemMarker && !isContinued && !TITLE_ABBREVIATION.test(previous.text)
  );
}

/** Splits a row of labelled blanks, such as "Name ___ Date ___", into one part for each label. */
function splitFormRow(tokens: TextToken[]): TextToken[][] {
  const parts = splitIntoRuns(
    tokens,
    (previous, next) => previous.text === BLANK_TEXT && hasLetterOrDigit(next.text),
  );
  const isFormRow = parts.every(
    (part) => startsWithUppercase(part[0].text) && part.at(-1)?.text === BLANK_TEXT,
  );
  return isFormRow ? parts : [tokens];
}

/** Returns the sentence of a paragraph's `tokens` that holds `blank`. A blank after a question belongs to it. */
export function findSentence(tokens: TextToken[], blank: TextToken): TextToken[] {
  const sentences = splitIntoRuns(tokens, isSentenceBoundary).flatMap(splitFormRow);
  const index = sentences.findIndex((sentence) => sentence.includes(blank));
  const hasWords = sentences[index].some(({ text }) => hasLetterOrDigit(text));
  return hasWords ? sentences[index] : sentences.slice(Math.max(0, index - 1), index + 1).flat();
}
