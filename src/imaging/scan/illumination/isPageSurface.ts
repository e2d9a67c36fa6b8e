import { computeMedian } from '../../../domain/geometry/computeMedian';
import type { Size } from '../../../domain/geometry/types';
import type { Plane } from '../../raster/plane';

/** The margins of a page alone cover more than this fraction of each quadrant. */
const MIN_QUADRANT_PAPER_FRACTION = 0.1;
/** Light changes evenly over this distance, about 2 cm of a page, except at the edge of a shadow. */
const UNEVENNESS_RADIUS_CELLS = 40;
const SAMPLE_STEP_CELLS = 10;
/** Photographed pages measure up to about 0.03, and clouds or mist about 0.08. */
const MAX_UNEVENNESS = 0.055;

function hasPaperInEveryQuadrant(paperMask: Uint8Array, { width, height }: Size): boolean {
  const paperCounts = [0, 0, 0, 0];
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const quadrantIndex = (y < height / 2 ? 0 : 2) + (x < width / 2 ? 0 : 1);
      paperCounts[quadrantIndex] += paperMask[y * width + x];
    }
  }
  return Math.min(...paperCounts) >= (MIN_QUADRANT_PAPER_FRACTION * paperMask.length) / 4;
}

/** Returns the median fraction by which a paper cell differs from the mean of two opposite neighbours. */
function measureUnevenness({ values, width, height }: Plane, paperMask: Uint8Array): number {
  const radius = UNEVENNESS_RADIUS_CELLS;
  const offsets = [radius, radius * width];
  const deviations: number[] = [];
  for (let y = radius; y < height - radius; y += SAMPLE_STEP_CELLS) {
    for (let x = radius; x < width - radius; x += SAMPLE_STEP_CELLS) {
      const index = y * width + x;
      if (![0, ...offsets].every((offset) => paperMask[index - offset] && paperMask[index + offset]))
        continue;
      const means = offsets.map((offset) => (values[index - offset] + values[index + offset]) / 2);
      deviations.push(Math.max(...means.map((mean) => Math.abs(mean / values[index] - 1))));
    }
  }
  return computeMedian(deviations);
}

/** Tells a page from a picture in which a plain area, such as the sky, resembles paper. */
export function isPageSurface(luminance: Plane, paperMask: Uint8Array): boolean {
  return (
    hasPaperInEveryQuadrant(paperMask, luminance) && measureUnevenness(luminance, paperMask) <= MAX_UNEVENNESS
  );
}
