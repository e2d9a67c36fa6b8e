import { getLocales } from 'expo-localization';

import type { LocaleProvider } from '../localeProvider';

export function createDeviceLocaleProvider(): LocaleProvider {
  return {
    getLocale() {
      const [{ languageTag, regionCode }] = getLocales();
      return { languageTag, regionCode };
    },
  };
}
