import pTimeout from 'p-timeout';
import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  adjustDraftPage,
  applyDetectedCorners,
  getDraftFileUris,
  rotateDraftPage,
} from '../domain/capture/draftPages';
import { MAX_IMPORT_PAGE_COUNT } from '../domain/capture/importLimits';
import type { DraftPage, PageAdjustments, PageDestination, PhotoOrigin } from '../domain/capture/types';
import { formatCount } from '../domain/formatting/formatCount';
import type { ToastMessage } from '../services/notifier';
import type { Services } from '../services/services';
import { createDraftPage } from './importing/createDraftPage';
import { createPhotoRenderer } from './importing/createPhotoRenderer';
import { describeImportError, IMPORT_FAILURES, type ImportFailure } from './importing/describeImportError';
import { discardFiles } from './importing/discardFiles';
import { buildStagedPage, type SavedPageIds, saveStagedPages } from './importing/saveStagedPages';
import type { LibraryStore, StagedPage } from './libraryStore';

/** Review opens without the outline after this long, and shows it when it arrives. */
export const MAX_DETECTION_WAIT_MS = 1500;

interface CaptureProgress {
  task: 'opening' | 'saving';
  completedCount: number;
  totalCount: number;
}

interface CaptureDraft {
  pages: DraftPage[];
  selectedIndex: number;
  /** Where the next photo goes while the camera is shown. Null during review. */
  insertionIndex: number | null;
  progress: CaptureProgress | null;
  failure: ImportFailure | null;
}

/** Actions that name no page apply to the selected one. None rejects: an error sets `failure`. */
interface CaptureState extends CaptureDraft {
  /** Opens the review of the photos, and deletes the files at `sourceUris`. */
  addPhotos(sourceUris: string[], origin?: PhotoOrigin): Promise<void>;
  /** Shows the page in review. */
  selectPage(index: number): void;
  /** Shows the camera for a page at the end. */
  showCamera(): void;
  dismissFailure(): void;
  retakePage(): void;
  removePage(): void;
  rotatePage(): void;
  adjustPage(changes: Partial<Omit<PageAdjustments, 'quarterTurnCount'>>): void;
  /** Returns null when saving fails, which keeps the draft, or when the draft is discarded meanwhile. */
  savePages(destination: PageDestination): Promise<SavedPageIds | null>;
  /** Stops the work in progress and deletes the draft's files. */
  discardDraft(): void;
}

export type CaptureStore = StoreApi<CaptureState>;

type Dependencies = Pick<
  Services,
  'fileStorage' | 'idGenerator' | 'imageManipulator' | 'imageProcessor' | 'notifier'
> & {
  libraryStore: LibraryStore;
};

const EMPTY_DRAFT: CaptureDraft = {
  pages: [],
  selectedIndex: 0,
  insertionIndex: 0,
  progress: null,
  failure: null,
};

const CROP_ONLY_MESSAGE: ToastMessage = {
  kind: 'info',
  title: "Couldn't straighten or clean up",
  detail: 'The photo is only cropped. You can still work on it.',
};

function describeSkippedPhotos(errors: unknown[], hasOtherPages: boolean): ImportFailure | null {
  if (errors.length === 0) {
    return null;
  }
  const failure = describeImportError(errors[0]);
  // Beside another page, "this image" would read as that page.
  return hasOtherPages ? { ...failure, title: `${formatCount(errors.length, 'photo')} not added` } : failure;
}

