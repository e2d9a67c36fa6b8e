import { convertSVGTextToPath, GlobalFonts } from '@napi-rs/canvas';
import sharp from 'sharp';

import type { AnswerField } from '../../../src/domain/content/types';
import type { RecognizedWord } from '../../../src/domain/recognition/types';
import { detectAnswerFields } from '../../../src/imaging/fields/detectAnswerFields';
import type { PixelImage } from '../../../src/imaging/pixelImage';

GlobalFonts.registerFromPath(require.resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'));

const PAGE_WIDTH = 640;
const PAGE_HEIGHT = 640;
const BODY_FONT_SIZE = 20;

/** Draws `text` as outlines, so that the pages do not depend on the fonts of the machine. */
export function drawText(text: string, x: number, baselineY: number, fontSize = BODY_FONT_SIZE): string {
  const element = `<text x="${x}" y="${baselineY}" font-family="Inter" font-size="${fontSize}">${text}</text>`;
  const svg = convertSVGTextToPath(
    `<svg width="${PAGE_WIDTH}" height="${PAGE_HEIGHT}">${element}</svg>`,
  ).toString();
  return `<g fill="black" stroke="none">${svg.slice(svg.indexOf('<svg'))}</g>`;
}

export function drawPath(pathData: string, attributes = ''): string {
  return `<path d="${pathData}" ${attributes}/>`;
}

export function drawRule(x: number, y: number, width: number, attributes = ''): string {
  return drawPath(`M${x} ${y}h${width}`, attributes);
}

export function drawBox(x: number, y: number, width: number, height: number, attributes = ''): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" ${attributes}/>`;
}

export function drawCircle(centerX: number, centerY: number, radius: number): string {
  return `<circle cx="${centerX}" cy="${centerY}" r="${radius}"/>`;
}

/** Renders SVG `elements` below a line of instructions, which sets the page's text size. */
export async function renderPage(
  elements: string[],
  { scale = 1, skewDegrees = 0 } = {},
): Promise<PixelImage> {
  const [width, height] = [PAGE_WIDTH * scale, PAGE_HEIGHT * scale];
  const transform = `scale(${scale}) rotate(${skewDegrees} ${PAGE_WIDTH / 2} ${PAGE_HEIGHT / 2})`;
  const svg = `<svg width="${width}" height="${height}">
    <rect width="100%" height="100%" fill="white"/>
    <g transform="${transform}" fill="none" stroke="black" stroke-width="2">
      ${drawText('Read the page, then think about each question.', 40, 100)}${elements.join('')}
    </g>
  </svg>`;
  return { data: new Uint8ClampedArray(await sharp(Buffer.from(svg)).raw().toBuffer()), width, height };
}

export async function detectDrawnFields(
  elements: string[],
  words: RecognizedWord[] = [],
): Promise<AnswerField[]> {
  return detectAnswerFields(await renderPage(elements), words);
}

export function getKinds(fields: AnswerField[]): string[] {
  return fields.map((field) => field.kind);
}
