import { defineConfig } from '@playwright/test';

import { BASE_CONFIG, PHONE, TABLET_LANDSCAPE } from './e2e/support/baseConfig';

export default defineConfig(BASE_CONFIG, {
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  projects: [
    { name: 'tablet', use: { viewport: TABLET_LANDSCAPE } },
    { name: 'phone', use: { viewport: PHONE }, grep: /@phone/ },
  ],
});
