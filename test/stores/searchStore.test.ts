import { EMPTY_CONTENT } from '../../src/domain/content/types';
import { INDEX_BATCH_SIZE, type SearchStore } from '../../src/stores/searchStore';
import { createTestItem, readSampleContent } from '../support/createTestItem';
import { createTestStores } from '../support/createTestStores';
import { buildTextBox } from '../support/textFixtures';

async function createStoresWithItem() {
  const stores = createTestStores();
  const item = await createTestItem(stores.services, {
    title: 'Homework',
    contents: [{}, readSampleContent('water-cycle')],
  });
  await stores.libraryStore.getState().loadLibrary();
  return { ...stores, item };
}

async function searchTitles(searchStore: SearchStore, query: string) {
  await searchStore.getState().refreshIndex();
  const entries = searchStore.getState().searchIndex.findEntries(query);
  return entries.map((entry) => entry.item.title);
}

test('finds an item by the recognised text of a later page', async () => {
  const { searchStore } = await createStoresWithItem();

  expect(await searchTitles(searchStore, 'vapour')).toEqual(['Homework']);
});

test('reads only the search text records', async () => {
  const { searchStore, services, item } = await createStoresWithItem();
  const multiGet = jest.spyOn(services.keyValueStorage, 'multiGet');
  const getItem = jest.spyOn(services.keyValueStorage, 'getItem');

  await searchStore.getState().refreshIndex();

  const readKeys = [...multiGet.mock.calls, ...getItem.mock.calls].flat(2);
  expect(readKeys).toEqual(item.pages.map((page) => `searchText:${page.id}`));
});

test('does not read an unchanged item again', async () => {
  const { searchStore, services } = await createStoresWithItem();
  await searchStore.getState().refreshIndex();
  const multiGet = jest.spyOn(services.keyValueStorage, 'multiGet');

  await searchStore.getState().refreshIndex();

  expect(multiGet).not.toHaveBeenCalled();
});

test('finds an answer that was typed after the index was built', async () => {
  const { searchStore, contentStore, item } = await createStoresWithItem();
  await searchStore.getState().refreshIndex();
  const worksheetId = item.pages[0].id;

  await contentStore.getState().updateContent(worksheetId, () => ({
    ...EMPTY_CONTENT,
    textBoxes: [buildTextBox({ text: 'Sublimation' })],
  }));

  expect(await searchTitles(searchStore, 'sublimation')).toEqual(['Homework']);
});

test('no longer finds a deleted item', async () => {
  const { searchStore, libraryStore, item } = await createStoresWithItem();
  await searchStore.getState().refreshIndex();

  await libraryStore.getState().deleteItem(item.id);

  expect(await searchTitles(searchStore, 'homework')).toEqual([]);
});

test('publishes the matches of each batch while it indexes a large library', async () => {
  const { searchStore, libraryStore, services } = createTestStores();
  await Promise.all(Array.from({ length: INDEX_BATCH_SIZE + 1 }, () => createTestItem(services)));
  await libraryStore.getState().loadLibrary();
  const matchCounts: number[] = [];
  searchStore.subscribe(({ searchIndex }) => matchCounts.push(searchIndex.findEntries('homework').length));

  await searchStore.getState().refreshIndex();

  expect(matchCounts).toEqual([0, INDEX_BATCH_SIZE, INDEX_BATCH_SIZE + 1]);
});

test('lets a pending timer run before indexing finishes', async () => {
  const { searchStore } = await createStoresWithItem();
  const timerCallback = jest.fn();
  setTimeout(timerCallback, 0);

  await searchStore.getState().refreshIndex();

  expect(timerCallback).toHaveBeenCalled();
});

test('finds an item by its title when its text cannot be read', async () => {
  const { searchStore, services } = await createStoresWithItem();
  services.keyValueStorage.setFault('readError');

  expect(await searchTitles(searchStore, 'homework')).toEqual(['Homework']);
});
