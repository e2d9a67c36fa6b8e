import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Stroke, WorksheetContent } from '../domain/content/types';
import {
  type EditHistory,
  EMPTY_HISTORY,
  type HistoryTransition,
  recordEdit,
  redoStep,
  undoStep,
} from '../domain/history/editHistory';
import type { Worksheet } from '../domain/library/types';
import type { ContentStore, ContentUpdate } from './contentStore';
import type { LibraryStore } from './libraryStore';

export type EditorMode = 'read' | 'text' | 'draw';

/** What one finger does in Draw mode. */
export type DrawTool = Stroke['tool'] | 'eraser' | 'pan';

interface EditorSession {
  /** The open LibraryItem, or null outside the Editor. */
  itemId: string | null;
  /**
   * The current page, or null while the first one loads. Its content is `openContents[worksheetId]` of the
   * content store, which is absent when it could not be read.
   */
  worksheetId: string | null;
  mode: EditorMode;
  drawTool: DrawTool;
  isShapesEnabled: boolean;
  /** By worksheet id. */
  histories: Partial<Record<string, EditHistory>>;
}

export interface EditorState extends EditorSession {
  openItem(itemId: string, worksheetId?: string): Promise<void>;
  /** Saves the edits and releases the content and the histories. */
  closeItem(): Promise<void>;
  /** Loads the page's content, then makes it current. The Editor's layers stay mounted meanwhile. */
  selectPage(worksheetId: string): Promise<void>;
  /** Deletes the current page of an item with several pages and selects its neighbour. */
  deleteCurrentPage(): Promise<void>;
  setMode(mode: EditorMode): void;
  setDrawTool(drawTool: DrawTool): void;
  toggleShapes(): void;
  /**
   * Changes the current page as one undo step. Consecutive edits with the same `coalescingKey` share a step,
   * and a step whose edits cancel out (a box created and then removed while empty) is dropped.
   */
  applyEdit(update: ContentUpdate, coalescingKey?: string): void;
  undoEdit(): void;
  redoEdit(): void;
}

export type EditorStore = StoreApi<EditorState>;

interface EditorStoreDependencies {
  libraryStore: LibraryStore;
  contentStore: ContentStore;
}

const CLOSED_SESSION: EditorSession = {
  itemId: null,
  worksheetId: null,
  mode: 'read',
  drawTool: 'pen',
  isShapesEnabled: false,
  histories: {},
};

export function getCurrentHistory({ histories, worksheetId }: EditorState): EditHistory {
  return (worksheetId === null ? undefined : histories[worksheetId]) ?? EMPTY_HISTORY;
}

export function createEditorStore({ libraryStore, contentStore }: EditorStoreDependencies): EditorStore {
  /** Only the latest `selectPage` call takes effect. */
  let requestedWorksheetId: string | null = null;

  return createStore<EditorState>((set, get) => {
    function getPages(): Worksheet[] {
      return libraryStore.getState().items.find((item) => item.id === get().itemId)?.pages ?? [];
    }

    function applyTransition(
      buildTransition: (history: EditHistory, content: WorksheetContent) => HistoryTransition,
    ): void {
      const { worksheetId } = get();
      const content = worksheetId === null ? undefined : contentStore.getState().openContents[worksheetId];
      if (worksheetId === null || !content) {
        return;
      }
      const transition = buildTransition(getCurrentHistory(get()), content);
      if (transition.content === content) {
        return;
      }
      const isAccepted = contentStore.getState().editContent(worksheetId, () => transition.content);
      if (isAccepted) {
        set({ histories: { ...get().histories, [worksheetId]: transition.history } });
      }
    }

    return {
      ...CLOSED_SESSION,

      async openItem(itemId, worksheetId) {
        if (itemId !== get().itemId) {
          set({ ...CLOSED_SESSION, itemId });
        }
        const pages = getPages();
        const page = pages.find(({ id }) => id === worksheetId) ?? pages.at(0);
        if (page) {
          await get().selectPage(page.id);
        }
      },

      async closeItem() {
        requestedWorksheetId = null;
        set(CLOSED_SESSION);
        await contentStore.getState().closeContents();
      },

      async selectPage(worksheetId) {
        requestedWorksheetId = worksheetId;
        // An unreadable page becomes current too, so that the Editor can show the failure.
        await Promise.allSettled([contentStore.getState().openContent(worksheetId)]);
        if (requestedWorksheetId === worksheetId) {
          set({ worksheetId });
        }
      },

      async deleteCurrentPage() {
        const { itemId, worksheetId } = get();
        const pages = getPages();
        if (itemId === null || worksheetId === null || pages.length < 2) {
          return;
        }
        const pageIndex = pages.findIndex(({ id }) => id === worksheetId);
        await get().selectPage((pages[pageIndex + 1] ?? pages[pageIndex - 1]).id);
        try {
          await libraryStore.getState().deletePage(itemId, worksheetId);
        } catch (error) {
          await get().selectPage(worksheetId);
          throw error;
        }
      },

      setMode(mode) {
        if (mode !== get().mode) {
          set({ mode });
        }
      },

      setDrawTool: (drawTool) => set({ drawTool }),
      toggleShapes: () => set({ isShapesEnabled: !get().isShapesEnabled }),

      applyEdit(update, coalescingKey) {
        applyTransition((history, content) => {
          const editedContent = update(content);
          return {
            content: editedContent,
            history: recordEdit(history, content, editedContent, coalescingKey),
          };
        });
      },

      undoEdit: () => applyTransition(undoStep),
      redoEdit: () => applyTransition(redoStep),
    };
  });
}
