import { getRectCenter, getVerticalOverlap } from '../geometry/rects';
import type { ImageRect } from '../geometry/types';

/** Returns whether the rectangles share at least half of the shorter one's height. */
export function isSameRow(first: ImageRect, second: ImageRect): boolean {
  return getVerticalOverlap(first, second) >= Math.min(first.h, second.h) / 2;
}

export function sortLeftToRight<Rect extends ImageRect>(rects: readonly Rect[]): Rect[] {
  return [...rects].sort((first, second) => getRectCenter(first)[0] - getRectCenter(second)[0]);
}

export function sortTopToBottom<Rect extends ImageRect>(rects: readonly Rect[]): Rect[] {
  return [...rects].sort((first, second) => getRectCenter(first)[1] - getRectCenter(second)[1]);
}

/** Splits `items` into runs, starting a new one wherever `isBoundary` holds for two neighbours. */
export function splitIntoRuns<Item>(
  items: readonly Item[],
  isBoundary: (previous: Item, next: Item, run: Item[]) => boolean,
): Item[][] {
  const runs: Item[][] = [];
  items.forEach((item, index) => {
    const run = runs.at(-1);
    if (run && !isBoundary(items[index - 1], item, run)) {
      run.push(item);
    } else {
      runs.push([item]);
    }
  });
  return runs;
}

/** Returns rows from top to bottom, each from left to right. */
export function groupIntoRows<Rect extends ImageRect>(rects: readonly Rect[]): Rect[][] {
  return splitIntoRuns(sortTopToBottom(rects), (_previous, next, row) => !isSameRow(row[0], next)).map(
    sortLeftToRight,
  );
}
