import type { Quadrilateral, Size } from '../../../domain/geometry/types';
import { computeHomography, type HomogeneousVector } from './homography';

/** The focal length of a phone's main camera (28 mm equivalent), as a fraction of the image diagonal. */
const TYPICAL_FOCAL_LENGTH_RATIO = 0.65;
/** Natural logarithms of the zoom factors that are tried: 0.5x to 4x in steps of 2%. */
const LOG_ZOOM_FACTORS = Array.from({ length: 106 }, (_, index) => (index - 35) * 0.02);
/** Standard deviation of the logarithm of the zoom factor. Most photos use no zoom. */
const LOG_ZOOM_DEVIATION = 0.3;
/** Standard deviation of the cosine of the page's corner angle, caused by curl and by corner errors. */
const COSINE_DEVIATION = 0.01;

function unprojectAxis([x, y, w]: HomogeneousVector, imageSize: Size, focalLength: number): number[] {
  return [x - (w * imageSize.width) / 2, y - (w * imageSize.height) / 2, w * focalLength];
}

/**
 * Returns width / height of the rectangle that appears as `corners` in a photo of `imageSize`.
 *
 * The result depends on the focal length, and the true one makes the page's axes perpendicular. When two
 * sides are nearly parallel in the photo, that condition is dominated by noise, so it is weighed against
 * the distance from a typical focal length.
 */
export function estimateAspectRatio(corners: Quadrilateral, imageSize: Size): number {
  const { uAxis, vAxis } = computeHomography(corners);
  const typicalFocalLength = TYPICAL_FOCAL_LENGTH_RATIO * Math.hypot(imageSize.width, imageSize.height);

  const estimates = LOG_ZOOM_FACTORS.map((logZoom) => {
    const focalLength = typicalFocalLength * Math.exp(logZoom);
    const [ux, uy, uz] = unprojectAxis(uAxis, imageSize, focalLength);
    const [vx, vy, vz] = unprojectAxis(vAxis, imageSize, focalLength);
    const width = Math.hypot(ux, uy, uz);
    const height = Math.hypot(vx, vy, vz);
    const cosine = (ux * vx + uy * vy + uz * vz) / (width * height);
    const cost = (cosine / COSINE_DEVIATION) ** 2 + (logZoom / LOG_ZOOM_DEVIATION) ** 2;
    return { aspectRatio: width / height, cost };
  });
  return estimates.reduce((best, estimate) => (estimate.cost < best.cost ? estimate : best)).aspectRatio;
}
