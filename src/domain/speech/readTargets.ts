import type { TextBlock } from '../content/types';
import { clampValue } from '../geometry/clampValue';
import {
  expandRect,
  findNearestRect,
  getBoundingRect,
  getDistanceToRect,
  getVerticalOverlap,
} from '../geometry/rects';
import type { ImagePoint, ImageRect } from '../geometry/types';
import { formatTokens } from '../questions/formatTokens';
import { getParagraphs, getParagraphWords, type Paragraph } from '../recognition/paragraphs';
import { buildParagraphTokens, type RecognizedContent } from './buildParagraphTokens';
import { BLANK_TEXT, type SpeechSelection, type TextToken } from './types';

/** In points. */
const OUTLINE_PADDING = { min: 1, max: 5 };
const BUTTON_DIAMETER = { min: 11, max: 28 };
const BUTTON_GAP = 3;
/** In word heights. A tap in the space between two words goes to the nearer one. */
const WORD_TAP_TOLERANCE = 0.35;

/** A paragraph as Read mode shows it. */
export interface ReadTarget {
  paragraph: Paragraph;
  /** The paragraph on one line, for a screen reader. */
  label: string;
  /** The words that can be spoken alone, which excludes the recogniser's reports of blanks. */
  words: TextBlock[];
  /** Surrounds the text and its blanks. */
  outline: ImageRect;
  /** The square of the round margin button, or null when the margin is too narrow for one. */
  button: ImageRect | null;
}

function findSpokenWords(paragraph: Paragraph, tokens: TextToken[]): TextBlock[] {
  const wordIds = new Set(tokens.filter(({ text }) => text !== BLANK_TEXT).flatMap((token) => token.wordIds));
  return getParagraphWords(paragraph).filter(({ id }) => wordIds.has(id));
}

/** Returns the smallest `measure` of a rectangle and the next one, among those that are stacked. */
function findMinSpacing(rects: ImageRect[], measure: (upper: ImageRect, lower: ImageRect) => number): number {
  const spacings = rects
    .slice(1)
    .map((rect, index) =>
      getVerticalOverlap(rects[index], rect) <= 0 && rect.y > rects[index].y
        ? measure(rects[index], rect)
        : Infinity,
    );
  return Math.min(...spacings);
}

function layoutButton(
  firstLine: ImageRect,
  outline: ImageRect,
  outlines: ImageRect[],
  maxDiameter: number,
  pixelsPerPoint: number,
): ImageRect | null {
  const gap = BUTTON_GAP * pixelsPerPoint;
  const leftNeighbors = outlines.filter(
    (other) => other.x < outline.x && getVerticalOverlap(other, firstLine) > firstLine.h / 3,
  );
  const freeWidth = outline.x - Math.max(0, ...leftNeighbors.map(({ x, w }) => x + w));
  const diameter = Math.min(maxDiameter, freeWidth - gap);
  if (diameter < BUTTON_DIAMETER.min * pixelsPerPoint) {
    return null;
  }
  return {
    x: outline.x - gap - diameter,
    y: firstLine.y + (firstLine.h - diameter) / 2,
    w: diameter,
    h: diameter,
  };
}

/** Padding and buttons have one size for the page: the largest that keeps its closest paragraphs apart. */
export function buildReadTargets(content: RecognizedContent, pixelsPerPoint: number): ReadTarget[] {
  const paragraphs = getParagraphs(content.textBlocks);
  const paragraphTokens = paragraphs.map((paragraph) => buildParagraphTokens(paragraph, content));
  const bounds = paragraphs.map((paragraph, index) => {
    const blanks = paragraphTokens[index].flatMap(({ field }) =>
      field && field.kind !== 'box' ? [field] : [],
    );
    return { ...getBoundingRect([paragraph, ...blanks]), y: paragraph.y, h: paragraph.h };
  });

  function clampPoints(pixels: number, { min, max }: { min: number; max: number }): number {
    return clampValue(pixels, min * pixelsPerPoint, max * pixelsPerPoint);
  }

  const padding = clampPoints(
    findMinSpacing(bounds, (upper, lower) => -getVerticalOverlap(upper, lower)) / 2,
    OUTLINE_PADDING,
  );
  const diameter = clampPoints(
    findMinSpacing(bounds, (upper, lower) => lower.y - upper.y) - pixelsPerPoint,
    BUTTON_DIAMETER,
  );
  const outlines = bounds.map((rect) => expandRect(rect, padding));
  return paragraphs.map((paragraph, index) => ({
    paragraph,
    label: formatTokens(paragraphTokens[index]),
    words: findSpokenWords(paragraph, paragraphTokens[index]),
    outline: outlines[index],
    button: layoutButton(paragraph.lines[0].words[0], outlines[index], outlines, diameter, pixelsPerPoint),
  }));
}

/** Returns the paragraph whose outline or button is nearest to `point`, within `maxDistance` image pixels. */
export function findParagraphAt(
  targets: ReadTarget[],
  point: ImagePoint,
  maxDistance: number,
): SpeechSelection | null {
  const areas = targets.flatMap(({ paragraph, outline, button }) =>
    (button ? [outline, button] : [outline]).map((rect) => ({ ...rect, paragraphId: paragraph.id })),
  );
  const area = findNearestRect(areas, point, maxDistance);
  return area ? { paragraphId: area.paragraphId } : null;
}

export function findWordAt(targets: ReadTarget[], point: ImagePoint): SpeechSelection | null {
  if (targets.some(({ button }) => button && getDistanceToRect(point, button) === 0)) {
    return null;
  }
  const words = targets.flatMap(({ paragraph, words: paragraphWords }) =>
    paragraphWords.map((word) => ({ ...word, paragraphId: paragraph.id })),
  );
  const word = findNearestRect(words, point, Infinity);
  return word && getDistanceToRect(point, word) <= WORD_TAP_TOLERANCE * word.h
    ? { paragraphId: word.paragraphId, wordId: word.id }
    : null;
}
