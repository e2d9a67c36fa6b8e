import { limitSize } from '../../../src/domain/capture/imageSizes';

test('scales the long edge down to the limit', () => {
  expect(limitSize({ width: 3024, height: 4032 }, 3000)).toEqual({ width: 2250, height: 3000 });
});

test('does not enlarge a small image', () => {
  expect(limitSize({ width: 720, height: 240 }, 3000)).toEqual({ width: 720, height: 240 });
});

test('keeps one pixel of a very narrow image', () => {
  expect(limitSize({ width: 1, height: 9000 }, 3000)).toEqual({ width: 1, height: 3000 });
});
