import { extractSearchTerms, normalizeSearchText } from './normalizeSearchText';
import { findMatchRanges } from './splitByMatches';

/** Keeps the match within the two lines that a result shows on a narrow phone. */
const MAX_PREFIX_LENGTH = 28;
/** Fills those two lines on a tablet. */
const MAX_EXCERPT_LENGTH = 240;

/** Of the paragraphs with the most words of `query`, returns the longest, which gives the most context. */
function findBestParagraph(text: string, query: string): string | null {
  const terms = extractSearchTerms(query);
  const normalizedParagraphs = normalizeSearchText(text).split('\n');
  const candidates = text
    .split('\n')
    .map((paragraph, index) => ({
      paragraph,
      matchCount: terms.filter((term) => normalizedParagraphs[index].includes(term)).length,
    }))
    .filter(({ matchCount }) => matchCount > 0)
    .sort(
      (first, second) =>
        second.matchCount - first.matchCount || second.paragraph.length - first.paragraph.length,
    );
  return candidates[0]?.paragraph ?? null;
}

/** Returns the part of `text` with the most words of `query`, or null when `text` contains none. */
export function buildExcerpt(text: string, query: string): string | null {
  const paragraph = findBestParagraph(text, query);
  if (paragraph === null) {
    return null;
  }
  const matchStart = findMatchRanges(paragraph, query)[0].start;
  let start = Math.max(0, matchStart - MAX_PREFIX_LENGTH);
  if (start > 0) {
    // Skips the partial word. A script without spaces gives an index of -1, which leaves `start` unchanged.
    start += paragraph.slice(start, matchStart).indexOf(' ') + 1;
  }
  const end = start + MAX_EXCERPT_LENGTH;
  return `${start > 0 ? '…' : ''}${paragraph.slice(start, end)}${end < paragraph.length ? '…' : ''}`;
}
