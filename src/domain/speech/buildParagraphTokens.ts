import type { WorksheetContent } from '../content/types';
import { findAnchorLine, isOnLine } from '../questions/findAnchorLine';
import { getLines, type Paragraph } from '../recognition/paragraphs';
import { buildLineTokens } from './buildLineTokens';
import { endsWithHyphen, joinSplitWord } from './joinSplitWord';
import { BLANK_TEXT, type TextToken } from './types';

export type RecognizedContent = Pick<WorksheetContent, 'textBlocks' | 'answerFields'>;

/** Returns the words and blanks of `paragraph`, with each word that is split at a line end joined. */
export function buildParagraphTokens(
  paragraph: Paragraph,
  { textBlocks, answerFields }: RecognizedContent,
): TextToken[] {
  const pageLines = getLines(textBlocks);
  const tokens: TextToken[] = [];
  for (const line of paragraph.lines) {
    const fields = answerFields.filter(
      (field) => !field.isDismissed && isOnLine(field, line) && findAnchorLine(field, pageLines) === line,
    );
    const lineTokens = buildLineTokens(line, fields);
    const lineEnd = tokens.at(-1);
    const lineStart = lineTokens.at(0);
    if (lineEnd && lineStart && endsWithHyphen(lineEnd.text) && lineStart.text !== BLANK_TEXT) {
      tokens.pop();
      lineTokens[0] = {
        text: joinSplitWord(lineEnd.text, lineStart.text, textBlocks),
        wordIds: [...lineEnd.wordIds, ...lineStart.wordIds],
      };
    }
    tokens.push(...lineTokens);
  }
  return tokens;
}
