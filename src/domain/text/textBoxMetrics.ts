import type { TextBox } from '../content/types';
import { ASCENT_EMS, DESCENT_EMS } from './measureText';

export const MIN_FONT_SIZE = 10;
export const MAX_FONT_SIZE = 48;
export const MIN_TEXT_BOX_WIDTH_PIXELS = 60;
export const LINE_HEIGHT_EMS = 1.25;
const PADDING_POINTS = 2;

/** The measurements of a box that do not depend on its text, in image pixels. */
export interface TextBoxMetrics {
  fontSizePixels: number;
  lineHeight: number;
  /** On each of the four sides. */
  padding: number;
  /** Distance from the top edge of the box to its first baseline. */
  baselineOffset: number;
}

/** Returns the distance from the top of a line to its baseline when the leading is split evenly. */
export function getLineBaselineOffset(fontSize: number, lineHeight: number): number {
  return (lineHeight + (ASCENT_EMS - DESCENT_EMS) * fontSize) / 2;
}

export function getTextBoxMetrics(
  textBox: Pick<TextBox, 'fontSize' | 'lineHeight'>,
  pixelsPerPoint: number,
): TextBoxMetrics {
  const fontSizePixels = textBox.fontSize * pixelsPerPoint;
  // Text too large for its ruled lines leaves them rather than overlap itself.
  const lineHeight = Math.max(textBox.lineHeight ?? 0, fontSizePixels * LINE_HEIGHT_EMS);
  const padding = PADDING_POINTS * pixelsPerPoint;
  const baselineOffset = padding + getLineBaselineOffset(fontSizePixels, lineHeight);
  return { fontSizePixels, lineHeight, padding, baselineOffset };
}
