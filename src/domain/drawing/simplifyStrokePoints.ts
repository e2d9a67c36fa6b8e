import simplify from 'simplify-js';

import type { ImagePoint } from '../geometry/types';

/** Stroke coordinates are multiples of this many image pixels, in memory and in storage. */
export const STROKE_POINT_STEP = 0.5;

/** With the rounding error of at most 0.36, the result stays within 1 image pixel of the input. */
const SIMPLIFICATION_TOLERANCE_PIXELS = 0.6;

function roundCoordinate(coordinate: number): number {
  return Math.round(coordinate / STROKE_POINT_STEP) * STROKE_POINT_STEP;
}

/** Rounds `points` to STROKE_POINT_STEP and removes those that do not change the shape. */
export function simplifyStrokePoints(points: readonly ImagePoint[]): ImagePoint[] {
  const roundedPoints = points.map(([x, y]) => ({ x: roundCoordinate(x), y: roundCoordinate(y) }));
  return simplify(roundedPoints, SIMPLIFICATION_TOLERANCE_PIXELS, true).map(({ x, y }) => [x, y]);
}
