import type { ImageRect } from '../../../domain/geometry/types';
import type { PixelRun } from './pixelRuns';

/** A connected set of pixels with its bounding rectangle. */
export interface PixelComponent extends ImageRect {
  pixelCount: number;
  /** In row-major order. */
  runs: PixelRun[];
}

function findRootIndex(parentIndexes: Int32Array, startIndex: number): number {
  let index = startIndex;
  while (parentIndexes[index] !== index) {
    parentIndexes[index] = parentIndexes[parentIndexes[index]];
    index = parentIndexes[index];
  }
  return index;
}

/** Returns a union-find forest in which runs that touch have the same root, the first run of the set. */
function linkTouchingRuns(runs: PixelRun[], connectivity: 4 | 8): Int32Array {
  const diagonalReach = connectivity === 8 ? 1 : 0;
  const parentIndexes = new Int32Array(runs.length);
  let firstUpperIndex = 0;
  for (let index = 0; index < runs.length; index++) {
    const { y, startX, endX } = runs[index];
    parentIndexes[index] = index;
    while (runs[firstUpperIndex].y < y - 1) firstUpperIndex++;
    while (runs[firstUpperIndex].y < y && runs[firstUpperIndex].endX + diagonalReach <= startX)
      firstUpperIndex++;
    for (let upperIndex = firstUpperIndex; runs[upperIndex].y < y; upperIndex++) {
      if (runs[upperIndex].startX >= endX + diagonalReach) break;
      const upperRoot = findRootIndex(parentIndexes, upperIndex);
      const root = findRootIndex(parentIndexes, index);
      parentIndexes[Math.max(upperRoot, root)] = Math.min(upperRoot, root);
    }
  }
  return parentIndexes;
}

function buildComponent(runs: PixelRun[]): PixelComponent {
  let left = runs[0].startX;
  let right = runs[0].endX;
  let pixelCount = 0;
  for (const run of runs) {
    left = Math.min(left, run.startX);
    right = Math.max(right, run.endX);
    pixelCount += run.endX - run.startX;
  }
  const top = runs[0].y;
  return { x: left, y: top, w: right - left, h: runs[runs.length - 1].y + 1 - top, pixelCount, runs };
}

function groupRunsByRoot(runs: PixelRun[], parentIndexes: Int32Array): PixelRun[][] {
  const groupIndexes = new Int32Array(runs.length);
  const groups: PixelRun[][] = [];
  for (let index = 0; index < runs.length; index++) {
    const rootIndex = findRootIndex(parentIndexes, index);
    if (rootIndex === index) {
      groupIndexes[index] = groups.length;
      groups.push([runs[index]]);
    } else {
      groups[groupIndexes[rootIndex]].push(runs[index]);
    }
  }
  return groups;
}

/** Groups `runs`, which must be in row-major order, into connected components ordered by their top edge. */
export function findComponents(runs: PixelRun[], connectivity: 4 | 8): PixelComponent[] {
  return groupRunsByRoot(runs, linkTouchingRuns(runs, connectivity)).map(buildComponent);
}

/** Returns the fraction of its bounding rectangle that `component` fills. */
export function getDensity({ pixelCount, w, h }: PixelComponent): number {
  return pixelCount / (w * h);
}
