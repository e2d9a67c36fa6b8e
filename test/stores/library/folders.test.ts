import { FOLDER_COLOR_KEYS } from '../../../src/domain/library/types';
import { findInconsistencies } from '../../support/storage/librarySnapshot';
import { launchSession } from '../../support/storage/testDevice';

test('assigns the folder colours in turn', async () => {
  const { getLibrary } = await launchSession();

  const folders = await Promise.all([...'abcdefg'].map((name) => getLibrary().createFolder(name)));

  expect(folders.map((folder) => folder.color)).toEqual([...FOLDER_COLOR_KEYS, FOLDER_COLOR_KEYS[0]]);
});

test('gives a duplicate folder name a suffix', async () => {
  const { getLibrary } = await launchSession();
  await getLibrary().createFolder('Math');

  expect(await getLibrary().createFolder(' math ')).toMatchObject({ name: 'math (2)' });
});

test('rejects a blank folder name', async () => {
  const { getLibrary } = await launchSession();

  await expect(getLibrary().createFolder('  ')).rejects.toThrow('name must not be blank');
});

test('changes the case of a folder name without adding a suffix', async () => {
  const { getLibrary, device } = await launchSession();
  const folder = await getLibrary().createFolder('math');

  await getLibrary().updateFolder(folder.id, { name: 'Math' });

  expect((await launchSession(device)).getLibrary().folders).toMatchObject([{ name: 'Math' }]);
});

test('sorts folders by name, with numbers in numeric order', async () => {
  const { getLibrary } = await launchSession();

  await Promise.all(['Unit 10', 'art', 'Unit 2'].map((name) => getLibrary().createFolder(name)));

  expect(getLibrary().folders.map((folder) => folder.name)).toEqual(['art', 'Unit 2', 'Unit 10']);
});

test('deletes a folder with its worksheets on a full disk', async () => {
  const session = await launchSession();
  const folder = await session.getLibrary().createFolder('Math');
  await session.createItem('Fractions', ['page 1', 'page 2'], folder.id);
  await session.createItem('Spelling');
  session.keyValueStorage.setFault('full');
  session.fileStorage.setFault('full');

  await session.getLibrary().deleteFolder(folder.id);

  expect((await launchSession(session.device)).getTitles()).toEqual(['Spelling']);
  expect(findInconsistencies(session)).toEqual([]);
});
