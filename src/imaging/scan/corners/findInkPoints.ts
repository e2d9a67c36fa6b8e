import type { Plane } from '../../raster/plane';
import type { GridPoint } from './line';
import type { InkSeparation } from './separateInk';

export const INK_TILE_SIZE_CELLS = 4;
/** Ink is darker than its surface by at least this fraction. */
const MIN_INK_CONTRAST = 0.18;
/** Print lies on a smooth surface. The dark specks of carpet or stone lie on an uneven one. */
const MIN_DEPTH_TO_GRADIENT_RATIO = 12;
const MIN_PAPER_LUMINANCE = 70;

function hasInk(
  { surface, darkestGreen }: InkSeparation,
  gradientMagnitude: Plane,
  topLeftIndex: number,
): boolean {
  let surfaceLuminance = 0;
  let inkDepth = 0;
  let surfaceGradient = 0;
  for (let row = 0; row < INK_TILE_SIZE_CELLS; row++) {
    for (let column = 0; column < INK_TILE_SIZE_CELLS; column++) {
      const index = topLeftIndex + row * gradientMagnitude.width + column;
      const luminance = surface[1].values[index];
      surfaceLuminance += luminance / INK_TILE_SIZE_CELLS ** 2;
      inkDepth = Math.max(inkDepth, luminance - darkestGreen.values[index]);
      surfaceGradient = Math.max(surfaceGradient, gradientMagnitude.values[index]);
    }
  }
  return (
    surfaceLuminance > MIN_PAPER_LUMINANCE &&
    inkDepth > MIN_INK_CONTRAST * surfaceLuminance &&
    inkDepth > MIN_DEPTH_TO_GRADIENT_RATIO * surfaceGradient
  );
}

/** Returns the centre of each tile that holds print or handwriting. */
export function findInkPoints(separation: InkSeparation, gradientMagnitude: Plane): GridPoint[] {
  const { width, height } = gradientMagnitude;
  const points: GridPoint[] = [];
  for (let top = 0; top + INK_TILE_SIZE_CELLS <= height; top += INK_TILE_SIZE_CELLS) {
    for (let left = 0; left + INK_TILE_SIZE_CELLS <= width; left += INK_TILE_SIZE_CELLS) {
      if (hasInk(separation, gradientMagnitude, top * width + left)) {
        points.push({ x: left + INK_TILE_SIZE_CELLS / 2, y: top + INK_TILE_SIZE_CELLS / 2 });
      }
    }
  }
  return points;
}
