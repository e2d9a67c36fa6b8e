import { join } from 'node:path';

import type { Page } from '@playwright/test';

import { test } from '../support/previewTest';

/** Covers a re-render, a toast's entrance and the decoding of visible images. */
const SETTLE_DELAY_MS = 400;

/** Declares a state that `npm run screenshots` captures in every window size, light and dark. */
export function defineScreenState(stateName: string, openState: (page: Page) => Promise<unknown>) {
  test(stateName, async ({ page }, testInfo) => {
    await openState(page);
    const outputDirectory = process.env.SCREENSHOT_DIRECTORY ?? testInfo.outputDir;
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(SETTLE_DELAY_MS);
      await page.screenshot({
        path: join(outputDirectory, `${stateName}-${testInfo.project.name}-${colorScheme}.png`),
      });
    }
  });
}
