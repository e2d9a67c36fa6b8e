import { UnreadableValueError } from '../../../src/persistence/storedValue';
import { readSnapshot } from '../../support/storage/librarySnapshot';
import { launchSession, type Session } from '../../support/storage/testDevice';

async function createLibrary() {
  const session = await launchSession();
  const folder = await session.getLibrary().createFolder('Math');
  const worksheet = await session.createItem('Fractions', ['fractions'], folder.id);
  const group = await session.createItem('Reading', ['page 1', 'page 2']);
  await session.saveAnswer(worksheet.id, '3/4');
  return { ...session, folder, worksheet, group };
}

test('reads neither content nor search text', async () => {
  const { device, keyValueStorage } = await createLibrary();
  const spies = [jest.spyOn(keyValueStorage, 'getItem'), jest.spyOn(keyValueStorage, 'multiGet')];

  await launchSession(device);

  const readKinds = spies.flatMap((spy) => spy.mock.calls.flat(2)).map((key) => key.split(':')[0]);
  expect(new Set(readKinds)).toEqual(new Set(['settings', 'folder', 'group', 'worksheet']));
});

test('loads on a retry after a read failure', async () => {
  const { device, keyValueStorage } = await createLibrary();
  keyValueStorage.setFault('readError');
  const { getLibrary } = await launchSession(device);
  expect(getLibrary().loadStatus).toBe('failed');
  keyValueStorage.setFault(null);

  await getLibrary().loadLibrary();

  expect(getLibrary()).toMatchObject({ loadStatus: 'loaded', items: { length: 2 } });
});

test('loses nothing when the document directory has moved', async () => {
  const session = await createLibrary();
  const expectedSnapshot = await readSnapshot(session);

  session.fileStorage.moveDocumentDirectory('file:///new-container/');

  expect(await readSnapshot(await launchSession(session.device))).toEqual(expectedSnapshot);
});

test('keeps the answers of a worksheet whose image is missing', async () => {
  const { device, fileStorage, worksheet } = await createLibrary();

  fileStorage.files.delete(worksheet.pages[0].imageUri);

  expect(await (await launchSession(device)).readAnswers(worksheet.id)).toEqual(['3/4']);
});

test('deletes the temporary files of an earlier launch', async () => {
  const { device, fileStorage } = await createLibrary();
  await fileStorage.writeBytes({ directory: 'temporary', fileName: 'Fractions.pdf' }, new Uint8Array(1));
  fileStorage.expireCacheFiles();

  await launchSession(device);

  expect(await fileStorage.listFiles('temporary')).toEqual([]);
});

describe('an image without a record', () => {
  test('is recovered into Unfiled after the database was emptied', async () => {
    const { device, keyValueStorage } = await createLibrary();
    keyValueStorage.values.clear();

    const { items } = await readSnapshot(await launchSession(device));

    expect(items).toMatchObject(
      ['fractions', 'page 1', 'page 2'].map((imageLabel) => ({ folderName: null, pages: [{ imageLabel }] })),
    );
  });

  test('gets its answers back when they are still stored', async () => {
    const { device, keyValueStorage, worksheet } = await createLibrary();
    keyValueStorage.values.delete(`worksheet:${worksheet.id}`);

    const { items } = await readSnapshot(await launchSession(device));

    expect(items[1]).toMatchObject({ title: 'Recovered worksheet', pages: [{ answers: ['3/4'] }] });
  });

  test('rejoins the group that started from it', async () => {
    const session = await createLibrary();
    const expectedSnapshot = await readSnapshot(session);
    session.keyValueStorage.values.delete(`worksheet:${session.group.id}`);

    expect(await readSnapshot(await launchSession(session.device))).toEqual(expectedSnapshot);
  });
});

