import {
  DARK_PALETTE,
  FIXED_WHITE,
  FOLDER_COLORS,
  getElevatedPalette,
  LIGHT_PALETTE,
} from '../../src/theme/palette';
import { TONE_COLORS } from '../../src/theme/tones';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;
const TEXT_TOKENS = [
  'primaryLabel',
  'secondaryLabel',
  'tint',
  'errorLabel',
  'successLabel',
  'warningLabel',
] as const;
const BACKGROUND_TOKENS = [
  'screenBackground',
  'surface',
  'surfaceSelected',
  'surfaceTinted',
  'canvasBackground',
] as const;

/** Relative luminance as WCAG 2 defines it. */
function computeLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(firstColor: string, secondColor: string) {
  const luminances = [computeLuminance(firstColor), computeLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', LIGHT_PALETTE],
  ['dark', DARK_PALETTE],
  ['elevated dark', getElevatedPalette(DARK_PALETTE)],
])('the %s palette', (_, palette) => {
  test.each(TEXT_TOKENS)('gives %s AA contrast on every background', (textToken) => {
    const failingTokens = BACKGROUND_TOKENS.filter(
      (token) => computeContrast(palette[textToken], palette[token]) < MIN_TEXT_CONTRAST,
    );

    expect(failingTokens).toEqual([]);
  });

  test.each(Object.entries(TONE_COLORS))(
    'gives a badge of tone %s AA contrast',
    (_tone, { foreground, background }) => {
      expect(computeContrast(palette[foreground], palette[background])).toBeGreaterThanOrEqual(
        MIN_TEXT_CONTRAST,
      );
    },
  );

  test.each(['tint', 'errorLabel'] as const)('gives a button filled with %s AA contrast', (token) => {
    expect(computeContrast(palette.filledButtonLabel, palette[token])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  test('gives control outlines 3:1 contrast on a card', () => {
    expect(computeContrast(palette.controlOutline, palette.surface)).toBeGreaterThanOrEqual(
      MIN_CONTROL_CONTRAST,
    );
  });
});

test.each(Object.entries(FOLDER_COLORS))(
  'a white icon has AA contrast on the %s folder color',
  (_, color) => {
    expect(computeContrast(FIXED_WHITE, color)).toBeGreaterThanOrEqual(MIN_CONTROL_CONTRAST);
  },
);
