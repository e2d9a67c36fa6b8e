import { LineBreaker } from 'linebreak';
import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { measureText } from './measureText';

/** Absorbs floating-point error, so that a box sized to its text does not wrap it. */
const WIDTH_TOLERANCE_EMS = 1e-6;

/**
 * Breaks `paragraph` into at least one line, as a native text input does: at Unicode line break opportunities,
 * and between the graphemes of a word that is wider than a line. Spaces at the end of a line are left out.
 */
export function wrapParagraph(paragraph: string, maxWidthEms: number): string[] {
  const lines: string[] = [];
  let line = '';
  let lineWidth = 0;

  function fitsOnLine(segment: string): boolean {
    const visibleText = segment.trimEnd();
    return (
      visibleText === '' || lineWidth + measureText(visibleText, line) <= maxWidthEms + WIDTH_TOLERANCE_EMS
    );
  }

  function finishLine(): void {
    if (line !== '') {
      lines.push(line.trimEnd());
      line = '';
      lineWidth = 0;
    }
  }

  function appendSegment(segment: string): void {
    lineWidth += measureText(segment, line);
    line += segment;
  }

  for (const { substring: word } of new LineBreaker(paragraph)) {
    if (fitsOnLine(word)) {
      appendSegment(word);
      continue;
    }
    finishLine();
    for (const grapheme of splitGraphemes(word)) {
      if (!fitsOnLine(grapheme)) {
        finishLine();
      }
      appendSegment(grapheme);
    }
  }
  return [...lines, line.trimEnd()];
}
