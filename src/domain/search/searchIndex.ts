import type { LibraryItem } from '../library/types';
import { extractSearchTerms, normalizeSearchText } from './normalizeSearchText';

export interface SearchEntry {
  item: LibraryItem;
  /** The recognised text and typed answers of each page. */
  pageTexts: string[];
  normalizedTitle: string;
  /** The distinct normalised words of the title and `pageTexts`, separated by spaces. */
  vocabulary: string;
}

export interface SearchIndex {
  /** Returns the entries that contain every word of `query`: title matches first, otherwise in index order. */
  findEntries(query: string): SearchEntry[];
}

export function buildSearchEntry(item: LibraryItem, pageTexts: string[]): SearchEntry {
  return {
    item,
    pageTexts,
    normalizedTitle: normalizeSearchText(item.title),
    vocabulary: extractSearchTerms([item.title, ...pageTexts].join(' ')).join(' '),
  };
}

function filterByTerms(
  entries: SearchEntry[],
  property: 'normalizedTitle' | 'vocabulary',
  terms: string[],
): SearchEntry[] {
  return terms.reduce((matches, term) => matches.filter((entry) => entry[property].includes(term)), entries);
}

export function createSearchIndex(entries: SearchEntry[]): SearchIndex {
  let previousTerms: string[] = [];
  let previousMatches = entries;

  /** Typing another character can only remove matches, so only the previous matches are tested again. */
  function findMatches(terms: string[]): SearchEntry[] {
    const isRefinement = previousTerms.every((previousTerm) =>
      terms.some((term) => term.includes(previousTerm)),
    );
    const changedTerms = terms.filter((term) => !previousTerms.includes(term));
    previousMatches = isRefinement
      ? filterByTerms(previousMatches, 'vocabulary', changedTerms)
      : filterByTerms(entries, 'vocabulary', terms);
    previousTerms = terms;
    return previousMatches;
  }

  return {
    findEntries(query) {
      const terms = extractSearchTerms(query);
      if (terms.length === 0) {
        return [];
      }
      const matches = findMatches(terms);
      const titleMatches = new Set(filterByTerms(matches, 'normalizedTitle', terms));
      return [...titleMatches, ...matches.filter((entry) => !titleMatches.has(entry))];
    },
  };
}
