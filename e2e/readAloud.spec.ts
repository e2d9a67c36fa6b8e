import { expect, type Page } from '@playwright/test';

import { waitForPageBox } from './support/editorPage';
import { getButton, openSampleWorksheet, tapButton } from './support/navigation';
import { test } from './support/previewTest';
import { getParagraph, readSpokenTexts } from './support/readMode';
import { getElementPoint, longPressAt, pinchAt } from './support/touch';

const HEADING = 'The Water Cycle';

async function openWaterCycle(page: Page, parameters?: Record<string, string>) {
  await openSampleWorksheet(page, HEADING, parameters);
  await waitForPageBox(page);
}

test('a margin button speaks its paragraph @phone', async ({ page }) => {
  await openWaterCycle(page);
  const { x, y } = await getElementPoint(getParagraph(page, HEADING), 0, 0.5);

  await page.touchscreen.tap(x - 12, y);

  await expect.poll(() => readSpokenTexts(page)).toEqual([HEADING]);
});

test('a long press on a word speaks its paragraph, and lifting the finger does not speak the word', async ({
  page,
}) => {
  await openWaterCycle(page);

  await longPressAt(page, await getElementPoint(getParagraph(page, HEADING)));

  await getButton(page, 'Play').waitFor();
  expect(await readSpokenTexts(page)).toEqual([HEADING]);
});

test('after a pinch, a tap speaks the word under the finger @phone', async ({ page }) => {
  await openWaterCycle(page);
  await pinchAt(page, await getElementPoint(getParagraph(page, HEADING)), 60, 160);
  await waitForPageBox(page);
  const { x, y } = await getElementPoint(getParagraph(page, HEADING));

  await page.touchscreen.tap(x, y);

  await expect.poll(() => readSpokenTexts(page)).toEqual(['Water']);
});

test('Next brings the last paragraph into view above the playback bar', async ({ page }) => {
  await openWaterCycle(page, { speechSynthesizer: 'paused' });
  const paragraphCount = await page.getByTestId('paragraph').count();

  for (let index = 1; index < paragraphCount; index++) {
    await tapButton(page, 'Next paragraph');
  }

  await waitForPageBox(page);
  const highlightBottom = await getElementPoint(page.getByTestId('paragraph-highlight'), 0.5, 1);
  const barTop = await getElementPoint(page.getByRole('toolbar', { name: 'Read aloud' }), 0.5, 0);
  await expect(getParagraph(page, '6. Where')).toHaveAttribute('aria-busy', 'true');
  expect(highlightBottom.y).toBeLessThan(barTop.y);
});

test('the playback bar fits a window that is 320 wide', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });

  await openWaterCycle(page);

  await expect(getButton(page, 'Previous paragraph')).toBeInViewport({ ratio: 1 });
  await expect(getButton(page, 'Large text')).toBeInViewport({ ratio: 1 });
});

test('the large-text view scrolls to the spoken word', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 480 });
  await openWaterCycle(page, { speechSynthesizer: 'paused' });
  await tapButton(page, 'Next paragraph');
  await tapButton(page, 'Next paragraph');

  await tapButton(page, 'Large text');

  await expect(page.getByTestId('large-word-highlight')).toBeInViewport({ ratio: 1 });
});
