import escapeHtml from 'escape-html';

import type { Size } from '../geometry/types';
import { buildPageSvg, type PrintablePage } from './buildPageSvg';

interface DocumentOptions {
  title: string;
  paperSize: Size;
  fontBase64: string;
}

/**
 * Returns a document that prints `page` centred on one sheet of `paperSize` points.
 * The size of a CSS pixel differs by platform, so the SVG is sized by percentage; at 100%, rounding adds
 * a second sheet. The font and image are data URIs because iOS prints no local file.
 * The printer does not wait for fonts, so `font-display: swap` keeps the answers visible while it loads.
 */
export function buildPageHtml(
  page: PrintablePage,
  { title, paperSize, fontBase64 }: DocumentOptions,
): string {
  return `<!doctype html>
<meta charset="utf-8">
<title>${escapeHtml(title)}</title>
<style>
@page { margin: 0 }
@font-face { font-family: AnswerFont; font-display: swap; src: url(data:font/ttf;base64,${fontBase64}) }
body { margin: 0; -webkit-text-size-adjust: none }
body > svg { display: block; width: 99.5%; margin: 0 auto }
text { font-family: AnswerFont, sans-serif; font-variant-ligatures: none; text-rendering: geometricPrecision; white-space: pre }
path { fill: none; stroke-linecap: round; stroke-linejoin: round }
</style>
<svg viewBox="0 0 ${paperSize.width} ${paperSize.height}">${buildPageSvg(page)}</svg>`;
}
