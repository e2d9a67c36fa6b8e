import { Appearance } from 'react-native';

import type { NativeAppearance } from '../nativeAppearance';

export function createDeviceNativeAppearance(): NativeAppearance {
  return {
    applyPreference(preference) {
      Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
    },
  };
}
