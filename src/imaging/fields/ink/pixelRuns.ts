import type { InkMask } from './inkMask';

/** Consecutive pixels of one row, from `startX` up to but excluding `endX`. */
export interface PixelRun {
  y: number;
  startX: number;
  endX: number;
}

/** Returns the runs of faint and core ink, in row-major order. */
export function findInkRuns({ data, width }: InkMask): PixelRun[] {
  // Most of a page is paper, which this view skips four pixels at a time.
  const quads = new Int32Array(data.buffer, 0, data.length >> 2);
  const runs: PixelRun[] = [];
  let index = 0;
  while (index < data.length) {
    let quadIndex = index >> 2;
    while (quadIndex < quads.length && quads[quadIndex] === 0) quadIndex++;
    index = Math.max(index, quadIndex << 2);
    if (index === data.length || data[index] === 0) {
      index++;
      continue;
    }
    const startX = index % width;
    const rowStart = index - startX;
    while (index < rowStart + width && data[index] !== 0) index++;
    runs.push({ y: rowStart / width, startX, endX: index - rowStart });
  }
  return runs;
}

/** Returns the parts of `runs` whose pixels `isIncluded` accepts, given their index in `mask`. */
export function filterRunPixels(
  runs: PixelRun[],
  mask: InkMask,
  isIncluded: (mask: InkMask, index: number) => boolean,
): PixelRun[] {
  const filteredRuns: PixelRun[] = [];
  for (const { y, startX, endX } of runs) {
    for (let x = startX; x < endX; x++) {
      const partStartX = x;
      while (x < endX && isIncluded(mask, y * mask.width + x)) x++;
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
