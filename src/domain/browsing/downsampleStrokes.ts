import type { Stroke } from '../content/types';

/** Bounds the path data of a thumbnail, in which the strokes of a crowded page are a few pixels long. */
export const THUMBNAIL_POINT_BUDGET = 4000;

function downsampleStroke(stroke: Stroke, stride: number): Stroke {
  const lastIndex = stroke.points.length - 1;
  const points = [];
  for (let index = 0; index < lastIndex; index += stride) {
    points.push(stroke.points[index]);
  }
  points.push(stroke.points[lastIndex]);
  return { ...stroke, points };
}

/** Keeps the end points of every stroke, and at most THUMBNAIL_POINT_BUDGET other points in total. */
export function downsampleStrokes(strokes: Stroke[]): Stroke[] {
  const pointCount = strokes.reduce((count, stroke) => count + stroke.points.length, 0);
  const stride = Math.ceil(pointCount / THUMBNAIL_POINT_BUDGET);
  return stride <= 1 ? strokes : strokes.map((stroke) => downsampleStroke(stroke, stride));
}
