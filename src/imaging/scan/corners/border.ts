import { clampValue } from '../../../domain/geometry/clampValue';
import type { Size } from '../../../domain/geometry/types';
import { getWhiteness } from '../../raster/color';
import { getCellIndex } from '../../raster/plane';
import { readSurfaceColor, type PhotoAnalysis } from './analyzePhoto';
import { getLineOffset, getLinePoint, reverseLine, shiftLine, type Line } from './line';

/** Edge points up to this many cells from a line support it, which tolerates curled paper. */
const SEARCH_RADIUS = 2;
/** The support that an edge point loses for each cell of distance from the line. */
const OFFSET_PENALTY = 0.12;
/** An edge point supports a line when their directions are within about 25 degrees. */
const MIN_ALIGNMENT_COSINE = 0.9;
/** The colours on the two sides of a line are read this many cells from it. */
const SIDE_SAMPLE_OFFSET = 2.5;
/** Paper is seldom darker than its surroundings, so such an edge gives only this share of its support. */
const DARK_INTERIOR_FACTOR = 0.7;
/** In cells. Removing ink widens the page slightly, and the crop should show no sliver of desk. */
const BORDER_INSET = 0.5;

/** A possible side of the page, which lies on the right of `line`. */
export interface Border {
  line: Line;
  /** True for a side of the photo, where the page continues out of frame. */
  isFrame: boolean;
  /** Running sum of edge support, one entry per cell. The middle entry is position 0 of `line`. */
  cumulativeSupport: Float32Array;
}

function measureEdgeSupport(photo: PhotoAnalysis, line: Line, position: number): number {
  let support = 0;
  for (let offset = -SEARCH_RADIUS; offset <= SEARCH_RADIUS; offset++) {
    const { x, y } = getLinePoint(line, position, offset);
    const cellIndex = getCellIndex(photo, x, y);
    const point = cellIndex === -1 ? undefined : photo.edges.pointsByCell[cellIndex];
    if (point === undefined) continue;
    const alignment = Math.abs(point.normalY * line.directionX - point.normalX * line.directionY);
    if (alignment < MIN_ALIGNMENT_COSINE) continue;
    support = Math.max(support, point.strength * (1 - OFFSET_PENALTY * Math.abs(getLineOffset(line, point))));
  }
  return support;
}

function readWhiteness(photo: PhotoAnalysis, line: Line, position: number, offset: number): number {
  return getWhiteness(readSurfaceColor(photo, getLinePoint(line, position, offset)));
}

/** Returns the two borders along `line`: one for a page on each of its sides. */
export function createEdgeBorders(line: Line, photo: PhotoAnalysis): Border[] {
  const reach = Math.ceil(Math.hypot(photo.width, photo.height));
  const forwardSupport = new Float32Array(2 * reach + 1);
  const backwardSupport = new Float32Array(2 * reach + 1);

  for (let position = -reach; position <= reach; position++) {
    const { x, y } = getLinePoint(line, position, 0);
    if (getCellIndex(photo, x, y) === -1) continue;
    const support = measureEdgeSupport(photo, line, position);
    if (support === 0) continue;
    const isRightWhiter =
      readWhiteness(photo, line, position, SIDE_SAMPLE_OFFSET) >
      readWhiteness(photo, line, position, -SIDE_SAMPLE_OFFSET);
    forwardSupport[reach + position] = isRightWhiter ? support : support * DARK_INTERIOR_FACTOR;
    backwardSupport[reach - position] = isRightWhiter ? support * DARK_INTERIOR_FACTOR : support;
  }
  for (let index = 1; index < forwardSupport.length; index++) {
    forwardSupport[index] += forwardSupport[index - 1];
    backwardSupport[index] += backwardSupport[index - 1];
  }
  return [
    { line: shiftLine(line, BORDER_INSET), isFrame: false, cumulativeSupport: forwardSupport },
    { line: shiftLine(reverseLine(line), BORDER_INSET), isFrame: false, cumulativeSupport: backwardSupport },
  ];
}

export function createFrameBorders({ width, height }: Size): Border[] {
  const lines: Line[] = [
    { x: 0, y: 0, directionX: 1, directionY: 0 },
    { x: width, y: 0, directionX: 0, directionY: 1 },
    { x: width, y: height, directionX: -1, directionY: 0 },
    { x: 0, y: height, directionX: 0, directionY: -1 },
  ];
  return lines.map((line) => ({ line, isFrame: true, cumulativeSupport: new Float32Array(1) }));
}

function getSupportUpTo({ cumulativeSupport }: Border, position: number): number {
  const lastIndex = cumulativeSupport.length - 1;
  return cumulativeSupport[clampValue(Math.floor(position + lastIndex / 2), 0, lastIndex)];
}

/** Returns the mean edge support, from 0 to 1, between two positions along `border`. */
export function getMeanSupport(border: Border, start: number, end: number): number {
  return (getSupportUpTo(border, end) - getSupportUpTo(border, start)) / (end - start);
}
