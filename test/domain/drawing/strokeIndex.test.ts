import fc from 'fast-check';

import { getDistanceBetweenSegments, type ImageSegment } from '../../../src/domain/drawing/strokeGeometry';
import {
  buildStrokeIndex,
  findErasedStrokes,
  isStrokeWithinRadius,
  removeFromIndex,
} from '../../../src/domain/drawing/strokeIndex';
import {
  buildEllipsePoints,
  buildPenStroke,
  pointArbitrary,
  strokePointsArbitrary,
} from '../../support/strokeFixtures';

const VERTICAL_STROKE = buildPenStroke([
  [300, 0],
  [300, 1000],
]);
const CROSSING_SEGMENT: ImageSegment = [
  [100, 500],
  [500, 500],
];
const segmentArbitrary = fc.tuple(pointArbitrary, pointArbitrary);

function buildTapSegment(x: number, y: number): ImageSegment {
  return [
    [x, y],
    [x, y],
  ];
}

test('finds a stroke that crosses between two eraser samples 400 px apart', () => {
  expect(findErasedStrokes(buildStrokeIndex([VERTICAL_STROKE]), CROSSING_SEGMENT, 1)).toEqual([
    VERTICAL_STROKE,
  ]);
});

test.each([
  { distance: 10, expectedCount: 1 },
  { distance: 10.5, expectedCount: 0 },
])('finds $expectedCount strokes at distance $distance with radius 10', ({ distance, expectedCount }) => {
  const index = buildStrokeIndex([VERTICAL_STROKE]);

  expect(findErasedStrokes(index, buildTapSegment(300 + distance, 500), 10)).toHaveLength(expectedCount);
});

test('finds a dot', () => {
  const dot = buildPenStroke([[300, 503]]);

  expect(findErasedStrokes(buildStrokeIndex([dot]), CROSSING_SEGMENT, 5)).toEqual([dot]);
});

test('ignores a circle when the eraser stays inside it', () => {
  const index = buildStrokeIndex([buildPenStroke(buildEllipsePoints([500, 500], 200))]);

  expect(findErasedStrokes(index, buildTapSegment(500, 500), 20)).toEqual([]);
});

test('does not find a stroke that was removed from the index', () => {
  const index = buildStrokeIndex([VERTICAL_STROKE]);

  removeFromIndex(index, [VERTICAL_STROKE]);

  expect(findErasedStrokes(index, CROSSING_SEGMENT, 1)).toEqual([]);
});

test('finds the same strokes as testing every segment', () => {
  const strokesArbitrary = fc
    .array(strokePointsArbitrary, { maxLength: 40 })
    .map((pointLists) => pointLists.map(buildPenStroke));
  fc.assert(
    fc.property(strokesArbitrary, segmentArbitrary, fc.nat(120), (strokes, segment, radius) => {
      const expectedStrokes = strokes.filter((stroke) => isStrokeWithinRadius(stroke, segment, radius));

      const erasedStrokes = findErasedStrokes(buildStrokeIndex(strokes), segment, radius);

      expect(erasedStrokes.sort((first, second) => first.z - second.z)).toEqual(expectedStrokes);
    }),
  );
});

test('measures no farther between two segments than between their midpoints', () => {
  fc.assert(
    fc.property(segmentArbitrary, segmentArbitrary, (first, second) => {
      const offsets = [0, 1].map(
        (axis) => (first[0][axis] + first[1][axis] - second[0][axis] - second[1][axis]) / 2,
      );

      expect(getDistanceBetweenSegments(first, second)).toBeLessThanOrEqual(Math.hypot(...offsets) + 1e-9);
    }),
  );
});
