import type { PixelImage } from '../../pixelImage';
import { blurPlane, closePlane } from '../raster/filters';
import { createPlane, mapColorPlanes, type ColorPlanes, type Plane } from '../raster/plane';

/** Detection runs on a grid of square cells of this size. */
export const CELL_SIZE_PIXELS = 2;
/** Ink up to twice this many cells wide is removed. A larger value also erases narrow strips of desk. */
const CLOSING_RADIUS_CELLS = 2;

export interface InkSeparation {
  /** The colour of each cell with text and thin lines removed. */
  surface: ColorPlanes;
  /** The luminance of each cell's darkest pixel. */
  darkestLuminance: Plane;
}

/** Reduces `image` to cells. Without its ink, a page is a uniform area in which tables have no edges. */
export function separateInk({ data, width, height }: PixelImage): InkSeparation {
  const gridSize = {
    width: Math.floor(width / CELL_SIZE_PIXELS),
    height: Math.floor(height / CELL_SIZE_PIXELS),
  };
  const brightestColor: ColorPlanes = [createPlane(gridSize), createPlane(gridSize), createPlane(gridSize)];
  const darkestLuminance = createPlane(gridSize);

  for (let row = 0; row < gridSize.height; row++) {
    for (let column = 0; column < gridSize.width; column++) {
      const cellOffset = (row * width + column) * CELL_SIZE_PIXELS * 4;
      let brightestOffset = cellOffset;
      let maxSum = 0;
      let minSum = 3 * 255;
      for (let y = 0; y < CELL_SIZE_PIXELS; y++) {
        for (let x = 0; x < CELL_SIZE_PIXELS; x++) {
          const offset = cellOffset + (y * width + x) * 4;
          const sum = data[offset] + data[offset + 1] + data[offset + 2];
          if (sum < minSum) minSum = sum;
          if (sum > maxSum) {
            maxSum = sum;
            brightestOffset = offset;
          }
        }
      }
      const cellIndex = row * gridSize.width + column;
      for (let channel = 0; channel < 3; channel++) {
        brightestColor[channel].values[cellIndex] = data[brightestOffset + channel];
      }
      darkestLuminance.values[cellIndex] = minSum / 3;
    }
  }
  const surface = mapColorPlanes(brightestColor, (plane) =>
    blurPlane(closePlane(plane, CLOSING_RADIUS_CELLS)),
  );
  return { surface, darkestLuminance };
}
