import { expect } from '@playwright/test';

import { downloadPdf } from './support/downloadPdf';
import { openApp, tapButton } from './support/navigation';
import { test } from './support/previewTest';
import { readSpokenTexts } from './support/readMode';

const RECOGNITION_TIMEOUT_MS = 60_000;

test('captures, recognises, reads aloud and exports without a request that leaves the machine', async ({
  page,
  context,
}) => {
  const blockedUrls: string[] = [];
  await context.route(
    (url) => !['localhost', '127.0.0.1'].includes(url.hostname),
    (route) => {
      blockedUrls.push(route.request().url());
      return route.abort();
    },
  );
  await openApp(page, { recognizer: 'tesseract' });

  await tapButton(page, 'New worksheet');
  await tapButton(page, 'Take photo');
  await tapButton(page, 'Use');
  await page.getByTestId('paragraph').first().waitFor({ timeout: RECOGNITION_TIMEOUT_MS });
  await tapButton(page, 'Play');
  await expect.poll(() => readSpokenTexts(page)).toEqual([expect.stringContaining('Name')]);
  await tapButton(page, 'Export');
  const { pages } = await downloadPdf(page);

  expect(pages[0].text).toContain('The sun warms lakes and seas.');
  expect(blockedUrls).toEqual([]);
});
