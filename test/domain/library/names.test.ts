import fc from 'fast-check';

import {
  buildDefaultTitle,
  buildUniqueName,
  hasDefaultTitle,
  parseName,
} from '../../../src/domain/library/names';

test('trims a name and collapses its white space', () => {
  expect(parseName('  Year 4\n  Math ', 60)).toBe('Year 4 Math');
});

test.each(['', '   ', '\n\t', '\u200B'])('rejects the blank name %j', (text) => {
  expect(() => parseName(text, 60)).toThrow('name must not be blank');
});

test('does not split an emoji when it truncates', () => {
  expect(parseName('abc😀', 4)).toBe('abc');
});

test('takes the first free suffix, ignoring case', () => {
  expect(buildUniqueName('Math', ['math', 'MATH (2)', 'Math (4)'], 60)).toBe('Math (3)');
});

test('keeps any number of duplicates distinct and within the maximum length', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[a-zA-Z]{1,60}$/, { size: 'max' }), fc.nat(15), (name, count) => {
      const names = [name];
      while (names.length <= count) {
        names.push(buildUniqueName(name, names, 60));
      }
      expect(new Set(names).size).toBe(names.length);
      expect(Math.max(...names.map(({ length }) => length))).toBeLessThanOrEqual(60);
    }),
  );
});

test('builds the default title from the local date', () => {
  expect(buildDefaultTitle(new Date(2027, 0, 9).getTime())).toBe('Worksheet 9 Jan 2027');
});

test.each([
  ['Worksheet 9 Jan 2027', true],
  ['Worksheet 9 Jan 2027 (2)', true],
  ['Worksheet 4', false],
])('hasDefaultTitle of %s is %s', (title, expected) => {
  expect(hasDefaultTitle({ title })).toBe(expected);
});
