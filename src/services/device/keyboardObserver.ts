import { KeyboardEvents } from 'react-native-keyboard-controller';
import { createStore } from 'zustand/vanilla';

import type { KeyboardObserver } from '../keyboardObserver';

export function createDeviceKeyboardObserver(): KeyboardObserver {
  const heightStore = createStore(() => 0);
  KeyboardEvents.addListener('keyboardWillShow', ({ height }) => heightStore.setState(height));
  KeyboardEvents.addListener('keyboardWillHide', () => heightStore.setState(0));
  // When an Android Modal opens or closes with the keyboard visible, only these events are sent.
  KeyboardEvents.addListener('keyboardDidShow', ({ height }) => heightStore.setState(height));
  KeyboardEvents.addListener('keyboardDidHide', () => heightStore.setState(0));
  return { getHeight: heightStore.getState, addListener: heightStore.subscribe };
}
