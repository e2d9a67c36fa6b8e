import type { PixelImage } from '../pixelImage';

export interface GrayImage {
  data: Uint8Array;
  width: number;
  height: number;
}

export function convertToGray({ data, width, height }: PixelImage): GrayImage {
  // One read per pixel. Every supported platform is little-endian, so red is the lowest byte.
  const pixels = new Int32Array(data.buffer, data.byteOffset, width * height);
  const output = new Uint8Array(width * height);
  for (let index = 0; index < output.length; index++) {
    const pixel = pixels[index];
    output[index] = (77 * (pixel & 0xff) + 150 * ((pixel >> 8) & 0xff) + 29 * ((pixel >> 16) & 0xff)) >> 8;
  }
  return { data: output, width, height };
}

function sumBlock({ data, width }: GrayImage, firstIndex: number, blockSize: number): number {
  let sum = 0;
  for (let rowStart = firstIndex; rowStart < firstIndex + blockSize * width; rowStart += width) {
    for (let index = rowStart; index < rowStart + blockSize; index++) sum += data[index];
  }
  return sum;
}

/** Returns the mean of each square of `blockSize` pixels. Incomplete squares at the edges are dropped. */
export function averageBlocks(image: GrayImage, blockSize: number): GrayImage {
  if (blockSize === 1) return image;
  const width = Math.floor(image.width / blockSize);
  const height = Math.floor(image.height / blockSize);
  const data = new Uint8Array(width * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      data[y * width + x] =
        sumBlock(image, (y * image.width + x) * blockSize, blockSize) / (blockSize * blockSize);
    }
  }
  return { data, width, height };
}
