import { computeMedian } from '../../geometry/computeMedian';
import { getRectCenter } from '../../geometry/rects';
import type { ImageRect } from '../../geometry/types';
import type { RecognizedLine } from '../types';

/** In text heights. Between closer words, ascenders and descenders outweigh the skew. */
const MIN_WORD_DISTANCE = 8;

/** Returns the median slope between the distant words of each line; 0 for a page without long lines. */
export function estimateSlope(lines: RecognizedLine[], textHeight: number): number {
  const slopes = lines.flatMap((line) => {
    const centers = line.words.map(getRectCenter);
    return centers.flatMap(([leftX, leftY]) =>
      centers
        .filter(([rightX]) => rightX - leftX >= MIN_WORD_DISTANCE * textHeight)
        .map(([rightX, rightY]) => (rightY - leftY) / (rightX - leftX)),
    );
  });
  return computeMedian(slopes);
}

/** Rotates the centre of `rect` about the origin by the small angle that makes `slope` horizontal. */
export function removeSkew(rect: ImageRect, slope: number): ImageRect {
  const [centerX, centerY] = getRectCenter(rect);
  return { x: rect.x + slope * centerY, y: rect.y - slope * centerX, w: rect.w, h: rect.h };
}
