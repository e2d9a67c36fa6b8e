import type { PixelImage } from '../pixelImage';

/** Scales `image` to a long edge of `longEdgePixels`. Each output pixel is the mean of those it covers. */
export function resizeImage(image: PixelImage, longEdgePixels: number): PixelImage {
  const scale = longEdgePixels / Math.max(image.width, image.height);
  if (scale === 1) return image;
  const width = Math.max(1, Math.round(image.width * scale));
  const height = Math.max(1, Math.round(image.height * scale));
  const data = new Uint8ClampedArray(width * height * 4).fill(255);

  for (let y = 0; y < height; y++) {
    const top = Math.floor((y * image.height) / height);
    const bottom = Math.max(top + 1, Math.floor(((y + 1) * image.height) / height));
    for (let x = 0; x < width; x++) {
      const left = Math.floor((x * image.width) / width);
      const right = Math.max(left + 1, Math.floor(((x + 1) * image.width) / width));
      for (let channel = 0; channel < 3; channel++) {
        let sum = 0;
        for (let sourceY = top; sourceY < bottom; sourceY++) {
          for (let sourceX = left; sourceX < right; sourceX++) {
            sum += image.data[(sourceY * image.width + sourceX) * 4 + channel];
          }
        }
        data[(y * width + x) * 4 + channel] = sum / ((bottom - top) * (right - left));
      }
    }
  }
  return { data, width, height };
}
