import { buildExcerpt } from '../../../src/domain/search/buildExcerpt';

test('returns the paragraph with the most words of the query', () => {
  const text = 'The sun warms water.\nWater turns into vapour.\nClouds form.';

  expect(buildExcerpt(text, 'water vapour')).toBe('Water turns into vapour.');
});

test('prefers a sentence to a heading with the same match', () => {
  expect(buildExcerpt('Water\nRoots take in water.', 'water')).toBe('Roots take in water.');
});

test('returns null when the text has no word of the query', () => {
  expect(buildExcerpt('Clouds form.', 'water')).toBeNull();
});

test('starts at a whole word shortly before a late match', () => {
  const text = 'Every evening the keeper climbed the narrow stairs to light the lamp.';

  expect(buildExcerpt(text, 'lamp')).toBe('…narrow stairs to light the lamp.');
});

test('shortens a long paragraph without spaces on both sides of the match', () => {
  const text = `${'あ'.repeat(500)}循環${'い'.repeat(500)}`;

  expect(buildExcerpt(text, '循環')).toMatch(/^…あ{1,30}循環い{1,250}…$/);
});
