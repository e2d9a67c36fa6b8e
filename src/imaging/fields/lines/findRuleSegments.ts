import type { ImageRect } from '../../../domain/geometry/types';
import { findComponents, getDensity, type PixelComponent } from '../ink/findComponents';
import { findThinRuns } from '../ink/findThinRuns';
import { measureColumnCoverage, measureRowCoverage } from '../ink/inkMask';
import type { PixelRun } from '../ink/pixelRuns';
import type { PageLayout } from '../layout/analyzePage';

/** A dot, a dash, or an uninterrupted part of a horizontal stroke. */
export interface RuleSegment extends ImageRect {
  /** The y of the centre line at the left and right ends. */
  startY: number;
  endY: number;
  thickness: number;
  /** True when it is part of a frame, a table, an arrow or a drawing. */
  isAttached: boolean;
}

// Lengths are in text heights.
export const MAX_DASH_WIDTH = 1.35;
const MAX_DOT_HEIGHT = 0.32;
/** Less than the letters of small print. */
const MAX_SPARSE_SHAPE_HEIGHT = 0.26;
const MAX_STROKE_THICKNESS = 0.38;
const MIN_STROKE_WIDTH = 0.9;
/** A dot or a thick rule, with its blurred fringe. */
const MAX_FLAT_SHAPE_HEIGHT = 0.7;
/** A blank that touches the letters above and below it. */
const MAX_TEXT_SHAPE_HEIGHT = 3;
const MIN_ARROWHEAD_OVERHANG = 0.2;
const GLYPH_GAP_ABOVE = 0.62;
const GLYPH_GAP_BELOW = 0.2;
const MIN_EQUALS_SIGN_WIDTH = 0.5;

/** The slope that remains on a page that is not flat. */
const MAX_STROKE_SLOPE = 0.025;
const MAX_FLAT_SHAPE_SLOPE = 0.006;
const MAX_RAGGEDNESS_PIXELS = 2;
/** Noise makes smaller shapes. */
const MIN_PALE_DOT_PIXEL_COUNT = 6;
const MIN_SOLID_DENSITY = 0.5;

function getCenterY(runs: PixelRun[]): number {
  return (runs[0].y + runs[runs.length - 1].y + 1) / 2;
}

function buildSegment({ x, y, w, h, pixelCount, runs }: PixelComponent, isAttached: boolean): RuleSegment {
  const startY = getCenterY(runs.filter((run) => run.startX < x + h));
  const endY = getCenterY(runs.filter((run) => run.endX > x + w - h));
  return { x, y, w, h, startY, endY, thickness: pixelCount / w, isAttached };
}

/** Returns whether `shape` extends equally above and below `stroke`, as an arrow or a number line does. */
function isAxisOf(stroke: ImageRect, shape: ImageRect, textHeight: number): boolean {
  const above = stroke.y - shape.y;
  const below = shape.h - stroke.h - above;
  const minOverhang = MIN_ARROWHEAD_OVERHANG * textHeight;
  return Math.min(above, below) >= minOverhang && Math.abs(above - below) <= minOverhang;
}

/** Returns the long, thin and straight parts of `shape`. */
function findStrokes(shape: PixelComponent, { mask, textHeight }: PageLayout): RuleSegment[] {
  const minWidth = MIN_STROKE_WIDTH * textHeight;
  if (shape.w < minWidth) return [];
  const longRuns = shape.runs.filter((run) => run.endX - run.startX >= minWidth / 2);
  if (longRuns.length === 0) return [];
  const isTall = shape.h > MAX_TEXT_SHAPE_HEIGHT * textHeight;
  return findComponents(findThinRuns(longRuns, mask, Math.ceil(MAX_STROKE_THICKNESS * textHeight)), 8)
    .filter(
      ({ w, h, pixelCount }) =>
        w >= minWidth && h - pixelCount / w <= MAX_RAGGEDNESS_PIXELS + MAX_STROKE_SLOPE * w,
    )
    .map((stroke) => buildSegment(stroke, isTall || isAxisOf(stroke, shape, textHeight)));
}

/** Returns whether all of `shape` is one segment: a dot, a dash, a rule, or dots that blur has joined. */
function isFlatShape(shape: PixelComponent, { mask, textHeight }: PageLayout): boolean {
  if (shape.h > MAX_FLAT_SHAPE_HEIGHT * textHeight) return false;
  const coreHeight = measureRowCoverage(mask, shape) * shape.h;
  if (coreHeight === 0) return shape.pixelCount >= MIN_PALE_DOT_PIXEL_COUNT;
  const maxHeight = getDensity(shape) >= MIN_SOLID_DENSITY ? MAX_DOT_HEIGHT : MAX_SPARSE_SHAPE_HEIGHT;
  return coreHeight <= maxHeight * textHeight + MAX_FLAT_SHAPE_SLOPE * shape.w;
}

/** Returns whether a short segment is part of a sign or a letter, such as =, ? or i. */
function isGlyphPart({ x, y, w, h }: RuleSegment, { mask, textHeight }: PageLayout): boolean {
  if (w > MAX_DASH_WIDTH * textHeight) return false;
  const above = { x, y: y - GLYPH_GAP_ABOVE * textHeight, w, h: GLYPH_GAP_ABOVE * textHeight };
  const below = { x, y: y + h, w, h: GLYPH_GAP_BELOW * textHeight };
  return [above, below].some((area) => measureColumnCoverage(mask, area) > 1 / 3);
}

function formEqualsSign(upper: RuleSegment, lower: RuleSegment, textHeight: number): boolean {
  return (
    lower.y > upper.y &&
    lower.y - upper.y <= GLYPH_GAP_ABOVE * textHeight &&
    Math.abs(upper.x - lower.x) + Math.abs(upper.w - lower.w) <= MAX_RAGGEDNESS_PIXELS
  );
}

export function findRuleSegments(page: PageLayout): RuleSegment[] {
  const { shapes, textHeight } = page;
  const segments = shapes.flatMap((shape) =>
    isFlatShape(shape, page) ? [buildSegment(shape, false)] : findStrokes(shape, page),
  );
  const glyphParts = new Set(segments.filter((segment) => isGlyphPart(segment, page)));
  const signBars = [...glyphParts].filter((part) => part.w >= MIN_EQUALS_SIGN_WIDTH * textHeight);
  return segments.filter(
    (segment) =>
      !glyphParts.has(segment) && !signBars.some((bar) => formEqualsSign(segment, bar, textHeight)),
  );
}
