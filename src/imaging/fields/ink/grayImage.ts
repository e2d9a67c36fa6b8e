import type { PixelImage } from '../../pixelImage';

export interface GrayImage {
  data: Uint8Array;
  width: number;
  height: number;
}

export function convertToGray({ data, width, height }: PixelImage): GrayImage {
  const output = new Uint8Array(width * height);
  for (let index = 0; index < output.length; index++) {
    output[index] = (77 * data[4 * index] + 150 * data[4 * index + 1] + 29 * data[4 * index + 2]) >> 8;
  }
  return { data: output, width, height };
}

/** Returns the mean of each square of `blockSize` pixels. Incomplete squares at the edges are dropped. */
export function averageBlocks(image: GrayImage, blockSize: number): GrayImage {
  if (blockSize === 1) return image;
  const width = Math.floor(image.width / blockSize);
  const height = Math.floor(image.height / blockSize);
  const data = new Uint8Array(width * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      let sum = 0;
      for (let row = 0; row < blockSize; row++) {
        const offset = (y * blockSize + row) * image.width + x * blockSize;
        for (let column = 0; column < blockSize; column++) sum += image.data[offset + column];
      }
      data[y * width + x] = sum / (blockSize * blockSize);
    }
  }
  return { data, width, height };
}
