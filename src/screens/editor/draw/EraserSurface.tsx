import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { ImagePoint } from '../../../domain/geometry/types';
import { convertToScreenPoint } from '../../../domain/viewport/viewportTransform';
import { RADIUS } from '../../../theme/metrics';
import { LIGHT_PALETTE } from '../../../theme/palette';
import { useViewport } from '../viewport/viewportContext';
import { DrawSurface } from './DrawSurface';
import { useEraser } from './useEraser';

const CURSOR_OPACITY = 0.7;

/** Erases whole strokes and shows the eraser's reach under the finger. `radius` is in printed points. */
export function EraserSurface({ radius }: { radius: number }): ReactElement {
  const { page, settledTransform } = useViewport();
  const radiusPixels = radius * page.pixelsPerPoint;
  const screenRadius = radiusPixels * settledTransform.zoom;
  const { startErasing, eraseSegment, finishErasing, cancelErasing } = useEraser(radiusPixels);
  const cursorPoint = useSharedValue<ImagePoint | null>(null);

  const cursorStyle = useAnimatedStyle(() => {
    const point = cursorPoint.get();
    const { x, y } = convertToScreenPoint(point ?? [0, 0], settledTransform);
    return {
      opacity: point ? CURSOR_OPACITY : 0,
      transform: [{ translateX: x - screenRadius }, { translateY: y - screenRadius }],
    };
  });

  function handleMove(point: ImagePoint): void {
    'worklet';
    scheduleOnRN(eraseSegment, [cursorPoint.get() ?? point, point]);
    cursorPoint.set(point);
  }

  function handleStart(point: ImagePoint): void {
    'worklet';
    scheduleOnRN(startErasing);
    handleMove(point);
  }

  function handleEnd(): void {
    'worklet';
    cursorPoint.set(null);
    scheduleOnRN(finishErasing);
  }

  function handleCancel(): void {
    'worklet';
    cursorPoint.set(null);
    scheduleOnRN(cancelErasing);
  }

  const sizeStyle = { width: 2 * screenRadius, height: 2 * screenRadius };
  return (
    <DrawSurface onStart={handleStart} onMove={handleMove} onEnd={handleEnd} onCancel={handleCancel}>
      <Animated.View testID="eraser-cursor" style={[styles.cursor, sizeStyle, cursorStyle]} />
    </DrawSurface>
  );
}

const styles = StyleSheet.create({
  cursor: {
    position: 'absolute',
    left: 0,
    top: 0,
    borderWidth: 1.5,
    borderRadius: RADIUS.pill,
    borderColor: LIGHT_PALETTE.primaryLabel,
    backgroundColor: LIGHT_PALETTE.surfaceSelected,
    pointerEvents: 'none',
  },
});
