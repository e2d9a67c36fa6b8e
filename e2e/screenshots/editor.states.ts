import type { Page } from '@playwright/test';

import { selectMode, waitForPageBox } from '../support/editorPage';
import { openApp, openSampleWorksheet, openWorksheet, tapButton } from '../support/navigation';
import { setStorageFault } from '../support/setStorageFault';
import { dispatchTouch, dragFingers, getElementPoint, pinchAt } from '../support/touch';
import { defineScreenState } from './defineScreenState';

const TITLE = 'The Water Cycle';

/** An uneven loop around the sun in the picture, in fractions of the page. */
const LOOP_FRACTIONS = [
  [0.19, 0.27],
  [0.255, 0.285],
  [0.285, 0.335],
  [0.255, 0.385],
  [0.195, 0.4],
  [0.135, 0.38],
  [0.112, 0.33],
  [0.145, 0.283],
  [0.22, 0.265],
];

function getPagePoint(page: Page, [fractionX, fractionY]: number[]) {
  return getElementPoint(page.getByTestId('page-image'), fractionX, fractionY);
}

async function drawStroke(page: Page, fractions: number[][]) {
  await dragFingers(page, await Promise.all(fractions.map((fraction) => getPagePoint(page, fraction))));
}

async function openDrawMode(page: Page, toolName = 'Pen') {
  await openSampleWorksheet(page, TITLE);
  await selectMode(page, 'Draw');
  await page.getByRole('radio', { name: toolName, exact: true }).tap();
}

async function drawWithFullStorage(page: Page) {
  await openDrawMode(page);
  await setStorageFault(page, 'full');
  await drawStroke(page, LOOP_FRACTIONS);
  await page.getByText('Not saved', { exact: true }).waitFor();
}

for (const [stateName, storage, expectedText] of [
  ['editor-loading', 'content-loading', 'Opening worksheet…'],
  ['editor-read-failure', 'content-error', "Couldn't open this page"],
  ['editor-missing-image', 'missing-image', 'The picture of this page is missing'],
]) {
  defineScreenState(stateName, async (page) => {
    await openApp(page, { library: 'sample', storage });
    await openWorksheet(page, TITLE);
    await page.getByText(expectedText).waitFor();
  });
}

defineScreenState('editor-draw-pen', async (page) => {
  await openDrawMode(page);
  await page.getByRole('radio', { name: 'Red' }).tap();
});

defineScreenState('editor-draw-shapes', async (page) => {
  await openDrawMode(page);
  await page.getByRole('switch', { name: 'Shapes' }).tap();
  await drawStroke(page, LOOP_FRACTIONS);
});

defineScreenState('editor-draw-highlighter', async (page) => {
  await openDrawMode(page, 'Highlighter');
  await drawStroke(page, [
    [0.09, 0.17],
    [0.25, 0.176],
    [0.43, 0.169],
  ]);
});

defineScreenState('editor-draw-eraser', async (page) => {
  await openDrawMode(page, 'Eraser');
  await dispatchTouch(page, 'touchStart', [await getPagePoint(page, [0.7, 0.12])]);
});

defineScreenState('editor-title-editing', async (page) => {
  await openSampleWorksheet(page, TITLE, { keyboard: 'simulated' });
  await tapButton(page, /^Rename/);
});

defineScreenState('editor-menu', async (page) => {
  await openSampleWorksheet(page, TITLE);
  await tapButton(page, 'More');
});

defineScreenState('editor-zoomed', async (page) => {
  await openDrawMode(page);
  await drawStroke(page, LOOP_FRACTIONS);
  await pinchAt(page, await getPagePoint(page, [0.3, 0.15]), 40, 220);
  await waitForPageBox(page);
});

defineScreenState('editor-save-failure', drawWithFullStorage);

defineScreenState('editor-leave-confirmation', async (page) => {
  await drawWithFullStorage(page);
  await tapButton(page, 'Back');
  await page.getByText('Leave without saving?').waitFor();
});

defineScreenState('editor-pages', async (page) => {
  await openSampleWorksheet(page, 'Weekly Homework');
  await tapButton(page, 'Next page');
  await tapButton(page, 'Page 2 of 3');
});
