import type { PixelImage } from '../pixelImage';

const SAMPLES_PER_AXIS = 48;
/** Samples whose channels differ by at most this sum lie on the same surface. */
const MAX_SAME_SURFACE_DIFFERENCE = 12;
const MIN_IDENTICAL_FRACTION = 0.75;

/**
 * Returns whether `image` is a screenshot, a rendered page or a cleaned scan. In those, nearby samples of
 * one surface are identical. In a photo, noise and uneven light make them differ slightly.
 */
export function isDigitalImage({ data, width, height }: PixelImage): boolean {
  const getSampleOffset = (column: number, row: number): number =>
    (Math.floor((row * height) / SAMPLES_PER_AXIS) * width +
      Math.floor((column * width) / SAMPLES_PER_AXIS)) *
    4;

  let identicalCount = 0;
  let sameSurfaceCount = 0;
  for (let row = 1; row < SAMPLES_PER_AXIS; row++) {
    for (let column = 1; column < SAMPLES_PER_AXIS; column++) {
      const offset = getSampleOffset(column, row);
      const neighborOffset = getSampleOffset(column - 1, row - 1);
      let difference = 0;
      for (let channel = 0; channel < 3; channel++) {
        difference += Math.abs(data[offset + channel] - data[neighborOffset + channel]);
      }
      if (difference === 0) identicalCount++;
      if (difference <= MAX_SAME_SURFACE_DIFFERENCE) sameSurfaceCount++;
    }
  }
  return identicalCount > MIN_IDENTICAL_FRACTION * sameSurfaceCount;
}
