import RBush, { type BBox } from 'rbush';

import type { Stroke } from '../content/types';
import { expandRect, getPointBounds } from '../geometry/rects';
import type { ImageRect } from '../geometry/types';
import { memoizeByIdentity } from '../memoizeByIdentity';
import { getDistanceBetweenSegments, type ImageSegment } from './strokeGeometry';

interface StrokeEntry extends BBox {
  stroke: Stroke;
}

/** An R-tree of stroke bounds, so that an eraser move tests only the strokes near it. */
export type StrokeIndex = RBush<StrokeEntry>;

function convertToBBox({ x, y, w, h }: ImageRect): BBox {
  return { minX: x, minY: y, maxX: x + w, maxY: y + h };
}

/** Each eraser gesture builds an index, but the points of a stroke are scanned only once. */
const getEntry = memoizeByIdentity((stroke: Stroke): StrokeEntry => ({
  ...convertToBBox(getPointBounds(stroke.points)),
  stroke,
}));

export function buildStrokeIndex(strokes: readonly Stroke[]): StrokeIndex {
  return new RBush<StrokeEntry>().load(strokes.map(getEntry));
}

/** Measures segment to segment, so a stroke that crosses between two eraser samples is within reach. */
export function isStrokeWithinRadius(
  { points }: Stroke,
  eraserSegment: ImageSegment,
  radius: number,
): boolean {
  return points.some(
    (point, index) =>
      getDistanceBetweenSegments([point, points[index + 1] ?? point], eraserSegment) <= radius,
  );
}

/** Returns the strokes within `radius` image pixels of `eraserSegment`. */
export function findErasedStrokes(index: StrokeIndex, eraserSegment: ImageSegment, radius: number): Stroke[] {
  return index
    .search(convertToBBox(expandRect(getPointBounds(eraserSegment), radius)))
    .map((entry) => entry.stroke)
    .filter((stroke) => isStrokeWithinRadius(stroke, eraserSegment, radius));
}

export function removeFromIndex(index: StrokeIndex, strokes: readonly Stroke[]): void {
  for (const stroke of strokes) {
    index.remove(getEntry(stroke));
  }
}
