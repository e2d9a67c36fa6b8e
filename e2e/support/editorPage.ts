import { expect, type Page } from '@playwright/test';

import { openSampleWorksheet } from './navigation';

const SAMPLE_INTERVAL_MS = 200;

export function getStrokes(page: Page) {
  return page.getByTestId('page-viewport').getByTestId('stroke-path');
}

/** Returns the page's rectangle on screen once the page has stopped moving. */
export async function waitForPageBox(page: Page) {
  const pageImage = page.getByTestId('page-image');
  let box = await pageImage.boundingBox();
  await expect(async () => {
    const previousBox = box;
    await page.waitForTimeout(SAMPLE_INTERVAL_MS);
    box = await pageImage.boundingBox();
    expect(box).toEqual(previousBox);
  }).toPass({ intervals: [0] });
  return box!;
}

export async function selectMode(page: Page, modeName: 'Read' | 'Text' | 'Draw') {
  await page.getByRole('tab', { name: modeName }).tap();
  await waitForPageBox(page);
}

/** Opens a sample worksheet that has no answers or drawings. */
export async function openUnansweredWorksheet(page: Page, modeName: 'Read' | 'Text' | 'Draw') {
  await openSampleWorksheet(page, 'Weekly Homework');
  await selectMode(page, modeName);
}
