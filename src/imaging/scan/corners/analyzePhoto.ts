import { clampValue } from '../../../domain/geometry/clampValue';
import type { Size } from '../../../domain/geometry/types';
import type { PixelImage } from '../../pixelImage';
import { readLogColor, type LogColor } from '../../raster/color';
import { getCellIndex, type ColorPlanes } from '../../raster/plane';
import { computeGradient, detectEdges, type EdgeMap } from './detectEdges';
import { findInkPoints } from './findInkPoints';
import type { GridPoint } from './line';
import { separateInk } from './separateInk';

/** What detection knows about a photo. Its size and all positions are in grid cells. */
export interface PhotoAnalysis extends Size {
  surface: ColorPlanes;
  edges: EdgeMap;
  inkPoints: GridPoint[];
}

export function analyzePhoto(image: PixelImage): PhotoAnalysis {
  const separation = separateInk(image);
  const { surface } = separation;
  const gradient = computeGradient(surface);
  const { width, height } = gradient.magnitude;
  const inkPoints = findInkPoints(separation, gradient.magnitude);
  return { width, height, surface, edges: detectEdges(gradient), inkPoints };
}

/** Returns the colour, without ink, of the cell nearest to `point`. */
export function readSurfaceColor(photo: PhotoAnalysis, point: GridPoint): LogColor {
  const x = clampValue(point.x, 0, photo.width - 1);
  const y = clampValue(point.y, 0, photo.height - 1);
  return readLogColor(photo.surface, getCellIndex(photo, x, y));
}
