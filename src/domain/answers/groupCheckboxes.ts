import type { AnswerField, TextBlock } from '../content/types';
import {
  getDistanceToRect,
  getHorizontalOverlap,
  getRectCenter,
  getVerticalOverlap,
} from '../geometry/rects';
import { buildChains } from './buildChains';
import { findWordInArea } from './printedWords';

// Lengths are multiples of a checkbox's side.
const MAX_COLUMN_GAP_RATIO = 2.5;
const MAX_ROW_GAP_RATIO = 14;
const LABEL_DISTANCE_RATIO = 2.5;

function findLabel(checkbox: AnswerField, words: readonly TextBlock[]): string | undefined {
  const labelArea = { ...checkbox, x: checkbox.x + checkbox.w, w: LABEL_DISTANCE_RATIO * checkbox.w };
  const firstWord = findWordInArea(words, labelArea);
  return (
    firstWord &&
    words
      .filter((word) => word.parentId === firstWord.parentId && word.x >= firstWord.x)
      .map((word) => word.text)
      .join(' ')
  );
}

/** A column of unlabelled boxes, or one that repeats a label such as "True", has a question in each row. */
function isNextInColumn(checkbox: AnswerField, previous: AnswerField, words: readonly TextBlock[]): boolean {
  const gap = -getVerticalOverlap(previous, checkbox);
  if (gap > MAX_COLUMN_GAP_RATIO * checkbox.h || getHorizontalOverlap(previous, checkbox) < checkbox.w / 2) {
    return false;
  }
  const gapArea = { ...previous, y: previous.y + previous.h, h: gap };
  return !findWordInArea(words, gapArea) && findLabel(checkbox, words) !== findLabel(previous, words);
}

function isNextInRow(checkbox: AnswerField, previous: AnswerField): boolean {
  return (
    getVerticalOverlap(previous, checkbox) >= checkbox.h / 2 &&
    -getHorizontalOverlap(previous, checkbox) <= MAX_ROW_GAP_RATIO * checkbox.w
  );
}

/** Groups the options of each question: a labelled list of `checkboxes`, or else a row of them. */
export function groupCheckboxes(
  checkboxes: readonly AnswerField[],
  printedWords: readonly TextBlock[],
): AnswerField[][] {
  // A recogniser may report a checkbox itself as a letter, such as "O".
  const words = printedWords.filter((word) =>
    checkboxes.every((checkbox) => getDistanceToRect(getRectCenter(word), checkbox) > 0),
  );
  const columns = buildChains(
    [...checkboxes].sort((first, second) => first.y - second.y),
    (checkbox, chain) => isNextInColumn(checkbox, chain[chain.length - 1], words),
  );
  const remainingCheckboxes = columns.filter((column) => column.length === 1).flat();
  const rows = buildChains(
    remainingCheckboxes.sort((first, second) => first.x - second.x),
    (checkbox, chain) => isNextInRow(checkbox, chain[chain.length - 1]),
  );
  return [...columns.filter((column) => column.length > 1), ...rows];
}
