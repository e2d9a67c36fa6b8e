import { expect, type Locator, type Page } from '@playwright/test';
import sharp from 'sharp';

import { openApp, tapButton } from './navigation';

export interface TestFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export async function openCapture(page: Page, parameters: Record<string, string> = {}) {
  await openApp(page, parameters);
  await tapButton(page, 'New worksheet');
}

/** Photographs the stand-in camera's sample and waits for its detected outline. */
export async function openReview(page: Page, parameters: Record<string, string> = {}) {
  await openCapture(page, parameters);
  await tapButton(page, 'Take photo');
  await page.getByText('Drag a corner').waitFor();
}

export async function chooseFiles(page: Page, buttonName: string, files: TestFile[]) {
  const fileChooser = page.waitForEvent('filechooser');
  await tapButton(page, buttonName);
  await (await fileChooser).setFiles(files);
}

export async function importPdf(page: Page, file: TestFile, parameters: Record<string, string> = {}) {
  await openCapture(page, parameters);
  await chooseFiles(page, 'Import PDF', [file]);
}

/** Decodes the file that the `img` element shows. */
export async function readShownImage(imageElement: Locator) {
  const base64 = await imageElement.evaluate(async (element: HTMLImageElement) => {
    const bytes = new Uint8Array(await (await fetch(element.src)).arrayBuffer());
    return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
  });
  const image = sharp(Buffer.from(base64, 'base64'));
  const { format, width, height } = await image.metadata();
  const pixels = await image.grayscale().raw().toBuffer();
  return {
    format,
    width,
    height,
    /** From 0 for black to 255 for white, at fractions of the width and height. */
    getLuminance: (fractionX: number, fractionY: number) =>
      pixels[Math.floor(fractionY * height) * width + Math.floor(fractionX * width)],
  };
}

function getEditorImage(page: Page) {
  return page.getByTestId('page-image').locator('img').last();
}

export function readEditorPage(page: Page) {
  return readShownImage(getEditorImage(page));
}

export async function showNextPage(page: Page) {
  const imageUri = await getEditorImage(page).getAttribute('src');
  await tapButton(page, 'Next page');
  await expect(getEditorImage(page)).not.toHaveAttribute('src', imageUri!);
}
