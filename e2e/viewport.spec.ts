import { expect, type Page } from '@playwright/test';

import { TABLET_PORTRAIT } from './support/baseConfig';
import { getStrokes, openUnansweredWorksheet, waitForPageBox } from './support/editorPage';
import { getButton, tapButton } from './support/navigation';
import { test } from './support/previewTest';
import { trackReactCommits } from './support/reactCommits';
import {
  dispatchTouch,
  dragFingers,
  getElementPoint,
  interpolatePoints,
  pinchAt,
  type ScreenPoint,
} from './support/touch';

/** Returns the part of the page under `point`, as fractions of the page's width and height. */
async function getPageFractions(page: Page, point: ScreenPoint) {
  const box = await waitForPageBox(page);
  return [(point.x - box.x) / box.width, (point.y - box.y) / box.height];
}

function getViewportCenter(page: Page) {
  return getElementPoint(page.getByTestId('page-viewport'));
}

test('a pinch on a zoomed page keeps the part between the fingers in position', async ({ page }) => {
  await openUnansweredWorksheet(page, 'Read');
  await pinchAt(page, { x: 300, y: 300 }, 150, 400);
  const focalPoint = { x: 800, y: 500 };
  const expectedFractions = await getPageFractions(page, focalPoint);

  await pinchAt(page, focalPoint, 150, 400);

  expect(await getPageFractions(page, focalPoint)).toEqual(
    expectedFractions.map((value) => expect.closeTo(value, 1.7)),
  );
});

test('zoom stops at 8x, and Fit page returns to the fitted width', async ({ page }) => {
  await openUnansweredWorksheet(page, 'Read');
  const fittedBox = await waitForPageBox(page);

  for (let pinchCount = 0; pinchCount < 3; pinchCount++) {
    await pinchAt(page, { x: 590, y: 400 }, 60, 700);
  }
  expect((await waitForPageBox(page)).width / fittedBox.width).toBeCloseTo(8);

  await tapButton(page, 'Fit page');
  await expect
    .poll(() => waitForPageBox(page))
    .toMatchObject({ x: expect.closeTo(fittedBox.x), width: expect.closeTo(fittedBox.width) });
});

test('a page that two fingers drag off screen comes back', async ({ page }) => {
  await openUnansweredWorksheet(page, 'Draw');
  const { x, y } = await waitForPageBox(page);

  await dragFingers(
    page,
    ...[0, 80].map((offset) => interpolatePoints({ x: 60 + offset, y: 200 }, { x: 1080 + offset, y: 800 })),
  );

  await expect.poll(() => waitForPageBox(page)).toMatchObject({ x: expect.closeTo(x), y: expect.closeTo(y) });
});

test('rotation keeps the same part of the page in the centre', async ({ page }) => {
  await openUnansweredWorksheet(page, 'Read');
  await pinchAt(page, { x: 700, y: 650 }, 100, 600);
  const expectedFractions = await getPageFractions(page, await getViewportCenter(page));

  await page.setViewportSize(TABLET_PORTRAIT);

  await expect
    .poll(async () => getPageFractions(page, await getViewportCenter(page)))
    .toEqual(expectedFractions.map((value) => expect.closeTo(value)));
});

for (const modeName of ['Read', 'Text'] as const) {
  test(`one finger pans the page in ${modeName} mode`, async ({ page }) => {
    await openUnansweredWorksheet(page, modeName);
    const initialBox = await waitForPageBox(page);

    await dragFingers(page, interpolatePoints({ x: 400, y: 500 }, { x: 400, y: 200 }));

    expect((await waitForPageBox(page)).y).toBeLessThan(initialBox.y - 200);
  });
}

for (const modeName of ['Text', 'Draw'] as const) {
  test(`a second finger 80 ms after the first zooms and leaves nothing in ${modeName} mode`, async ({
    page,
  }) => {
    await openUnansweredWorksheet(page, modeName);
    const initialBox = await waitForPageBox(page);
    const firstFinger = { x: 300, y: 420 };

    await dispatchTouch(page, 'touchStart', [{ x: 304, y: 424 }]);
    await dispatchTouch(page, 'touchMove', [firstFinger]);
    await page.waitForTimeout(80);
    await dispatchTouch(page, 'touchStart', [firstFinger, { x: 400, y: 420 }]);
    for (const secondFinger of interpolatePoints({ x: 410, y: 420 }, { x: 700, y: 420 })) {
      await dispatchTouch(page, 'touchMove', [firstFinger, secondFinger]);
    }
    await dispatchTouch(page, 'touchEnd');

    expect((await waitForPageBox(page)).width).toBeGreaterThan(initialBox.width * 2);
    await expect(getStrokes(page)).toHaveCount(0);
    await expect(page.getByRole('textbox', { name: 'Answer' })).toHaveCount(0);
    await expect(getButton(page, 'Undo')).toBeDisabled();
  });
}

test.describe('a moving finger causes no React commit', () => {
  for (const [gestureName, modeName, directions] of [
    ['drawing', 'Draw', [-1]],
    ['panning', 'Read', [-1]],
    ['pinching', 'Draw', [-1, 1]],
  ] as const) {
    test(`while ${gestureName}`, async ({ page }) => {
      const getFingers = (offset: number) =>
        directions.map((direction) => ({ x: 500, y: 450 + direction * offset }));
      const getCommitCount = await trackReactCommits(page);
      await openUnansweredWorksheet(page, modeName);
      await dispatchTouch(page, 'touchStart', getFingers(40));
      const initialCommitCount = await getCommitCount();

      for (let offset = 60; offset <= 240; offset += 20) {
        await dispatchTouch(page, 'touchMove', getFingers(offset));
      }

      expect(initialCommitCount).toBeGreaterThan(0);
      expect(await getCommitCount()).toBe(initialCommitCount);
    });
  }
});

test('a mouse wheel scrolls the page', async ({ page }) => {
  await openUnansweredWorksheet(page, 'Read');
  const initialBox = await waitForPageBox(page);

  await page.mouse.move(600, 400);
  await page.mouse.wheel(0, 120);

  await expect.poll(async () => (await waitForPageBox(page)).y).toBeCloseTo(initialBox.y - 120, 0);
});
