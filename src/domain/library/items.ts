import type { Folder, LibraryItem, OcrStatus, Worksheet, WorksheetGroup } from './types';

type ItemProperties = Pick<LibraryItem, 'id' | 'title' | 'folderId'>;

/** Returns an item whose pages carry its title and folder. `pages` must not be empty. */
export function buildItem({ id, title, folderId }: ItemProperties, pages: Worksheet[]): LibraryItem {
  let createdAt = Infinity;
  let updatedAt = -Infinity;
  for (const page of pages) {
    createdAt = Math.min(createdAt, page.createdAt);
    updatedAt = Math.max(updatedAt, page.updatedAt);
  }
  return {
    id,
    title,
    folderId,
    pages: pages.map((page) =>
      page.title === title && page.folderId === folderId ? page : { ...page, title, folderId },
    ),
    createdAt,
    updatedAt,
  };
}

/** Puts every worksheet in exactly one item. An item whose folder does not exist is unfiled. */
export function buildItems(
  worksheets: Worksheet[],
  groups: WorksheetGroup[],
  folders: Folder[],
): LibraryItem[] {
  const ungroupedWorksheets = new Map(worksheets.map((worksheet) => [worksheet.id, worksheet]));

  function takeWorksheet(worksheetId: string): Worksheet[] {
    const worksheet = ungroupedWorksheets.get(worksheetId);
    ungroupedWorksheets.delete(worksheetId);
    return worksheet ? [worksheet] : [];
  }

  const groupItems = groups.flatMap((group) => {
    const pages = group.worksheetIds.flatMap(takeWorksheet);
    return pages.length > 0 ? [buildItem(group, pages)] : [];
  });
  const singleItems = [...ungroupedWorksheets.values()].map((worksheet) => buildItem(worksheet, [worksheet]));

  const folderIds = new Set(folders.map((folder) => folder.id));
  return sortItems(
    [...groupItems, ...singleItems].map((item) =>
      item.folderId === null || folderIds.has(item.folderId)
        ? item
        : buildItem({ ...item, folderId: null }, item.pages),
    ),
  );
}

export function sortItems(items: LibraryItem[]): LibraryItem[] {
  return [...items].sort((first, second) => second.updatedAt - first.updatedAt);
}

/**
 * Returns the sorted `items` with `item` added, or in place of the item with its id.
 * The item being edited is the newest, so for an autosave both searches end at index 0.
 */
export function upsertItem(items: LibraryItem[], item: LibraryItem): LibraryItem[] {
  const nextItems = items.slice();
  const previousIndex = items.findIndex(({ id }) => id === item.id);
  if (previousIndex !== -1) {
    const timeDifference = item.updatedAt - items[previousIndex].updatedAt;
    if (timeDifference === 0 || (timeDifference > 0 && previousIndex === 0)) {
      nextItems[previousIndex] = item;
      return nextItems;
    }
    nextItems.splice(previousIndex, 1);
  }
  const index = nextItems.findIndex(({ updatedAt }) => updatedAt <= item.updatedAt);
  nextItems.splice(index === -1 ? nextItems.length : index, 0, item);
  return nextItems;
}

export function findItemOfWorksheet(items: LibraryItem[], worksheetId: string): LibraryItem | undefined {
  return items.find((item) => item.pages.some((page) => page.id === worksheetId));
}

export function countPages(items: { pages: unknown[] }[]): number {
  return items.reduce((pageCount, item) => pageCount + item.pages.length, 0);
}

/** Returns the current time, or a later one if the clock was set back since `item` last changed. */
export function getNextUpdateTime(item: LibraryItem): number {
  return Math.max(Date.now(), item.updatedAt + 1);
}

export function isRecognitionUnfinished({ ocrStatus }: Worksheet): boolean {
  return ocrStatus === 'pending' || ocrStatus === 'running';
}

/** A running recognition delivers its result to the original only, so a copy waits for its own. */
export function getCopiedOcrStatus(ocrStatus: OcrStatus): OcrStatus {
  return ocrStatus === 'running' ? 'pending' : ocrStatus;
}
