import { Zip, ZipPassThrough } from 'fflate';

import { assertWithinLimit } from '../../domain/library/limits';
import type { FileLocation, FileStorage } from '../../services/fileStorage';

export interface ZipWriter {
  writeEntry(path: string, bytes: Uint8Array): Promise<void>;
  finishZip(): Promise<void>;
}

/** Streams a zip file to `location`. Entries are not compressed, because nearly all their bytes are JPEG. */
export async function createZipWriter(fileStorage: FileStorage, location: FileLocation): Promise<ZipWriter> {
  const pendingChunks: Uint8Array[] = [];
  // fflate calls this synchronously as long as each entry ends before the next is added.
  const zip = new Zip((error, chunk) => {
    if (error) {
      throw error;
    }
    pendingChunks.push(chunk);
  });

  async function flushChunks(): Promise<void> {
    for (const chunk of pendingChunks.splice(0)) {
      await fileStorage.appendBytes(location, chunk);
    }
  }

  await fileStorage.deleteFile(fileStorage.getFileUri(location));
  return {
    async writeEntry(path, bytes) {
      assertWithinLimit('archiveEntryByteCount', bytes.length);
      const entry = new ZipPassThrough(path);
      zip.add(entry);
      entry.push(bytes, true);
      await flushChunks();
    },
    async finishZip() {
      zip.end();
      await flushChunks();
    },
  };
}
