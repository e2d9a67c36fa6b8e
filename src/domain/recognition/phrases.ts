import { getBoundingRect, getHorizontalOverlap } from '../geometry/rects';
import { splitIntoRuns } from './rows';
import { hasLetterOrDigit } from './textPatterns';
import type { RecognizedLine, RecognizedWord } from './types';

/** In line heights. Wider than any space of justified text. */
export const MIN_PHRASE_GAP = 1.5;
/** A recogniser can read a table's border as this word. */
export const TABLE_BORDER_TEXT = '|';

export function joinWords(words: RecognizedWord[]): RecognizedWord {
  return { ...getBoundingRect(words), text: words.map(({ text }) => text).join(' ') };
}

/** Splits `line` at its wide gaps, such as those between the cells of a table row. */
export function splitIntoPhrases(line: RecognizedLine): RecognizedLine[] {
  const words = line.words.filter(({ text }) => text !== TABLE_BORDER_TEXT);
  return splitIntoRuns(words, (left, right) => -getHorizontalOverlap(left, right) > MIN_PHRASE_GAP * line.h)
    .map((phraseWords) => ({ ...joinWords(phraseWords), words: phraseWords }))
    .filter(({ text }) => hasLetterOrDigit(text));
}
