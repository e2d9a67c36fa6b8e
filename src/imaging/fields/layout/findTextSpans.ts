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
const MIN_BRACKET_HEIGHT = 1.2;
/** A bracket of any size is centred this far above the baseline. */
const BRACKET_CENTER_ELEVATION = 0.37;

/** A blank that touches a letter makes a sparser mark. */
const MIN_GLYPH_DENSITY = 0.18;
/** A bracket is as narrow as a letter l, and sparser. */
const MIN_BRACKET_ASPECT_RATIO = 2.6;
const MAX_BRACKET_DENSITY = 0.5;
/** The fraction of the taller glyph's height that two neighbours share. */
const MIN_GLYPH_OVERLAP = 0.35;
/** Quantiles that ignore descenders and accents. */
const BASELINE_QUANTILE = 0.35;
const ASCENDER_QUANTILE = 0.85;

/** Returns the marks that have the size of letters. */
export function selectGlyphs(marks: PixelComponent[], textHeight: number): PixelComponent[] {
  return marks
    .filter(({ h }) => h >= MIN_GLYPH_HEIGHT * textHeight && h <= MAX_GLYPH_HEIGHT * textHeight)
    .filter((mark) => mark.w <= MAX_GLYPH_WIDTH * textHeight && getDensity(mark) >= MIN_GLYPH_DENSITY);
}

function estimateBaselineY(glyph: PixelComponent, bodyTextHeight: number): number {
  const { y, w, h } = glyph;
  const isBracket =
    h >= MIN_BRACKET_HEIGHT * bodyTextHeight &&
    h >= MIN_BRACKET_ASPECT_RATIO * w &&
    getDensity(glyph) <= MAX_BRACKET_DENSITY;
  return isBracket ? y + h / 2 + BRACKET_CENTER_ELEVATION * bodyTextHeight : y + h;
}

function buildTextSpan(glyphs: PixelComponent[], bodyTextHeight: number): TextSpan {
  const baselines = glyphs.map((glyph) => estimateBaselineY(glyph, bodyTextHeight));
  const baselineY = computeQuantile(baselines, BASELINE_QUANTILE);
  const ascents = glyphs.map((glyph) => baselineY - glyph.y);
  const textHeight = computeQuantile(ascents, ASCENDER_QUANTILE);
  return { ...getBoundingRect(glyphs), baselineY, textHeight, glyphCount: glyphs.length };
}

export function findTextSpans(glyphs: PixelComponent[], textHeight: number): TextSpan[] {
  return chainRects(
    glyphs,
    MAX_WORD_GAP * textHeight,
    (previous, next) => getVerticalOverlap(previous, next) > MIN_GLYPH_OVERLAP * Math.max(previous.h, next.h),
  ).map((chain) => buildTextSpan(chain, textHeight));
}

export function isHeading(span: TextSpan, bodyTextHeight: number): boolean {
  return span.textHeight >= MIN_HEADING_HEIGHT * bodyTextHeight;
}
