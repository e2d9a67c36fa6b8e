import { getHorizontalOverlap, getVerticalOverlap } from '../../../domain/geometry/rects';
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

export function intersectsRect(first: ImageRect, second: ImageRect): boolean {
  return getVerticalOverlap(first, second) > 0 && getHorizontalOverlap(first, second) > 0;
}

/** Returns the longer side of `rect` divided by the shorter. */
export function getAspectRatio({ w, h }: ImageRect): number {
  return Math.max(w, h) / Math.min(w, h);
}
