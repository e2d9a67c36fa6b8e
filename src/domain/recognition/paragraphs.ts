import type { TextBlock } from '../content/types';
import { memoizeByIdentity } from '../memoizeByIdentity';

export interface ParagraphLine extends TextBlock {
  words: TextBlock[];
}

export interface Paragraph extends TextBlock {
  lines: ParagraphLine[];
}

function nestTextBlocks(textBlocks: TextBlock[]): Paragraph[] {
  const paragraphs: Paragraph[] = [];
  for (const block of textBlocks) {
    if (block.kind === 'paragraph') {
      paragraphs.push({ ...block, lines: [] });
    } else if (block.kind === 'line') {
      paragraphs.at(-1)?.lines.push({ ...block, words: [] });
    } else {
      paragraphs.at(-1)?.lines.at(-1)?.words.push(block);
    }
  }
  return paragraphs;
}

/** Returns the paragraphs with their lines and words. The same `textBlocks` gives the same array. */
export const getParagraphs = memoizeByIdentity(nestTextBlocks);

export function getParagraphWords(paragraph: Paragraph): TextBlock[] {
  return paragraph.lines.flatMap((line) => line.words);
}

/** Returns every line of the page in reading order. */
export function getLines(textBlocks: TextBlock[]): ParagraphLine[] {
  return getParagraphs(textBlocks).flatMap((paragraph) => paragraph.lines);
}
