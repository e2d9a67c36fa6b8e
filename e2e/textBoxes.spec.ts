import { expect, type Locator, type Page } from '@playwright/test';

import { waitForPageBox } from './support/editorPage';
import { tapButton } from './support/navigation';
import { test } from './support/previewTest';
import { trackReactCommits } from './support/reactCommits';
import { getAnswerInput, openTextMode, tapImagePoint } from './support/textMode';
import {
  dispatchTouch,
  dragFingers,
  getElementPoint,
  interpolatePoints,
  pinchAt,
  type ScreenPoint,
} from './support/touch';

const LETTER_WIDTH_POINTS = 612;
const SENTENCES =
  'The sun warms the sea. Water rises as vapour, cools, and forms clouds of tiny, well-rounded drops.';

function getAnswerLines(page: Page) {
  return page.getByTestId('answer-layer').getByTestId('answer-line');
}

async function startFreeBox(page: Page, text: string) {
  await openTextMode(page, 'Science Revision');
  await tapImagePoint(page, 500, 620);
  await getAnswerInput(page).fill(text);
}

/** Returns the position of `point` on the page in printed points. */
function convertToPagePoint(point: ScreenPoint, pageBox: ScreenPoint & { width: number }) {
  const scale = LETTER_WIDTH_POINTS / pageBox.width;
  return { x: (point.x - pageBox.x) * scale, y: (point.y - pageBox.y) * scale };
}

/** Returns the rectangle of the glyphs that the browser drew for `line`. */
function measureGlyphs(line: Locator): Promise<DOMRect> {
  return line.evaluate((element) => {
    const range = document.createRange();
    range.selectNodeContents(element);
    return range.getBoundingClientRect().toJSON();
  });
}

/** Zooms by about `factor`. The fingers spread further, because a pinch ignores its first moves. */
async function zoomPage(page: Page, factor: number, fractionY = 0.5) {
  const { width } = await waitForPageBox(page);
  await pinchAt(
    page,
    await getElementPoint(page.getByTestId('page-viewport'), 0.5, fractionY),
    80,
    160 * factor,
  );
  expect((await waitForPageBox(page)).width / width).toBeGreaterThanOrEqual(0.9 * factor);
}

for (const zoomFactor of [1, 3]) {
  test(`a tap at nine positions at ${zoomFactor}x puts the first line within 2 pt of it`, async ({
    page,
  }) => {
    await openTextMode(page, 'Weekly Homework');
    if (zoomFactor > 1) {
      await zoomPage(page, zoomFactor);
    }
    for (const fractionY of [0.25, 0.5, 0.72]) {
      for (const fractionX of [0.1, 0.5, 0.9]) {
        const tapPoint = await getElementPoint(page.getByTestId('page-viewport'), fractionX, fractionY);
        const expectedPoint = convertToPagePoint(tapPoint, await waitForPageBox(page));

        await page.touchscreen.tap(tapPoint.x, tapPoint.y);
        await getAnswerInput(page).fill('H');
        await tapButton(page, 'Done');

        const pageBox = await waitForPageBox(page);
        const glyphs = await measureGlyphs(getAnswerLines(page).last());
        const linePoint = convertToPagePoint({ x: glyphs.x, y: glyphs.y + glyphs.height / 2 }, pageBox);
        expect(Math.hypot(linePoint.x - expectedPoint.x, linePoint.y - expectedPoint.y)).toBeLessThan(2);
      }
    }
  });
}

test('the box on the last line stays above the keyboard in both orientations @phone', async ({ page }) => {
  async function expectInputInView() {
    await waitForPageBox(page);
    const [input, bar, keyboard, viewport] = await Promise.all(
      [
        getAnswerInput(page),
        page.getByTestId('text-mode-bars'),
        page.getByTestId('simulated-keyboard'),
        page.getByTestId('page-viewport'),
      ].map(async (locator) => (await locator.boundingBox())!),
    );
    expect(keyboard.height).toBeGreaterThan(0);
    expect(bar.y + bar.height).toBeLessThanOrEqual(keyboard.y);
    expect(input.y + input.height).toBeLessThanOrEqual(bar.y);
    expect(input.y).toBeGreaterThanOrEqual(viewport.y);
  }
  await openTextMode(page, 'Spanish Nouns', { keyboard: 'simulated' });
  await tapButton(page, 'Continue');
  for (let blankNumber = 7; blankNumber < 13; blankNumber++) {
    await tapButton(page, 'Next');
  }
  await page.keyboard.type('gato');
  await expect(page.getByText('Blank 13 of 13').first()).toBeVisible();
  await expectInputInView();

  const { width, height } = page.viewportSize()!;
  await page.setViewportSize({ width: height, height: width });

  await expect(expectInputInView).toPass();
  await expect(getAnswerInput(page)).toHaveValue('gato');
});

