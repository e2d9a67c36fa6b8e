import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import type { Notifier } from '../notifier';

/** Longer than the library's 4 s default, for slow readers. */
const TOAST_DURATION_MS = 6000;

export function createDeviceNotifier(): Notifier {
  return {
    displayToast({ kind, title, detail }) {
      Toast.show({ type: kind, text1: title, text2: detail, visibilityTime: TOAST_DURATION_MS });
      AccessibilityInfo.announceForAccessibility(detail === undefined ? title : `${title}. ${detail}`);
    },
    announceText(text) {
      AccessibilityInfo.announceForAccessibility(text);
    },
  };
}
