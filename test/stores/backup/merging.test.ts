import { MAX_WORKSHEET_COUNT } from '../../../src/domain/library/limits';
import { findInconsistencies, readSnapshot } from '../../support/storage/librarySnapshot';
import { replicateWorksheet } from '../../support/storage/replicateWorksheet';
import { launchSession, type Session } from '../../support/storage/testDevice';
import { createBackedUpLibrary } from './backedUpLibrary';

/** Returns the answers of each worksheet titled Fractions. */
async function readFractionsAnswers(session: Session) {
  const { items } = await readSnapshot(session);
  return items.filter((item) => item.title.startsWith('Fractions')).map((item) => item.pages[0].answers);
}

async function restoreOnNewDevice(archive: Uint8Array) {
  const session = await launchSession();
  await session.restoreArchive(archive);
  const worksheet = session.getLibrary().items.find((item) => item.title === 'Fractions')!;
  return { ...session, worksheet };
}

describe('backing up', () => {
  test('and restoring on another device gives the same library', async () => {
    const source = await createBackedUpLibrary();

    const { device } = await restoreOnNewDevice(source.archive);

    expect(await readSnapshot(await launchSession(device))).toEqual(await readSnapshot(source));
  });

  test('leaves out an unreadable page and says so', async () => {
    const source = await createBackedUpLibrary();
    source.keyValueStorage.values.set(`content:${source.worksheet.id}`, '{');

    const target = await restoreOnNewDevice(await source.createArchive());

    expect(source.getBackup().result).toMatchObject({
      kind: 'warning',
      title: 'Backup created without 1 page',
    });
    expect(target.getTitles()).toEqual(['Lectura 📖']);
  });

  test('includes the answers of a page whose image is missing', async () => {
    const source = await createBackedUpLibrary();
    source.fileStorage.files.delete(source.worksheet.pages[0].imageUri);

    const target = await restoreOnNewDevice(await source.createArchive());

    expect(await readFractionsAnswers(target)).toEqual([['¾']]);
  });

  test('on a full disk says so and leaves no partial file', async () => {
    const { fileStorage, getBackup } = await createBackedUpLibrary();
    fileStorage.setFault('full');

    await getBackup().createBackup();

    expect(getBackup().result?.title).toBe('Not enough space');
    expect(await fileStorage.listFiles('temporary')).toEqual([]);
  });

  test('and restoring never handle more than one image at a time', async () => {
    const imageByteCount = 100_000;
    const source = await launchSession();
    const target = await launchSession();
    await source.createItem('Long', Array(10).fill('x'.repeat(imageByteCount)));
    const appendBytes = jest.spyOn(source.fileStorage, 'appendBytes');
    const readByteRange = jest.spyOn(target.fileStorage, 'readByteRange');

    await target.restoreArchive(await source.createArchive());

    expect(Math.max(...appendBytes.mock.calls.map((call) => call[1].length))).toBe(imageByteCount);
    expect(Math.max(...readByteRange.mock.calls.map((call) => call[2]))).toBe(imageByteCount);
  });
});

