import { buildTitleFromFileName } from '../../../src/domain/pdfImport/buildTitleFromFileName';

test.each([
  ['Fractions.pdf', 'Fractions'],
  ['Fractions.PDF', 'Fractions'],
  ['Fractions.pdf.pdf', 'Fractions'],
  ['Unit 4.2', 'Unit 4.2'],
  ['Water_cycle%20week  3.pdf', 'Water cycle week 3'],
  ['100% maths.pdf', '100% maths'],
  ['Re\u0301vision.pdf', 'Révision'],
])('builds a title from %s', (fileName, expectedTitle) => {
  expect(buildTitleFromFileName(fileName)).toBe(expectedTitle);
});

test('truncates a long name to 80 characters', () => {
  expect(buildTitleFromFileName(`${'a'.repeat(200)}.pdf`)).toHaveLength(80);
});

test.each(['', '.pdf', '__.pdf'])('builds no title from "%s"', (fileName) => {
  expect(buildTitleFromFileName(fileName)).toBeUndefined();
});
