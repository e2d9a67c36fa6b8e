import { AccessibilityInfo } from 'react-native';

import { displayToast } from '../../components/displayToast';
import type { Notifier } from '../notifier';

export function createDeviceNotifier(): Notifier {
  return {
    displayToast({ kind, title, detail }) {
      displayToast({ kind, title, detail });
      AccessibilityInfo.announceForAccessibility(detail === undefined ? title : `${title}. ${detail}`);
    },
    announceText(text) {
      AccessibilityInfo.announceForAccessibility(text);
    },
  };
}