describe('restoring', () => {
  test('a second time writes nothing', async () => {
    const { archive } = await createBackedUpLibrary();
    const target = await restoreOnNewDevice(archive);
    const setItem = jest.spyOn(target.keyValueStorage, 'setItem');

    expect(await target.restoreArchive(archive)).toMatchObject({ title: 'Already up to date' });
    expect(setItem).not.toHaveBeenCalled();
  });

  test('brings back a deleted worksheet into its renamed folder', async () => {
    const session = await createBackedUpLibrary();
    await session.getLibrary().deleteItem(session.worksheet.id);
    await session.getLibrary().updateFolder(session.folder.id, { name: 'Numeracy' });

    await session.restoreArchive(session.archive);

    expect(await readSnapshot(session)).toMatchObject({
      folderNames: ['Numeracy'],
      items: [{ title: 'Fractions', folderName: 'Numeracy' }, { title: 'Lectura 📖' }],
    });
  });

  test('uses an existing folder with the same name', async () => {
    const { archive } = await createBackedUpLibrary();
    const target = await launchSession();
    await target.getLibrary().createFolder('MATH');

    await target.restoreArchive(archive);

    expect((await readSnapshot(target)).items[0].folderName).toBe('MATH');
  });

  test('keeps newer work', async () => {
    const session = await createBackedUpLibrary();
    await session.saveAnswer(session.worksheet.id, 'newer');

    await session.restoreArchive(session.archive);

    expect(await readFractionsAnswers(session)).toEqual([['¾', 'newer']]);
  });

  test('updates a worksheet that was continued on another device', async () => {
    const home = await createBackedUpLibrary();
    const school = await restoreOnNewDevice(home.archive);
    await school.saveAnswer(school.worksheet.id, 'at school');

    await home.restoreArchive(await school.createArchive());

    expect(await readFractionsAnswers(home)).toEqual([['¾', 'at school']]);
  });

  test('keeps both versions, once, when each has answers that the other lacks', async () => {
    const home = await createBackedUpLibrary();
    const school = await restoreOnNewDevice(home.archive);
    await home.saveAnswer(home.worksheet.id, 'at home');
    await school.saveAnswer(school.worksheet.id, 'at school');
    await school.getLibrary().updateWorksheet(school.worksheet.id, { updatedAt: Date.now() + 60_000 });
    const archive = await school.createArchive();

    const { detail } = await home.restoreArchive(archive);
    await home.restoreArchive(archive);

    expect(detail).toContain('Both versions of 1 worksheet were kept');
    expect(await readFractionsAnswers(home)).toEqual([
      ['¾', 'at home'],
      ['¾', 'at school'],
    ]);
  });

  test('brings the answers from another device to a worksheet that was moved after they were typed', async () => {
    const home = await createBackedUpLibrary();
    const school = await restoreOnNewDevice(home.archive);
    await school.saveAnswer(school.worksheet.id, 'at school');
    await home.getLibrary().updateWorksheet(home.worksheet.id, { updatedAt: Date.now() + 60_000 });
    await home.getLibrary().moveItem(home.worksheet.id, null);

    await home.restoreArchive(await school.createArchive());

    expect((await readFractionsAnswers(home)).sort()).toEqual([['¾'], ['¾', 'at school']]);
  });

  test('adds an older version from another device only once', async () => {
    const home = await createBackedUpLibrary();
    const school = await restoreOnNewDevice(home.archive);
    await school.saveAnswer(school.worksheet.id, 'at school');
    await home.getLibrary().updateWorksheet(home.worksheet.id, { updatedAt: Date.now() + 60_000 });
    const archive = await school.createArchive();
    await home.restoreArchive(archive);

    expect(await home.restoreArchive(archive)).toMatchObject({ title: 'Already up to date' });
  });

  test('replaces the blank pages that were recovered from an emptied database', async () => {
    const source = await createBackedUpLibrary();
    const expectedSnapshot = await readSnapshot(source);
    source.keyValueStorage.values.clear();
    const session = await launchSession(source.device);

    await session.restoreArchive(source.archive);

    expect(await readSnapshot(session)).toEqual(expectedSnapshot);
  });

  test('brings back a missing image', async () => {
    const session = await createBackedUpLibrary();
    const expectedSnapshot = await readSnapshot(session);
    session.fileStorage.files.delete(session.worksheet.pages[0].imageUri);

    await session.restoreArchive(session.archive);

    expect(await readSnapshot(session)).toEqual(expectedSnapshot);
  });

  test('adds a readable version beside damaged content, which stays unchanged', async () => {
    const { keyValueStorage, worksheet, restoreArchive, archive } = await createBackedUpLibrary();
    keyValueStorage.values.set(`content:${worksheet.id}`, '{');

    expect(await restoreArchive(archive)).toMatchObject({ title: '1 worksheet restored' });
    expect(keyValueStorage.values.get(`content:${worksheet.id}`)).toBe('{');
  });

  test('refuses to exceed the worksheet limit', async () => {
    const { archive } = await createBackedUpLibrary();
    const { device, createItem } = await launchSession();
    replicateWorksheet(device, (await createItem('Spelling')).id, MAX_WORKSHEET_COUNT - 3);
    const session = await launchSession(device);

    expect(await session.restoreArchive(archive)).toMatchObject({ title: 'Your library is full' });
    expect(session.getLibrary().items).toHaveLength(MAX_WORKSHEET_COUNT - 2);
  });

  test('leaves nothing behind when it is cancelled before its last page', async () => {
    const { archive } = await createBackedUpLibrary();
    const session = await launchSession();
    session.backupStore.subscribe(({ progress, cancelOperation }) => {
      if (progress?.phase === 'restoring' && progress.completedCount === 2) {
        cancelOperation();
      }
    });

    await session.restoreArchive(archive);

    expect(session.toasts).toMatchObject([{ title: 'Restore cancelled' }]);
    expect([
      ...session.getTitles(),
      ...findInconsistencies(session),
      ...session.fileStorage.files.keys(),
    ]).toEqual([]);
  });
});
