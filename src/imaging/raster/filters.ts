import type { PixelImage } from '../pixelImage';
import { createPlane, type Plane } from './plane';

/** Where between two values their combination lies. */
const MAXIMUM_BIAS = 1;
const MEAN_BIAS = 0;
const MINIMUM_BIAS = -1;

/** Uses no comparison, because branches on noisy pixels are mispredicted and take most of the time. */
function combineValues(first: number, second: number, bias: number): number {
  return (first + second + bias * Math.abs(first - second)) / 2;
}

/** Combines each value of one row or column with its two neighbours, in place. */
function filterLine(
  values: Float32Array,
  firstIndex: number,
  lastIndex: number,
  stride: number,
  bias: number,
): void {
  let value = values[firstIndex];
  let previousPair = value;
  for (let index = firstIndex; index < lastIndex; index += stride) {
    const nextValue = values[index + stride];
    const nextPair = combineValues(value, nextValue, bias);
    values[index] = combineValues(previousPair, nextPair, bias);
    previousPair = nextPair;
    value = nextValue;
  }
  values[lastIndex] = combineValues(previousPair, value, bias);
}

/** Returns a copy of `plane` after `radius` passes of a separable 3 x 3 filter. */
function filterPlane(plane: Plane, radius: number, bias: number): Plane {
  const { width, height } = plane;
  const values = plane.values.slice();
  for (let passIndex = 0; passIndex < radius; passIndex++) {
    for (let y = 0; y < height; y++) filterLine(values, y * width, (y + 1) * width - 1, 1, bias);
    for (let x = 0; x < width; x++) filterLine(values, x, (height - 1) * width + x, width, bias);
  }
  return { values, width, height };
}

/** Replaces each value by the maximum of the square within `radius` cells. */
export function dilatePlane(plane: Plane, radius: number): Plane {
  return filterPlane(plane, radius, MAXIMUM_BIAS);
}

/** Replaces each value by the minimum of the square within `radius` cells. */
export function erodePlane(plane: Plane, radius: number): Plane {
  return filterPlane(plane, radius, MINIMUM_BIAS);
}

/** Removes dark features up to `2 * radius` cells wide and leaves step edges where they are. */
export function closePlane(plane: Plane, radius: number): Plane {
  return erodePlane(dilatePlane(plane, radius), radius);
}

/** Applies a 3 x 3 binomial blur. */
export function blurPlane(plane: Plane): Plane {
  return filterPlane(plane, 1, MEAN_BIAS);
}

function poolChannel({ data, width, height }: PixelImage, channel: number, bias: number): Plane {
  const plane = createPlane({ width: Math.floor(width / 2), height: Math.floor(height / 2) });
  for (let row = 0; row < plane.height; row++) {
    for (let column = 0; column < plane.width; column++) {
      const upperOffset = (2 * row * width + 2 * column) * 4 + channel;
      const lowerOffset = upperOffset + width * 4;
      const upperPair = combineValues(data[upperOffset], data[upperOffset + 4], bias);
      const lowerPair = combineValues(data[lowerOffset], data[lowerOffset + 4], bias);
      plane.values[row * plane.width + column] = combineValues(upperPair, lowerPair, bias);
    }
  }
  return plane;
}

/** Returns the highest level of `channel` in each cell of 2 x 2 pixels. */
export function poolChannelMaximum(image: PixelImage, channel: number): Plane {
  return poolChannel(image, channel, MAXIMUM_BIAS);
}

/** Returns the lowest level of `channel` in each cell of 2 x 2 pixels. */
export function poolChannelMinimum(image: PixelImage, channel: number): Plane {
  return poolChannel(image, channel, MINIMUM_BIAS);
}
