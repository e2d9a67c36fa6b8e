import { defineConfig } from '@playwright/test';

import { BASE_CONFIG, PHONE, TABLET_LANDSCAPE, TABLET_PORTRAIT } from '../support/baseConfig';

export default defineConfig(BASE_CONFIG, {
  testMatch: '*.states.ts',
  use: { contextOptions: { reducedMotion: 'reduce' } },
  projects: [
    { name: 'tablet-landscape', use: { viewport: TABLET_LANDSCAPE } },
    { name: 'tablet-portrait', use: { viewport: TABLET_PORTRAIT } },
    { name: 'phone', use: { viewport: PHONE } },
  ],
});
