import { readFileSync } from 'node:fs';

import { type Browser, expect, test } from '@playwright/test';
import sharp from 'sharp';

import { buildSampleContent } from '../dev/sampleLibrary/buildSampleContent';
import waterCycle from '../dev/samples/water-cycle.json';
import { printHtml } from '../dev/server/printHtml';
import { EMPTY_CONTENT, type Stroke, type TextBox, type WorksheetContent } from '../src/domain/content/types';
import { buildPageHtml } from '../src/domain/export/buildPageHtml';
import { computePaperSize, type PageSizeOption } from '../src/domain/export/paperSize';
import { getPageMetrics } from '../src/domain/geometry/pageMetrics';
import { layoutTextBox } from '../src/domain/text/layoutTextBox';
import { buildPenStroke } from '../test/support/strokeFixtures';
import { buildTextBox, LETTER_PAGE } from '../test/support/textFixtures';
import { readPdfPages } from './support/readPdfPages';

const FONT_BASE64 = readFileSync(require.resolve('../generated/inter-regular.ttf'), 'base64');
const ONE_POINT = LETTER_PAGE.pixelsPerPoint;

function createTextBox(text: string): TextBox {
  return buildTextBox({ x: 200, y: 300, width: 700, text, fontSize: 15 });
}

function createStroke(tool: Stroke['tool']): Stroke {
  return {
    ...buildPenStroke([
      [100, 150],
      [1400, 1900],
    ]),
    tool,
    width: 8,
  };
}

async function printPages(
  browser: Browser,
  content: Partial<WorksheetContent>,
  metrics = LETTER_PAGE,
  pageSize: PageSizeOption = 'A4',
) {
  const { width, height } = metrics;
  const jpeg = await sharp({ create: { width, height, channels: 3, background: 'white' } })
    .jpeg()
    .toBuffer();
  const paperSize = computePaperSize(metrics, pageSize);
  const printablePage = {
    metrics,
    jpegBase64: jpeg.toString('base64'),
    content: { ...EMPTY_CONTENT, ...content },
  };
  return readPdfPages(
    browser,
    await printHtml(
      browser,
      buildPageHtml(printablePage, { title: 'Page', paperSize, fontBase64: FONT_BASE64 }),
      paperSize,
    ),
  );
}

const IMAGE_SHAPES = {
  portrait: [2121, 3000],
  landscape: [3000, 2250],
  square: [2000, 2000],
  'very narrow': [150, 3000],
};

for (const [shapeName, [imageWidth, imageHeight]] of Object.entries(IMAGE_SHAPES)) {
  for (const pageSize of ['fit', 'A4', 'Letter'] as const) {
    test(`a ${shapeName} image prints on one ${pageSize} page of its own orientation`, async ({
      browser,
    }) => {
      const pages = await printPages(browser, {}, getPageMetrics({ imageWidth, imageHeight }), pageSize);

      expect(pages.map((page) => page.width > page.height)).toEqual([imageWidth > imageHeight]);
    });
  }
}

test('every line of a text box is within 1 pt of its position on the image', async ({ browser }) => {
  const textBox = createTextBox('Water evaporates, forms clouds and falls again. '.repeat(16));
  const { lines } = layoutTextBox(textBox, ONE_POINT);

  const [{ textRuns }] = await printPages(browser, { textBoxes: [textBox] });

  const errors = lines.flatMap((line, index) => [
    line.x - textRuns[index].x,
    line.x + line.width - textRuns[index].right,
    line.baselineY - textRuns[index].baselineY,
  ]);
  expect(Math.max(...errors.map(Math.abs))).toBeLessThan(ONE_POINT);
});

test('a stroke is within 1 pt of its position on the image', async ({ browser }) => {
  const [{ strokes }] = await printPages(browser, { strokes: [createStroke('pen')] });

  const [{ left, top, right, bottom }] = strokes;
  const errors = [left - 100, top - 150, right - 1400, bottom - 1900];
  expect(Math.max(...errors.map(Math.abs))).toBeLessThan(ONE_POINT);
});

test('a highlighter stroke stays translucent', async ({ browser }) => {
  const [{ strokes }] = await printPages(browser, { strokes: [createStroke('highlighter')] });

  expect(strokes[0].opacity).toBeCloseTo(0.4);
});

test('recognised print can be searched', async ({ browser }) => {
  const [{ text }] = await printPages(browser, buildSampleContent('page', waterCycle));

  expect(text).toContain('Some water turns into vapour and rises.');
});

for (const typedText of ['x<y & "z" </svg>', 'café naïve Ελλάδα Привет', '3x4 -> × ÷ − ± √ π ° ≤ ≥ ✓']) {
  test(`${typedText} prints as typed`, async ({ browser }) => {
    const [{ text }] = await printPages(browser, { textBoxes: [createTextBox(typedText)] });

    expect(text).toBe(typedText);
  });
}

test('right-to-left text ends at the right edge of its box', async ({ browser }) => {
  const textBox = createTextBox('שלום עולם');
  const [line] = layoutTextBox(textBox, ONE_POINT).lines;

  const [{ textRuns }] = await printPages(browser, { textBoxes: [textBox] });

  const printedRight = Math.max(...textRuns.map((textRun) => textRun.right));
  expect(Math.abs(printedRight - line.x - line.width)).toBeLessThan(ONE_POINT);
});
