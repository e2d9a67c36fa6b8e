/** A position in grid cells. */
export interface GridPoint {
  x: number;
  y: number;
}

/** A directed line through (`x`, `y`) with a unit direction. */
export interface Line extends GridPoint {
  directionX: number;
  directionY: number;
}

/** Returns the total least squares line through `points`. */
export function fitLine(points: GridPoint[]): Line {
  const x = points.reduce((sum, point) => sum + point.x, 0) / points.length;
  const y = points.reduce((sum, point) => sum + point.y, 0) / points.length;
  let varianceDifference = 0;
  let covariance = 0;
  for (const point of points) {
    varianceDifference += (point.x - x) ** 2 - (point.y - y) ** 2;
    covariance += (point.x - x) * (point.y - y);
  }
  const angle = Math.atan2(2 * covariance, varianceDifference) / 2;
  return { x, y, directionX: Math.cos(angle), directionY: Math.sin(angle) };
}

export function reverseLine({ x, y, directionX, directionY }: Line): Line {
  return { x, y, directionX: -directionX, directionY: -directionY };
}

/** Returns the point `position` cells along `line` and `offset` cells to its right. */
export function getLinePoint(line: Line, position: number, offset: number): GridPoint {
  return {
    x: line.x + position * line.directionX - offset * line.directionY,
    y: line.y + position * line.directionY + offset * line.directionX,
  };
}

/** Returns `line` moved `offset` cells to its right. */
export function shiftLine(line: Line, offset: number): Line {
  const { x, y } = getLinePoint(line, 0, offset);
  return { x, y, directionX: line.directionX, directionY: line.directionY };
}

/** Returns the distance of `point` from `line`: positive on its right, which is inside a clockwise outline. */
export function getLineOffset(line: Line, point: GridPoint): number {
  return (point.y - line.y) * line.directionX - (point.x - line.x) * line.directionY;
}

/** Returns the sine of the clockwise turn from `first` to `second`. */
export function getTurnSine(first: Line, second: Line): number {
  return first.directionX * second.directionY - first.directionY * second.directionX;
}

/** Returns the position along `line` at which `crossingLine`, which must not be parallel, meets it. */
export function getIntersectionPosition(line: Line, crossingLine: Line): number {
  return getLineOffset(crossingLine, line) / getTurnSine(line, crossingLine);
}
