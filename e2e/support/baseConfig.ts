import { availableParallelism } from 'node:os';
import { resolve } from 'node:path';

import type { PlaywrightTestConfig } from '@playwright/test';

import { findChromiumPath } from '../../dev/server/findChromiumPath';
import { PREVIEW_ORIGIN } from '../../dev/server/previewAddress';

export const TABLET_LANDSCAPE = { width: 1180, height: 820 };
export const TABLET_PORTRAIT = { width: 820, height: 1180 };
export const PHONE = { width: 390, height: 844 };

/** All workers load their bundle from one Metro process. */
const MAX_WORKER_COUNT = 3;

export const BASE_CONFIG: PlaywrightTestConfig = {
  fullyParallel: true,
  forbidOnly: true,
  workers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  globalSetup: require.resolve('./waitForBundle'),
  use: {
    baseURL: PREVIEW_ORIGIN,
    // Metro otherwise spends over a second compressing the bundle for each test.
    extraHTTPHeaders: { 'Accept-Encoding': 'identity' },
    hasTouch: true,
    locale: 'en-US',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromiumPath() },
  },
  webServer: {
    command: 'npm run dev',
    cwd: resolve(__dirname, '../..'),
    url: PREVIEW_ORIGIN,
    reuseExistingServer: !process.env.CI,
    timeout: 180_000,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 5000 },
  },
};
