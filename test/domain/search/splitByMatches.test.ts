import fc from 'fast-check';

import { splitByMatches } from '../../../src/domain/search/splitByMatches';

test.each([
  ['Warm water rises', 'rises WARM', '[Warm] water [rises]'],
  ['El niño está aquí', 'esta', 'El niño [está] aquí'],
  ['cafe\u0301 noir', 'cafe', '[cafe\u0301] noir'],
  ['Große Straße hier', 'strasse', 'Große [Straße] hier'],
  ['🌧🌧 rain', 'rain', '🌧🌧 [rain]'],
  ['waterfall', 'water ate', '[water]fall'],
])('marks the original characters of "%s" that match "%s"', (text, query, expectedMarkup) => {
  const markup = splitByMatches(text, query).map((segment) =>
    segment.isMatch ? `[${segment.text}]` : segment.text,
  );

  expect(markup.join('')).toBe(expectedMarkup);
});

test('neither drops nor repeats a character', () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom('s', 'ß', 'é', 'e', '\u0301', ' ', '🌧') });
  fc.assert(
    fc.property(textArbitrary, textArbitrary, (text, query) => {
      const segmentTexts = splitByMatches(text, query).map((segment) => segment.text);

      expect(segmentTexts.join('')).toBe(text);
    }),
  );
});
