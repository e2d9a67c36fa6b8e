import type { Size } from '../geometry/types';
import { isFullFrame, rotateCorners } from './cropCorners';
import { rotateSize } from './imageSizes';
import type { CropCorners, DraftPage, PageAdjustments } from './types';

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
export function applyDetectedCorners(page: DraftPage, photoCorners: CropCorners | null): DraftPage {
  const { quarterTurnCount, corners } = page.adjustments;
  const detectedCorners = photoCorners && rotateCorners(photoCorners, quarterTurnCount);
  return {
    ...adjustDraftPage(page, {
      corners: detectedCorners && isFullFrame(corners) ? detectedCorners : corners,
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
