import type { ImageFile } from '../domain/capture/types';
import type { ImageRect, Size } from '../domain/geometry/types';

/** The steps apply in this order, after the EXIF orientation. */
export interface ImageTransform {
  /** A smaller image is not enlarged. */
  maxEdgePixels: number;
  /** Clockwise. */
  quarterTurnCount?: number;
  /** Must lie within the resized and rotated image. */
  cropRect?: ImageRect;
  /** No background is painted, so only `png` keeps transparent pixels from turning black. */
  format: 'jpeg' | 'png';
  /** From 0 to 1; `png` ignores it. */
  quality: number;
}

/** Sharp on a Library card at 2x pixel density. */
export const THUMBNAIL_TRANSFORM: ImageTransform = { maxEdgePixels: 560, format: 'jpeg', quality: 0.8 };

/** Results are temporary files, which the caller deletes. */
export interface ImageManipulator {
  /** Returns the upright size without decoding the pixels. Rejects when the file is not an image. */
  readImageSize(uri: string): Promise<Size>;
  /** Rejects with StorageFullError when the disk is full. */
  transformImage(uri: string, transform: ImageTransform): Promise<ImageFile>;
  /** Returns the URI of the image after THUMBNAIL_TRANSFORM. */
  createThumbnail(uri: string): Promise<string>;
}
