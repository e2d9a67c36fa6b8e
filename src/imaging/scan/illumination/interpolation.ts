import { clampValue } from '../../../domain/geometry/clampValue';
import { createPlane, type Plane } from '../../raster/plane';

/** At each scale, enough for filled values to meet the known ones without a visible seam. */
const RELAXATION_STEP_COUNT = 12;

/** Fills `row` with the values of `plane`, bilinearly scaled to that length, at `heightFraction` from the top. */
export function interpolateRow(
  { values, width, height }: Plane,
  heightFraction: number,
  row: Float32Array,
): void {
  const y = clampValue(heightFraction * height - 0.5, 0, height - 1);
  const upperOffset = Math.floor(y) * width;
  const lowerOffset = Math.ceil(y) * width;
  const lowerWeight = y - Math.floor(y);
  const scale = width / row.length;

  for (let column = 0; column < row.length; column++) {
    const x = clampValue((column + 0.5) * scale - 0.5, 0, width - 1);
    const left = Math.floor(x);
    const right = left < width - 1 ? left + 1 : left;
    const leftValue =
      values[upperOffset + left] * (1 - lowerWeight) + values[lowerOffset + left] * lowerWeight;
    const rightValue =
      values[upperOffset + right] * (1 - lowerWeight) + values[lowerOffset + right] * lowerWeight;
    row[column] = leftValue + (rightValue - leftValue) * (x - left);
  }
}

/** Returns `plane` at half the size. Each cell is the mean of the non-zero cells that it covers, or 0. */
function halvePlane({ values, width, height }: Plane): Plane {
  const halved = createPlane({ width: Math.ceil(width / 2), height: Math.ceil(height / 2) });
  const knownCounts = new Uint8Array(halved.values.length);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const value = values[y * width + x];
      if (value === 0) continue;
      const index = Math.floor(y / 2) * halved.width + Math.floor(x / 2);
      knownCounts[index]++;
      halved.values[index] += (value - halved.values[index]) / knownCounts[index];
    }
  }
  return halved;
}

/** Sets each of `cellIndexes` to the mean of its four neighbours: one Gauss-Seidel step. */
function relaxCells({ values, width }: Plane, cellIndexes: number[]): void {
  for (const index of cellIndexes) {
    const left = index % width > 0 ? index - 1 : index;
    const right = index % width < width - 1 ? index + 1 : index;
    const above = index >= width ? index - width : index;
    const below = index + width < values.length ? index + width : index;
    values[index] = (values[left] + values[right] + values[above] + values[below]) / 4;
  }
}

/** Replaces each 0 in `plane` by a smooth continuation of the values around it (multigrid inpainting). */
export function fillMissingValues(plane: Plane): void {
  const { values, width, height } = plane;
  if (values.length === 1 || !values.includes(0)) return;
  const halved = halvePlane(plane);
  fillMissingValues(halved);

  const missingIndexes: number[] = [];
  const row = new Float32Array(width);
  for (let y = 0; y < height; y++) {
    interpolateRow(halved, (y + 0.5) / height, row);
    for (let x = 0; x < width; x++) {
      if (values[y * width + x] !== 0) continue;
      values[y * width + x] = row[x];
      missingIndexes.push(y * width + x);
    }
  }
  for (let step = 0; step < RELAXATION_STEP_COUNT; step++) relaxCells(plane, missingIndexes);
}
