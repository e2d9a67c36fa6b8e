import { readFile } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import { LIGHT_PALETTE } from '../src/theme/palette';

const ASSET_DIRECTORY = path.join(__dirname, '..', 'assets');
const CANVAS_SIZE = 1024;

/** The mark's width as a fraction of the canvas. */
const ICON_MARK_SCALE = 0.8;
/** Android launchers show only the central circle, 66 of the layer's 108 dp, in every mask. */
const ADAPTIVE_MARK_SCALE = 0.54;
/** Android 12 masks the splash image with a circle. */
const SPLASH_MARK_SCALE = 0.7;

/** Colours of mark.svg that are transparent in the monochrome icon: the ruled lines and the eye. */
const CUTOUT_COLOR_PATTERN = /#(0063CF|0B2B55)/g;

function buildBackground(
  cornerRadius: number,
  topColor = '#1A7FF0',
  bottomColor = LIGHT_PALETTE.tint,
): string {
  return `
    <linearGradient id="background" x2="0" y2="1">
      <stop stop-color="${topColor}"/><stop offset="1" stop-color="${bottomColor}"/>
    </linearGradient>
    <rect width="100%" height="100%" rx="${cornerRadius}" fill="url(#background)"/>`;
}

function centerMark(markSvg: string, scale: number): string {
  const size = CANVAS_SIZE * scale;
  const offset = (CANVAS_SIZE - size) / 2;
  return markSvg.replace(
    /width="\d+" height="\d+"/,
    `x="${offset}" y="${offset}" width="${size}" height="${size}"`,
  );
}

/** Android tints the monochrome icon by its alpha channel, so shapes are separated by transparent gaps. */
function buildSilhouette(markSvg: string): string {
  const maskSvg = markSvg
    .replace(CUTOUT_COLOR_PATTERN, 'black')
    .replace(/#[0-9A-F]{6}/g, 'white')
    .replace(/id="(sheet|fold)"/g, 'stroke="black" stroke-width="16"');
  return `
    <mask id="silhouette">${centerMark(maskSvg, ADAPTIVE_MARK_SCALE)}</mask>
    <rect width="100%" height="100%" fill="white" mask="url(#silhouette)"/>`;
}

async function writePng(fileName: string, svgContent: string): Promise<void> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${CANVAS_SIZE}" height="${CANVAS_SIZE}">${svgContent}</svg>`;
  await sharp(Buffer.from(svg)).png({ compressionLevel: 9 }).toFile(path.join(ASSET_DIRECTORY, fileName));
}

async function main(): Promise<void> {
  const markSvg = await readFile(path.join(ASSET_DIRECTORY, 'mark.svg'), 'utf8');
  const iconMark = centerMark(markSvg, ICON_MARK_SCALE);
  const splashMark = centerMark(markSvg, SPLASH_MARK_SCALE);

  await writePng('icon.png', buildBackground(0) + iconMark);
  await writePng('adaptive-icon-foreground.png', centerMark(markSvg, ADAPTIVE_MARK_SCALE));
  await writePng('adaptive-icon-monochrome.png', buildSilhouette(markSvg));
  await writePng('splash-light.png', buildBackground(CANVAS_SIZE / 2) + splashMark);
  await writePng('splash-dark.png', buildBackground(CANVAS_SIZE / 2, '#14488A', '#0B2F60') + splashMark);
}

void main();
