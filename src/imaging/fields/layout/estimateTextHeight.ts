import type { Size } from '../../../domain/geometry/types';
import { computeQuantile } from '../computeQuantile';
import { getDensity, type PixelComponent } from '../ink/findComponents';
import { getAspectRatio } from './rectRelations';

/** Fractions of the page's long edge. The default is a capital letter of 12 pt type on a Letter page. */
const DEFAULT_TEXT_HEIGHT = 0.0105;
const MIN_GLYPH_HEIGHT = 0.0035;
const MAX_GLYPH_HEIGHT = 0.06;

/** Denser marks are dots, dashes and bullets. */
const MAX_GLYPH_DENSITY = 0.72;
const MAX_GLYPH_ASPECT_RATIO = 3.2;
const MIN_GLYPH_COUNT = 12;
/** At least a fifth of the letters of running text are capitals, digits or have an ascender. */
const TALL_GLYPH_QUANTILE = 0.85;
const SHORT_GLYPH_QUANTILE = 0.35;
/** Limits the effect of a large title on a page with little other text. */
const MAX_TALL_TO_SHORT_RATIO = 1.7;

function hasGlyphShape(mark: PixelComponent): boolean {
  return getDensity(mark) <= MAX_GLYPH_DENSITY && getAspectRatio(mark) < MAX_GLYPH_ASPECT_RATIO;
}

/** Returns the height in pixels of a capital letter of the page's body text. */
export function estimateTextHeight(marks: PixelComponent[], pageSize: Size): number {
  const longEdge = Math.max(pageSize.width, pageSize.height);
  const heights = marks
    .filter(hasGlyphShape)
    .map((mark) => mark.h)
    .filter((height) => height >= MIN_GLYPH_HEIGHT * longEdge && height <= MAX_GLYPH_HEIGHT * longEdge);
  if (heights.length < MIN_GLYPH_COUNT) return DEFAULT_TEXT_HEIGHT * longEdge;
  return Math.min(
    computeQuantile(heights, TALL_GLYPH_QUANTILE),
    computeQuantile(heights, SHORT_GLYPH_QUANTILE) * MAX_TALL_TO_SHORT_RATIO,
  );
}
