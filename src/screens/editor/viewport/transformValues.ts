import { useMemo } from 'react';
import { type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

import type { ViewportTransform } from '../../../domain/viewport/viewportTransform';
import { MOTION_DURATION_MS } from '../../../theme/metrics';

interface SharedVector {
  x: SharedValue<number>;
  y: SharedValue<number>;
}

/**
 * The live transform in the form that react-native-image-zoom writes. The pan is the sum of `translate`,
 * which dragging changes, and `focal`, which keeps the point between two pinching fingers in position.
 */
export interface TransformValues {
  scale: SharedValue<number>;
  translate: SharedVector;
  focal: SharedVector;
}

export function useTransformValues(initialTransform: ViewportTransform): TransformValues {
  const scale = useSharedValue(initialTransform.zoom);
  const translateX = useSharedValue(initialTransform.pan.x);
  const translateY = useSharedValue(initialTransform.pan.y);
  const focalX = useSharedValue(0);
  const focalY = useSharedValue(0);
  return useMemo(
    () => ({ scale, translate: { x: translateX, y: translateY }, focal: { x: focalX, y: focalY } }),
    [scale, translateX, translateY, focalX, focalY],
  );
}

export function readTransform({ scale, translate, focal }: TransformValues): ViewportTransform {
  'worklet';
  return {
    zoom: scale.get(),
    pan: { x: translate.x.get() + focal.x.get(), y: translate.y.get() + focal.y.get() },
  };
}

/** Reanimated skips the animation under Reduce Motion. */
export function writeTransform(
  values: TransformValues,
  transform: ViewportTransform,
  isAnimated: boolean,
): void {
  'worklet';
  function writeValue(sharedValue: SharedValue<number>, target: number): void {
    sharedValue.set(isAnimated ? withTiming(target, { duration: MOTION_DURATION_MS }) : target);
  }
  writeValue(values.scale, transform.zoom);
  writeValue(values.translate.x, transform.pan.x - values.focal.x.get());
  writeValue(values.translate.y, transform.pan.y - values.focal.y.get());
}
