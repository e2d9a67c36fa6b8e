import { clampValue } from '../../../domain/geometry/clampValue';
import type { ImagePoint, Quadrilateral, Size } from '../../../domain/geometry/types';
import { computeHomography, projectPoint } from '../perspective/homography';
import { getMedianColor, type LogColor } from '../../raster/color';
import { readSurfaceColor, type PhotoAnalysis } from './analyzePhoto';
import type { Border } from './border';
import { getLinePoint, type GridPoint } from './line';

/** The margin and the background are read this many cells from a side. */
export const MARGIN_OFFSET = 3;
const SIDE_SAMPLE_FRACTIONS = [0.05, 0.15, 0.25, 0.35, 0.45, 0.55, 0.65, 0.75, 0.85, 0.95];
const INTERIOR_SAMPLE_FRACTIONS = [0.08, 0.28, 0.5, 0.72, 0.92];

/** The part of `border` between two positions along its line. */
export interface Side {
  border: Border;
  start: number;
  end: number;
}

/** The sides of a possible page, clockwise. */
export type Outline = [Side, Side, Side, Side];

/** Returns the corners of `outline` in grid cells, clockwise. A corner out of frame moves onto the frame. */
export function getOutlineCorners(outline: Outline, gridSize: Size): Quadrilateral {
  function getStartCorner({ border, start }: Side): ImagePoint {
    const { x, y } = getLinePoint(border.line, start, 0);
    return [clampValue(x, 0, gridSize.width), clampValue(y, 0, gridSize.height)];
  }
  return [
    getStartCorner(outline[0]),
    getStartCorner(outline[1]),
    getStartCorner(outline[2]),
    getStartCorner(outline[3]),
  ];
}

/** Returns half the cross product of the diagonals. */
export function computeArea([[x0, y0], [x1, y1], [x2, y2], [x3, y3]]: Quadrilateral): number {
  return Math.abs((x2 - x0) * (y3 - y1) - (y2 - y0) * (x3 - x1)) / 2;
}

/** `corners` must be convex and clockwise. */
export function containsPoint(corners: Quadrilateral, { x, y }: GridPoint): boolean {
  return corners.every((start, index) => {
    const end = corners[(index + 1) % corners.length];
    return (end[0] - start[0]) * (y - start[1]) >= (end[1] - start[1]) * (x - start[0]);
  });
}

/** Returns evenly spaced surface colours along `side`, `offset` cells inside it (outside when negative). */
export function sampleSideColors(side: Side, offset: number, photo: PhotoAnalysis): LogColor[] {
  const { border, start, end } = side;
  return SIDE_SAMPLE_FRACTIONS.map((fraction) =>
    readSurfaceColor(photo, getLinePoint(border.line, start + fraction * (end - start), offset)),
  );
}

/** Returns the median surface colour inside `corners`. */
export function estimatePaperColor(corners: Quadrilateral, photo: PhotoAnalysis): LogColor {
  const homography = computeHomography(corners);
  const colors: LogColor[] = [];
  for (const v of INTERIOR_SAMPLE_FRACTIONS) {
    for (const u of INTERIOR_SAMPLE_FRACTIONS) {
      const [x, y] = projectPoint(homography, u, v);
      colors.push(readSurfaceColor(photo, { x, y }));
    }
  }
  return getMedianColor(colors);
}
