import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import type { HapticFeedback } from '../hapticFeedback';

export function createDeviceHapticFeedback(): HapticFeedback {
  return {
    playLightImpact() {
      void impactAsync(ImpactFeedbackStyle.Light);
    },
  };
}
