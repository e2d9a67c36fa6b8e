import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { FONT_ASSETS } from '../theme/fontAssets';
import { useStores } from './useDependencies';

/**
 * Loads the fonts, settings and library, and hides the splash screen when all three are ready.
 * Returns true as soon as screens can render, which needs only the fonts and settings.
 */
export function useAppLaunch(): boolean {
  const { libraryStore, settingsStore } = useStores();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [areSettingsLoaded, setAreSettingsLoaded] = useState(false);
  const isLibraryLoading = useStore(libraryStore, (state) => state.loadStatus === 'loading');
  const canRender = areSettingsLoaded && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void libraryStore.getState().loadLibrary();
    void settingsStore
      .getState()
      .readSettings()
      .finally(() => setAreSettingsLoaded(true));
  }, [libraryStore, settingsStore]);

  useEffect(() => {
    if (canRender && !isLibraryLoading) {
      hideSplashScreen();
    }
  }, [canRender, isLibraryLoading]);

  return canRender;
}
