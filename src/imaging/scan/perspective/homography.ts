import type { ImagePoint, Quadrilateral } from '../../../domain/geometry/types';

/** A point or a direction in homogeneous image coordinates. */
type HomogeneousVector = [x: number, y: number, w: number];

/** The columns of a 3 x 3 matrix that maps (u, v) to `u * uAxis + v * vAxis + origin`. */
export interface Homography {
  uAxis: HomogeneousVector;
  vAxis: HomogeneousVector;
  origin: HomogeneousVector;
}

/** Returns the homography that maps the unit square onto `corners`, which must be convex. */
export function computeHomography(corners: Quadrilateral): Homography {
  const [[x0, y0], [x1, y1], [x2, y2], [x3, y3]] = corners;
  // Both offsets are 0 for a parallelogram, which makes the mapping affine.
  const offsetX = x0 - x1 + x2 - x3;
  const offsetY = y0 - y1 + y2 - y3;
  const determinant = (x1 - x2) * (y3 - y2) - (x3 - x2) * (y1 - y2);
  const uDepth = (offsetX * (y3 - y2) - offsetY * (x3 - x2)) / determinant;
  const vDepth = (offsetY * (x1 - x2) - offsetX * (y1 - y2)) / determinant;
  return {
    uAxis: [x1 - x0 + uDepth * x1, y1 - y0 + uDepth * y1, uDepth],
    vAxis: [x3 - x0 + vDepth * x3, y3 - y0 + vDepth * y3, vDepth],
    origin: [x0, y0, 1],
  };
}

export function projectPoint({ uAxis, vAxis, origin }: Homography, u: number, v: number): ImagePoint {
  const depth = u * uAxis[2] + v * vAxis[2] + origin[2];
  return [
    (u * uAxis[0] + v * vAxis[0] + origin[0]) / depth,
    (u * uAxis[1] + v * vAxis[1] + origin[1]) / depth,
  ];
}
