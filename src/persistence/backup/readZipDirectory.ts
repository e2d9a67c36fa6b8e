import { strFromU8 } from 'fflate';

import { assertWithinLimit } from '../../domain/library/limits';
import type { FileStorage } from '../../services/fileStorage';
import { InvalidArchiveError } from './invalidArchiveError';

// fflate reads a zip file either whole or from front to back. The central directory at the file's end gives
// every path and size without reading an entry, and then allows reading the entries one at a time.
// Each record below lists its signature, its fixed length and the offsets of its fields.

const END_RECORD = { signature: 0x06054b50, length: 22, directoryByteCount: 12, directoryOffset: 16 };
const ZIP64_LOCATOR = { signature: 0x07064b50, length: 20, endRecordOffset: 8 };
const ZIP64_END_RECORD = { length: 56, directoryByteCount: 40, directoryOffset: 48 };
const DIRECTORY_HEADER = {
  signature: 0x02014b50,
  length: 46,
  flags: 8,
  compressionMethod: 10,
  checksum: 16,
  compressedByteCount: 20,
  byteCount: 24,
  pathLength: 28,
  extraLength: 30,
  commentLength: 32,
  localHeaderOffset: 42,
};
export const LOCAL_HEADER = { signature: 0x04034b50, length: 30, pathLength: 26, extraLength: 28 };
const EXTRA_FIELD_HEADER = { length: 4, dataLength: 2 };

const MAX_COMMENT_LENGTH = 0xffff;
const ENCRYPTED_FLAG = 1;
const ZIP64_EXTRA_FIELD_ID = 1;
/** A 32-bit field with this value has its real value in the Zip64 extra field. */
const ZIP64_MARKER = 0xffffffff;

export interface ZipFile {
  fileStorage: FileStorage;
  uri: string;
}

export interface ZipEntry {
  path: string;
  compressionMethod: number;
  checksum: number;
  byteCount: number;
  compressedByteCount: number;
  localHeaderOffset: number;
}

/** Reads the little-endian fields of a record. A read beyond its end throws InvalidArchiveError. */
interface FieldReader {
  length: number;
  readInteger(offset: number, byteCount: 2 | 4 | 8): number;
  readText(offset: number, byteCount: number): string;
}

export async function readFields(
  { fileStorage, uri }: ZipFile,
  start: number,
  length: number,
): Promise<FieldReader> {
  const bytes = await fileStorage.readByteRange(uri, start, length);
  return {
    length: bytes.length,
    readInteger(offset, byteCount) {
      if (offset + byteCount > bytes.length) {
        throw new InvalidArchiveError('damaged');
      }
      return bytes.subarray(offset, offset + byteCount).reduceRight((value, byte) => value * 256 + byte, 0);
    },
    readText: (offset, byteCount) => strFromU8(bytes.subarray(offset, offset + byteCount)),
  };
}

async function locateDirectory(zipFile: ZipFile): Promise<{ offset: number; byteCount: number }> {
  const fileByteCount = (await zipFile.fileStorage.getByteCount(zipFile.uri)) ?? 0;
  const tailLength = Math.min(fileByteCount, ZIP64_LOCATOR.length + END_RECORD.length + MAX_COMMENT_LENGTH);
  const tail = await readFields(zipFile, fileByteCount - tailLength, tailLength);

  let endOffset = tail.length - END_RECORD.length;
  while (endOffset >= 0 && tail.readInteger(endOffset, 4) !== END_RECORD.signature) {
    endOffset -= 1;
  }
  if (endOffset < 0) {
    const head = await readFields(zipFile, 0, 4);
    const startsAsZip = head.length === 4 && head.readInteger(0, 4) === LOCAL_HEADER.signature;
    throw new InvalidArchiveError(startsAsZip ? 'truncated' : 'foreign');
  }

  const locatorOffset = endOffset - ZIP64_LOCATOR.length;
  if (locatorOffset >= 0 && tail.readInteger(locatorOffset, 4) === ZIP64_LOCATOR.signature) {
    const recordOffset = tail.readInteger(locatorOffset + ZIP64_LOCATOR.endRecordOffset, 8);
    const record = await readFields(zipFile, recordOffset, ZIP64_END_RECORD.length);
    return {
      offset: record.readInteger(ZIP64_END_RECORD.directoryOffset, 8),
      byteCount: record.readInteger(ZIP64_END_RECORD.directoryByteCount, 8),
    };
  }
  return {
    offset: tail.readInteger(endOffset + END_RECORD.directoryOffset, 4),
    byteCount: tail.readInteger(endOffset + END_RECORD.directoryByteCount, 4),
  };
}

/** Replaces each ZIP64_MARKER in `entry` with the next value of the Zip64 extra field. */
function applyZip64Field(
  entry: ZipEntry,
  directory: FieldReader,
  extraStart: number,
  extraEnd: number,
): void {
  let offset = extraStart;
  while (offset < extraEnd && directory.readInteger(offset, 2) !== ZIP64_EXTRA_FIELD_ID) {
    offset += EXTRA_FIELD_HEADER.length + directory.readInteger(offset + EXTRA_FIELD_HEADER.dataLength, 2);
  }
  offset += EXTRA_FIELD_HEADER.length;
  for (const fieldName of ['byteCount', 'compressedByteCount', 'localHeaderOffset'] as const) {
    if (entry[fieldName] === ZIP64_MARKER && offset < extraEnd) {
      entry[fieldName] = directory.readInteger(offset, 8);
      offset += 8;
    }
  }
}

export async function readZipDirectory(zipFile: ZipFile): Promise<ZipEntry[]> {
  const location = await locateDirectory(zipFile);
  assertWithinLimit('archiveEntryByteCount', location.byteCount);
  const directory = await readFields(zipFile, location.offset, location.byteCount);
  const { readInteger } = directory;

  const entries: ZipEntry[] = [];
  let offset = 0;
  while (offset < location.byteCount) {
    if (readInteger(offset, 4) !== DIRECTORY_HEADER.signature) {
      throw new InvalidArchiveError('damaged');
    }
    if (readInteger(offset + DIRECTORY_HEADER.flags, 2) & ENCRYPTED_FLAG) {
      throw new InvalidArchiveError('encrypted');
    }
    const pathLength = readInteger(offset + DIRECTORY_HEADER.pathLength, 2);
    const extraStart = offset + DIRECTORY_HEADER.length + pathLength;
    const extraEnd = extraStart + readInteger(offset + DIRECTORY_HEADER.extraLength, 2);
    const entry: ZipEntry = {
      // Windows PowerShell separates directories with backslashes.
      path: directory.readText(offset + DIRECTORY_HEADER.length, pathLength).replace(/\\/g, '/'),
      compressionMethod: readInteger(offset + DIRECTORY_HEADER.compressionMethod, 2),
      checksum: readInteger(offset + DIRECTORY_HEADER.checksum, 4),
      byteCount: readInteger(offset + DIRECTORY_HEADER.byteCount, 4),
      compressedByteCount: readInteger(offset + DIRECTORY_HEADER.compressedByteCount, 4),
      localHeaderOffset: readInteger(offset + DIRECTORY_HEADER.localHeaderOffset, 4),
    };
    applyZip64Field(entry, directory, extraStart, extraEnd);
    entries.push(entry);
    offset = extraEnd + readInteger(offset + DIRECTORY_HEADER.commentLength, 2);
  }
  return entries;
}
