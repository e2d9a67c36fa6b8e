import { clampValue } from '../../../domain/geometry/clampValue';
import type { ImageRect } from '../../../domain/geometry/types';
import type { RecognizedWord } from '../../../domain/recognition/types';
import type { PixelImage } from '../../pixelImage';
import { buildInkMask } from '../ink/buildInkMask';
import { type Background, estimateBackground } from '../ink/estimateBackground';
import { findComponents, type PixelComponent } from '../ink/findComponents';
import { averageBlocks, convertToGray } from '../ink/grayImage';
import { type InkMask, isCoreInk } from '../ink/inkMask';
import { filterRunPixels, findInkRuns, type PixelRun } from '../ink/pixelRuns';
import { deskewMask, deskewRect, estimateSkewSlope } from '../ink/skew';
import { estimateTextHeight } from './estimateTextHeight';
import { findTextSpans, selectGlyphs, type TextSpan } from './findTextSpans';

/** Larger images are reduced by a whole factor. A printed dot is still two pixels wide after that. */
const MAX_ANALYSIS_EDGE_PIXELS = 2700;

/** What the detectors know about a page. Positions are pixels of `mask`, which is reduced and deskewed. */
export interface PageLayout {
  mask: InkMask;
  /** The runs of faint and core ink. */
  inkRuns: PixelRun[];
  /** Connected ink of any level: frames, tables and pictures, each in one piece. */
  shapes: PixelComponent[];
  /** Connected core ink: single glyphs and dots. */
  marks: PixelComponent[];
  glyphs: ImageRect[];
  textSpans: TextSpan[];
  words: RecognizedWord[];
  /** The height of a capital letter of the body text. The detectors' lengths are multiples of it. */
  textHeight: number;
  /** Not deskewed. */
  background: Background;
  reductionFactor: number;
  skewSlope: number;
}

function scaleRect({ x, y, w, h }: ImageRect, factor: number): ImageRect {
  return { x: x * factor, y: y * factor, w: w * factor, h: h * factor };
}

export function analyzePage(image: PixelImage, words: RecognizedWord[]): PageLayout {
  const reductionFactor = Math.ceil(Math.max(image.width, image.height) / MAX_ANALYSIS_EDGE_PIXELS);
  const grayImage = averageBlocks(convertToGray(image), reductionFactor);
  const background = estimateBackground(grayImage);
  const skewedMask = buildInkMask(grayImage, background);
  const skewedRuns = findInkRuns(skewedMask);
  const skewSlope = estimateSkewSlope(skewedMask, skewedRuns);
  const mask = deskewMask(skewedMask, skewedRuns, skewSlope);
  const inkRuns = mask === skewedMask ? skewedRuns : findInkRuns(mask);
  const coreRuns = filterRunPixels(inkRuns, mask, isCoreInk);
  const marks = findComponents(coreRuns, 8);
  const textHeight = estimateTextHeight(marks, mask);
  const glyphs = selectGlyphs(marks, textHeight);
  return {
    mask,
    inkRuns,
    shapes: findComponents(inkRuns, 8),
    marks,
    glyphs,
    textSpans: findTextSpans(glyphs, textHeight),
    words: words.map((word) => ({
      text: word.text,
      ...deskewRect(scaleRect(word, 1 / reductionFactor), mask, skewSlope),
    })),
    textHeight,
    background,
    reductionFactor,
    skewSlope,
  };
}

/** Converts `rect` from the positions of `page` to those of the image that it was analysed from. */
export function convertToImageRect(rect: ImageRect, page: PageLayout): ImageRect {
  const { mask, skewSlope, reductionFactor } = page;
  const { x, y, w, h } = deskewRect(rect, mask, -skewSlope);
  const position = { x: clampValue(x, 0, mask.width - w), y: clampValue(y, 0, mask.height - h) };
  return scaleRect({ ...position, w, h }, reductionFactor);
}
