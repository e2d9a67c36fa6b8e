import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { WorksheetContent } from '../domain/content/types';
import { findItemOfWorksheet, getNextUpdateTime } from '../domain/library/items';
import { createAutosaveTimer } from '../persistence/autosaveTimer';
import { assertContentStorable } from '../persistence/content/contentFormat';
import { summarizeContent } from '../persistence/content/summarizeContent';
import { ignoreError } from '../persistence/ignoreError';
import { StorageFullError } from '../services/storageFullError';
import { describeSaveError } from './describeSaveError';
import type { DataContext } from './library/dataContext';
import { updateWorksheet } from './library/pageActions';

export type ContentUpdate = (content: WorksheetContent) => WorksheetContent;

/** The only writer of worksheet content. */
export interface ContentState {
  /** The content in memory, by worksheet id. */
  openContents: Partial<Record<string, WorksheetContent>>;
  saveStatus: 'saved' | 'pending' | 'storageFull' | 'failed';
  /** Loads the content into `openContents`. Rejects when it cannot be read. */
  openContent(worksheetId: string): Promise<void>;
  /**
   * Changes open content synchronously and schedules the autosave. Returns false and changes nothing when the
   * content is not open, or when the result is too large to store, which a toast explains.
   */
  editContent(worksheetId: string, update: ContentUpdate): boolean;
  /**
   * Changes content, open or not, and saves it at once without changing `updatedAt`. Does nothing for a
   * deleted worksheet. A failed save is retried for open content, and rejects otherwise.
   */
  updateContent(worksheetId: string, update: ContentUpdate): Promise<void>;
  /** Returns the open content, unsaved edits included, or else the stored content without retaining it. */
  readContent(worksheetId: string): Promise<WorksheetContent>;
  /** Returns the recognised text and typed answers of each worksheet, without reading its content. */
  readSearchTexts(worksheetIds: string[]): Promise<Map<string, string>>;
  /** Saves pending edits now. Never rejects; `saveStatus` holds the result. */
  flushEdits(): Promise<void>;
  /**
   * Saves pending edits and releases the content that was saved. A failure shows a toast, because the Editor,
   * which displays `saveStatus`, has closed.
   */
  closeContents(): Promise<void>;
}

export type ContentStore = StoreApi<ContentState>;

interface UnsavedChange {
  content: WorksheetContent;
  /** False for a recognition result, which does not move the worksheet to the top of the Library. */
  isUserEdit: boolean;
}

/** Writes `content`, then the records derived from it. Does nothing for a deleted worksheet. */
async function saveContent(
  context: DataContext,
  worksheetId: string,
  { content, isUserEdit }: UnsavedChange,
): Promise<void> {
  const item = findItemOfWorksheet(context.getLibrary().items, worksheetId);
  if (item) {
    await context.contentRepository.writeContent(worksheetId, content);
    await updateWorksheet(context, worksheetId, {
      ...summarizeContent(content),
      ...(isUserEdit && { updatedAt: getNextUpdateTime(item) }),
    });
  }
}

/** Rebuilds the search text and answer progress, which a kill during a save can leave out of date. */
async function repairDerivedRecords(
  context: DataContext,
  worksheetId: string,
  content: WorksheetContent,
): Promise<void> {
  const item = findItemOfWorksheet(context.getLibrary().items, worksheetId);
  const worksheet = item?.pages.find((page) => page.id === worksheetId);
  if (worksheet) {
    const summary = summarizeContent(content);
    const hasSearchTextChanged = await context.contentRepository.updateSearchText(worksheetId, content);
    if (hasSearchTextChanged || !shallow(summary.answerProgress, worksheet.answerProgress)) {
      await updateWorksheet(context, worksheetId, summary);
    }
  }
}

