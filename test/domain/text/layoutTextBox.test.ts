import fc from 'fast-check';
import { countGraphemes } from 'unicode-segmenter/grapheme';

import type { TextBox } from '../../../src/domain/content/types';
import { layoutTextBox } from '../../../src/domain/text/layoutTextBox';
import { buildTextBox, LETTER_PAGE } from '../../support/textFixtures';

const { pixelsPerPoint } = LETTER_PAGE;

function buildLayout(overrides: Partial<TextBox>) {
  return layoutTextBox(buildTextBox(overrides), pixelsPerPoint);
}

function wrapText(text: string, width = 300) {
  return buildLayout({ text, width }).lines.map((line) => line.text);
}

function removeWhitespace(text: string) {
  return text.replace(/[\s\u0085]/g, '');
}

const wordArbitrary = fc.oneof(
  fc.lorem(),
  fc.string({ unit: 'grapheme' }),
  fc.constantFrom('\n', '  ', '👩‍🔬', 'שלום', '水循环'),
);
const textBoxArbitrary = fc
  .record({
    text: fc.array(wordArbitrary, { maxLength: 12 }).map((words) => words.join(' ')),
    width: fc.integer({ min: 60, max: 1500 }),
    fontSize: fc.integer({ min: 10, max: 48 }),
  })
  .map(buildTextBox);

test('wraps between words', () => {
  expect(wrapText('The sun warms the lakes and seas', 320)).toEqual([
    'The sun warms',
    'the lakes and',
    'seas',
  ]);
});

test('height is line count times font size times 1.25, plus 2 pt of padding on each side', () => {
  expect(buildLayout({ text: 'a\nb\nc', fontSize: 20 }).height).toBe((3 * 20 * 1.25 + 4) * pixelsPerPoint);
});

test('an empty box is one line tall', () => {
  expect(buildLayout({ text: '' }).height).toBe(buildLayout({ text: 'a' }).height);
});

test('keeps blank lines, including a last one', () => {
  expect(wrapText('one\n\ntwo\n')).toEqual(['one', '', 'two', '']);
});

test('keeps leading and repeated spaces', () => {
  expect(wrapText('  a   b')).toEqual(['  a   b']);
});

test('trailing spaces do not start a line', () => {
  expect(wrapText(`word${' '.repeat(100)}`)).toEqual(['word']);
});

test('a word wider than the box starts a line and breaks between letters', () => {
  expect(wrapText('a photosynthesising', 200)).toEqual(['a', 'photosynt', 'hesising']);
});

test('breaks Chinese between characters, but not before a full stop', () => {
  expect(wrapText('水变成云。下雨', 180)).toEqual(['水变成', '云。下雨']);
});

test('never splits an emoji sequence or an accent from its letter', () => {
  expect(wrapText('👨‍👩‍👧W\u0301W\u0301', 60)).toEqual(['👨‍👩‍👧', 'W\u0301', 'W\u0301']);
});

test('aligns every line of a right-to-left paragraph with the right edge', () => {
  const { lines, padding } = buildLayout({ text: 'الشمس تسخن الماء water', x: 100, width: 300 });

  expect(lines.length).toBeGreaterThan(1);
  for (const line of lines) {
    expect(line.x + line.width).toBeCloseTo(400 - padding);
  }
});

test('each paragraph takes the direction of its first letter', () => {
  const { lines } = buildLayout({ text: '1. שלום\nhello שלום' });

  expect(lines.map((line) => line.isRightToLeft)).toEqual([true, false]);
});

test('spaces baselines by lineHeight when the box has one', () => {
  const { lines } = buildLayout({ text: 'a\nb', lineHeight: 75 });

  expect(lines[1].baselineY - lines[0].baselineY).toBe(75);
});

test('ignores a lineHeight at which lines would overlap', () => {
  expect(buildLayout({ fontSize: 48, lineHeight: 75 }).lineHeight).toBe(48 * 1.25 * pixelsPerPoint);
});

describe('for any text, width and size', () => {
  test('no character is lost or reordered', () => {
    fc.assert(
      fc.property(textBoxArbitrary, (textBox) => {
        const laidOutText = buildLayout(textBox)
          .lines.map((line) => line.text)
          .join('');
        expect(removeWhitespace(laidOutText)).toBe(removeWhitespace(textBox.text));
      }),
    );
  });

  test('only a single grapheme can be wider than the box', () => {
    fc.assert(
      fc.property(textBoxArbitrary, (textBox) => {
        const { lines, padding } = buildLayout(textBox);
        const overflowingLines = lines.filter((line) => line.width > textBox.width - 2 * padding + 0.01);
        expect(overflowingLines.filter((line) => countGraphemes(line.text) > 1)).toEqual([]);
      }),
    );
  });

  test('line breaks do not depend on the resolution or the position', () => {
    fc.assert(
      fc.property(textBoxArbitrary, fc.double({ min: 0.3, max: 4, noNaN: true }), (textBox, factor) => {
        const scaledTextBox = { ...textBox, x: 7, y: 900, width: textBox.width * factor };
        const scaledLines = layoutTextBox(scaledTextBox, pixelsPerPoint * factor).lines;
        expect(scaledLines.map((line) => line.text)).toEqual(
          buildLayout(textBox).lines.map((line) => line.text),
        );
      }),
    );
  });
});
