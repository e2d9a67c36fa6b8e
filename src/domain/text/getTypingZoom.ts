/** Text below this size on screen, in points, is magnified while it is typed. */
const MIN_LEGIBLE_FONT_SIZE = 13;

/** The size on screen, in points, of magnified text. It is above body size for readers with dyslexia. */
const MAGNIFIED_FONT_SIZE = 18;

/** Down to this size on screen, seeing whole lines helps more than magnifying them further. */
const MIN_WHOLE_LINE_FONT_SIZE = 12;

/**
 * Returns `zoom` if text of `fontSizePixels` is legible at it, or else a zoom that magnifies the text.
 * `wholeLineZoom` is the largest zoom at which the full width of the text box is in view.
 */
export function getTypingZoom(fontSizePixels: number, zoom: number, wholeLineZoom: number): number {
  if (fontSizePixels * zoom >= MIN_LEGIBLE_FONT_SIZE) {
    return zoom;
  }
  const magnifiedZoom = MAGNIFIED_FONT_SIZE / fontSizePixels;
  const canShowWholeLine = fontSizePixels * wholeLineZoom >= MIN_WHOLE_LINE_FONT_SIZE;
  return canShowWholeLine ? Math.min(magnifiedZoom, wholeLineZoom) : magnifiedZoom;
}
