import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { buildPdfFileName } from '../domain/export/buildPdfFileName';
import type { Worksheet } from '../domain/library/types';
import { UnreadableValueError } from '../persistence/storedValue';
import type { FileSharer } from '../services/fileSharer';
import type { FileLocation } from '../services/fileStorage';
import type { ImageProcessor } from '../services/imageProcessor';
import type { Notifier } from '../services/notifier';
import type { PrintedPdf } from '../services/pdfGenerator';
import { StorageFullError } from '../services/storageFullError';
import type { ContentStore } from './contentStore';
import { type PrintDependencies, type PrintOptions, printPage } from './printPage';

/** The pages are joined in memory, at up to about 1 MB each. */
export const MAX_EXPORT_PAGE_COUNT = 200;

interface ExportRequest extends PrintOptions {
  pages: Worksheet[];
}

export type ExportFailure = 'failed' | 'storageFull' | 'unreadablePage';

export interface ExportState {
  status: 'idle' | 'running' | ExportFailure;
  /** With the status "unreadablePage", also the index of that page. */
  printedPageCount: number;
  /** Creates the PDF and opens the share sheet. Resolves with true after that sheet has closed. */
  exportPdf(request: ExportRequest): Promise<boolean>;
  /** Abandons a running export and clears a failure. */
  cancelExport(): void;
}

export type ExportStore = StoreApi<ExportState>;

interface ExportDependencies extends PrintDependencies {
  contentStore: ContentStore;
  fileSharer: FileSharer;
  imageProcessor: ImageProcessor;
  notifier: Notifier;
}

function classifyFailure(error: unknown): ExportFailure {
  if (error instanceof UnreadableValueError) {
    return 'unreadablePage';
  }
  return error instanceof StorageFullError ? 'storageFull' : 'failed';
}

export function createExportStore(dependencies: ExportDependencies): ExportStore {
  const { contentStore, fileSharer, fileStorage, imageProcessor, notifier } = dependencies;
  // The printer takes one call at a time, and a cancelled export may still be in its last one.
  const runExclusive = pLimit(1);
  let activeRequest: ExportRequest | null = null;
  // The receiving app may read a shared file late, so it stays until the next export or launch.
  let latestPdfUri: string | null = null;

  async function assemblePdf(printedPdfs: PrintedPdf[], title: string): Promise<string> {
    const location: FileLocation = { directory: 'temporary', fileName: buildPdfFileName(title) };
    if (latestPdfUri !== null) {
      await fileStorage.deleteFile(latestPdfUri);
    }
    if (printedPdfs.length === 1 && printedPdfs[0].pageCount === 1) {
      await fileStorage.moveFile(printedPdfs[0].uri, location);
    } else {
      const printedUris = printedPdfs.map(({ uri }) => uri);
      await imageProcessor.joinFirstPages(printedUris, title, location);
    }
    latestPdfUri = fileStorage.getFileUri(location);
    return latestPdfUri;
  }

  return createStore<ExportState>((set) => {
    /** Returns the URI of the finished PDF, or null when the export was cancelled. */
    async function createPdf(request: ExportRequest): Promise<string | null> {
      const printedPdfs: PrintedPdf[] = [];
      try {
        for (const worksheet of request.pages) {
          const content = await contentStore.getState().readContent(worksheet.id);
          printedPdfs.push(await printPage(dependencies, worksheet, content, request));
          if (activeRequest !== request) {
            return null;
          }
          set({ printedPageCount: printedPdfs.length });
        }
        const pdfUri = await assemblePdf(printedPdfs, request.title);
        return activeRequest === request ? pdfUri : null;
      } finally {
        await Promise.allSettled(printedPdfs.map(({ uri }) => fileStorage.deleteFile(uri)));
      }
    }

    return {
      status: 'idle',
      printedPageCount: 0,

      async exportPdf(request) {
        activeRequest = request;
        set({ status: 'running', printedPageCount: 0 });
        notifier.announceText('Creating PDF');
        try {
          const uri = await runExclusive(() => createPdf(request));
          if (uri === null) {
            return false;
          }
          notifier.announceText('PDF ready');
          await fileSharer.shareFile({
            uri,
            fileName: buildPdfFileName(request.title),
            mimeType: 'application/pdf',
          });
          set({ status: 'idle' });
          return true;
        } catch (error) {
          if (activeRequest === request) {
            set({ status: classifyFailure(error) });
            notifier.announceText("Couldn't create PDF");
          }
          return false;
        }
      },

      cancelExport() {
        activeRequest = null;
        set({ status: 'idle' });
      },
    };
  });
}
