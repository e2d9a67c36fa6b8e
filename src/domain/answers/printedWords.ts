import type { TextBlock } from '../content/types';
import { getHorizontalOverlap, getRectCenter } from '../geometry/rects';
import type { ImageRect } from '../geometry/types';

const LETTER_OR_DIGIT_PATTERN = /[\p{L}\p{N}]/u;

/** Returns the words, without the underscores and dot leaders that a recogniser may report for a blank. */
export function getPrintedWords(textBlocks: readonly TextBlock[]): TextBlock[] {
  return textBlocks.filter((block) => block.kind === 'word' && LETTER_OR_DIGIT_PATTERN.test(block.text));
}

/** Returns the first of `words` that overlaps `area` horizontally and has its vertical centre inside it. */
export function findWordInArea(words: readonly TextBlock[], area: ImageRect): TextBlock | undefined {
  return words.find((word) => {
    const [, centerY] = getRectCenter(word);
    return centerY > area.y && centerY < area.y + area.h && getHorizontalOverlap(word, area) > 0;
  });
}
