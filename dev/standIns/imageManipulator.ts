import { limitSize, rotateSize } from '../../src/domain/capture/imageSizes';
import type { ImageFile } from '../../src/domain/capture/types';
import {
  type ImageManipulator,
  type ImageTransform,
  THUMBNAIL_TRANSFORM,
} from '../../src/services/imageManipulator';
import { Image } from 'react-native';

async function transformImage(uri: string, transform: ImageTransform): Promise<ImageFile> {
  const { maxEdgePixels, quarterTurnCount = 0, format, quality } = transform;
  const bitmap = await createImageBitmap(await (await fetch(uri)).blob());
  const { width, height } = limitSize(bitmap, maxEdgePixels);
  const rotatedSize = rotateSize({ width, height }, quarterTurnCount);
  const { x, y, w, h } = transform.cropRect ?? { x: 0, y: 0, w: rotatedSize.width, h: rotatedSize.height };

  const canvas = new OffscreenCanvas(w, h);
  const context = canvas.getContext('2d', { willReadFrequently: true })!;
  context.imageSmoothingQuality = 'high';
  context.translate(rotatedSize.width / 2 - x, rotatedSize.height / 2 - y);
  context.rotate((quarterTurnCount * Math.PI) / 2);
  context.drawImage(bitmap, -width / 2, -height / 2, width, height);
  bitmap.close();

  const blob = await canvas.convertToBlob({ type: `image/${format}`, quality });
  return { uri: URL.createObjectURL(blob), width: w, height: h };
}

/** The web build of expo-image-manipulator also encodes each intermediate image as a PNG that it never frees. */
export function createPreviewImageManipulator(): ImageManipulator {
  return {
    readImageSize: (uri) =>
      new Promise((resolve, reject) =>
        Image.getSize(uri, (width, height) => resolve({ width, height }), reject),
      ),
    transformImage,
    createThumbnail: async (uri) => (await transformImage(uri, THUMBNAIL_TRANSFORM)).uri,
  };
}
