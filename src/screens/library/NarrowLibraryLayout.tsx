import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Collections } from '../../domain/browsing/collections';
import { SPACING } from '../../theme/metrics';
import { SearchField } from './search/SearchField';
import { SearchResults } from './search/SearchResults';
import type { SearchQuery } from './search/useSearchQuery';

interface NarrowLibraryLayoutProps {
  collections: Collections;
  search: SearchQuery;
  header: ReactNode;
  /** Stays visible below the scrolling children. */
  footer: ReactNode;
  children: ReactNode;
}

/** A header and the search field, above either `children` or the search results. */
export function NarrowLibraryLayout({
  collections,
  search,
  header,
  footer,
  children,
}: NarrowLibraryLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.fill}>
      {header}
      <View style={[styles.fill, { marginLeft: insets.left, marginRight: insets.right }]}>
        <SearchField query={search.query} onChangeQuery={search.setQuery} style={styles.searchField} />
        {search.isSearching ? (
          <SearchResults query={search.query} collections={collections} />
        ) : (
          <>
            {children}
            <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, SPACING.md) }]}>
              {footer}
            </View>
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  searchField: { margin: SPACING.md, marginTop: SPACING.xs },
  footer: { paddingHorizontal: SPACING.md, paddingTop: SPACING.sm },
});
