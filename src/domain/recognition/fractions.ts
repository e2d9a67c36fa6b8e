import { getHorizontalOverlap, getVerticalOverlap } from '../geometry/rects';
import type { RecognizedWord } from './types';

const WHOLE_NUMBER = /^\d[\d ]*$/;
/** In digit heights: the space that a fraction bar takes. */
const MAX_FRACTION_GAP = 1.5;

/** Returns whether two whole numbers are printed one directly above the other. */
export function areStackedNumbers(upper: RecognizedWord, lower: RecognizedWord): boolean {
  const gap = -getVerticalOverlap(upper, lower);
  return (
    upper.y < lower.y &&
    gap >= 0 &&
    gap <= MAX_FRACTION_GAP * upper.h &&
    getHorizontalOverlap(upper, lower) > 0 &&
    WHOLE_NUMBER.test(upper.text) &&
    WHOLE_NUMBER.test(lower.text)
  );
}
