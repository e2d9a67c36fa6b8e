import { createPlane, type Plane } from './plane';

// The filters are separable. Each row filter transposes its result, so a second call filters the columns.

function dilateRows({ values, width, height }: Plane, radius: number): Plane {
  const transposed = createPlane({ width: height, height: width });
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const lastIndex = y * width + Math.min(width - 1, x + radius);
      let maximum = values[lastIndex];
      for (let index = y * width + Math.max(0, x - radius); index < lastIndex; index++) {
        if (values[index] > maximum) maximum = values[index];
      }
      transposed.values[x * height + y] = maximum;
    }
  }
  return transposed;
}

function blurRows({ values, width, height }: Plane): Plane {
  const transposed = createPlane({ width: height, height: width });
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const index = y * width + x;
      const left = values[x > 0 ? index - 1 : index];
      const right = values[x < width - 1 ? index + 1 : index];
      transposed.values[x * height + y] = (left + 2 * values[index] + right) / 4;
    }
  }
  return transposed;
}

function negatePlane(plane: Plane): Plane {
  const negated = createPlane(plane);
  for (let index = 0; index < plane.values.length; index++) negated.values[index] = -plane.values[index];
  return negated;
}

/** Replaces each value by the maximum of the square within `radius` cells. */
export function dilatePlane(plane: Plane, radius: number): Plane {
  return dilateRows(dilateRows(plane, radius), radius);
}

/** Replaces each value by the minimum of the square within `radius` cells. */
export function erodePlane(plane: Plane, radius: number): Plane {
  return negatePlane(dilatePlane(negatePlane(plane), radius));
}

/** Removes dark features up to `2 * radius` cells wide and leaves step edges where they are. */
export function closePlane(plane: Plane, radius: number): Plane {
  return erodePlane(dilatePlane(plane, radius), radius);
}

/** Applies a 3 x 3 binomial blur. */
export function blurPlane(plane: Plane): Plane {
  return blurRows(blurRows(plane));
}
