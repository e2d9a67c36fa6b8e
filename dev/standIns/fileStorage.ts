import { fromByteArray, toByteArray } from 'base64-js';
import { createStore, del, entries, set } from 'idb-keyval';

import type { FileEntry, FileLocation, FileStorage, StorageDirectory } from '../../src/services/fileStorage';
import { isFaultActive, simulateWriteFaults } from './storageFault';

/** An image with this URI fails to decode, without a request. */
const MISSING_FILE_URI = 'data:,missing';

function getPath({ directory, fileName }: FileLocation): string {
  return `${directory}/${fileName}`;
}

/** A Blob is immutable and slow to create, so a copy of a file reuses it. */
function joinParts(parts: (Blob | Uint8Array)[], type: string): Blob {
  const [firstPart] = parts;
  const isReusable = parts.length === 1 && firstPart instanceof Blob && firstPart.type === type;
  return isReusable ? firstPart : new Blob(parts as BlobPart[], { type });
}

/** Keeps files in memory, and with `isPersistent` pages and thumbnails in IndexedDB too. URIs are object URLs. */
export async function createPreviewFileStorage({
  isPersistent,
}: {
  isPersistent: boolean;
}): Promise<FileStorage> {
  const database = createStore('sheetlark-files', 'files');
  const blobsByPath = new Map(isPersistent ? await entries<string, Blob>(database) : []);
  const urisByPath = new Map<string, string>();
  const pathsByUri = new Map([[MISSING_FILE_URI, '']]);

  function getFileUri(location: FileLocation): string {
    const path = getPath(location);
    const blob = blobsByPath.get(path);
    if (!blob || (isFaultActive('missing-image') && location.directory !== 'temporary')) {
      return MISSING_FILE_URI;
    }
    const uri = urisByPath.get(path) ?? URL.createObjectURL(blob);
    urisByPath.set(path, uri);
    pathsByUri.set(uri, path);
    return uri;
  }

  function revokeUri(path: string): void {
    const uri = urisByPath.get(path);
    if (uri) {
      URL.revokeObjectURL(uri);
      urisByPath.delete(path);
    }
  }

  /** Also reads the `blob:`, `data:` and asset URIs that the picker, manipulator and samples provide. */
  async function readBlob(uri: string): Promise<Blob> {
    const path = pathsByUri.get(uri);
    const blob = path === undefined ? await (await fetch(uri)).blob() : blobsByPath.get(path);
    if (!blob) {
      throw new Error(`no file exists at uri ${uri}`);
    }
    return blob;
  }

  async function readBytes(uri: string, start?: number, end?: number): Promise<Uint8Array> {
    return new Uint8Array(await (await readBlob(uri)).slice(start, end).arrayBuffer());
  }

  async function writeFile(location: FileLocation, parts: (Blob | Uint8Array)[]): Promise<void> {
    await simulateWriteFaults();
    const path = getPath(location);
    const blob = joinParts(parts, path.endsWith('.jpg') ? 'image/jpeg' : '');
    if (isPersistent && location.directory !== 'temporary') {
      await set(path, blob, database);
    }
    revokeUri(path);
    blobsByPath.set(path, blob);
  }

  async function deleteFile(uri: string): Promise<void> {
    const path = pathsByUri.get(uri);
    if (path) {
      await del(path, database);
      revokeUri(path);
      blobsByPath.delete(path);
    } else {
      URL.revokeObjectURL(uri);
    }
  }

  async function listFiles(directory: StorageDirectory): Promise<FileEntry[]> {
    const prefix = getPath({ directory, fileName: '' });
    return [...blobsByPath]
      .filter(([path]) => path.startsWith(prefix))
      .map(([path, blob]) => ({ fileName: path.slice(prefix.length), byteCount: blob.size }));
  }

  return {
    getFileUri,
    listFiles,
    deleteFile,
    listFileNames: async (directory) => (await listFiles(directory)).map((file) => file.fileName),
    getByteCount: (uri) =>
      readBlob(uri).then(
        (blob) => blob.size,
        () => null,
      ),
    readBase64: async (uri) => fromByteArray(await readBytes(uri)),
    readBytes: (uri) => readBytes(uri),
    readByteRange: (uri, offset, byteCount) => readBytes(uri, offset, offset + byteCount),
    writeBase64: (location, base64) => writeFile(location, [toByteArray(base64)]),
    writeBytes: (location, bytes) => writeFile(location, [bytes]),
    appendBytes: (location, bytes) =>
      writeFile(location, [blobsByPath.get(getPath(location)) ?? new Blob(), bytes]),
    copyFile: async (sourceUri, destination) => writeFile(destination, [await readBlob(sourceUri)]),
    async moveFile(sourceUri, destination) {
      await writeFile(destination, [await readBlob(sourceUri)]);
      await deleteFile(sourceUri);
    },
    // A reload has already discarded the temporary files of the previous launch.
    deleteTemporaryFiles: async () => {},
  };
}
