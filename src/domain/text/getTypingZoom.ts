/** Text below this size on screen, in points, is magnified while it is typed. */
const MIN_LEGIBLE_FONT_SIZE = 13;

/** The size on screen, in points, of magnified text. It is above body size for readers with dyslexia. */
const MAGNIFIED_FONT_SIZE = 18;

/** Returns `zoom` if text of `fontSizePixels` is legible at it, or else a zoom that magnifies the text. */
export function getTypingZoom(fontSizePixels: number, zoom: number): number {
  return fontSizePixels * zoom < MIN_LEGIBLE_FONT_SIZE ? MAGNIFIED_FONT_SIZE / fontSizePixels : zoom;
}
