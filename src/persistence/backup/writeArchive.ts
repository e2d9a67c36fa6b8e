import { strToU8 } from 'fflate';

import type { WorksheetContent } from '../../domain/content/types';
import type { Folder, LibraryItem, Worksheet } from '../../domain/library/types';
import type { FileLocation, FileStorage } from '../../services/fileStorage';
import { serializeContent } from '../content/contentFormat';
import { ignoreError } from '../ignoreError';
import { getPageFileUri, hasPageFile, PAGE_DIRECTORIES } from '../pageFiles';
import { serializeValue } from '../storedValue';
import {
  getContentPath,
  getImagePath,
  MANIFEST_PATH,
  manifestSchema,
  type ProgressListener,
} from './archiveFormat';
import { createZipWriter } from './zipWriter';

interface ArchiveRequest {
  fileStorage: FileStorage;
  location: FileLocation;
  folders: Folder[];
  items: LibraryItem[];
  readContent(worksheetId: string): Promise<WorksheetContent>;
  onProgress: ProgressListener;
}

export interface ArchiveSummary {
  itemCount: number;
  /** Pages that were left out because their record or content is unreadable. */
  skippedPageCount: number;
}

/** Writes one entry at a time, so memory use does not depend on the size of the library's images. */
export async function writeArchive(request: ArchiveRequest): Promise<ArchiveSummary> {
  const { fileStorage, location, folders, items, readContent, onProgress } = request;
  const zipWriter = await createZipWriter(fileStorage, location);
  const missingImagePaths: string[] = [];

  async function writePage(page: Worksheet, content: WorksheetContent): Promise<void> {
    await zipWriter.writeEntry(getContentPath(page.id), strToU8(serializeContent(content)));
    for (const directory of PAGE_DIRECTORIES) {
      if (await hasPageFile(fileStorage, directory, page.id)) {
        const bytes = await fileStorage.readBytes(getPageFileUri(fileStorage, directory, page.id));
        await zipWriter.writeEntry(getImagePath(directory, page.id), bytes);
      } else {
        missingImagePaths.push(getImagePath(directory, page.id));
      }
    }
  }

  const pages = items.flatMap((item) => item.pages);
  const writtenPages = new Set<Worksheet>();
  for (const [pageIndex, page] of pages.entries()) {
    onProgress(pageIndex, pages.length);
    const content = await readContent(page.id).catch(ignoreError);
    if (content) {
      await writePage(page, content);
      writtenPages.add(page);
    }
  }

  const archivedItems = items
    .map((item) => ({ pages: item.pages.filter((page) => writtenPages.has(page)) }))
    .filter((item) => item.pages.length > 0);
  const manifestJson = serializeValue(manifestSchema, { folders, items: archivedItems, missingImagePaths });
  await zipWriter.writeEntry(MANIFEST_PATH, strToU8(manifestJson));
  await zipWriter.finishZip();
  onProgress(pages.length, pages.length);
  return { itemCount: archivedItems.length, skippedPageCount: pages.length - writtenPages.size };
}
