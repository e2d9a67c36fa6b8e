import type { InkLevel, InkMask } from './inkMask';

/** Consecutive pixels of one row, from `startX` up to but excluding `endX`. */
export interface PixelRun {
  y: number;
  startX: number;
  endX: number;
}

/** Returns the runs of pixels of at least `minLevel`, in row-major order. */
export function findInkRuns({ data, width, height }: InkMask, minLevel: InkLevel): PixelRun[] {
  const runs: PixelRun[] = [];
  for (let y = 0; y < height; y++) {
    const rowOffset = y * width;
    for (let x = 0; x < width; x++) {
      if (data[rowOffset + x] < minLevel) continue;
      const startX = x;
      while (x < width && data[rowOffset + x] >= minLevel) x++;
      runs.push({ y, startX, endX: x });
    }
  }
  return runs;
}

/** Returns the runs of all the pixels of `mask` that are not in `runs`, in row-major order. */
export function invertRuns({ width, height }: InkMask, runs: PixelRun[]): PixelRun[] {
  const invertedRuns: PixelRun[] = [];
  let runIndex = 0;
  for (let y = 0; y < height; y++) {
    let startX = 0;
    for (; runIndex < runs.length && runs[runIndex].y === y; runIndex++) {
      const run = runs[runIndex];
      if (run.startX > startX) invertedRuns.push({ y, startX, endX: run.startX });
      startX = run.endX;
    }
    if (startX < width) invertedRuns.push({ y, startX, endX: width });
  }
  return invertedRuns;
}
