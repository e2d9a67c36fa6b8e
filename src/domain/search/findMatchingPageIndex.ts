import { extractSearchTerms, normalizeSearchText } from './normalizeSearchText';

/** Returns the index of the first page with the most words of `query`; 0 when no page has any. */
export function findMatchingPageIndex(pageTexts: string[], query: string): number {
  const terms = extractSearchTerms(query);
  const matchCounts = pageTexts
    .map(normalizeSearchText)
    .map((text) => terms.filter((term) => text.includes(term)).length);
  return matchCounts.indexOf(Math.max(...matchCounts));
}
