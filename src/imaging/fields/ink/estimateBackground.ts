import { averageBlocks, type GrayImage } from './grayImage';

/** The side, in pixels, of the square that one background value covers. */
export const BACKGROUND_BLOCK_SIZE = 4;
/** In blocks. Marks up to twice this wide are ink; anything wider is a shadow or a tinted panel. */
const CLOSING_RADIUS = 2;

/** Applies a maximum filter along the rows and transposes the result, so two calls cover both axes. */
function dilateAndTranspose({ data, width, height }: GrayImage, radius: number): GrayImage {
  const output = new Uint8Array(data.length);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const lastX = Math.min(x + radius, width - 1);
      let maximum = 0;
      for (let windowX = Math.max(x - radius, 0); windowX <= lastX; windowX++) {
        maximum = Math.max(maximum, data[y * width + windowX]);
      }
      output[x * height + y] = maximum;
    }
  }
  return { data: output, width: height, height: width };
}

function dilateImage(image: GrayImage, radius: number): GrayImage {
  return dilateAndTranspose(dilateAndTranspose(image, radius), radius);
}

function invertImage(image: GrayImage): GrayImage {
  return { ...image, data: image.data.map((level) => 255 - level) };
}

/**
 * Returns the brightness that each block of `image` would have without print, by morphological closing.
 * The erosion reaches one block further than the dilation, so that the edge of a panel is not read as a line.
 */
export function estimateBackground(image: GrayImage): GrayImage {
  const dilated = dilateImage(averageBlocks(image, BACKGROUND_BLOCK_SIZE), CLOSING_RADIUS);
  return invertImage(dilateImage(invertImage(dilated), CLOSING_RADIUS + 1));
}
