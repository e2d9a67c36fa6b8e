import type { PixelImage } from '../../pixelImage';
import { blurPlane, closePlane, poolChannelMaximum, poolChannelMinimum } from '../../raster/filters';
import { buildColorPlanes, type ColorPlanes, type Plane } from '../../raster/plane';

/** Ink up to twice this many cells wide is removed. A larger value also erases narrow strips of desk. */
const CLOSING_RADIUS_CELLS = 2;
const GREEN_CHANNEL = 1;

export interface InkSeparation {
  /** The colour of each cell with text and thin lines removed. */
  surface: ColorPlanes;
  /** The lowest green level among each cell's pixels. Green stands in for luminance. */
  darkestGreen: Plane;
}

/**
 * Reduces `image` to a grid of cells of 2 x 2 pixels. Without its ink, a page is a uniform area in which
 * text, tables and printed frames have no edges.
 */
export function separateInk(image: PixelImage): InkSeparation {
  const surface = buildColorPlanes((channel) =>
    blurPlane(closePlane(poolChannelMaximum(image, channel), CLOSING_RADIUS_CELLS)),
  );
  return { surface, darkestGreen: poolChannelMinimum(image, GREEN_CHANNEL) };
}
