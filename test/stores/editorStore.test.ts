import type { AnswerField, TextBox, WorksheetContent } from '../../src/domain/content/types';
import type { ContentUpdate } from '../../src/stores/contentStore';
import { getCurrentHistory } from '../../src/stores/editorStore';
import { createTestItem, readSampleContent } from '../support/createTestItem';
import { createTestStores } from '../support/createTestStores';
import { buildPenStroke } from '../support/strokeFixtures';

const CHECKBOX: AnswerField = { id: 'field-0', kind: 'checkbox', x: 10, y: 10, w: 30, h: 30 };
const TEXT_BOX: TextBox = {
  id: 'box-1',
  worksheetId: 'worksheet-1',
  x: 0,
  y: 0,
  width: 200,
  text: 'sun',
  fontSize: 15,
  color: 'blue',
  z: 0,
};

const addStroke: ContentUpdate = (content) => ({
  ...content,
  strokes: [...content.strokes, buildPenStroke([[1, 1]], content.strokes.length)],
});

function replaceContent(changes: Partial<WorksheetContent>): ContentUpdate {
  return (content) => ({ ...content, ...changes });
}

async function openItem(contents: Partial<WorksheetContent>[] = [{}]) {
  const stores = createTestStores();
  const { editorStore, contentStore, libraryStore } = stores;
  const item = await createTestItem(stores.services, { contents });
  await libraryStore.getState().loadLibrary();
  await editorStore.getState().openItem(item.id);
  return {
    ...stores,
    ...editorStore.getState(),
    pageIds: item.pages.map((page) => page.id),
    getContent: () => contentStore.getState().openContents[editorStore.getState().worksheetId!]!,
    getUndoStepCount: () => getCurrentHistory(editorStore.getState()).undoStack.length,
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('history', () => {
  test('undoes the last 50 of 60 edits', async () => {
    const { applyEdit, undoEdit, getContent } = await openItem();
    for (let editCount = 0; editCount < 60; editCount++) {
      applyEdit(addStroke);
    }

    for (let undoCount = 0; undoCount < 60; undoCount++) {
      undoEdit();
    }

    expect(getContent().strokes).toHaveLength(10);
  });

  test('redoes an undone edit', async () => {
    const { applyEdit, undoEdit, redoEdit, getContent } = await openItem();
    applyEdit(addStroke);
    undoEdit();

    redoEdit();

    expect(getContent().strokes).toHaveLength(1);
  });

  test('discards the redo steps after a new edit', async () => {
    const { applyEdit, undoEdit, redoEdit, getContent } = await openItem();
    applyEdit(addStroke);
    undoEdit();
    applyEdit(replaceContent({ textBoxes: [TEXT_BOX] }));

    redoEdit();

    expect(getContent().strokes).toEqual([]);
  });

  test('undoes consecutive edits with one coalescingKey together', async () => {
    const { applyEdit, undoEdit, getContent } = await openItem();
    applyEdit(addStroke, 'first');
    applyEdit(addStroke, 'second');
    applyEdit(addStroke, 'second');

    undoEdit();

    expect(getContent().strokes).toHaveLength(1);
  });

  test('records no step for edits that cancel out', async () => {
    const { applyEdit, getUndoStepCount } = await openItem();

    applyEdit(replaceContent({ textBoxes: [TEXT_BOX] }), 'typing');
    applyEdit(replaceContent({ textBoxes: [] }), 'typing');

    expect(getUndoStepCount()).toBe(0);
  });

  test('keeps the redo steps after edits that cancel out', async () => {
    const { applyEdit, undoEdit, redoEdit, getContent } = await openItem();
    applyEdit(addStroke);
    undoEdit();
    applyEdit(replaceContent({ textBoxes: [TEXT_BOX] }), 'typing');
    applyEdit(replaceContent({ textBoxes: [] }), 'typing');

    redoEdit();

    expect(getContent().strokes).toHaveLength(1);
  });

  test.each(['isChecked', 'isDismissed'] as const)('undoes %s of a field', async (flagName) => {
    const { applyEdit, undoEdit, getContent } = await openItem([{ answerFields: [CHECKBOX] }]);
    applyEdit(replaceContent({ answerFields: [{ ...CHECKBOX, [flagName]: true }] }));

    undoEdit();

    expect(getContent().answerFields).toEqual([CHECKBOX]);
  });

  test('keeps a recognition result that arrived after the undone edit', async () => {
    const { applyEdit, undoEdit, getContent, contentStore, pageIds } = await openItem();
    const { textBlocks, answerFields } = readSampleContent('water-cycle');
    applyEdit(addStroke);
    await contentStore.getState().updateContent(pageIds[0], replaceContent({ textBlocks, answerFields }));

    undoEdit();

    expect(getContent()).toEqual({ textBlocks, answerFields, textBoxes: [], strokes: [] });
  });

  test('keeps a separate history for each page', async () => {
    const { applyEdit, undoEdit, selectPage, contentStore, pageIds } = await openItem([{}, {}]);
    applyEdit(addStroke);
    await selectPage(pageIds[1]);
    applyEdit(addStroke);
    await selectPage(pageIds[0]);

    undoEdit();

    expect(pageIds.map((id) => contentStore.getState().openContents[id]!.strokes.length)).toEqual([0, 1]);
  });
});

describe('deleteCurrentPage', () => {
  test.each([
    { deletedIndex: 0, expectedIndex: 1 },
    { deletedIndex: 2, expectedIndex: 1 },
  ])(
    'selects the page at $expectedIndex after deleting the one at $deletedIndex',
    async ({ deletedIndex, expectedIndex }) => {
      const { selectPage, deleteCurrentPage, editorStore, pageIds } = await openItem([{}, {}, {}]);
      await selectPage(pageIds[deletedIndex]);

      await deleteCurrentPage();

      expect(editorStore.getState().worksheetId).toBe(pageIds[expectedIndex]);
    },
  );
});

describe('closeItem', () => {
  test('releases the content and the histories', async () => {
    const { applyEdit, closeItem, editorStore, contentStore } = await openItem();
    applyEdit(addStroke);

    await closeItem();

    expect(editorStore.getState().histories).toEqual({});
    expect(contentStore.getState().openContents).toEqual({});
  });

  test('releases a page that was still loading', async () => {
    const { selectPage, closeItem, editorStore, contentStore, pageIds } = await openItem([{}, {}]);

    await Promise.all([selectPage(pageIds[1]), closeItem()]);

    expect(editorStore.getState().worksheetId).toBeNull();
    expect(contentStore.getState().openContents).toEqual({});
  });
});
