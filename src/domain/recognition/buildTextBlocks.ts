import type { TextBlock } from '../content/types';
import type { RecognizedBlock, RecognizedWord } from './types';

/** Returns paragraph, line and word blocks, depth-first in reading order. */
export function buildTextBlocks(worksheetId: string, blocks: RecognizedBlock[]): TextBlock[] {
  const textBlocks: TextBlock[] = [];

  function appendBlock(kind: TextBlock['kind'], source: RecognizedWord, parentId: string | null): string {
    const order = textBlocks.length;
    const id = `block-${order}`;
    const { text, x, y, w, h } = source;
    textBlocks.push({ id, worksheetId, kind, parentId, text, x, y, w, h, order });
    return id;
  }

  for (const paragraph of [...blocks].sort((first, second) => first.y - second.y)) {
    const paragraphId = appendBlock('paragraph', paragraph, null);
    for (const line of paragraph.lines) {
      const lineId = appendBlock('line', line, paragraphId);
      line.words.forEach((word) => appendBlock('word', word, lineId));
    }
  }
  return textBlocks;
}
