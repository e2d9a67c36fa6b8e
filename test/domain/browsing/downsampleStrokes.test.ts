import { downsampleStrokes, THUMBNAIL_POINT_BUDGET } from '../../../src/domain/browsing/downsampleStrokes';
import type { ImagePoint } from '../../../src/domain/geometry/types';
import { buildPenStroke } from '../../support/strokeFixtures';

const POINTS = Array.from({ length: 60 }, (_, index): ImagePoint => [index, index]);

function buildStrokes(strokeCount: number) {
  return Array.from({ length: strokeCount }, (_, z) => buildPenStroke(POINTS, z));
}

test('leaves a page within the point budget unchanged', () => {
  const strokes = buildStrokes(20);

  expect(downsampleStrokes(strokes)).toBe(strokes);
});

test.each([100, 500, 4000])('keeps the inner points of %d strokes within the budget', (strokeCount) => {
  const innerPoints = downsampleStrokes(buildStrokes(strokeCount)).flatMap(({ points }) =>
    points.slice(1, -1),
  );

  expect(innerPoints.length).toBeLessThanOrEqual(THUMBNAIL_POINT_BUDGET);
});

test('keeps the end points of a stroke on a crowded page', () => {
  expect(downsampleStrokes(buildStrokes(4000))[0].points).toEqual([POINTS[0], POINTS[59]]);
});

test('keeps a dot on a crowded page', () => {
  const dot = buildPenStroke([[5, 5]]);

  expect(downsampleStrokes([dot, ...buildStrokes(4000)])[0]).toEqual(dot);
});
