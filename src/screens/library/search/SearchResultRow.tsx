import type { ReactElement, ReactNode } from 'react';
import { Keyboard, StyleSheet, Text, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { PressableOpacity } from '../../../components/PressableOpacity';
import type { Collection } from '../../../domain/browsing/collections';
import { formatDay } from '../../../domain/browsing/dateLabels';
import { buildExcerpt } from '../../../domain/search/buildExcerpt';
import { findMatchingPageIndex } from '../../../domain/search/findMatchingPageIndex';
import type { SearchEntry } from '../../../domain/search/searchIndex';
import { splitByMatches } from '../../../domain/search/splitByMatches';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { RADIUS } from '../../../theme/metrics';
import { usePalette } from '../../../theme/paletteContext';
import { FONT_FAMILY } from '../../../theme/typography';
import { getCollectionStyle } from '../folders/CollectionIcon';
import { ItemThumbnail } from '../ItemThumbnail';
import { buildAccessibilityActionProps, buildItemActions } from '../menuActions';
import { useOpenModal } from '../modals/modalContext';
import { useToday } from '../useToday';

const ROW_PADDING = 12;
const THUMBNAIL_SIZE = { width: 64, height: 83 };
export const RESULT_SEPARATOR_INSET = THUMBNAIL_SIZE.width + 2 * ROW_PADDING;

interface SearchResultRowProps {
  entry: SearchEntry;
  query: string;
  /** The item's folder, or Unfiled. */
  collection: Collection;
}

function HighlightedText({ text, query }: { text: string; query: string }): ReactNode {
  const palette = usePalette();
  const matchStyle = [styles.match, { color: palette.tint, backgroundColor: palette.surfaceTinted }];
  return splitByMatches(text, query).map((segment, index) => (
    <Text key={index} style={segment.isMatch && matchStyle}>
      {segment.text}
    </Text>
  ));
}

export function SearchResultRow({ entry, query, collection }: SearchResultRowProps): ReactElement {
  const navigation = useAppNavigation();
  const openModal = useOpenModal();
  const today = useToday();
  const { item, pageTexts } = entry;
  const pageIndex = findMatchingPageIndex(pageTexts, query);
  const excerpt = buildExcerpt(pageTexts[pageIndex], query);

  function handlePress(): void {
    Keyboard.dismiss();
    navigation.navigate('Editor', { itemId: item.id, worksheetId: item.pages[pageIndex].id });
  }

  function handleLongPress(): void {
    Keyboard.dismiss();
    openModal({ kind: 'itemActions', item });
  }

  return (
    <PressableOpacity
      aria-label={[item.title, `in ${collection.name}`, excerpt].filter(Boolean).join(', ')}
      {...buildAccessibilityActionProps(buildItemActions(item, openModal))}
      onPress={handlePress}
      onLongPress={handleLongPress}
      style={styles.row}
    >
      <ItemThumbnail item={item} {...THUMBNAIL_SIZE} />
      <View style={styles.texts}>
        <AppText variant="header" numberOfLines={2}>
          <HighlightedText text={item.title} query={query} />
        </AppText>
        {excerpt !== null && (
          <AppText color="secondaryLabel" numberOfLines={2}>
            <HighlightedText text={excerpt} query={query} />
          </AppText>
        )}
        <View style={styles.location}>
          <View style={[styles.folderDot, { backgroundColor: getCollectionStyle(collection).color }]} />
          <AppText variant="caption" color="secondaryLabel" numberOfLines={1} style={styles.texts}>
            {collection.name} · {formatDay(item.updatedAt, today)}
          </AppText>
        </View>
      </View>
    </PressableOpacity>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: ROW_PADDING, padding: ROW_PADDING },
  texts: { flex: 1, gap: 3 },
  match: { fontFamily: FONT_FAMILY.semibold },
  location: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  folderDot: { width: 9, height: 9, borderRadius: RADIUS.pill },
});
