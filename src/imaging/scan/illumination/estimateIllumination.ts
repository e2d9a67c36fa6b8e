import type { PixelImage } from '../../pixelImage';
import { closePlane } from '../../raster/filters';
import { createPlane, mapColorPlanes, type ColorPlanes } from '../../raster/plane';
import { resizeImage } from '../../raster/resizeImage';
import { findPaperMask } from './findPaperMask';
import { fillMissingValues } from './interpolation';
import { isPageSurface } from './isPageSurface';

/** One cell is then about 0.5 mm of an A4 page, which resolves the edge of a hard shadow. */
const GRID_LONG_EDGE_CELLS = 600;
/** Removes strokes up to about 4 mm wide. Wider ones are excluded by the paper mask, like pictures. */
const CLOSING_RADIUS_CELLS = 4;

function splitChannels(image: PixelImage): ColorPlanes {
  const planes: ColorPlanes = [createPlane(image), createPlane(image), createPlane(image)];
  planes.forEach(({ values }, channel) => {
    for (let index = 0; index < values.length; index++) values[index] = image.data[index * 4 + channel];
  });
  return planes;
}

/** Returns, on a coarse grid, how blank paper would look in the light of `image`; null if it shows no paper. */
export function estimateIllumination(image: PixelImage): ColorPlanes | null {
  const channels = splitChannels(resizeImage(image, GRID_LONG_EDGE_CELLS));
  const surface = mapColorPlanes(channels, (plane) => closePlane(plane, CLOSING_RADIUS_CELLS));
  const paperMask = findPaperMask(surface);
  if (!isPageSurface(surface[1], paperMask)) return null;

  return mapColorPlanes(surface, (plane) => {
    const illumination = { ...plane, values: plane.values.map((value, index) => value * paperMask[index]) };
    fillMissingValues(illumination);
    return illumination;
  });
}
