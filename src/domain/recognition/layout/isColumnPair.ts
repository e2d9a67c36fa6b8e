import { getBoundingRect, getVerticalOverlap } from '../../geometry/rects';
import { groupIntoRows, isSameRow, splitIntoRuns } from '../rows';
import { endsSentence, findItemMarker, findItemNumber, startsWithLowercase } from '../textPatterns';
import type { TextRun } from './textRuns';

/** In text heights. A line of a text column is at least this wide; a table cell is usually narrower. */
const MIN_TEXT_LINE_WIDTH = 11;
/** In text heights. The lines of one paragraph or cell are closer than this. */
const MAX_LINE_GAP = 0.8;
/** With this many paragraphs that all start level with their neighbour, two columns are a table. */
const MIN_TABLE_ROW_COUNT = 3;

/** Returns the first run of each row. */
function getRowStarts(runs: TextRun[]): TextRun[] {
  return groupIntoRows(runs).map((row) => row[0]);
}

/** Returns the numbers of the items that start the rows of `runs`, from top to bottom. */
export function getItemNumbers(runs: TextRun[]): number[] {
  return getRowStarts(runs).flatMap(({ text }) => findItemNumber(text) ?? []);
}

function isMajority(runs: TextRun[], predicate: (run: TextRun) => boolean): boolean {
  return runs.length >= 2 && runs.filter(predicate).length >= runs.length / 2;
}

function isRunningText(runs: TextRun[], textHeight: number): boolean {
  return isMajority(runs, ({ w }) => w >= MIN_TEXT_LINE_WIDTH * textHeight);
}

function isEquationList(runs: TextRun[]): boolean {
  return isMajority(getRowStarts(runs), ({ text }) => text.indexOf('=') > 0);
}

function findParagraphStarts(runs: TextRun[], textHeight: number): TextRun[] {
  const paragraphs = splitIntoRuns(
    getRowStarts(runs),
    (upper, lower) => -getVerticalOverlap(upper, lower) > MAX_LINE_GAP * textHeight,
  );
  return paragraphs.map((lines) => lines[0]);
}

function hasTableRows(left: TextRun[], right: TextRun[], textHeight: number): boolean {
  const leftStarts = findParagraphStarts(left, textHeight);
  const rightStarts = findParagraphStarts(right, textHeight);
  return (
    leftStarts.length >= MIN_TABLE_ROW_COUNT &&
    leftStarts.length === rightStarts.length &&
    leftStarts.every(
      (start, index) => isSameRow(start, rightStarts[index]) && !startsWithLowercase(start.text),
    )
  );
}

/** Returns whether each row is one sentence, whose halves a blank separates. */
function hasSentenceRows(left: TextRun[], right: TextRun[]): boolean {
  const areRowsNumbered = getItemNumbers(left).length === getRowStarts(left).length;
  const doRowsEndSentences = right.every(({ text }) => endsSentence(text));
  return (areRowsNumbered || doRowsEndSentences) && !left.some(({ text }) => endsSentence(text));
}

/** Returns whether `left` is read to its end before `right`. Otherwise they are read row by row. */
export function isColumnPair(left: TextRun[], right: TextRun[], textHeight: number): boolean {
  if (
    left.length === 0 ||
    right.length === 0 ||
    getVerticalOverlap(getBoundingRect(left), getBoundingRect(right)) <= 0
  ) {
    return false;
  }
  const leftNumbers = getItemNumbers(left);
  const rightNumbers = getItemNumbers(right);
  if (rightNumbers.length > 0 && leftNumbers.length + rightNumbers.length >= 2) {
    const isNumberedAcross = leftNumbers[0] < rightNumbers[0] && rightNumbers[0] < leftNumbers[1];
    return !isNumberedAcross;
  }
  const sides = [left, right];
  return (
    sides.every(isEquationList) ||
    sides.every((runs) => getRowStarts(runs).some(({ text }) => findItemMarker(text))) ||
    (sides.every((runs) => isRunningText(runs, textHeight)) &&
      !hasTableRows(left, right, textHeight) &&
      !hasSentenceRows(left, right))
  );
}
