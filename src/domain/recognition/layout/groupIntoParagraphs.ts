import {
  getBoundingRect,
  getHorizontalOverlap,
  getRectCenter,
  getVerticalOverlap,
} from '../../geometry/rects';
import { groupIntoRows, splitIntoRuns } from '../rows';
import {
  endsSentence,
  findItemMarker,
  findItemNumber,
  startsWithLowercase,
  startsWithUppercase,
} from '../textPatterns';
import { mergeTextRuns, type TextRun } from './textRuns';

/** In text heights: the gap between the lines of single-spaced and of double-spaced text. */
const MAX_LINE_GAP = 0.9;
const MAX_DOUBLE_LINE_GAP = 1.8;
/** In text heights. A narrower line is a label or a list entry, not a line that has wrapped. */
const MIN_WRAPPED_LINE_WIDTH = 11;
/** A line this much taller than its neighbour is a heading. */
const MIN_HEADING_HEIGHT_RATIO = 1.3;

function getLineGap(upper: TextRun[], lower: TextRun[]): number {
  return -getVerticalOverlap(getBoundingRect(upper), getBoundingRect(lower));
}

/** Returns whether the first word of `lower` would have passed `rightEdge` at the end of `upper`. */
function hasWrapped(upper: TextRun, lower: TextRun, rightEdge: number): boolean {
  return upper.x + upper.w + upper.h + lower.words[0].w > rightEdge;
}

/** `columnEdge` is the right edge of the column's longest line. */
function continuesParagraph(upper: TextRun, lower: TextRun, columnEdge: number, textHeight: number): boolean {
  if (
    findItemMarker(lower.text) ||
    getHorizontalOverlap(upper, lower) <= 0 ||
    upper.w < MIN_WRAPPED_LINE_WIDTH * textHeight
  ) {
    return false;
  }
  // Measured between centres, because a line without ascenders or descenders has a lower rectangle.
  const lineHeight = Math.max(textHeight, upper.h, lower.h);
  const gap = (getRectCenter(lower)[1] - getRectCenter(upper)[1]) / lineHeight - 1;
  const fillsColumn = hasWrapped(upper, lower, columnEdge);
  const isOpenSentence = !endsSentence(upper.text) && !upper.text.endsWith(':');
  if (isOpenSentence && startsWithLowercase(lower.text)) {
    return gap <= (fillsColumn ? MAX_DOUBLE_LINE_GAP : MAX_LINE_GAP);
  }
  // Text beside a picture wraps before the column's edge.
  const wrapsEarly =
    isOpenSentence && /[.,?!]/.test(lower.text) && hasWrapped(upper, lower, lower.x + lower.w);
  const areEquations = upper.text.includes('=') && lower.text.includes('=');
  const hasHeading =
    lineHeight >= MIN_HEADING_HEIGHT_RATIO * Math.max(textHeight, Math.min(upper.h, lower.h));
  return (fillsColumn || wrapsEarly) && gap <= MAX_LINE_GAP && !hasHeading && !areEquations;
}

/** Returns the groups of `runs` that white space separates from top to bottom, from left to right. */
function splitIntoCells(runs: TextRun[]): TextRun[][] {
  const sortedRuns = [...runs].sort((first, second) => first.x - second.x);
  return splitIntoRuns(
    sortedRuns,
    (_left, right, cell) => getHorizontalOverlap(getBoundingRect(cell), right) <= 0,
  );
}

function mergeRows(runs: TextRun[]): TextRun[] {
  return groupIntoRows(runs).map(mergeTextRuns);
}

/** Returns whether closely spaced `rows` are one table row whose cells have wrapped, or questions side by side. */
function isOneRowOfCells(rows: TextRun[][], cells: TextRun[][]): boolean {
  const lowerRuns = rows.slice(1).flat();
  if (
    cells.length < 2 ||
    rows[0].length < cells.length ||
    lowerRuns.some(({ text }) => findItemMarker(text))
  ) {
    return false;
  }
  const continuationCount = lowerRuns.filter(
    ({ text }) => startsWithLowercase(text) || text.startsWith('('),
  ).length;
  return (
    rows[0].every(({ text }) => findItemNumber(text) !== null) ||
    (rows[0].every(({ text }) => startsWithUppercase(text)) && continuationCount > lowerRuns.length / 2)
  );
}

function isTableRowPair(upper: TextRun[], lower: TextRun[]): boolean {
  return upper.length > 1 && splitIntoCells([...upper, ...lower]).length > 1;
}

/**
 * Returns the paragraphs of a single-column region, each as its lines. The runs of a row form one line,
 * whether blanks or table borders separate them, up to the next numbered question.
 */
export function groupIntoParagraphs(runs: TextRun[], textHeight: number): TextRun[][] {
  const rightEdge = Math.max(
    ...runs.filter(({ w }) => w >= MIN_WRAPPED_LINE_WIDTH * textHeight).map(({ x, w }) => x + w),
  );

  function groupLines(rows: TextRun[][]): TextRun[][] {
    const lines = rows.flatMap((row) =>
      splitIntoRuns(row, (_left, { text }) => findItemNumber(text) !== null && findItemMarker(text) !== text),
    );
    return splitIntoRuns(
      lines,
      (upper, lower) =>
        isTableRowPair(upper, lower) ||
        !continuesParagraph(mergeTextRuns(upper), mergeTextRuns(lower), rightEdge, textHeight),
    ).map((paragraph) => paragraph.map(mergeTextRuns));
  }

  const bands = splitIntoRuns(
    groupIntoRows(runs),
    (upper, lower) => getLineGap(upper, lower) > MAX_LINE_GAP * textHeight,
  ).map((rows) => {
    const cells = splitIntoCells(rows.flat());
    return { rows, cells: isOneRowOfCells(rows, cells) ? cells : null };
  });
  return splitIntoRuns(bands, (upper, lower) => upper.cells !== null || lower.cells !== null).flatMap(
    (textBands) => textBands[0].cells?.map(mergeRows) ?? groupLines(textBands.flatMap(({ rows }) => rows)),
  );
}
