import { buildRecognizedBlocks } from '../../../src/domain/pdfImport/buildRecognizedBlocks';
import type { PdfTextRun } from '../../../src/domain/pdfImport/types';
import { buildTextRun } from './buildTextRun';

const PAGE_SIZE = { width: 1000, height: 1000 };

function buildWords(...textRuns: PdfTextRun[]) {
  return buildRecognizedBlocks(textRuns, PAGE_SIZE).flatMap((block) =>
    block.lines.flatMap((line) => line.words),
  );
}

function buildBlockTexts(...textRuns: PdfTextRun[]) {
  return buildRecognizedBlocks(textRuns, PAGE_SIZE).map((block) => block.text);
}

test('positions each word by the widths of its glyphs', () => {
  const glyphWidths = new Map([
    ['i', 200],
    ['m', 800],
    [' ', 500],
  ]);

  expect(buildWords(buildTextRun('ii mm', { width: 50, glyphWidths }))).toMatchObject([
    { text: 'ii', x: 100, w: 8 },
    { text: 'mm', x: 118, w: 32 },
  ]);
});

test('puts the first word of right-to-left text on the right', () => {
  expect(buildWords(buildTextRun('אב גדה', { isRightToLeft: true }))).toMatchObject([
    { text: 'אב', x: expect.closeTo(138.6, 1) },
    { text: 'גדה', x: expect.closeTo(100) },
  ]);
});

test('joins a word that a change of font divides', () => {
  expect(buildWords(buildTextRun('un'), buildTextRun('happy', { x: 120 }))).toMatchObject([
    { text: 'unhappy', x: 100, w: 70 },
  ]);
});

test('separates words that are positioned without a space character', () => {
  expect(buildBlockTexts(buildTextRun('the'), buildTextRun('sun', { x: 136 }))).toEqual(['the sun']);
});

test('groups consecutive lines into a block', () => {
  expect(buildBlockTexts(buildTextRun('The sun'), buildTextRun('is hot', { baselineY: 126 }))).toEqual([
    'The sun\nis hot',
  ]);
});

test.each([
  ['after a blank line', { baselineY: 152 }],
  ['in another column', { x: 500 }],
  ['at a smaller font size', { baselineY: 118, fontSize: 12 }],
])('starts a block %s', (_description, position) => {
  expect(buildBlockTexts(buildTextRun('First'), buildTextRun('Second', position))).toEqual([
    'First',
    'Second',
  ]);
});

test('omits text outside the crop box', () => {
  expect(buildBlockTexts(buildTextRun('Shown'), buildTextRun('Trimmed', { baselineY: 1100 }))).toEqual([
    'Shown',
  ]);
});

test('omits text that runs up the margin', () => {
  expect(buildBlockTexts(buildTextRun('Copyright', { isUpright: false }))).toEqual([]);
});
