import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import type { Notifier } from '../notifier';

export function createDeviceNotifier(): Notifier {
  return {
    displayToast({ kind, title, detail }) {
      Toast.show({ type: kind, text1: title, text2: detail });
      AccessibilityInfo.announceForAccessibility(detail === undefined ? title : `${title}. ${detail}`);
    },
    announceText(text) {
      AccessibilityInfo.announceForAccessibility(text);
    },
  };
}
