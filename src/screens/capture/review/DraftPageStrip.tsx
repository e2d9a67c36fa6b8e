import { type ReactElement, useRef } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { PressableOpacity } from '../../../components/PressableOpacity';
import type { DraftPage } from '../../../domain/capture/types';
import type { Size } from '../../../domain/geometry/types';
import { MAX_TOOLBAR_FONT_SCALE, RADIUS, SPACING } from '../../../theme/metrics';
import { usePalette } from '../../../theme/paletteContext';
import { RotatedPhoto } from './RotatedPhoto';

const THUMBNAIL_SIZE: Size = { width: 52, height: 52 };
const BORDER_WIDTH = 2;
const ITEM_LENGTH = THUMBNAIL_SIZE.width + 2 * (BORDER_WIDTH + SPACING.xs);
/** How many thumbnails fit in the narrowest window. */
const MIN_VISIBLE_COUNT = 4;

interface DraftPageStripProps {
  pages: DraftPage[];
  selectedIndex: number;
  isVertical: boolean;
  onSelect: (index: number) => void;
}

export function DraftPageStrip({
  pages,
  selectedIndex,
  isVertical,
  onSelect,
}: DraftPageStripProps): ReactElement {
  const palette = usePalette();
  const listRef = useRef<FlatList<DraftPage>>(null);

  function revealSelectedPage(): void {
    const offset = Math.max(0, selectedIndex + 1 - MIN_VISIBLE_COUNT) * ITEM_LENGTH;
    listRef.current?.scrollToOffset({ offset, animated: false });
  }

  function renderThumbnail(page: DraftPage, index: number): ReactElement {
    const isSelected = index === selectedIndex;
    const accentColor = isSelected ? palette.tint : palette.surfaceSelected;
    return (
      <PressableOpacity
        role="radio"
        aria-label={`Page ${index + 1}`}
        aria-checked={isSelected}
        onPress={() => onSelect(index)}
        style={[styles.thumbnail, { borderColor: accentColor }]}
      >
        <RotatedPhoto page={page} size={THUMBNAIL_SIZE} />
        <AppText
          variant="badge"
          color={isSelected ? 'filledButtonLabel' : 'primaryLabel'}
          maxFontSizeMultiplier={MAX_TOOLBAR_FONT_SCALE}
          style={[styles.pageNumber, { backgroundColor: accentColor }]}
        >
          {index + 1}
        </AppText>
      </PressableOpacity>
    );
  }

  return (
    <FlatList
      ref={listRef}
      role="radiogroup"
      aria-label="Pages"
      horizontal={!isVertical}
      data={pages}
      renderItem={({ item, index }) => renderThumbnail(item, index)}
      getItemLayout={(_, index) => ({ index, length: ITEM_LENGTH, offset: index * ITEM_LENGTH })}
      onContentSizeChange={revealSelectedPage}
      showsHorizontalScrollIndicator={false}
      showsVerticalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, flexShrink: 0 },
  content: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 12 },
  thumbnail: {
    margin: SPACING.xs,
    borderWidth: BORDER_WIDTH,
    borderRadius: RADIUS.field,
    overflow: 'hidden',
  },
  pageNumber: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    paddingHorizontal: 6,
    borderTopLeftRadius: RADIUS.badge,
  },
});
