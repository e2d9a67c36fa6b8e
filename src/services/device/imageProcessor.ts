import { fromByteArray } from 'base64-js';
import pLimit from 'p-limit';

import type { ImageFile } from '../../domain/capture/types';
import type { FileLocation, FileStorage } from '../fileStorage';
import type { IdGenerator } from '../idGenerator';
import type { ImageProcessor, PdfDocument } from '../imageProcessor';
import { createPageJoiner } from './imageProcessing/createPageJoiner';
import type { ProcessorBridge } from './imageProcessing/createProcessorBridge';
import type { EncodedImage } from './imageProcessing/protocol';

/** A chunk crosses as the text of one injected script, and its encoding holds the JS thread briefly. */
export const PDF_CHUNK_BYTE_COUNT = 256 * 1024;

interface Dependencies {
  bridge: ProcessorBridge;
  fileStorage: FileStorage;
  idGenerator: IdGenerator;
}

export function createDeviceImageProcessor({
  bridge,
  fileStorage,
  idGenerator,
}: Dependencies): ImageProcessor {
  const { callOperation } = bridge;
  // The WebView holds one PDF, so a transfer must not interleave with the calls for another document.
  const runPdfTask = pLimit(1);

  async function writeImage({ jpegBase64, width, height }: EncodedImage): Promise<ImageFile> {
    const location: FileLocation = { directory: 'temporary', fileName: `${idGenerator.generateId()}.jpg` };
    await fileStorage.writeBase64(location, jpegBase64);
    return { uri: fileStorage.getFileUri(location), width, height };
  }

  /** Returns the page count. */
  async function transferPdf(pdfUri: string, documentId: string): Promise<number> {
    const byteCount = (await fileStorage.getByteCount(pdfUri)) ?? 0;
    await callOperation('allocatePdf', { byteCount });
    for (let offset = 0; offset < byteCount; offset += PDF_CHUNK_BYTE_COUNT) {
      const chunkByteCount = Math.min(PDF_CHUNK_BYTE_COUNT, byteCount - offset);
      const chunk = await fileStorage.readByteRange(pdfUri, offset, chunkByteCount);
      await callOperation('writePdfChunk', { offset, base64: fromByteArray(chunk) });
    }
    return callOperation('loadPdf', { documentId });
  }

  async function openPdf(pdfUri: string): Promise<PdfDocument> {
    const documentId = idGenerator.generateId();

    function runWithDocument<Result>(task: () => Promise<Result>): Promise<Result> {
      return runPdfTask(async () => {
        // A WebView that has been restarted no longer has the document.
        if (!(await callOperation('isPdfLoaded', { documentId }))) {
          await transferPdf(pdfUri, documentId);
        }
        return task();
      });
    }

    return {
      pageCount: await runPdfTask(() => transferPdf(pdfUri, documentId)),

      async renderPage(pageNumber) {
        const page = await runWithDocument(() => callOperation('renderPdfPage', { pageNumber }));
        return { ...page, image: await writeImage(page.image) };
      },

      async renderThumbnail(pageNumber) {
        return writeImage(await runWithDocument(() => callOperation('renderPdfThumbnail', { pageNumber })));
      },

      // The call fails only when the WebView has ended, which also frees the document.
      closeDocument: () => runPdfTask(() => callOperation('closePdf', { documentId })).catch(() => {}),
    };
  }

  return {
    preloadProcessor: bridge.startSession,
    openPdf,
    joinFirstPages: createPageJoiner(bridge, fileStorage),

    async detectPageCorners(imageUri) {
      return callOperation('detectPageCorners', { imageBase64: await fileStorage.readBase64(imageUri) });
    },

    async renderPhoto(imageUri, adjustments) {
      const imageBase64 = await fileStorage.readBase64(imageUri);
      return writeImage(await callOperation('renderPhoto', { imageBase64, adjustments }));
    },

    async detectAnswerFields(imageUri, words) {
      return callOperation('detectAnswerFields', {
        imageBase64: await fileStorage.readBase64(imageUri),
        words,
      });
    },
  };
}
