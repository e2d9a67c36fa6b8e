import { MAX_VALUE_BYTE_COUNT } from '../../src/domain/library/limits';
import { AUTOSAVE_DELAY_MS, AUTOSAVE_RETRY_DELAY_MS } from '../../src/persistence/autosaveTimer';
import { generateContent } from '../support/storage/generateContent';
import { appendStroke, appendTextBox, cloneDevice, launchSession } from '../support/storage/testDevice';

async function openWorksheet() {
  const session = await launchSession();
  const { id } = await session.createItem('Fractions');
  await session.getContents().openContent(id);

  /** Returns what a launch would find if the app were killed now. */
  async function readStoredContent() {
    return (await launchSession(cloneDevice(session.device))).getContents().readContent(id);
  }

  function applyRecognitionResult() {
    const { textBlocks } = generateContent(id, { wordCount: 1, strokeCount: 0 });
    return session.getContents().updateContent(id, (content) => ({ ...content, textBlocks }));
  }

  const readStoredAnswers = async () => (await readStoredContent()).textBoxes.map((textBox) => textBox.text);
  return { ...session, id, readStoredContent, readStoredAnswers, applyRecognitionResult };
}

beforeEach(() => jest.useFakeTimers());

describe('autosave', () => {
  test('saves 1 s after the last change', async () => {
    const { id, typeAnswer, readStoredAnswers } = await openWorksheet();
    await typeAnswer(id, 'first');
    await jest.advanceTimersByTimeAsync(500);
    await typeAnswer(id, 'second');

    await jest.advanceTimersByTimeAsync(999);
    expect(await readStoredAnswers()).toEqual([]);
    await jest.advanceTimersByTimeAsync(1);
    expect(await readStoredAnswers()).toEqual(['first', 'second']);
  });

  test('loses at most 3 s when the app is killed during a minute of drawing', async () => {
    const strokeIntervalMs = 250;
    const { id, getContents, readStoredContent } = await openWorksheet();

    for (let strokeCount = 1; strokeCount * strokeIntervalMs <= 60_000; strokeCount += 1) {
      getContents().editContent(id, (content) => appendStroke(content, id, [[strokeCount, 10]]));
      await jest.advanceTimersByTimeAsync(strokeIntervalMs);
      const lostStrokeCount = strokeCount - (await readStoredContent()).strokes.length;
      expect(lostStrokeCount * strokeIntervalMs).toBeLessThanOrEqual(3000);
    }
  });

  test.each(['flushEdits', 'closeContents'] as const)(
    '%s saves an edit made 100 ms earlier',
    async (actionName) => {
      const { id, typeAnswer, getContents, readStoredAnswers } = await openWorksheet();
      await typeAnswer(id, '3/4');
      await jest.advanceTimersByTimeAsync(100);

      await getContents()[actionName]();

      expect(await readStoredAnswers()).toEqual(['3/4']);
    },
  );

  test('writes only the content and record of the worksheet that was drawn on', async () => {
    const { id, createItem, getContents, keyValueStorage } = await openWorksheet();
    await getContents().openContent((await createItem('Spelling')).id);
    const setItem = jest.spyOn(keyValueStorage, 'setItem');

    getContents().editContent(id, (content) => appendStroke(content, id, [[10, 10]]));
    await jest.advanceTimersByTimeAsync(AUTOSAVE_DELAY_MS);

    expect(setItem.mock.calls.map(([key]) => key)).toEqual([`content:${id}`, `worksheet:${id}`]);
  });

  test('saves an edit that is made while a save is in progress', async () => {
    const { id, typeAnswer, getContents, keyValueStorage, readStoredAnswers } = await openWorksheet();
    await typeAnswer(id, 'first');
    jest.spyOn(keyValueStorage, 'setItem').mockImplementationOnce(async (key, value) => {
      getContents().editContent(id, (content) => appendTextBox(content, id, 'second'));
      keyValueStorage.values.set(key, value);
    });

    await getContents().closeContents();
    await jest.advanceTimersByTimeAsync(AUTOSAVE_DELAY_MS);

    expect(await readStoredAnswers()).toEqual(['first', 'second']);
  });

  test('releases saved content on closing', async () => {
    const { id, saveAnswer, getContents } = await openWorksheet();

    await saveAnswer(id, '3/4');

    expect(getContents().openContents).toEqual({});
  });
});

