import {
  detectFileFormat,
  FILE_HEADER_BYTE_COUNT,
  type FileFormat,
} from '../domain/capture/detectFileFormat';
import type { FileStorage } from './fileStorage';

export async function readFileFormat(fileStorage: FileStorage, uri: string): Promise<FileFormat> {
  const byteCount = await fileStorage.getByteCount(uri);
  if (!byteCount) {
    return 'other';
  }
  return detectFileFormat(
    await fileStorage.readByteRange(uri, 0, Math.min(byteCount, FILE_HEADER_BYTE_COUNT)),
  );
}
