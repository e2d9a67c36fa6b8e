import { type ReactElement, useState } from 'react';
import { Keyboard, type LayoutChangeEvent, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useKeyboardHeight } from '../../components/keyboardHeightContext';
import type { Size } from '../../domain/geometry/types';
import type { LibraryItem } from '../../domain/library/types';
import { useStores } from '../../hooks/useDependencies';
import { usePalette } from '../../theme/paletteContext';
import { useIsShortWindow } from '../../theme/useIsShortWindow';
import { useIsWideWindow } from '../../theme/useIsWideWindow';
import { EditorModal, type EditorModalName } from './EditorModal';
import { EditorPage } from './EditorPage';
import { EditorToolbar } from './EditorToolbar';
import { EditorHeader } from './header/EditorHeader';
import { PagePlaceholder } from './PagePlaceholder';
import { UnsavedWorkGuard } from './saving/UnsavedWorkGuard';
import { TextSidePanel } from './text/TextSidePanel';
import { useHasSidePanel } from './text/useHasSidePanel';
import { ViewportProvider } from './viewport/ViewportProvider';

/** Arranges the header, the viewport and the bars, and measures what they leave for the page. */
export function EditorLayout({ item }: { item: LibraryItem }): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const isWideWindow = useIsWideWindow();
  const isShortWindow = useIsShortWindow();
  const hasSidePanel = useHasSidePanel();
  const keyboardHeight = useKeyboardHeight();
  const { contentStore, editorStore } = useStores();
  const isTextMode = useStore(editorStore, (state) => state.mode === 'text');
  const worksheet = useStore(editorStore, (state) => item.pages.find(({ id }) => id === state.worksheetId));
  const isPageReady = useStore(contentStore, (state) =>
    Boolean(worksheet && state.openContents[worksheet.id]),
  );
  const pageIndex = worksheet ? item.pages.indexOf(worksheet) : 0;

  const [modalName, setModalName] = useState<EditorModalName | null>(null);
  const [viewportSize, setViewportSize] = useState<Size>(useWindowDimensions());
  const [toolbarHeight, setToolbarHeight] = useState(0);
  const [topBarHeight, setTopBarHeight] = useState(0);
  const [bottomBarHeight, setBottomBarHeight] = useState(0);
  // The window does not resize for the keyboard, which covers the toolbar first and then the viewport.
  // The bars stay where they are behind a dialog that opens the keyboard.
  const coveredHeight = modalName ? 0 : keyboardHeight;
  const bottomBarOffset = isWideWindow
    ? Math.max(coveredHeight, insets.bottom)
    : Math.max(coveredHeight - toolbarHeight, 0);

  function handleViewportLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    // A screen that another one covers can report an empty size.
    if (width > 0 && height > 0) {
      setViewportSize({ width, height });
    }
  }

  function handleOpenModal(name: EditorModalName): void {
    Keyboard.dismiss();
    setModalName(name);
  }

  return (
    <View style={[styles.screen, { backgroundColor: palette.canvasBackground }]}>
      <ViewportProvider
        worksheet={item.pages[pageIndex]}
        size={viewportSize}
        topInset={topBarHeight}
        bottomInset={bottomBarOffset + bottomBarHeight}
      >
        <EditorHeader
          item={item}
          pageIndex={pageIndex}
          isCollapsed={isShortWindow && coveredHeight > 0}
          onOpenModal={handleOpenModal}
        />
        <View style={[styles.body, { marginLeft: insets.left, marginRight: insets.right }]}>
          <View testID="page-viewport" onLayout={handleViewportLayout} style={styles.viewport}>
            {isPageReady ? (
              <EditorPage
                bottomBarOffset={bottomBarOffset}
                onTopBarLayout={(event) => setTopBarHeight(event.nativeEvent.layout.height)}
                onBottomBarLayout={(event) => setBottomBarHeight(event.nativeEvent.layout.height)}
              />
            ) : (
              <PagePlaceholder unreadableWorksheetId={worksheet?.id} />
            )}
          </View>
          {isPageReady && hasSidePanel && isTextMode && <TextSidePanel />}
        </View>
      </ViewportProvider>
      {!isWideWindow && (
        <EditorToolbar
          onExport={() => handleOpenModal('export')}
          onLayout={(event) => setToolbarHeight(event.nativeEvent.layout.height)}
        />
      )}
      {modalName && <EditorModal name={modalName} item={item} onClose={() => setModalName(null)} />}
      <UnsavedWorkGuard />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  body: { flex: 1, flexDirection: 'row' },
  viewport: { flex: 1, overflow: 'hidden' },
});
