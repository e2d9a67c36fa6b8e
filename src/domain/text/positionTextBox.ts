import type { TextBox } from '../content/types';
import { clampValue } from '../geometry/clampValue';
import type { PageMetrics } from '../geometry/pageMetrics';
import type { ImagePoint } from '../geometry/types';
import { clampTextBoxToPage } from './fitTextBoxOnPage';
import { layoutTextBox } from './layoutTextBox';
import { getTextBoxMetrics, MIN_TEXT_BOX_WIDTH_PIXELS } from './textBoxMetrics';

const DEFAULT_WIDTH_POINTS = 200;
/** A new box ends this far from the page's right edge when there is room. */
const PAGE_MARGIN_POINTS = 12;
/** A third of a line at the default size: close enough that the user meant the same row. */
const BASELINE_SNAP_DISTANCE_POINTS = 6;

function snapBaseline(baselineY: number, neighbors: readonly TextBox[], pixelsPerPoint: number): number {
  const [nearestOffset = 0] = neighbors
    .flatMap((neighbor) => layoutTextBox(neighbor, pixelsPerPoint).lines)
    .map((line) => line.baselineY - baselineY)
    .filter((offset) => Math.abs(offset) <= BASELINE_SNAP_DISTANCE_POINTS * pixelsPerPoint)
    .sort((first, second) => Math.abs(first) - Math.abs(second));
  return baselineY + nearestOffset;
}

/** Starts the first line at `point`, centred on it vertically, or on a close baseline of `neighbors`. */
export function positionTextBoxAtPoint(
  textBox: TextBox,
  point: ImagePoint,
  neighbors: readonly TextBox[],
  page: PageMetrics,
): TextBox {
  const { padding, lineHeight, baselineOffset } = getTextBoxMetrics(textBox, page.pixelsPerPoint);
  const x = point[0] - padding;
  const baselineY = point[1] - padding - lineHeight / 2 + baselineOffset;
  const y = snapBaseline(baselineY, neighbors, page.pixelsPerPoint) - baselineOffset;
  const availableWidth = page.width - x - PAGE_MARGIN_POINTS * page.pixelsPerPoint;
  const width = clampValue(
    availableWidth,
    MIN_TEXT_BOX_WIDTH_PIXELS,
    DEFAULT_WIDTH_POINTS * page.pixelsPerPoint,
  );
  return clampTextBoxToPage({ ...textBox, x, y, width }, page);
}

/** Changes the size and keeps the first baseline, so that text stays on its printed line. */
export function applyFontSize(textBox: TextBox, fontSize: number, pixelsPerPoint: number): TextBox {
  const baselineY = textBox.y + getTextBoxMetrics(textBox, pixelsPerPoint).baselineOffset;
  const y = baselineY - getTextBoxMetrics({ ...textBox, fontSize }, pixelsPerPoint).baselineOffset;
  return { ...textBox, fontSize, y };
}

/** Returns a free copy of `textBox` below it, or above it at the bottom of the page. */
export function buildDuplicateTextBox(textBox: TextBox, id: string, page: PageMetrics): TextBox {
  const { height } = layoutTextBox(textBox, page.pixelsPerPoint);
  const hasRoomBelow = textBox.y + 2 * height <= page.height;
  const y = textBox.y + (hasRoomBelow ? height : -height);
  return clampTextBoxToPage({ ...textBox, id, y, fieldId: undefined }, page);
}
