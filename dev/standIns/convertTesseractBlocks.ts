import type { Block, Line, Paragraph, Word } from 'tesseract.js';

import { getBoundingRect } from '../../src/domain/geometry/rects';
import type { RecognizedBlock, RecognizedLine, RecognizedWord } from '../../src/domain/recognition/types';

function convertWord({ text, bbox }: Word): RecognizedWord {
  return { text, x: bbox.x0, y: bbox.y0, w: bbox.x1 - bbox.x0, h: bbox.y1 - bbox.y0 };
}

function convertLine(line: Line): RecognizedLine[] {
  // Tesseract reports a rule or a picture as a word of white space.
  const words = line.words.filter((word) => word.text.trim() !== '').map(convertWord);
  const text = words.map((word) => word.text).join(' ');
  return words.length > 0 ? [{ text, ...getBoundingRect(words), words }] : [];
}

function convertParagraph(paragraph: Paragraph): RecognizedBlock[] {
  const lines = paragraph.lines.flatMap(convertLine);
  const text = lines.map((line) => line.text).join('\n');
  return lines.length > 0 ? [{ text, ...getBoundingRect(lines), lines }] : [];
}

/** Converts `data.blocks` of a tesseract.js result. Its paragraphs correspond to ML Kit's blocks. */
export function convertTesseractBlocks(blocks: Block[] | null): RecognizedBlock[] {
  return (blocks ?? []).flatMap((block) => block.paragraphs).flatMap(convertParagraph);
}
