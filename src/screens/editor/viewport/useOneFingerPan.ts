import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { ImagePoint } from '../../../domain/geometry/types';
import { convertToImagePoint } from '../../../domain/viewport/viewportTransform';
import { readTransform } from './transformValues';
import { usePageScroll } from './usePageScroll';
import { useViewport } from './viewportContext';

/** A touch that moves farther than this many screen points is a drag instead of a tap. */
export const TOUCH_SLOP = 10;

/** Worklets that let a mode drag something on the page. */
export interface PageDrag {
  /** Returns true to receive the drag, or false to let it pan the page. */
  onStart: (touchDownPoint: ImagePoint) => boolean;
  onMove: (point: ImagePoint) => void;
  onEnd: () => void;
  /** Replaces `onEnd` when a second finger or the system interrupts the drag. */
  onCancel: () => void;
}

interface OneFingerPan {
  panGesture: PanGesture;
  /** True from the moment a second finger lands until the next touch sequence begins. */
  isMultiTouch: SharedValue<boolean>;
}

export function useOneFingerPan(drag: PageDrag | undefined): OneFingerPan {
  const { transformValues, settleTransform } = useViewport();
  const { scrollPage, startMomentum, stopMomentum } = usePageScroll();
  const isMultiTouch = useSharedValue(false);
  const touchDownPoint = useSharedValue<ImagePoint>([0, 0]);
  const activeAction = useSharedValue<'drag' | 'scroll' | null>(null);

  function cancelAction(): void {
    'worklet';
    if (activeAction.get() === 'drag') {
      drag?.onCancel();
    } else if (activeAction.get() === 'scroll') {
      scheduleOnRN(settleTransform);
    }
    activeAction.set(null);
  }

  // With `maxPointers(1)` iOS would ignore a second finger instead of reporting it.
  const panGesture = Gesture.Pan()
    .withTestId('page-pan')
    .minDistance(TOUCH_SLOP)
    .onTouchesDown((event) => {
      isMultiTouch.set(event.numberOfTouches > 1);
      cancelAction();
    })
    .onBegin((event) => {
      stopMomentum();
      touchDownPoint.set(convertToImagePoint(event, readTransform(transformValues)));
    })
    .onStart(() => {
      if (!isMultiTouch.get()) {
        activeAction.set(drag?.onStart(touchDownPoint.get()) ? 'drag' : 'scroll');
      }
    })
    .onChange((event) => {
      if (activeAction.get() === 'drag') {
        drag?.onMove(convertToImagePoint(event, readTransform(transformValues)));
      } else if (activeAction.get() === 'scroll') {
        scrollPage({ x: event.changeX, y: event.changeY });
      }
    })
    .onEnd((event, isCompleted) => {
      if (!isCompleted) {
        cancelAction();
      } else if (activeAction.get() === 'drag') {
        drag?.onEnd();
      } else if (activeAction.get() === 'scroll') {
        startMomentum({ x: event.velocityX, y: event.velocityY });
      }
      activeAction.set(null);
    });

  return { panGesture, isMultiTouch };
}
