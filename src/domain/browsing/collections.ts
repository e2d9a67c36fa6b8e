import type { Folder, LibraryItem, Worksheet } from '../library/types';
import { isReadableItem } from './getItemStatus';

export const ALL_COLLECTION_ID = 'all';
const UNFILED_COLLECTION_ID = 'unfiled';

/** An entry of the folder list: All worksheets, Unfiled or a Folder. */
export interface Collection {
  id: string;
  name: string;
  folder: Folder | null;
  /** Newest first. */
  items: LibraryItem[];
}

export interface FolderCollection extends Collection {
  folder: Folder;
}

export interface Collections {
  all: Collection;
  unfiled: Collection;
  folders: FolderCollection[];
}

/** Keeps the order of `folders` and `items`.  */
export function buildCollections(folders: Folder[], items: LibraryItem[]): Collections {
  const unfiled: Collection = { id: UNFILED_COLLECTION_ID, name: 'Unfiled', folder: null, items: [] };
  const collectionsByFolderId = new Map<string | null, FolderCollection>(
    folders.map((folder) => [folder.id, { id: folder.id, name: folder.name, folder, items: [] }]),
  );
  for (const item of items) {
    (collectionsByFolderId.get(item.folderId) ?? unfiled).items.push(item);
  }
  return {
    all: { id: ALL_COLLECTION_ID, name: 'All worksheets', folder: null, items },
    unfiled,
    folders: [...collectionsByFolderId.values()],
  };
}

export function findCollection(
  collections: Collections,
  collectionId: string | null,
): Collection | undefined {
  return [collections.all, collections.unfiled, ...collections.folders].find(({ id }) => id === collectionId);
}

export function isFolderCollection(collection: Collection): collection is FolderCollection {
  return collection.folder !== null;
}

/** Returns the time of the latest change to the folder or its items, or null when there is neither. */
export function getLastUpdateTime({ folder, items }: Collection): number | null {
  if (items.length === 0) {
    return folder?.updatedAt ?? null;
  }
  return Math.max(items[0].updatedAt, folder?.updatedAt ?? 0);
}

/** Returns the readable items' pages in creation order, so that an edit does not reorder the PDF. */
export function listExportPages(collection: Collection): Worksheet[] {
  return collection.items
    .filter(isReadableItem)
    .sort((first, second) => first.createdAt - second.createdAt)
    .flatMap((item) => item.pages);
}
