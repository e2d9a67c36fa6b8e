import { clampValue } from '../../domain/geometry/clampValue';
import type { Quadrilateral, Size } from '../../domain/geometry/types';
import type { PixelImage } from '../pixelImage';
import { estimateAspectRatio } from './perspective/estimateAspectRatio';
import { computeHomography, type Homography } from './perspective/homography';

/** Returns the page's true shape at the resolution of its nearest side, limited to `maxEdgePixels`. */
function computeOutputSize(imageSize: Size, corners: Quadrilateral, maxEdgePixels: number): Size {
  const [top, right, bottom, left] = corners.map(([x, y], index) => {
    const [nextX, nextY] = corners[(index + 1) % corners.length];
    return Math.hypot(nextX - x, nextY - y);
  });
  const aspectRatio = estimateAspectRatio(corners, imageSize);
  const fullHeight = Math.max(left, right, top / aspectRatio, bottom / aspectRatio);
  const height = Math.min(fullHeight, maxEdgePixels, maxEdgePixels / aspectRatio);
  return { width: Math.max(1, Math.round(height * aspectRatio)), height: Math.max(1, Math.round(height)) };
}

/** Fills row `rowIndex` of `output` by bilinear interpolation of `source`. */
function resampleRow(source: PixelImage, homography: Homography, output: PixelImage, rowIndex: number): void {
  const { data, width, height } = source;
  const { data: outputData, width: outputWidth } = output;
  const { uAxis, vAxis, origin } = homography;
  const v = (rowIndex + 0.5) / output.height;
  const [startX, startY, startDepth] = origin.map((value, index) => value + v * vAxis[index]);
  const [stepX, stepY, stepDepth] = uAxis.map((value) => value / outputWidth);

  for (let columnIndex = 0; columnIndex < outputWidth; columnIndex++) {
    const stepCount = columnIndex + 0.5;
    const depth = startDepth + stepCount * stepDepth;
    const x = clampValue((startX + stepCount * stepX) / depth - 0.5, 0, width - 1);
    const y = clampValue((startY + stepCount * stepY) / depth - 0.5, 0, height - 1);
    const left = Math.floor(x);
    const top = Math.floor(y);
    const topLeft = (top * width + left) * 4;
    const bottomLeft = top < height - 1 ? topLeft + width * 4 : topLeft;
    const rightOffset = left < width - 1 ? 4 : 0;
    const outputOffset = (rowIndex * outputWidth + columnIndex) * 4;

    for (let channel = 0; channel < 3; channel++) {
      const upperLeft = data[topLeft + channel];
      const lowerLeft = data[bottomLeft + channel];
      const upper = upperLeft + (data[topLeft + rightOffset + channel] - upperLeft) * (x - left);
      const lower = lowerLeft + (data[bottomLeft + rightOffset + channel] - lowerLeft) * (x - left);
      outputData[outputOffset + channel] = upper + (lower - upper) * (y - top);
    }
    outputData[outputOffset + 3] = 255;
  }
}

/**
 * Returns the part of `image` inside `corners` as a rectangle with the page's true aspect ratio and no
 * edge above `maxEdgePixels`. `corners` must be convex.
 */
export function correctPerspective(
  image: PixelImage,
  corners: Quadrilateral,
  maxEdgePixels: number,
): PixelImage {
  const { width, height } = computeOutputSize(image, corners, maxEdgePixels);
  if (Number.isNaN(width * height)) {
    throw new RangeError(`corners must enclose an area, received ${JSON.stringify(corners)}`);
  }
  const homography = computeHomography(corners);
  const output = { data: new Uint8ClampedArray(width * height * 4), width, height };
  for (let rowIndex = 0; rowIndex < height; rowIndex++) resampleRow(image, homography, output, rowIndex);
  return output;
}
