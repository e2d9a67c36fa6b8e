import { buildItem } from '../../domain/library/items';
import type { WorksheetRecord } from '../../domain/library/types';
import { ignoreError } from '../../persistence/ignoreError';
import { getPageFileUri, hasPageFile, listPageImageIds, resolvePageUris } from '../../persistence/pageFiles';
import type { DataContext } from './dataContext';
import { publishItem } from './itemActions';
import { writeThumbnail } from './stagedPages';

/** Returns the ids of the page images that have no record and are not waiting to be deleted. */
export async function findOrphanImageIds(
  context: DataContext,
  deletedWorksheetIds: string[],
): Promise<string[]> {
  const imageIds = new Set(await listPageImageIds(context.fileStorage));
  deletedWorksheetIds.forEach((id) => imageIds.delete(id));
  context.getLibrary().items.forEach((item) => item.pages.forEach((page) => imageIds.delete(page.id)));
  return [...imageIds];
}

/** Builds a record for the page image `id`. Content that is still stored under that id belongs to it again. */
export async function recoverOrphanImage(context: DataContext, id: string): Promise<void> {
  const { fileStorage, imageManipulator } = context;
  const imageUri = getPageFileUri(fileStorage, 'pages', id);
  const { width, height } = await imageManipulator.readImageSize(imageUri);
  if (!(await hasPageFile(fileStorage, 'thumbnails', id))) {
    await writeThumbnail(context, id, imageUri).catch(ignoreError);
  }
  const content = await context.readContent(id).catch(ignoreError);
  const now = Date.now();
  const record: WorksheetRecord = {
    id,
    folderId: null,
    title: 'Recovered worksheet',
    imageWidth: width,
    imageHeight: height,
    ocrStatus: content?.textBlocks.length === 0 ? 'pending' : 'done',
    createdAt: now,
    updatedAt: now,
  };
  // On a full disk the page is still shown, and the next launch recovers it again.
  await context.libraryRepository.writeWorksheet(record).catch(ignoreError);

  const page = resolvePageUris(fileStorage, record);
  // A group has the id of the page that it started from.
  const group = context.getLibrary().items.find((item) => item.id === id);
  const otherPages = group?.pages.filter((groupPage) => groupPage.id !== id) ?? [];
  publishItem(context, buildItem(group ?? page, [page, ...otherPages]));
}
