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
const MIN_HEIGHT_BELOW_PROMPT = 4;
const PROMPT_MARGIN = 0.3;

const MIN_GRAPH_SQUARE_COUNT = 30;
/** A multiplication grid or a hundred square has print in this much of its top row and left column. */
const MIN_HEADING_FRACTION = 0.3;
/** The padding of a frame around text takes less of its height. */
const MIN_FRACTION_BELOW_PROMPT = 0.55;
/** A taller frame, as a fraction of the page, is a decorative border. */
const MAX_PROMPTED_BOX_PAGE_FRACTION = 0.7;

function measurePrintedFraction(cells: Enclosure[]): number {
  return cells.filter((cell) => !cell.isEmpty).length / cells.length;
}

function hasHeadings(cells: Enclosure[]): boolean {
  const left = Math.min(...cells.map((cell) => cell.x));
  const topRow = cells.filter((cell) => getVerticalOverlap(cell, cells[0]) > cell.h / 2);
  const leftColumn = cells.filter((cell) => cell.x < left + cell.w / 2);
  const fractions = [topRow, leftColumn].map(measurePrintedFraction);
  return fractions.includes(1) || Math.min(...fractions) >= MIN_HEADING_FRACTION;
}

function isGraphPaper({ cells }: Table, textHeight: number): boolean {
  const squares = cells.filter(({ w, h }) => Math.max(w, h) <= MAX_GRAPH_SQUARE_SIZE * textHeight);
  return squares.length >= MIN_GRAPH_SQUARE_COUNT && !hasHeadings(cells);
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

/** Returns the blank part of a frame that has print only at its top, such as "Show your work". */
function findSpaceBelowPrompt(frame: Enclosure, { mask, textHeight }: PageLayout): ImageRect[] {
  const y = frame.contentBottom + PROMPT_MARGIN * textHeight;
  const h = frame.y + frame.h - y;
  const isWritingSpace =
    h >= Math.max(MIN_HEIGHT_BELOW_PROMPT * textHeight, MIN_FRACTION_BELOW_PROMPT * frame.h) &&
    frame.h <= MAX_PROMPTED_BOX_PAGE_FRACTION * mask.height;
  return isWritingSpace ? [{ x: frame.x, y, w: frame.w, h }] : [];
}

function findBlankAreas({ cells }: Table, page: PageLayout): ImageRect[] {
  return cells
    .filter((cell) => !isShaded(cell, page))
    .flatMap((cell) => {
      if (cell.isEmpty) return isHeadingCorner(cell, cells) ? [] : [cell];
      return cells.length === 1 ? findSpaceBelowPrompt(cell, page) : [];
    });
}

/** Returns the empty boxes and table cells, and the blank part of each box that starts with a prompt. */
export function findAnswerBoxes(tables: Table[], page: PageLayout): ImageRect[] {
  return tables
    .filter((table) => !isGraphPaper(table, page.textHeight))
    .flatMap((table) => findBlankAreas(table, page))
    .map((area) => expandRect(area, BORDER_ALLOWANCE * page.textHeight));
}