test('the input wraps into as many lines as the finished box, which a zoom does not change', async ({
  page,
}) => {
  await startFreeBox(page, SENTENCES.repeat(2));
  const inputLineCount = await getAnswerInput(page).evaluate((element) => {
    element.style.height = '0';
    return Math.round(element.scrollHeight / parseFloat(getComputedStyle(element).lineHeight));
  });
  await tapButton(page, 'Done');
  const expectedTexts = await getAnswerLines(page).allTextContents();
  expect(expectedTexts).toHaveLength(inputLineCount);

  await zoomPage(page, 2, 0.65);

  await expect(getAnswerLines(page)).toHaveText(expectedTexts);
});

test('"3x4" and "->" are drawn as typed, without the contextual alternates of Inter', async ({ page }) => {
  await startFreeBox(page, '3x4 -> 12');
  await tapButton(page, 'Done');
  await waitForPageBox(page);
  const { width } = await measureGlyphs(getAnswerLines(page));

  await page.addStyleTag({ content: '* { font-variant-ligatures: none !important }' });

  expect((await measureGlyphs(getAnswerLines(page))).width).toBeCloseTo(width);
});

test('every script is drawn whole and inside its box', async ({ page }) => {
  const paragraphs = [
    'Élève, Ψυχή, Вода',
    'Pneumonoultramicroscopicsilicovolcanoconiosis',
    '太阳使湖泊和海洋变暖，水变成蒸汽。',
    '🌧️☀️👩‍🔬🌈'.repeat(3),
    'השמש מחממת את האגמים ואת הימים',
    'الشمس تسخن البحيرات والبحار الكبيرة',
  ];
  await startFreeBox(page, paragraphs.join('\n'));
  const box = (await getAnswerInput(page).boundingBox())!;

  await tapButton(page, 'Done');

  const drawnText = (await getAnswerLines(page).allTextContents()).join('');
  expect(drawnText.replaceAll(' ', '')).toBe(paragraphs.join('').replaceAll(' ', ''));
  for (const line of await getAnswerLines(page).all()) {
    const glyphs = await measureGlyphs(line);
    expect(glyphs.left).toBeGreaterThanOrEqual(box.x);
    expect(glyphs.right).toBeLessThanOrEqual(box.x + box.width);
  }
});

test('a dragged box follows the finger without a React commit', async ({ page }) => {
  const getCommitCount = await trackReactCommits(page);
  await openTextMode(page, 'The Water Cycle');
  await tapImagePoint(page, 280, 135);
  await waitForPageBox(page);
  const start = await getElementPoint(getAnswerInput(page));
  const end = { x: start.x + 200, y: start.y + 300 };
  await dispatchTouch(page, 'touchStart', [start]);
  const expectedCommitCount = await getCommitCount();

  for (const point of interpolatePoints(start, end)) {
    await dispatchTouch(page, 'touchMove', [point]);
  }

  await expect.poll(async () => (await getElementPoint(getAnswerInput(page))).y).toBeCloseTo(end.y, 0);
  expect(await getCommitCount()).toBe(expectedCommitCount);
  await dispatchTouch(page, 'touchEnd');
  await expect.poll(getCommitCount).toBeGreaterThan(expectedCommitCount);
});

test('a corner handle narrows the box, which grows taller', async ({ page }) => {
  await startFreeBox(page, 'tiny drops of water');
  await waitForPageBox(page);
  const initialBox = (await getAnswerInput(page).boundingBox())!;
  const handle = await getElementPoint(page.getByTestId('resize-handle').last());

  await dragFingers(page, interpolatePoints(handle, { x: handle.x - 150, y: handle.y }));

  await expect
    .poll(async () => (await getAnswerInput(page).boundingBox())!.height)
    .toBeGreaterThan(initialBox.height);
  expect((await getAnswerInput(page).boundingBox())!.width).toBeCloseTo(initialBox.width - 150, 0);
});

test('handles keep their screen size and stay outside the box at any zoom @phone', async ({ page }) => {
  await startFreeBox(page, '7');
  for (const zoomFactor of [1, 2]) {
    if (zoomFactor > 1) {
      await zoomPage(page, zoomFactor);
    }
    await waitForPageBox(page);
    const box = (await getAnswerInput(page).boundingBox())!;
    for (const handle of await page.getByTestId('resize-handle').all()) {
      const { y, height } = (await handle.boundingBox())!;
      const overlap = Math.min(y + height, box.y + box.height) - Math.max(y, box.y);
      expect(height).toBeCloseTo(12);
      expect(overlap).toBeLessThan(0.5);
    }
  }
});

test('a symbol goes in at the caret, and typing continues after it', async ({ page }) => {
  await startFreeBox(page, '');
  await page.keyboard.type('3=12');
  for (const key of ['Home', 'ArrowRight']) {
    await page.keyboard.press(key);
  }

  await tapButton(page, 'Times');
  await page.keyboard.type('4');

  await expect(getAnswerInput(page)).toHaveValue('3×4=12');
});

test('spaces and line breaks stay in the box that is being typed @phone', async ({ page }) => {
  await startFreeBox(page, '');

  await page.keyboard.type('Read this twice.\nThen answer.');

  await expect(getAnswerInput(page)).toHaveValue('Read this twice.\nThen answer.');
});
