import { INK_COLORS } from '../content/inkColors';
import { getRectCenter } from '../geometry/rects';
import type { ImageRect } from '../geometry/types';

/** Offsets from the centre of the checkbox, as fractions of its side. The tick overshoots like a written one. */
const TICK_OFFSETS = [
  [-0.3, 0],
  [-0.06, 0.28],
  [0.48, -0.44],
];
const STROKE_WIDTH_RATIO = 0.16;

/** An open SVG path in image pixels, to be stroked with round caps and joins. */
interface TickPath {
  path: string;
  width: number;
  color: string;
}

export function buildTickPath(field: ImageRect): TickPath {
  const [centerX, centerY] = getRectCenter(field);
  const side = Math.min(field.w, field.h);
  const points = TICK_OFFSETS.map(
    ([offsetX, offsetY]) =>
      `${(centerX + offsetX * side).toFixed(1)} ${(centerY + offsetY * side).toFixed(1)}`,
  );
  return { path: `M${points.join('L')}`, width: side * STROKE_WIDTH_RATIO, color: INK_COLORS.blue };
}
