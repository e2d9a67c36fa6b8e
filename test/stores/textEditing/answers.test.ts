import { computeAnswerProgress } from '../../../src/domain/answers/computeAnswerProgress';
import { readSampleContent } from '../../support/createTestItem';
import type { TestServices } from '../../support/createTestServices';
import { openTextEditing } from '../../support/openTextEditing';
import { buildTextBox } from '../../support/textFixtures';

jest.useFakeTimers();

const WATER_CYCLE = readSampleContent('water-cycle');
const PLANT_QUIZ = readSampleContent('plant-quiz');
const CLOUDS_FIELD_INDEX = 4;
const LAST_RULE_FIELD_INDEX = 8;
const SUNLIGHT_FIELD_INDEX = 2;

async function readLastUtterance({ speechSynthesizer }: TestServices) {
  await jest.advanceTimersByTimeAsync(100);
  return speechSynthesizer.spokenTexts.at(-1);
}

describe('a tap', () => {
  test('near a line starts an answer on it', async () => {
    const { tapPoint, getSelection } = await openTextEditing(WATER_CYCLE);
    const { id, x, y, w, h } = WATER_CYCLE.answerFields[CLOUDS_FIELD_INDEX];

    tapPoint([x + 50, y + h + 15]);

    expect(getSelection().textBox).toMatchObject({ fieldId: id, x, width: w });
  });

  test('on another rule of an answered question selects its answer', async () => {
    const { actions, tapField, getSelection } = await openTextEditing(WATER_CYCLE);
    tapField(LAST_RULE_FIELD_INDEX - 1);
    actions.setText('It dries up.');
    actions.clearSelection();

    tapField(LAST_RULE_FIELD_INDEX);

    expect(getSelection().textBox?.text).toBe('It dries up.');
  });

  test('on a checkbox toggles it without opening the keyboard', async () => {
    const { tapField, getContent, getSelection } = await openTextEditing(PLANT_QUIZ);

    tapField(SUNLIGHT_FIELD_INDEX);
    expect(getContent().answerFields[SUNLIGHT_FIELD_INDEX].isChecked).toBe(true);
    tapField(SUNLIGHT_FIELD_INDEX);
    expect(getContent().answerFields[SUNLIGHT_FIELD_INDEX].isChecked).toBe(false);
    expect(getSelection().isTyping).toBe(false);
  });
});

describe('an answer', () => {
  test('keeps a size that the user chose as its text grows', async () => {
    const { actions, tapField, getSelection } = await openTextEditing(WATER_CYCLE);
    tapField(CLOUDS_FIELD_INDEX);
    actions.setFontSize(30);

    actions.setText('big white clouds');

    expect(getSelection().textBox?.fontSize).toBe(30);
  });

  test('moved away from its field leaves the field empty', async () => {
    const { actions, tapField, getContent } = await openTextEditing(WATER_CYCLE);
    tapField(CLOUDS_FIELD_INDEX);
    actions.setText('clouds');

    actions.setFrame({ x: 200, y: 700, w: 325 });

    expect(computeAnswerProgress(getContent()).answeredCount).toBe(0);
  });

  test('restored by undo replaces the empty box in its field', async () => {
    const { actions, editor, tapField, getSelection } = await openTextEditing(WATER_CYCLE);
    tapField(CLOUDS_FIELD_INDEX);
    actions.setText('clouds');
    actions.deleteTextBox();
    tapField(CLOUDS_FIELD_INDEX);

    editor.undoEdit();

    expect(getSelection().textBox?.text).toBe('clouds');
  });
});

