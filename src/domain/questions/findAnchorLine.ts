import type { TextBlock } from '../content/types';
import { findNearestRect, getHorizontalOverlap, getRectCenter } from '../geometry/rects';
import type { ImageRect } from '../geometry/types';
import { getLines, getParagraphs, type Paragraph, type ParagraphLine } from '../recognition/paragraphs';
import { isSameRow, sortTopToBottom } from '../recognition/rows';
import { findItemNumber } from '../recognition/textPatterns';

/** In line heights. Text further to the right of a field is in another column. */
const MAX_ADJACENT_TEXT_GAP = 1.3;

/** Compares with the line's nearest word, because the rectangle of a skewed line reaches into other rows. */
export function isOnLine(rect: ImageRect, line: ParagraphLine): boolean {
  if (!isSameRow(rect, line)) {
    return false;
  }
  const fullHeightWords = line.words.filter((word) => word.h >= line.h / 3);
  return isSameRow(rect, findNearestRect(fullHeightWords, getRectCenter(rect), Infinity) ?? line);
}

function isAdjacent(rect: ImageRect, line: ParagraphLine): boolean {
  return -getHorizontalOverlap(rect, line) <= MAX_ADJACENT_TEXT_GAP * line.h;
}

/** Returns the lines on the row of `rect` that start before it or directly after it. */
function findLinesBeside(rect: ImageRect, lines: ParagraphLine[]): ParagraphLine[] {
  const rowLines = lines.filter((line) => isOnLine(rect, line));
  const linesBefore = rowLines.filter(({ x }) => x < getRectCenter(rect)[0]);
  const endsQuestion = linesBefore.some((line) => isAdjacent(rect, line));
  const linesAfter = rowLines.filter(
    (line) => isAdjacent(rect, line) && !(endsQuestion && findItemNumber(line.text) !== null),
  );
  return [...linesBefore, ...linesAfter];
}

/**
 * Returns the line that a reader is on when they reach `rect`: the last in reading order of the line above
 * it and the lines beside it. That is its own sentence for a blank, the row heading for a table cell, and
 * the question above for ruled lines, in any column. `lines` must be in reading order.
 */
export function findAnchorLine(rect: ImageRect, lines: ParagraphLine[]): ParagraphLine | undefined {
  const [, centerY] = getRectCenter(rect);
  const linesAbove = lines.filter(
    (line) => line.y + line.h <= centerY && getHorizontalOverlap(rect, line) > 0,
  );
  const lineAbove = sortTopToBottom(linesAbove).at(-1);
  const linesBeside = findLinesBeside(rect, lines);
  return lines.findLast((line) => line === lineAbove || linesBeside.includes(line));
}

export function findAnchorParagraph(rect: ImageRect, textBlocks: TextBlock[]): Paragraph | undefined {
  const anchorLine = findAnchorLine(rect, getLines(textBlocks));
  return getParagraphs(textBlocks).find(({ id }) => id === anchorLine?.parentId);
}
