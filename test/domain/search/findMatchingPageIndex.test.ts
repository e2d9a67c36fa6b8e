import { findMatchingPageIndex } from '../../../src/domain/search/findMatchingPageIndex';

test('returns the page with the most words of the query', () => {
  expect(findMatchingPageIndex(['Water', 'Clouds', 'Water vapour'], 'vapour water')).toBe(2);
});

test('returns the first page when only the title matches', () => {
  expect(findMatchingPageIndex(['Water', 'Clouds'], 'homework')).toBe(0);
});
