import { ImportError } from '../../domain/capture/importError';
import { MAX_PDF_MEGABYTES } from '../../domain/capture/importLimits';
import type { PdfDocument } from '../../services/imageProcessor';
import { readFileFormat } from '../../services/readFileFormat';
import type { Services } from '../../services/services';

/** The larger reading of "MB", so that a file that any system shows as within the limit is accepted. */
export const MAX_PDF_BYTE_COUNT = MAX_PDF_MEGABYTES * 1024 * 1024;

/** Checks the file's size and format before any of it is sent to the image processor. */
export async function openPdfFile(
  { fileStorage, imageProcessor }: Pick<Services, 'fileStorage' | 'imageProcessor'>,
  uri: string,
): Promise<PdfDocument> {
  const byteCount = (await fileStorage.getByteCount(uri)) ?? 0;
  if (byteCount > MAX_PDF_BYTE_COUNT) {
    throw new ImportError(
      'pdfTooLarge',
      `byteCount must be at most ${MAX_PDF_BYTE_COUNT}, received ${byteCount}`,
    );
  }
  const fileFormat = await readFileFormat(fileStorage, uri);
  if (fileFormat !== 'pdf') {
    throw new ImportError('notPdf', `fileFormat must be pdf, received ${fileFormat}`);
  }
  const document = await imageProcessor.openPdf(uri);
  if (document.pageCount === 0) {
    await document.closeDocument();
    throw new ImportError('damagedPdf', 'pageCount must be positive, received 0');
  }
  return document;
}
