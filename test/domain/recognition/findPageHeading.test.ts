import { findPageHeading } from '../../../src/domain/recognition/findPageHeading';
import { readSampleContent } from '../../support/createTestItem';
import { buildPrintedPage } from '../../support/printedPage';

test.each([
  ['water-cycle', 'The Water Cycle'],
  ['times-tables', 'Times Tables'],
  ['spanish-nouns', 'Los sustantivos'],
] as const)('finds the heading of %s', (sampleName, expectedHeading) => {
  expect(findPageHeading(readSampleContent(sampleName).textBlocks)).toBe(expectedHeading);
});

test('finds no heading when all the print has one size', () => {
  expect(findPageHeading(buildPrintedPage(['Read the text', '', 'Then answer']).textBlocks)).toBeNull();
});

test('finds no heading on a page without text', () => {
  expect(findPageHeading([])).toBeNull();
});
