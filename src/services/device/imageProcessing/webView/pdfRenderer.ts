// The worker module assigns itself to `globalThis.pdfjsWorker`, so pdf.js loads no worker script.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';

import { toByteArray } from 'base64-js';
import {
  getDocument,
  type PageViewport,
  PasswordException,
  type PDFDocumentProxy,
  type PDFPageProxy,
  VerbosityLevel,
} from 'pdfjs-dist/legacy/build/pdf.mjs';

import pdfResources from '../../../../../generated/pdfResources.json';
import { limitSize } from '../../../../domain/capture/imageSizes';
import { ImportError } from '../../../../domain/capture/importError';
import { buildRecognizedBlocks } from '../../../../domain/pdfImport/buildRecognizedBlocks';
import { isPageTextUsable } from '../../../../domain/pdfImport/isPageTextUsable';
import type { RecognizedBlock } from '../../../../domain/recognition/types';
import type { EncodedImage } from '../protocol';
import { drawJpeg } from './canvasImages';
import { readPageContent } from './readPageContent';

const RESOURCE_BASE64_BY_FILE_NAME: Record<string, string | undefined> = pdfResources;

/** Gives pdf.js its standard fonts, CMaps and image decoders from the bundle instead of from a URL. */
class BundledDataFactory {
  async fetch({ filename }: { filename: string }): Promise<Uint8Array> {
    const base64 = RESOURCE_BASE64_BY_FILE_NAME[filename];
    if (base64 === undefined) {
      throw new Error(`pdfResources.json has no entry for ${filename}`);
    }
    return toByteArray(base64);
  }
}

export async function loadDocument(data: Uint8Array): Promise<PDFDocumentProxy> {
  const loadingTask = getDocument({
    data,
    BinaryDataFactory: BundledDataFactory,
    // Android has no system font with the metrics of Helvetica or Times.
    useSystemFonts: false,
    verbosity: VerbosityLevel.ERRORS,
  });
  try {
    return await loadingTask.promise;
  } catch (error) {
    await loadingTask.destroy();
    throw new ImportError(
      error instanceof PasswordException ? 'passwordProtectedPdf' : 'damagedPdf',
      `${error}`,
    );
  }
}

/** The viewport applies the page's rotation and crop box. */
function getViewport(page: PDFPageProxy, longEdgePixels: number): PageViewport {
  const { width, height } = page.getViewport({ scale: 1 });
  return page.getViewport({ scale: longEdgePixels / Math.max(width, height) });
}

export function renderPageImage(page: PDFPageProxy, longEdgePixels: number): Promise<EncodedImage> {
  const viewport = getViewport(page, longEdgePixels);
  // The print intent does not wait for animation frames, which a hidden WebView may not receive.
  return drawJpeg(
    limitSize(viewport, longEdgePixels),
    ({ canvas }) => page.render({ canvas, viewport, intent: 'print' }).promise,
  );
}

/** Returns undefined when the page has no usable text. */
export async function readPageText(
  page: PDFPageProxy,
  longEdgePixels: number,
): Promise<RecognizedBlock[] | undefined> {
  const viewport = getViewport(page, longEdgePixels);
  const content = await readPageContent(page, viewport);
  return isPageTextUsable(content) ? buildRecognizedBlocks(content.textRuns, viewport) : undefined;
}
