// Renders the HTML sources in dev/samples to the images and JSON that the preview and the tests use.
import { writeFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { pathToFileURL } from 'node:url';

import { type Browser, chromium, type Page } from '@playwright/test';
import sharp from 'sharp';

import type { SampleName, SampleWorksheet } from '../dev/samples/sampleWorksheets';
import { findChromiumPath } from '../dev/server/findChromiumPath';
import type { Size } from '../src/domain/geometry/types';
import { measureFields } from './samples/measureFields';
import { measureTextBlocks } from './samples/measureTextBlocks';

const SAMPLE_DIRECTORY = 'dev/samples';
const SAMPLE_NAMES: SampleName[] = [
  'water-cycle',
  'times-tables',
  'lighthouse',
  'spanish-nouns',
  'plant-quiz',
];
const PHOTO_SAMPLE_NAMES: SampleName[] = ['water-cycle', 'times-tables'];
/** US Letter at 180 dpi. */
const WORKSHEET_PAGE_OPTIONS = { viewport: { width: 612, height: 792 }, deviceScaleFactor: 2.5 };
const PHOTO_PAGE_OPTIONS = { viewport: { width: 900, height: 1200 }, deviceScaleFactor: 2 };
const JPEG_OPTIONS = { quality: 80, mozjpeg: true };

function getSampleUrl(fileName: string): string {
  return pathToFileURL(resolve(SAMPLE_DIRECTORY, fileName)).href;
}

async function writeScreenshot(page: Page, fileName: string): Promise<Size> {
  return sharp(await page.screenshot())
    .jpeg(JPEG_OPTIONS)
    .toFile(resolve(SAMPLE_DIRECTORY, fileName));
}

async function generateWorksheet(browser: Browser, name: SampleName): Promise<void> {
  const page = await browser.newPage(WORKSHEET_PAGE_OPTIONS);
  await page.goto(getSampleUrl(`${name}.html`));
  const { width, height } = await writeScreenshot(page, `${name}.jpg`);
  const worksheet: Omit<SampleWorksheet, 'imageModule'> = {
    title: await page.title(),
    imageWidth: width,
    imageHeight: height,
    blocks: await measureTextBlocks(page),
    fields: await measureFields(page),
  };
  await writeFile(resolve(SAMPLE_DIRECTORY, `${name}.json`), `${JSON.stringify(worksheet)}\n`);
}

async function generatePhoto(browser: Browser, name: SampleName): Promise<void> {
  const page = await browser.newPage(PHOTO_PAGE_OPTIONS);
  await page.goto(getSampleUrl('desk-photo.html'));
  await page.getByAltText('Worksheet').evaluate(
    (image: HTMLImageElement, url) => {
      image.src = url;
      return image.decode();
    },
    getSampleUrl(`${name}.jpg`),
  );
  await writeScreenshot(page, `${name}-photo.jpg`);
}

async function main(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromiumPath() });
  try {
    for (const name of SAMPLE_NAMES) await generateWorksheet(browser, name);
    for (const name of PHOTO_SAMPLE_NAMES) await generatePhoto(browser, name);
  } finally {
    await browser.close();
  }
}

void main();