export function createCaptureStore(dependencies: Dependencies): CaptureStore {
  const { fileStorage, imageProcessor, libraryStore, notifier } = dependencies;
  let draftController = new AbortController();

  return createStore<CaptureState>((setState, getState) => {
    function updatePage(pageId: string, getUpdatedPage: (page: DraftPage) => DraftPage): void {
      // What is saved must be what the review showed.
      if (getState().progress?.task !== 'saving') {
        setState({
          pages: getState().pages.map((page) => (page.id === pageId ? getUpdatedPage(page) : page)),
        });
      }
    }

    function updateSelectedPage(getUpdatedPage: (page: DraftPage) => DraftPage): void {
      const { pages, selectedIndex } = getState();
      updatePage(pages[selectedIndex]?.id, getUpdatedPage);
    }

    async function insertPhoto(
      sourceUri: string,
      origin: PhotoOrigin,
      index: number,
      signal: AbortSignal,
    ): Promise<void> {
      const page = await createDraftPage(dependencies, sourceUri);
      if (signal.aborted) {
        return discardFiles(fileStorage, getDraftFileUris(page));
      }
      setState(({ pages }) => ({ pages: [...pages.slice(0, index), page, ...pages.slice(index)] }));
      const detection = imageProcessor
        .detectPageCorners(page.previewPhoto.uri)
        // Without the processor the whole frame is kept, and the user can still crop.
        .catch(() => null)
        .then((corners) =>
          updatePage(page.id, (currentPage) => applyDetectedCorners(currentPage, corners, origin)),
        );
      await pTimeout(detection, { milliseconds: MAX_DETECTION_WAIT_MS, message: false });
    }

    async function insertPhotos(
      sourceUris: string[],
      origin: PhotoOrigin,
      signal: AbortSignal,
    ): Promise<void> {
      const firstIndex = getState().insertionIndex ?? getState().pages.length;
      const errors: unknown[] = [];
      for (const [index, sourceUri] of sourceUris.entries()) {
        setState({ progress: { task: 'opening', completedCount: index, totalCount: sourceUris.length } });
        await insertPhoto(sourceUri, origin, firstIndex + index - errors.length, signal).catch((error) =>
          errors.push(error),
        );
        if (signal.aborted) {
          return;
        }
      }
      getState().selectPage(firstIndex);
      setState({ progress: null, failure: describeSkippedPhotos(errors, getState().pages.length > 0) });
    }

    return {
      ...EMPTY_DRAFT,

      async addPhotos(sourceUris, origin = 'file') {
        const { pages, selectedIndex, selectPage } = getState();
        if (pages.length + sourceUris.length > MAX_IMPORT_PAGE_COUNT) {
          selectPage(selectedIndex);
          setState({ failure: IMPORT_FAILURES.tooManyPages });
        } else if (sourceUris.length > 0) {
          await insertPhotos(sourceUris, origin, draftController.signal);
        }
        await discardFiles(fileStorage, sourceUris);
      },

      selectPage(index) {
        const { pages } = getState();
        setState(
          pages.length > 0
            ? { selectedIndex: Math.min(index, pages.length - 1), insertionIndex: null }
            : EMPTY_DRAFT,
        );
      },

      showCamera: () => setState({ insertionIndex: getState().pages.length, failure: null }),

      dismissFailure: () => setState({ failure: null }),

      retakePage() {
        const { insertionIndex, selectedIndex, removePage } = getState();
        // A double tap must not remove a second page.
        if (insertionIndex === null) {
          removePage();
          setState({ insertionIndex: selectedIndex });
        }
      },

      removePage() {
        const { pages, selectedIndex, selectPage } = getState();
        void discardFiles(fileStorage, getDraftFileUris(pages[selectedIndex]));
        setState({
          pages: pages.filter((_, index) => index !== selectedIndex),
          selectedIndex: 0,
          failure: null,
        });
        selectPage(selectedIndex);
      },

      rotatePage: () => updateSelectedPage(rotateDraftPage),

      adjustPage: (changes) => updateSelectedPage((page) => adjustDraftPage(page, changes)),

      async savePages(destination) {
        const { pages, progress } = getState();
        if (progress) {
          return null;
        }
        const { signal } = draftController;
        const renderPhoto = createPhotoRenderer(dependencies, () => notifier.displayToast(CROP_ONLY_MESSAGE));
        const stagedPages: StagedPage[] = [];
        try {
          for (const [index, page] of pages.entries()) {
            setState({
              progress: { task: 'saving', completedCount: index, totalCount: pages.length },
              failure: null,
            });
            stagedPages.push(buildStagedPage(await renderPhoto(page.photo, page.adjustments)));
            if (signal.aborted) {
              return null;
            }
          }
          const savedPageIds = await saveStagedPages(libraryStore, destination, stagedPages);
          return signal.aborted ? null : savedPageIds;
        } catch (error) {
          if (!signal.aborted) {
            setState({ progress: null, failure: describeImportError(error) });
          }
          return null;
        } finally {
          await discardFiles(
            fileStorage,
            stagedPages.map((page) => page.imageUri),
          );
        }
      },

      discardDraft() {
        draftController.abort();
        draftController = new AbortController();
        void discardFiles(fileStorage, getState().pages.flatMap(getDraftFileUris));
        setState(EMPTY_DRAFT);
      },
    };
  });
}
