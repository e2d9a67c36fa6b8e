import {
  buildItem,
  countPages,
  getCopiedOcrStatus,
  getNextUpdateTime,
  upsertItem,
} from '../../domain/library/items';
import { assertWithinLimit } from '../../domain/library/limits';
import {
  buildDefaultTitle,
  buildUniqueName,
  MAX_TITLE_LENGTH,
  normalizeName,
  parseName,
} from '../../domain/library/names';
import { removeAnswers } from '../../domain/library/removeAnswers';
import type { LibraryItem } from '../../domain/library/types';
import type { ItemDraft, PageDraft } from '../../persistence/libraryRepository';
import { copyPageFiles } from '../../persistence/pageFiles';
import type { NewItem } from '../libraryStore';
import type { DataContext } from './dataContext';
import { findFolder } from './folderActions';
import { buildPageDrafts, deleteStagedFiles } from './stagedPages';

export function getItem(context: DataContext, itemId: string): LibraryItem {
  const item = context.getLibrary().items.find(({ id }) => id === itemId);
  if (!item) {
    throw new Error(`itemId ${itemId} is not in the library`);
  }
  return item;
}

export function publishItem(context: DataContext, item: LibraryItem): void {
  context.setLibrary({ items: upsertItem(context.getLibrary().items, item) });
}

export function assertPageCapacity(context: DataContext, addedPageCount: number): void {
  assertWithinLimit('worksheetCount', countPages(context.getLibrary().items) + addedPageCount);
}

/** Returns `item` with a new `updatedAt`, which its first page stores. */
export function touchItem(item: LibraryItem): LibraryItem {
  const [firstPage, ...otherPages] = item.pages;
  return buildItem(item, [{ ...firstPage, updatedAt: getNextUpdateTime(item) }, ...otherPages]);
}

export async function saveItem(context: DataContext, changedItem: LibraryItem): Promise<void> {
  const item = touchItem(changedItem);
  await context.libraryRepository.writeItem(item);
  publishItem(context, item);
}

async function insertItem(context: DataContext, itemDraft: ItemDraft): Promise<LibraryItem> {
  assertPageCapacity(context, itemDraft.length);
  const [item] = await context.libraryRepository.insertItems({ itemDrafts: [itemDraft] });
  publishItem(context, item);
  return item;
}

export async function createItem(
  context: DataContext,
  { folderId, pages, title }: NewItem,
): Promise<LibraryItem> {
  const now = Date.now();
  const itemDraft = buildPageDrafts(context, pages, {
    title: parseName(normalizeName(title ?? '') || buildDefaultTitle(now), MAX_TITLE_LENGTH),
    folderId: findFolder(context, folderId)?.id ?? null,
    updatedAt: now,
  });
  const item = await insertItem(context, itemDraft);
  await deleteStagedFiles(context, pages);
  return item;
}

export async function renameItem(context: DataContext, itemId: string, title: string): Promise<void> {
  await saveItem(context, { ...getItem(context, itemId), title: parseName(title, MAX_TITLE_LENGTH) });
}

export async function moveItem(context: DataContext, itemId: string, folderId: string | null): Promise<void> {
  await saveItem(context, {
    ...getItem(context, itemId),
    folderId: findFolder(context, folderId)?.id ?? null,
  });
}

export async function duplicateItem(
  context: DataContext,
  itemId: string,
  includeAnswers: boolean,
): Promise<LibraryItem> {
  const item = getItem(context, itemId);
  const existingTitles = context.getLibrary().items.map(({ title }) => title);
  const title = buildUniqueName(item.title, existingTitles, MAX_TITLE_LENGTH);
  const now = Date.now();

  const itemDraft = item.pages.map((page): PageDraft => {
    const id = context.idGenerator.generateId();
    return {
      record: {
        id,
        folderId: item.folderId,
        title,
        imageWidth: page.imageWidth,
        imageHeight: page.imageHeight,
        ocrStatus: getCopiedOcrStatus(page.ocrStatus),
        speechLanguage: page.speechLanguage,
        createdAt: now,
        updatedAt: now,
      },
      writeFiles: () => copyPageFiles(context.fileStorage, page.id, id),
      async loadContent() {
        const content = await context.readContent(page.id);
        return includeAnswers ? content : removeAnswers(content);
      },
    };
  });
  return insertItem(context, itemDraft);
}

export async function deleteItem(context: DataContext, itemId: string): Promise<void> {
  const { items } = context.getLibrary();
  const item = items.find(({ id }) => id === itemId);
  if (item) {
    await context.libraryRepository.deleteItems([item]);
    context.setLibrary({ items: items.filter(({ id }) => id !== itemId) });
  }
}
