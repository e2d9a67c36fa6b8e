import { useState } from 'react';

import { useBackHandler } from '../../../hooks/useBackHandler';

export interface SearchQuery {
  query: string;
  isSearching: boolean;
  setQuery: (query: string) => void;
}

/** Holds the search field's text. While results are shown, Android's Back clears it instead of leaving. */
export function useSearchQuery(): SearchQuery {
  const [query, setQuery] = useState('');
  const isSearching = query.trim() !== '';
  useBackHandler(isSearching, () => setQuery(''));
  return { query, isSearching, setQuery };
}
