import { expect, type Locator, type Page } from '@playwright/test';
import sharp from 'sharp';

import { getStrokes, openUnansweredWorksheet, selectMode, waitForPageBox } from './support/editorPage';
import { openWorksheet, tapButton } from './support/navigation';
import { test } from './support/previewTest';
import { dispatchTouch, dragFingers, type ScreenPoint } from './support/touch';
import { buildEllipsePoints } from '../test/support/strokeFixtures';

/** On the page in both the tablet and the phone window. */
const CIRCLE_POINTS = buildEllipsePoints([200, 400], 80).map(([x, y]) => ({ x, y }));

function selectOption(page: Page, name: string) {
  return page.getByRole('radio', { name, exact: true }).tap();
}

/** Returns the screen positions of both ends of an SVG path, rounded to whole pixels. */
function getPathEnds(path: Locator) {
  return path.evaluate((element: SVGPathElement) =>
    [0, element.getTotalLength()].map((length) => {
      const { x, y } = element.getPointAtLength(length).matrixTransform(element.getScreenCTM()!);
      return { x: Math.round(x), y: Math.round(y) };
    }),
  );
}

async function readPixel(page: Page, point: ScreenPoint) {
  const screenshot = await page.screenshot({ clip: { ...point, width: 1, height: 1 } });
  return [...(await sharp(screenshot).removeAlpha().raw().toBuffer())];
}

test('erasing across a circle removes it, and Undo brings it back @phone', async ({ page }) => {
  await openUnansweredWorksheet(page, 'Draw');
  await selectOption(page, 'Red');
  for (let width = 2; width < 8; width++) {
    await tapButton(page, 'Thicker');
  }
  await dragFingers(page, CIRCLE_POINTS);
  await expect(getStrokes(page)).toHaveCount(1);

  await selectOption(page, 'Eraser');
  await dragFingers(page, [
    { x: 60, y: 400 },
    { x: 340, y: 400 },
  ]);
  await expect(getStrokes(page)).toHaveCount(0);

  await tapButton(page, 'Undo');
  await expect(getStrokes(page)).toHaveAttribute('stroke', '#E53935');
  await expect(getStrokes(page)).toHaveAttribute('stroke-width', String(8 * 2.5));
});

test('a text box and a stroke keep their positions after a restart', async ({ page }) => {
  const annotations = [getStrokes(page), page.getByTestId('answer-layer').getByText('evaporation')];
  await openUnansweredWorksheet(page, 'Text');
  await page.touchscreen.tap(500, 300);
  await page.getByRole('textbox', { name: 'Answer' }).fill('evaporation');
  await selectMode(page, 'Draw');
  await dragFingers(page, CIRCLE_POINTS);
  const expectedBoxes = await Promise.all(annotations.map((locator) => locator.boundingBox()));
  await expect(page.getByText('Unfiled · Saved')).toBeVisible();

  await page.reload();
  await openWorksheet(page, 'Weekly Homework');
  await selectMode(page, 'Draw');

  await expect
    .poll(() => Promise.all(annotations.map((locator) => locator.boundingBox())))
    .toEqual(expectedBoxes);
});

test('a stroke runs from touch-down to the last point, while it is drawn and afterwards', async ({
  page,
}) => {
  await openUnansweredWorksheet(page, 'Draw');
  const expectedEnds = [
    { x: 200, y: 300 },
    { x: 600, y: 320 },
  ];

  await dispatchTouch(page, 'touchStart', [expectedEnds[0]]);
  await dispatchTouch(page, 'touchMove', [{ x: 400, y: 500 }]);
  await dispatchTouch(page, 'touchMove', [expectedEnds[1]]);
  await expect(page.getByTestId('active-stroke')).toBeVisible();
  await expect.poll(() => getPathEnds(page.getByTestId('active-stroke'))).toEqual(expectedEnds);

  await dispatchTouch(page, 'touchEnd');
  expect(await getPathEnds(getStrokes(page))).toEqual(expectedEnds);
  await expect(page.getByTestId('active-stroke')).toBeHidden();
});

test('two quick taps draw two dots and do not zoom', async ({ page }) => {
  await openUnansweredWorksheet(page, 'Draw');
  const expectedBox = await waitForPageBox(page);

  await page.touchscreen.tap(400, 400);
  await page.touchscreen.tap(406, 400);

  await expect(getStrokes(page)).toHaveAttribute('d', /^(M[^M]+){2}$/);
  expect(await waitForPageBox(page)).toEqual(expectedBox);
});

test('a highlighter stroke does not darken where it crosses itself', async ({ page }) => {
  await openUnansweredWorksheet(page, 'Draw');
  await selectOption(page, 'Highlighter');

  // In the blank left margin, crossing at (70, 400).
  await dragFingers(page, [
    { x: 40, y: 300 },
    { x: 100, y: 500 },
    { x: 40, y: 500 },
    { x: 100, y: 300 },
  ]);
  await expect(getStrokes(page)).toHaveCount(1);

  const yellowAt40Percent = [255, 238, 153].map((channel) => expect.closeTo(channel, -1));
  await expect.poll(() => readPixel(page, { x: 70, y: 400 })).toEqual(yellowAt40Percent);
});

test('the eraser shows its radius under the finger', async ({ page }) => {
  await openUnansweredWorksheet(page, 'Draw');
  await selectOption(page, 'Eraser');
  // The default radius is 8 points, and a Letter page is 612 points wide.
  const radius = (8 / 612) * (await waitForPageBox(page)).width;

  await dispatchTouch(page, 'touchStart', [{ x: 400, y: 500 }]);

  await expect
    .poll(() => page.getByTestId('eraser-cursor').boundingBox())
    .toMatchObject({
      x: expect.closeTo(400 - radius, 0),
      y: expect.closeTo(500 - radius, 0),
      width: expect.closeTo(2 * radius, 0),
    });
});
