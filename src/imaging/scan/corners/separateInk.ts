import type { PixelImage } from '../../pixelImage';
import { blurPlane, closePlane } from '../../raster/filters';
import { createPlane, mapColorPlanes, type ColorPlanes, type Plane } from '../../raster/plane';

/** Ink up to twice this many cells wide is removed. A larger value also erases narrow strips of desk. */
const CLOSING_RADIUS_CELLS = 2;

export interface InkSeparation {
  /** The colour of each cell with text and thin lines removed. */
  surface: ColorPlanes;
  /** The lowest green level among each cell's pixels. Green stands in for luminance. */
  darkestGreen: Plane;
}

/** Returns the highest and the lowest level of `channel` in each cell of 2 x 2 pixels. */
function poolChannel(
  { data, width, height }: PixelImage,
  channel: number,
): { maximum: Plane; minimum: Plane } {
  const maximum = createPlane({ width: Math.floor(width / 2), height: Math.floor(height / 2) });
  const minimum = createPlane(maximum);
  for (let row = 0; row < maximum.height; row++) {
    for (let column = 0; column < maximum.width; column++) {
      const offset = (2 * row * width + 2 * column) * 4 + channel;
      const topLeft = data[offset];
      const topRight = data[offset + 4];
      const bottomLeft = data[offset + width * 4];
      const bottomRight = data[offset + width * 4 + 4];
      const cellIndex = row * maximum.width + column;
      maximum.values[cellIndex] = Math.max(topLeft, topRight, bottomLeft, bottomRight);
      minimum.values[cellIndex] = Math.min(topLeft, topRight, bottomLeft, bottomRight);
    }
  }
  return { maximum, minimum };
}

/**
 * Reduces `image` to a grid of cells of 2 x 2 pixels. Without its ink, a page is a uniform area in which
 * text, tables and printed frames have no edges.
 */
export function separateInk(image: PixelImage): InkSeparation {
  const [red, green, blue] = [0, 1, 2].map((channel) => poolChannel(image, channel));
  const surface = mapColorPlanes([red.maximum, green.maximum, blue.maximum], (plane) =>
    blurPlane(closePlane(plane, CLOSING_RADIUS_CELLS)),
  );
  return { surface, darkestGreen: green.minimum };
}
