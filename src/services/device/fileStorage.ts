import { Directory, File, FileMode, Paths, type FileHandle } from 'expo-file-system';

import type { FileLocation, FileStorage, StorageDirectory } from '../fileStorage';
import { translateStorageError } from './translateStorageError';

/** Where Expo's camera, pickers, manipulator and printer write, on both platforms. */
const LIBRARY_CACHE_DIRECTORY_NAMES = [
  'Camera',
  'DocumentPicker',
  'ImagePicker',
  'ImageManipulator',
  'Print',
];

/**
 * A newer cache file may be in use although an earlier launch wrote it: Android can restart the app to deliver
 * a picked photo, and another app can still be reading a shared PDF.
 */
const MIN_LEFTOVER_AGE_MS = 60 * 60 * 1000;

/** File handles are synchronous. A loop of reads lets touches and rendering through this often. */
const MAX_BLOCKING_DURATION_MS = 100;

function listDirectoryFiles(directory: Directory): File[] {
  return directory.exists ? directory.list().filter((entry) => entry instanceof File) : [];
}

function runWithHandle<Result>(file: File, mode: FileMode, task: (handle: FileHandle) => Result): Result {
  const handle = file.open(mode);
  try {
    return task(handle);
  } finally {
    handle.close();
  }
}

export function createDeviceFileStorage(): FileStorage {
  const directories: Record<StorageDirectory, Directory> = {
    pages: new Directory(Paths.document, 'pages/'),
    thumbnails: new Directory(Paths.document, 'thumbnails/'),
    temporary: new Directory(Paths.cache, 'temporary/'),
  };
  // A launch resolves two URIs for each worksheet, so they are built without a native call.
  const directoryUris: Record<StorageDirectory, string> = {
    pages: directories.pages.uri,
    thumbnails: directories.thumbnails.uri,
    temporary: directories.temporary.uri,
  };
  // A copy keeps its source's modification time on iOS, so age alone does not identify a leftover.
  const currentTemporaryFileNames = new Set<string>();
  let lastYieldTime = Date.now();

  function getFileUri({ directory, fileName }: FileLocation): string {
    return directoryUris[directory] + encodeURIComponent(fileName);
  }

  async function writeFile(
    location: FileLocation,
    writeContents: (file: File) => void | Promise<void>,
  ): Promise<void> {
    if (location.directory === 'temporary') {
      currentTemporaryFileNames.add(location.fileName);
    }
    try {
      directories[location.directory].create({ intermediates: true, idempotent: true });
      await writeContents(new File(getFileUri(location)));
    } catch (error) {
      throw translateStorageError(error);
    }
  }

  function isLeftover(file: File): boolean {
    const ageMs = Date.now() - (file.lastModified ?? Date.now());
    return ageMs > MIN_LEFTOVER_AGE_MS && !currentTemporaryFileNames.has(file.name);
  }

  return {
    getFileUri,

    listFiles: async (directory) =>
      listDirectoryFiles(directories[directory]).map((file) => ({
        fileName: file.name,
        byteCount: file.size ?? 0,
      })),

    listFileNames: async (directory) => directories[directory].info().files ?? [],

    async getByteCount(uri) {
      const file = new File(uri);
      return file.exists ? file.size : null;
    },

    readBase64: async (uri) => new File(uri).base64(),

    readBytes: async (uri) => new File(uri).bytes(),

    async readByteRange(uri, offset, byteCount) {
      if (Date.now() - lastYieldTime > MAX_BLOCKING_DURATION_MS) {
        await new Promise((resolve) => setTimeout(resolve, 0));
        lastYieldTime = Date.now();
      }
      return runWithHandle(new File(uri), FileMode.ReadOnly, (handle) => {
        handle.offset = offset;
        return handle.readBytes(byteCount);
      });
    },

    writeBase64: (location, base64) =>
      writeFile(location, (file) => file.write(base64, { encoding: 'base64' })),

    // A handle, because `File.write` ignores a partial write of bytes on Android.
    writeBytes: (location, bytes) =>
      writeFile(location, (file) => {
        file.create({ overwrite: true });
        runWithHandle(file, FileMode.WriteOnly, (handle) => handle.writeBytes(bytes));
      }),

    // A handle, because the `append` option of `File.write` raises an Objective-C exception on a full disk.
    appendBytes: (location, bytes) =>
      writeFile(location, (file) => {
        if (!file.exists) {
          file.create();
        }
        runWithHandle(file, FileMode.Append, (handle) => handle.writeBytes(bytes));
      }),

    copyFile: (sourceUri, destination) =>
      writeFile(destination, (file) => new File(sourceUri).copy(file, { overwrite: true })),

    moveFile: (sourceUri, destination) =>
      writeFile(destination, (file) => new File(sourceUri).move(file, { overwrite: true })),

    async deleteFile(uri) {
      // On Android a shared `content://` URI is the user's own document, not a copy.
      const file = uri.startsWith('file:') ? new File(uri) : null;
      if (file?.exists) {
        file.delete();
      }
    },

    async deleteTemporaryFiles() {
      const libraryDirectories = LIBRARY_CACHE_DIRECTORY_NAMES.map(
        (name) => new Directory(Paths.cache, name),
      );
      const leftoverFiles = [directories.temporary, ...libraryDirectories]
        .flatMap(listDirectoryFiles)
        .filter(isLeftover);
      await Promise.allSettled(leftoverFiles.map(async (file) => file.delete()));
    },
  };
}