describe('Next and Previous', () => {
  test('go down the first column before the second', async () => {
    const timesTables = readSampleContent('times-tables');
    const { actions, getSelection } = await openTextEditing({
      ...timesTables,
      answerFields: [...timesTables.answerFields].reverse(),
    });
    const visitedFieldIds = [];

    await actions.selectFirstEmptyAnswer();
    while (getSelection().group) {
      visitedFieldIds.push(getSelection().group?.id);
      await actions.selectNextAnswer();
    }

    expect(visitedFieldIds).toEqual(timesTables.answerFields.map((field) => field.id));
  });

  test('stop at a free box between two fields', async () => {
    const note = buildTextBox({ text: 'ask about this', x: 1150, y: 1235, width: 300 });
    const { actions, tapField, getSelection } = await openTextEditing({ ...WATER_CYCLE, textBoxes: [note] });
    tapField(CLOUDS_FIELD_INDEX);

    await actions.selectNextAnswer();

    expect(getSelection().textBox?.text).toBe('ask about this');
  });

  test('cross pages, skipping one without answers, and never stop typing', async () => {
    const session = await openTextEditing(WATER_CYCLE, {}, PLANT_QUIZ);
    const { actions, tapField, getSelection, getPageIndex } = session;
    tapField(LAST_RULE_FIELD_INDEX);
    const typingStates = new Set<boolean>();
    session.textEditingStore.subscribe((state) => typingStates.add(state.isTyping));

    await actions.selectNextAnswer();
    expect([getPageIndex(), getSelection().position?.ordinal]).toEqual([2, 1]);
    await actions.selectPreviousAnswer();
    expect([getPageIndex(), getSelection().position?.ordinal]).toEqual([0, 8]);
    expect([...typingStates]).toEqual([true]);
  });

  test('a double tap at the end of a page moves once', async () => {
    const { actions, tapField, getSelection, getPageIndex } = await openTextEditing(WATER_CYCLE, PLANT_QUIZ);
    tapField(LAST_RULE_FIELD_INDEX);

    await Promise.all([actions.selectNextAnswer(), actions.selectNextAnswer()]);

    expect([getPageIndex(), getSelection().position?.ordinal]).toEqual([1, 1]);
  });

  test('choosing another page during a page change does not carry the answer over', async () => {
    const { actions, editorStore, contentStore, libraryStore, tapField, getContent } = await openTextEditing(
      WATER_CYCLE,
      PLANT_QUIZ,
      {},
    );
    const lastPageId = libraryStore.getState().items[0].pages[2].id;
    tapField(LAST_RULE_FIELD_INDEX);
    contentStore.setState({ readContent: () => new Promise(() => {}) });
    void actions.selectNextAnswer();
    await editorStore.getState().selectPage(lastPageId);

    actions.setText('It dries up.');

    expect(getContent().textBoxes).toEqual([]);
  });

  test('leaving the Editor during a page change leaves nothing selected', async () => {
    const { actions, editor, tapField, getSelection } = await openTextEditing(WATER_CYCLE, PLANT_QUIZ);
    tapField(LAST_RULE_FIELD_INDEX);

    await Promise.all([actions.selectNextAnswer(), editor.closeItem()]);

    expect(getSelection().position).toBeNull();
  });
});

test('selectFirstEmptyAnswer switches to Text mode and finds the field on a later page', async () => {
  const { actions, editor, editorStore, getSelection, getPageIndex } = await openTextEditing(
    readSampleContent('water-cycle', { answeredFieldCount: 9 }),
    readSampleContent('times-tables', { answeredFieldCount: 12 }),
  );
  editor.setMode('read');

  await actions.selectFirstEmptyAnswer();

  expect(editorStore.getState().mode).toBe('text');
  expect([getPageIndex(), getSelection().position?.ordinal]).toEqual([1, 13]);
});

test('selectFirstEmptyAnswer resolves while the first page is loading', async () => {
  const { actions, editor } = await openTextEditing(WATER_CYCLE);
  await editor.closeItem();
  void editor.openItem(editor.itemId!);

  await expect(actions.selectFirstEmptyAnswer()).resolves.toBeUndefined();
});

describe('a dismissed field', () => {
  test('keeps its text as a free box', async () => {
    const { actions, tapField, getContent } = await openTextEditing(WATER_CYCLE);
    tapField(CLOUDS_FIELD_INDEX);
    actions.setText('clouds');

    actions.dismissField();

    expect(getContent().textBoxes).toMatchObject([{ text: 'clouds', fieldId: undefined }]);
  });

  test('returns with undo', async () => {
    const { actions, editor, tapField, getContent } = await openTextEditing(WATER_CYCLE);
    tapField(LAST_RULE_FIELD_INDEX);
    actions.dismissField();
    expect(computeAnswerProgress(getContent()).totalCount).toBe(7);

    editor.undoEdit();

    expect(computeAnswerProgress(getContent()).totalCount).toBe(8);
  });
});

describe('speech', () => {
  test('Next is silent until "Read questions aloud" is on', async () => {
    const { actions, services, tapField } = await openTextEditing(WATER_CYCLE);
    tapField(CLOUDS_FIELD_INDEX);

    await actions.selectNextAnswer();

    expect(await readLastUtterance(services)).toBeUndefined();
  });

  test('Question names the row and column of a table cell', async () => {
    const { actions, services, tapField } = await openTextEditing(readSampleContent('spanish-nouns'));
    tapField(3);

    actions.speakQuestion();

    expect(await readLastUtterance(services)).toMatch(/^casa, Plural/);
  });

  test('Question lists all options of a multiple-choice question', async () => {
    const { actions, services, tapField } = await openTextEditing(PLANT_QUIZ);
    tapField(SUNLIGHT_FIELD_INDEX);

    actions.speakQuestion();

    expect(await readLastUtterance(services)).toMatch(/need to grow well\? Sunlight, Water, Plastic$/);
  });

  test('My answer lists the ticked options', async () => {
    const { actions, services, tapField } = await openTextEditing(PLANT_QUIZ);
    tapField(SUNLIGHT_FIELD_INDEX);

    actions.speakAnswer();

    expect(await readLastUtterance(services)).toMatch(/need to grow well\? Sunlight$/);
  });
});
