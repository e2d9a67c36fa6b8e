import type { Quadrilateral, Size } from '../../../domain/geometry/types';
import { computeHomography } from './homography';

/** The focal length of a phone's main camera (28 mm equivalent), as a fraction of the image diagonal. */
const TYPICAL_FOCAL_LENGTH_RATIO = 0.65;
/** Natural logarithms of the zoom factors that are tried: 0.5x to 4x in steps of 2%. */
const LOG_ZOOM_FACTORS = Array.from({ length: 106 }, (_, index) => (index - 35) * 0.02);
/** Standard deviation of the logarithm of the zoom factor. Most photos use no zoom. */
const LOG_ZOOM_DEVIATION = 0.3;
/** Standard deviation of the cosine of the page's corner angle, caused by curl and by corner errors. */
const COSINE_DEVIATION = 0.01;

export interface PageShape {
  /** Width divided by height. */
  aspectRatio: number;
  /** The cosine of the angle between the page's axes, which is 0 for a rectangle. */
  cornerCosine: number;
}

/** Returns the shape of the parallelogram that a camera at `zoom` would show as `corners`. */
export function unprojectPage(corners: Quadrilateral, { width, height }: Size, zoom = 1): PageShape {
  const { uAxis, vAxis } = computeHomography(corners);
  const focalLength = zoom * TYPICAL_FOCAL_LENGTH_RATIO * Math.hypot(width, height);
  const [[ux, uy, uz], [vx, vy, vz]] = [uAxis, vAxis].map(([x, y, w]) => [
    x - (w * width) / 2,
    y - (w * height) / 2,
    w * focalLength,
  ]);
  const pageWidth = Math.hypot(ux, uy, uz);
  const pageHeight = Math.hypot(vx, vy, vz);
  return {
    aspectRatio: pageWidth / pageHeight,
    cornerCosine: (ux * vx + uy * vy + uz * vz) / (pageWidth * pageHeight),
  };
}

/**
 * Returns width / height of the rectangle that appears as `corners` in a photo of `imageSize`.
 *
 * The result depends on the focal length, and the true one makes the page's axes perpendicular. When two
 * sides are nearly parallel in the photo, that condition is dominated by noise, so it is weighed against
 * the distance from a typical focal length.
 */
export function estimateAspectRatio(corners: Quadrilateral, imageSize: Size): number {
  const estimates = LOG_ZOOM_FACTORS.map((logZoom) => {
    const { aspectRatio, cornerCosine } = unprojectPage(corners, imageSize, Math.exp(logZoom));
    const cost = (cornerCosine / COSINE_DEVIATION) ** 2 + (logZoom / LOG_ZOOM_DEVIATION) ** 2;
    return { aspectRatio, cost };
  });
  return estimates.reduce((best, estimate) => (estimate.cost < best.cost ? estimate : best)).aspectRatio;
}
