import { fromByteArray, toByteArray } from 'base64-js';

import type { FileEntry, FileLocation, FileStorage, StorageDirectory } from '../../src/services/fileStorage';
import { StorageFullError } from '../../src/services/storageFullError';

const CACHE_DIRECTORY_URI = 'file:///cache/';

type FileFault = 'full' | 'writeError' | 'deleteError';

export interface InMemoryFileStorage extends FileStorage {
  /** Contents by URI. Set an entry under `file:///cache/` to stand for a file from a camera or picker. */
  files: Map<string, Uint8Array>;
  /** As on a device, a write that fails leaves a truncated file. */
  setFault(fault: FileFault | null): void;
  /** Makes the current cache files leftovers of an earlier launch, which `deleteTemporaryFiles` deletes. */
  expireCacheFiles(): void;
  /** Changes the path of the document directory, as an iOS app update does. */
  moveDocumentDirectory(directoryUri: string): void;
}

export function createInMemoryFileStorage(): InMemoryFileStorage {
  const files = new Map<string, Uint8Array>();
  let documentDirectoryUri = 'file:///documents/';
  let expiredUris: string[] = [];
  let activeFault: FileFault | null = null;

  function getFileUri({ directory, fileName }: FileLocation): string {
    return `${directory === 'temporary' ? CACHE_DIRECTORY_URI : documentDirectoryUri}${directory}/${fileName}`;
  }

  function listUris(directoryUri: string): string[] {
    return [...files.keys()].filter((uri) => uri.startsWith(directoryUri));
  }

  function listFileNames(directory: StorageDirectory): string[] {
    const directoryUri = getFileUri({ directory, fileName: '' });
    return listUris(directoryUri).map((uri) => uri.slice(directoryUri.length));
  }

  function readFile(uri: string): Uint8Array {
    const bytes = files.get(uri);
    if (!bytes) {
      throw new Error(`${uri}: open failed: ENOENT (No such file or directory)`);
    }
    return bytes;
  }

  function writeFile(location: FileLocation, bytes: Uint8Array): void {
    if (activeFault === 'full' || activeFault === 'writeError') {
      files.set(getFileUri(location), bytes.slice(0, bytes.length / 2));
      throw activeFault === 'full'
        ? new StorageFullError('write failed: ENOSPC (No space left on device)')
        : new Error('write failed: EIO (I/O error)');
    }
    files.set(getFileUri(location), bytes);
  }

  /** Grows the buffer geometrically, so that appending takes time in proportion to `bytes` as on a disk. */
  const appendBuffers = new WeakMap<Uint8Array, Uint8Array>();
  function concatenateBytes(existingBytes: Uint8Array, bytes: Uint8Array): Uint8Array {
    const byteCount = existingBytes.length + bytes.length;
    let buffer = appendBuffers.get(existingBytes);
    appendBuffers.delete(existingBytes);
    if (!buffer || buffer.length < byteCount) {
      buffer = new Uint8Array(2 * byteCount);
      buffer.set(existingBytes);
    }
    buffer.set(bytes, existingBytes.length);
    const result = buffer.subarray(0, byteCount);
    appendBuffers.set(result, buffer);
    return result;
  }

  return {
    files,
    setFault(fault) {
      activeFault = fault;
    },
    expireCacheFiles() {
      expiredUris = listUris(CACHE_DIRECTORY_URI);
    },
    moveDocumentDirectory(directoryUri) {
      for (const uri of listUris(documentDirectoryUri)) {
        files.set(uri.replace(documentDirectoryUri, directoryUri), readFile(uri));
        files.delete(uri);
      }
      documentDirectoryUri = directoryUri;
    },

    getFileUri,
    listFileNames: async (directory) => listFileNames(directory),
    listFiles: async (directory) =>
      listFileNames(directory).map((fileName): FileEntry => ({
        fileName,
        byteCount: readFile(getFileUri({ directory, fileName })).length,
      })),
    getByteCount: async (uri) => files.get(uri)?.length ?? null,
    readBase64: async (uri) => fromByteArray(readFile(uri)),
    readBytes: async (uri) => readFile(uri).slice(),
    readByteRange: async (uri, offset, byteCount) => readFile(uri).slice(offset, offset + byteCount),
    writeBase64: async (location, base64) => writeFile(location, toByteArray(base64)),
    writeBytes: async (location, bytes) => writeFile(location, Uint8Array.from(bytes)),
    appendBytes: async (location, bytes) =>
      writeFile(location, concatenateBytes(files.get(getFileUri(location)) ?? new Uint8Array(), bytes)),
    copyFile: async (sourceUri, destination) => writeFile(destination, readFile(sourceUri)),
    async moveFile(sourceUri, destination) {
      const bytes = readFile(sourceUri);
      files.delete(sourceUri);
      files.set(getFileUri(destination), bytes);
    },
    async deleteFile(uri) {
      if (activeFault === 'deleteError' && files.has(uri)) {
        throw new Error(`Unable to delete file or directory: failed to delete '${uri}'`);
      }
      files.delete(uri);
    },
    async deleteTemporaryFiles() {
      expiredUris.forEach((uri) => files.delete(uri));
      expiredUris = [];
    },
  };
}
