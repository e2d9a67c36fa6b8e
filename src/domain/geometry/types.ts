/** A position in image pixels. */
export type ImagePoint = [x: number, y: number];

/** An axis-aligned rectangle in image pixels. */
export interface ImageRect {
  x: number;
  y: number;
  w: number;
  h: number;
}

export interface Size {
  width: number;
  height: number;
}

export type Quadrilateral = [
  topLeft: ImagePoint,
  topRight: ImagePoint,
  bottomRight: ImagePoint,
  bottomLeft: ImagePoint,
];
