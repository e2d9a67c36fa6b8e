import { splitIntoRuns } from '../recognition/rows';
import {
  endsSentence,
  findItemMarker,
  hasLetterOrDigit,
  startsWithLowercase,
  startsWithUppercase,
} from '../recognition/textPatterns';
import { BLANK_TEXT, type TextToken } from '../speech/types';

const ABBREVIATION = /^\(?(?:Mrs?|Ms|Dr|Prof|St|Mt|Sra?|Mme|[Ff]ig|[Cc]h|pp?|vs|approx)\.$/;
/** "F.", "U.S." or "e.g.". One that does end a sentence only makes the question longer. */
const INITIALS = /^\(?(?:\p{Lu}\.|(?:\p{L}\.){2,})$/u;

function hasWords(tokens: TextToken[]): boolean {
  return tokens.some(({ text }) => hasLetterOrDigit(text) && findItemMarker(text) !== text);
}

/** The full stop of "3." or "Mrs." ends no sentence, and a blank between two sentences answers the first. */
function splitIntoSentences(tokens: TextToken[]): TextToken[][] {
  return splitIntoRuns(tokens, (previous, next, sentence) => {
    const lastWord = sentence.findLast(({ text }) => text !== BLANK_TEXT)?.text ?? '';
    if (
      !hasWords(sentence) ||
      !endsSentence(lastWord) ||
      ABBREVIATION.test(lastWord) ||
      INITIALS.test(lastWord)
    ) {
      return false;
    }
    if (next.text === BLANK_TEXT) {
      const followingText = tokens[tokens.indexOf(next) + 1]?.text ?? '';
      return previous.text !== BLANK_TEXT && !lastWord.endsWith('?') && startsWithLowercase(followingText);
    }
    return hasLetterOrDigit(next.text) && !startsWithLowercase(next.text);
  });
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

/** Returns the sentence of a paragraph's `tokens` that holds `blank`. */
export function findSentence(tokens: TextToken[], blank: TextToken): TextToken[] {
  return (
    splitIntoSentences(tokens)
      .flatMap(splitFormRow)
      .find((sentence) => sentence.includes(blank)) ?? tokens
  );
}
