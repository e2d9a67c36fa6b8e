import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { ImportError } from '../domain/capture/importError';
import { MAX_IMPORT_PAGE_COUNT } from '../domain/capture/importLimits';
import type { ImageFile, PageDestination } from '../domain/capture/types';
import { buildTitleFromFileName } from '../domain/pdfImport/buildTitleFromFileName';
import { listPageNumbers, needsPageSelection } from '../domain/pdfImport/pageSelection';
import { ignoreError } from '../persistence/ignoreError';
import type { PickedFile } from '../services/filePicker';
import type { PdfDocument } from '../services/imageProcessor';
import type { Services } from '../services/services';
import { describeImportError, IMPORT_FAILURES, type ImportFailure } from './importing/describeImportError';
import { discardFiles } from './importing/discardFiles';
import { openPdfFile } from './importing/openPdfFile';
import { buildStagedPage, type SavedPageIds, saveStagedPages } from './importing/saveStagedPages';
import type { LibraryStore, StagedPage } from './libraryStore';

export type PdfImportStep =
  | { name: 'opening' }
  | { name: 'selecting'; failure?: ImportFailure }
  | { name: 'importing'; completedCount: number; totalCount: number; latestImage?: ImageFile }
  | { name: 'failed'; failure: ImportFailure; canRetry: boolean }
  | { name: 'saved'; savedPageIds: SavedPageIds };

interface PdfImportData {
  step: PdfImportStep;
  pageCount: number;
  /** In page order. */
  selectedPageNumbers: number[];
  thumbnailByPageNumber: Record<number, ImageFile>;
}

/** No action rejects: an error is described in `step`. */
interface PdfImportState extends PdfImportData {
  /** Imports a short file at once, and stops at `selecting` for a long one. */
  openFile(file: PickedFile, destination: PageDestination): Promise<void>;
  retryImport(): Promise<void>;
  /** Skips the page when `signal` aborts before its turn, such as when it is scrolled out of view. */
  loadThumbnail(pageNumber: number, signal: AbortSignal): Promise<void>;
  selectPages(pageNumbers: number[]): void;
  importSelectedPages(): Promise<void>;
  /** Stops rendering and returns to `selecting`. */
  cancelImport(): void;
  /** Stops the work in progress and deletes the file and its thumbnails. */
  closeFile(): Promise<void>;
}

export type PdfImportStore = StoreApi<PdfImportState>;

type Dependencies = Pick<Services, 'fileStorage' | 'imageProcessor'> & { libraryStore: LibraryStore };

interface ImportSession {
  file: PickedFile;
  destination: PageDestination;
  document?: PdfDocument;
}

const INITIAL_DATA: PdfImportData = {
  step: { name: 'opening' },
  pageCount: 0,
  selectedPageNumbers: [],
  thumbnailByPageNumber: {},
};

function buildFailureStep(error: unknown, pageCount: number): PdfImportStep {
  const failure = describeImportError(error);
  const canRetry = !(error instanceof ImportError) || error.code === 'processorFailed';
  return needsPageSelection(pageCount)
    ? { name: 'selecting', failure }
    : { name: 'failed', failure, canRetry };
}

