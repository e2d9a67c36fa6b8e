import type { Size } from '../../../domain/geometry/types';
import type { PixelImage } from '../../pixelImage';
import { closePlane } from '../raster/filters';
import { createPlane, mapColorPlanes, type ColorPlanes } from '../raster/plane';
import { resizeImage } from '../raster/resizeImage';
import { findPaperMask } from './findPaperMask';
import { fillMissingValues } from './interpolation';

/** One cell is then about 0.5 mm of an A4 page, which resolves the edge of a hard shadow. */
const GRID_LONG_EDGE_CELLS = 600;
/** Removes strokes up to about 4 mm wide. Wider ones are excluded by the paper mask, like pictures. */
const CLOSING_RADIUS_CELLS = 4;
/** The margins of a page alone cover more than this fraction of each quadrant. */
const MIN_QUADRANT_PAPER_FRACTION = 0.1;

function splitChannels(image: PixelImage): ColorPlanes {
  const planes: ColorPlanes = [createPlane(image), createPlane(image), createPlane(image)];
  planes.forEach(({ values }, channel) => {
    for (let index = 0; index < values.length; index++) values[index] = image.data[index * 4 + channel];
  });
  return planes;
}

/** Tells a page from a picture in which a plain area, such as the sky, resembles paper. */
function hasPaperInEveryQuadrant(paperMask: Uint8Array, { width, height }: Size): boolean {
  const paperCounts = [0, 0, 0, 0];
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const quadrantIndex = (y < height / 2 ? 0 : 2) + (x < width / 2 ? 0 : 1);
      paperCounts[quadrantIndex] += paperMask[y * width + x];
    }
  }
  return Math.min(...paperCounts) >= (MIN_QUADRANT_PAPER_FRACTION * paperMask.length) / 4;
}

/** Returns, on a coarse grid, how blank paper would look in the light of `image`; null if it shows no paper. */
export function estimateIllumination(image: PixelImage): ColorPlanes | null {
  const channels = splitChannels(resizeImage(image, GRID_LONG_EDGE_CELLS));
  const surface = mapColorPlanes(channels, (plane) => closePlane(plane, CLOSING_RADIUS_CELLS));
  const paperMask = findPaperMask(surface);
  if (!hasPaperInEveryQuadrant(paperMask, surface[0])) return null;

  return mapColorPlanes(surface, (plane) => {
    const illumination = { ...plane, values: plane.values.map((value, index) => value * paperMask[index]) };
    fillMissingValues(illumination);
    return illumination;
  });
}
