import type { ReactElement, ReactNode } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import { getDistanceToRect } from '../../../domain/geometry/rects';
import type { ImagePoint, ImageRect } from '../../../domain/geometry/types';
import { convertToImagePoint } from '../../../domain/viewport/viewportTransform';
import { readTransform } from './transformValues';
import { type PageDrag, TOUCH_SLOP, useOneFingerPan } from './useOneFingerPan';
import { useViewport } from './viewportContext';
import { ZoomSurface } from './ZoomSurface';

/** Children often press slowly, so in a mode without a long press a held touch is still a tap. */
const MAX_TAP_DURATION_MS = 3000;

interface PageSurfaceProps {
  onTap?: (point: ImagePoint) => void;
  onLongPress?: (point: ImagePoint) => void;
  drag?: PageDrag;
  /** A tap that begins in this rectangle is left to the native view there, such as a text input. */
  tapExclusionRect?: ImageRect;
  children?: ReactNode;
}

/** Fills the viewport and reports touches in image pixels. A drag that `drag` declines pans the page. */
export function PageSurface({
  onTap,
  onLongPress,
  drag,
  tapExclusionRect,
  children,
}: PageSurfaceProps): ReactElement {
  const { transformValues } = useViewport();
  const { panGesture, isMultiTouch } = useOneFingerPan(drag);

  const tapGesture = Gesture.Tap()
    .withTestId('page-tap')
    .maxDistance(TOUCH_SLOP)
    .maxDuration(MAX_TAP_DURATION_MS)
    .onTouchesDown((event, stateManager) => {
      const point = convertToImagePoint(event.changedTouches[0], readTransform(transformValues));
      if (tapExclusionRect && getDistanceToRect(point, tapExclusionRect) === 0) {
        stateManager.fail();
      }
    })
    .onStart((event) => {
      if (onTap && !isMultiTouch.get()) {
        scheduleOnRN(onTap, convertToImagePoint(event, readTransform(transformValues)));
      }
    });

  const longPressGesture = Gesture.LongPress()
    .withTestId('page-long-press')
    .enabled(onLongPress !== undefined)
    .maxDistance(TOUCH_SLOP)
    .onStart((event) => {
      if (onLongPress && !isMultiTouch.get()) {
        scheduleOnRN(onLongPress, convertToImagePoint(event, readTransform(transformValues)));
      }
    });

  return (
    <ZoomSurface oneFingerGesture={Gesture.Race(panGesture, longPressGesture, tapGesture)}>
      {children}
    </ZoomSurface>
  );
}
