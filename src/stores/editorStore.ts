import type { StoreApi } from 'zustand/vanilla';

import type { ContentUpdate } from './contentStore';

export type EditorMode = 'read' | 'text' | 'draw';

export interface EditorState {
  /** The open LibraryItem, or null outside the Editor. */
  itemId: string | null;
  /** The current page. Its content is `openContents[worksheetId]` of the content store. */
  worksheetId: string | null;
  mode: EditorMode;
  openItem(itemId: string, worksheetId?: string): Promise<void>;
  closeItem(): Promise<void>;
  /** Loads the page's content, then makes it current. The Editor's layers stay mounted meanwhile. */
  selectPage(worksheetId: string): Promise<void>;
  setMode(mode: EditorMode): void;
  /**
   * Changes the current page as one undo step. Consecutive edits with the same `coalescingKey` share a step,
   * and a step whose edits cancel out (a box created and then removed while empty) is dropped.
   */
  applyEdit(update: ContentUpdate, coalescingKey?: string): void;
  undoEdit(): void;
  redoEdit(): void;
}

export type EditorStore = StoreApi<EditorState>;
