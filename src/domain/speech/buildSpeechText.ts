import { PRINTED_BLANK } from '../recognition/textPatterns';
import { ENGLISH_BLANK_NAME, getSymbolNames } from './spokenSymbols';
import { BLANK_TEXT, type TextToken } from './types';

export interface SpeechText {
  text: string;
  /** The end of each spoken token in `text`, in ascending order. */
  ranges: { endIndex: number; wordIds: string[] }[];
}

const SYMBOL = /___|[+−×÷=≈<>xX*·:/–—-]/g;
const OPERAND_END = /[\d)_²³½] ?$/;
const OPERAND_START = /^ ?[\d(_√½]/;
/** Bullets, checkboxes and table borders. A recogniser reads the bullet of "▶3." as ">" or "»". */
const DECORATION = /^(?:[•●▪◦►▶|¦□☐○◯]+|[>»](?=\d+\.(?!\d)))/;
const CLOSING_PUNCTUATION = /^[.,;:?!)\]]+$/;
const PUNCTUATION_AT_END = /[.,;:?!(]$/;

/** Returns the operator that `symbol` means between `before` and `after`, such as × for the x of "3 x 4". */
function resolveOperator(symbol: string, before: string, after: string): string {
  if (!OPERAND_END.test(before) || !OPERAND_START.test(after)) {
    return symbol;
  }
  const isEquation = `${before}${after}`.includes('=');
  const isSpaced = before.endsWith(' ') && after.startsWith(' ');
  if ('xX*·'.includes(symbol)) {
    return '×';
  }
  // Outside an equation, "12-15" is a range, and "3/4" and "9:30" are left to the voice.
  if ('-–—'.includes(symbol) && (isEquation || isSpaced)) {
    return '−';
  }
  return ':/'.includes(symbol) && isEquation && isSpaced ? '÷' : symbol;
}

/** Returns what the voice says for each of `tokens`; an empty string for one that is not spoken. */
function pronounceTokens(tokens: TextToken[], languageCode: string): string[] {
  const symbolNames = getSymbolNames(languageCode);
  const texts = tokens.map(({ text, field }) =>
    field?.kind === 'checkbox' ? '' : text.replace(DECORATION, ''),
  );
  return texts.map((text, index) =>
    text
      .replace(SYMBOL, (symbol, offset: number) => {
        const before = [...texts.slice(0, index), text.slice(0, offset)].join(' ');
        const after = [text.slice(offset + symbol.length), ...texts.slice(index + 1)].join(' ');
        const name = symbolNames[resolveOperator(symbol, before, after)];
        return name ? ` ${name} ` : symbol;
      })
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
