import type { ImageRect } from '../../domain/geometry/types';

interface RectStyle {
  position: 'absolute';
  left: number;
  top: number;
  width: number;
  height: number;
}

/** Positions a view over `rect` in a parent that shows the page at `scale` layout points per image pixel. */
export function getRectStyle(rect: ImageRect, scale: number): RectStyle {
  'worklet';
  return {
    position: 'absolute',
    left: rect.x * scale,
    top: rect.y * scale,
    width: rect.w * scale,
    height: rect.h * scale,
  };
}
