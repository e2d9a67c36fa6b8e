import Toast from 'react-native-toast-message';

import type { ToastMessage } from '../services/notifier';

let visibleMessage: ToastMessage | null = null;

/** Shows `message` in the most recently mounted ToastHost. */
export function displayToast(message: ToastMessage): void {
  Toast.show({
    type: message.kind,
    text1: message.title,
    text2: message.detail,
    onShow: () => (visibleMessage = message),
    onHide: () => (visibleMessage = null),
  });
}

/** Call it when a ToastHost has unmounted with its modal, to move the visible toast to the host below. */
export function restoreVisibleToast(): void {
  const message = visibleMessage;
  visibleMessage = null;
  if (message) {
    displayToast(message);
  }
}
