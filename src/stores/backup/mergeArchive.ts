import { sortFolders } from '../../domain/library/folders';
import { countPages, getCopiedOcrStatus, sortItems } from '../../domain/library/items';
import { isSameName } from '../../domain/library/names';
import type { Folder, WorksheetRecord } from '../../domain/library/types';
import type { ProgressListener } from '../../persistence/backup/archiveFormat';
import type { Archive } from '../../persistence/backup/openArchive';
import type { PageDraft } from '../../persistence/libraryRepository';
import { getPageFileLocation, PAGE_DIRECTORIES } from '../../persistence/pageFiles';
import type { DataContext } from '../library/dataContext';
import { assertPageCapacity } from '../library/itemActions';
import { hasSameOrigin, planRestore } from './planRestore';

export interface RestoreSummary {
  restoredCount: number;
  /** Archived items of which the library already has the same or a newer version. */
  skippedCount: number;
  /** Restored items that are now in the library beside a version with other answers. */
  conflictCount: number;
  newFolderCount: number;
}

interface FolderMerge {
  newFolders: Folder[];
  /** The library's folder id for each archived folder id. */
  folderIds: Map<string | null, string>;
}

/** Matches each archived folder with one in the library, first by origin and then by name. */
function mergeFolders(context: DataContext, archivedFolders: Folder[]): FolderMerge {
  const { folders } = context.getLibrary();
  const newFolders: Folder[] = [];
  const folderIds = new Map<string | null, string>();
  for (const archivedFolder of archivedFolders) {
    let folder =
      folders.find((candidate) => hasSameOrigin(candidate, archivedFolder)) ??
      [...folders, ...newFolders].find(({ name }) => isSameName(name, archivedFolder.name));
    if (!folder) {
      const originId = archivedFolder.originId ?? archivedFolder.id;
      folder = { ...archivedFolder, id: context.idGenerator.generateId(), originId };
      newFolders.push(folder);
    }
    folderIds.set(archivedFolder.id, folder.id);
  }
  return { newFolders, folderIds };
}

/**
 * Adds what the library lacks from `archive`, in one commit. Every restored record gets a new id, so no stored
 * value or file is overwritten and no path from the archive reaches the file system.
 */
export async function mergeArchive(
  context: DataContext,
  archive: Archive,
  listeners: { onCompareProgress: ProgressListener; onWriteProgress: ProgressListener },
): Promise<RestoreSummary> {
  const { itemsToRestore, replacedItems, conflictCount } = await planRestore(
    context,
    archive,
    listeners.onCompareProgress,
  );
  const { newFolders, folderIds } = mergeFolders(context, archive.manifest.folders);
  const pageCount = countPages(itemsToRestore);
  assertPageCapacity(context, pageCount - countPages(replacedItems));
  let writtenPageCount = 0;

  function buildPageDraft(archivedPage: WorksheetRecord): PageDraft {
    const id = context.idGenerator.generateId();
    return {
      record: {
        ...archivedPage,
        id,
        originId: archivedPage.originId ?? archivedPage.id,
        folderId: folderIds.get(archivedPage.folderId) ?? null,
        ocrStatus: getCopiedOcrStatus(archivedPage.ocrStatus),
        recognitionAttemptCount: undefined,
      },
      loadContent: () => archive.readContent(archivedPage.id, id),
      async writeFiles() {
        for (const directory of PAGE_DIRECTORIES.filter((name) => archive.hasImage(name, archivedPage.id))) {
          const bytes = await archive.readImage(directory, archivedPage.id);
          await context.fileStorage.writeBytes(getPageFileLocation(directory, id), bytes);
        }
        writtenPageCount += 1;
        listeners.onWriteProgress(writtenPageCount, pageCount);
      },
    };
  }

  if (pageCount > 0 || newFolders.length > 0) {
    const restoredItems = await context.libraryRepository.insertItems({
      itemDrafts: itemsToRestore.map((item) => item.pages.map(buildPageDraft)),
      folders: newFolders,
      replacedItems,
    });
    const { folders, items } = context.getLibrary();
    const replacedIds = new Set(replacedItems.map((item) => item.id));
    context.setLibrary({
      folders: sortFolders([...folders, ...newFolders]),
      items: sortItems([...items.filter((item) => !replacedIds.has(item.id)), ...restoredItems]),
    });
  }
  return {
    restoredCount: itemsToRestore.length,
    skippedCount: archive.manifest.items.length - itemsToRestore.length,
    conflictCount,
    newFolderCount: newFolders.length,
  };
}
