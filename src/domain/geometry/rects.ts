import type { ImagePoint, ImageRect } from './types';

export function getRectCenter(rect: ImageRect): ImagePoint {
  return [rect.x + rect.w / 2, rect.y + rect.h / 2];
}

/** Returns the smallest rectangle that contains all of `rects`, which must not be empty. */
export function getBoundingRect(rects: readonly ImageRect[]): ImageRect {
  const left = Math.min(...rects.map((rect) => rect.x));
  const top = Math.min(...rects.map((rect) => rect.y));
  const right = Math.max(...rects.map((rect) => rect.x + rect.w));
  const bottom = Math.max(...rects.map((rect) => rect.y + rect.h));
  return { x: left, y: top, w: right - left, h: bottom - top };
}

/** Returns the smallest rectangle that contains all of `points`, which must not be empty. */
export function getPointBounds(points: readonly ImagePoint[]): ImageRect {
  let [left, top] = points[0];
  let [right, bottom] = points[0];
  for (const point of points) {
    left = Math.min(left, point[0]);
    right = Math.max(right, point[0]);
    top = Math.min(top, point[1]);
    bottom = Math.max(bottom, point[1]);
  }
  return { x: left, y: top, w: right - left, h: bottom - top };
}

export function expandRect(rect: ImageRect, margin: number): ImageRect {
  'worklet';
  return { x: rect.x - margin, y: rect.y - margin, w: rect.w + 2 * margin, h: rect.h + 2 * margin };
}

/** Returns the length that the two x ranges share. A negative result is the gap between them. */
export function getHorizontalOverlap(first: ImageRect, second: ImageRect): number {
  return Math.min(first.x + first.w, second.x + second.w) - Math.max(first.x, second.x);
}

/** Returns the length that the two y ranges share. A negative result is the gap between them. */
export function getVerticalOverlap(first: ImageRect, second: ImageRect): number {
  return Math.min(first.y + first.h, second.y + second.h) - Math.max(first.y, second.y);
}

/** Returns 0 when `point` lies inside `rect`. */
export function getDistanceToRect(point: ImagePoint, rect: ImageRect): number {
  'worklet';
  const [x, y] = point;
  const gapX = Math.max(rect.x - x, 0, x - rect.x - rect.w);
  const gapY = Math.max(rect.y - y, 0, y - rect.y - rect.h);
  return Math.hypot(gapX, gapY);
}

/** Returns the element of `rects` nearest to `point`, or undefined when none is within `maxDistance`. */
export function findNearestRect<Rect extends ImageRect>(
  rects: readonly Rect[],
  point: ImagePoint,
  maxDistance: number,
): Rect | undefined {
  let nearestRect: Rect | undefined;
  let nearestDistance = maxDistance;
  for (const rect of rects) {
    const distance = getDistanceToRect(point, rect);
    if (distance <= nearestDistance) {
      nearestRect = rect;
      nearestDistance = distance;
    }
  }
  return nearestRect;
}
