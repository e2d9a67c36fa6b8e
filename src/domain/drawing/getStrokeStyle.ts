import { INK_COLORS } from '../content/inkColors';
import type { Stroke } from '../content/types';

export const MIN_STROKE_WIDTH = 1;
export const MAX_STROKE_WIDTH = 30;

const HIGHLIGHTER_OPACITY = 0.4;

/** The properties of a stroke that the user chooses before drawing it. */
export type Brush = Pick<Stroke, 'tool' | 'color' | 'width'>;

export interface StrokeStyle {
  color: string;
  /** In image pixels. */
  width: number;
  opacity: number;
}

export function getStrokeStyle(brush: Brush, pixelsPerPoint: number): StrokeStyle {
  return {
    color: INK_COLORS[brush.color],
    width: brush.width * pixelsPerPoint,
    opacity: brush.tool === 'highlighter' ? HIGHLIGHTER_OPACITY : 1,
  };
}
