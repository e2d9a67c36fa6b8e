import fc from 'fast-check';

import { buildStrokePath, MAX_CURVE_DEVIATION_PIXELS } from '../../../src/domain/drawing/buildStrokePath';
import { getDistanceToSegment } from '../../../src/domain/drawing/strokeGeometry';
import type { ImagePoint } from '../../../src/domain/geometry/types';
import { strokePointsArbitrary } from '../../support/strokeFixtures';

/** Coordinates are written with two decimals. */
const FORMAT_TOLERANCE = 0.01;

function getCurveMidpoints(pathData: string): ImagePoint[] {
  return [...pathData.matchAll(/L([^LQ]+)Q([^L]+)/g)].map(([, start, rest]) => {
    const [startX, startY, controlX, controlY, endX, endY] = `${start} ${rest}`.split(' ').map(Number);
    return [(startX + 2 * controlX + endX) / 4, (startY + 2 * controlY + endY) / 4];
  });
}

test('returns a zero-length line for a single point', () => {
  expect(buildStrokePath([[10, 20]])).toBe('M10 20L10 20');
});

test('curves between the midpoints of short segments', () => {
  expect(
    buildStrokePath([
      [0, 0],
      [4, 0],
      [4, 4],
    ]),
  ).toBe('M0 0L2 0Q4 0 4 2L4 4');
});

test('starts at the first point and ends at the last', () => {
  fc.assert(
    fc.property(strokePointsArbitrary, (points) => {
      const commands = buildStrokePath(points).split(/(?=[LQ])/);

      expect(commands[0]).toBe(`M${points[0].join(' ')}`);
      expect(commands.at(-1)).toBe(`L${points.at(-1)!.join(' ')}`);
    }),
  );
});

test('stays within MAX_CURVE_DEVIATION_PIXELS of the polyline', () => {
  fc.assert(
    fc.property(strokePointsArbitrary, (points) => {
      for (const midpoint of getCurveMidpoints(buildStrokePath(points))) {
        const distances = points
          .slice(1)
          .map((point, index) => getDistanceToSegment(midpoint, [points[index], point]));

        expect(Math.min(...distances)).toBeLessThanOrEqual(MAX_CURVE_DEVIATION_PIXELS + FORMAT_TOLERANCE);
      }
    }),
  );
});

test('writes finite coordinates for repeated and collinear points', () => {
  expect(
    buildStrokePath([
      [0, 0],
      [0, 0],
      [5, 0],
      [10, 0],
    ]),
  ).toMatch(/^[MLQ\d. ]+$/);
});
