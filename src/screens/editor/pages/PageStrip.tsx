import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { ToolbarButton } from '../../../components/ToolbarButton';
import type { LibraryItem, Worksheet } from '../../../domain/library/types';
import { useServices, useStores } from '../../../hooks/useDependencies';
import { useSaveAction } from '../../../hooks/useSaveAction';
import { SPACING } from '../../../theme/metrics';
import { usePalette } from '../../../theme/paletteContext';
import { useIsWideWindow } from '../../../theme/useIsWideWindow';
import { AddPageMenu } from './AddPageMenu';
import { PageThumbnail } from './PageThumbnail';
import { CELL_WIDTH, type CellDrag, ReorderableCell } from './ReorderableCell';

interface PageStripProps {
  item: LibraryItem;
  pageIndex: number;
  onDeletePage: () => void;
}

/** Thumbnails to select and drag, with buttons that move or delete the current page. */
export function PageStrip({ item, pageIndex, onDeletePage }: PageStripProps): ReactElement {
  const { pages } = item;
  const palette = usePalette();
  const isWideWindow = useIsWideWindow();
  const { libraryStore } = useStores();
  const { notifier } = useServices();
  const listRef = useRef<FlatList<Worksheet>>(null);
  const [contentWidth, setContentWidth] = useState(0);
  const activeDrag = useSharedValue<CellDrag | null>(null);

  // The list can scroll to a cell only after its content has been laid out.
  useEffect(() => {
    if (contentWidth > 0) {
      listRef.current?.scrollToOffset({ offset: Math.max(pageIndex - 1, 0) * CELL_WIDTH, animated: false });
    }
  }, [contentWidth, pageIndex]);

  const { runAction: movePage } = useSaveAction(async (sourceIndex: number, targetIndex: number) => {
    await libraryStore.getState().movePage(item.id, pages[sourceIndex].id, targetIndex);
    notifier.announceText(`Moved to page ${targetIndex + 1}`);
  });

  return (
    <View
      style={[
        styles.strip,
        isWideWindow && styles.wideStrip,
        { backgroundColor: palette.screenBackground, borderColor: palette.rowSeparator },
      ]}
    >
      <FlatList
        ref={listRef}
        horizontal
        data={pages}
        extraData={pageIndex}
        windowSize={3}
        getItemLayout={(_pages, index) => ({ index, length: CELL_WIDTH, offset: index * CELL_WIDTH })}
        onContentSizeChange={(width) => setContentWidth(width)}
        contentContainerStyle={styles.thumbnails}
        ListFooterComponent={<AddPageMenu itemId={item.id} />}
        renderItem={({ item: worksheet, index }) => (
          <ReorderableCell
            index={index}
            cellCount={pages.length}
            activeDrag={activeDrag}
            onDrop={(targetIndex) => movePage(index, targetIndex)}
          >
            <PageThumbnail worksheet={worksheet} pageNumber={index + 1} isCurrent={index === pageIndex} />
          </ReorderableCell>
        )}
      />
      <View style={styles.actions}>
        <ToolbarButton
          icon={ArrowLeft}
          label="Move earlier"
          inactiveColor="tint"
          isDisabled={pageIndex === 0}
          onPress={() => movePage(pageIndex, pageIndex - 1)}
        />
        <ToolbarButton
          icon={ArrowRight}
          label="Move later"
          inactiveColor="tint"
          isDisabled={pageIndex === pages.length - 1}
          onPress={() => movePage(pageIndex, pageIndex + 1)}
        />
        <ToolbarButton
          icon={Trash}
          label="Delete page"
          inactiveColor="errorLabel"
          isDisabled={pages.length === 1}
          onPress={onDeletePage}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { borderTopWidth: StyleSheet.hairlineWidth },
  wideStrip: { flexDirection: 'row', alignItems: 'center' },
  thumbnails: { padding: SPACING.sm },
  actions: {
    flexDirection: 'row',
    justifyContent: 'space-around',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.xs,
  },
});
