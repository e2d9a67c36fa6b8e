import type { Size } from '../../../domain/geometry/types';
import { getMeanSupport, type Border } from './border';
import { getIntersectionPosition, getLinePoint, getTurnSine } from './line';
import type { Outline, Side } from './outline';

/** Perspective keeps the angles of a page between about 45 and 135 degrees. */
const MIN_CORNER_SINE = 0.7;
/** Fractions of the grid's long edge. */
const MAX_CORNER_OVERHANG = 0.07;
const MIN_SIDE_LENGTH = 0.1;
const MIN_SIDE_SUPPORT = 0.2;

function formsCorner(first: Border, second: Border, { width, height }: Size): boolean {
  if (getTurnSine(first.line, second.line) < MIN_CORNER_SINE) return false;
  const { x, y } = getLinePoint(first.line, getIntersectionPosition(first.line, second.line), 0);
  return Math.max(-x, -y, x - width, y - height) <= MAX_CORNER_OVERHANG * Math.max(width, height);
}

/** Returns every convex quadrilateral of `borders` whose sides lie on an edge or on the frame. */
export function findOutlines(borders: Border[], gridSize: Size): Outline[] {
  const minSideLength = MIN_SIDE_LENGTH * Math.max(gridSize.width, gridSize.height);
  const indexes = borders.map((_, index) => index);
  const successors = borders.map((border) =>
    indexes.filter((index) => formsCorner(border, borders[index], gridSize)),
  );

  function findSide(previousIndex: number, index: number, nextIndex: number): Side | null {
    const border = borders[index];
    const start = getIntersectionPosition(border.line, borders[previousIndex].line);
    const end = getIntersectionPosition(border.line, borders[nextIndex].line);
    if (end - start < minSideLength) return null;
    return border.isFrame || getMeanSupport(border, start, end) >= MIN_SIDE_SUPPORT
      ? { border, start, end }
      : null;
  }

  // Each cycle is visited once, starting from its lowest index.
  const outlines: Outline[] = [];
  for (const first of indexes) {
    for (const second of successors[first]) {
      if (second < first) continue;
      for (const third of successors[second]) {
        const secondSide = third > first && findSide(first, second, third);
        if (!secondSide) continue;
        for (const fourth of successors[third]) {
          const thirdSide = fourth > first && findSide(second, third, fourth);
          if (!thirdSide || !successors[fourth].includes(first)) continue;
          const fourthSide = findSide(third, fourth, first);
          const firstSide = findSide(fourth, first, second);
          if (firstSide && fourthSide) outlines.push([firstSide, secondSide, thirdSide, fourthSide]);
        }
      }
    }
  }
  return outlines;
}
