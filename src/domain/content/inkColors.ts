export const COLOR_KEYS = ['yellow', 'green', 'blue', 'red', 'black'] as const;
export type ColorKey = (typeof COLOR_KEYS)[number];

/** The same in both appearances and in the PDF. */
export const INK_COLORS: Record<ColorKey, string> = {
  yellow: '#FFD400',
  green: '#2EB82E',
  blue: '#1E6FFF',
  red: '#E53935',
  black: '#111111',
};
