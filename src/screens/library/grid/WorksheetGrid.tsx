import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../../components/AppText';
import { buildGridRows, type GridRow } from '../../../domain/browsing/buildGridRows';
import type { LibraryItem } from '../../../domain/library/types';
import { RADIUS, SPACING } from '../../../theme/metrics';
import { usePalette } from '../../../theme/paletteContext';
import { useIsWideWindow } from '../../../theme/useIsWideWindow';
import { useToday } from '../useToday';
import { WorksheetCard } from './WorksheetCard';

/** `minCardWidth` gives two columns on a 320 pt phone and three on a tablet in portrait. */
const NARROW_GRID = { margin: SPACING.md, gap: 12, minCardWidth: 136 };
const WIDE_GRID = { margin: SPACING.lg, gap: SPACING.md, minCardWidth: 158 };

/** From this system text size, a card needs half as much width again for its title and badge. */
const LARGE_FONT_SCALE = 1.5;

interface WorksheetGridProps {
  items: LibraryItem[];
  /** The grid's width, margins included. */
  width: number;
}

function DateHeading({ text }: { text: string }): ReactElement {
  const palette = usePalette();
  return (
    <View style={styles.heading}>
      <View style={[styles.dot, { backgroundColor: palette.tint }]} />
      <AppText role="heading" variant="captionStrong" color="secondaryLabel">
        {text}
      </AppText>
      <View style={[styles.rule, { backgroundColor: palette.surfaceSelected }]} />
    </View>
  );
}

export function WorksheetGrid({ items, width }: WorksheetGridProps): ReactElement {
  const today = useToday();
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const { margin, gap, minCardWidth } = useIsWideWindow() ? WIDE_GRID : NARROW_GRID;
  const scaledMinCardWidth = fontScale >= LARGE_FONT_SCALE ? minCardWidth * LARGE_FONT_SCALE : minCardWidth;
  const rowWidth = width - 2 * margin;
  const columnCount = Math.max(1, Math.floor((rowWidth + gap) / (scaledMinCardWidth + gap)));
  const cardWidth = (rowWidth + gap) / columnCount - gap;
  const rows = useMemo(() => buildGridRows(items, columnCount, today), [items, columnCount, today]);

  function renderRow({ item: row }: { item: GridRow }): ReactElement {
    return (
      <View style={{ paddingHorizontal: margin, paddingBottom: gap }}>
        {row.heading !== undefined && <DateHeading text={row.heading} />}
        <View style={[styles.cards, { gap }]}>
          {row.items.map((item, columnIndex) => (
            // An item id as the key would remount the cards whenever FlashList recycles the row.
            <WorksheetCard key={columnIndex} item={item} width={cardWidth} today={today} />
          ))}
        </View>
      </View>
    );
  }

  return (
    <FlashList
      testID="worksheet-grid"
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => row.items[0].id}
      // Otherwise a new first row is inserted above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingBottom: insets.bottom }}
    />
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingTop: 2, paddingBottom: 10 },
  dot: { width: 8, height: 8, borderRadius: RADIUS.pill },
  rule: { flex: 1, height: 1 },
  cards: { flexDirection: 'row' },
});
