import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { tapButton } from './navigation';
import { readPdfPages } from './readPdfPages';

/** Taps Create PDF in the open Export sheet and reads the file that the preview shares. */
export async function downloadPdf(page: Page) {
  const downloadPromise = page.waitForEvent('download', { timeout: 90_000 });
  await tapButton(page, 'Create PDF');
  const download = await downloadPromise;
  const bytes = await readFile(await download.path());
  const pages = await readPdfPages(page.context().browser()!, bytes);
  return { fileName: download.suggestedFilename(), bytes, pages };
}
