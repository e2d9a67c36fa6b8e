import type { StoreApi } from 'zustand/vanilla';

import type { Folder, LibraryItem, Worksheet } from '../domain/library/types';
import type { RecognizedBlock } from '../domain/recognition/types';

/** A finished JPEG in the cache directory. A failed save leaves the file there, so the user can retry. */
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
  updateFolder(folderId: string, changes: Partial<Pick<Folder, 'name' | 'color'>>): Promise<void>;
  deleteFolder(folderId: string): Promise<void>;
  /** Saves the pages with `ocrStatus` "pending". */
  createItem(newItem: NewItem): Promise<LibraryItem>;
  renameItem(itemId: string, title: string): Promise<void>;
  moveItem(itemId: string, folderId: string | null): Promise<void>;
  duplicateItem(itemId: string, options: { includeAnswers: boolean }): Promise<LibraryItem>;
  deleteItem(itemId: string): Promise<void>;
  appendPages(itemId: string, pages: StagedPage[]): Promise<Worksheet[]>;
  movePage(itemId: string, worksheetId: string, targetIndex: number): Promise<void>;
  deletePage(itemId: string, worksheetId: string): Promise<void>;
  /** Does nothing when the worksheet has been deleted. */
  updateWorksheet(
    worksheetId: string,
    changes: Partial<Pick<Worksheet, 'ocrStatus' | 'speechLanguage' | 'answerProgress' | 'updatedAt'>>,
  ): Promise<void>;
}

export type LibraryStore = StoreApi<LibraryState>;
