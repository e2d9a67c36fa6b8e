import type { Page } from '@playwright/test';

import { TEXT_FILE } from '../support/imageFixtures';
import { chooseFiles, importPdf, openCapture, openReview } from '../support/importFiles';
import { getButton, tapButton } from '../support/navigation';
import { buildPasswordProtectedPdf, buildScannedPdf } from '../support/pdfFixtures';
import { setStorageFault } from '../support/setStorageFault';
import { dispatchTouch, getElementPoint } from '../support/touch';
import { defineScreenState } from './defineScreenState';

async function openTwoPageReview(page: Page) {
  await openReview(page);
  await tapButton(page, 'Add page');
  await tapButton(page, 'Take photo');
  await page.getByText('Check page 2 of 2').waitFor();
}

async function openPagePicker(page: Page, pageCount: number) {
  await importPdf(page, await buildScannedPdf('Spring term homework.pdf', pageCount));
  await page
    .getByRole('checkbox', { name: 'Page 6', exact: true })
    .locator('img')
    .waitFor({ state: 'attached' });
}

for (const [stateName, camera, heading] of [
  ['capture-permission-request', 'undetermined', 'Scan with the camera'],
  ['capture-denied', 'denied', 'Camera access is off'],
  ['capture-no-camera', 'missing', 'No camera available'],
]) {
  defineScreenState(stateName, async (page) => {
    await openCapture(page, { camera });
    await page.getByText(heading).waitFor();
  });
}

defineScreenState('capture-preview', async (page) => {
  await openCapture(page);
  await getButton(page, 'Take photo').tap({ trial: true });
});

defineScreenState('capture-review', (page) => openReview(page));

defineScreenState('capture-crop', async (page) => {
  await openReview(page);
  const { x, y } = await getElementPoint(page.getByLabel('Bottom right corner'));
  await dispatchTouch(page, 'touchStart', [{ x, y }]);
  for (const offset of [-20, -30, 3]) {
    await dispatchTouch(page, 'touchMove', [{ x: x + offset, y: y + offset }]);
  }
});

defineScreenState('capture-clean-up', async (page) => {
  await openReview(page);
  await page.getByRole('switch', { name: 'Crop' }).tap();
  await page.getByAltText('Page preview').waitFor();
});

defineScreenState('capture-several-pages', openTwoPageReview);

defineScreenState('capture-discard-confirmation', async (page) => {
  await openTwoPageReview(page);
  await tapButton(page, 'Close');
});

defineScreenState('capture-remove-page', async (page) => {
  await openTwoPageReview(page);
  await tapButton(page, 'Remove page');
});

defineScreenState('capture-saving', async (page) => {
  await openTwoPageReview(page);
  await setStorageFault(page, 'write-pending');
  await tapButton(page, 'Use');
});

defineScreenState('capture-unreadable-image', async (page) => {
  await openCapture(page);
  await chooseFiles(page, 'Choose photo', [TEXT_FILE]);
  await page.getByRole('heading', { name: "Can't open this image" }).waitFor();
});

defineScreenState('capture-not-enough-space', async (page) => {
  await openReview(page, { storage: 'full' });
  await tapButton(page, 'Use');
  await page.getByText('Not enough space', { exact: true }).waitFor();
});

defineScreenState('pdf-import-page-picker', async (page) => {
  await openPagePicker(page, 8);
  await page.getByRole('checkbox', { name: 'Page 2' }).tap();
  await page.getByRole('checkbox', { name: 'Page 3' }).tap();
});

defineScreenState('pdf-import-too-many-pages', async (page) => {
  await openPagePicker(page, 120);
  await tapButton(page, 'Select all');
});

defineScreenState('pdf-import-progress', async (page) => {
  await openPagePicker(page, 40);
  await tapButton(page, 'Select all');
  await tapButton(page, 'Import 40 pages');
  await page.getByText(/Importing page \d\d/).waitFor();
});

defineScreenState('pdf-import-failure', async (page) => {
  await importPdf(page, await buildPasswordProtectedPdf());
  await page.getByRole('heading', { name: 'This PDF has a password' }).waitFor();
});
