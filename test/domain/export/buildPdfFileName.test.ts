import fc from 'fast-check';

import { buildPdfFileName } from '../../../src/domain/export/buildPdfFileName';

test.each([
  ['The Water Cycle', 'The Water Cycle.pdf'],
  ['Fractions: 1/2 and 3/4', 'Fractions - 1-2 and 3-4.pdf'],
  ['Frogs 🐸', 'Frogs 🐸.pdf'],
  ['¿Qué hora es?', '¿Qué hora es.pdf'],
  ['../notes', 'notes.pdf'],
  ['Unit [2] "review"', 'Unit 2 review.pdf'],
  ['???', 'Worksheet.pdf'],
])('names the title %s as %s', (title, expectedFileName) => {
  expect(buildPdfFileName(title)).toBe(expectedFileName);
});

const anyTitle = fc.string({
  unit: fc.oneof(fc.string({ unit: 'binary', maxLength: 2 }), fc.string({ maxLength: 2 })),
  maxLength: 200,
  size: 'max',
});

test('never returns a hidden file or a reserved character', () => {
  fc.assert(
    fc.property(anyTitle, (title) => {
      expect(buildPdfFileName(title)).not.toMatch(/^\.|[/\\:*?"<>|\p{Cc}\p{Cs}]/u);
    }),
  );
});

test('never exceeds 255 bytes', () => {
  fc.assert(
    fc.property(anyTitle, (title) => {
      expect(Buffer.byteLength(buildPdfFileName(title))).toBeLessThanOrEqual(255);
    }),
  );
});
