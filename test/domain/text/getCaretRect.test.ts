import { getCaretRect } from '../../../src/domain/text/getCaretRect';
import { layoutTextBox } from '../../../src/domain/text/layoutTextBox';
import { buildTextBox, LETTER_PAGE } from '../../support/textFixtures';

const { pixelsPerPoint } = LETTER_PAGE;

test('a caret in the middle of a box is at the end of the text before it', () => {
  const textBox = buildTextBox({ text: 'sun\nrain\nsnow' });
  const { lines, lineHeight } = layoutTextBox(textBox, pixelsPerPoint);

  expect(getCaretRect(textBox, 8, pixelsPerPoint)).toMatchObject({
    x: lines[1].x + lines[1].width,
    y: textBox.y + lineHeight,
  });
});

test('a caret after right-to-left text is at its left end', () => {
  const textBox = buildTextBox({ text: 'שלום' });

  expect(getCaretRect(textBox, 4, pixelsPerPoint).x).toBe(layoutTextBox(textBox, pixelsPerPoint).lines[0].x);
});
