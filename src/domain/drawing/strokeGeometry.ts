import { clampValue } from '../geometry/clampValue';
import type { ImagePoint } from '../geometry/types';

export type ImageSegment = [start: ImagePoint, end: ImagePoint];

export function getDistanceToSegment([x, y]: ImagePoint, [start, end]: ImageSegment): number {
  const deltaX = end[0] - start[0];
  const deltaY = end[1] - start[1];
  const squaredLength = deltaX ** 2 + deltaY ** 2;
  const projection = (x - start[0]) * deltaX + (y - start[1]) * deltaY;
  const fraction = squaredLength === 0 ? 0 : clampValue(projection / squaredLength, 0, 1);
  return Math.hypot(start[0] + fraction * deltaX - x, start[1] + fraction * deltaY - y);
}

/** Returns 1 or -1 for the two sides of the line through the segment, and 0 on the line. */
function getSide([x, y]: ImagePoint, [start, end]: ImageSegment): number {
  return Math.sign((end[0] - start[0]) * (y - start[1]) - (end[1] - start[1]) * (x - start[0]));
}

export function getDistanceBetweenSegments(first: ImageSegment, second: ImageSegment): number {
  const areCrossing =
    getSide(first[0], second) * getSide(first[1], second) < 0 &&
    getSide(second[0], first) * getSide(second[1], first) < 0;
  if (areCrossing) {
    return 0;
  }
  return Math.min(
    getDistanceToSegment(first[0], second),
    getDistanceToSegment(first[1], second),
    getDistanceToSegment(second[0], first),
    getDistanceToSegment(second[1], first),
  );
}
