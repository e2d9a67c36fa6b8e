import type { FileLocation, FileStorage } from '../../src/services/fileStorage';

export const JPEG_HEADER = '\xFF\xD8\xFF\xE0';
export const PDF_HEADER = '%PDF-1.7';

let fileCount = 0;

/** Writes a file as a camera, picker or image library would, and returns its URI. */
export async function writeTemporaryFile(
  fileStorage: FileStorage,
  latin1Content = JPEG_HEADER,
): Promise<string> {
  const location: FileLocation = { directory: 'temporary', fileName: `temporary-file-${++fileCount}` };
  await fileStorage.writeBytes(location, Uint8Array.from(Buffer.from(latin1Content, 'latin1')));
  return fileStorage.getFileUri(location);
}
