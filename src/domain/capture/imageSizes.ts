import type { Size } from '../geometry/types';

/** Scales `size` down to whole pixels with no edge above `maxEdgePixels`. It never enlarges. */
export function limitSize({ width, height }: Size, maxEdgePixels: number): Size {
  const scale = Math.min(1, maxEdgePixels / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

/** Returns the largest size with the aspect ratio of `size` that fits in `bounds`. */
export function fitSize(size: Size, bounds: Size): Size {
  const scale = Math.min(bounds.width / size.width, bounds.height / size.height);
  return { width: size.width * scale, height: size.height * scale };
}

export function rotateSize({ width, height }: Size, quarterTurnCount: number): Size {
  return quarterTurnCount % 2 === 0 ? { width, height } : { width: height, height: width };
}
