import { PDFDocument } from '@cantoo/pdf-lib';

export interface PdfAssembler {
  /** Only the first page is taken, because iOS sometimes prints a blank second one. */
  appendFirstPage(pdfBytes: Uint8Array): Promise<void>;
  buildBytes(): Promise<Uint8Array>;
}

/** Joins separately printed pages, which can differ in size, without re-encoding their images. */
export async function createPdfAssembler(title: string): Promise<PdfAssembler> {
  const outputDocument = await PDFDocument.create();
  outputDocument.setTitle(title);
  outputDocument.setCreator('Sheetlark');
  return {
    async appendFirstPage(pdfBytes) {
      const [firstPage] = await outputDocument.copyPages(await PDFDocument.load(pdfBytes), [0]);
      outputDocument.addPage(firstPage);
    },
    buildBytes: () => outputDocument.save({ useObjectStreams: false }),
  };
}
