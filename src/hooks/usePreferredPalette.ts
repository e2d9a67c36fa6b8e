import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';

import { type ColorPalette, DARK_PALETTE, LIGHT_PALETTE } from '../theme/palette';
import { useServices, useStores } from './useDependencies';

/** Returns the palette for the appearance setting, and applies that setting to the system's own views. */
export function usePreferredPalette(): ColorPalette {
  const { nativeAppearance } = useServices();
  const preference = useStore(useStores().settingsStore, (state) => state.settings.appearance);
  const systemColorScheme = useColorScheme();

  useEffect(() => nativeAppearance.applyPreference(preference), [nativeAppearance, preference]);

  const colorScheme = preference === 'system' ? systemColorScheme : preference;
  return colorScheme === 'dark' ? DARK_PALETTE : LIGHT_PALETTE;
}
