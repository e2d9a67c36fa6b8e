import { useStore } from 'zustand';

import { EMPTY_CONTENT, type WorksheetContent } from '../domain/content/types';
import type { LibraryItem, Worksheet } from '../domain/library/types';
import { useStores } from './useDependencies';

/** Returns the item that is open in the Editor. */
export function useCurrentItem(): LibraryItem {
  const { editorStore, libraryStore } = useStores();
  const itemId = useStore(editorStore, (state) => state.itemId);
  const item = useStore(libraryStore, (state) => state.items.find(({ id }) => id === itemId));
  if (!item) {
    throw new Error(`useCurrentItem requires an open item, but itemId is ${itemId}`);
  }
  return item;
}

export function useCurrentWorksheet(): Worksheet {
  const { editorStore } = useStores();
  const worksheetId = useStore(editorStore, (state) => state.worksheetId);
  const worksheet = useCurrentItem().pages.find(({ id }) => id === worksheetId);
  if (!worksheet) {
    throw new Error(`useCurrentWorksheet requires a current page, but worksheetId is ${worksheetId}`);
  }
  return worksheet;
}

/** Selects from the current page's content. `selector` must return the same value for the same content. */
export function useCurrentContent<Selection>(selector: (content: WorksheetContent) => Selection): Selection {
  const { editorStore, contentStore } = useStores();
  const worksheetId = useStore(editorStore, (state) => state.worksheetId);
  return useStore(contentStore, ({ openContents }) =>
    selector((worksheetId === null ? undefined : openContents[worksheetId]) ?? EMPTY_CONTENT),
  );
}
