import fc from 'fast-check';

import {
  findNearestRect,
  getBoundingRect,
  getDistanceToRect,
  getHorizontalOverlap,
  getVerticalOverlap,
} from '../../../src/domain/geometry/rects';

const coordinate = fc.integer({ min: 0, max: 3000 });
const anyRects = fc.array(fc.record({ x: coordinate, y: coordinate, w: coordinate, h: coordinate }), {
  minLength: 1,
});

test('the bounding rectangle covers every input rectangle', () => {
  fc.assert(
    fc.property(anyRects, (rects) => {
      const bounds = getBoundingRect(rects);

      for (const rect of rects) {
        expect([getHorizontalOverlap(bounds, rect), getVerticalOverlap(bounds, rect)]).toEqual([
          rect.w,
          rect.h,
        ]);
      }
    }),
  );
});

test('the distance from a point beyond a corner is measured to that corner', () => {
  expect(getDistanceToRect([13, 14], { x: 0, y: 0, w: 10, h: 10 })).toBe(5);
});

test('no rectangle is nearer than the one findNearestRect returns', () => {
  fc.assert(
    fc.property(anyRects, fc.tuple(coordinate, coordinate), (rects, point) => {
      const distances = rects.map((rect) => getDistanceToRect(point, rect));

      expect(getDistanceToRect(point, findNearestRect(rects, point, Infinity)!)).toBe(Math.min(...distances));
    }),
  );
});

test('findNearestRect ignores a rectangle beyond maxDistance', () => {
  expect(findNearestRect([{ x: 0, y: 0, w: 10, h: 10 }], [20, 5], 9)).toBeUndefined();
});
