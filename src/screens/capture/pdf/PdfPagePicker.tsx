import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { ActionButton } from '../../../components/ActionButton';
import { AppText } from '../../../components/AppText';
import { InlineNotice } from '../../../components/InlineNotice';
import { formatCount } from '../../../domain/formatting/formatCount';
import { listPageNumbers, togglePageNumber } from '../../../domain/pdfImport/pageSelection';
import { useStores } from '../../../hooks/useDependencies';
import type { ImportFailure } from '../../../stores/importing/describeImportError';
import { canImportSelection } from '../../../stores/pdfImportStore';
import { SPACING } from '../../../theme/metrics';
import { usePalette } from '../../../theme/paletteContext';
import { PdfPageOption } from './PdfPageOption';

/** Wide enough to tell similar worksheets apart by their headings. */
const TARGET_COLUMN_WIDTH = 190;
/** Keeps a whole row of pages in view on a phone in landscape. */
const MAX_COLUMN_WIDTH_TO_WINDOW_HEIGHT = 0.28;

interface PdfPagePickerProps {
  fileName: string;
  failure?: ImportFailure;
}

export function PdfPagePicker({ fileName, failure }: PdfPagePickerProps): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const { pdfImportStore } = useStores();
  const { selectPages, importSelectedPages } = pdfImportStore.getState();
  const [pageCount, selectedPageNumbers, canImport] = useStore(
    pdfImportStore,
    useShallow((state) => [state.pageCount, state.selectedPageNumbers, canImportSelection(state)] as const),
  );
  const pageNumbers = useMemo(() => listPageNumbers(pageCount), [pageCount]);
  const selectedCount = selectedPageNumbers.length;

  const { width, height } = useWindowDimensions();
  const targetColumnWidth = Math.min(TARGET_COLUMN_WIDTH, height * MAX_COLUMN_WIDTH_TO_WINDOW_HEIGHT);
  const gridWidth = width - insets.left - insets.right - 2 * SPACING.sm;
  const columnCount = Math.max(2, Math.round(gridWidth / targetColumnWidth));

  return (
    <>
      <View style={[styles.fill, { marginLeft: insets.left, marginRight: insets.right }]}>
        <View style={styles.summary}>
          <View style={styles.fill}>
            <AppText variant="rowTitle" numberOfLines={1} ellipsizeMode="middle">
              {fileName}
            </AppText>
            <AppText variant="caption" color="secondaryLabel">
              {selectedCount > 0
                ? `${selectedCount} of ${pageCount} selected`
                : `${pageCount} pages. Tap the ones you need.`}
            </AppText>
          </View>
          {selectedCount === pageCount ? (
            <ActionButton label="Select none" variant="tinted" shape="pill" onPress={() => selectPages([])} />
          ) : (
            <ActionButton
              label="Select all"
              variant="tinted"
              shape="pill"
              onPress={() => selectPages(pageNumbers)}
            />
          )}
        </View>
        <FlashList
          data={pageNumbers}
          numColumns={columnCount}
          keyExtractor={String}
          contentContainerStyle={styles.grid}
          renderItem={({ item: pageNumber }) => (
            <PdfPageOption
              pageNumber={pageNumber}
              columnWidth={gridWidth / columnCount}
              isSelected={selectedPageNumbers.includes(pageNumber)}
              onToggle={() =>
                selectPages(togglePageNumber(pdfImportStore.getState().selectedPageNumbers, pageNumber))
              }
            />
          )}
        />
      </View>
      <View
        style={[
          styles.footer,
          {
            backgroundColor: palette.surface,
            borderColor: palette.rowSeparator,
            paddingBottom: insets.bottom,
          },
        ]}
      >
        <View style={styles.footerContent}>
          {failure && <InlineNotice tone="warning" {...failure} />}
          <ActionButton
            label={selectedCount > 0 ? `Import ${formatCount(selectedCount, 'page')}` : 'Import'}
            shape="large"
            isDisabled={!canImport}
            onPress={importSelectedPages}
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  grid: { padding: SPACING.sm },
  footer: { borderTopWidth: StyleSheet.hairlineWidth },
  footerContent: { width: '100%', maxWidth: 480, alignSelf: 'center', gap: 12, padding: SPACING.md },
});
