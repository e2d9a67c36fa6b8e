import { useEffect } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { findNearestCornerIndex, moveCorner } from '../../../domain/capture/cropCorners';
import type { CropCorners, NormalizedPoint } from '../../../domain/capture/types';
import type { Size } from '../../../domain/geometry/types';
import { MIN_TOUCH_TARGET } from '../../../theme/metrics';

/** The gesture's view extends this far beyond the photo, so that a corner on its edge is a full target. */
export const CROP_MARGIN = MIN_TOUCH_TARGET / 2;
const MIN_DRAG_DISTANCE = 3;

interface CropGesture {
  gesture: ComposedGesture;
  liveCorners: SharedValue<CropCorners>;
  /** Null when no corner is being dragged. */
  draggedCornerIndex: SharedValue<number | null>;
}

/**
 * A drag moves the nearest corner by the same distance, so the finger need not cover it. A tap moves the
 * nearest corner to the tap. Both run on the UI thread and report the corners when they end.
 */
export function useCropGesture(
  corners: CropCorners,
  photoSize: Size,
  onCornersChange: (corners: CropCorners) => void,
): CropGesture {
  const liveCorners = useSharedValue(corners);
  const draggedCornerIndex = useSharedValue<number | null>(null);
  const touchStart = useSharedValue({ cornerIndex: 0, offsetX: 0, offsetY: 0 });

  useEffect(() => liveCorners.set(corners), [corners, liveCorners]);

  function normalizeTouch({ x, y }: { x: number; y: number }): NormalizedPoint {
    'worklet';
    return [(x - CROP_MARGIN) / photoSize.width, (y - CROP_MARGIN) / photoSize.height];
  }

  const pan = Gesture.Pan()
    .withTestId('crop-pan')
    .maxPointers(1)
    .minDistance(MIN_DRAG_DISTANCE)
    .onBegin((event) => {
      const [x, y] = normalizeTouch(event);
      const cornerIndex = findNearestCornerIndex(liveCorners.get(), [x, y], photoSize);
      const [cornerX, cornerY] = liveCorners.get()[cornerIndex];
      touchStart.set({ cornerIndex, offsetX: cornerX - x, offsetY: cornerY - y });
    })
    .onUpdate((event) => {
      const [x, y] = normalizeTouch(event);
      const { cornerIndex, offsetX, offsetY } = touchStart.get();
      draggedCornerIndex.set(cornerIndex);
      liveCorners.set(moveCorner(liveCorners.get(), cornerIndex, [x + offsetX, y + offsetY]));
    })
    .onEnd(() => {
      draggedCornerIndex.set(null);
      scheduleOnRN(onCornersChange, liveCorners.get());
    });

  const tap = Gesture.Tap()
    .withTestId('crop-tap')
    .onStart((event) => {
      const point = normalizeTouch(event);
      const cornerIndex = findNearestCornerIndex(liveCorners.get(), point, photoSize);
      scheduleOnRN(onCornersChange, moveCorner(liveCorners.get(), cornerIndex, point));
    });

  return { gesture: Gesture.Race(pan, tap), liveCorners, draggedCornerIndex };
}
