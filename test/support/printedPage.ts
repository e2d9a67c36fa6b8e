import { type AnswerField, EMPTY_CONTENT, type WorksheetContent } from '../../src/domain/content/types';
import { buildTextBlocks } from '../../src/domain/recognition/buildTextBlocks';
import { joinWords } from '../../src/domain/recognition/phrases';
import { splitIntoRuns } from '../../src/domain/recognition/rows';
import type { RecognizedBlock, RecognizedWord } from '../../src/domain/recognition/types';

/** How a recogniser reports a blank. With "omitted" it also ends a block at every wide gap, as ML Kit does. */
export const BLANK_REPORTS = ['underscores', 'omitted', 'misread'] as const;
type BlankReport = (typeof BLANK_REPORTS)[number];

const CHARACTER_WIDTH = 10;
const TEXT_HEIGHT = 20;
const ROW_HEIGHT = 28;
const MARGIN = 100;
const FIELD = /_{3,}|\[ +\]|☐/g;
const FIELD_KINDS: Record<string, AnswerField['kind']> = { _: 'line', '[': 'box', '☐': 'checkbox' };

function findMatches(row: string, rowIndex: number, pattern: RegExp): RecognizedWord[] {
  return [...row.matchAll(pattern)].map(({ 0: text, index }) => ({
    text,
    x: MARGIN + index * CHARACTER_WIDTH,
    y: MARGIN + rowIndex * ROW_HEIGHT,
    w: text.length * CHARACTER_WIDTH,
    h: TEXT_HEIGHT,
  }));
}

function reportField(fieldText: string, blankReport: BlankReport) {
  if (!fieldText.startsWith('_') || blankReport === 'omitted') {
    return ' '.repeat(fieldText.length);
  }
  return blankReport === 'misread' ? ` ${'e'.repeat(fieldText.length - 2)} ` : fieldText;
}

/** Returns what a recogniser reports for a page that shows `rows` in a monospaced font. */
export function recognizeRows(rows: string[], blankReport: BlankReport = 'omitted'): RecognizedBlock[] {
  return rows
    .map((row, index) =>
      findMatches(
        row.replace(FIELD, (text) => reportField(text, blankReport)),
        index,
        /\S+/g,
      ),
    )
    .flatMap((words) =>
      splitIntoRuns(
        words,
        (left, right) => blankReport === 'omitted' && right.x - left.x - left.w > CHARACTER_WIDTH,
      ),
    )
    .map((words) => ({ ...joinWords(words), lines: [{ ...joinWords(words), words }] }));
}

/** Returns the content of a page that shows `rows`, where `___` is a line, `[  ]` a box and `☐` a checkbox. */
export function buildPrintedPage(rows: string[], blankReport?: BlankReport): WorksheetContent {
  const answerFields = rows
    .flatMap((row, index) => findMatches(row, index, FIELD))
    .map(({ text, ...rect }, index) => ({ ...rect, id: `field-${index}`, kind: FIELD_KINDS[text[0]] }));
  const textBlocks = buildTextBlocks('worksheet', recognizeRows(rows, blankReport), answerFields);
  return { ...EMPTY_CONTENT, textBlocks, answerFields };
}