describe.each([
  { fault: 'full', saveStatus: 'storageFull', title: 'Not enough space' },
  { fault: 'writeError', saveStatus: 'failed', title: "Couldn't save" },
] as const)('with the storage fault $fault', ({ fault, saveStatus, title }) => {
  async function failToSaveAnswer() {
    const session = await openWorksheet();
    session.keyValueStorage.setFault(fault);
    await session.saveAnswer(session.id, '3/4');
    return session;
  }

  test('reports the failure once, however often the save is retried', async () => {
    const { getContents, toasts } = await failToSaveAnswer();

    await jest.advanceTimersByTimeAsync(5 * AUTOSAVE_RETRY_DELAY_MS);

    expect(getContents().saveStatus).toBe(saveStatus);
    expect(toasts).toMatchObject([{ title }]);
  });

  test('keeps the edit available for export', async () => {
    const { id, readAnswers } = await failToSaveAnswer();

    expect(await readAnswers(id)).toEqual(['3/4']);
  });

  test('saves by itself once writing works again', async () => {
    const { getContents, keyValueStorage, readStoredAnswers } = await failToSaveAnswer();
    keyValueStorage.setFault(null);

    await jest.advanceTimersByTimeAsync(AUTOSAVE_RETRY_DELAY_MS);

    expect(getContents().saveStatus).toBe('saved');
    expect(await readStoredAnswers()).toEqual(['3/4']);
  });
});

test('refuses an edit beyond the value limit at once and keeps the earlier work', async () => {
  const { id, typeAnswer, getContents, toasts, readStoredAnswers } = await openWorksheet();
  await typeAnswer(id, '3/4');

  const isApplied = getContents().editContent(id, (content) =>
    appendTextBox(content, id, 'a'.repeat(MAX_VALUE_BYTE_COUNT)),
  );

  expect(isApplied).toBe(false);
  expect(toasts).toMatchObject([{ title: 'This page is full' }]);
  await getContents().flushEdits();
  expect(await readStoredAnswers()).toEqual(['3/4']);
});

describe('a recognition result', () => {
  test('is merged with unsaved edits', async () => {
    const { id, typeAnswer, applyRecognitionResult, readStoredContent } = await openWorksheet();
    await typeAnswer(id, '3/4');

    await applyRecognitionResult();

    expect(await readStoredContent()).toMatchObject({
      textBlocks: { length: 3 },
      textBoxes: [{ text: '3/4' }],
    });
  });

  test('is in content that opens while the result is being saved', async () => {
    const { id, getContents, applyRecognitionResult } = await openWorksheet();
    await getContents().closeContents();

    await Promise.all([applyRecognitionResult(), getContents().openContent(id)]);

    expect(getContents().openContents[id]?.textBlocks).toHaveLength(3);
  });

  test('stores nothing for a deleted worksheet', async () => {
    const { id, getLibrary, keyValueStorage, applyRecognitionResult } = await openWorksheet();
    await getLibrary().deleteItem(id);

    await applyRecognitionResult();

    expect([...keyValueStorage.values.keys()]).toEqual([]);
  });
});

test('rebuilds a lost search text when its worksheet is opened', async () => {
  const { id, saveAnswer, getContents, keyValueStorage } = await openWorksheet();
  await saveAnswer(id, 'three\nquarters');
  keyValueStorage.values.delete(`searchText:${id}`);

  await getContents().openContent(id);

  expect((await getContents().readSearchTexts([id])).get(id)).toBe('three quarters');
});
