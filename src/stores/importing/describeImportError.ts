import { ImportError, type ImportErrorCode } from '../../domain/capture/importError';
import {
  MAX_IMPORT_PAGE_COUNT,
  MAX_PDF_MEGABYTES,
  MAX_PHOTO_MEGAPIXELS,
} from '../../domain/capture/importLimits';
import { describeSaveError } from '../describeSaveError';

export interface ImportFailure {
  title: string;
  /** What the user can do next. */
  message: string;
}

export const IMPORT_FAILURES: Record<ImportErrorCode, ImportFailure> = {
  unreadableImage: {
    title: "Can't open this image",
    message: "The file is damaged or isn't a picture. Choose another photo.",
  },
  unsupportedHeic: {
    title: "Can't open this HEIC photo",
    message: "This device can't read HEIC. Save the photo as JPEG or PNG, then choose it again.",
  },
  photoTooLarge: {
    title: 'This photo is too large',
    message: `Photos can be up to ${MAX_PHOTO_MEGAPIXELS} megapixels. Choose a smaller copy.`,
  },
  tooManyPages: {
    title: 'Too many pages',
    message: `Choose up to ${MAX_IMPORT_PAGE_COUNT} pages at a time.`,
  },
  notPdf: {
    title: "This file isn't a PDF",
    message: 'It is empty or another kind of file. For a picture, use Choose photo.',
  },
  damagedPdf: {
    title: 'This PDF is damaged',
    message: 'Download it again, or ask for a new copy.',
  },
  passwordProtectedPdf: {
    title: 'This PDF has a password',
    message: 'Ask for a copy without a password.',
  },
  pdfTooLarge: {
    title: 'This PDF is too large',
    message: `PDFs can be up to ${MAX_PDF_MEGABYTES} MB. Ask for just the pages you need.`,
  },
  outdatedWebView: {
    title: 'Update this device to import PDFs',
    message:
      'PDFs need iOS 18 or an up-to-date Android System WebView. You can still add a photo of the page.',
  },
  processorFailed: {
    title: "Couldn't import this PDF",
    message: 'It took too long or needed too much memory. Close other apps and try again.',
  },
};

export function describeImportError(error: unknown): ImportFailure {
  if (error instanceof ImportError) {
    return IMPORT_FAILURES[error.code];
  }
  const { title, detail } = describeSaveError(error);
  return { title, message: detail };
}
