import { getBoundingRect, getVerticalOverlap } from '../../../domain/geometry/rects';
import type { ImageRect } from '../../../domain/geometry/types';
import { computeQuantile } from '../computeQuantile';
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
/** Blur can join a whole word into one mark. */
const MAX_GLYPH_WIDTH = 12;
const MAX_WORD_GAP = 1.6;

function buildTextSpan(glyphs: ImageRect[]): TextSpan {
  const baselineY = computeQuantile(
    glyphs.map((glyph) => glyph.y + glyph.h),
    0.35,
  );
  const textHeight = computeQuantile(
    glyphs.map((glyph) => baselineY - glyph.y),
    0.85,
  );
  return { ...getBoundingRect(glyphs), baselineY, textHeight, glyphCount: glyphs.length };
}

export function findTextSpans(marks: ImageRect[], textHeight: number): TextSpan[] {
  const glyphs = marks.filter(
    ({ w, h }) =>
      h >= MIN_GLYPH_HEIGHT * textHeight &&
      h <= MAX_GLYPH_HEIGHT * textHeight &&
      w <= MAX_GLYPH_WIDTH * textHeight,
  );
  return chainRects(
    glyphs,
    MAX_WORD_GAP * textHeight,
    (previous, next) => getVerticalOverlap(previous, next) > 0.35 * Math.max(previous.h, next.h),
  ).map(buildTextSpan);
}
