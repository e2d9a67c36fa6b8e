import fc from 'fast-check';

import { fitTextBoxOnPage } from '../../../src/domain/text/fitTextBoxOnPage';
import { getTextBoxRect, layoutTextBox } from '../../../src/domain/text/layoutTextBox';
import { buildTextBox, LETTER_PAGE } from '../../support/textFixtures';

const SENTENCE = 'Water rises, cools and falls as rain. ';

test('leaves a box that is inside the page unchanged', () => {
  const textBox = buildTextBox({ text: SENTENCE });

  expect(fitTextBoxOnPage(textBox, LETTER_PAGE)).toEqual(textBox);
});

test('widens a box to 60 pixels', () => {
  expect(fitTextBoxOnPage(buildTextBox({ text: 'a', width: 10 }), LETTER_PAGE)?.width).toBe(60);
});

test('moves a box up when it grows past the bottom edge', () => {
  const textBox = fitTextBoxOnPage(buildTextBox({ text: 'a\nb\nc', y: 1920 }), LETTER_PAGE)!;

  const rect = getTextBoxRect(textBox, LETTER_PAGE.pixelsPerPoint);
  expect(rect.y + rect.h).toBe(LETTER_PAGE.height);
});

test('gives an essay the width of the page when it is too tall for its box', () => {
  expect(fitTextBoxOnPage(buildTextBox({ text: SENTENCE.repeat(50) }), LETTER_PAGE)).toMatchObject({
    x: 0,
    width: LETTER_PAGE.width,
  });
});

test.each([200, 100_000])('returns null for %d sentences, which no width can hold', (sentenceCount) => {
  expect(fitTextBoxOnPage(buildTextBox({ text: SENTENCE.repeat(sentenceCount) }), LETTER_PAGE)).toBeNull();
});

test('every line of any fitted box is inside the page', () => {
  const coordinateArbitrary = fc.integer({ min: -500, max: 2500 });
  const overridesArbitrary = fc.record({
    x: coordinateArbitrary,
    y: coordinateArbitrary,
    width: coordinateArbitrary,
    fontSize: fc.integer({ min: 10, max: 48 }),
    text: fc.string({ unit: 'grapheme', maxLength: 60 }),
  });
  fc.assert(
    fc.property(overridesArbitrary, (overrides) => {
      const textBox = fitTextBoxOnPage(buildTextBox(overrides), LETTER_PAGE)!;
      const { lines, height } = layoutTextBox(textBox, LETTER_PAGE.pixelsPerPoint);

      expect(Math.min(textBox.y, ...lines.map((line) => line.x))).toBeGreaterThanOrEqual(0);
      expect(Math.max(...lines.map((line) => line.x + line.width))).toBeLessThanOrEqual(LETTER_PAGE.width);
      expect(textBox.y + height).toBeLessThanOrEqual(LETTER_PAGE.height);
    }),
  );
});
