import { createStore, type StoreApi } from 'zustand/vanilla';

import { buildPdfFileName } from '../domain/export/buildPdfFileName';
import { createPdfAssembler } from '../domain/export/createPdfAssembler';
import type { PageSizeOption } from '../domain/export/paperSize';
import type { Worksheet } from '../domain/library/types';
import type { FileSharer } from '../services/fileSharer';
import type { FileLocation } from '../services/fileStorage';
import type { Notifier } from '../services/notifier';
import { StorageFullError } from '../services/storageFullError';
import type { ContentStore } from './contentStore';
import { createPagePrinter, type PagePrinterDependencies } from './createPagePrinter';

/** The finished PDF is held in memory, at up to about 1 MB a page. */
export const MAX_EXPORT_PAGE_COUNT = 200;

export interface ExportRequest {
  title: string;
  pages: Worksheet[];
  pageSize: PageSizeOption;
  includeDrawings: boolean;
}

export interface ExportState {
  status: 'idle' | 'running' | 'failed' | 'storageFull';
  printedPageCount: number;
  /** Creates the PDF and opens the share sheet. Resolves with true after that sheet has closed. */
  exportPdf(request: ExportRequest): Promise<boolean>;
  /** Abandons a running export and clears a failure. */
  cancelExport(): void;
}

export type ExportStore = StoreApi<ExportState>;

interface ExportDependencies extends PagePrinterDependencies {
  contentStore: ContentStore;
  fileSharer: FileSharer;
  notifier: Notifier;
}

export function createExportStore(dependencies: ExportDependencies): ExportStore {
  const { contentStore, fileSharer, fileStorage, notifier } = dependencies;
  const pagePrinter = createPagePrinter(dependencies);
  let activeRequest: ExportRequest | null = null;
  let sharedFileUri: string | null = null;

  /** The receiving app may read the file late, so it stays until the next export or launch. */
  async function sharePdf(pdfBytes: Uint8Array, fileName: string): Promise<void> {
    if (sharedFileUri !== null) {
      await fileStorage.deleteFile(sharedFileUri);
    }
    const location: FileLocation = { directory: 'temporary', fileName };
    await fileStorage.writeBytes(location, pdfBytes);
    sharedFileUri = fileStorage.getFileUri(location);
    notifier.announceText('PDF ready');
    await fileSharer.shareFile({ uri: sharedFileUri, fileName, mimeType: 'application/pdf' });
  }

  return createStore<ExportState>((set) => {
    /** Returns null when the export was cancelled. */
    async function buildPdf(request: ExportRequest): Promise<Uint8Array | null> {
      const assembler = await createPdfAssembler(request.title);
      for (const [pageIndex, worksheet] of request.pages.entries()) {
        const content = await contentStore.getState().readContent(worksheet.id);
        const printedContent = request.includeDrawings ? content : { ...content, strokes: [] };
        await assembler.appendFirstPage(
          await pagePrinter.printPage(worksheet, printedContent, request.pageSize),
        );
        if (activeRequest !== request) {
          return null;
        }
        set({ printedPageCount: pageIndex + 1 });
      }
      return assembler.buildBytes();
    }

    return {
      status: 'idle',
      printedPageCount: 0,

      async exportPdf(request) {
        activeRequest = request;
        set({ status: 'running', printedPageCount: 0 });
        notifier.announceText('Creating PDF');
        try {
          const pdfBytes = await buildPdf(request);
          if (pdfBytes === null) {
            return false;
          }
          await sharePdf(pdfBytes, buildPdfFileName(request.title));
          set({ status: 'idle' });
          return true;
        } catch (error) {
          if (activeRequest === request) {
            set({ status: error instanceof StorageFullError ? 'storageFull' : 'failed' });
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
