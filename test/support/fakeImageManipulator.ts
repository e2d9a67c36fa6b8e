import { limitSize, rotateSize } from '../../src/domain/capture/imageSizes';
import type { Size } from '../../src/domain/geometry/types';
import type { FileStorage } from '../../src/services/fileStorage';
import {
  type ImageManipulator,
  type ImageTransform,
  THUMBNAIL_TRANSFORM,
} from '../../src/services/imageManipulator';
import { writeTemporaryFile } from './temporaryFiles';

export const FAKE_IMAGE_SIZE: Size = { width: 1530, height: 1980 };

export interface FakeImageManipulator extends ImageManipulator {
  /** Overrides FAKE_IMAGE_SIZE for a file. */
  sizeByUri: Map<string, Size>;
}

/** Reads any file that is not empty as an image, and writes its results to `fileStorage`. */
export function createFakeImageManipulator(fileStorage: FileStorage): FakeImageManipulator {
  const sizeByUri = new Map<string, Size>();

  async function readImageSize(uri: string) {
    if (!(await fileStorage.getByteCount(uri))) {
      throw new Error(`no image at ${uri}`);
    }
    return sizeByUri.get(uri) ?? FAKE_IMAGE_SIZE;
  }

  async function transformImage(
    sourceUri: string,
    { maxEdgePixels, quarterTurnCount = 0, cropRect }: ImageTransform,
  ) {
    const rotatedSize = rotateSize(
      limitSize(await readImageSize(sourceUri), maxEdgePixels),
      quarterTurnCount,
    );
    const size = cropRect ? { width: cropRect.w, height: cropRect.h } : rotatedSize;
    const uri = await writeTemporaryFile(fileStorage);
    sizeByUri.set(uri, size);
    return { uri, ...size };
  }

  return {
    sizeByUri,
    readImageSize,
    transformImage,
    createThumbnail: async (uri) => (await transformImage(uri, THUMBNAIL_TRANSFORM)).uri,
  };
}
