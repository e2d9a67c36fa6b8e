import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo, type ReactElement } from 'react';

import { CaptureScreen } from '../screens/capture/CaptureScreen';
import { PdfImportScreen } from '../screens/capture/PdfImportScreen';
import { EditorScreen } from '../screens/editor/EditorScreen';
import { FolderScreen } from '../screens/library/FolderScreen';
import { LibraryScreen } from '../screens/library/LibraryScreen';
import { AppInfoScreen } from '../screens/preferences/AppInfoScreen';
import { PreferencesScreen } from '../screens/preferences/PreferencesScreen';
import { PrivacyScreen } from '../screens/preferences/PrivacyScreen';
import { StorageUsageScreen } from '../screens/preferences/StorageUsageScreen';
import { DARK_PALETTE } from '../theme/palette';
import { usePalette } from '../theme/paletteContext';
import type { AppRouteParams } from './routes';

const Stack = createNativeStackNavigator<AppRouteParams>();

export const AppNavigator = memo(function AppNavigator(): ReactElement {
  const palette = usePalette();
  const theme: Theme = {
    ...DefaultTheme,
    dark: palette === DARK_PALETTE,
    colors: { ...DefaultTheme.colors, background: palette.screenBackground },
  };
  // The back swipe is off where a drag from the edge draws a stroke or moves a crop corner.
  // From iOS 26 it can start anywhere on a screen, so Preferences limits it to the edge for its slider.
  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator screenOptions={{ headerShown: false, title: 'Sheetlark' }}>
        <Stack.Screen name="Library" component={LibraryScreen} />
        <Stack.Screen name="Folder" component={FolderScreen} />
        <Stack.Screen
          name="Capture"
          component={CaptureScreen}
          options={{ animation: 'fade', gestureEnabled: false }}
        />
        <Stack.Screen name="PdfImport" component={PdfImportScreen} />
        <Stack.Screen name="Editor" component={EditorScreen} options={{ gestureEnabled: false }} />
        <Stack.Screen
          name="Preferences"
          component={PreferencesScreen}
          options={{ fullScreenGestureEnabled: false }}
        />
        <Stack.Screen name="StorageUsage" component={StorageUsageScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="AppInfo" component={AppInfoScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
});
