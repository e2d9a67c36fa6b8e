import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { ImagePoint } from '../../../domain/geometry/types';
import { FieldHighlights } from '../answering/FieldHighlights';
import { PageLayer } from '../viewport/PageLayer';
import { PageSurface } from '../viewport/PageSurface';
import { useViewport } from '../viewport/viewportContext';
import { SelectionFrame } from './SelectionFrame';
import { SelectionScroller } from './SelectionScroller';
import { TextBoxInput } from './TextBoxInput';
import { useTextBoxDrag } from './useTextBoxDrag';
import { useTextEditing } from './useTextEditing';

// A tap reaches a target within both distances. The second leaves room for free boxes on a small screen.
const TAP_DISTANCE_SCREEN_POINTS = 16;
const TAP_DISTANCE_PAGE_POINTS = 12;

/** Handles taps and drags on the page in Text mode, and shows the fields and the selected box. */
export function TextModeLayer(): ReactElement {
  const { page, layoutScale, settledTransform } = useViewport();
  const selectionRect = useTextEditing((state) => state.selectionRect);
  const hasTextBox = useTextEditing((state) => state.textBox !== null);
  const isTyping = useTextEditing((state) => state.isTyping);
  const selectAtPoint = useTextEditing((state) => state.selectAtPoint);
  const { drag, liveRect } = useTextBoxDrag();

  const inputFrameStyle = useAnimatedStyle(() => {
    const { x, y, w } = liveRect.get();
    return {
      width: w * layoutScale,
      transform: [{ translateX: x * layoutScale }, { translateY: y * layoutScale }],
    };
  });

  function handleTap(point: ImagePoint): void {
    const maxDistance = Math.min(
      TAP_DISTANCE_SCREEN_POINTS / settledTransform.zoom,
      TAP_DISTANCE_PAGE_POINTS * page.pixelsPerPoint,
    );
    selectAtPoint(point, maxDistance);
  }

  return (
    <PageSurface onTap={handleTap} drag={drag} tapExclusionRect={(hasTextBox && selectionRect) || undefined}>
      <PageLayer>
        <FieldHighlights />
        <Animated.View style={[styles.inputFrame, inputFrameStyle]}>
          {(hasTextBox || isTyping) && <TextBoxInput />}
        </Animated.View>
      </PageLayer>
      {hasTextBox && <SelectionFrame liveRect={liveRect} />}
      <SelectionScroller />
    </PageSurface>
  );
}

const styles = StyleSheet.create({
  // The animated width arrives a frame after the input mounts, and Android cannot focus a view without one.
  inputFrame: { position: 'absolute', left: 0, top: 0, minWidth: 1 },
});
