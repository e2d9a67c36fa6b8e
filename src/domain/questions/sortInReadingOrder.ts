import type { TextBlock } from '../content/types';
import { getHorizontalOverlap } from '../geometry/rects';
import type { ImageRect } from '../geometry/types';
import { memoizeByIdentity } from '../memoizeByIdentity';
import { getLines } from '../recognition/paragraphs';
import { groupIntoRows, isSameRow, splitIntoRuns } from '../recognition/rows';
import { findAnchorLine } from './findAnchorLine';

/** In cell heights. Rectangles closer than this are cells of one table row. */
const MAX_CELL_GAP = 0.4;

function isSeparate(left: ImageRect, right: ImageRect): boolean {
  return -getHorizontalOverlap(left, right) > MAX_CELL_GAP * Math.min(left.h, right.h);
}

/** A column is a run of lines that the reading order follows down the page. */
const getColumnFinder = memoizeByIdentity((textBlocks: TextBlock[]) => {
  const lines = getLines(textBlocks);
  const columns = splitIntoRuns(lines, (previous, next) => next.y < previous.y || isSameRow(previous, next));
  return memoizeByIdentity((rect: ImageRect) => {
    const anchorLine = findAnchorLine(rect, lines);
    return anchorLine ? columns.findIndex((column) => column.includes(anchorLine)) : 0;
  });
});

/** Sorts fields and text boxes by the column of the text that each belongs to, then row by row. */
export function sortInReadingOrder<Rect extends ImageRect>(rects: Rect[], textBlocks: TextBlock[]): Rect[] {
  const findColumnIndex = getColumnFinder(textBlocks);
  return groupIntoRows(rects)
    .flatMap((row) => splitIntoRuns(row, isSeparate))
    .map((cells, index) => ({ cells, index, columnIndex: Math.max(...cells.map(findColumnIndex)) }))
    .sort((first, second) => first.columnIndex - second.columnIndex || first.index - second.index)
    .flatMap(({ cells }) => cells);
}