test('never applies a pending deletion that it could not read at an earlier launch', async () => {
  const { device, keyValueStorage, worksheet } = await createLibrary();
  const entry = { schemaVersion: 1, folderIds: [], groupIds: [], worksheetIds: [worksheet.id] };
  keyValueStorage.values.set('pendingDeletions:1', JSON.stringify(entry));
  keyValueStorage.unreadableKeys.add('pendingDeletions:1');
  await launchSession(device);
  keyValueStorage.unreadableKeys.clear();

  expect((await launchSession(device)).getTitles()).toContain('Fractions');
});

const DAMAGES: Record<string, (storage: Session['keyValueStorage'], key: string) => unknown> = {
  truncated: ({ values }, key) => values.set(key, values.get(key)!.slice(0, -5)),
  'from a newer version': ({ values }, key) => values.set(key, values.get(key)!.replace(':1,', ':2,')),
  'rejected by the database': ({ unreadableKeys }, key) => unreadableKeys.add(key),
};

describe.each(Object.entries(DAMAGES))('a value that is %s', (_name, damageValue) => {
  async function launchWithDamage(kind: 'worksheet' | 'content' | 'folder' | 'group') {
    const { device, folder, worksheet, group } = await createLibrary();
    const { id } = { worksheet, content: worksheet, folder, group }[kind];
    const key = `${kind}:${id}`;
    damageValue(device.keyValueStorage, key);
    const damagedValue = device.keyValueStorage.values.get(key);
    const isValueUnchanged = () => device.keyValueStorage.values.get(key) === damagedValue;
    return { ...(await launchSession(device)), id, isValueUnchanged };
  }

  test('shows its worksheet as unreadable and leaves the others', async () => {
    const { getTitles } = await launchWithDamage('worksheet');

    expect(getTitles().sort()).toEqual(['Reading', 'Unreadable worksheet']);
  });

  test('is not overwritten by a rename of its worksheet', async () => {
    const { id, getLibrary, isValueUnchanged } = await launchWithDamage('worksheet');

    await expect(getLibrary().renameItem(id, 'New')).rejects.toThrow(UnreadableValueError);
    expect(isValueUnchanged()).toBe(true);
  });

  test('can be deleted with its worksheet', async () => {
    const { id, getLibrary, device } = await launchWithDamage('worksheet');

    await getLibrary().deleteItem(id);

    expect((await launchSession(device)).getTitles()).toEqual(['Reading']);
  });

  test.each(['worksheet', 'content'] as const)(
    'keeps the Editor from opening when it is the %s',
    async (kind) => {
      const { id, getContents } = await launchWithDamage(kind);

      await expect(getContents().openContent(id)).rejects.toThrow();
    },
  );

  test('is not overwritten by a recognition result', async () => {
    const { id, getContents, isValueUnchanged } = await launchWithDamage('content');

    await expect(getContents().updateContent(id, (content) => ({ ...content }))).rejects.toThrow();
    expect(isValueUnchanged()).toBe(true);
  });

  test("keeps a folder's worksheets together", async () => {
    const { items } = await readSnapshot(await launchWithDamage('folder'));

    expect(items[0]).toMatchObject({ title: 'Fractions', folderName: 'Recovered folder' });
  });

  test('is not overwritten by a rename of its folder', async () => {
    const { id, getLibrary, isValueUnchanged } = await launchWithDamage('folder');

    await expect(getLibrary().updateFolder(id, { name: 'New' })).rejects.toThrow(UnreadableValueError);
    expect(isValueUnchanged()).toBe(true);
  });

  test("shows a group's pages as separate worksheets", async () => {
    const { getTitles } = await launchWithDamage('group');

    expect(getTitles().sort()).toEqual(['Fractions', 'Reading', 'Reading']);
  });

  test('is not overwritten by adding a page to its group', async () => {
    const { id, getLibrary, stagePage, isValueUnchanged } = await launchWithDamage('group');

    await expect(getLibrary().appendPages(id, [stagePage('page 3')])).rejects.toThrow(UnreadableValueError);
    expect(isValueUnchanged()).toBe(true);
  });
});
