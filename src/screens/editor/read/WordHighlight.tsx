import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { getRectStyle } from '../../../components/page/getRectStyle';
import { expandRect } from '../../../domain/geometry/rects';
import { useCurrentContent } from '../../../hooks/useCurrentPage';
import { useStores } from '../../../hooks/useDependencies';
import { usePalette } from '../../../theme/paletteContext';
import { useViewport } from '../viewport/viewportContext';

const PADDING_POINTS = 2;

/** Marks the word being spoken. Nothing else on the page subscribes to it, so a new word renders only this. */
export function WordHighlight(): ReactElement[] {
  const palette = usePalette();
  const { speechStore } = useStores();
  const { page, layoutScale } = useViewport();
  const textBlocks = useCurrentContent((content) => content.textBlocks);
  const spokenWordIds = useStore(speechStore, (state) => state.spokenWordIds);
  return textBlocks
    .filter(({ id }) => spokenWordIds.includes(id))
    .map((word) => (
      <View
        key={word.id}
        testID="word-highlight"
        style={[
          styles.highlight,
          getRectStyle(expandRect(word, PADDING_POINTS * page.pixelsPerPoint), layoutScale),
          { backgroundColor: palette.tint },
        ]}
      />
    ));
}

const styles = StyleSheet.create({
  highlight: { borderRadius: 6, opacity: 0.28, pointerEvents: 'none' },
});
