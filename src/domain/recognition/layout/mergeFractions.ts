import { getHorizontalOverlap, getRectCenter } from '../../geometry/rects';
import { areStackedNumbers } from '../fractions';
import { mergeTextRuns, type TextRun } from './textRuns';

/** In text heights: the distance from a fraction to the operator or words beside it. */
const MAX_NEIGHBOR_GAP = 2;

/**
 * Replaces each numerator and denominator with one run at the height of their fraction bar. Text at that
 * height tells a fraction from two rows of a table.
 */
export function mergeFractions(runs: TextRun[], textHeight: number): TextRun[] {
  const mergedRuns = new Set(runs);
  for (const numerator of runs) {
    const denominator = runs.find((run) => areStackedNumbers(numerator, run));
    if (!denominator || !mergedRuns.has(numerator) || !mergedRuns.has(denominator)) {
      continue;
    }
    const barY = (numerator.y + numerator.h + denominator.y) / 2;
    const fraction = { ...mergeTextRuns([numerator, denominator]), y: barY - textHeight / 2, h: textHeight };
    const hasNeighbor = runs.some(
      (run) =>
        Math.abs(getRectCenter(run)[1] - barY) < textHeight / 3 &&
        -getHorizontalOverlap(run, fraction) <= MAX_NEIGHBOR_GAP * textHeight,
    );
    if (hasNeighbor) {
      mergedRuns.delete(numerator);
      mergedRuns.delete(denominator);
      mergedRuns.add(fraction);
    }
  }
  return [...mergedRuns];
}
