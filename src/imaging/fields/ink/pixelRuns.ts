import type { InkMask } from './inkMask';

/** Consecutive pixels of one row, from `startX` up to but excluding `endX`. */
export interface PixelRun {
  y: number;
  startX: number;
  endX: number;
}

/** Returns the runs of faint and core ink, in row-major order. */
export function findInkRuns({ data, width, height }: InkMask): PixelRun[] {
  // Most of a page is paper, which this view skips four pixels at a time.
  const quads = new Uint32Array(data.buffer, 0, data.length >> 2);
  const runs: PixelRun[] = [];
  for (let y = 0; y < height; y++) {
    const rowStart = y * width;
    const rowEnd = rowStart + width;
    for (let index = rowStart; index < rowEnd; index++) {
      if (quads[index >> 2] === 0) {
        index |= 3;
      } else if (data[index] !== 0) {
        const startX = index - rowStart;
        while (index < rowEnd && data[index] !== 0) index++;
        runs.push({ y, startX, endX: index - rowStart });
      }
    }
  }
  return runs;
}

/** Returns the parts of `runs` whose pixels `isIncluded` accepts, given their index in `mask`. */
export function filterRunPixels(
  runs: PixelRun[],
  mask: InkMask,
  isIncluded: (index: number) => boolean,
): PixelRun[] {
  const filteredRuns: PixelRun[] = [];
  for (const { y, startX, endX } of runs) {
    for (let x = startX; x < endX; x++) {
      const partStartX = x;
      while (x < endX && isIncluded(y * mask.width + x)) x++;
      if (x > partStartX) filteredRuns.push({ y, startX: partStartX, endX: x });
    }
  }
  return filteredRuns;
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
      startX = Math.max(startX, run.endX);
    }
    if (startX < width) invertedRuns.push({ y, startX, endX: width });
  }
  return invertedRuns;
}
