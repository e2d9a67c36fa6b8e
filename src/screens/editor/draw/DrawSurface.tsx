import type { ReactElement, ReactNode } from 'react';
import { Gesture, type GestureTouchEvent, PointerType } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import { clampValue } from '../../../domain/geometry/clampValue';
import type { ImagePoint } from '../../../domain/geometry/types';
import { convertToImagePoint } from '../../../domain/viewport/viewportTransform';
import { readTransform } from '../viewport/transformValues';
import type { PageDrag } from '../viewport/useOneFingerPan';
import { useViewport } from '../viewport/viewportContext';
import { ZoomSurface } from '../viewport/ZoomSurface';

/** A finger that has moved for this many samples, 250 to 500 ms, was drawing and not starting a pinch. */
const DELIBERATE_STROKE_SAMPLE_COUNT = 30;

/** All four callbacks are worklets, and their points lie on the page. */
interface DrawSurfaceProps extends Omit<PageDrag, 'onStart'> {
  onStart: (point: ImagePoint) => void;
  children: ReactNode;
}

/** Follows the first finger or the stylus from touch-down, because a pan reports only later movement. */
export function DrawSurface({ onStart, onMove, onEnd, onCancel, children }: DrawSurfaceProps): ReactElement {
  const { page, transformValues } = useViewport();
  const drawingTouchId = useSharedValue<number | null>(null);
  const sampleCount = useSharedValue(0);
  const isStylus = useSharedValue(false);

  /** Returns whether `event` changed the touch that is drawing. */
  function followTouch(event: GestureTouchEvent): boolean {
    'worklet';
    const touch = event.changedTouches.find(({ id }) => id === drawingTouchId.get());
    if (!touch) {
      return false;
    }
    const [x, y] = convertToImagePoint(touch, readTransform(transformValues));
    sampleCount.set(sampleCount.get() + 1);
    onMove([clampValue(x, 0, page.width), clampValue(y, 0, page.height)]);
    return true;
  }

  function interruptStroke(): void {
    'worklet';
    if (drawingTouchId.get() === null) {
      return;
    }
    drawingTouchId.set(null);
    if (isStylus.get() || sampleCount.get() >= DELIBERATE_STROKE_SAMPLE_COUNT) {
      onEnd();
    } else {
      onCancel();
    }
  }

  const drawGesture = Gesture.Pan()
    .withTestId('page-pan')
    .minDistance(0)
    .onBegin((event) => {
      // On iOS only state changes carry `pointerType`; touch events do not.
      isStylus.set(event.pointerType === PointerType.STYLUS);
    })
    .onTouchesDown((event) => {
      if (event.numberOfTouches > 1) {
        if (!isStylus.get()) {
          interruptStroke();
        }
        return;
      }
      const [x, y] = convertToImagePoint(event.changedTouches[0], readTransform(transformValues));
      if (x >= 0 && x <= page.width && y >= 0 && y <= page.height) {
        drawingTouchId.set(event.changedTouches[0].id);
        sampleCount.set(0);
        onStart([x, y]);
      }
    })
    .onTouchesMove(followTouch)
    .onTouchesUp((event) => {
      if (followTouch(event)) {
        drawingTouchId.set(null);
        onEnd();
      }
    })
    .onFinalize(() => {
      interruptStroke();
      isStylus.set(false);
    });

  return (
    <ZoomSurface oneFingerGesture={drawGesture} isZoomLocked={isStylus}>
      {children}
    </ZoomSurface>
  );
}
