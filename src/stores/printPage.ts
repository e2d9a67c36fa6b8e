import pTimeout from 'p-timeout';

import type { WorksheetContent } from '../domain/content/types';
import { buildPageHtml } from '../domain/export/buildPageHtml';
import { computePaperSize, type PageSizeOption } from '../domain/export/paperSize';
import { getPageMetrics } from '../domain/geometry/pageMetrics';
import type { Worksheet } from '../domain/library/types';
import type { FileStorage } from '../services/fileStorage';
import type { PdfGenerator, PrintedPdf } from '../services/pdfGenerator';

/** A print WebView that the system has ended never settles its promise. */
export const PRINT_TIMEOUT_MS = 60_000;

export interface PrintDependencies {
  fileStorage: FileStorage;
  pdfGenerator: PdfGenerator;
}

export interface PrintOptions {
  title: string;
  pageSize: PageSizeOption;
  includeDrawings: boolean;
}

/** Returns a temporary PDF whose first page is `worksheet`. */
export async function printPage(
  { fileStorage, pdfGenerator }: PrintDependencies,
  worksheet: Worksheet,
  content: WorksheetContent,
  { title, pageSize, includeDrawings }: PrintOptions,
): Promise<PrintedPdf> {
  const hasImage = (await fileStorage.getByteCount(worksheet.imageUri)) !== null;
  const page = {
    metrics: getPageMetrics(worksheet),
    jpegBase64: hasImage ? await fileStorage.readBase64(worksheet.imageUri) : null,
    content: includeDrawings ? content : { ...content, strokes: [] },
  };
  const fontBase64 = await fileStorage.readBase64(await pdfGenerator.getFontUri());
  const paperSize = computePaperSize(page.metrics, pageSize);
  const html = buildPageHtml(page, { title, paperSize, fontBase64 });
  return pTimeout(pdfGenerator.printHtml(html, paperSize), { milliseconds: PRINT_TIMEOUT_MS });
}
