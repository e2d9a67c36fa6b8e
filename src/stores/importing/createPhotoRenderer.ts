import { getCropRect } from '../../domain/capture/cropCorners';
import { rotateSize } from '../../domain/capture/imageSizes';
import { ImportError } from '../../domain/capture/importError';
import { MAX_IMAGE_EDGE_PIXELS, PAGE_JPEG_QUALITY } from '../../domain/capture/importLimits';
import type { ImageFile, PageAdjustments } from '../../domain/capture/types';
import type { Services } from '../../services/services';

type RenderPhoto = (photo: ImageFile, adjustments: PageAdjustments) => Promise<ImageFile>;

/**
 * Returns a function that applies adjustments to a photo. When the image processor fails, it only rotates
 * and crops to a rectangle, and does so from then on, so that a batch waits for one timeout at most.
 */
export function createPhotoRenderer(
  { imageManipulator, imageProcessor }: Pick<Services, 'imageManipulator' | 'imageProcessor'>,
  onProcessorFailure?: () => void,
): RenderPhoto {
  let hasProcessorFailed = false;

  function rotateAndCrop(
    photo: ImageFile,
    { quarterTurnCount, corners }: PageAdjustments,
  ): Promise<ImageFile> {
    return imageManipulator.transformImage(photo.uri, {
      maxEdgePixels: MAX_IMAGE_EDGE_PIXELS,
      quarterTurnCount,
      cropRect: getCropRect(corners, rotateSize(photo, quarterTurnCount)),
      format: 'jpeg',
      quality: PAGE_JPEG_QUALITY,
    });
  }

  return async function renderPhoto(photo, adjustments) {
    if (hasProcessorFailed) {
      return rotateAndCrop(photo, adjustments);
    }
    try {
      return await imageProcessor.renderPhoto(photo.uri, adjustments);
    } catch (error) {
      if (!(error instanceof ImportError)) {
        throw error;
      }
      hasProcessorFailed = true;
      onProcessorFailure?.();
      return rotateAndCrop(photo, adjustments);
    }
  };
}
