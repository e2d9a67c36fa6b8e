import { impactAsync } from 'expo-haptics';
import { getLocales } from 'expo-localization';
import { AccessibilityInfo, Appearance } from 'react-native';

import { createDeviceHapticFeedback } from '../../src/services/device/hapticFeedback';
import { createDeviceLocaleProvider } from '../../src/services/device/localeProvider';
import { createDeviceNativeAppearance } from '../../src/services/device/nativeAppearance';
import { createDeviceNotifier } from '../../src/services/device/notifier';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => undefined),
}));

test.each([
  { languageTag: 'en-GB', regionCode: 'GB' },
  { languageTag: 'es', regionCode: null },
])('the locale provider returns the first preferred locale, $languageTag', (locale) => {
  jest.mocked(getLocales).mockReturnValue([locale, { languageTag: 'fr-FR', regionCode: 'FR' }]);

  expect(createDeviceLocaleProvider().getLocale()).toEqual(locale);
});

test.each([
  ['system', 'unspecified'],
  ['dark', 'dark'],
] as const)('the %s preference sets the native color scheme to %s', (preference, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  createDeviceNativeAppearance().applyPreference(preference);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});

test('a toast is also announced to a screen reader', () => {
  createDeviceNotifier().displayToast({
    kind: 'error',
    title: 'Not enough space',
    detail: 'Free some space.',
  });

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Not enough space. Free some space.',
  );
});

test('haptic feedback is a light impact', () => {
  createDeviceHapticFeedback().playLightImpact();

  expect(impactAsync).toHaveBeenCalledWith('light');
});
