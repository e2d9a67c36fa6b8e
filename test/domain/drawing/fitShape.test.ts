import fc from 'fast-check';

import { fitShape } from '../../../src/domain/drawing/fitShape';
import { isStrokeWithinRadius } from '../../../src/domain/drawing/strokeIndex';
import type { ImagePoint } from '../../../src/domain/geometry/types';
import { buildEllipsePoints, buildPenStroke, strokePointsArbitrary } from '../../support/strokeFixtures';

test('turns an uneven open stroke into a line between its ends', () => {
  expect(
    fitShape([
      [0, 0],
      [100, 70],
      [200, 80],
      [300, 150],
    ]),
  ).toEqual([
    [0, 0],
    [300, 150],
  ]);
});

test('turns an unclosed loop into the upright ellipse in its bounds', () => {
  const loop: ImagePoint[] = [
    [500, 400],
    [660, 420],
    [700, 500],
    [650, 590],
    [500, 600],
    [330, 570],
    [300, 500],
    [360, 410],
  ];

  const radii = fitShape(loop).map(([x, y]) => Math.hypot((x - 500) / 200, (y - 500) / 100));

  expect(Math.min(...radii)).toBeCloseTo(1);
  expect(Math.max(...radii)).toBeCloseTo(1);
});

test('tilts the ellipse of a loop around a diagonal word', () => {
  const loop = buildEllipsePoints([0, 0], 300, 50).map(([x, y]): ImagePoint => [x - y, x + y]);

  const ellipse = buildPenStroke(fitShape(loop));

  expect(loop.filter((point) => !isStrokeWithinRadius(ellipse, [point, point], 2))).toEqual([]);
});

test('turns a line drawn forwards and back into one line', () => {
  const line = fitShape([
    [0, 100],
    [200, 104],
    [400, 102],
    [200, 100],
    [0, 104],
  ]);

  expect(line.flat().map(Math.round)).toEqual([0, 102, 400, 102]);
});

test('keeps a dot', () => {
  expect(fitShape([[5, 5]])).toEqual([[5, 5]]);
});

test('returns finite coordinates for any stroke', () => {
  fc.assert(
    fc.property(strokePointsArbitrary, (points) => {
      expect(fitShape(points).flat().every(Number.isFinite)).toBe(true);
    }),
  );
});
