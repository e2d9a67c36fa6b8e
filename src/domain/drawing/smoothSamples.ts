import type { ImagePoint } from '../geometry/types';

/** Samples that are farther apart than this many image pixels get points between them. */
const MAX_STEP_PIXELS = 12;

/** A turn of more than 75 degrees at one sample is a deliberate corner. */
const MIN_SMOOTH_TURN_COSINE = Math.cos((75 * Math.PI) / 180);

/** Returns the offset from `samples[index]` to the Bézier control point after it: zero at an end or a corner. */
function getControlOffset(samples: readonly ImagePoint[], index: number): ImagePoint {
  'worklet';
  if (index === 0 || index === samples.length - 1) {
    return [0, 0];
  }
  const entryX = samples[index][0] - samples[index - 1][0];
  const entryY = samples[index][1] - samples[index - 1][1];
  const exitX = samples[index + 1][0] - samples[index][0];
  const exitY = samples[index + 1][1] - samples[index][1];
  const entryLength = Math.hypot(entryX, entryY);
  const exitLength = Math.hypot(exitX, exitY);
  if (entryX * exitX + entryY * exitY <= MIN_SMOOTH_TURN_COSINE * entryLength * exitLength) {
    return [0, 0];
  }
  const factor = Math.min(entryLength, exitLength) / (3 * Math.hypot(entryX + exitX, entryY + exitY));
  return [(entryX + exitX) * factor, (entryY + exitY) * factor];
}

/** Returns points on a cubic curve that follow `samples[index]`, ending with the next sample. */
export function interpolateSegment(samples: readonly ImagePoint[], index: number): ImagePoint[] {
  'worklet';
  const start = samples[index];
  const end = samples[index + 1];
  const stepCount = Math.ceil(Math.hypot(end[0] - start[0], end[1] - start[1]) / MAX_STEP_PIXELS);
  const startOffset = getControlOffset(samples, index);
  const endOffset = getControlOffset(samples, index + 1);

  function getCoordinate(axis: number, progress: number): number {
    const remainder = 1 - progress;
    return (
      remainder ** 3 * start[axis] +
      3 * remainder ** 2 * progress * (start[axis] + startOffset[axis]) +
      3 * remainder * progress ** 2 * (end[axis] - endOffset[axis]) +
      progress ** 3 * end[axis]
    );
  }

  const points: ImagePoint[] = [];
  for (let step = 1; step < stepCount; step++) {
    points.push([getCoordinate(0, step / stepCount), getCoordinate(1, step / stepCount)]);
  }
  points.push(end);
  return points;
}

/** Fills the gaps between the touch samples of a fast stroke with a curve through them. */
export function smoothSamples(samples: readonly ImagePoint[]): ImagePoint[] {
  return samples.flatMap((sample, index) =>
    index === 0 ? [sample] : interpolateSegment(samples, index - 1),
  );
}
