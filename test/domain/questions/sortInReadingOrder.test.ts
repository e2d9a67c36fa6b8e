import { sortInReadingOrder } from '../../../src/domain/questions/sortInReadingOrder';
import { readSampleContent } from '../../support/createTestItem';
import { buildPrintedPage } from '../../support/printedPage';

/** Returns the reading order as indexes of the fields, which are numbered row by row. */
function sortFieldIndexes(...rows: string[]) {
  const { answerFields, textBlocks } = buildPrintedPage(rows);
  return sortInReadingOrder([...answerFields].reverse(), textBlocks).map((field) =>
    answerFields.indexOf(field),
  );
}

test('orders blanks down the left column and then the right', () => {
  expect(
    sortFieldIndexes('1. 2 + 2 = ____     3. 4 + 4 = ____', '2. 3 + 3 = ____     4. 5 + 5 = ____'),
  ).toEqual([0, 2, 1, 3]);
});

test('orders the cells of a table without row headings row by row', () => {
  expect(
    sortFieldIndexes(
      'Total      Height',
      'mass       above',
      '[         ][         ]',
      '[         ][         ]',
    ),
  ).toEqual([0, 1, 2, 3]);
});

test('orders side-by-side rules from left to right when the text above them is uneven', () => {
  expect(sortFieldIndexes('42        10        58', '25', '______    ______    ______')).toEqual([0, 1, 2]);
});

test('orders blanks by position on a page without text', () => {
  expect(sortFieldIndexes('_____     _____', '_____')).toEqual([0, 1, 2]);
});

test.each(['water-cycle', 'times-tables', 'lighthouse', 'spanish-nouns', 'plant-quiz'] as const)(
  'restores the order of the fields of %s',
  (sampleName) => {
    const { answerFields, textBlocks } = readSampleContent(sampleName);

    expect(sortInReadingOrder([...answerFields].reverse(), textBlocks)).toEqual(answerFields);
  },
);
