import { EMPTY_CONTENT } from '../../../src/domain/content/types';
import { buildSearchText } from '../../../src/domain/search/buildSearchText';

test.each([
  ['Heat causes evap-\noration\nevery day', 'Heat causes evaporation every day'],
  ['A well-\nknown fact', 'A well-known fact'],
])('the paragraph %j is searched as %j', (text, expectedText) => {
  expect(buildSearchText({ ...EMPTY_CONTENT, textBlocks: [{ kind: 'paragraph', text }] })).toBe(expectedText);
});
