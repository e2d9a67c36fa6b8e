import { expect, type Page } from '@playwright/test';

import { downloadPdf } from './support/downloadPdf';
import { chooseFiles, importPdf, readEditorPage } from './support/importFiles';
import { getButton, openSampleWorksheet, tapButton } from './support/navigation';
import {
  buildJapanesePdf,
  buildPasswordProtectedPdf,
  buildRotatedPdf,
  buildSquaresPdf,
  buildTextPdf,
} from './support/pdfFixtures';
import { test } from './support/previewTest';
import { readSpokenTexts } from './support/readMode';
import { getElementPoint } from './support/touch';

/** Any text that Read mode then shows has come from the PDF. */
const FAILING_RECOGNIZER = { recognizer: 'error' };

function openReadMode(page: Page) {
  return page.getByRole('tab', { name: 'Read' }).tap();
}

test('the chosen pages of a long PDF are imported with their own text', async ({ page }) => {
  await importPdf(page, await buildTextPdf('Booklet.pdf', 6), FAILING_RECOGNIZER);
  await page.getByRole('checkbox', { name: 'Page 5' }).tap();
  await page.getByRole('checkbox', { name: 'Page 2' }).tap();

  await tapButton(page, 'Import 2 pages');

  await openReadMode(page);
  await expect(getButton(page, 'This is page 2.')).toBeVisible();
  await tapButton(page, 'Next page');
  await expect(getButton(page, 'This is page 5.')).toBeVisible();
});

test('the words of a rotated and cropped page are where they are shown', async ({ page }) => {
  await importPdf(page, await buildRotatedPdf(), FAILING_RECOGNIZER);
  await openReadMode(page);
  await expect(page.getByTestId('paragraph')).toHaveAccessibleName('Turned and trimmed');
  const wordPoint = await getElementPoint(page.getByTestId('page-image'), 188 / 600, 50 / 300);

  await page.touchscreen.tap(wordPoint.x, wordPoint.y);

  await expect.poll(() => readSpokenTexts(page)).toEqual(['and']);
  expect(await readEditorPage(page)).toMatchObject({ width: 3000, height: 1500 });
});

test('JBIG2, JPEG 2000 and a standard font render from the bundled data', async ({ page }) => {
  await importPdf(page, await buildSquaresPdf());

  const { getLuminance } = await readEditorPage(page);

  expect([1 / 6, 3 / 6, 5 / 6].map((fractionX) => getLuminance(fractionX, 0.5))).toEqual([0, 128, 0]);
});

test('text in a predefined CJK encoding is read with the bundled CMaps', async ({ page }) => {
  await importPdf(page, await buildJapanesePdf(), FAILING_RECOGNIZER);

  await openReadMode(page);

  await expect(page.getByTestId('paragraph')).toHaveAccessibleName('あいうえおかきくけこ');
});

test('an exported worksheet imports with its print and its answers as text', async ({ page }) => {
  await openSampleWorksheet(page, 'The Water Cycle');
  await tapButton(page, 'Export');
  const { fileName, bytes } = await downloadPdf(page);

  await importPdf(page, { name: fileName, mimeType: 'application/pdf', buffer: bytes }, FAILING_RECOGNIZER);

  await openReadMode(page);
  await expect(getButton(page, /The sun warms the water/)).toBeVisible();
});

test('a truncated PDF is reported as damaged', async ({ page }) => {
  const file = await buildTextPdf('Half.pdf', 3);

  await importPdf(page, { ...file, buffer: file.buffer.subarray(0, file.buffer.length / 2) });

  await expect(page.getByRole('heading', { name: 'This PDF is damaged' })).toBeVisible();
});

test('another PDF can be chosen after one with a password', async ({ page }) => {
  await importPdf(page, await buildPasswordProtectedPdf());
  await expect(page.getByRole('heading', { name: 'This PDF has a password' })).toBeVisible();

  await chooseFiles(page, 'Choose another PDF', [await buildTextPdf('Open.pdf', 1)]);

  expect(await readEditorPage(page)).toMatchObject({ width: 2250, height: 3000 });
});

test('a system WebView that is too old for pdf.js gets a message to update it', async ({ page }) => {
  await page.addInitScript(() => {
    const isSupported = CSS.supports;
    CSS.supports = (...query: string[]) =>
      query[0] !== 'content-visibility' && Reflect.apply(isSupported, CSS, query);
  });

  await importPdf(page, await buildTextPdf('Homework.pdf', 1));

  await expect(page.getByRole('heading', { name: 'Update this device to import PDFs' })).toBeVisible();
});
