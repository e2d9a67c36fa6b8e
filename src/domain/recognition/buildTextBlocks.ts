import type { AnswerField, TextBlock } from '../content/types';
import { computeMedian } from '../geometry/computeMedian';
import { findNearestRect, getBoundingRect, getHorizontalOverlap, getRectCenter } from '../geometry/rects';
import { buildTextRuns } from './layout/buildTextRuns';
import { groupIntoParagraphs } from './layout/groupIntoParagraphs';
import { estimateSlope, removeSkew } from './layout/skew';
import { splitIntoColumns } from './layout/splitIntoColumns';
import type { TextRun } from './layout/textRuns';
import { hasLetterOrDigit } from './textPatterns';
import type { RecognizedBlock, RecognizedLine, RecognizedWord } from './types';

/** Returns the height from ascender to descender of the print that most words are in. */
function estimateTextHeight(lines: RecognizedLine[]): number {
  return computeMedian(
    lines.flatMap(({ words }) =>
      words.map((_word, index) =>
        Math.max(...words.slice(Math.max(0, index - 1), index + 2).map(({ h }) => h)),
      ),
    ),
  );
}

/** A recogniser can read a rule or a dot leader as punctuation, or as letters such as "eeee". */
function isPrintedWord(word: RecognizedWord, answerFields: AnswerField[]): boolean {
  const field = findNearestRect(answerFields, getRectCenter(word), 0);
  const isWithinRule = field?.kind === 'line' && getHorizontalOverlap(field, word) >= word.w - word.h / 2;
  return hasLetterOrDigit(word.text) && !isWithinRule;
}

/** Returns the lines of each paragraph, in reading order. The order and grouping of `blocks` are not used. */
function analyzeLayout(blocks: RecognizedBlock[], answerFields: AnswerField[]): TextRun[][] {
  const lines = blocks.flatMap((block) => block.lines);
  const textHeight = estimateTextHeight(lines);
  const slope = estimateSlope(lines, textHeight);
  const lineWords = lines.map(({ words }) =>
    words.map((word) => ({ ...removeSkew(word, slope), text: word.text, words: [word] })),
  );
  const blanks = answerFields.filter(({ kind }) => kind === 'line').map((field) => removeSkew(field, slope));
  return splitIntoColumns(buildTextRuns(lineWords, blanks, textHeight), textHeight)
    .flatMap((column) => groupIntoParagraphs(column, textHeight))
    .filter((paragraph) =>
      paragraph.some(({ words }) => words.some((word) => isPrintedWord(word, answerFields))),
    );
}

/**
 * Returns paragraph, line and word blocks, depth-first in reading order. With `answerFields`, a gap that
 * holds a blank is never taken for the space between two columns.
 */
export function buildTextBlocks(
  worksheetId: string,
  blocks: RecognizedBlock[],
  answerFields: AnswerField[] = [],
): TextBlock[] {
  const textBlocks: TextBlock[] = [];

  function appendBlock(
    kind: TextBlock['kind'],
    text: string,
    words: RecognizedWord[],
    parentId: string | null,
  ): string {
    const order = textBlocks.length;
    const id = `block-${order}`;
    textBlocks.push({ id, worksheetId, kind, parentId, text, ...getBoundingRect(words), order });
    return id;
  }

  for (const lines of analyzeLayout(blocks, answerFields)) {
    const paragraphText = lines.map(({ text }) => text).join('\n');
    const paragraphId = appendBlock(
      'paragraph',
      paragraphText,
      lines.flatMap(({ words }) => words),
      null,
    );
    for (const line of lines) {
      const lineId = appendBlock('line', line.text, line.words, paragraphId);
      line.words.forEach((word) => appendBlock('word', word.text, [word], lineId));
    }
  }
  return textBlocks;
}
