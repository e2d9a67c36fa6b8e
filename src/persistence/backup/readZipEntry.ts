import { Inflate, ZipPassThrough } from 'fflate';

import { assertWithinLimit } from '../../domain/library/limits';
import { InvalidArchiveError } from './invalidArchiveError';
import { LOCAL_HEADER, readFields, type ZipEntry, type ZipFile } from './readZipDirectory';

const STORED_METHOD = 0;

/** Deflate expands by at most about 1000 times, so one chunk stays within the limit for an entry. */
const INFLATE_CHUNK_BYTE_COUNT = 16_384;

/** fflate computes CRC-32 only as part of a zip entry. */
function computeChecksum(bytes: Uint8Array): number {
  const stream = new ZipPassThrough('');
  stream.ondata = () => {};
  stream.push(bytes, true);
  return stream.crc >>> 0;
}

/** Stops at the first chunk that exceeds the size that the directory declares. */
function inflateEntry(entry: ZipEntry, compressedBytes: Uint8Array): Uint8Array {
  const bytes = new Uint8Array(entry.byteCount);
  let writtenByteCount = 0;
  const inflater = new Inflate((chunk) => {
    bytes.set(chunk, writtenByteCount);
    writtenByteCount += chunk.length;
  });
  try {
    for (let start = 0; start < compressedBytes.length; start += INFLATE_CHUNK_BYTE_COUNT) {
      const end = start + INFLATE_CHUNK_BYTE_COUNT;
      inflater.push(compressedBytes.subarray(start, end), end >= compressedBytes.length);
    }
  } catch {
    throw new InvalidArchiveError('damaged', entry.path);
  }
  return bytes;
}

export async function readZipEntry(zipFile: ZipFile, entry: ZipEntry): Promise<Uint8Array> {
  assertWithinLimit('archiveEntryByteCount', Math.max(entry.byteCount, entry.compressedByteCount));
  const header = await readFields(zipFile, entry.localHeaderOffset, LOCAL_HEADER.length);
  const dataOffset =
    entry.localHeaderOffset +
    LOCAL_HEADER.length +
    header.readInteger(LOCAL_HEADER.pathLength, 2) +
    header.readInteger(LOCAL_HEADER.extraLength, 2);
  const bytes = await zipFile.fileStorage.readByteRange(zipFile.uri, dataOffset, entry.compressedByteCount);
  return entry.compressionMethod === STORED_METHOD ? bytes : inflateEntry(entry, bytes);
}

export async function readVerifiedZipEntry(zipFile: ZipFile, entry: ZipEntry): Promise<Uint8Array> {
  const bytes = await readZipEntry(zipFile, entry);
  if (computeChecksum(bytes) !== entry.checksum) {
    throw new InvalidArchiveError('damaged', entry.path);
  }
  return bytes;
}
