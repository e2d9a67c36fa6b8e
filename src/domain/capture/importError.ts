export type ImportErrorCode =
  | 'unreadableImage'
  | 'unsupportedHeic'
  | 'photoTooLarge'
  | 'tooManyPages'
  | 'notPdf'
  | 'damagedPdf'
  | 'passwordProtectedPdf'
  | 'pdfTooLarge'
  | 'outdatedWebView'
  | 'processorFailed';

/** A photo or PDF cannot be imported for a cause that is named to the user. */
export class ImportError extends Error {
  override name = 'ImportError';
  readonly code: ImportErrorCode;

  constructor(code: ImportErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}
