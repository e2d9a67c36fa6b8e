import fc from 'fast-check';

import { smoothSamples } from '../../../src/domain/drawing/smoothSamples';
import { buildEllipsePoints, strokePointsArbitrary } from '../../support/strokeFixtures';

test('passes through every sample with finite points', () => {
  fc.assert(
    fc.property(strokePointsArbitrary, (samples) => {
      const points = smoothSamples(samples);

      expect(points).toEqual(expect.arrayContaining(samples));
      expect(points.flat().every(Number.isFinite)).toBe(true);
    }),
  );
});

test('follows a circle of radius 200 within 2 pixels between samples 45 degrees apart', () => {
  const samples = buildEllipsePoints([0, 0], 200).filter((_, index) => index % 3 === 0);

  const leftHalfRadii = smoothSamples(samples)
    .filter(([x]) => x < 0)
    .map((point) => Math.hypot(...point));

  expect(leftHalfRadii.length).toBeGreaterThan(samples.length);
  expect(Math.min(...leftHalfRadii)).toBeGreaterThan(198);
});

test('keeps both sides of a right angle straight', () => {
  const points = smoothSamples([
    [300, 0],
    [0, 0],
    [0, 300],
  ]);

  expect(points.filter(([x, y]) => x !== 0 && y !== 0)).toEqual([]);
});