export function createPdfImportStore(dependencies: Dependencies): PdfImportStore {
  const { fileStorage, libraryStore } = dependencies;
  const runThumbnailTask = pLimit(1);
  let session: ImportSession | null = null;
  let taskController = new AbortController();

  return createStore<PdfImportState>((setState, getState) => {
    /** Runs `task` in place of the previous one, and shows its error unless it has been aborted. */
    async function runTask(
      task: (session: ImportSession, signal: AbortSignal) => Promise<void>,
    ): Promise<void> {
      if (!session) {
        return;
      }
      taskController.abort();
      taskController = new AbortController();
      const { signal } = taskController;
      try {
        await task(session, signal);
      } catch (error) {
        if (!signal.aborted) {
          setState({ step: buildFailureStep(error, getState().pageCount) });
        }
      }
    }

    async function openDocument(currentSession: ImportSession, signal: AbortSignal): Promise<void> {
      setState({ step: { name: 'opening' } });
      const document = currentSession.document ?? (await openPdfFile(dependencies, currentSession.file.uri));
      if (signal.aborted) {
        return document.closeDocument();
      }
      currentSession.document = document;
      const { pageCount } = document;
      if (needsPageSelection(pageCount)) {
        setState({ pageCount, step: { name: 'selecting' } });
      } else {
        setState({ pageCount, selectedPageNumbers: listPageNumbers(pageCount) });
        await importPages(currentSession, signal);
      }
    }

    async function importPages(
      { file, destination, document }: ImportSession,
      signal: AbortSignal,
    ): Promise<void> {
      if (!document) {
        throw new Error('importPages was called before the document opened');
      }
      const { selectedPageNumbers } = getState();
      const totalCount = selectedPageNumbers.length;
      const pages: StagedPage[] = [];
      setState({ step: { name: 'importing', completedCount: 0, totalCount } });
      try {
        for (const pageNumber of selectedPageNumbers) {
          const { image, recognizedBlocks } = await document.renderPage(pageNumber);
          pages.push({ ...buildStagedPage(image), recognizedBlocks });
          if (signal.aborted) {
            return;
          }
          setState({
            step: { name: 'importing', completedCount: pages.length, totalCount, latestImage: image },
          });
        }
        const savedPageIds = await saveStagedPages(
          libraryStore,
          destination,
          pages,
          buildTitleFromFileName(file.fileName),
        );
        if (!signal.aborted) {
          setState({ step: { name: 'saved', savedPageIds } });
        }
      } finally {
        await discardFiles(
          fileStorage,
          pages.map((page) => page.imageUri),
        );
      }
    }

    async function renderThumbnail(pageNumber: number, signal: AbortSignal): Promise<void> {
      const document = session?.document;
      if (!document || signal.aborted || pageNumber in getState().thumbnailByPageNumber) {
        return;
      }
      const thumbnail = await document.renderThumbnail(pageNumber);
      if (document === session?.document) {
        setState({ thumbnailByPageNumber: { ...getState().thumbnailByPageNumber, [pageNumber]: thumbnail } });
      } else {
        await discardFiles(fileStorage, [thumbnail.uri]);
      }
    }

    return {
      ...INITIAL_DATA,

      openFile(file, destination) {
        session = { file, destination };
        return runTask(openDocument);
      },

      retryImport: () => runTask(openDocument),

      // A page without a thumbnail can still be selected, and importing it reports the cause.
      loadThumbnail: (pageNumber, signal) =>
        runThumbnailTask(() => renderThumbnail(pageNumber, signal)).catch(ignoreError),

      selectPages(selectedPageNumbers) {
        const isOverLimit = selectedPageNumbers.length > MAX_IMPORT_PAGE_COUNT;
        const failure = isOverLimit ? IMPORT_FAILURES.tooManyPages : undefined;
        setState({ selectedPageNumbers, step: { name: 'selecting', failure } });
      },

      async importSelectedPages() {
        if (canImportSelection(getState())) {
          await runTask(importPages);
        }
      },

      cancelImport() {
        taskController.abort();
        setState({ step: { name: 'selecting' } });
      },

      async closeFile() {
        if (!session) {
          return;
        }
        const { file, document } = session;
        const thumbnailUris = Object.values(getState().thumbnailByPageNumber).map(
          (thumbnail) => thumbnail.uri,
        );
        taskController.abort();
        session = null;
        setState(INITIAL_DATA);
        await Promise.all([
          discardFiles(fileStorage, [file.uri, ...thumbnailUris]),
          document?.closeDocument(),
        ]);
      },
    };
  });
}

export function canImportSelection({ step, selectedPageNumbers }: PdfImportData): boolean {
  return (
    step.name === 'selecting' &&
    selectedPageNumbers.length > 0 &&
    selectedPageNumbers.length <= MAX_IMPORT_PAGE_COUNT
  );
}
