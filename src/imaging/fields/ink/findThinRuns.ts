import type { InkMask } from './inkMask';
import { filterRunPixels, type PixelRun } from './pixelRuns';

/** Measures the column of ink through `index`. A faint pixel, of level 1, counts as half a core pixel. */
function isThinAt({ data, width }: InkMask, index: number, maxThickness: number): boolean {
  let remainder = 2 * maxThickness - data[index];
  for (let above = index - width; remainder >= 0 && above >= 0 && data[above] > 0; above -= width) {
    remainder -= data[above];
  }
  for (let below = index + width; remainder >= 0 && below < data.length && data[below] > 0; below += width) {
    remainder -= data[below];
  }
  return remainder >= 0;
}

/** Returns the parts of `runs` where the ink is at most `maxThickness` pixels tall. */
export function findThinRuns(runs: PixelRun[], mask: InkMask, maxThickness: number): PixelRun[] {
  return filterRunPixels(runs, mask, (_, index) => isThinAt(mask, index, maxThickness));
}
