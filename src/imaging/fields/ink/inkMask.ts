import type { ImageRect } from '../../../domain/geometry/types';

/** Any pixel measurably darker than the paper. Keeps pale and blurred lines unbroken. */
export const FAINT_INK = 1;
/** The core of a printed mark, without its blurred fringe. Keeps neighbouring glyphs and dots apart. */
export const CORE_INK = 2;

/** One value per pixel in row-major order: 0 for paper, FAINT_INK or CORE_INK. */
export interface InkMask {
  data: Uint8Array;
  width: number;
  height: number;
}

export function isCoreInk(mask: InkMask, index: number): boolean {
  return mask.data[index] === CORE_INK;
}

/** Returns the number of core pixels in column `x` from row `top` up to but excluding row `bottom`. */
export function countColumnPixels(
  { data, width, height }: InkMask,
  x: number,
  top: number,
  bottom: number,
): number {
  let pixelCount = 0;
  for (let y = Math.max(top, 0); y < Math.min(bottom, height); y++) {
    if (data[y * width + x] === CORE_INK) pixelCount++;
  }
  return pixelCount;
}

/** Returns the fraction of the columns of `rect` that have core ink. */
export function measureColumnCoverage(mask: InkMask, rect: ImageRect): number {
  const { left, top, right, bottom } = clipToMask(mask, rect);
  let columnCount = 0;
  for (let x = left; x < right; x++) {
    if (countColumnPixels(mask, x, top, bottom) > 0) columnCount++;
  }
  return columnCount / Math.max(right - left, 1);
}

/** Returns the fraction of the rows of `rect` that have core ink. */
export function measureRowCoverage(mask: InkMask, rect: ImageRect): number {
  const { left, top, right, bottom } = clipToMask(mask, rect);
  let rowCount = 0;
  for (let y = top; y < bottom; y++) {
    let x = left;
    while (x < right && mask.data[y * mask.width + x] !== CORE_INK) x++;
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
