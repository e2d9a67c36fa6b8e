import { screen } from '@testing-library/react-native';
import { PointerType } from 'react-native-gesture-handler';

import type { Stroke } from '../../../src/domain/content/types';
import type { ImagePoint } from '../../../src/domain/geometry/types';
import { getDisplayedStrokes } from '../../support/displayedStrokes';
import { openEditor, pressControl } from '../../support/openEditor';
import { dragOnPage, startPageTouch, waitForPageTransform } from '../../support/pageGestures';
import { PHONE_WINDOW } from '../../support/renderApp';
import { buildStrokeGrid } from '../../support/strokeFixtures';

const LINE_POINTS: ImagePoint[] = [
  [100, 300],
  [500, 400],
];
const LINE_PATH = 'M100 300L500 400';

async function openDrawMode(strokes: Stroke[] = []) {
  await openEditor({ contents: [{ strokes }] }, PHONE_WINDOW);
  await pressControl('tab', 'Draw');
}

async function startLine(pointerType?: PointerType) {
  const touch = await startPageTouch(LINE_POINTS[0], pointerType);
  await touch.moveTo(LINE_POINTS[1]);
  return touch;
}

beforeEach(() => jest.useFakeTimers());

describe('ink', () => {
  test('a tap draws a dot', async () => {
    await openDrawMode();

    await dragOnPage([[200, 300]]);

    expect(getDisplayedStrokes()).toMatchObject([{ d: 'M200 300L200 300', strokeLinecap: 'round' }]);
  });

  test('a stroke stops at the edge of the page', async () => {
    await openDrawMode();

    await dragOnPage([
      [200, 300],
      [-50, 300],
    ]);

    expect(getDisplayedStrokes()).toMatchObject([{ d: 'M200 300L0 300' }]);
  });

  test('the pen and the highlighter each remember their colour and thickness', async () => {
    await openDrawMode();
    await pressControl('radio', 'Red');
    await pressControl('button', 'Thicker');
    await pressControl('radio', 'Highlighter');
    await pressControl('radio', 'Green');
    await pressControl('button', 'Thinner');

    for (const toolName of ['Pen', 'Highlighter']) {
      await pressControl('radio', toolName);
      await dragOnPage(LINE_POINTS);
    }

    expect(getDisplayedStrokes()).toMatchObject([
      { stroke: '#E53935', strokeWidth: 3 * 2.5, strokeOpacity: 1 },
      { stroke: '#2EB82E', strokeWidth: 15 * 2.5, strokeOpacity: 0.4 },
    ]);
  });

  test('Shapes is off at first, and straightens a stroke when it is on', async () => {
    await openDrawMode();
    expect(screen.getByRole('switch', { name: 'Shapes' })).not.toBeChecked();

    await pressControl('switch', 'Shapes');
    await dragOnPage([LINE_POINTS[0], [300, 300], LINE_POINTS[1]]);

    expect(getDisplayedStrokes()).toMatchObject([{ d: LINE_PATH }]);
  });

  test('a new stroke renders one path and leaves the others as they are', async () => {
    await openDrawMode(buildStrokeGrid(300));
    const previousPaths = getDisplayedStrokes();

    await dragOnPage(LINE_POINTS);

    expect(getDisplayedStrokes().filter((path) => !previousPaths.includes(path))).toHaveLength(1);
  });
});

describe('an interruption', () => {
  test('by a second finger discards a stroke that has just begun', async () => {
    await openDrawMode();
    const touch = await startLine();

    await touch.addSecondFinger([800, 800]);
    await touch.endTouch();

    expect(getDisplayedStrokes()).toEqual([]);
    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
  });

  test('by a second finger keeps a long stroke', async () => {
    await openDrawMode();
    const touch = await startPageTouch([100, 300]);
    for (let x = 110; x <= 500; x += 10) {
      await touch.moveTo([x, 300]);
    }

    await touch.addSecondFinger([800, 800]);

    expect(getDisplayedStrokes()).toMatchObject([{ d: 'M100 300L500 300' }]);
  });

  test('by a resting hand lets a stylus continue its stroke', async () => {
    await openDrawMode();
    const touch = await startLine(PointerType.STYLUS);

    await touch.addSecondFinger([800, 800]);
    await touch.moveTo([900, 500]);
    await touch.endTouch();

    expect(getDisplayedStrokes()).toMatchObject([{ d: 'M100 300L900 500' }]);
  });

  test('by the system keeps the stroke of a stylus', async () => {
    await openDrawMode();
    const touch = await startLine(PointerType.STYLUS);

    await touch.cancelTouch();

    expect(getDisplayedStrokes()).toMatchObject([{ d: LINE_PATH }]);
  });
});

describe('the eraser', () => {
  /** Erases all five strokes with two moves and keeps the finger down. */
  async function startErasingRow() {
    await openDrawMode(buildStrokeGrid(5));
    const initialStrokes = getDisplayedStrokes();
    await pressControl('radio', 'Eraser');
    const touch = await startPageTouch([10, 25]);
    await touch.moveTo([50, 25]);
    await touch.moveTo([150, 25]);
    expect(getDisplayedStrokes()).toEqual([]);
    return { touch, initialStrokes };
  }

  test('makes one undo step for each gesture', async () => {
    const { touch, initialStrokes } = await startErasingRow();
    await touch.endTouch();

    await pressControl('button', 'Undo');

    expect(getDisplayedStrokes()).toEqual(initialStrokes);
  });

  test('restores the strokes when a second finger starts a zoom', async () => {
    const { touch, initialStrokes } = await startErasingRow();

    await touch.addSecondFinger([800, 800]);

    expect(getDisplayedStrokes()).toEqual(initialStrokes);
    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
  });

  test('leaves the page unedited when a zoom starts away from the strokes', async () => {
    await openDrawMode(buildStrokeGrid(5));
    await pressControl('radio', 'Eraser');
    const touch = await startPageTouch([600, 600]);

    await touch.addSecondFinger([800, 800]);

    expect(screen.getByText('Unfiled · Saved')).toBeOnTheScreen();
  });

  test('changes to the pen when a colour is chosen', async () => {
    await openDrawMode();
    await pressControl('radio', 'Eraser');

    await pressControl('radio', 'Red');

    expect(screen.getByRole('radio', { name: 'Pen' })).toBeChecked();
  });
});

test('Move page pans with one finger instead of drawing', async () => {
  await openEditor();
  await pressControl('tab', 'Draw');
  await pressControl('radio', 'Move page');
  const { zoom, pan } = await waitForPageTransform();

  await dragOnPage([
    [700, 800],
    [700, 500],
  ]);

  expect((await waitForPageTransform()).pan.y).toBeCloseTo(pan.y - 300 * zoom);
  expect(getDisplayedStrokes()).toEqual([]);
});

test('Clear drawings removes every stroke', async () => {
  await openDrawMode(buildStrokeGrid(5));

  await pressControl('button', 'More');
  await pressControl('menuitem', 'Clear drawings');

  expect(getDisplayedStrokes()).toEqual([]);
});
