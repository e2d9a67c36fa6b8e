import pLimit from 'p-limit';
import pTimeout from 'p-timeout';

import type { WorksheetContent } from '../domain/content/types';
import { buildPageHtml } from '../domain/export/buildPageHtml';
import { computePaperSize, type PageSizeOption } from '../domain/export/paperSize';
import { getPageMetrics } from '../domain/geometry/pageMetrics';
import type { Worksheet } from '../domain/library/types';
import type { FileStorage } from '../services/fileStorage';
import type { PdfGenerator } from '../services/pdfGenerator';

/** A print WebView that the system has ended never settles its promise. */
export const PRINT_TIMEOUT_MS = 60_000;

export interface PagePrinterDependencies {
  fileStorage: FileStorage;
  pdfGenerator: PdfGenerator;
}

interface PagePrinter {
  /** Returns the bytes of a PDF whose first page is `worksheet`. Calls run one at a time. */
  printPage(worksheet: Worksheet, content: WorksheetContent, pageSize: PageSizeOption): Promise<Uint8Array>;
}

export function createPagePrinter({ fileStorage, pdfGenerator }: PagePrinterDependencies): PagePrinter {
  const runInQueue = pLimit(1);
  return {
    async printPage(worksheet, content, pageSize) {
      const hasImage = (await fileStorage.getByteCount(worksheet.imageUri)) !== null;
      const jpegBase64 = hasImage ? await fileStorage.readBase64(worksheet.imageUri) : null;
      const fontBase64 = await fileStorage.readBase64(await pdfGenerator.getFontUri());
      const metrics = getPageMetrics(worksheet);
      const paperSize = computePaperSize(metrics, pageSize);
      const html = buildPageHtml({ metrics, jpegBase64, content }, paperSize, fontBase64);
      const pdfUri = await runInQueue(() =>
        pTimeout(pdfGenerator.printHtml(html, paperSize), { milliseconds: PRINT_TIMEOUT_MS }),
      );
      try {
        return await fileStorage.readBytes(pdfUri);
      } finally {
        await fileStorage.deleteFile(pdfUri);
      }
    },
  };
}
