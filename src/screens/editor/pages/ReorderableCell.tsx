import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { type SharedValue, useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { clampValue } from '../../../domain/geometry/clampValue';
import { MOTION_DURATION_MS } from '../../../theme/metrics';

export const CELL_WIDTH = 80;

/** A shorter touch scrolls the strip. */
const DRAG_DELAY_MS = 350;
const DRAGGED_SCALE = 1.08;

export interface CellDrag {
  sourceIndex: number;
  targetIndex: number;
  offsetX: number;
}

interface ReorderableCellProps {
  index: number;
  cellCount: number;
  /** Shared by all cells of the strip, so that they make room for the dragged one. */
  activeDrag: SharedValue<CellDrag | null>;
  /** The cells keep their positions until the promise settles. */
  onDrop: (targetIndex: number) => Promise<void>;
  children: ReactNode;
}

/** A cell of a horizontal list that a long press lifts and a drag moves. */
export function ReorderableCell({
  index,
  cellCount,
  activeDrag,
  onDrop,
  children,
}: ReorderableCellProps): ReactElement {
  async function handleDrop(targetIndex: number): Promise<void> {
    await onDrop(targetIndex);
    activeDrag.set(null);
  }

  const dragGesture = Gesture.Pan()
    .activateAfterLongPress(DRAG_DELAY_MS)
    .onStart(() => {
      activeDrag.set({ sourceIndex: index, targetIndex: index, offsetX: 0 });
    })
    .onUpdate(({ translationX }) => {
      const targetIndex = clampValue(index + Math.round(translationX / CELL_WIDTH), 0, cellCount - 1);
      activeDrag.set({ sourceIndex: index, targetIndex, offsetX: translationX });
    })
    .onEnd((_event, isCompleted) => {
      const targetIndex = activeDrag.get()?.targetIndex ?? index;
      if (isCompleted && targetIndex !== index) {
        scheduleOnRN(handleDrop, targetIndex);
      } else {
        activeDrag.set(null);
      }
    });

  const dragStyle = useAnimatedStyle(() => {
    const drag = activeDrag.get();
    if (!drag) {
      return { transform: [{ translateX: 0 }, { scale: 1 }] };
    }
    const { sourceIndex, targetIndex, offsetX } = drag;
    if (index === sourceIndex) {
      return { transform: [{ translateX: offsetX }, { scale: DRAGGED_SCALE }] };
    }
    const isDisplaced =
      index >= Math.min(sourceIndex, targetIndex) && index <= Math.max(sourceIndex, targetIndex);
    const displacement = isDisplaced ? Math.sign(sourceIndex - index) * CELL_WIDTH : 0;
    return {
      transform: [{ translateX: withTiming(displacement, { duration: MOTION_DURATION_MS }) }, { scale: 1 }],
    };
  });

  return (
    <GestureDetector gesture={dragGesture}>
      <View collapsable={false} style={styles.cell}>
        <Animated.View style={dragStyle}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  cell: { width: CELL_WIDTH },
});
