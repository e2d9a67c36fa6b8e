import { expect } from '@playwright/test';

import timesTables from '../dev/samples/times-tables.json';
import { downloadPdf } from './support/downloadPdf';
import { openReview } from './support/importFiles';
import { isNarrowWindow, openSampleWorksheet, tapButton } from './support/navigation';
import { test } from './support/previewTest';
import { getAnswerInput, openTextMode } from './support/textMode';

const MAX_TAP_COUNT = 30;

test('20 spoken questions take at most 30 taps from New worksheet to the share sheet @phone', async ({
  page,
}) => {
  await page.addInitScript(`
    globalThis.tapCount = 0;
    addEventListener('pointerdown', () => globalThis.tapCount++, true);
  `);
  await openReview(page, { sample: 'times-tables', keyboard: 'simulated' });
  await tapButton(page, 'Use');
  await page.getByRole('tab', { name: 'Text' }).tap();
  await tapButton(page, 'Start');
  if (isNarrowWindow(page)) {
    await page.getByRole('switch', { name: 'Options' }).tap();
  }
  await page.getByRole('switch', { name: 'Read questions aloud' }).tap();

  for (const [index, { answer }] of timesTables.fields.entries()) {
    await page.waitForFunction((count) => globalThis.spokenTexts.length === count, index + 1);
    const question = await page.evaluate(() => globalThis.spokenTexts.at(-1)!);
    const [, firstFactor, secondFactor] = /(\d+) times (\d+) equals blank/.exec(question) ?? [];
    expect(Number(firstFactor) * Number(secondFactor), question).toBe(Number(answer));
    await page.keyboard.type(answer);
    await tapButton(page, /^(Next|Finish)$/);
  }
  await expect(page.getByText('Every blank is answered')).toBeVisible();
  await tapButton(page, 'Export');
  const { pages } = await downloadPdf(page);

  expect(pages).toHaveLength(1);
  expect(await page.evaluate('globalThis.tapCount')).toBeLessThanOrEqual(MAX_TAP_COUNT);
});

test('Next goes to the next page without closing the keyboard', async ({ page }) => {
  await openTextMode(page, 'Weekly Homework', { keyboard: 'simulated' });
  await tapButton(page, 'Start');
  const input = (await getAnswerInput(page).elementHandle())!;
  await input.evaluate((element) =>
    element.addEventListener('blur', () => element.setAttribute('data-blurred', '')),
  );

  for (let blankIndex = 0; blankIndex < 5; blankIndex++) {
    await tapButton(page, 'Next');
  }

  await expect(page.getByText('Blank 1 of 20').first()).toBeVisible();
  expect(await input.evaluate((element) => element.matches(':focus:not([data-blurred])'))).toBe(true);
});

test('Show in the Export sheet starts typing in the first empty blank', async ({ page }) => {
  await openSampleWorksheet(page, 'The Water Cycle');
  await tapButton(page, 'Export');

  await tapButton(page, /Show/);

  await expect(page.getByText('Blank 6 of 8').first()).toBeVisible();
  await expect(getAnswerInput(page)).toBeFocused();
});
