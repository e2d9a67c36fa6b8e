import { expect, type Page } from '@playwright/test';

import {
  buildEncodingFiles,
  buildExifOrientationFiles,
  HEIC_FILE,
  MARK_POSITION,
  MARKED_IMAGE_SIZE,
} from './support/imageFixtures';
import {
  chooseFiles,
  openCapture,
  openReview,
  readEditorPage,
  readShownImage,
  showNextPage,
} from './support/importFiles';
import { tapButton } from './support/navigation';
import { test } from './support/previewTest';
import { dispatchTouch, getElementPoint, interpolatePoints, type ScreenPoint } from './support/touch';

const LETTER_ASPECT_RATIO = 612 / 792;

async function expectCornerAt(page: Page, label: string, { x, y }: ScreenPoint) {
  await expect
    .poll(() => getElementPoint(page.getByLabel(label)))
    .toEqual({ x: expect.closeTo(x, -0.5), y: expect.closeTo(y, -0.5) });
}

async function readPreviewMarginLuminance(page: Page) {
  await expect(page.getByLabel('Updating the preview')).toBeHidden();
  return (await readShownImage(page.getByAltText('Page preview').last())).getLuminance(0.97, 0.9);
}

test('a photographed page opens in the Editor with its paragraphs outlined', async ({ page }) => {
  await openReview(page, { recognizer: 'tesseract' });

  await tapButton(page, 'Use');

  await page.getByRole('tab', { name: 'Read' }).tap();
  await expect(page.getByTestId('paragraph').and(page.getByLabel('The Water Cycle')).first()).toBeVisible({
    timeout: 60_000,
  });
});

test('the saved page is a straightened JPEG, turned as in the review', async ({ page }) => {
  await openReview(page);
  await tapButton(page, 'Rotate');

  await tapButton(page, 'Use');

  const { format, width, height } = await readEditorPage(page);
  expect(format).toBe('jpeg');
  expect(height / width).toBeCloseTo(LETTER_ASPECT_RATIO, 1.5);
});

test('a drag moves the nearest corner under a magnifier @phone', async ({ page }) => {
  await openReview(page);
  const corner = await getElementPoint(page.getByLabel('Bottom right corner'));
  const start = { x: corner.x - 50, y: corner.y - 50 };

  await dispatchTouch(page, 'touchStart', [start]);
  for (const point of interpolatePoints(start, { x: start.x - 30, y: start.y - 60 })) {
    await dispatchTouch(page, 'touchMove', [point]);
  }
  await expect(page.getByTestId('corner-magnifier')).toHaveCSS('opacity', '1');
  await dispatchTouch(page, 'touchEnd');

  await expect(page.getByTestId('corner-magnifier')).toHaveCSS('opacity', '0');
  await expectCornerAt(page, 'Bottom right corner', { x: corner.x - 30, y: corner.y - 60 });
});

test('a tap moves the nearest corner to it', async ({ page }) => {
  await openReview(page);
  const point = await getElementPoint(page.getByTestId('crop-photo'), 0.3, 0.25);

  await page.touchscreen.tap(point.x, point.y);

  await expectCornerAt(page, 'Top left corner', point);
});

test('Clean up whitens the paper', async ({ page }) => {
  await openReview(page);
  await page.getByRole('switch', { name: 'Clean up' }).tap();
  const originalLuminance = await readPreviewMarginLuminance(page);

  await page.getByRole('switch', { name: 'Clean up' }).tap();

  expect(originalLuminance).toBeLessThan(230);
  await expect.poll(() => readPreviewMarginLuminance(page)).toBeGreaterThan(245);
});

for (const [description, buildFiles] of [
  ['EXIF orientation', buildExifOrientationFiles],
  ['encoding', buildEncodingFiles],
] as const) {
  test(`a photo in each ${description} imports upright on white`, async ({ page }) => {
    const files = await buildFiles();
    await openCapture(page, { recognizer: 'empty' });
    await chooseFiles(page, 'Choose photo', files);

    await tapButton(page, 'Use');

    for (const index of files.keys()) {
      if (index > 0) {
        await showNextPage(page);
      }
      const image = await readEditorPage(page);
      expect(image, `page ${index + 1}`).toMatchObject(MARKED_IMAGE_SIZE);
      expect(image.getLuminance(...MARK_POSITION), `mark of page ${index + 1}`).toBeLessThan(80);
      expect(image.getLuminance(0.5, 0.5), `background of page ${index + 1}`).toBeGreaterThan(245);
    }
  });
}

test('a HEIC photo that the system cannot decode gets a message that names the format', async ({ page }) => {
  await openCapture(page);

  await chooseFiles(page, 'Choose photo', [HEIC_FILE]);

  await expect(page.getByRole('heading', { name: "Can't open this HEIC photo" })).toBeVisible();
});
