import { KeyboardEvents } from 'react-native-keyboard-controller';

import { createDeviceKeyboardObserver } from '../../src/services/device/keyboardObserver';

function emitKeyboardEvent(eventName: string, height: number) {
  const [, listener] = jest
    .mocked(KeyboardEvents.addListener)
    .mock.calls.findLast(([name]) => name === eventName);
  listener({ height });
}

test('reports the height of a keyboard that is about to show', () => {
  const keyboardObserver = createDeviceKeyboardObserver();

  emitKeyboardEvent('keyboardWillShow', 336);

  expect(keyboardObserver.getHeight()).toBe(336);
});

test('notifies a listener when the keyboard is about to hide', () => {
  const keyboardObserver = createDeviceKeyboardObserver();
  const observedHeights = [];
  emitKeyboardEvent('keyboardWillShow', 336);
  keyboardObserver.addListener(() => observedHeights.push(keyboardObserver.getHeight()));

  emitKeyboardEvent('keyboardWillHide', 336);

  expect(observedHeights).toEqual([0]);
});

test('reports a height of 0 for a keyboard that hides without a keyboardWillHide event', () => {
  const keyboardObserver = createDeviceKeyboardObserver();
  emitKeyboardEvent('keyboardWillShow', 336);

  emitKeyboardEvent('keyboardDidHide', 0);

  expect(keyboardObserver.getHeight()).toBe(0);
});

test('reports the height of a keyboard that shows without a keyboardWillShow event', () => {
  const keyboardObserver = createDeviceKeyboardObserver();

  emitKeyboardEvent('keyboardDidShow', 336);

  expect(keyboardObserver.getHeight()).toBe(336);
});
