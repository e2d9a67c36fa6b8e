import { expect } from '@playwright/test';

import { getButton, openSampleWorksheet, tapButton } from './support/navigation';
import { test } from './support/previewTest';
import { dispatchTouch, getElementPoint, interpolatePoints } from './support/touch';

const DRAG_HOLD_DURATION_MS = 900;

test.beforeEach(async ({ page }) => {
  await openSampleWorksheet(page, 'Weekly Homework');
  await tapButton(page, 'Page 1 of 3');
});

test('holding and dragging a thumbnail moves its page', async ({ page }) => {
  const start = await getElementPoint(page.getByRole('radio', { name: 'Page 1' }));
  const end = await getElementPoint(page.getByRole('radio', { name: 'Page 3' }));

  await dispatchTouch(page, 'touchStart', [start]);
  await page.waitForTimeout(DRAG_HOLD_DURATION_MS);
  for (const point of interpolatePoints(start, end)) {
    await dispatchTouch(page, 'touchMove', [point]);
  }
  await dispatchTouch(page, 'touchEnd');

  await expect(getButton(page, 'Page 3 of 3')).toBeVisible();
});

test('a captured page is added at the end and becomes current', async ({ page }) => {
  await tapButton(page, 'Add page');
  await tapButton(page, 'Use camera');
  await tapButton(page, 'Take photo');
  await tapButton(page, 'Use');

  await expect(getButton(page, 'Page 4 of 4')).toBeVisible();
});
