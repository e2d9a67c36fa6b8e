import {
  expandRect,
  getBoundingRect,
  getHorizontalOverlap,
  getVerticalOverlap,
} from '../../../domain/geometry/rects';
import type { ImageRect } from '../../../domain/geometry/types';
import type { PageLayout } from '../layout/analyzePage';
import { getRectArea } from '../layout/rectRelations';
import type { Enclosure } from './findEnclosures';
import { isShaded } from './isShaded';

// Lengths are in text heights.
const MIN_CELL_SIZE = 1;
const MAX_GRAPH_SQUARE_SIZE = 4;
/** Half of a typical border, so that neighbouring cells meet. */
const BORDER_ALLOWANCE = 0.08;

/** Allows for rounded corners and for the skew that remains in a photo. */
const MIN_CELL_RECTANGULARITY = 0.88;
const MIN_GRAPH_SQUARE_COUNT = 30;
/** A table of small cells has more headings than this. */
const MAX_GRAPH_FILLED_FRACTION = 0.12;
/** The cells of a table span its outline, unlike the windows of a drawn house. */
const MIN_TABLE_COVERAGE = 0.6;

export function isCell({ w, h, rectangularity }: Enclosure, textHeight: number): boolean {
  return Math.min(w, h) >= MIN_CELL_SIZE * textHeight && rectangularity >= MIN_CELL_RECTANGULARITY;
}

function sumAreas(enclosures: Enclosure[]): number {
  return enclosures.reduce((sum, enclosure) => sum + getRectArea(enclosure) * enclosure.rectangularity, 0);
}

function isTable(cells: Enclosure[], enclosures: Enclosure[]): boolean {
  return (
    cells.length > 0 &&
    getRectArea(getBoundingRect(cells)) >= MIN_TABLE_COVERAGE * getRectArea(cells[0].outline) &&
    sumAreas(cells) >= MIN_TABLE_COVERAGE * sumAreas(enclosures)
  );
}

function isGraphPaper(cells: Enclosure[], textHeight: number): boolean {
  const squares = cells.filter(({ w, h }) => Math.max(w, h) <= MAX_GRAPH_SQUARE_SIZE * textHeight);
  const filledCount = cells.filter((cell) => !cell.isEmpty).length;
  return squares.length >= MIN_GRAPH_SQUARE_COUNT && filledCount <= MAX_GRAPH_FILLED_FRACTION * cells.length;
}

/** Returns whether `cell` is the unused corner where a table's row headings and column headings meet. */
function isHeadingCorner(cell: Enclosure, cells: Enclosure[]): boolean {
  const row = cells.filter((other) => other !== cell && getVerticalOverlap(cell, other) > other.h / 2);
  const column = cells.filter((other) => other !== cell && getHorizontalOverlap(cell, other) > other.w / 2);
  return (
    row.length >= 2 &&
    column.length >= 2 &&
    row.every((other) => other.x > cell.x && !other.isEmpty) &&
    column.every((other) => other.y > cell.y && !other.isEmpty)
  );
}

/** Returns the empty boxes and table cells. A box on its own is treated as a table of one cell. */
export function findAnswerBoxes(enclosures: Enclosure[], page: PageLayout): ImageRect[] {
  const allCells = enclosures.filter((enclosure) => isCell(enclosure, page.textHeight));
  return [...new Set(allCells.map((cell) => cell.outline))].flatMap((outline) => {
    const cells = allCells.filter((cell) => cell.outline === outline);
    const siblings = enclosures.filter((enclosure) => enclosure.outline === outline);
    if (!isTable(cells, siblings) || isGraphPaper(cells, page.textHeight)) return [];
    return cells
      .filter((cell) => cell.isEmpty && !isShaded(cell, page) && !isHeadingCorner(cell, cells))
      .map((cell) => expandRect(cell, BORDER_ALLOWANCE * page.textHeight));
  });
}
