import type { Size } from '../../domain/geometry/types';

/** One channel of an image, in row-major order. */
export interface Plane extends Size {
  values: Float32Array;
}

export type ColorPlanes = [red: Plane, green: Plane, blue: Plane];

export function createPlane({ width, height }: Size): Plane {
  return { values: new Float32Array(width * height), width, height };
}

export function buildColorPlanes(buildPlane: (channel: number) => Plane): ColorPlanes {
  return [buildPlane(0), buildPlane(1), buildPlane(2)];
}

/** Returns the row-major index of the cell that contains (`x`, `y`), or -1 outside a grid of `size`. */
export function getCellIndex(size: Size, x: number, y: number): number {
  const isInside = x >= 0 && y >= 0 && x < size.width && y < size.height;
  return isInside ? Math.floor(y) * size.width + Math.floor(x) : -1;
}
