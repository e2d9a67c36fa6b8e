import type { Size } from '../domain/geometry/types';

export interface PrintedPdf {
  /** A file in the cache directory, which the caller deletes. */
  uri: string;
  /** Exact on iOS, which sometimes adds a blank page; an estimate on Android. */
  pageCount: number;
}

export interface PdfGenerator {
  /** Returns the local URI of the font that answers are typed in. */
  getFontUri(): Promise<string>;
  /** Prints `html` on pages of `paperSize` whole points. */
  printHtml(html: string, paperSize: Size): Promise<PrintedPdf>;
}
