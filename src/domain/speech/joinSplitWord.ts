import type { TextBlock } from '../content/types';
import { memoizeByIdentity } from '../memoizeByIdentity';
import { startsWithLowercase } from '../recognition/textPatterns';

const LINE_END_HYPHEN = /[^\s-][-‐\u00AD]$/;
/** English first elements that keep their hyphen, as in "well-known" and "twenty-one". */
const COMPOUND_PREFIX = /^(?:well|self|half|twenty|thirty|forty|fifty|sixty|seventy|eighty|ninety|.)$/;
/** Shorter words, such as "in" and "for", are also common syllables. */
const MIN_COMPOUND_PART_LENGTH = 4;

function normalizeWord(text: string): string {
  return text.toLowerCase().replace(/^["'“‘(¿¡]+|["'”’).,;:?!]+$/g, '');
}

const getPageWords = memoizeByIdentity(
  (textBlocks: TextBlock[]) =>
    new Set(textBlocks.filter(({ kind }) => kind === 'word').map(({ text }) => normalizeWord(text))),
);

/** Without a dictionary, the evidence is the form of the parts and the other words of the page. */
function isHyphenatedCompound(start: string, end: string, textBlocks: TextBlock[]): boolean {
  const pageWords = getPageWords(textBlocks);
  if (pageWords.has(start + end)) {
    return false;
  }
  return (
    /[\d-]/.test(start + end) ||
    COMPOUND_PREFIX.test(start) ||
    pageWords.has(`${start}-${end}`) ||
    (start.length >= MIN_COMPOUND_PART_LENGTH &&
      end.length >= MIN_COMPOUND_PART_LENGTH &&
      pageWords.has(start))
  );
}

export function endsWithHyphen(text: string): boolean {
  return LINE_END_HYPHEN.test(text);
}

/** Joins "evap-" and "oration" as "evaporation", and "well-" and "known" as "well-known". */
export function joinSplitWord(lineEnd: string, lineStart: string, textBlocks: TextBlock[]): string {
  const start = lineEnd.slice(0, -1);
  const keepsHyphen =
    !startsWithLowercase(lineStart) ||
    isHyphenatedCompound(normalizeWord(start), normalizeWord(lineStart), textBlocks);
  return `${start}${keepsHyphen ? '-' : ''}${lineStart}`;
}
