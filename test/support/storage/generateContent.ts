import type { Stroke, TextBlock, WorksheetContent } from '../../../src/domain/content/types';
import type { ImagePoint } from '../../../src/domain/geometry/types';

const WORDS = 'the water cycle describes how rain collects in rivers and evaporates from warm seas'.split(
  ' ',
);
const WORDS_PER_LINE = 10;
const WORDS_PER_PARAGRAPH = 30;

/** The length of a UUID, which is what the data model's ids are. */
function buildId(index: number) {
  return String(index).padStart(36, '0');
}

function generateTextBlocks(worksheetId: string, wordCount: number): TextBlock[] {
  const textBlocks: TextBlock[] = [];

  function appendBlock(
    kind: TextBlock['kind'],
    parentId: string | null,
    firstWordIndex: number,
    length: number,
  ) {
    const order = textBlocks.length;
    textBlocks.push({
      id: buildId(order),
      worksheetId,
      kind,
      parentId,
      text: Array.from({ length }, (_, offset) => WORDS[(firstWordIndex + offset) % WORDS.length]).join(' '),
      x: 150 + (firstWordIndex % WORDS_PER_LINE) * 190,
      y: 150 + Math.floor(firstWordIndex / WORDS_PER_LINE) * 27,
      w: Math.min(length, WORDS_PER_LINE) * 190,
      h: Math.ceil(length / WORDS_PER_LINE) * 27,
      order,
    });
    return buildId(order);
  }

  let paragraphId = '';
  let lineId = '';
  for (let wordIndex = 0; wordIndex < wordCount; wordIndex += 1) {
    if (wordIndex % WORDS_PER_PARAGRAPH === 0) {
      paragraphId = appendBlock('paragraph', null, wordIndex, WORDS_PER_PARAGRAPH);
    }
    if (wordIndex % WORDS_PER_LINE === 0) {
      lineId = appendBlock('line', paragraphId, wordIndex, WORDS_PER_LINE);
    }
    appendBlock('word', lineId, wordIndex, 1);
  }
  return textBlocks;
}

/** Returns unrounded loops, like joined-up handwriting, at a position that depends on `index`. */
export function generateStroke(worksheetId: string, index: number, pointCount = 60): Stroke {
  const points = Array.from({ length: pointCount }, (_, step): ImagePoint => [
    100 + ((index * 137.3) % 1800) + step * 2.1 + 22 * Math.cos(index + step / 3),
    100 + ((index * 71.7) % 2800) + 30 * Math.sin(index + step / 3),
  ]);
  return { id: buildId(index), worksheetId, tool: 'pen', color: 'blue', width: 2, points, z: index };
}

export function generateContent(
  worksheetId: string,
  { wordCount, strokeCount, pointCount }: { wordCount: number; strokeCount: number; pointCount?: number },
): WorksheetContent {
  return {
    textBlocks: generateTextBlocks(worksheetId, wordCount),
    answerFields: [],
    textBoxes: [],
    strokes: Array.from({ length: strokeCount }, (_, index) =>
      generateStroke(worksheetId, index, pointCount),
    ),
  };
}
