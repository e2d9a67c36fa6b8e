import type { ImageFile, PageDestination } from '../../domain/capture/types';
import type { LibraryStore, StagedPage } from '../libraryStore';

/** Identifies the first of the pages that were saved. */
export interface SavedPageIds {
  itemId: string;
  worksheetId: string;
}

export function buildStagedPage({ uri, width, height }: ImageFile): StagedPage {
  return { imageUri: uri, imageWidth: width, imageHeight: height };
}

/** `title` applies to a new item only. */
export async function saveStagedPages(
  libraryStore: LibraryStore,
  destination: PageDestination,
  pages: StagedPage[],
  title?: string,
): Promise<SavedPageIds> {
  const { appendPages, createItem } = libraryStore.getState();
  if ('itemId' in destination) {
    const [firstPage] = await appendPages(destination.itemId, pages);
    return { itemId: destination.itemId, worksheetId: firstPage.id };
  }
  const item = await createItem({ folderId: destination.folderId, pages, title });
  return { itemId: item.id, worksheetId: item.pages[0].id };
}
