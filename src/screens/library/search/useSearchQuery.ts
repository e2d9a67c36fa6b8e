import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler } from 'react-native';

export interface SearchQuery {
  query: string;
  isSearching: boolean;
  setQuery: (query: string) => void;
}

/** Holds the search field's text. While results are shown, Android's Back clears it instead of leaving. */
export function useSearchQuery(): SearchQuery {
  const [query, setQuery] = useState('');
  const isSearching = query.trim() !== '';
  useFocusEffect(
    useCallback(() => {
      if (!isSearching) {
        return undefined;
      }
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setQuery('');
        return true;
      });
      return () => subscription.remove();
    }, [isSearching]),
  );
  return { query, isSearching, setQuery };
}
