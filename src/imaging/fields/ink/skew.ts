import { getRectCenter } from '../../../domain/geometry/rects';
import type { ImageRect, Size } from '../../../domain/geometry/types';
import { CORE_INK, type InkMask } from './inkMask';
import type { PixelRun } from './pixelRuns';

/** About 4 degrees. Cropping has already removed any larger rotation. */
const MAX_SLOPE = 0.07;
const COARSE_SLOPE_STEP = 0.005;
const FINE_SLOPE_STEP = 0.0005;
const SAMPLE_COLUMN_STEP = 10;

interface InkSamples {
  xOffsets: number[];
  rows: number[];
}

/** Samples the bottom edges of marks, which lie along baselines and rules and are rare inside pictures. */
function sampleBottomEdges({ data, width }: InkMask, inkRuns: PixelRun[]): InkSamples {
  const samples: InkSamples = { xOffsets: [], rows: [] };
  for (const { y, startX, endX } of inkRuns) {
    const firstX = Math.ceil(startX / SAMPLE_COLUMN_STEP) * SAMPLE_COLUMN_STEP;
    for (let x = firstX; x < endX; x += SAMPLE_COLUMN_STEP) {
      if (data[y * width + x] !== CORE_INK || data[(y + 1) * width + x] === CORE_INK) continue;
      samples.xOffsets.push(x - Math.round(width / 2));
      samples.rows.push(y);
    }
  }
  return samples;
}

/** Returns the energy of the samples' projection along `slope`, which peaks when they line up. */
function scoreSlope({ xOffsets, rows }: InkSamples, size: Size, slope: number): number {
  const padding = Math.ceil(size.width * MAX_SLOPE);
  const histogram = new Int32Array(size.height + 2 * padding);
  let score = 0;
  for (let index = 0; index < rows.length; index++) {
    const binIndex = Math.round(rows[index] - xOffsets[index] * slope) + padding;
    score += histogram[binIndex];
    histogram[binIndex]++;
  }
  return score;
}

/** Returns the slope of the page's text lines, in pixels down per pixel to the right. */
export function estimateSkewSlope(mask: InkMask, inkRuns: PixelRun[]): number {
  const samples = sampleBottomEdges(mask, inkRuns);
  let best = { slope: 0, score: scoreSlope(samples, mask, 0) };
  for (const [range, step] of [
    [MAX_SLOPE, COARSE_SLOPE_STEP],
    [COARSE_SLOPE_STEP, FINE_SLOPE_STEP],
  ]) {
    const centerSlope = best.slope;
    for (let slope = centerSlope - range; slope <= centerSlope + range; slope += step) {
      const score = scoreSlope(samples, mask, slope);
      if (score > best.score) best = { slope, score };
    }
  }
  return best.slope;
}

/** Levels lines of `slope` with a vertical and a horizontal shear about the centre, which lose no pixel. */
export function deskewMask(mask: InkMask, inkRuns: PixelRun[], slope: number): InkMask {
  if (slope === 0) return mask;
  const { data, width, height } = mask;
  const output = new Uint8Array(data.length);
  for (const { y, startX, endX } of inkRuns) {
    for (let x = startX; x < endX; x++) {
      const outputY = y - Math.round((x - width / 2) * slope);
      const outputX = x + Math.round((outputY - height / 2) * slope);
      const isInside = outputX >= 0 && outputX < width && outputY >= 0 && outputY < height;
      if (isInside) output[outputY * width + outputX] = data[y * width + x];
    }
  }
  return { data: output, width, height };
}

/** Moves `rect` as `deskewMask` moves its centre. The negated `slope` moves it back. */
export function deskewRect(rect: ImageRect, size: Size, slope: number): ImageRect {
  const [centerX, centerY] = getRectCenter(rect);
  return {
    x: Math.round(rect.x + (centerY - size.height / 2) * slope),
    y: Math.round(rect.y - (centerX - size.width / 2) * slope),
    w: Math.round(rect.w),
    h: Math.round(rect.h),
  };
}
