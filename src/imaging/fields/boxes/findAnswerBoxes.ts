import { expandRect, getHorizontalOverlap, getVerticalOverlap } from '../../../domain/geometry/rects';
import type { ImageRect } from '../../../domain/geometry/types';
import type { PageLayout } from '../layout/analyzePage';
import type { Enclosure } from './findEnclosures';
import type { Table } from './findTables';
import { isShaded } from './isShaded';

// Lengths are in text heights.
const MAX_GRAPH_SQUARE_SIZE = 4.5;
/** Half of a typical border, so that neighbouring cells meet. */
const BORDER_ALLOWANCE = 0.08;

const MIN_GRAPH_SQUARE_COUNT = 30;
/** A multiplication grid or a hundred square has print in at least this much of its top row. */
const MIN_HEADING_FRACTION = 0.3;

function isGraphPaper({ cells }: Table, textHeight: number): boolean {
  const squares = cells.filter(({ w, h }) => Math.max(w, h) <= MAX_GRAPH_SQUARE_SIZE * textHeight);
  const topRow = cells.filter((cell) => getVerticalOverlap(cell, cells[0]) > cell.h / 2);
  const hasHeadings = topRow.filter((cell) => !cell.isEmpty).length >= MIN_HEADING_FRACTION * topRow.length;
  return squares.length >= MIN_GRAPH_SQUARE_COUNT && !hasHeadings;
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

/** Returns the empty boxes and table cells. */
export function findAnswerBoxes(tables: Table[], page: PageLayout): ImageRect[] {
  return tables
    .filter((table) => !isGraphPaper(table, page.textHeight))
    .flatMap(({ cells }) =>
      cells.filter((cell) => cell.isEmpty && !isShaded(cell, page) && !isHeadingCorner(cell, cells)),
    )
    .map((cell) => expandRect(cell, BORDER_ALLOWANCE * page.textHeight));
}
