import { EMPTY_CONTENT } from '../../domain/content/types';
import type { LibraryItem } from '../../domain/library/types';
import { buildTextBlocks } from '../../domain/recognition/buildTextBlocks';
import { ignoreError } from '../../persistence/ignoreError';
import type { PageDraft } from '../../persistence/libraryRepository';
import { getPageFileLocation } from '../../persistence/pageFiles';
import type { StagedPage } from '../libraryStore';
import type { DataContext } from './dataContext';

/** Falls back to a copy of the image, so that a failure to scale it does not prevent saving the page. */
export async function writeThumbnail(
  context: DataContext,
  worksheetId: string,
  imageUri: string,
): Promise<void> {
  const { fileStorage, imageManipulator } = context;
  const location = getPageFileLocation('thumbnails', worksheetId);
  try {
    await fileStorage.moveFile(await imageManipulator.createThumbnail(imageUri), location);
  } catch {
    await fileStorage.copyFile(imageUri, location);
  }
}

export function buildPageDrafts(
  context: DataContext,
  stagedPages: StagedPage[],
  { title, folderId, updatedAt }: Pick<LibraryItem, 'title' | 'folderId' | 'updatedAt'>,
): PageDraft[] {
  if (stagedPages.length === 0) {
    throw new RangeError('stagedPages must not be empty');
  }
  return stagedPages.map(({ imageUri, imageWidth, imageHeight, recognizedBlocks }) => {
    const id = context.idGenerator.generateId();
    return {
      record: {
        id,
        folderId,
        title,
        imageWidth,
        imageHeight,
        ocrStatus: 'pending',
        createdAt: updatedAt,
        updatedAt,
      },
      async writeFiles() {
        await context.fileStorage.copyFile(imageUri, getPageFileLocation('pages', id));
        await writeThumbnail(context, id, imageUri);
      },
      loadContent: async () =>
        recognizedBlocks
          ? { ...EMPTY_CONTENT, textBlocks: buildTextBlocks(id, recognizedBlocks) }
          : EMPTY_CONTENT,
    };
  });
}

export async function deleteStagedFiles(context: DataContext, stagedPages: StagedPage[]): Promise<void> {
  for (const { imageUri } of stagedPages) {
    await context.fileStorage.deleteFile(imageUri).catch(ignoreError);
  }
}
