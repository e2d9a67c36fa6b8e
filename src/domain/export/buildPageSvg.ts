import escapeHtml from 'escape-html';

import { buildTickPath } from '../answers/buildTickPath';
import { INK_COLORS } from '../content/inkColors';
import type { TextBlock, TextBox, WorksheetContent } from '../content/types';
import { buildStrokePath } from '../drawing/buildStrokePath';
import { getStrokeStyle } from '../drawing/getStrokeStyle';
import type { PageMetrics } from '../geometry/pageMetrics';
import { getParagraphs } from '../recognition/paragraphs';
import { layoutTextBox } from '../text/layoutTextBox';

/** Distance from the top of a recognised line to its baseline, as a fraction of its height. */
const BASELINE_FRACTION = 0.8;

export interface PrintablePage {
  metrics: PageMetrics;
  /** Null when the image file is missing; the recognised text then shows instead. */
  jpegBase64: string | null;
  content: WorksheetContent;
}

interface PathStyle {
  path: string;
  color: string;
  width: number;
  opacity?: number;
}

function buildPathElement({ path, color, width, opacity = 1 }: PathStyle): string {
  return `<path d="${path}" stroke="${color}" stroke-width="${width}" stroke-opacity="${opacity}"/>`;
}

/** The words share one baseline and size, so that a PDF reader extracts them as one line. */
function buildRecognizedLineElements(line: TextBlock, words: TextBlock[]): string[] {
  const baselineY = line.y + line.h * BASELINE_FRACTION;
  return words.map(
    (word) =>
      `<text x="${word.x}" y="${baselineY}" font-size="${line.h}" textLength="${word.w}" ` +
      `lengthAdjust="spacingAndGlyphs">${escapeHtml(word.text)} </text>`,
  );
}

function buildTextBoxElements(textBox: TextBox, pixelsPerPoint: number): string[] {
  const { fontSizePixels, lines } = layoutTextBox(textBox, pixelsPerPoint);
  return lines.map((line) => {
    const start = line.isRightToLeft ? `x="${line.x + line.width}" direction="rtl"` : `x="${line.x}"`;
    return (
      `<text ${start} y="${line.baselineY}" font-size="${fontSizePixels}" ` +
      `fill="${INK_COLORS[textBox.color]}">${escapeHtml(line.text)}</text>`
    );
  });
}

/**
 * Returns the page as an SVG element in image pixels. The recognised text lies under the image, where it
 * is invisible but searchable; a print engine may omit text that is merely transparent.
 */
export function buildPageSvg({ metrics, jpegBase64, content }: PrintablePage): string {
  const { width, height, pixelsPerPoint } = metrics;
  const size = `width="${width}" height="${height}"`;
  const recognizedLines = getParagraphs(content.textBlocks).flatMap((paragraph) => paragraph.lines);
  const checkedFields = content.answerFields.filter((field) => field.isChecked);
  return [
    `<svg viewBox="0 0 ${width} ${height}">`,
    `<clipPath id="page"><rect ${size}/></clipPath><g clip-path="url(#page)">`,
    ...recognizedLines.flatMap((line) => buildRecognizedLineElements(line, line.words)),
    jpegBase64 === null ? '' : `<image ${size} href="data:image/jpeg;base64,${jpegBase64}"/>`,
    ...content.textBoxes.flatMap((textBox) => buildTextBoxElements(textBox, pixelsPerPoint)),
    ...checkedFields.map((field) => buildPathElement(buildTickPath(field))),
    ...content.strokes.map((stroke) =>
      buildPathElement({ path: buildStrokePath(stroke.points), ...getStrokeStyle(stroke, pixelsPerPoint) }),
    ),
    '</g></svg>',
  ].join('');
}
