import fc from 'fast-check';

import { computePaperSize, getPaperFormat } from '../../../src/domain/export/paperSize';
import { getPageMetrics } from '../../../src/domain/geometry/pageMetrics';

test.each([
  ['US', 'Letter'],
  ['CA', 'Letter'],
  ['GB', 'A4'],
  [null, 'A4'],
])('region %s uses %s paper', (regionCode, expectedFormat) => {
  expect(getPaperFormat(regionCode)).toBe(expectedFormat);
});

test('a wide image gets a landscape page', () => {
  const metrics = getPageMetrics({ imageWidth: 3000, imageHeight: 2000 });

  expect(computePaperSize(metrics, 'A4')).toEqual({ width: 842, height: 595 });
});

test('a fitted page has the proportions of the image to within one point', () => {
  const edgeLength = fc.integer({ min: 400, max: 3000 });
  fc.assert(
    fc.property(edgeLength, edgeLength, (imageWidth, imageHeight) => {
      const { width, height } = computePaperSize(getPageMetrics({ imageWidth, imageHeight }), 'fit');
      const scale = Math.max(width, height) / Math.max(imageWidth, imageHeight);

      expect(
        Math.abs(Math.min(imageWidth, imageHeight) * scale - Math.min(width, height)),
      ).toBeLessThanOrEqual(1);
    }),
  );
});
