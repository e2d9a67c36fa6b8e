import {
  getBoundingRect,
  getDistanceToRect,
  getHorizontalOverlap,
  getRectCenter,
  getVerticalOverlap,
} from '../geometry/rects';
import type { Size } from '../geometry/types';
import { isSameRow, splitIntoRuns } from '../recognition/rows';
import type { RecognizedBlock, RecognizedLine, RecognizedWord } from '../recognition/types';
import { splitRunsIntoWords } from './splitRunsIntoWords';
import type { PdfTextRun } from './types';

/** In line heights. A wider gap separates columns or table cells, or is a blank. */
const MAX_WORD_GAP = 1.5;
/** In line heights. A wider gap separates paragraphs. */
const MAX_LINE_GAP = 0.7;
/** A larger change of line height separates a heading from its text. */
const MAX_LINE_HEIGHT_RATIO = 1.15;

function isSameLine(previous: RecognizedWord, next: RecognizedWord): boolean {
  return isSameRow(previous, next) && -getHorizontalOverlap(previous, next) <= previous.h * MAX_WORD_GAP;
}

function isSameBlock(previous: RecognizedLine, next: RecognizedLine): boolean {
  return (
    next.y > previous.y &&
    getHorizontalOverlap(previous, next) > 0 &&
    -getVerticalOverlap(previous, next) <= previous.h * MAX_LINE_GAP &&
    Math.max(previous.h, next.h) <= Math.min(previous.h, next.h) * MAX_LINE_HEIGHT_RATIO
  );
}

function joinParts(parts: RecognizedWord[], separator: string): RecognizedWord {
  return { ...getBoundingRect(parts), text: parts.map((part) => part.text).join(separator) };
}

/** Converts a PDF page's upright, visible text to the blocks that a recognizer would return. */
export function buildRecognizedBlocks(textRuns: PdfTextRun[], pageSize: Size): RecognizedBlock[] {
  const pageRect = { x: 0, y: 0, w: pageSize.width, h: pageSize.height };
  const visibleWords = splitRunsIntoWords(textRuns.filter((run) => run.isUpright)).filter(
    (word) => getDistanceToRect(getRectCenter(word), pageRect) === 0,
  );
  const pageLines = splitIntoRuns(visibleWords, (previous, next) => !isSameLine(previous, next)).map(
    (words) => ({
      ...joinParts(words, ' '),
      words,
    }),
  );
  return splitIntoRuns(pageLines, (previous, next) => !isSameBlock(previous, next)).map((lines) => ({
    ...joinParts(lines, '\n'),
    lines,
  }));
}
