import fc from 'fast-check';

import { simplifyStrokePoints, STROKE_POINT_STEP } from '../../../src/domain/drawing/simplifyStrokePoints';
import { isStrokeWithinRadius } from '../../../src/domain/drawing/strokeIndex';
import type { ImagePoint } from '../../../src/domain/geometry/types';
import { buildPenStroke, strokePointsArbitrary } from '../../support/strokeFixtures';

/** Points in a 10 pixel square, where many are close enough to a segment to be removed. */
const densePointsArbitrary = strokePointsArbitrary.map((points) =>
  points.map(([x, y]): ImagePoint => [x / 300, y / 300]),
);

test('keeps every input point within 1 image pixel of the result', () => {
  fc.assert(
    fc.property(densePointsArbitrary, (points) => {
      const stroke = buildPenStroke(simplifyStrokePoints(points));

      expect(points.filter((point) => !isStrokeWithinRadius(stroke, [point, point], 1))).toEqual([]);
    }),
  );
});

test('returns multiples of STROKE_POINT_STEP', () => {
  fc.assert(
    fc.property(strokePointsArbitrary, (points) => {
      const coordinates = simplifyStrokePoints(points).flat();

      expect(coordinates.filter((coordinate) => coordinate % STROKE_POINT_STEP !== 0)).toEqual([]);
    }),
  );
});

test('reduces a straight line to its ends', () => {
  const points = Array.from({ length: 101 }, (_, index): ImagePoint => [index, index * 2]);

  expect(simplifyStrokePoints(points)).toEqual([
    [0, 0],
    [100, 200],
  ]);
});
