/** "3.", "12)", "(b)" or "iv.", possibly after a bullet or, as in "___ 3.", after the question's blank. */
const ITEM_LABEL = /^(?:[►▶»>•*]|_+)? ?\(?(?:\d{1,3}[.)](?!\d)|(?:[a-z]|[ivx]{2,4})[.)](?=\s|$))/i;
const BULLET = /^[•●▪◦►▶*©®—–-](?=\s|$)/;
const SENTENCE_END = /[.?!。？！]["'”’»)\]]?$/;
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;

/** A run of underscores or dashes, or a dot leader that is longer than an ellipsis. */
export const PRINTED_BLANK = /(_+|\.{4,}|[.…]*…[.…]+|[-—–]{3,})/;

/** Returns the number, letter or bullet that `text` starts with, or null when it is not a list item. */
export function findItemMarker(text: string): string | null {
  return (ITEM_LABEL.exec(text) ?? BULLET.exec(text))?.[0] ?? null;
}

/** Returns 3 for text that starts with "3." or "c)", and null for a bullet or no marker. */
export function findItemNumber(text: string): number | null {
  const label = /\d+|\b[a-z]\b/i.exec(findItemMarker(text) ?? '')?.[0];
  if (label === undefined) {
    return null;
  }
  return /\d/.test(label) ? Number(label) : label.toLowerCase().charCodeAt(0) - 'a'.charCodeAt(0) + 1;
}

export function endsSentence(text: string): boolean {
  return SENTENCE_END.test(text);
}

export function hasLetterOrDigit(text: string): boolean {
  return LETTER_OR_DIGIT.test(text);
}

function findFirstLetterOrDigit(text: string): string {
  return LETTER_OR_DIGIT.exec(text)?.[0] ?? '';
}

export function startsWithLowercase(text: string): boolean {
  const character = findFirstLetterOrDigit(text);
  return character !== character.toUpperCase();
}

export function startsWithUppercase(text: string): boolean {
  const character = findFirstLetterOrDigit(text);
  return character !== character.toLowerCase();
}
