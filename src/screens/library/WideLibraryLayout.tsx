import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { type Collections, findCollection } from '../../domain/browsing/collections';
import { clampValue } from '../../domain/geometry/clampValue';
import { MAX_TOOLBAR_FONT_SCALE, MIN_TOUCH_TARGET, SPACING } from '../../theme/metrics';
import { EmptyCollectionView } from './EmptyCollectionView';
import { FolderListPane } from './folders/FolderListPane';
import { WorksheetGrid } from './grid/WorksheetGrid';
import { AddMenu, FolderMenu } from './headerMenus';
import { NewWorksheetButton } from './NewWorksheetButton';
import { SearchField } from './search/SearchField';
import { SearchResults } from './search/SearchResults';
import type { SearchQuery } from './search/useSearchQuery';

const PANE_WIDTH_RATIO = 0.28;
const MIN_PANE_WIDTH = 266;
const MAX_PANE_WIDTH = 300;
/** The width that fits the title, the search field and the buttons on one line. */
const SINGLE_LINE_HEADER_MIN_WIDTH = 800;
/** A phone in landscape is shorter than this and omits the title, which the pane's selected row repeats. */
const TITLE_MIN_WINDOW_HEIGHT = 500;

interface WideLibraryLayoutProps {
  collections: Collections;
  search: SearchQuery;
  /** The id of a deleted folder selects All worksheets. */
  selectedId: string;
  onSelect: (collectionId: string) => void;
}

/** The folder pane beside the selected collection's grid. */
export function WideLibraryLayout({
  collections,
  search,
  selectedId,
  onSelect,
}: WideLibraryLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { width: windowWidth, height: windowHeight, fontScale } = useWindowDimensions();
  const textScale = clampValue(fontScale, 1, MAX_TOOLBAR_FONT_SCALE);
  const paneWidth = clampValue(windowWidth * PANE_WIDTH_RATIO, MIN_PANE_WIDTH, MAX_PANE_WIDTH) * textScale;
  const contentWidth = windowWidth - insets.left - insets.right - paneWidth;
  const isSingleLineHeader = contentWidth >= SINGLE_LINE_HEADER_MIN_WIDTH * textScale;
  const isTitleVisible = windowHeight >= TITLE_MIN_WINDOW_HEIGHT;
  const collection = findCollection(collections, selectedId) ?? collections.all;
  const hasItems = collection.items.length > 0;
  const folderMenu = !search.isSearching && <FolderMenu collection={collection} />;

  function handleSelect(collectionId: string): void {
    search.setQuery('');
    onSelect(collectionId);
  }

  function renderContent(): ReactElement {
    if (search.isSearching) {
      return <SearchResults query={search.query} collections={collections} />;
    }
    if (!hasItems) {
      return <EmptyCollectionView collection={collection} />;
    }
    return <WorksheetGrid key={collection.id} items={collection.items} width={contentWidth} />;
  }

  return (
    <View style={[styles.screen, { marginLeft: insets.left, marginRight: insets.right }]}>
      <FolderListPane
        width={paneWidth}
        collections={collections}
        selectedId={collection.id}
        onSelect={handleSelect}
      />
      <View style={[styles.content, { marginTop: insets.top }]}>
        <View style={[styles.header, isSingleLineHeader && styles.singleLineHeader]}>
          {isTitleVisible && (
            <View style={[styles.headerGroup, isSingleLineHeader && styles.content]}>
              <AppText
                role="heading"
                variant="largeTitle"
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_TOOLBAR_FONT_SCALE}
                style={styles.title}
              >
                {search.isSearching ? 'Search' : collection.name}
              </AppText>
              {folderMenu}
            </View>
          )}
          <View style={[styles.headerGroup, styles.controls]}>
            <SearchField
              query={search.query}
              onChangeQuery={search.setQuery}
              style={isSingleLineHeader ? styles.fixedSearchField : styles.flexibleSearchField}
            />
            {!isTitleVisible && folderMenu}
            <AddMenu collection={collection} />
            {hasItems && <NewWorksheetButton collection={collection} shape="regular" />}
          </View>
        </View>
        {renderContent()}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, flexDirection: 'row' },
  content: { flex: 1 },
  header: { gap: 12, padding: SPACING.lg, paddingBottom: SPACING.md },
  singleLineHeader: { flexDirection: 'row' },
  headerGroup: { minHeight: MIN_TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: 10 },
  title: { flexShrink: 1 },
  controls: { flexWrap: 'wrap' },
  fixedSearchField: { width: 240 },
  flexibleSearchField: { width: 120, flexGrow: 1 },
});
