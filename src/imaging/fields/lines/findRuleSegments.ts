import type { ImageRect } from '../../../domain/geometry/types';
import { findComponents, type PixelComponent } from '../ink/findComponents';
import type { InkMask } from '../ink/inkMask';
import type { PixelRun } from '../ink/pixelRuns';
import type { PageLayout } from '../layout/analyzePage';

/** A dot, a dash, or an uninterrupted part of a horizontal stroke. */
export interface RuleSegment extends ImageRect {
  /** The y of the centre line at the left and right ends. */
  startY: number;
  endY: number;
  thickness: number;
  /** True when it is part of a shape taller than text. */
  isAttached: boolean;
}

// Lengths are in text heights.
const MAX_STROKE_THICKNESS = 0.45;
const MIN_STROKE_WIDTH = 0.9;
const MAX_DOT_HEIGHT = 0.36;
const MAX_DOT_WIDTH = 1.2;
/** A rule that touches the letters above and below it. */
const MAX_TEXT_SHAPE_HEIGHT = 3;

const MAX_STROKE_SLOPE = 0.025;
const MIN_DOT_PIXEL_COUNT = 2;

function isThinAt({ data, width }: InkMask, index: number, maxThickness: number): boolean {
  let thickness = 1;
  for (let above = index - width; thickness <= maxThickness && above >= 0 && data[above] > 0; above -= width)
    thickness++;
  for (
    let below = index + width;
    thickness <= maxThickness && below < data.length && data[below] > 0;
    below += width
  )
    thickness++;
  return thickness <= maxThickness;
}

/** Returns the parts of `runs` where the ink is at most `maxThickness` pixels tall. */
function findThinRuns(runs: PixelRun[], mask: InkMask, maxThickness: number): PixelRun[] {
  const thinRuns: PixelRun[] = [];
  for (const { y, startX, endX } of runs) {
    for (let x = startX; x < endX; x++) {
      const thinStartX = x;
      while (x < endX && isThinAt(mask, y * mask.width + x, maxThickness)) x++;
      if (x > thinStartX) thinRuns.push({ y, startX: thinStartX, endX: x });
    }
  }
  return thinRuns;
}

function getCenterY(runs: PixelRun[]): number {
  return (runs[0].y + runs[runs.length - 1].y + 1) / 2;
}

function buildSegment({ x, y, w, h, pixelCount, runs }: PixelComponent, isAttached: boolean): RuleSegment {
  const startY = getCenterY(runs.filter((run) => run.startX < x + h));
  const endY = getCenterY(runs.filter((run) => run.endX > x + w - h));
  return { x, y, w, h, startY, endY, thickness: pixelCount / w, isAttached };
}

function findStrokes(shape: PixelComponent, { mask, textHeight }: PageLayout): RuleSegment[] {
  const maxThickness = Math.ceil(MAX_STROKE_THICKNESS * textHeight);
  return findComponents(findThinRuns(shape.runs, mask, maxThickness), 8)
    .filter(({ w, h }) => w >= MIN_STROKE_WIDTH * textHeight && h <= maxThickness + MAX_STROKE_SLOPE * w)
    .map((stroke) => buildSegment(stroke, shape.h > MAX_TEXT_SHAPE_HEIGHT * textHeight));
}

export function findRuleSegments(page: PageLayout): RuleSegment[] {
  const { shapes, marks, textHeight } = page;
  const strokes = shapes
    .filter((shape) => shape.w >= MIN_STROKE_WIDTH * textHeight)
    .flatMap((shape) => findStrokes(shape, page));
  const dots = marks
    .filter(({ w, h }) => h <= MAX_DOT_HEIGHT * textHeight && w <= MAX_DOT_WIDTH * textHeight)
    .filter((mark) => mark.pixelCount >= MIN_DOT_PIXEL_COUNT)
    .map((mark) => buildSegment(mark, false));
  return [...strokes, ...dots];
}
