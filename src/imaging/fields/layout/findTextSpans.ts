import { getBoundingRect, getVerticalOverlap } from '../../../domain/geometry/rects';
import type { ImageRect } from '../../../domain/geometry/types';
import { computeQuantile } from '../computeQuantile';
import { getDensity, type PixelComponent } from '../ink/findComponents';
import { chainRects } from './chainRects';

/** Glyphs that follow one another on a line, found from the pixels alone. */
export interface TextSpan extends ImageRect {
  baselineY: number;
  /** The height of the span's capitals and ascenders. */
  textHeight: number;
  glyphCount: number;
}

// Lengths are in text heights.
const MIN_GLYPH_HEIGHT = 0.42;
const MAX_GLYPH_HEIGHT = 3.5;
/** Blur or an underline can join a whole word into one mark. */
const MAX_GLYPH_WIDTH = 12;
const MAX_WORD_GAP = 1.6;
const MIN_HEADING_HEIGHT = 1.18;

/** A blank that touches a letter makes a sparser mark. */
const MIN_GLYPH_DENSITY = 0.18;
/** The fraction of the taller glyph's height that two neighbours share. */
const MIN_GLYPH_OVERLAP = 0.35;
/** Quantiles that ignore descenders and accents. */
const BASELINE_QUANTILE = 0.35;
const ASCENDER_QUANTILE = 0.85;

/** Returns the marks that have the size of letters. */
export function selectGlyphs(marks: PixelComponent[], textHeight: number): ImageRect[] {
  return marks
    .filter(({ h }) => h >= MIN_GLYPH_HEIGHT * textHeight && h <= MAX_GLYPH_HEIGHT * textHeight)
    .filter((mark) => mark.w <= MAX_GLYPH_WIDTH * textHeight && getDensity(mark) >= MIN_GLYPH_DENSITY);
}

function buildTextSpan(glyphs: ImageRect[]): TextSpan {
  const bottoms = glyphs.map((glyph) => glyph.y + glyph.h);
  const baselineY = computeQuantile(bottoms, BASELINE_QUANTILE);
  const ascents = glyphs.map((glyph) => baselineY - glyph.y);
  const textHeight = computeQuantile(ascents, ASCENDER_QUANTILE);
  return { ...getBoundingRect(glyphs), baselineY, textHeight, glyphCount: glyphs.length };
}

export function findTextSpans(glyphs: ImageRect[], textHeight: number): TextSpan[] {
  return chainRects(
    glyphs,
    MAX_WORD_GAP * textHeight,
    (previous, next) => getVerticalOverlap(previous, next) > MIN_GLYPH_OVERLAP * Math.max(previous.h, next.h),
  ).map(buildTextSpan);
}

export function isHeading(span: TextSpan, bodyTextHeight: number): boolean {
  return span.textHeight >= MIN_HEADING_HEIGHT * bodyTextHeight;
}
