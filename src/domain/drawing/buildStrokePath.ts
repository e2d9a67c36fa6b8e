import type { ImagePoint } from '../geometry/types';

/** The farthest that the curve passes from a point, so that a deliberate corner stays a corner. */
export const MAX_CURVE_DEVIATION_PIXELS = 1;

function formatPoint(x: number, y: number): string {
  'worklet';
  return `${Math.round(x * 100) / 100} ${Math.round(y * 100) / 100}`;
}

export function buildMoveCommand(point: ImagePoint): string {
  'worklet';
  return `M${formatPoint(point[0], point[1])}`;
}

export function buildLineCommand(point: ImagePoint): string {
  'worklet';
  return `L${formatPoint(point[0], point[1])}`;
}

/** Returns a line towards `corner` and a quadratic curve around it that is tangent to both segments. */
function buildCornerCommands(previous: ImagePoint, corner: ImagePoint, next: ImagePoint): string {
  const [x, y] = corner;
  const entryLength = Math.hypot(previous[0] - x, previous[1] - y);
  const exitLength = Math.hypot(next[0] - x, next[1] - y);
  if (entryLength === 0 || exitLength === 0) {
    return buildLineCommand(corner);
  }
  const entryX = (previous[0] - x) / entryLength;
  const entryY = (previous[1] - y) / entryLength;
  const exitX = (next[0] - x) / exitLength;
  const exitY = (next[1] - y) / exitLength;
  // A curve that starts and ends `offset` from the corner passes it at offset * |entry + exit| / 4.
  const maxOffset = (4 * MAX_CURVE_DEVIATION_PIXELS) / Math.hypot(entryX + exitX, entryY + exitY);
  const entryOffset = Math.min(entryLength / 2, maxOffset);
  const exitOffset = Math.min(exitLength / 2, maxOffset);
  const curveStart = formatPoint(x + entryX * entryOffset, y + entryY * entryOffset);
  const curveEnd = formatPoint(x + exitX * exitOffset, y + exitY * exitOffset);
  return `L${curveStart}Q${formatPoint(x, y)} ${curveEnd}`;
}

/**
 * Returns SVG path data for a smooth curve from the first of `points` to the last.
 * A single point gives a zero-length line, which round caps draw as a dot.
 */
export function buildStrokePath(points: readonly ImagePoint[]): string {
  if (points.length === 0) {
    return '';
  }
  const commands = [buildMoveCommand(points[0])];
  for (let index = 1; index < points.length - 1; index++) {
    commands.push(buildCornerCommands(points[index - 1], points[index], points[index + 1]));
  }
  commands.push(buildLineCommand(points[points.length - 1]));
  return commands.join('');
}
