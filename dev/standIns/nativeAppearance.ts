import type { NativeAppearance } from '../../src/services/nativeAppearance';

export function createPreviewNativeAppearance(): NativeAppearance {
  return {
    applyPreference(preference) {
      document.documentElement.style.colorScheme = preference === 'system' ? 'light dark' : preference;
    },
  };
}
