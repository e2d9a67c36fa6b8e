import pLimit from 'p-limit';

import type { FileLocation, FileStorage } from '../../fileStorage';
import type { ImageProcessor } from '../../imageProcessor';
import type { ProcessorBridge } from './createProcessorBridge';

/** A worksheet of a few pages comes back in one chunk. */
const CHUNK_REQUEST = { maxByteCount: 3 * 1024 * 1024 };
const CHUNK_LOCATION: FileLocation = { directory: 'temporary', fileName: 'assembly.chunk' };

export function createPageJoiner(
  { callOperation }: Pick<ProcessorBridge, 'callOperation'>,
  fileStorage: FileStorage,
): ImageProcessor['joinFirstPages'] {
  // The WebView holds one assembly.
  const runExclusively = pLimit(1);

  /** Goes through a file so that the base64 is decoded natively instead of on the JS thread. */
  async function appendBase64(destination: FileLocation, base64: string): Promise<void> {
    try {
      await fileStorage.writeBase64(CHUNK_LOCATION, base64);
      await fileStorage.appendBytes(
        destination,
        await fileStorage.readBytes(fileStorage.getFileUri(CHUNK_LOCATION)),
      );
    } finally {
      await fileStorage.deleteFile(fileStorage.getFileUri(CHUNK_LOCATION));
    }
  }

  async function writeAssembledPdf(destination: FileLocation): Promise<void> {
    try {
      let chunk = await callOperation('readAssembledChunk', CHUNK_REQUEST);
      await fileStorage.writeBase64(destination, chunk.base64);
      while (!chunk.isLast) {
        chunk = await callOperation('readAssembledChunk', CHUNK_REQUEST);
        await appendBase64(destination, chunk.base64);
      }
    } catch (error) {
      await fileStorage.deleteFile(fileStorage.getFileUri(destination));
      throw error;
    }
  }

  return function joinFirstPages(pdfUris, title, destination) {
    return runExclusively(async () => {
      await callOperation('startAssembly', { title });
      for (const pdfUri of pdfUris) {
        await callOperation('appendFirstPage', { pdfBase64: await fileStorage.readBase64(pdfUri) });
      }
      await writeAssembledPdf(destination);
    });
  };
}
