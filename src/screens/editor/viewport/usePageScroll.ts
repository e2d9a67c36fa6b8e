import { cancelAnimation, useSharedValue, withDecay } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { clampValue } from '../../../domain/geometry/clampValue';
import { getPanRanges, type Range } from '../../../domain/viewport/viewportLimits';
import type { ScreenPoint } from '../../../domain/viewport/viewportTransform';
import { useViewport } from './viewportContext';

const AXES = ['x', 'y'] as const;

/** Worklets that move the page within its limits. */
interface PageScroll {
  scrollPage: (offset: ScreenPoint) => void;
  /** Continues at `velocity`, in screen points a second, and slows to a stop. */
  startMomentum: (velocity: ScreenPoint) => void;
  stopMomentum: () => void;
}

export function usePageScroll(): PageScroll {
  const { layout, transformValues, settleTransform } = useViewport();
  const { scale, translate, focal } = transformValues;
  const movingAxisCount = useSharedValue(0);

  function getTranslateRange(axis: keyof ScreenPoint): Range {
    'worklet';
    const [minPan, maxPan] = getPanRanges(layout, scale.get())[axis];
    return [minPan - focal[axis].get(), maxPan - focal[axis].get()];
  }

  function scrollPage(offset: ScreenPoint): void {
    'worklet';
    for (const axis of AXES) {
      const [minimum, maximum] = getTranslateRange(axis);
      translate[axis].set(clampValue(translate[axis].get() + offset[axis], minimum, maximum));
    }
  }

  function handleAxisStop(): void {
    'worklet';
    movingAxisCount.set(movingAxisCount.get() - 1);
    if (movingAxisCount.get() === 0) {
      scheduleOnRN(settleTransform);
    }
  }

  function startMomentum(velocity: ScreenPoint): void {
    'worklet';
    movingAxisCount.set(AXES.length);
    for (const axis of AXES) {
      translate[axis].set(
        withDecay({ velocity: velocity[axis], clamp: getTranslateRange(axis) }, handleAxisStop),
      );
    }
  }

  function stopMomentum(): void {
    'worklet';
    if (movingAxisCount.get() > 0) {
      cancelAnimation(translate.x);
      cancelAnimation(translate.y);
    }
  }

  return { scrollPage, startMomentum, stopMomentum };
}
