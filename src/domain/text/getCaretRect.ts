import type { TextBox } from '../content/types';
import type { ImageRect } from '../geometry/types';
import { layoutTextBox } from './layoutTextBox';

/** Returns a rectangle without width at `caretIndex`, as tall as a line plus the padding of the box. */
export function getCaretRect(textBox: TextBox, caretIndex: number, pixelsPerPoint: number): ImageRect {
  const precedingText = textBox.text.slice(0, caretIndex);
  const { lines, lineHeight, padding } = layoutTextBox({ ...textBox, text: precedingText }, pixelsPerPoint);
  const line = lines[lines.length - 1];
  return {
    x: line.isRightToLeft ? line.x : line.x + line.width,
    y: textBox.y + (lines.length - 1) * lineHeight,
    w: 0,
    h: lineHeight + 2 * padding,
  };
}
