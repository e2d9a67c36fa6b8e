import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useSyncExternalStore } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { KeyboardHeightContext } from './components/keyboardHeightContext';
import { ToastHost } from './components/ToastHost';
import { useAppLaunch } from './hooks/useAppLaunch';
import { type Dependencies, DependenciesContext, useServices, useStores } from './hooks/useDependencies';
import { usePreferredPalette } from './hooks/usePreferredPalette';
import { useSaveOnBackground } from './hooks/useSaveOnBackground';
import { AppNavigator } from './navigation/AppNavigator';
import { UnexpectedErrorBoundary } from './screens/UnexpectedErrorBoundary';
import { DARK_PALETTE } from './theme/palette';
import { PaletteContext } from './theme/paletteContext';

function AppContent(): ReactElement {
  const { keyboardObserver } = useServices();
  const { contentStore } = useStores();
  const keyboardHeight = useSyncExternalStore(keyboardObserver.addListener, keyboardObserver.getHeight);
  const palette = usePreferredPalette();
  const canRender = useAppLaunch();
  useSaveOnBackground();

  return (
    <PaletteContext value={palette}>
      <KeyboardHeightContext value={keyboardHeight}>
        <StatusBar style={palette === DARK_PALETTE ? 'light' : 'dark'} />
        <UnexpectedErrorBoundary onError={() => void contentStore.getState().flushEdits()}>
          {canRender && <AppNavigator />}
        </UnexpectedErrorBoundary>
        <ToastHost />
      </KeyboardHeightContext>
    </PaletteContext>
  );
}

export function App({ dependencies }: { dependencies: Dependencies }): ReactElement {
  const { ImageProcessorHost } = dependencies.deviceViews;
  return (
    <DependenciesContext value={dependencies}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <ImageProcessorHost />
            <AppContent />
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </DependenciesContext>
  );
}
