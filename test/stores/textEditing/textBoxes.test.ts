import { getTextLineRects } from '../../../src/domain/answers/answerTargets';
import type { ImagePoint } from '../../../src/domain/geometry/types';
import { layoutTextBox } from '../../../src/domain/text/layoutTextBox';
import { openTextEditing } from '../../support/openTextEditing';
import { buildTextBox, LETTER_PAGE } from '../../support/textFixtures';

jest.useFakeTimers();

const { pixelsPerPoint } = LETTER_PAGE;
const TEXT_POINT: ImagePoint = [130, 230];
const EMPTY_POINT: ImagePoint = [800, 1000];

async function openSelectedTextBox() {
  const session = await openTextEditing({ textBoxes: [buildTextBox({ text: 'rain' })] });
  session.tapPoint(TEXT_POINT);
  return session;
}

describe('a new box', () => {
  const fractions = [0.05, 0.5, 0.95];
  const points = fractions.flatMap((x) =>
    fractions.map((y) => [x * LETTER_PAGE.width, y * LETTER_PAGE.height]),
  );

  test.each(points)('starts its first line at a tap on (%d, %d)', async (x, y) => {
    const { tapPoint, getSelection } = await openTextEditing();

    tapPoint([x, y]);

    const [line] = getTextLineRects(getSelection().textBox!, pixelsPerPoint);
    expect(Math.hypot(line.x - x, line.y + line.h / 2 - y)).toBeLessThan(2 * pixelsPerPoint);
  });

  test('takes the last size and colour', async () => {
    const { actions, tapPoint, getSelection } = await openSelectedTextBox();
    actions.setFontSize(24);
    actions.setColor('red');

    tapPoint(EMPTY_POINT);

    expect(getSelection().textBox).toMatchObject({ text: '', fontSize: 24, color: 'red' });
  });

  test("aligns with a close neighbour's baseline", async () => {
    const { tapPoint, getSelection, getContent } = await openSelectedTextBox();

    tapPoint([800, 240]);

    const [neighborLine] = layoutTextBox(getContent().textBoxes[0], pixelsPerPoint).lines;
    expect(layoutTextBox(getSelection().textBox!, pixelsPerPoint).lines[0].baselineY).toBeCloseTo(
      neighborLine.baselineY,
    );
  });

  test.each(['', ' \n '])('left with the text %j is deleted and leaves no undo step', async (text) => {
    const { actions, tapPoint, getContent, getUndoStepCount } = await openTextEditing();
    tapPoint(EMPTY_POINT);
    actions.setText('a');
    actions.setText(text);

    actions.clearSelection();

    expect(getContent().textBoxes).toEqual([]);
    expect(getUndoStepCount()).toBe(0);
  });
});

describe('selection', () => {
  test('selecting and leaving a filled box changes nothing', async () => {
    const { actions, tapPoint, getContent } = await openTextEditing({
      textBoxes: [buildTextBox({ text: 'rain' })],
    });
    const expectedContent = getContent();

    tapPoint(TEXT_POINT);
    actions.clearSelection();

    expect(getContent()).toBe(expectedContent);
  });

  test('a tap beside the page clears it', async () => {
    const { tapPoint, getSelection } = await openSelectedTextBox();

    tapPoint([-100, 500]);

    expect(getSelection().textBox).toBeNull();
  });

  test('a change of mode clears it', async () => {
    const { editor, getSelection } = await openSelectedTextBox();

    editor.setMode('draw');

    expect(getSelection().textBox).toBeNull();
  });
});

describe('typing', () => {
  test('a paste that cannot fit on the page is refused with a message', async () => {
    const { actions, getContent, services } = await openSelectedTextBox();

    actions.setText('A very long essay. '.repeat(600));

    expect(getContent().textBoxes[0].text).toBe('rain');
    expect(services.notifier.toasts).toMatchObject([{ title: "That won't fit on the page" }]);
  });

  test('pasted tabs and Windows line breaks are normalised', async () => {
    const { actions, getContent } = await openSelectedTextBox();

    actions.setText('a\tb\r\nc');

    expect(getContent().textBoxes[0].text).toBe('a b\nc');
  });

  test('symbols replace the selected range and follow each other', async () => {
    const { actions, getContent } = await openSelectedTextBox();
    actions.setCaretRange({ start: 1, end: 3 });

    actions.insertText('²');
    actions.insertText('×');

    expect(getContent().textBoxes[0].text).toBe('r²×n');
  });
});

describe('undo', () => {
  test('reverts a period of typing as one step, in the selected box too', async () => {
    const { actions, editor, getSelection } = await openSelectedTextBox();
    ['rainb', 'rainbo', 'rainbow'].forEach((text) => actions.setText(text));

    editor.undoEdit();

    expect(getSelection().textBox?.text).toBe('rain');
  });

  test.each(['', 'x'])('restores a new answer that was selected and replaced with %j', async (text) => {
    const { actions, editor, tapPoint, getSelection } = await openTextEditing();
    tapPoint(EMPTY_POINT);
    actions.setText('The sun warms the sea.');
    actions.setText(text);

    editor.undoEdit();

    expect(getSelection().textBox?.text).toBe('The sun warms the sea.');
  });

  test('removes a new box, and redo restores it', async () => {
    const { actions, editor, tapPoint, getContent, getSelection } = await openTextEditing();
    tapPoint(EMPTY_POINT);
    actions.setText('snow');

    editor.undoEdit();
    expect(getContent().textBoxes).toEqual([]);
    editor.redoEdit();
    expect(getSelection().textBox?.text).toBe('snow');
  });

  test('reverts one slider gesture at a time', async () => {
    const { actions, editor, getContent } = await openSelectedTextBox();
    actions.setFontSize(20);
    actions.finishEditStep();
    [24, 28, 30].forEach((fontSize) => actions.setFontSize(fontSize));

    editor.undoEdit();

    expect(getContent().textBoxes[0].fontSize).toBe(20);
  });

  test('reverts a move', async () => {
    const { actions, editor, getSelection } = await openSelectedTextBox();
    actions.setFrame({ x: 600, y: 700, w: 500 });

    editor.undoEdit();

    expect(getSelection().selectionRect).toMatchObject({ x: 100, y: 200 });
  });

  test('restores a deleted box', async () => {
    const { actions, editor, getContent } = await openSelectedTextBox();
    actions.deleteTextBox();
    expect(getContent().textBoxes).toEqual([]);

    editor.undoEdit();

    expect(getContent().textBoxes).toMatchObject([{ text: 'rain' }]);
  });
});

test('a duplicate goes below the original and becomes the selection', async () => {
  const { actions, getContent, getSelection } = await openSelectedTextBox();

  actions.duplicateTextBox();

  expect(getContent().textBoxes).toMatchObject([
    { text: 'rain', y: 200 },
    { text: 'rain', y: 260 },
  ]);
  expect(getSelection().textBox).toBe(getContent().textBoxes[1]);
});
