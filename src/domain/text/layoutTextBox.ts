import type { TextBox } from '../content/types';
import type { ImageRect } from '../geometry/types';
import { getWrappedLines } from './getWrappedLines';
import { RIGHT_TO_LEFT_PATTERN } from './measureText';
import { getTextBoxMetrics, type TextBoxMetrics } from './textBoxMetrics';

const LINE_TERMINATOR_PATTERN = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/;
const LETTER_PATTERN = /\p{L}/u;

/** In image pixels. */
export interface TextLine {
  /** Empty for a blank line. */
  text: string;
  /** The left edge. A right-to-left line is drawn from `x + width`, because its width is an estimate. */
  x: number;
  baselineY: number;
  width: number;
  isRightToLeft: boolean;
}

export interface TextBoxLayout extends TextBoxMetrics {
  height: number;
  /** Never empty. */
  lines: TextLine[];
}

/** Text takes the direction of its first letter, as in the Unicode bidirectional algorithm. */
export function isRightToLeftText(text: string): boolean {
  return RIGHT_TO_LEFT_PATTERN.test(LETTER_PATTERN.exec(text)?.[0] ?? '');
}

/** Wraps and positions the text of `textBox`. The Editor, thumbnails and the PDF all draw this result. */
export function layoutTextBox(textBox: TextBox, pixelsPerPoint: number): TextBoxLayout {
  const metrics = getTextBoxMetrics(textBox, pixelsPerPoint);
  const { fontSizePixels, lineHeight, padding, baselineOffset } = metrics;
  const contentWidth = textBox.width - 2 * padding;
  const lines: TextLine[] = [];
  for (const paragraph of textBox.text.split(LINE_TERMINATOR_PATTERN)) {
    const isRightToLeft = isRightToLeftText(paragraph);
    for (const { text, widthEms } of getWrappedLines(paragraph, contentWidth / fontSizePixels)) {
      const width = widthEms * fontSizePixels;
      const x = textBox.x + padding + (isRightToLeft ? contentWidth - width : 0);
      const baselineY = textBox.y + baselineOffset + lines.length * lineHeight;
      lines.push({ text, x, baselineY, width, isRightToLeft });
    }
  }
  return { ...metrics, height: lines.length * lineHeight + 2 * padding, lines };
}

export function getTextBoxRect(textBox: TextBox, pixelsPerPoint: number): ImageRect {
  return { x: textBox.x, y: textBox.y, w: textBox.width, h: layoutTextBox(textBox, pixelsPerPoint).height };
}
