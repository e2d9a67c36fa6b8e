import fc from 'fast-check';

import { createRandomSource } from '../../../benchmarks/fields/pages/createRandomSource';
import { readPixelImage } from '../../../benchmarks/support/readPixelImage';
import plantQuiz from '../../../dev/samples/plant-quiz.json';
import spanishNouns from '../../../dev/samples/spanish-nouns.json';
import { findNearestRect, getRectCenter } from '../../../src/domain/geometry/rects';
import { detectAnswerFields } from '../../../src/imaging/fields/detectAnswerFields';
import type { PixelImage } from '../../../src/imaging/pixelImage';
import { detectDrawnFields, drawBox, drawRule, drawText, getKinds, renderPage } from './drawPage';

const MIXED_PAGE = [
  drawText('The ________ is hot.', 40, 200),
  drawBox(40, 240, 18, 18),
  drawText('I agree', 70, 256),
  drawBox(440, 290, 160, 60),
];
const MIXED_PAGE_KINDS = ['line', 'checkbox', 'box'];

function addShadowAndNoise(image: PixelImage): PixelImage {
  const random = createRandomSource(1);
  const data = image.data.slice();
  for (let index = 0; index < data.length; index += 4) {
    const illumination = 0.9 - (0.45 * ((index / 4) % image.width)) / image.width;
    data.fill(data[index] * illumination + random.nextNumber(-6, 6), index, index + 3);
  }
  return { ...image, data };
}

describe('detectAnswerFields', () => {
  test('numbers the fields from top to bottom', async () => {
    expect(await detectDrawnFields(MIXED_PAGE)).toMatchObject([
      { id: 'field-0', kind: 'line' },
      { id: 'field-1', kind: 'checkbox' },
      { id: 'field-2', kind: 'box' },
    ]);
  });

  test.each(['________', 'The________is', 'mmm—ee'])(
    'finds the same fields when a blank is recognised as "%s"',
    async (text) => {
      const fields = await detectDrawnFields(MIXED_PAGE, [{ text, x: 80, y: 185, w: 80, h: 20 }]);

      expect(getKinds(fields)).toEqual(MIXED_PAGE_KINDS);
    },
  );

  test('finds the fields under a shadow and noise', async () => {
    const image = addShadowAndNoise(await renderPage(MIXED_PAGE));

    expect(getKinds(detectAnswerFields(image, []))).toEqual(MIXED_PAGE_KINDS);
  });

  test.each([
    [3, 330],
    [-3, 310],
  ])('follows a box that a skew of %d degrees moves to y = %d', async (skewDegrees, expectedCenterY) => {
    const fields = detectAnswerFields(await renderPage(MIXED_PAGE, { skewDegrees }), []);

    expect(getKinds(fields)).toEqual(MIXED_PAGE_KINDS);
    expect(Math.abs(getRectCenter(fields[2])[1] - expectedCenterY)).toBeLessThan(2);
  });

  test('returns positions in the pixels of an image that is reduced for analysis', async () => {
    const fields = detectAnswerFields(await renderPage(MIXED_PAGE, { scale: 4.5 }), []);

    expect(getKinds(fields)).toEqual(MIXED_PAGE_KINDS);
    expect(getRectCenter(fields[2])).toEqual([expect.closeTo(2340, -1), expect.closeTo(1440, -1)]);
  });

  test('finds the fields above a halftone', async () => {
    const dotRows = Array.from({ length: 280 }, (_, index) =>
      drawRule(0, 360 + index, 640, 'stroke-width="0.5" stroke-dasharray="0.5"'),
    );
    const image = await renderPage([...MIXED_PAGE, ...dotRows], { scale: 4 });

    expect(getKinds(detectAnswerFields(image, []))).toEqual(MIXED_PAGE_KINDS);
  });

  test('finds nothing in a uniform image of any size and brightness', () => {
    const edgeLength = fc.integer({ min: 1, max: 80 });
    fc.assert(
      fc.property(edgeLength, edgeLength, fc.nat(255), (width, height, level) => {
        const data = new Uint8ClampedArray(4 * width * height).fill(level);

        expect(detectAnswerFields({ data, width, height }, [])).toEqual([]);
      }),
    );
  });

  test.each([
    ['plant-quiz', plantQuiz.fields],
    ['spanish-nouns', spanishNouns.fields],
  ])('finds exactly the fields of the %s sample', async (name, expectedFields) => {
    const fields = detectAnswerFields(await readPixelImage(`dev/samples/${name}.jpg`), []);

    const kindsAtCenters = expectedFields.map(
      (field) => findNearestRect(fields, getRectCenter(field), 0)?.kind,
    );
    expect(kindsAtCenters).toEqual(expectedFields.map((field) => field.kind));
    expect(fields).toHaveLength(expectedFields.length);
  });
});
