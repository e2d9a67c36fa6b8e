import type { PdfTextRun } from '../../../src/domain/pdfImport/types';

/** By default each character is 10 pixels wide and 20 high. */
export function buildTextRun(text: string, overrides: Partial<PdfTextRun> = {}): PdfTextRun {
  return {
    text,
    x: 100,
    baselineY: 100,
    width: text.length * 10,
    fontSize: 20,
    isUpright: true,
    isRightToLeft: false,
    glyphWidths: new Map(),
    ...overrides,
  };
}
