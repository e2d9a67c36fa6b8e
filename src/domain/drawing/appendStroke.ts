import type { Stroke, WorksheetContent } from '../content/types';
import { clampValue } from '../geometry/clampValue';
import { fitShape } from './fitShape';
import { MAX_STROKE_WIDTH, MIN_STROKE_WIDTH } from './getStrokeStyle';
import { simplifyStrokePoints } from './simplifyStrokePoints';
import { smoothSamples } from './smoothSamples';
import { snapToWords } from './snapToWords';

/** A stroke as the finger drew it, with every touch sample in `points`. */
type DrawnStroke = Omit<Stroke, 'z'>;

interface StrokeOptions {
  pixelsPerPoint: number;
  isShapesEnabled: boolean;
}

function refineStroke(stroke: DrawnStroke, content: WorksheetContent, options: StrokeOptions): DrawnStroke {
  const points = simplifyStrokePoints(smoothSamples(stroke.points));
  const highlight = stroke.tool === 'highlighter' ? snapToWords(points, content.textBlocks) : null;
  if (highlight) {
    const width = Math.round(highlight.thickness / options.pixelsPerPoint);
    return {
      ...stroke,
      points: simplifyStrokePoints(highlight.segment),
      width: clampValue(width, MIN_STROKE_WIDTH, MAX_STROKE_WIDTH),
    };
  }
  return { ...stroke, points: options.isShapesEnabled ? simplifyStrokePoints(fitShape(points)) : points };
}

/** Adds `stroke` above the others in its stored form: smoothed, simplified, and snapped to words or to a shape. */
export function appendStroke(
  content: WorksheetContent,
  stroke: DrawnStroke,
  options: StrokeOptions,
): WorksheetContent {
  const z = (content.strokes.at(-1)?.z ?? -1) + 1;
  return { ...content, strokes: content.strokes.concat({ ...refineStroke(stroke, content, options), z }) };
}
