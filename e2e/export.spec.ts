import { readFileSync } from 'node:fs';

import { expect, type Page } from '@playwright/test';

import { downloadPdf } from './support/downloadPdf';
import { getButton, openApp, openSampleWorksheet, tapButton } from './support/navigation';
import { test } from './support/previewTest';
import { getAnswerInput, openTextMode, tapImagePoint } from './support/textMode';

const MAX_OVERHEAD_BYTE_COUNT = 200_000;

async function exportOpenWorksheet(page: Page) {
  await tapButton(page, 'Export');
  return downloadPdf(page);
}

test(
  'with "Include drawings" off, the PDF has the image and text only',
  { tag: '@phone' },
  async ({ page }) => {
    await openSampleWorksheet(page, 'The Water Cycle');
    await tapButton(page, 'Export');
    await page.getByRole('switch', { name: 'Include drawings' }).tap();

    const { pages } = await downloadPdf(page);

    expect(pages).toMatchObject([{ imageCount: 1, text: expect.stringContaining('9 January'), strokes: [] }]);
  },
);

test('the PDF holds the unchanged JPEG and at most 200 KB more', async ({ page }) => {
  const jpegBytes = readFileSync('dev/samples/water-cycle.jpg');
  await openSampleWorksheet(page, 'The Water Cycle');

  const { bytes } = await exportOpenWorksheet(page);

  expect(bytes.includes(jpegBytes)).toBe(true);
  expect(bytes.length - jpegBytes.length).toBeLessThanOrEqual(MAX_OVERHEAD_BYTE_COUNT);
});

test('a 20-line box has the same line breaks in the Editor and the PDF', async ({ page }) => {
  await openTextMode(page, 'Science Revision');
  await tapImagePoint(page, 1000, 560);
  await getAnswerInput(page).fill('Water evaporates, forms clouds and falls again. '.repeat(10));
  await tapButton(page, 'Done');
  const editorLines = await page.getByTestId('answer-layer').getByTestId('answer-line').allInnerTexts();

  const { pages } = await exportOpenWorksheet(page);

  expect(editorLines.length).toBeGreaterThanOrEqual(20);
  expect(pages[0].textRuns.slice(-editorLines.length).map(({ text }) => text)).toEqual(editorLines);
});

test('after page 1 moves to the end, its answer prints on the last page', async ({ page }) => {
  await openTextMode(page, 'Weekly Homework');
  await tapButton(page, 'Start');
  await getAnswerInput(page).fill('Year 5');
  await tapButton(page, 'Done');
  await tapButton(page, 'Page 1 of 3');
  for (const pageNumber of [2, 3]) {
    await tapButton(page, 'Move later');
    await getButton(page, `Page ${pageNumber} of 3`).waitFor();
  }

  const { pages } = await exportOpenWorksheet(page);

  expect(pages.map(({ text }) => text.match(/Times Tables|Plant Quiz|Lighthouse Keeper|Year 5/g))).toEqual([
    ['Times Tables'],
    ['Plant Quiz'],
    ['Lighthouse Keeper', 'Year 5'],
  ]);
});

test('a folder exports as one PDF named after it', async ({ page }) => {
  await openApp(page, { library: 'sample' });
  await tapButton(page, /^Math,/);
  await tapButton(page, 'Folder actions');
  await tapButton(page, 'Export folder as PDF');

  const { fileName, pages } = await downloadPdf(page);

  expect([fileName, pages.length]).toEqual(['Math.pdf', 2]);
});
