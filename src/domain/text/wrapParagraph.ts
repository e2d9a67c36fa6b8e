import { LineBreaker } from 'linebreak';
import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { measureText } from './measureText';

/** Absorbs floating-point error, so that a box sized to its text does not wrap it. */
const WIDTH_TOLERANCE_EMS = 1e-6;

/** Splits at Unicode line break opportunities, and between the graphemes of a word wider than `maxWidthEms`. */
function splitIntoSegments(paragraph: string, maxWidthEms: number): string[] {
  return [...new LineBreaker(paragraph)].flatMap(({ substring }) =>
    measureText(substring.trimEnd()) > maxWidthEms ? [...splitGraphemes(substring)] : [substring],
  );
}

/**
 * Breaks `paragraph` into at least one line. Spaces at the end of a line take no width, as in a native
 * text input, and are left out.
 */
export function wrapParagraph(paragraph: string, maxWidthEms: number): string[] {
  const widthLimit = maxWidthEms + WIDTH_TOLERANCE_EMS;
  const lines: string[] = [];
  let line = '';
  let lineWidth = 0;
  for (const segment of splitIntoSegments(paragraph, widthLimit)) {
    const visibleText = segment.trimEnd();
    if (line !== '' && visibleText !== '' && lineWidth + measureText(visibleText, line) > widthLimit) {
      lines.push(line.trimEnd());
      line = '';
      lineWidth = 0;
    }
    lineWidth += measureText(segment, line);
    line += segment;
  }
  return [...lines, line.trimEnd()];
}
