import type { FileStorage } from '../../services/fileStorage';

/** Deletes temporary files and never rejects: the next launch removes any that remain. */
export async function discardFiles(fileStorage: FileStorage, uris: string[]): Promise<void> {
  await Promise.allSettled(uris.map((uri) => fileStorage.deleteFile(uri)));
}
