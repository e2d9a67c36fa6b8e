import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AnswerGraphics } from '../../../components/page/AnswerGraphics';
import { clampValue } from '../../../domain/geometry/clampValue';
import { getRenderRegion } from '../../../domain/viewport/renderRegion';
import { useCurrentContent } from '../../../hooks/useCurrentPage';
import { PageLayer } from '../viewport/PageLayer';
import { useViewport } from '../viewport/viewportContext';
import { useUnselectedTextBoxes } from './useTextEditing';

/** Bounds the memory of the bitmap that iOS allocates for each line. */
const MAX_MAGNIFICATION = 4;

/**
 * Shows the finished boxes and the ticks in every mode. iOS rasterises a Text at its layout size, so a zoomed
 * page lays the text out larger and scales it back, which keeps it sharp.
 */
export function AnswerLayer(): ReactElement {
  const { page, layout, layoutScale, settledTransform } = useViewport();
  const textBoxes = useUnselectedTextBoxes();
  const answerFields = useCurrentContent((content) => content.answerFields);
  const magnification = clampValue(Math.round(settledTransform.zoom / layoutScale), 1, MAX_MAGNIFICATION);
  const scale = layoutScale * magnification;
  const frameStyle = {
    width: page.width * scale,
    height: page.height * scale,
    transform: [{ scale: 1 / magnification }],
  };
  return (
    <PageLayer>
      <View testID="answer-layer" style={[styles.frame, frameStyle]}>
        <AnswerGraphics
          textBoxes={textBoxes}
          answerFields={answerFields}
          pixelsPerPoint={page.pixelsPerPoint}
          scale={scale}
          region={magnification > 1 ? getRenderRegion(settledTransform, layout) : undefined}
        />
      </View>
    </PageLayer>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', left: 0, top: 0, transformOrigin: 'left top', pointerEvents: 'none' },
});
