import { Image } from 'expo-image';
import Check from 'lucide-react-native/icons/check';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '../../../components/AppText';
import { PressableOpacity } from '../../../components/PressableOpacity';
import { fitSize } from '../../../domain/capture/imageSizes';
import { useStores } from '../../../hooks/useDependencies';
import { RADIUS, SPACING } from '../../../theme/metrics';
import { FIXED_WHITE } from '../../../theme/palette';
import { usePalette } from '../../../theme/paletteContext';

/** Height over width, between Letter and A4. */
const CELL_ASPECT_RATIO = 1.35;

interface PdfPageOptionProps {
  pageNumber: number;
  columnWidth: number;
  isSelected: boolean;
  onToggle: () => void;
}

export function PdfPageOption({
  pageNumber,
  columnWidth,
  isSelected,
  onToggle,
}: PdfPageOptionProps): ReactElement {
  const palette = usePalette();
  const { pdfImportStore } = useStores();
  const thumbnail = useStore(pdfImportStore, (state) => state.thumbnailByPageNumber[pageNumber]);
  const cellWidth = columnWidth - 2 * SPACING.sm;
  const cellSize = { width: cellWidth, height: cellWidth * CELL_ASPECT_RATIO };
  const checkColors = isSelected
    ? { backgroundColor: palette.tint, borderColor: palette.tint }
    : { backgroundColor: FIXED_WHITE, borderColor: palette.controlOutline };

  useEffect(() => {
    const controller = new AbortController();
    void pdfImportStore.getState().loadThumbnail(pageNumber, controller.signal);
    return () => controller.abort();
  }, [pageNumber, pdfImportStore]);

  return (
    <PressableOpacity
      role="checkbox"
      aria-label={`Page ${pageNumber}`}
      aria-checked={isSelected}
      onPress={onToggle}
      style={styles.option}
    >
      <View style={[styles.cell, cellSize]}>
        <View
          style={[
            styles.page,
            fitSize(thumbnail ?? cellSize, cellSize),
            { backgroundColor: palette.surface },
          ]}
        >
          {thumbnail && (
            <Image
              source={{ uri: thumbnail.uri }}
              recyclingKey={thumbnail.uri}
              accessibilityLabel=""
              cachePolicy="none"
              style={StyleSheet.absoluteFill}
            />
          )}
          {isSelected && <View style={[styles.selectionBorder, { borderColor: palette.tint }]} />}
          <View style={[styles.check, checkColors]}>
            {isSelected && <Check size={16} strokeWidth={3} color={palette.filledButtonLabel} />}
          </View>
        </View>
      </View>
      <AppText variant="captionStrong" color={isSelected ? 'tint' : 'secondaryLabel'}>
        {pageNumber}
      </AppText>
    </PressableOpacity>
  );
}

const styles = StyleSheet.create({
  option: { alignItems: 'center', gap: SPACING.xs, padding: SPACING.sm },
  cell: { alignItems: 'center', justifyContent: 'flex-end' },
  page: { borderRadius: RADIUS.field, overflow: 'hidden' },
  selectionBorder: { flex: 1, borderWidth: 3, borderRadius: RADIUS.field },
  check: {
    position: 'absolute',
    right: SPACING.sm,
    bottom: SPACING.sm,
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: RADIUS.pill,
  },
});
