import fc from 'fast-check';

import {
  findNearestCornerIndex,
  FULL_FRAME_CORNERS,
  getCropRect,
  isFullFrame,
  moveCorner,
  rotateCorners,
} from '../../../src/domain/capture/cropCorners';
import type { CropCorners } from '../../../src/domain/capture/types';

const TOP_LEFT_QUARTER: CropCorners = [
  [0, 0],
  [0.5, 0],
  [0.5, 0.5],
  [0, 0.5],
];
const TOP_RIGHT_QUARTER: CropCorners = [
  [0.5, 0],
  [1, 0],
  [1, 0.5],
  [0.5, 0.5],
];

describe('rotateCorners', () => {
  test('moves the top left quarter to the top right in one turn', () => {
    expect(rotateCorners(TOP_LEFT_QUARTER, 1)).toEqual(TOP_RIGHT_QUARTER);
  });

  test('moves the top right quarter to the top left in three turns', () => {
    expect(rotateCorners(TOP_RIGHT_QUARTER, 3)).toEqual(TOP_LEFT_QUARTER);
  });

  test('keeps the full frame', () => {
    expect(isFullFrame(rotateCorners(FULL_FRAME_CORNERS, 1))).toBe(true);
  });
});

describe('moveCorner', () => {
  test('moves only the given corner', () => {
    expect(moveCorner(FULL_FRAME_CORNERS, 0, [0.1, 0.2])).toEqual([
      [0.1, 0.2],
      ...FULL_FRAME_CORNERS.slice(1),
    ]);
  });

  test('stops at the edge of the photo', () => {
    expect(moveCorner(TOP_LEFT_QUARTER, 1, [1.4, -0.3])[1]).toEqual([1, 0]);
  });

  test('refuses a move that makes the outline concave', () => {
    expect(moveCorner(FULL_FRAME_CORNERS, 0, [0.7, 0.7])).toBe(FULL_FRAME_CORNERS);
  });

  test('leaves a crop rectangle with an area inside the photo after any moves', () => {
    const coordinate = fc.double({ min: -1, max: 2, noNaN: true });
    const moves = fc.array(fc.record({ cornerIndex: fc.nat(3), point: fc.tuple(coordinate, coordinate) }));

    fc.assert(
      fc.property(moves, (cornerMoves) => {
        const corners = cornerMoves.reduce(
          (current, { cornerIndex, point }) => moveCorner(current, cornerIndex, point),
          FULL_FRAME_CORNERS,
        );

        const { x, y, w, h } = getCropRect(corners, { width: 333, height: 777 });

        expect(Math.min(w, h)).toBeGreaterThan(0);
        expect(Math.min(x, y, 333 - x - w, 777 - y - h)).toBeGreaterThanOrEqual(0);
      }),
    );
  });
});

test('findNearestCornerIndex measures distance on screen', () => {
  const corners: CropCorners = [
    [0.5, 0],
    [1, 0],
    [1, 1],
    [0, 0.25],
  ];

  expect(findNearestCornerIndex(corners, [0.5, 0.25], { width: 100, height: 1000 })).toBe(3);
});
