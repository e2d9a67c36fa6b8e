import { dilatePlane, erodePlane } from '../../raster/filters';
import type { Plane } from '../../raster/plane';
import { averageBlocks, type GrayImage } from '../../raster/grayImage';

export interface Background extends Plane {
  /** The side, in pixels, of the square that one value covers. */
  blockSize: number;
}

const BLOCK_SIZE = 6;
/** In blocks. Marks up to twice this wide are ink; anything wider is a shadow or a tinted panel. */
const CLOSING_RADIUS = 2;

/**
 * Returns the brightness that each block of `image` would have without print, by morphological closing.
 * The erosion reaches one block further than the dilation, so that the edge of a panel is not read as a line.
 */
export function estimateBackground(image: GrayImage): Background {
  const { data, width, height } = averageBlocks(image, BLOCK_SIZE);
  const blockMeans = { values: new Float32Array(data), width, height };
  const closedPlane = erodePlane(dilatePlane(blockMeans, CLOSING_RADIUS), CLOSING_RADIUS + 1);
  return { ...closedPlane, blockSize: BLOCK_SIZE };
}
