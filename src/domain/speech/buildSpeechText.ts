import { PRINTED_BLANK } from '../recognition/textPatterns';
import { resolveOperators } from './resolveOperators';
import { ENGLISH_BLANK_NAME, getSymbolNames } from './spokenSymbols';
import { BLANK_TEXT, type TextToken } from './types';

export interface SpeechText {
  text: string;
  /** The end of each spoken token in `text`, in ascending order. */
  ranges: { endIndex: number; wordIds: string[] }[];
}

const NAMED_SYMBOL = /___|[+−×÷=≈<>]/g;
/** Bullets, checkboxes and table borders. A recogniser reads the bullet of "▶3." as ">" or "»". */
const DECORATION = /^(?:[•●▪◦►▶|¦□☐○◯]+|[>»](?=\d+\.(?!\d)))/;
const CLOSING_PUNCTUATION = /^[.,;:?!)\]]+$/;
const PUNCTUATION_AT_END = /[.,;:?!(]$/;

/** Returns what the voice says for each of `tokens`; an empty string for one that is not spoken. */
function pronounceTokens(tokens: TextToken[], languageCode: string): string[] {
  const symbolNames = getSymbolNames(languageCode);
  const texts = tokens.map(({ text, field }) =>
    field?.kind === 'checkbox' ? '' : text.replace(DECORATION, ''),
  );
  return resolveOperators(texts).map((text) =>
    text
      .replace(NAMED_SYMBOL, (symbol) => (symbolNames[symbol] ? ` ${symbolNames[symbol]} ` : symbol))
      .replace(/\s+/g, ' ')
      .trim(),
  );
}

/** Returns one line of text for the synthesiser, with blanks and arithmetic as words of `languageCode`. */
export function buildSpeechText(tokens: TextToken[], languageCode: string): SpeechText {
  const ranges: SpeechText['ranges'] = [];
  let text = '';
  let needsPause = false;
  pronounceTokens(tokens, languageCode).forEach((spokenText, index) => {
    const { isAfterGap, wordIds } = tokens[index];
    if (spokenText === '') {
      needsPause = true;
      return;
    }
    if (text !== '' && !CLOSING_PUNCTUATION.test(spokenText)) {
      text += (needsPause || isAfterGap) && !PUNCTUATION_AT_END.test(text) ? ', ' : ' ';
    }
    text += spokenText;
    ranges.push({ endIndex: text.length, wordIds });
    needsPause = false;
  });
  return { text, ranges };
}

/** Returns the word blocks that are spoken at `characterIndex` of `speechText.text`. */
export function findSpokenWordIds(speechText: SpeechText, characterIndex: number): string[] {
  return speechText.ranges.find(({ endIndex }) => characterIndex < endIndex)?.wordIds ?? [];
}

/** Splits typed text or a question into tokens. A question's "blank" is spoken in the voice's language. */
export function tokenizeText(text: string): TextToken[] {
  return text
    .replace(
      new RegExp(`(?:${PRINTED_BLANK.source}\\s*)+|\\b${ENGLISH_BLANK_NAME}\\b`, 'g'),
      ` ${BLANK_TEXT} `,
    )
    .split(/\s+/)
    .filter((word) => word !== '')
    .map((word) => ({ text: word, wordIds: [] }));
}
