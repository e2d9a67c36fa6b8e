/** Opaque RGBA pixels in row-major order, with the layout of the DOM's `ImageData`. */
export interface PixelImage {
  data: Uint8ClampedArray<ArrayBuffer>;
  width: number;
  height: number;
}
