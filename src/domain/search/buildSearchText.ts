import type { WorksheetContent } from '../content/types';
import { joinSplitWord } from '../speech/joinSplitWord';

const SPLIT_WORD_PATTERN = /(\S+-)\n(\S+)/g;

/** Returns one line for each recognised paragraph and typed answer. */
export function buildSearchText({ textBlocks, textBoxes }: WorksheetContent): string {
  const paragraphTexts = textBlocks
    .filter((block) => block.kind === 'paragraph')
    .map(({ text }) =>
      text.replace(SPLIT_WORD_PATTERN, (_, lineEnd, lineStart) =>
        joinSplitWord(lineEnd, lineStart, textBlocks),
      ),
    );
  const answerTexts = textBoxes.map(({ text }) => text);
  return [...paragraphTexts, ...answerTexts].map((text) => text.replace(/\n/g, ' ')).join('\n');
}
