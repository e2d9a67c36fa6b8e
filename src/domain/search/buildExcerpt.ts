import { extractSearchTerms, normalizeSearchText } from './normalizeSearchText';
import { findMatchRanges } from './splitByMatches';

/** Keeps the match within the two lines that a result shows on a narrow phone. */
const MAX_PREFIX_LENGTH = 28;
/** Fills those two lines on a tablet. */
const MAX_EXCERPT_LENGTH = 240;

function findBestParagraph(text: string, query: string): string | null {
  const terms = extractSearchTerms(query);
  const matchCounts = normalizeSearchText(text)
    .split('\n')
    .map((paragraph) => terms.filter((term) => paragraph.includes(term)).length);
  const maxMatchCount = Math.max(...matchCounts);
  return maxMatchCount === 0 ? null : text.split('\n')[matchCounts.indexOf(maxMatchCount)];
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
