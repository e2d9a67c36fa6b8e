import { isEmojiPresentation, isExtendedPictographic } from 'unicode-segmenter/emoji';
import { splitGraphemes } from 'unicode-segmenter/grapheme';

import fontMetrics from './fontMetrics.json';

export const ASCENT_EMS = fontMetrics.ascent / fontMetrics.unitsPerEm;
export const DESCENT_EMS = fontMetrics.descent / fontMetrics.unitsPerEm;

// A system font draws what Inter lacks. These estimates are high, so that such text wraps early
// instead of overflowing its box.
const EMOJI_WIDTH_EMS = 1.4;
const CJK_WIDTH_EMS = 1.05;
const RIGHT_TO_LEFT_WIDTH_EMS = 0.72;
/** For each code point of a grapheme, because the vowel signs of Indic scripts take space. */
const OTHER_SCRIPT_WIDTH_EMS = 1;

/** In such text each character is a grapheme that Inter has, and none is an emoji. */
const PRINTABLE_ASCII_PATTERN = /^[ -~]*$/;
const EMOJI_VARIATION_SELECTOR = '\uFE0F';
const CJK_PATTERN = /[\u1100-\u11FF\u2E80-\uA4CF\uAC00-\uD7FF\uF900-\uFAFF\uFF00-\uFFEF]/;
export const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;

const ADVANCE_WIDTHS = new Map(
  fontMetrics.advanceWidthRows.flatMap(([firstCodePoint, ...widths]) =>
    widths.map((width, index) => [firstCodePoint + index, width / fontMetrics.unitsPerEm] as const),
  ),
);

const KERNING_BY_PAIR = new Map(
  fontMetrics.kerningRows.flatMap(({ left, right, adjustments }) =>
    adjustments.map(
      (adjustment, index) => [left + right[index], adjustment / fontMetrics.unitsPerEm] as const,
    ),
  ),
);

function getCodePoint(character: string): number {
  return character.codePointAt(0) ?? 0;
}

function isEmojiGrapheme(grapheme: string): boolean {
  const codePoint = getCodePoint(grapheme);
  return (
    grapheme.includes(EMOJI_VARIATION_SELECTOR) ||
    isEmojiPresentation(codePoint) ||
    (!ADVANCE_WIDTHS.has(codePoint) && isExtendedPictographic(codePoint))
  );
}

function measureGrapheme(grapheme: string): number {
  if (isEmojiGrapheme(grapheme)) {
    return EMOJI_WIDTH_EMS;
  }
  if (!ADVANCE_WIDTHS.has(getCodePoint(grapheme))) {
    if (CJK_PATTERN.test(grapheme)) {
      return CJK_WIDTH_EMS;
    }
    if (RIGHT_TO_LEFT_PATTERN.test(grapheme)) {
      return RIGHT_TO_LEFT_WIDTH_EMS;
    }
  }
  let width = 0;
  for (const character of grapheme) {
    width += ADVANCE_WIDTHS.get(getCodePoint(character)) ?? OTHER_SCRIPT_WIDTH_EMS;
  }
  return width;
}

function measureAsciiCharacter(character: string): number {
  return ADVANCE_WIDTHS.get(character.charCodeAt(0)) ?? OTHER_SCRIPT_WIDTH_EMS;
}

/** Returns the width in ems that `text` adds to a line that already holds `precedingText`. */
export function measureText(text: string, precedingText = ''): number {
  const isAscii = PRINTABLE_ASCII_PATTERN.test(text);
  const graphemes = isAscii ? text : splitGraphemes(text);
  const measureAdvance = isAscii ? measureAsciiCharacter : measureGrapheme;
  let width = 0;
  let previousGrapheme = precedingText.slice(-1);
  for (const grapheme of graphemes) {
    width += measureAdvance(grapheme) + (KERNING_BY_PAIR.get(previousGrapheme + grapheme) ?? 0);
    previousGrapheme = grapheme;
  }
  return width;
}
