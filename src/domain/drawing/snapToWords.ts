import type { TextBlock } from '../content/types';
import { getBoundingRect, getHorizontalOverlap, getPointBounds, getRectCenter } from '../geometry/rects';
import type { ImagePoint } from '../geometry/types';
import type { ImageSegment } from './strokeGeometry';

/** A word is included once the stroke spans this fraction of its width. */
const MIN_WORD_COVERAGE = 0.4;

/** The words must span this fraction of the stroke, or the user was marking something else. */
const MIN_STROKE_COVERAGE = 0.6;

/** The farthest that the stroke may be above or below the middle of the words, in text heights. */
const MAX_VERTICAL_DEVIATION = 0.9;

/** Words whose common bounds exceed this many text heights lie on a skewed line. */
const MAX_LEVEL_LINE_HEIGHT = 1.4;

/** The highlight is this many text heights thick. */
const HIGHLIGHT_THICKNESS = 1.25;

export interface WordHighlight {
  segment: ImageSegment;
  /** In image pixels. */
  thickness: number;
}

/** Returns, for each printed line, its words from left to right that lie in the x range of `points`. */
function findSpannedWords(points: readonly ImagePoint[], textBlocks: readonly TextBlock[]): TextBlock[][] {
  const strokeBounds = getPointBounds(points);
  const wordsByLineId = new Map<string | null, TextBlock[]>();
  for (const block of textBlocks) {
    if (block.kind === 'word' && getHorizontalOverlap(block, strokeBounds) > block.w * MIN_WORD_COVERAGE) {
      wordsByLineId.set(block.parentId, [...(wordsByLineId.get(block.parentId) ?? []), block]);
    }
  }
  return [...wordsByLineId.values()]
    .filter((words) => getBoundingRect(words).w >= strokeBounds.w * MIN_STROKE_COVERAGE)
    .map((words) => words.sort((first, second) => first.x - second.x));
}

function buildHighlight(words: TextBlock[]): WordHighlight {
  const bounds = getBoundingRect(words);
  const wordHeight = Math.max(...words.map((word) => word.h));
  const isSkewed = bounds.h > wordHeight * MAX_LEVEL_LINE_HEIGHT;
  const thickness = (isSkewed ? wordHeight : bounds.h) * HIGHLIGHT_THICKNESS;
  const [, startY] = getRectCenter(isSkewed ? words[0] : bounds);
  const [, endY] = getRectCenter(isSkewed ? words[words.length - 1] : bounds);
  // Round caps extend the segment by half the thickness; half of that is needed to cover the corners.
  const capInset = Math.min(thickness, bounds.w) / 4;
  return {
    segment: [
      [bounds.x + capInset, startY],
      [bounds.x + bounds.w - capInset, endY],
    ],
    thickness,
  };
}

/** Returns the largest vertical distance of `points` from the line through `highlight`, in text heights. */
function getVerticalDeviation(points: readonly ImagePoint[], { segment, thickness }: WordHighlight): number {
  const [[startX, startY], [endX, endY]] = segment;
  const slope = (endY - startY) / (endX - startX);
  const distances = points.map(([x, y]) => Math.abs(y - startY - slope * (x - startX)));
  return (Math.max(...distances) * HIGHLIGHT_THICKNESS) / thickness;
}

/** Returns the highlight of the words that `points` run along, or null when they follow no printed line. */
export function snapToWords(
  points: readonly ImagePoint[],
  textBlocks: readonly TextBlock[],
): WordHighlight | null {
  let nearestHighlight: WordHighlight | null = null;
  let nearestDeviation = MAX_VERTICAL_DEVIATION;
  for (const highlight of findSpannedWords(points, textBlocks).map(buildHighlight)) {
    const deviation = getVerticalDeviation(points, highlight);
    if (deviation < nearestDeviation) {
      nearestHighlight = highlight;
      nearestDeviation = deviation;
    }
  }
  return nearestHighlight;
}
