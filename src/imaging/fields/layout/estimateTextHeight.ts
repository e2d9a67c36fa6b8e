import type { ImageRect, Size } from '../../../domain/geometry/types';
import { computeQuantile } from '../computeQuantile';

/** Fractions of the page's long edge. The default is a capital letter of 12 pt type on a Letter page. */
const DEFAULT_TEXT_HEIGHT = 0.0105;
const MIN_GLYPH_HEIGHT = 0.0035;
const MAX_GLYPH_HEIGHT = 0.06;
const MIN_GLYPH_COUNT = 12;
/** About a third of the letters of running text are capitals, digits or have an ascender. */
const TALL_GLYPH_QUANTILE = 0.75;

/** Returns the height in pixels of a capital letter of the page's body text. */
export function estimateTextHeight(marks: ImageRect[], pageSize: Size): number {
  const longEdge = Math.max(pageSize.width, pageSize.height);
  const heights = marks
    .filter(
      ({ w, h }) =>
        h >= MIN_GLYPH_HEIGHT * longEdge && h <= MAX_GLYPH_HEIGHT * longEdge && w > h / 3 && w < 4 * h,
    )
    .map((mark) => mark.h);
  if (heights.length < MIN_GLYPH_COUNT) return DEFAULT_TEXT_HEIGHT * longEdge;
  return computeQuantile(heights, TALL_GLYPH_QUANTILE);
}
