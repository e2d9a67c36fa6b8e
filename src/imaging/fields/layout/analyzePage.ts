import { clampValue } from '../../../domain/geometry/clampValue';
import type { ImageRect } from '../../../domain/geometry/types';
import type { RecognizedWord } from '../../../domain/recognition/types';
import type { PixelImage } from '../../pixelImage';
import { averageBlocks, convertToGray, type GrayImage } from '../../raster/grayImage';
import { buildInkMask } from '../ink/buildInkMask';
import { type Background, estimateBackground } from '../ink/estimateBackground';
import { findComponents, type PixelComponent } from '../ink/findComponents';
import { findShapes, type InkShapes } from '../ink/findShapes';
import { isCoreInk } from '../ink/inkMask';
import { filterRunPixels, findInkRuns } from '../ink/pixelRuns';
import { deskewMask, deskewRect, estimateSkewSlope } from '../ink/skew';
import { estimateTextHeight } from './estimateTextHeight';
import { findTextSpans, selectGlyphs, type TextSpan } from './findTextSpans';

/** Larger images are reduced by a whole factor. A printed dot is still two pixels wide after that. */
const MAX_ANALYSIS_EDGE_PIXELS = 2700;
/** A page of dense text has fewer runs of ink. More come from a halftone, which a further reduction averages out. */
const MAX_INK_RUN_COUNT = 250_000;

/** What the detectors know about a page. Positions are pixels of `mask`, which is reduced and deskewed. */
export interface PageLayout extends InkShapes {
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

/** Finds the ink of `image` at the first reduction, from `reductionFactor` up, that yields few enough runs. */
function extractInk(
  image: GrayImage,
  reductionFactor: number,
): Pick<PageLayout, 'mask' | 'inkRuns' | 'background' | 'reductionFactor'> {
  const reducedImage = averageBlocks(image, reductionFactor);
  const background = estimateBackground(reducedImage);
  const mask = buildInkMask(reducedImage, background);
  const inkRuns = findInkRuns(mask);
  if (inkRuns.length > MAX_INK_RUN_COUNT) return extractInk(image, reductionFactor + 1);
  return { mask, inkRuns, background, reductionFactor };
}

export function analyzePage(image: PixelImage, words: RecognizedWord[]): PageLayout {
  const minReductionFactor = Math.ceil(Math.max(image.width, image.height) / MAX_ANALYSIS_EDGE_PIXELS);
  const skewedInk = extractInk(convertToGray(image), minReductionFactor);
  const { mask: skewedMask, inkRuns: skewedRuns, background, reductionFactor } = skewedInk;
  const skewSlope = estimateSkewSlope(skewedMask, skewedRuns);
  const mask = deskewMask(skewedMask, skewedRuns, skewSlope);
  const inkRuns = mask === skewedMask ? skewedRuns : findInkRuns(mask);
  const coreRuns = filterRunPixels(inkRuns, mask, isCoreInk);
  const marks = findComponents(coreRuns, 8);
  const textHeight = estimateTextHeight(marks, mask);
  const glyphs = selectGlyphs(marks, textHeight);
  return {
    ...findShapes(mask, inkRuns, textHeight),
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
