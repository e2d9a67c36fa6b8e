import fc from 'fast-check';

import { buildSearchEntry, createSearchIndex } from '../../../src/domain/search/searchIndex';
import { buildLibraryItem } from '../../support/buildLibraryItem';

function buildEntry(title: string, text: string) {
  return buildSearchEntry(buildLibraryItem({ title }), [text]);
}

function isMatch(text: string, query: string) {
  return createSearchIndex([buildEntry('', text)]).findEntries(query).length === 1;
}

test.each([
  ['The Water Cycle', 'WATER'],
  ['El pretérito', 'preterito'],
  ['resume', 'résumé'],
  ['cafe\u0301', 'café'],
  ['Die Straße', 'strasse'],
  ['Le cœur', 'coeur'],
  ['İstanbul', 'istanbul'],
  ['ΚΌΣΜΟΣ', 'κοσ'],
  ["the keeper's lamp", 'keeper’s'],
  ['ﬁsh', 'fish'],
  ['水の循環について', '循環'],
])('finds "%s" with the query "%s"', (text, query) => {
  expect(isMatch(text, query)).toBe(true);
});

test.each(['(', '*', '\\', '.*', '[a-z]'])('matches "%s" literally', (query) => {
  const entries = [buildEntry('Plain', 'plain text'), buildEntry('Symbols', `before${query}after`)];

  expect(createSearchIndex(entries).findEntries(query)).toEqual([entries[1]]);
});

test('matches the words of a query in any order', () => {
  expect(isMatch('water turns into vapour', 'vapour water')).toBe(true);
});

test('requires every word of a query', () => {
  expect(isMatch('water turns into vapour', 'water ice')).toBe(false);
});

test('finds nothing for a blank query', () => {
  expect(isMatch('water vapour', '  ')).toBe(false);
});

test('lists title matches before text matches', () => {
  const entries = [buildEntry('Plants', 'Roots take in water'), buildEntry('Water', '')];

  expect(createSearchIndex(entries).findEntries('water')).toEqual([entries[1], entries[0]]);
});

test('returns the same result whatever queries came before', () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom('a', 'b', 'Á', ' '), maxLength: 5 });
  fc.assert(
    fc.property(fc.array(textArbitrary), fc.array(textArbitrary), (texts, queries) => {
      const entries = texts.map((text) => buildEntry('', text));
      const reusedIndex = createSearchIndex(entries);
      for (const query of queries) {
        expect(reusedIndex.findEntries(query)).toEqual(createSearchIndex(entries).findEntries(query));
      }
    }),
  );
});
