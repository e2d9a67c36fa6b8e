import { act, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, StyleSheet } from 'react-native';
import { PointerType, State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';

import type { ImagePoint } from '../../src/domain/geometry/types';
import {
  convertToScreenPoint,
  type ScreenPoint,
  type ViewportTransform,
} from '../../src/domain/viewport/viewportTransform';
import { ViewportProvider } from '../../src/screens/editor/viewport/ViewportProvider';

/** The values of Gesture Handler's TouchEventType, which the package does not export. */
const TOUCH_EVENT_TYPES = { down: 1, move: 2, up: 3 };

export function readDisplayedTransform(): ViewportTransform {
  const pageLayer = screen.getAllByTestId('page-layer', { includeHiddenElements: true })[0];
  const { translateX, translateY, scale } = Object.assign(
    {},
    ...(getAnimatedStyle(pageLayer).transform as object[]),
  );
  const { imageWidth } = screen.UNSAFE_getByType(ViewportProvider).props.worksheet;
  const layerWidth = StyleSheet.flatten(pageLayer.props.style).width;
  return { zoom: (scale * layerWidth) / imageWidth, pan: { x: translateX, y: translateY } };
}

/** Returns the transform of the page on screen once the page has stopped moving. */
export async function waitForPageTransform() {
  let previousTransform: ViewportTransform | undefined;
  return waitFor(
    () => {
      const expectedTransform = previousTransform;
      previousTransform = readDisplayedTransform();
      expect(previousTransform).toEqual(expectedTransform);
      return previousTransform;
    },
    { interval: 20, timeout: 10_000 },
  );
}

/** Sends the events that the native side sends to the gesture with `testId`. */
function createGestureEmitter(testId: string, pointerType = PointerType.TOUCH) {
  const { handlerTag } = getByGestureTestId(testId);
  let state: State = State.UNDETERMINED;

  async function emitEvent(eventName: string, payload: object) {
    const handleMicrotask = jest.fn();
    await act(async () => {
      DeviceEventEmitter.emit(eventName, { handlerTag, state, ...payload });
      queueMicrotask(handleMicrotask);
    });
    // The mock of `scheduleOnRN` uses microtasks, which fake timers run only when they advance.
    await waitFor(() => expect(handleMicrotask).toHaveBeenCalled(), { interval: 1 });
  }

  return {
    emitUpdate: (payload: object) => emitEvent('onGestureHandlerEvent', payload),
    emitTouch: (
      type: keyof typeof TOUCH_EVENT_TYPES,
      touch: ScreenPoint & { id: number },
      numberOfTouches: number,
    ) =>
      emitEvent('onGestureHandlerEvent', {
        eventType: TOUCH_EVENT_TYPES[type],
        changedTouches: [touch],
        numberOfTouches,
      }),
    emitState(nextState: State, payload: object) {
      const oldState = state;
      state = nextState;
      return emitEvent('onGestureHandlerStateChange', { oldState, pointerType, ...payload });
    },
  };
}

async function pressPage(testId: string, point: ImagePoint) {
  const screenPoint = convertToScreenPoint(point, await waitForPageTransform());
  const emitter = createGestureEmitter(testId);
  for (const state of [State.BEGAN, State.ACTIVE, State.END]) {
    await emitter.emitState(state, screenPoint);
  }
}

export function tapPage(point: ImagePoint) {
  return pressPage('page-tap', point);
}

export function longPressPage(point: ImagePoint) {
  return pressPage('page-long-press', point);
}

/** Puts a finger or a stylus on the page and returns the functions that continue the touch. */
export async function startPageTouch(startPoint: ImagePoint, pointerType?: PointerType) {
  const transform = await waitForPageTransform();
  const emitter = createGestureEmitter('page-pan', pointerType);
  const start = convertToScreenPoint(startPoint, transform);
  let position = start;
  let touchCount = 1;

  function buildPanPayload() {
    const translation = { translationX: position.x - start.x, translationY: position.y - start.y };
    return { ...position, ...translation, velocityX: 0, velocityY: 0 };
  }

  await emitter.emitState(State.BEGAN, buildPanPayload());
  await emitter.emitTouch('down', { id: 0, ...start }, touchCount);
  return {
    async moveTo(point: ImagePoint) {
      if (position === start) {
        await emitter.emitState(State.ACTIVE, buildPanPayload());
      }
      position = convertToScreenPoint(point, transform);
      await emitter.emitTouch('move', { id: 0, ...position }, touchCount);
      await emitter.emitUpdate(buildPanPayload());
    },
    async addSecondFinger(point: ImagePoint) {
      touchCount = 2;
      await emitter.emitTouch('down', { id: 1, ...convertToScreenPoint(point, transform) }, touchCount);
    },
    async endTouch() {
      await emitter.emitTouch('up', { id: 0, ...position }, touchCount - 1);
      await emitter.emitState(position === start ? State.FAILED : State.END, buildPanPayload());
    },
    cancelTouch: () => emitter.emitState(State.CANCELLED, buildPanPayload()),
  };
}

export async function dragOnPage([startPoint, ...points]: ImagePoint[]) {
  const touch = await startPageTouch(startPoint);
  for (const point of points) {
    await touch.moveTo(point);
  }
  await touch.endTouch();
}
