import type { ImageRect } from '../../../domain/geometry/types';

/** Any pixel measurably darker than the paper. Keeps pale and blurred lines unbroken. */
export const FAINT_INK = 1;
/** The core of a printed mark, without its blurred fringe. Keeps neighbouring glyphs and dots apart. */
export const CORE_INK = 2;

export type InkLevel = typeof FAINT_INK | typeof CORE_INK;

/** One value per pixel in row-major order: 0 for paper, otherwise an InkLevel. */
export interface InkMask {
  data: Uint8Array;
  width: number;
  height: number;
}

/** Returns the fraction of the columns of `rect` that have a pixel of at least `minLevel`. */
export function measureColumnCoverage(mask: InkMask, rect: ImageRect, minLevel: InkLevel): number {
  const { left, top, right, bottom } = clipToMask(mask, rect);
  let columnCount = 0;
  for (let x = left; x < right; x++) {
    let y = top;
    while (y < bottom && mask.data[y * mask.width + x] < minLevel) y++;
    if (y < bottom) columnCount++;
  }
  return columnCount / Math.max(right - left, 1);
}

/** Returns the fraction of the rows of `rect` that have a pixel of at least `minLevel`. */
export function measureRowCoverage(mask: InkMask, rect: ImageRect, minLevel: InkLevel): number {
  const { left, top, right, bottom } = clipToMask(mask, rect);
  let rowCount = 0;
  for (let y = top; y < bottom; y++) {
    let x = left;
    while (x < right && mask.data[y * mask.width + x] < minLevel) x++;
    if (x < right) rowCount++;
  }
  return rowCount / Math.max(bottom - top, 1);
}

function clipToMask(mask: InkMask, rect: ImageRect): Record<'left' | 'top' | 'right' | 'bottom', number> {
  return {
    left: Math.max(Math.round(rect.x), 0),
    top: Math.max(Math.round(rect.y), 0),
    right: Math.min(Math.round(rect.x + rect.w), mask.width),
    bottom: Math.min(Math.round(rect.y + rect.h), mask.height),
  };
}
