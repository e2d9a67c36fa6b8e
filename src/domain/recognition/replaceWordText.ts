import type { TextBlock } from '../content/types';

function replaceBlockText(textBlocks: TextBlock[], blockId: string, text: string): TextBlock[] {
  return textBlocks.map((block) => (block.id === blockId ? { ...block, text } : block));
}

function rebuildParentText(textBlocks: TextBlock[], parentId: string, separator: string): TextBlock[] {
  const childTexts = textBlocks.filter((block) => block.parentId === parentId).map((block) => block.text);
  return replaceBlockText(textBlocks, parentId, childTexts.join(separator));
}

/** Sets the text of a word, and updates the text of its line and paragraph to match. */
export function replaceWordText(textBlocks: TextBlock[], wordId: string, text: string): TextBlock[] {
  const lineId = textBlocks.find((block) => block.id === wordId)?.parentId;
  const paragraphId = textBlocks.find((block) => block.id === lineId)?.parentId;
  if (!lineId || !paragraphId) {
    return textBlocks;
  }
  const withWord = replaceBlockText(textBlocks, wordId, text);
  return rebuildParentText(rebuildParentText(withWord, lineId, ' '), paragraphId, '\n');
}
