import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useStores } from './useDependencies';

/** Saves pending edits when the app leaves the foreground, after which the system can end it at any time. */
export function useSaveOnBackground(): void {
  const { contentStore } = useStores();
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') {
        void contentStore.getState().flushEdits();
      }
    });
    return () => subscription.remove();
  }, [contentStore]);
}
