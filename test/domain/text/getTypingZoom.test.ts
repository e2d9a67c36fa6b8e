import { getTypingZoom } from '../../../src/domain/text/getTypingZoom';

const FONT_SIZE_PIXELS = 40;

test('legible text keeps the zoom', () => {
  expect(getTypingZoom(FONT_SIZE_PIXELS, 0.5, 2)).toBe(0.5);
});

test('small text in a narrow box is magnified to 18 pt', () => {
  expect(getTypingZoom(FONT_SIZE_PIXELS, 0.25, 2) * FONT_SIZE_PIXELS).toBe(18);
});

test('a wide box is magnified only while its whole line stays in view', () => {
  expect(getTypingZoom(FONT_SIZE_PIXELS, 0.3, 0.35)).toBe(0.35);
});

test('a box whose whole line would be illegible is magnified to 18 pt', () => {
  expect(getTypingZoom(FONT_SIZE_PIXELS, 0.2, 0.22) * FONT_SIZE_PIXELS).toBe(18);
});
