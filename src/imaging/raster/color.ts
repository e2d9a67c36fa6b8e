import { computeMedian } from '../../domain/geometry/computeMedian';
import type { ColorPlanes } from './plane';

/** A colour in logarithmic opponent coordinates, so a neutral shadow changes only `lightness`. */
export interface LogColor {
  lightness: number;
  redness: number;
  yellowness: number;
}

/** Added to each channel so that noise in dark areas does not become a large ratio. */
const BLACK_LEVEL = 12;
const LOGARITHMS = Float32Array.from({ length: 256 }, (_, level) => Math.log(level + BLACK_LEVEL));

export function readLogColor(planes: ColorPlanes, cellIndex: number): LogColor {
  const red = LOGARITHMS[Math.floor(planes[0].values[cellIndex])];
  const green = LOGARITHMS[Math.floor(planes[1].values[cellIndex])];
  const blue = LOGARITHMS[Math.floor(planes[2].values[cellIndex])];
  return { lightness: (red + green + blue) / 3, redness: red - green, yellowness: (red + green) / 2 - blue };
}

export function getChromaDistance(first: LogColor, second: LogColor): number {
  return Math.sqrt((first.redness - second.redness) ** 2 + (first.yellowness - second.yellowness) ** 2);
}

/** Returns the median of each coordinate. `colors` must not be empty. */
export function getMedianColor(colors: LogColor[]): LogColor {
  return {
    lightness: computeMedian(colors.map((color) => color.lightness)),
    redness: computeMedian(colors.map((color) => color.redness)),
    yellowness: computeMedian(colors.map((color) => color.yellowness)),
  };
}

/** Returns the blue channel: under the same light, white paper is bluer than a desk of equal lightness. */
export function getWhiteness({ lightness, yellowness }: LogColor): number {
  return lightness - (2 / 3) * yellowness;
}
