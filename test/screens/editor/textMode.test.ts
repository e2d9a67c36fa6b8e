import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import * as textLayout from '../../../src/domain/text/layoutTextBox';
import { openEditor, pressControl } from '../../support/openEditor';
import { dragOnPage, startPageTouch, tapPage } from '../../support/pageGestures';
import { PHONE_WINDOW, TABLET_WINDOW } from '../../support/renderApp';
import { buildTextBox } from '../../support/textFixtures';
import { enterAnswer, getAnswerInput, getAnswerLines } from '../../support/typedAnswers';

const RAIN_BOX = buildTextBox({ text: 'rain' });

async function openTextMode(windowSize = TABLET_WINDOW, textBoxes = [RAIN_BOX]) {
  const app = await openEditor({ contents: [{ textBoxes }] }, windowSize);
  await pressControl('tab', 'Text');
  return { ...app, getTextBox: () => app.contentStore.getState().openContents[app.item.id]!.textBoxes[0] };
}

async function selectRainBox(windowSize = TABLET_WINDOW) {
  const app = await openTextMode(windowSize);
  await tapPage([130, 230]);
  return app;
}

test('a page without fields or text says how to start', async () => {
  await openTextMode(TABLET_WINDOW, []);

  expect(screen.getByText('Tap the page to type')).toBeOnTheScreen();
});

test('Add text starts a box without a tap on the page', async () => {
  await openTextMode(TABLET_WINDOW, []);

  await pressControl('button', 'Add text');

  expect(getAnswerInput()).toBeOnTheScreen();
});

describe('dragging', () => {
  test('moves an unselected box', async () => {
    const { getTextBox } = await openTextMode();

    await dragOnPage([
      [130, 230],
      [300, 400],
      [530, 630],
    ]);

    expect(getTextBox()).toMatchObject({ x: expect.closeTo(500), y: expect.closeTo(600), width: 500 });
  });

  test('a corner handle sets the width', async () => {
    const { getTextBox } = await selectRainBox();

    await dragOnPage([
      [600, 260],
      [400, 300],
    ]);

    expect(getTextBox()).toMatchObject({ x: 100, y: 200, width: expect.closeTo(300) });
  });

  test('is cancelled by a second finger', async () => {
    const { getTextBox } = await openTextMode();
    const touch = await startPageTouch([130, 230]);
    await touch.moveTo([300, 400]);

    await touch.addSecondFinger([900, 900]);
    await touch.endTouch();

    expect(getTextBox()).toMatchObject({ x: 100, y: 200 });
  });
});

describe.each([
  { layout: 'side panel', windowSize: TABLET_WINDOW },
  { layout: 'compact bar', windowSize: PHONE_WINDOW },
])('the $layout', ({ windowSize }) => {
  async function openPanel(name: string) {
    if (windowSize === PHONE_WINDOW) {
      await pressControl('switch', name);
    }
  }

  test('changes the size and colour of an empty box without deselecting it', async () => {
    await openTextMode(windowSize, []);
    await tapPage([300, 400]);
    await openPanel('Style');

    await pressControl('button', 'Larger text');
    await pressControl('radio', 'Red');

    expect(screen.getByText('16 pt')).toBeOnTheScreen();
    expect(getAnswerInput()).toHaveStyle({ color: '#E53935' });
  });

  test('types each school symbol', async () => {
    const symbols = '×÷−±²³√π°½≤≥✓';
    await selectRainBox(windowSize);
    await openPanel('Symbols');

    for (const symbol of symbols) {
      fireEvent.press(screen.getByText(symbol));
    }

    expect(getAnswerInput()).toHaveDisplayValue(`rain${symbols}`);
  });

  test('moves and widens the box without a drag', async () => {
    const { getTextBox } = await selectRainBox(windowSize);
    await openPanel('Options');

    await pressControl('button', 'Move right');
    await pressControl('button', 'Wider');

    expect(getTextBox()).toMatchObject({ x: 110, y: 200, width: 550 });
  });

  test('reads the box aloud', async () => {
    const { services } = await selectRainBox(windowSize);
    await openPanel('Options');

    await pressControl('button', 'Read aloud');

    await waitFor(() => expect(services.speechSynthesizer.spokenTexts).toEqual(['rain']));
  });

  test('duplicates the box', async () => {
    await selectRainBox(windowSize);
    await openPanel('Options');

    await pressControl('button', 'Duplicate');
    await pressControl('button', 'Done');

    expect(getAnswerLines()).toHaveLength(2);
  });

  test('deletes the box', async () => {
    await selectRainBox(windowSize);

    await pressControl('button', 'Delete');

    expect(screen.queryByLabelText('Answer')).toBeNull();
    expect(getAnswerLines()).toEqual([]);
  });
});

test('a keystroke lays out none of 199 other boxes', async () => {
  const otherTextBoxes = Array.from({ length: 199 }, (_, index) =>
    buildTextBox({ id: `other-${index}`, text: 'other', y: 400 + index * 7, z: index + 1 }),
  );
  await openTextMode(TABLET_WINDOW, [RAIN_BOX, ...otherTextBoxes]);
  await tapPage([130, 230]);
  const layoutSpy = jest.spyOn(textLayout, 'layoutTextBox');

  await enterAnswer('rains');

  expect(new Set(layoutSpy.mock.calls.map(([textBox]) => textBox.text))).toEqual(new Set(['rains']));
  layoutSpy.mockRestore();
});

test('hiding the keyboard ends typing on Android, where the input keeps its focus', async () => {
  const { services, textEditingStore } = await selectRainBox();
  await act(async () => services.keyboardObserver.setHeight(300));

  await act(async () => services.keyboardObserver.setHeight(0));

  expect(textEditingStore.getState().isTyping).toBe(Platform.OS !== 'android');
});