export function createContentStore(context: DataContext): ContentStore {
  const { runExclusive, contentRepository, libraryRepository, notifier } = context;
  const unsavedChanges = new Map<string, UnsavedChange>();

  return createStore<ContentState>((set, get) => {
    const autosaveTimer = createAutosaveTimer(() => void get().flushEdits());

    /** Throws, before changing anything, when `content` cannot be stored. */
    function applyChange(worksheetId: string, { content, isUserEdit }: UnsavedChange): void {
      assertContentStorable(content);
      const hasUnsavedUserEdit = unsavedChanges.get(worksheetId)?.isUserEdit ?? false;
      unsavedChanges.set(worksheetId, { content, isUserEdit: isUserEdit || hasUnsavedUserEdit });
      autosaveTimer.scheduleSave();
      set(({ openContents, saveStatus }) => ({
        openContents: { ...openContents, [worksheetId]: content },
        saveStatus: saveStatus === 'saved' ? 'pending' : saveStatus,
      }));
    }

    function handleSaveFailure(error: unknown): void {
      const saveStatus = error instanceof StorageFullError ? 'storageFull' : 'failed';
      if (saveStatus !== get().saveStatus) {
        notifier.announceText(describeSaveError(error).title);
        set({ saveStatus });
      }
      autosaveTimer.scheduleRetry();
    }

    /** Resolves with the errors of the saves that failed. */
    async function saveChanges(): Promise<unknown[]> {
      autosaveTimer.cancelSave();
      const errors: unknown[] = [];
      for (const [worksheetId, change] of [...unsavedChanges]) {
        try {
          await saveContent(context, worksheetId, change);
          // An edit made during the write has replaced the entry, and is still unsaved.
          if (unsavedChanges.get(worksheetId) === change) {
            unsavedChanges.delete(worksheetId);
          }
        } catch (error) {
          errors.push(error);
        }
      }
      if (errors.length > 0) {
        handleSaveFailure(errors[0]);
      } else {
        set({ saveStatus: unsavedChanges.size > 0 ? 'pending' : 'saved' });
      }
      return errors;
    }

    async function readContent(worksheetId: string): Promise<WorksheetContent> {
      libraryRepository.assertWorksheetReadable(worksheetId);
      return get().openContents[worksheetId] ?? contentRepository.readContent(worksheetId);
    }

    return {
      openContents: {},
      saveStatus: 'saved',
      readContent,
      readSearchTexts: contentRepository.readSearchTexts,

      async flushEdits() {
        await runExclusive(saveChanges);
      },

      openContent: (worksheetId) =>
        runExclusive(async () => {
          if (!get().openContents[worksheetId]) {
            const content = await readContent(worksheetId);
            set({ openContents: { ...get().openContents, [worksheetId]: content } });
            await repairDerivedRecords(context, worksheetId, content).catch(ignoreError);
          }
        }),

      editContent(worksheetId, update) {
        const previousContent = get().openContents[worksheetId];
        if (!previousContent) {
          return false;
        }
        const content = update(previousContent);
        try {
          if (content !== previousContent) {
            applyChange(worksheetId, { content, isUserEdit: true });
          }
          return true;
        } catch (error) {
          notifier.displayToast(describeSaveError(error));
          return false;
        }
      },

      updateContent: (worksheetId, update) =>
        runExclusive(async () => {
          const openContent = get().openContents[worksheetId];
          if (openContent) {
            applyChange(worksheetId, { content: update(openContent), isUserEdit: false });
            await saveChanges();
          } else {
            const content = update(await readContent(worksheetId));
            await saveContent(context, worksheetId, { content, isUserEdit: false });
          }
        }),

      closeContents: () =>
        runExclusive(async () => {
          const errors = await saveChanges();
          if (errors.length > 0) {
            notifier.displayToast(describeSaveError(errors[0]));
          }
          const unsavedContents = [...unsavedChanges].map(([worksheetId, { content }]) => [
            worksheetId,
            content,
          ]);
          set({ openContents: Object.fromEntries(unsavedContents) });
        }),
    };
  });
}
