import { PDFDocument } from '@cantoo/pdf-lib';

import type { Size } from '../../src/domain/geometry/types';
import type { InMemoryFileStorage } from './inMemoryFileStorage';

const FONT_URI = 'file:///bundle/Inter.ttf';

/** Records each request. Like iOS at its worst, it prints a blank second page. */
export function createFakePdfGenerator(fileStorage: InMemoryFileStorage) {
  const printRequests: { html: string; paperSize: Size }[] = [];
  return {
    printRequests,
    async getFontUri() {
      fileStorage.files.set(FONT_URI, Uint8Array.of(0, 1, 0, 0));
      return FONT_URI;
    },
    async printHtml(html: string, paperSize: Size) {
      printRequests.push({ html, paperSize });
      const pdfDocument = await PDFDocument.create();
      pdfDocument.addPage([paperSize.width, paperSize.height]);
      pdfDocument.addPage([paperSize.width, paperSize.height]);
      const uri = `file:///cache/Print/${printRequests.length}.pdf`;
      fileStorage.files.set(uri, await pdfDocument.save());
      return { uri, pageCount: pdfDocument.getPageCount() };
    },
  };
}
