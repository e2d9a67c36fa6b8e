import type { Page } from '@playwright/test';

import { selectMode, waitForPageBox } from './editorPage';
import { openSampleWorksheet } from './navigation';

const SAMPLE_PAGE_WIDTH = 1530;

export function getAnswerInput(page: Page) {
  return page.getByRole('textbox', { name: 'Answer' });
}

export async function openTextMode(page: Page, title: string, parameters: Record<string, string> = {}) {
  await openSampleWorksheet(page, title, parameters);
  await selectMode(page, 'Text');
}

/** Taps a position given in the image pixels of a sample page. */
export async function tapImagePoint(page: Page, x: number, y: number) {
  const bounds = await waitForPageBox(page);
  const zoom = bounds.width / SAMPLE_PAGE_WIDTH;
  await page.touchscreen.tap(bounds.x + x * zoom, bounds.y + y * zoom);
}
