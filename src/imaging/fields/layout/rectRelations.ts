import type { ImageRect } from '../../../domain/geometry/types';

export function containsRect(outer: ImageRect, inner: ImageRect): boolean {
  return (
    inner.x >= outer.x &&
    inner.y >= outer.y &&
    inner.x + inner.w <= outer.x + outer.w &&
    inner.y + inner.h <= outer.y + outer.h
  );
}

export function getRectArea(rect: ImageRect): number {
  return rect.w * rect.h;
}
