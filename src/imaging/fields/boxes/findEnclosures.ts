import type { ImageRect } from '../../../domain/geometry/types';
import { findComponents, type PixelComponent } from '../ink/findComponents';
import { isCoreInk } from '../ink/inkMask';
import { invertRuns } from '../ink/pixelRuns';
import type { PageLayout } from '../layout/analyzePage';
import { containsRect, getRectArea } from '../layout/rectRelations';
import { closeOpenTables } from './closeOpenTables';

/** An area of paper with ink all around it: the inside of a box, a cell, a bubble or a letter. */
export interface Enclosure extends ImageRect {
  /** The shape that surrounds it. The cells of a table share one. */
  outline: PixelComponent;
  /** The fraction of its bounding rectangle that it covers: 1 for a rectangle and π/4 for a circle. */
  rectangularity: number;
  isEmpty: boolean;
  /** The y below everything that is printed inside it. */
  contentBottom: number;
}

// Lengths are in text heights, and areas in square text heights.
const MIN_ENCLOSURE_SIZE = 0.4;
/** Less than a minus sign. */
const MAX_SPECK_AREA = 0.04;
/** A ragged or bowed border splits the first and last rows of an enclosure, so they are not searched for content. */
const BORDER_MARGIN = 0.2;

/** Measures what lies between the runs of each row of `hole`, which is whatever is printed inside it. */
function measureContent(
  hole: PixelComponent,
  { mask, textHeight }: PageLayout,
): { area: number; isEmpty: boolean; contentBottom: number } {
  const margin = BORDER_MARGIN * textHeight;
  let area = 0;
  let inkArea = 0;
  let contentBottom = hole.y;
  for (let index = 1; index < hole.runs.length; index++) {
    const { y, endX: left } = hole.runs[index - 1];
    if (hole.runs[index].y !== y) continue;
    const right = hole.runs[index].startX;
    area += right - left;
    if (y < hole.y + margin || y >= hole.y + hole.h - margin) continue;
    const isLine = right - left > textHeight;
    for (let x = left; x < right; x++) {
      if (!isLine && !isCoreInk(mask, y * mask.width + x)) continue;
      inkArea++;
      contentBottom = y + 1;
    }
  }
  return { area, isEmpty: inkArea <= MAX_SPECK_AREA * textHeight ** 2, contentBottom };
}

export function findEnclosures(page: PageLayout): Enclosure[] {
  const isLargeEnough = ({ w, h }: ImageRect): boolean =>
    Math.min(w, h) >= MIN_ENCLOSURE_SIZE * page.textHeight;
  const shapesBySize = page.shapes
    .filter(isLargeEnough)
    .sort((first, second) => getRectArea(first) - getRectArea(second));
  const holes = findComponents(invertRuns(page.mask, closeOpenTables(page)), 4).filter(isLargeEnough);
  return holes.flatMap((hole) => {
    const outline = shapesBySize.find((shape) => containsRect(shape, hole));
    if (outline === undefined) return [];
    const { x, y, w, h, pixelCount } = hole;
    const { area, ...content } = measureContent(hole, page);
    return [{ x, y, w, h, outline, ...content, rectangularity: (pixelCount + area) / (w * h) }];
  });
}
