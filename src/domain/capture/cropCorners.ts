import { clampValue } from '../geometry/clampValue';
import { getPointBounds } from '../geometry/rects';
import type { ImageRect, Quadrilateral, Size } from '../geometry/types';
import type { CropCorners, NormalizedPoint } from './types';

export const FULL_FRAME_CORNERS: CropCorners = [
  [0, 0],
  [1, 0],
  [1, 1],
  [0, 1],
];

/** Lower limit of the area that two adjacent sides span: that of a square with sides of a tenth of the photo. */
const MIN_CORNER_AREA = 0.01;

export function mapCorners(
  [topLeft, topRight, bottomRight, bottomLeft]: CropCorners,
  mapPoint: (point: NormalizedPoint) => NormalizedPoint,
): CropCorners {
  'worklet';
  return [mapPoint(topLeft), mapPoint(topRight), mapPoint(bottomRight), mapPoint(bottomLeft)];
}

export function scaleCorners(corners: CropCorners, { width, height }: Size): Quadrilateral {
  'worklet';
  return mapCorners(corners, ([x, y]) => [x * width, y * height]);
}

export function isFullFrame(corners: CropCorners): boolean {
  return FULL_FRAME_CORNERS.every(([x, y], index) => corners[index][0] === x && corners[index][1] === y);
}

/** Returns the same outline on the photo after `quarterTurnCount` clockwise turns. */
export function rotateCorners(corners: CropCorners, quarterTurnCount: number): CropCorners {
  if (quarterTurnCount === 0) {
    return corners;
  }
  const [topRight, bottomRight, bottomLeft, topLeft] = mapCorners(corners, ([x, y]) => [1 - y, x]);
  return rotateCorners([topLeft, topRight, bottomRight, bottomLeft], quarterTurnCount - 1);
}

/** Returns the rectangle of whole pixels that encloses `corners` in an image of `size`. */
export function getCropRect(corners: CropCorners, size: Size): ImageRect {
  return getPointBounds(scaleCorners(corners, size).map(([x, y]) => [Math.round(x), Math.round(y)]));
}

/** Distances are measured on an image of `size`, because normalized units differ between the axes. */
export function findNearestCornerIndex(corners: CropCorners, point: NormalizedPoint, size: Size): number {
  'worklet';
  const distances = corners.map(([x, y]) =>
    Math.hypot((x - point[0]) * size.width, (y - point[1]) * size.height),
  );
  return distances.indexOf(Math.min(...distances));
}

function isUsableOutline(corners: CropCorners): boolean {
  'worklet';
  return corners.every(([x, y], index) => {
    const [nextX, nextY] = corners[(index + 1) % 4];
    const [previousX, previousY] = corners[(index + 3) % 4];
    return (nextX - x) * (previousY - y) - (nextY - y) * (previousX - x) >= MIN_CORNER_AREA;
  });
}

/** Moves a corner within the photo. Returns `corners` when the outline would be concave, crossed or tiny. */
export function moveCorner(corners: CropCorners, cornerIndex: number, [x, y]: NormalizedPoint): CropCorners {
  'worklet';
  const movedCorners: CropCorners = [...corners];
  movedCorners[cornerIndex] = [clampValue(x, 0, 1), clampValue(y, 0, 1)];
  return isUsableOutline(movedCorners) ? movedCorners : corners;
}
