import type { Browser } from '@playwright/test';

import type { Size } from '../../src/domain/geometry/types';

const POINTS_PER_INCH = 72;

/** Prints `html` as expo-print does: without margins, on pages of `paperSize` points. */
export async function printHtml(browser: Browser, html: string, paperSize: Size): Promise<Buffer> {
  const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
  try {
    await page.setContent(html);
    return await page.pdf({
      width: `${paperSize.width / POINTS_PER_INCH}in`,
      height: `${paperSize.height / POINTS_PER_INCH}in`,
    });
  } finally {
    await page.close();
  }
}
