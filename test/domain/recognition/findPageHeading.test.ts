import { buildTextBlocks } from '../../../src/domain/recognition/buildTextBlocks';
import { findPageHeading } from '../../../src/domain/recognition/findPageHeading';
import { joinWords } from '../../../src/domain/recognition/phrases';
import { readSampleContent } from '../../support/createTestItem';
import { buildPrintedPage, recognizeRows } from '../../support/printedPage';

const BODY_ROWS = [
  'Plants need light and water in order to grow, and they',
  'take in that water from the soil through their roots and',
  'carry it up the stem to all of their leaves and flowers.',
];

/** `scales` gives the print size of a row, by its text, relative to the body text. */
function findHeading(rows: string[], scales: Partial<Record<string, number>>) {
  const blocks = recognizeRows(rows).map(({ text, x: left, lines }) => {
    const scale = scales[text] ?? 1;
    const words = lines[0].words.map((word) => ({
      ...word,
      x: left + (word.x - left) * scale,
      w: word.w * scale,
      h: word.h * scale,
    }));
    return { ...joinWords(words), lines: [{ ...joinWords(words), words }] };
  });
  return findPageHeading(buildTextBlocks('worksheet', blocks));
}

test.each([
  ['water-cycle', 'The Water Cycle'],
  ['times-tables', 'Times Tables'],
  ['spanish-nouns', 'Los sustantivos'],
] as const)('finds the heading of %s', (sampleName, expectedHeading) => {
  expect(findPageHeading(readSampleContent(sampleName).textBlocks)).toBe(expectedHeading);
});

test('prefers the heading above the body text to a larger one below it', () => {
  expect(findHeading(['Plants', '', ...BODY_ROWS, '', 'Roots'], { Plants: 1.25, Roots: 1.5 })).toBe('Plants');
});

test('uses an instruction in large print, without its colon', () => {
  const instruction = 'Write the name of each plant:';

  expect(findHeading([instruction, '', ...BODY_ROWS], { [instruction]: 1.4 })).toBe(
    'Write the name of each plant',
  );
});

test('does not use a label in large print', () => {
  expect(findHeading(['Your name:', '', ...BODY_ROWS], { 'Your name:': 1.4 })).toBeNull();
});

test('finds no heading when all the print has one size', () => {
  expect(findPageHeading(buildPrintedPage(['Read the text', '', 'Then answer']).textBlocks)).toBeNull();
});

test('finds no heading on a page without text', () => {
  expect(findPageHeading([])).toBeNull();
});
