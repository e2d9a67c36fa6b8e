import { clampValue } from '../../domain/geometry/clampValue';
import { buildItem, findItemOfWorksheet, getNextUpdateTime } from '../../domain/library/items';
import type { Worksheet } from '../../domain/library/types';
import { ignoreError } from '../../persistence/ignoreError';
import type { StagedPage } from '../libraryStore';
import type { DataContext } from './dataContext';
import { assertPageCapacity, deleteItem, getItem, publishItem, saveItem, touchItem } from './itemActions';
import { buildPageDrafts, deleteStagedFiles } from './stagedPages';

export type WorksheetChanges = Partial<
  Pick<Worksheet, 'ocrStatus' | 'recognitionAttemptCount' | 'speechLanguage' | 'answerProgress' | 'updatedAt'>
>;

export async function appendPages(
  context: DataContext,
  itemId: string,
  stagedPages: StagedPage[],
): Promise<Worksheet[]> {
  const item = getItem(context, itemId);
  assertPageCapacity(context, stagedPages.length);
  const drafts = buildPageDrafts(context, stagedPages, { ...item, updatedAt: getNextUpdateTime(item) });
  const extendedItem = await context.libraryRepository.appendPages(item, drafts);
  publishItem(context, extendedItem);
  await deleteStagedFiles(context, stagedPages);
  return extendedItem.pages.slice(item.pages.length);
}

export async function movePage(
  context: DataContext,
  itemId: string,
  worksheetId: string,
  targetIndex: number,
): Promise<void> {
  const item = getItem(context, itemId);
  const movedPage = item.pages.find((page) => page.id === worksheetId);
  if (!movedPage) {
    throw new Error(`worksheetId ${worksheetId} is not a page of itemId ${itemId}`);
  }
  const pages = item.pages.filter((page) => page !== movedPage);
  pages.splice(clampValue(targetIndex, 0, pages.length), 0, movedPage);
  await saveItem(context, { ...item, pages });
}

export async function deletePage(context: DataContext, itemId: string, worksheetId: string): Promise<void> {
  const item = getItem(context, itemId);
  const pages = item.pages.filter((page) => page.id !== worksheetId);
  if (pages.length === 0) {
    await deleteItem(context, itemId);
  } else if (pages.length < item.pages.length) {
    const remainingItem = touchItem({ ...item, pages });
    // Written first, so that a kill cannot make the item look older than a backup. A full disk skips it.
    await context.libraryRepository.writeWorksheet(remainingItem.pages[0]).catch(ignoreError);
    await context.libraryRepository.deletePage(worksheetId);
    publishItem(context, remainingItem);
  }
}

export async function updateWorksheet(
  context: DataContext,
  worksheetId: string,
  changes: WorksheetChanges,
): Promise<void> {
  const item = findItemOfWorksheet(context.getLibrary().items, worksheetId);
  if (!item) {
    return;
  }
  const pages = [...item.pages];
  const pageIndex = pages.findIndex((page) => page.id === worksheetId);
  pages[pageIndex] = { ...pages[pageIndex], ...changes };
  await context.libraryRepository.writeWorksheet(pages[pageIndex]);
  publishItem(context, buildItem(item, pages));
}
