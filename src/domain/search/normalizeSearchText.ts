const COMBINING_ACCENT_PATTERN = /[\u0300-\u036f]/g;

/** Characters that have no Unicode decomposition, with what users type for them. */
const EQUIVALENT_SPELLINGS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  // The iOS keyboard types curly quotation marks, and recognition returns either kind.
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const EQUIVALENT_SPELLING_PATTERN = new RegExp(`[${Object.keys(EQUIVALENT_SPELLINGS).join('')}]`, 'g');

/** Removes differences of case and accents. The result's length can differ from that of `text`. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_ACCENT_PATTERN, '')
    .replace(EQUIVALENT_SPELLING_PATTERN, (character) => EQUIVALENT_SPELLINGS[character]);
}

/** Returns the distinct normalised words of `text`. Only white space separates words. */
export function extractSearchTerms(text: string): string[] {
  return [...new Set(normalizeSearchText(text).match(/\S+/g))];
}
