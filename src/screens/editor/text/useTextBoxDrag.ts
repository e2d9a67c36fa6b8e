import { useEffect, useMemo, useState } from 'react';
import { type DerivedValue, useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { getTextLineRects } from '../../../domain/answers/answerTargets';
import { getBoundingRect } from '../../../domain/geometry/rects';
import type { ImagePoint, ImageRect } from '../../../domain/geometry/types';
import { getTextBoxRect } from '../../../domain/text/layoutTextBox';
import { applyDragOffset, type DragTarget, findDragTarget } from '../../../domain/text/textBoxDrag';
import { MIN_TOUCH_TARGET } from '../../../theme/metrics';
import type { PageDrag } from '../viewport/useOneFingerPan';
import { useViewport } from '../viewport/viewportContext';
import { useTextEditing, useUnselectedTextBoxes } from './useTextEditing';

const EMPTY_RECT: ImageRect = { x: 0, y: 0, w: 0, h: 0 };

interface TextBoxDrag {
  drag: PageDrag;
  /** The selection's rectangle, which follows the finger during a drag. */
  liveRect: DerivedValue<ImageRect>;
}

/** Moves and resizes boxes on the UI thread. React renders only when a drag selects a box and when it ends. */
export function useTextBoxDrag(): TextBoxDrag {
  const { page, settledTransform } = useViewport();
  const selectionRect = useTextEditing((state) => state.selectionRect);
  const hasTextBox = useTextEditing((state) => state.textBox !== null);
  const selectTextBox = useTextEditing((state) => state.selectTextBox);
  const setFrame = useTextEditing((state) => state.setFrame);
  const unselectedTextBoxes = useUnselectedTextBoxes();
  const unselectedAreas = useMemo(
    () =>
      unselectedTextBoxes.map((textBox) => ({
        textBoxId: textBox.id,
        rect: getTextBoxRect(textBox, page.pixelsPerPoint),
        textRect: getBoundingRect(getTextLineRects(textBox, page.pixelsPerPoint)),
      })),
    [unselectedTextBoxes, page],
  );
  const touchRadius = MIN_TOUCH_TARGET / 2 / settledTransform.zoom;

  const activeDrag = useSharedValue<{ target: DragTarget; startPoint: ImagePoint } | null>(null);
  const draggedRect = useSharedValue<ImageRect | null>(null);
  const liveRect = useDerivedValue(() => draggedRect.get() ?? selectionRect ?? EMPTY_RECT);

  // Releasing `draggedRect` before the new frame has rendered would show the old frame for a moment.
  const [dropCount, setDropCount] = useState(0);
  useEffect(() => draggedRect.set(null), [dropCount, draggedRect]);

  function handleDrop(rect: ImageRect): void {
    setFrame(rect);
    setDropCount((count) => count + 1);
  }

  const drag: PageDrag = {
    onStart: (startPoint) => {
      'worklet';
      const target = findDragTarget(
        hasTextBox ? selectionRect : null,
        unselectedAreas,
        startPoint,
        touchRadius,
      );
      if (target === null) {
        return false;
      }
      activeDrag.set({ target, startPoint });
      if (target.textBoxId !== undefined) {
        scheduleOnRN(selectTextBox, target.textBoxId);
      }
      return true;
    },
    onMove: (point) => {
      'worklet';
      const state = activeDrag.get();
      if (state) {
        const offset: ImagePoint = [point[0] - state.startPoint[0], point[1] - state.startPoint[1]];
        draggedRect.set(applyDragOffset(state.target.rect, state.target.part, offset, page));
      }
    },
    onEnd: () => {
      'worklet';
      const rect = draggedRect.get();
      if (rect) {
        scheduleOnRN(handleDrop, rect);
      }
    },
    onCancel: () => {
      'worklet';
      draggedRect.set(null);
    },
  };

  return { drag, liveRect };
}
