import { ImageManipulator as ExpoImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';
import { Image } from 'react-native';

import { limitSize } from '../../domain/capture/imageSizes';
import type { ImageFile } from '../../domain/capture/types';
import type { Size } from '../../domain/geometry/types';
import { type ImageManipulator, type ImageTransform, THUMBNAIL_TRANSFORM } from '../imageManipulator';
import { translateStorageError } from './translateStorageError';

type ManipulatorContext = ReturnType<typeof ExpoImageManipulator.manipulate>;

async function readImageSize(uri: string): Promise<Size> {
  const { width, height } = await Image.getSize(uri);
  // For a file that is not an image, Android rejects and iOS reports 0 by 0.
  if (width <= 0 || height <= 0) {
    throw new Error(`image size must be positive, received ${width} by ${height}`);
  }
  return { width, height };
}

/** Releases the native bitmaps as soon as `readImage` ends, instead of at the next garbage collection. */
async function readRenderedImage<Result>(
  context: ManipulatorContext,
  readImage: (image: ImageRef) => Promise<Result>,
): Promise<Result> {
  const image = await context.renderAsync().finally(() => context.release());
  return readImage(image).finally(() => image.release());
}

function buildContext(image: ImageRef, transform: ImageTransform): ManipulatorContext {
  const { maxEdgePixels, quarterTurnCount, cropRect } = transform;
  const context = ExpoImageManipulator.manipulate(image);
  // Android's bilinear scaling skips pixels, and breaks thin print, when one step more than halves the size.
  let longEdgePixels = Math.max(image.width, image.height);
  while (longEdgePixels > maxEdgePixels) {
    longEdgePixels = Math.max(maxEdgePixels, longEdgePixels / 2);
    context.resize(limitSize(image, longEdgePixels));
  }
  if (quarterTurnCount) {
    context.rotate(quarterTurnCount * 90);
  }
  if (cropRect) {
    context.crop({ originX: cropRect.x, originY: cropRect.y, width: cropRect.w, height: cropRect.h });
  }
  return context;
}

async function transformImage(sourceUri: string, transform: ImageTransform): Promise<ImageFile> {
  const format = transform.format === 'png' ? SaveFormat.PNG : SaveFormat.JPEG;
  // The first rendering only decodes, which gives the upright size that the steps are computed from.
  const { uri, width, height } = await readRenderedImage(
    ExpoImageManipulator.manipulate(sourceUri),
    (source) =>
      readRenderedImage(buildContext(source, transform), (result) =>
        result.saveAsync({ format, compress: transform.quality }),
      ),
  ).catch((error) => Promise.reject(translateStorageError(error)));
  return { uri, width, height };
}

export function createDeviceImageManipulator(): ImageManipulator {
  return {
    readImageSize,
    transformImage,
    createThumbnail: async (uri) => (await transformImage(uri, THUMBNAIL_TRANSFORM)).uri,
  };
}
