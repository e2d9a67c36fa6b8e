import { FlashList, type FlashListRef } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useEffect, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { AppText } from '../../../components/AppText';
import { GroupedCell } from '../../../components/GroupedCell';
import { useKeyboardHeight } from '../../../components/keyboardHeightContext';
import { MessagePanel } from '../../../components/MessagePanel';
import { type Collections, findCollection } from '../../../domain/browsing/collections';
import { formatCount } from '../../../domain/formatting/formatCount';
import type { SearchEntry } from '../../../domain/search/searchIndex';
import { useStores } from '../../../hooks/useDependencies';
import { SPACING } from '../../../theme/metrics';
import { useIsWideWindow } from '../../../theme/useIsWideWindow';
import { RESULT_SEPARATOR_INSET, SearchResultRow } from './SearchResultRow';

interface SearchResultsProps {
  query: string;
  collections: Collections;
}

function SearchResultsContent({ query, collections }: SearchResultsProps): ReactElement {
  const insets = useSafeAreaInsets();
  const margin = useIsWideWindow() ? SPACING.lg : SPACING.md;
  const { searchIndex, indexStatus, refreshIndex } = useStore(useStores().searchStore);
  const entries = useMemo(() => searchIndex.findEntries(query), [searchIndex, query]);
  const listRef = useRef<FlashListRef<SearchEntry>>(null);

  useEffect(() => {
    void refreshIndex();
  }, [refreshIndex, collections.all.items]);

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [query]);

  if (indexStatus === 'ready' && entries.length === 0) {
    return (
      <MessagePanel
        icon={SearchX}
        tone="neutral"
        title="No matches"
        message={`No worksheet has “${query.trim()}”. Check the spelling or try a shorter word.`}
      />
    );
  }
  return (
    <FlashList
      ref={listRef}
      data={entries}
      keyExtractor={(entry) => entry.item.id}
      renderItem={({ item: entry, index }) => (
        <GroupedCell rowIndex={index} rowCount={entries.length} separatorInset={RESULT_SEPARATOR_INSET}>
          <SearchResultRow
            entry={entry}
            query={query}
            collection={findCollection(collections, entry.item.folderId) ?? collections.unfiled}
          />
        </GroupedCell>
      )}
      ListHeaderComponent={
        <AppText aria-live="polite" variant="captionStrong" color="secondaryLabel" style={styles.summary}>
          {indexStatus === 'ready' ? `${formatCount(entries.length, 'worksheet')} found` : 'Searching…'}
        </AppText>
      }
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingHorizontal: margin, paddingBottom: margin + insets.bottom }}
    />
  );
}

/** The matches in the whole library, in the space above the keyboard. */
export function SearchResults(props: SearchResultsProps): ReactElement {
  const keyboardHeight = useKeyboardHeight();
  return (
    <View style={[styles.results, { marginBottom: keyboardHeight }]}>
      <SearchResultsContent {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  results: { flex: 1 },
  summary: { paddingTop: 2, paddingBottom: 10 },
});
