import type { RecognizedWord } from '../../../domain/recognition/types';
import type { ImageRect } from '../../../domain/geometry/types';
import type { PixelImage } from '../../pixelImage';
import { buildInkMask } from '../ink/buildInkMask';
import { estimateBackground } from '../ink/estimateBackground';
import { findComponents, type PixelComponent } from '../ink/findComponents';
import { averageBlocks, convertToGray, type GrayImage } from '../ink/grayImage';
import { CORE_INK, FAINT_INK, type InkMask } from '../ink/inkMask';
import { findInkRuns, type PixelRun } from '../ink/pixelRuns';
import { deskewMask, deskewRect, estimateSkewSlope } from '../ink/skew';
import { estimateTextHeight } from './estimateTextHeight';
import { findTextSpans, type TextSpan } from './findTextSpans';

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
  textSpans: TextSpan[];
  words: RecognizedWord[];
  /** The height of a capital letter of the body text. The detectors' lengths are multiples of it. */
  textHeight: number;
  /** The result of `estimateBackground`, which is not deskewed. */
  background: GrayImage;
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
  const skewSlope = estimateSkewSlope(skewedMask);
  const mask = deskewMask(skewedMask, skewSlope);
  const inkRuns = findInkRuns(mask, FAINT_INK);
  const marks = findComponents(findInkRuns(mask, CORE_INK), 8);
  const textHeight = estimateTextHeight(marks, mask);
  return {
    mask,
    inkRuns,
    shapes: findComponents(inkRuns, 8),
    marks,
    textSpans: findTextSpans(marks, textHeight),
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
  return scaleRect(deskewRect(rect, page.mask, -page.skewSlope), page.reductionFactor);
}
