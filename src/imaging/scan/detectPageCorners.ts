import type { ImagePoint, Quadrilateral, Size } from '../../domain/geometry/types';
import type { PixelImage } from '../pixelImage';
import { resizeImage } from '../raster/resizeImage';
import { analyzePhoto } from './corners/analyzePhoto';
import { extendOutline } from './corners/extendOutline';
import { isSafeCrop } from './corners/isSafeCrop';
import type { Side } from './corners/outline';
import { rankOutlines, type ScoredOutline } from './corners/rankOutlines';
import { isDigitalImage } from './isDigitalImage';

/** Detection works at this size. A caller that scales the photo natively first saves most of the time. */
export const DETECTION_LONG_EDGE_PIXELS = 480;
/** About 0.3 degrees. */
const MAX_AXIS_ALIGNED_SINE = 0.005;

function isAxisAligned({ border: { line } }: Side): boolean {
  return Math.min(Math.abs(line.directionX), Math.abs(line.directionY)) <= MAX_AXIS_ALIGNED_SINE;
}

/** Scales the corners to image pixels, starting with the side that runs most nearly from left to right. */
function convertToImageCorners(
  { outline, corners }: ScoredOutline,
  gridSize: Size,
  imageSize: Size,
): Quadrilateral {
  const directions = outline.map((side) => side.border.line.directionX);
  const topSideIndex = directions.indexOf(Math.max(...directions));
  function getCorner(index: number): ImagePoint {
    const [x, y] = corners[(topSideIndex + index) % corners.length];
    return [(x / gridSize.width) * imageSize.width, (y / gridSize.height) * imageSize.height];
  }
  return [getCorner(0), getCorner(1), getCorner(2), getCorner(3)];
}

/**
 * Returns the corners of the page in `image`, or null when the whole frame should be kept: the page fills
 * it, the image is a screenshot, or the crop might cut off text.
 *
 * It removes the ink, finds straight edges, scores each quadrilateral that they form, and checks the best.
 */
export function detectPageCorners(image: PixelImage): Quadrilateral | null {
  const photo = analyzePhoto(resizeImage(image, DETECTION_LONG_EDGE_PIXELS));
  const [best, ...alternatives] = rankOutlines(photo);
  if (best === undefined || !isSafeCrop(best, photo)) return null;

  const candidate = extendOutline(best, alternatives);
  const isScreenshotPanel = candidate.outline.some(isAxisAligned) && isDigitalImage(image);
  return isScreenshotPanel ? null : convertToImageCorners(candidate, photo, image);
}
