import { getPointBounds, getRectCenter } from '../geometry/rects';
import type { ImagePoint, ImageRect } from '../geometry/types';

/** A stroke is a loop when the gap between its ends is under this fraction of its length: 2/3 of a circle. */
const MAX_LOOP_GAP_RATIO = 0.42;

/** A loop with a smaller ratio of its axes is a line that was drawn forwards and back. */
const MIN_ELLIPSE_AXIS_RATIO = 0.06;

/** An ellipse tilts only when that makes its bounding box smaller than this fraction of the upright one. */
const MAX_TILTED_AREA_RATIO = 0.8;

const TILT_STEP_COUNT = 30;
const ELLIPSE_SEGMENT_COUNT = 64;

/** A bounding box in coordinates that are rotated by `angle` radians. */
interface OrientedBounds extends ImageRect {
  angle: number;
}

function rotatePoint([x, y]: ImagePoint, angle: number): ImagePoint {
  return [x * Math.cos(angle) - y * Math.sin(angle), x * Math.sin(angle) + y * Math.cos(angle)];
}

function getPathLength(points: readonly ImagePoint[]): number {
  return points
    .slice(1)
    .reduce((length, [x, y], index) => length + Math.hypot(x - points[index][0], y - points[index][1]), 0);
}

function findOrientedBounds(points: readonly ImagePoint[]): OrientedBounds {
  let bestBounds = { ...getPointBounds(points), angle: 0 };
  let maxArea = bestBounds.w * bestBounds.h * MAX_TILTED_AREA_RATIO;
  for (let step = 1; step < TILT_STEP_COUNT; step++) {
    const angle = (step / TILT_STEP_COUNT) * (Math.PI / 2);
    const bounds = getPointBounds(points.map((point) => rotatePoint(point, -angle)));
    if (bounds.w * bounds.h < maxArea) {
      bestBounds = { ...bounds, angle };
      maxArea = bounds.w * bounds.h;
    }
  }
  return bestBounds;
}

function getEllipsePoint(bounds: OrientedBounds, turnFraction: number): ImagePoint {
  const [centerX, centerY] = getRectCenter(bounds);
  const x = centerX + (bounds.w / 2) * Math.cos(2 * Math.PI * turnFraction);
  const y = centerY + (bounds.h / 2) * Math.sin(2 * Math.PI * turnFraction);
  return rotatePoint([x, y], bounds.angle);
}

/** Returns an ellipse for a loop, and otherwise a straight line between the ends of `points`. */
export function fitShape(points: ImagePoint[]): ImagePoint[] {
  if (points.length <= 2) {
    return points;
  }
  const line = [points[0], points[points.length - 1]];
  if (getPathLength(line) > getPathLength(points) * MAX_LOOP_GAP_RATIO) {
    return line;
  }
  const bounds = findOrientedBounds(points);
  if (Math.min(bounds.w, bounds.h) < Math.max(bounds.w, bounds.h) * MIN_ELLIPSE_AXIS_RATIO) {
    const majorAxisFractions = bounds.w > bounds.h ? [0.5, 0] : [0.75, 0.25];
    return majorAxisFractions.map((turnFraction) => getEllipsePoint(bounds, turnFraction));
  }
  return Array.from({ length: ELLIPSE_SEGMENT_COUNT + 1 }, (_, index) =>
    getEllipsePoint(bounds, index / ELLIPSE_SEGMENT_COUNT),
  );
}
