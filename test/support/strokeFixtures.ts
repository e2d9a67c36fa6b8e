import fc from 'fast-check';

import type { Stroke } from '../../src/domain/content/types';
import type { ImagePoint } from '../../src/domain/geometry/types';

const coordinateArbitrary = fc.integer({ min: 0, max: 300_000 }).map((hundredths) => hundredths / 100);

export const pointArbitrary: fc.Arbitrary<ImagePoint> = fc.tuple(coordinateArbitrary, coordinateArbitrary);

export const strokePointsArbitrary = fc.array(pointArbitrary, { minLength: 1, maxLength: 20 });

export function buildPenStroke(points: ImagePoint[], z = 0): Stroke {
  return { id: `stroke-${z}`, worksheetId: 'worksheet-1', tool: 'pen', color: 'blue', width: 2, points, z };
}

/** Returns short strokes in rows of 50, each clear of its neighbours. */
export function buildStrokeGrid(strokeCount: number): Stroke[] {
  return Array.from({ length: strokeCount }, (_, z) => {
    const x = 20 + (z % 50) * 20;
    const y = 20 + Math.floor(z / 50) * 20;
    return buildPenStroke(
      [
        [x, y],
        [x + 10, y + 10],
      ],
      z,
    );
  });
}

export function buildEllipsePoints(
  [centerX, centerY]: ImagePoint,
  radiusX: number,
  radiusY = radiusX,
): ImagePoint[] {
  const segmentCount = 24;
  return Array.from({ length: segmentCount + 1 }, (_, index) => {
    const angle = (2 * Math.PI * index) / segmentCount;
    return [centerX + radiusX * Math.cos(angle), centerY + radiusY * Math.sin(angle)];
  });
}
