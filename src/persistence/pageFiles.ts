import type { Worksheet, WorksheetRecord } from '../domain/library/types';
import type { FileLocation, FileStorage } from '../services/fileStorage';

export const PAGE_DIRECTORIES = ['pages', 'thumbnails'] as const;
export type PageDirectory = (typeof PAGE_DIRECTORIES)[number];

const IMAGE_EXTENSION = '.jpg';

export function getPageFileLocation(directory: PageDirectory, worksheetId: string): FileLocation {
  return { directory, fileName: worksheetId + IMAGE_EXTENSION };
}

export function getPageFileUri(
  fileStorage: FileStorage,
  directory: PageDirectory,
  worksheetId: string,
): string {
  return fileStorage.getFileUri(getPageFileLocation(directory, worksheetId));
}

export async function hasPageFile(
  fileStorage: FileStorage,
  directory: PageDirectory,
  worksheetId: string,
): Promise<boolean> {
  return (await fileStorage.getByteCount(getPageFileUri(fileStorage, directory, worksheetId))) !== null;
}

/** Returns the total size of all page images and thumbnails in bytes. */
export async function measurePageFiles(fileStorage: FileStorage): Promise<number> {
  const fileLists = await Promise.all(PAGE_DIRECTORIES.map((directory) => fileStorage.listFiles(directory)));
  return fileLists.flat().reduce((byteCount, file) => byteCount + file.byteCount, 0);
}

/** URIs are never stored, because the path of the document directory changes with iOS app updates. */
export function resolvePageUris(fileStorage: FileStorage, record: WorksheetRecord): Worksheet {
  return {
    ...record,
    imageUri: getPageFileUri(fileStorage, 'pages', record.id),
    thumbnailUri: getPageFileUri(fileStorage, 'thumbnails', record.id),
  };
}

/** Returns the worksheet id of each page image on disk. */
export async function listPageImageIds(fileStorage: FileStorage): Promise<string[]> {
  const fileNames = await fileStorage.listFileNames('pages');
  return fileNames
    .filter((fileName) => fileName.endsWith(IMAGE_EXTENSION))
    .map((fileName) => fileName.slice(0, -IMAGE_EXTENSION.length));
}

/** Copies the image and thumbnail. A missing file is skipped, so that the answers can still be copied. */
export async function copyPageFiles(
  fileStorage: FileStorage,
  sourceId: string,
  targetId: string,
): Promise<void> {
  for (const directory of PAGE_DIRECTORIES) {
    if (await hasPageFile(fileStorage, directory, sourceId)) {
      const sourceUri = getPageFileUri(fileStorage, directory, sourceId);
      await fileStorage.copyFile(sourceUri, getPageFileLocation(directory, targetId));
    }
  }
}

/** Attempts every file, and resolves with whether all were deleted. */
export async function deletePageFiles(fileStorage: FileStorage, worksheetIds: string[]): Promise<boolean> {
  const results = await Promise.allSettled(
    worksheetIds.flatMap((worksheetId) =>
      PAGE_DIRECTORIES.map((directory) =>
        fileStorage.deleteFile(getPageFileUri(fileStorage, directory, worksheetId)),
      ),
    ),
  );
  return results.every((result) => result.status === 'fulfilled');
}
