import type { ImportErrorCode } from '../../../domain/capture/importError';
import type { CropCorners, PageAdjustments } from '../../../domain/capture/types';
import type { AnswerField } from '../../../domain/content/types';
import type { Size } from '../../../domain/geometry/types';
import type { RecognizedBlock, RecognizedWord } from '../../../domain/recognition/types';

export interface EncodedImage extends Size {
  jpegBase64: string;
}

export interface PhotoSignatures {
  detectPageCorners(input: { imageBase64: string }): CropCorners | null;
  renderPhoto(input: { imageBase64: string; adjustments: PageAdjustments }): EncodedImage;
  detectAnswerFields(input: { imageBase64: string; words: RecognizedWord[] }): AnswerField[];
}

export interface PdfSignatures {
  /** Replaces the loaded PDF with an empty buffer for the chunks of the next. */
  allocatePdf(input: { byteCount: number }): void;
  writePdfChunk(input: { offset: number; base64: string }): void;
  /** Parses the buffer and returns the page count. */
  loadPdf(input: { documentId: string }): number;
  isPdfLoaded(input: { documentId: string }): boolean;
  renderPdfPage(input: { pageNumber: number }): { image: EncodedImage; recognizedBlocks?: RecognizedBlock[] };
  renderPdfThumbnail(input: { pageNumber: number }): EncodedImage;
  closePdf(input: { documentId: string }): void;
}

export interface AssemblySignatures {
  startAssembly(input: { title: string }): void;
  appendFirstPage(input: { pdfBase64: string }): void;
  /** The first call completes the PDF, and each call returns its next bytes. */
  readAssembledChunk(input: { maxByteCount: number }): { base64: string; isLast: boolean };
}

/** What the WebView can do. Every input and output crosses the bridge as JSON. */
type OperationSignatures = PhotoSignatures & PdfSignatures & AssemblySignatures;

export type OperationName = keyof OperationSignatures;
export type OperationInput<Name extends OperationName> = Parameters<OperationSignatures[Name]>[0];
export type OperationOutput<Name extends OperationName> = ReturnType<OperationSignatures[Name]>;

export type Operations<Names extends OperationName = OperationName> = {
  [Name in Names]: (input: OperationInput<Name>) => Promise<OperationOutput<Name>>;
};

export interface ProcessorRequest<Name extends OperationName = OperationName> {
  operation: Name;
  input: OperationInput<Name>;
}

export interface ProcessorResponse {
  output?: unknown;
  error?: { code: ImportErrorCode; message: string };
}
