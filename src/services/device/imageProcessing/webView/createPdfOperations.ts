import { toByteArray } from 'base64-js';
import type { PDFDocumentProxy, PDFPageProxy } from 'pdfjs-dist';

import { ImportError } from '../../../../domain/capture/importError';
import { MAX_IMAGE_EDGE_PIXELS } from '../../../../domain/capture/importLimits';
import { THUMBNAIL_TRANSFORM } from '../../../imageManipulator';
import type { Operations, PdfSignatures } from '../protocol';
import type * as PdfRenderer from './pdfRenderer';

/** pdf.js needs Safari 18 or Chrome 125, which are the first versions to support both declarations. */
function isPdfJsSupported(): boolean {
  return CSS.supports('content-visibility', 'auto') && CSS.supports('width', 'round(1px, 1px)');
}

function requirePdfRenderer(): typeof PdfRenderer {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Defers the evaluation of pdf.js without a separate bundle.
  return require('./pdfRenderer');
}

export function createPdfOperations(): Operations<keyof PdfSignatures> {
  let pdfBytes = new Uint8Array();
  let loadedPdf: { documentId: string; document: PDFDocumentProxy } | null = null;

  async function unloadPdf(): Promise<void> {
    const loadingTask = loadedPdf?.document.loadingTask;
    loadedPdf = null;
    await loadingTask?.destroy();
  }

  async function readPage<Result>(
    pageNumber: number,
    task: (page: PDFPageProxy) => Promise<Result>,
  ): Promise<Result> {
    if (!loadedPdf) {
      throw new Error(`page ${pageNumber} was requested before loadPdf`);
    }
    try {
      const page = await loadedPdf.document.getPage(pageNumber);
      return await task(page).finally(() => page.cleanup());
    } catch (error) {
      throw new ImportError('damagedPdf', `page ${pageNumber} is unreadable: ${error}`);
    }
  }

  return {
    async allocatePdf({ byteCount }) {
      if (!isPdfJsSupported()) {
        throw new ImportError('outdatedWebView', `pdf.js does not support ${navigator.userAgent}`);
      }
      await unloadPdf();
      pdfBytes = new Uint8Array(byteCount);
    },

    async writePdfChunk({ offset, base64 }) {
      pdfBytes.set(toByteArray(base64), offset);
    },

    async loadPdf({ documentId }) {
      // pdf.js takes ownership of the buffer, which leaves `pdfBytes` empty.
      loadedPdf = { documentId, document: await requirePdfRenderer().loadDocument(pdfBytes) };
      return loadedPdf.document.numPages;
    },

    isPdfLoaded: async ({ documentId }) => loadedPdf?.documentId === documentId,

    renderPdfPage: ({ pageNumber }) =>
      readPage(pageNumber, async (page) => ({
        image: await requirePdfRenderer().renderPageImage(page, MAX_IMAGE_EDGE_PIXELS),
        recognizedBlocks: await requirePdfRenderer().readPageText(page, MAX_IMAGE_EDGE_PIXELS),
      })),

    renderPdfThumbnail: ({ pageNumber }) =>
      readPage(pageNumber, (page) =>
        requirePdfRenderer().renderPageImage(page, THUMBNAIL_TRANSFORM.maxEdgePixels),
      ),

    async closePdf({ documentId }) {
      if (loadedPdf?.documentId === documentId) {
        await unloadPdf();
      }
    },
  };
}
