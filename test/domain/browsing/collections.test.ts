import {
  buildCollections,
  getLastUpdateTime,
  listExportPages,
} from '../../../src/domain/browsing/collections';
import type { Folder } from '../../../src/domain/library/types';
import { buildLibraryItem } from '../../support/buildLibraryItem';

const FOLDER: Folder = { id: 'folder-1', name: 'Math', color: 'teal', createdAt: 100, updatedAt: 200 };

test.each([
  [300, 300],
  [150, 200],
])('a folder updated at 200 with an item updated at %d was last updated at %d', (updatedAt, expectedTime) => {
  const { folders } = buildCollections([FOLDER], [buildLibraryItem({ folderId: FOLDER.id, updatedAt })]);

  expect(getLastUpdateTime(folders[0])).toBe(expectedTime);
});

test('exports items oldest first, each with its pages in order', () => {
  const newerItem = buildLibraryItem({ id: 'newer', createdAt: 2 });
  const olderItem = buildLibraryItem({ id: 'older-1', createdAt: 1 }, { id: 'older-2', createdAt: 3 });

  const pages = listExportPages(buildCollections([], [newerItem, olderItem]).all);

  expect(pages.map((page) => page.id)).toEqual(['older-1', 'older-2', 'newer']);
});

test('leaves an unreadable item out of the export', () => {
  const items = [buildLibraryItem({ id: 'damaged', isUnreadable: true }), buildLibraryItem({ id: 'intact' })];

  expect(listExportPages(buildCollections([], items).all).map((page) => page.id)).toEqual(['intact']);
});
