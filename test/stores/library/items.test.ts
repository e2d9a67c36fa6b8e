import type { AnswerField } from '../../../src/domain/content/types';
import { MAX_WORKSHEET_COUNT } from '../../../src/domain/library/limits';
import { hasDefaultTitle } from '../../../src/domain/library/names';
import { StorageFullError } from '../../../src/services/storageFullError';
import { describeSaveError } from '../../../src/stores/describeSaveError';
import { generateContent } from '../../support/storage/generateContent';
import { replicateWorksheet } from '../../support/storage/replicateWorksheet';
import { launchSession } from '../../support/storage/testDevice';

const CHECKBOX: AnswerField = {
  id: 'field-0',
  kind: 'checkbox',
  x: 10,
  y: 10,
  w: 30,
  h: 30,
  isChecked: true,
};

describe('creating', () => {
  test.each([undefined, '  '])('uses the default title when the title is %p', async (title) => {
    const { getLibrary, stagePage } = await launchSession();

    const item = await getLibrary().createItem({ folderId: null, pages: [stagePage('page')], title });

    expect(hasDefaultTitle(item)).toBe(true);
  });

  test('leaves no file in the cache', async () => {
    const { createItem, fileStorage } = await launchSession();

    const { pages } = await createItem('Fractions');

    expect([...fileStorage.files.keys()]).toEqual([pages[0].imageUri, pages[0].thumbnailUri]);
  });

  test('can be retried with the same staged pages after the disk was full', async () => {
    const { getLibrary, stagePage, fileStorage, readImageLabel } = await launchSession();
    const newItem = { folderId: null, pages: [stagePage('page')] };
    fileStorage.setFault('full');
    await expect(getLibrary().createItem(newItem)).rejects.toThrow(StorageFullError);
    fileStorage.setFault(null);

    await getLibrary().createItem(newItem);

    expect(getLibrary().items.map((item) => readImageLabel(item.pages[0].imageUri))).toEqual(['page']);
  });

  test("makes a PDF page's own text searchable", async () => {
    const { getLibrary, getContents, stagePage } = await launchSession();
    const word = { text: 'Evaporation', x: 10, y: 10, w: 200, h: 30 };
    const page = {
      ...stagePage('page'),
      recognizedBlocks: [{ ...word, lines: [{ ...word, words: [word] }] }],
    };

    const { id } = await getLibrary().createItem({ folderId: null, pages: [page] });

    expect(await getContents().readSearchTexts([id])).toEqual(new Map([[id, 'Evaporation']]));
  });

  test('accepts page 5,000 and refuses the next', async () => {
    const firstSession = await launchSession();
    replicateWorksheet(
      firstSession.device,
      (await firstSession.createItem('Fractions')).id,
      MAX_WORKSHEET_COUNT - 2,
    );
    const { createItem, getLibrary } = await launchSession(firstSession.device);

    await createItem('Last');
    const message = await createItem('One too many').catch(describeSaveError);

    expect(message.title).toBe('Your library is full');
    expect(getLibrary().items).toHaveLength(MAX_WORKSHEET_COUNT);
  });
});

describe('duplicating', () => {
  async function duplicateAnsweredWorksheet(includeAnswers: boolean) {
    const session = await launchSession();
    const { id } = await session.createItem('Fractions');
    await session.getContents().updateContent(id, () => ({
      ...generateContent(id, { wordCount: 1, strokeCount: 1 }),
      answerFields: [CHECKBOX],
    }));
    await session.saveAnswer(id, '3/4');
    const copy = await session.getLibrary().duplicateItem(id, { includeAnswers });
    return { session, originalId: id, copy, content: await session.getContents().readContent(copy.id) };
  }

  test('with answers copies text boxes, strokes and ticks', async () => {
    const { copy, content } = await duplicateAnsweredWorksheet(true);

    expect(content).toMatchObject({
      textBoxes: [{ text: '3/4', worksheetId: copy.id }],
      strokes: [{ worksheetId: copy.id }],
      answerFields: [{ isChecked: true }],
    });
  });

  test('without answers keeps only the recognised text and the blanks', async () => {
    const { content } = await duplicateAnsweredWorksheet(false);

    expect(content).toMatchObject({ textBoxes: [], strokes: [], answerFields: [{ isChecked: false }] });
    expect(content.textBlocks).toHaveLength(3);
  });

  test('adds a suffix to the title of the copy', async () => {
    const { copy } = await duplicateAnsweredWorksheet(true);

    expect(copy.title).toBe('Fractions (2)');
  });

  test('gives a copy that outlives the original', async () => {
    const { session, originalId, copy } = await duplicateAnsweredWorksheet(true);

    await session.getLibrary().deleteItem(originalId);

    expect(session.getTitles()).toEqual([copy.title]);
    expect(session.readImageLabel(copy.pages[0].imageUri)).toBe('Fractions');
  });

  test('queues recognition for the copy of a page that is being recognised', async () => {
    const { createItem, getLibrary } = await launchSession();
    const { id } = await createItem('Fractions');
    await getLibrary().updateWorksheet(id, { ocrStatus: 'running' });

    const copy = await getLibrary().duplicateItem(id, { includeAnswers: true });

    expect(copy.pages[0].ocrStatus).toBe('pending');
  });
});

describe('deleting', () => {
  test('removes the record when its file cannot be removed, and the file at the next launch', async () => {
    const { createItem, getLibrary, fileStorage, device } = await launchSession();
    const { id } = await createItem('Fractions');
    fileStorage.setFault('deleteError');

    await getLibrary().deleteItem(id);
    expect((await launchSession(device)).getTitles()).toEqual([]);
    fileStorage.setFault(null);
    await launchSession(device);

    expect(fileStorage.files.size).toBe(0);
  });

  test("keeps a group's id when its first page is deleted", async () => {
    const { createItem, getLibrary, device } = await launchSession();
    const { id, pages } = await createItem('Fractions', ['page 1', 'page 2']);

    await getLibrary().deletePage(id, pages[0].id);

    expect((await launchSession(device)).getLibrary().items).toMatchObject([
      { id, pages: [{ id: pages[1].id }] },
    ]);
  });
});

describe('ordering', () => {
  beforeAll(() => jest.useFakeTimers());
  afterAll(() => jest.useRealTimers());

  test('moves an edited worksheet to the top and keeps the identity of the others', async () => {
    const { createItem, saveAnswer, getLibrary } = await launchSession();
    const olderItem = await createItem('Older');
    const newerItem = await createItem('Newer');

    await saveAnswer(olderItem.id, '3/4');

    expect(getLibrary().items[1]).toBe(newerItem);
  });

  test('does not move a worksheet when its recognition finishes', async () => {
    const { createItem, getContents, getTitles } = await launchSession();
    const { id } = await createItem('Older');
    await createItem('Newer');

    await getContents().updateContent(id, () => generateContent(id, { wordCount: 1, strokeCount: 0 }));

    expect(getTitles()).toEqual(['Newer', 'Older']);
  });

  test('dates an edit after the previous one when the clock has been set back', async () => {
    const { createItem, saveAnswer, getLibrary } = await launchSession();
    const item = await createItem('Fractions');
    jest.setSystemTime(item.updatedAt - 60_000);

    await saveAnswer(item.id, '3/4');

    expect(getLibrary().items[0].updatedAt).toBeGreaterThan(item.updatedAt);
  });
});
