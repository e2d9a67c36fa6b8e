import type { StoreApi } from 'zustand/vanilla';

import type { WorksheetContent } from '../domain/content/types';

export type ContentUpdate = (content: WorksheetContent) => WorksheetContent;

/** The only writer of worksheet content. */
export interface ContentState {
  /** The content in memory, by worksheet id. */
  openContents: Partial<Record<string, WorksheetContent>>;
  saveStatus: 'saved' | 'pending' | 'storageFull' | 'failed';
  /** Loads the content into `openContents`. Rejects when it cannot be read. */
  openContent(worksheetId: string): Promise<void>;
  /** Changes open content synchronously and schedules the autosave. */
  editContent(worksheetId: string, update: ContentUpdate): void;
  /** Changes content, open or not, and saves it at once. Does nothing for a deleted worksheet. */
  updateContent(worksheetId: string, update: ContentUpdate): Promise<void>;
  /** Returns the open content, unsaved edits included, or else the stored content without retaining it. */
  readContent(worksheetId: string): Promise<WorksheetContent>;
  /** Returns the recognised text and typed answers of each worksheet, without reading its content. */
  readSearchTexts(worksheetIds: string[]): Promise<Map<string, string>>;
  /** Saves pending edits now. Never rejects; `saveStatus` holds the result. */
  flushEdits(): Promise<void>;
  /** Saves pending edits and releases the content that was saved. */
  closeContents(): Promise<void>;
}

export type ContentStore = StoreApi<ContentState>;
