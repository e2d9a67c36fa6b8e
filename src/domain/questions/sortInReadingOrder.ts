import type { TextBlock } from '../content/types';
import { getHorizontalOverlap } from '../geometry/rects';
import type { ImageRect } from '../geometry/types';
import { getParagraphs } from '../recognition/paragraphs';
import { groupIntoRows, splitIntoRuns } from '../recognition/rows';
import { findAnchorLine } from './findAnchorLine';

/** In cell heights. Rectangles closer than this are cells of one table row. */
const MAX_CELL_GAP = 0.4;

function isSeparate(left: ImageRect, right: ImageRect): boolean {
  return -getHorizontalOverlap(left, right) > MAX_CELL_GAP * Math.min(left.h, right.h);
}

/** Sorts fields and text boxes by the reading order of the text that each belongs to. */
export function sortInReadingOrder<Rect extends ImageRect>(rects: Rect[], textBlocks: TextBlock[]): Rect[] {
  const lines = getParagraphs(textBlocks).flatMap((paragraph) => paragraph.lines);
  return groupIntoRows(rects)
    .flatMap((row) => splitIntoRuns(row, isSeparate))
    .map((cells, index) => ({
      cells,
      index,
      order: Math.max(...cells.map((cell) => findAnchorLine(cell, lines)?.order ?? -1)),
    }))
    .sort((first, second) => first.order - second.order || first.index - second.index)
    .flatMap(({ cells }) => cells);
}
