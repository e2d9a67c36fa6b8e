import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LibraryItem } from '../domain/library/types';
import {
  buildSearchEntry,
  createSearchIndex,
  type SearchEntry,
  type SearchIndex,
} from '../domain/search/searchIndex';
import type { ContentStore } from './contentStore';
import type { LibraryStore } from './libraryStore';

/** Indexing this many full pages takes about one frame without a JIT. */
export const INDEX_BATCH_SIZE = 32;

interface SearchState {
  /** While `indexStatus` is "indexing", it covers the items read so far. */
  searchIndex: SearchIndex;
  indexStatus: 'idle' | 'indexing' | 'ready';
  /** Indexes the items that are new or changed, newest first. An unreadable text counts as empty. */
  refreshIndex(): Promise<void>;
}

export type SearchStore = StoreApi<SearchState>;

interface SearchDependencies {
  libraryStore: LibraryStore;
  contentStore: ContentStore;
}

function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

export function createSearchStore({ libraryStore, contentStore }: SearchDependencies): SearchStore {
  // A changed item is a new object, so it has no entry, and its previous entry is garbage collected.
  const entriesByItem = new WeakMap<LibraryItem, SearchEntry>();

  function getNextBatch(): LibraryItem[] {
    const { items } = libraryStore.getState();
    return items.filter((item) => !entriesByItem.has(item)).slice(0, INDEX_BATCH_SIZE);
  }

  async function indexItems(items: LibraryItem[]): Promise<void> {
    const worksheetIds = items.flatMap((item) => item.pages.map((page) => page.id));
    const textsByWorksheetId = await contentStore.getState().readSearchTexts(worksheetIds);
    for (const item of items) {
      const pageTexts = item.pages.map((page) => textsByWorksheetId.get(page.id) ?? '');
      entriesByItem.set(item, buildSearchEntry(item, pageTexts));
    }
  }

  function createCurrentIndex(): SearchIndex {
    const entries = libraryStore.getState().items.map((item) => entriesByItem.get(item));
    return createSearchIndex(entries.filter((entry) => entry !== undefined));
  }

  return createStore<SearchState>((set, get) => ({
    searchIndex: createSearchIndex([]),
    indexStatus: 'idle',

    async refreshIndex() {
      // The running loop reads the library before each batch, so it also covers this request.
      if (get().indexStatus === 'indexing') {
        return;
      }
      for (let batch = getNextBatch(); batch.length > 0; batch = getNextBatch()) {
        set({ searchIndex: createCurrentIndex(), indexStatus: 'indexing' });
        await indexItems(batch);
        await yieldToEventLoop();
      }
      set({ searchIndex: createCurrentIndex(), indexStatus: 'ready' });
    },
  }));
}
