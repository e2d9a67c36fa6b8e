import type { CropCorners, ImageFile, PageAdjustments } from '../domain/capture/types';
import type { AnswerField } from '../domain/content/types';
import type { RecognizedBlock, RecognizedWord } from '../domain/recognition/types';
import type { FileLocation } from './fileStorage';

export interface RenderedPdfPage {
  image: ImageFile;
  /** The page's own text in the pixels of `image`. Absent when the page has no usable text. */
  recognizedBlocks?: RecognizedBlock[];
}

export interface PdfDocument {
  pageCount: number;
  /** `pageNumber` starts at 1. */
  renderPage(pageNumber: number): Promise<RenderedPdfPage>;
  renderThumbnail(pageNumber: number): Promise<ImageFile>;
  /** Frees the document's memory. It never rejects. */
  closeDocument(): Promise<void>;
}

/**
 * Pixel and PDF work, one call at a time, off the JS and UI threads. Rendered images are temporary JPEGs,
 * which the caller deletes. Methods reject with ImportError, or with StorageFullError on a full disk.
 */
export interface ImageProcessor {
  /** Starts the processor ahead of its first call, which would otherwise wait for that. */
  preloadProcessor(): void;
  /** Returns null when the whole frame should be kept. */
  detectPageCorners(imageUri: string): Promise<CropCorners | null>;
  /** Transparent pixels become white. */
  renderPhoto(imageUri: string, adjustments: PageAdjustments): Promise<ImageFile>;
  detectAnswerFields(imageUri: string, words: RecognizedWord[]): Promise<AnswerField[]>;
  openPdf(pdfUri: string): Promise<PdfDocument>;
  /** Writes one PDF with the first page of each of `pdfUris`. Leaves no file when it rejects. */
  joinFirstPages(pdfUris: string[], title: string, destination: FileLocation): Promise<void>;
}
