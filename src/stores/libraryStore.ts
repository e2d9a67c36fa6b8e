import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Folder, LibraryItem, Worksheet } from '../domain/library/types';
import type { RecognizedBlock } from '../domain/recognition/types';
import { ignoreError } from '../persistence/ignoreError';
import type { DataContext } from './library/dataContext';
import { createFolder, deleteFolder, updateFolder, type FolderChanges } from './library/folderActions';
import { createItem, deleteItem, duplicateItem, moveItem, renameItem } from './library/itemActions';
import {
  appendPages,
  deletePage,
  movePage,
  updateWorksheet,
  type WorksheetChanges,
} from './library/pageActions';
import { findOrphanImageIds, recoverOrphanImage } from './library/recoverOrphanImages';

/** A finished JPEG in the cache directory. A save deletes it; a failed save leaves it for a retry. */
export interface StagedPage {
  imageUri: string;
  imageWidth: number;
  imageHeight: number;
  /** A PDF page's own text, stored as TextBlocks so that recognition is skipped. */
  recognizedBlocks?: RecognizedBlock[];
}

export interface NewItem {
  folderId: string | null;
  pages: StagedPage[];
  /** Defaults to "Worksheet <date>". */
  title?: string;
}

/** Every action updates the state after its write succeeds, and rejects when the write fails. */
export interface LibraryState {
  loadStatus: 'loading' | 'loaded' | 'failed';
  /** Sorted by name. */
  folders: Folder[];
  /** Sorted by `updatedAt`, newest first. An unchanged item keeps its identity. */
  items: LibraryItem[];
  /** Reads the records and repairs interrupted operations. A failure sets `loadStatus`. */
  loadLibrary(): Promise<void>;
  createFolder(name: string, color?: Folder['color']): Promise<Folder>;
  updateFolder(folderId: string, changes: FolderChanges): Promise<void>;
  deleteFolder(folderId: string): Promise<void>;
  /** Saves the pages with `ocrStatus` "pending". */
  createItem(newItem: NewItem): Promise<LibraryItem>;
  renameItem(itemId: string, title: string): Promise<void>;
  moveItem(itemId: string, folderId: string | null): Promise<void>;
  duplicateItem(itemId: string, options: { includeAnswers: boolean }): Promise<LibraryItem>;
  deleteItem(itemId: string): Promise<void>;
  appendPages(itemId: string, pages: StagedPage[]): Promise<Worksheet[]>;
  movePage(itemId: string, worksheetId: string, targetIndex: number): Promise<void>;
  /** Deleting the only page deletes the item. */
  deletePage(itemId: string, worksheetId: string): Promise<void>;
  /** Does nothing when the worksheet has been deleted. */
  updateWorksheet(worksheetId: string, changes: WorksheetChanges): Promise<void>;
}

export type LibraryStore = StoreApi<LibraryState>;

export function createLibraryStore(context: DataContext): LibraryStore {
  const { runExclusive, libraryRepository, fileStorage } = context;

  return createStore<LibraryState>((set) => {
    /** Returns the ids of the page images that need recovery. */
    async function readRecords(): Promise<string[]> {
      const library = await libraryRepository.readLibrary().catch(ignoreError);
      if (!library) {
        set({ loadStatus: 'failed' });
        return [];
      }
      set({ loadStatus: 'loaded', folders: library.folders, items: library.items });
      await fileStorage.deleteTemporaryFiles().catch(ignoreError);
      return findOrphanImageIds(context, library.deletedWorksheetIds).catch(() => []);
    }

    return {
      loadStatus: 'loading',
      folders: [],
      items: [],

      async loadLibrary() {
        set((state) => (state.loadStatus === 'failed' ? { loadStatus: 'loading' } : state));
        // One task per image, so that saves do not wait for the recovery of a whole library.
        for (const imageId of await runExclusive(readRecords)) {
          await runExclusive(() => recoverOrphanImage(context, imageId)).catch(ignoreError);
        }
      },

      createFolder: (name, color) => runExclusive(() => createFolder(context, name, color)),
      updateFolder: (folderId, changes) => runExclusive(() => updateFolder(context, folderId, changes)),
      deleteFolder: (folderId) => runExclusive(() => deleteFolder(context, folderId)),
      createItem: (newItem) => runExclusive(() => createItem(context, newItem)),
      renameItem: (itemId, title) => runExclusive(() => renameItem(context, itemId, title)),
      moveItem: (itemId, folderId) => runExclusive(() => moveItem(context, itemId, folderId)),
      duplicateItem: (itemId, { includeAnswers }) =>
        runExclusive(() => duplicateItem(context, itemId, includeAnswers)),
      deleteItem: (itemId) => runExclusive(() => deleteItem(context, itemId)),
      appendPages: (itemId, pages) => runExclusive(() => appendPages(context, itemId, pages)),
      movePage: (itemId, worksheetId, targetIndex) =>
        runExclusive(() => movePage(context, itemId, worksheetId, targetIndex)),
      deletePage: (itemId, worksheetId) => runExclusive(() => deletePage(context, itemId, worksheetId)),
      updateWorksheet: (worksheetId, changes) =>
        runExclusive(() => updateWorksheet(context, worksheetId, changes)),
    };
  });
}
