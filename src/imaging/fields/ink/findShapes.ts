import { findComponents, type PixelComponent } from './findComponents';
import { FAINT_INK, type InkMask, isCoreInk } from './inkMask';
import { findInkRuns, type PixelRun } from './pixelRuns';

export interface InkShapes {
  mask: InkMask;
  /** The runs of faint and core ink. */
  inkRuns: PixelRun[];
  /** Connected ink of any level: frames, tables and pictures, each in one piece. */
  shapes: PixelComponent[];
}

/** In text heights. Noise and dots are shorter. */
const MIN_PALE_STROKE_LENGTH = 1;
/** Closes gaps of twice this size. */
const DILATION_RADIUS_PIXELS = 2;

function isPaleStroke({ w, h, runs }: PixelComponent, mask: InkMask, textHeight: number): boolean {
  return (
    Math.max(w, h) >= MIN_PALE_STROKE_LENGTH * textHeight &&
    !runs.some(({ y, startX, endX }) => isCoreInk(mask, y * mask.width + Math.floor((startX + endX) / 2)))
  );
}

function dilateRuns({ data, width, height }: InkMask, runs: PixelRun[]): InkMask {
  const radius = DILATION_RADIUS_PIXELS;
  const output = data.slice();
  for (const run of runs) {
    for (let y = Math.max(run.y - radius, 0); y <= Math.min(run.y + radius, height - 1); y++) {
      for (let x = Math.max(run.startX - radius, 0); x < Math.min(run.endX + radius, width); x++) {
        output[y * width + x] ||= FAINT_INK;
      }
    }
  }
  return { data: output, width, height };
}

/** Groups the ink of `mask` into shapes. Pale strokes are thickened first, because noise leaves gaps in them. */
export function findShapes(mask: InkMask, inkRuns: PixelRun[], textHeight: number): InkShapes {
  const shapes = findComponents(inkRuns, 8);
  const paleRuns = shapes
    .filter((shape) => isPaleStroke(shape, mask, textHeight))
    .flatMap((shape) => shape.runs);
  if (paleRuns.length === 0) return { mask, inkRuns, shapes };

  const dilatedMask = dilateRuns(mask, paleRuns);
  const dilatedRuns = findInkRuns(dilatedMask);
  return { mask: dilatedMask, inkRuns: dilatedRuns, shapes: findComponents(dilatedRuns, 8) };
}
