import type { TextBox } from '../content/types';
import { clampValue } from '../geometry/clampValue';
import type { PageMetrics } from '../geometry/pageMetrics';
import { layoutTextBox } from './layoutTextBox';
import { MIN_TEXT_BOX_WIDTH_PIXELS } from './textBoxMetrics';

/** More than twice the prose that a page holds at the smallest size. Longer text is refused without layout. */
const MAX_TEXT_LENGTH = 20_000;

/** Moves `textBox` inside the page, and widens it to the minimum width or to a single wider character. */
export function clampTextBoxToPage(textBox: TextBox, page: PageMetrics): TextBox {
  const boundedWidth = Math.min(Math.max(textBox.width, MIN_TEXT_BOX_WIDTH_PIXELS), page.width);
  const { lines, padding, height } = layoutTextBox({ ...textBox, width: boundedWidth }, page.pixelsPerPoint);
  const requiredWidth = Math.max(...lines.map((line) => line.width)) + 2 * padding;
  const width = Math.min(Math.max(boundedWidth, requiredWidth), page.width);
  const fittedHeight =
    width === boundedWidth ? height : layoutTextBox({ ...textBox, width }, page.pixelsPerPoint).height;
  return {
    ...textBox,
    width,
    x: clampValue(textBox.x, 0, page.width - width),
    y: clampValue(textBox.y, 0, page.height - fittedHeight),
  };
}

/**
 * Returns `textBox` inside the page, at the page's full width when it is too tall at its own.
 * Returns null when the text does not fit even then.
 */
export function fitTextBoxOnPage(textBox: TextBox, page: PageMetrics): TextBox | null {
  if (exceedsMaxTextLength(textBox.text)) {
    return null;
  }
  for (const width of [textBox.width, page.width]) {
    const candidate = clampTextBoxToPage({ ...textBox, width }, page);
    if (layoutTextBox(candidate, page.pixelsPerPoint).height <= page.height) {
      return candidate;
    }
  }
  return null;
}

export function exceedsMaxTextLength(text: string): boolean {
  return text.length > MAX_TEXT_LENGTH;
}
