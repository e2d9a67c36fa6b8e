/** `pages` and `thumbnails` are in the document directory; `temporary` is in the cache directory. */
export type StorageDirectory = 'pages' | 'thumbnails' | 'temporary';

export interface FileLocation {
  directory: StorageDirectory;
  fileName: string;
}

export interface FileEntry {
  fileName: string;
  byteCount: number;
}

/** Methods that write reject with StorageFullError when the disk is full. */
export interface FileStorage {
  /** Returns the URI of a file that has been written. It is valid until the next launch only. */
  getFileUri(location: FileLocation): string;
  listFiles(directory: StorageDirectory): Promise<FileEntry[]>;
  /** Faster than `listFiles`, which asks for the size of each file. */
  listFileNames(directory: StorageDirectory): Promise<string[]>;
  /** Returns null when no file exists at `uri`. */
  getByteCount(uri: string): Promise<number | null>;
  readBase64(uri: string): Promise<string>;
  readBytes(uri: string): Promise<Uint8Array>;
  readByteRange(uri: string, offset: number, byteCount: number): Promise<Uint8Array>;
  writeBase64(location: FileLocation, base64: string): Promise<void>;
  writeBytes(location: FileLocation, bytes: Uint8Array): Promise<void>;
  appendBytes(location: FileLocation, bytes: Uint8Array): Promise<void>;
  copyFile(sourceUri: string, destination: FileLocation): Promise<void>;
  moveFile(sourceUri: string, destination: FileLocation): Promise<void>;
  /** Resolves also when no file exists at `uri`. */
  deleteFile(uri: string): Promise<void>;
  /**
   * Deletes what earlier launches left in `temporary` and in the cache directories of the camera, picker,
   * manipulator and printer. A file that was just picked or shared into the app is not deleted.
   */
  deleteTemporaryFiles(): Promise<void>;
}
