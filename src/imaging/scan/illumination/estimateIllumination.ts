import type { PixelImage } from '../../pixelImage';
import { closePlane } from '../../raster/filters';
import { buildColorPlanes, createPlane, type ColorPlanes, type Plane } from '../../raster/plane';
import { resizeImage } from '../../raster/resizeImage';
import { findPaperMask } from './findPaperMask';
import { fillMissingValues } from './interpolation';
import { isPageSurface } from './isPageSurface';

/** One cell is then about 0.5 mm of an A4 page, which resolves the edge of a hard shadow. */
const GRID_LONG_EDGE_CELLS = 600;
/** Removes strokes up to about 4 mm wide. Wider ones are excluded by the paper mask, like pictures. */
const CLOSING_RADIUS_CELLS = 4;

function extractChannel(image: PixelImage, channel: number): Plane {
  const plane = createPlane(image);
  for (let index = 0; index < plane.values.length; index++)
    plane.values[index] = image.data[index * 4 + channel];
  return plane;
}

/** Returns, on a coarse grid, how blank paper would look in the light of `image`; null if it shows no paper. */
export function estimateIllumination(image: PixelImage): ColorPlanes | null {
  const grid = resizeImage(image, GRID_LONG_EDGE_CELLS);
  const surface = buildColorPlanes((channel) =>
    closePlane(extractChannel(grid, channel), CLOSING_RADIUS_CELLS),
  );
  const paperMask = findPaperMask(surface);
  if (!isPageSurface(surface[1], paperMask)) return null;

  return buildColorPlanes((channel) => {
    const plane = surface[channel];
    const illumination = { ...plane, values: plane.values.map((value, index) => value * paperMask[index]) };
    fillMissingValues(illumination);
    return illumination;
  });
}
