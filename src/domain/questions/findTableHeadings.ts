import type { AnswerField } from '../content/types';
import { getHorizontalOverlap, getRectCenter, getVerticalOverlap } from '../geometry/rects';
import type { ImageRect } from '../geometry/types';
import type { ParagraphLine } from '../recognition/paragraphs';
import { groupIntoRows, isSameRow, sortLeftToRight, sortTopToBottom } from '../recognition/rows';
import { joinWords, splitIntoPhrases, TABLE_BORDER_TEXT } from '../recognition/phrases';
import type { RecognizedWord } from '../recognition/types';

/** In text heights: the widest gap between the words or the lines of one cell. */
const MAX_TEXT_GAP = 0.9;
/** In cell heights. Text further above the previous cell of a column is outside the table. */
const MAX_ROW_GAP = 1.3;
/** In cell heights. Lines further apart are in different rows. */
const MAX_LINE_PITCH = 0.8;

function isInColumn(rect: ImageRect, cell: ImageRect): boolean {
  return getHorizontalOverlap(rect, cell) > rect.w / 2;
}

/** Returns the text of the first filled cell in the row of `cell`, or an empty string. */
export function findRowHeading(cell: AnswerField, lines: ParagraphLine[]): string {
  const phrases = sortLeftToRight(
    lines.flatMap(splitIntoPhrases).filter((phrase) => isSameRow(phrase, cell)),
  );
  const firstCellPhrases = phrases.filter((phrase) => getHorizontalOverlap(phrase, phrases[0]) > 0);
  return sortTopToBottom(firstCellPhrases)
    .map(({ text }) => text)
    .join(' ');
}

/** Returns the text of the top cell in the column of `cell`, or an empty string when it is in no table. */
export function findColumnHeading(cell: AnswerField, lines: ParagraphLine[], fields: AnswerField[]): string {
  const wordsAbove = lines
    .flatMap((line) => line.words)
    .filter((word) => getRectCenter(word)[1] < cell.y && word.text !== TABLE_BORDER_TEXT);
  const filledCells = groupIntoRows(wordsAbove.filter((word) => isInColumn(word, cell))).map(joinWords);
  const emptyCells = fields.filter(
    (field) => field.kind === 'box' && field.y < cell.y && isInColumn(field, cell),
  );
  const otherWords = wordsAbove.filter((word) => !isInColumn(word, cell));

  let headingLines: RecognizedWord[] = [];
  let topCell: ImageRect = cell;
  for (const candidate of sortTopToBottom([...filledCells, ...emptyCells]).reverse()) {
    const gap = -getVerticalOverlap(candidate, topCell);
    if (gap > MAX_ROW_GAP * cell.h) {
      break;
    }
    if ('text' in candidate) {
      const rowGaps = otherWords
        .filter((word) => isSameRow(word, candidate))
        .map((word) => -getHorizontalOverlap(word, candidate));
      const isSameCell =
        headingLines.length > 0 &&
        gap <= MAX_TEXT_GAP * candidate.h &&
        gap + candidate.h < MAX_LINE_PITCH * cell.h;
      const isRunningText = Math.min(...rowGaps) < MAX_TEXT_GAP * candidate.h;
      if (isRunningText || (rowGaps.length === 0 && !isSameCell)) {
        break;
      }
      headingLines = isSameCell ? [candidate, ...headingLines] : [candidate];
    }
    topCell = candidate;
  }
  return headingLines.map(({ text }) => text).join(' ');
}
