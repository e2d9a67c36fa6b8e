import type { ImagePoint } from '../geometry/types';

/** A position in screen points, relative to the top-left corner of the viewport. */
export interface ScreenPoint {
  x: number;
  y: number;
}

/** Screen position = image position * `zoom` + `pan`. */
export interface ViewportTransform {
  zoom: number;
  pan: ScreenPoint;
}

export function convertToImagePoint(point: ScreenPoint, { zoom, pan }: ViewportTransform): ImagePoint {
  'worklet';
  return [(point.x - pan.x) / zoom, (point.y - pan.y) / zoom];
}

export function convertToScreenPoint(point: ImagePoint, { zoom, pan }: ViewportTransform): ScreenPoint {
  'worklet';
  return { x: point[0] * zoom + pan.x, y: point[1] * zoom + pan.y };
}
