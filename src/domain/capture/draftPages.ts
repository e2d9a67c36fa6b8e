import type { Size } from '../geometry/types';
import { isFullFrame, rotateCorners } from './cropCorners';
import { rotateSize } from './imageSizes';
import type { CropCorners, DraftPage, PageAdjustments, PhotoOrigin } from './types';

export function adjustDraftPage(page: DraftPage, changes: Partial<PageAdjustments>): DraftPage {
  return { ...page, adjustments: { ...page.adjustments, ...changes } };
}

/** Turns the page clockwise by a quarter. Its outlines stay on the same part of the photo. */
export function rotateDraftPage(page: DraftPage): DraftPage {
  const { quarterTurnCount, corners } = page.adjustments;
  return {
    ...adjustDraftPage(page, {
      quarterTurnCount: (quarterTurnCount + 1) % 4,
      corners: rotateCorners(corners, 1),
    }),
    detectedCorners: page.detectedCorners && rotateCorners(page.detectedCorners, 1),
  };
}

/** `photoCorners` is relative to the unrotated photo. An outline that the user has already set is kept. */
export function applyDetectedCorners(
  page: DraftPage,
  photoCorners: CropCorners | null,
  origin: PhotoOrigin,
): DraftPage {
  const { quarterTurnCount, corners, isIlluminationNormalized } = page.adjustments;
  const detectedCorners = photoCorners && rotateCorners(photoCorners, quarterTurnCount);
  return {
    ...adjustDraftPage(page, {
      corners: detectedCorners && isFullFrame(corners) ? detectedCorners : corners,
      // A chosen file with no page in it may be a picture, which Clean up would bleach.
      isIlluminationNormalized: isIlluminationNormalized && (origin === 'camera' || photoCorners !== null),
    }),
    detectedCorners,
  };
}

export function getDraftFileUris(page: DraftPage): string[] {
  return [page.photo.uri, page.previewPhoto.uri];
}

export function getRotatedPhotoSize(page: DraftPage): Size {
  return rotateSize(page.photo, page.adjustments.quarterTurnCount);
}
