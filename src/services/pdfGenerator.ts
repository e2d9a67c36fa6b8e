import type { Size } from '../domain/geometry/types';

export interface PdfGenerator {
  /** Returns the local URI of the font that answers are typed in. */
  getFontUri(): Promise<string>;
  /** Prints `html` on pages of `paperSize` whole points. Returns the URI of a PDF in the cache directory. */
  printHtml(html: string, paperSize: Size): Promise<string>;
}
