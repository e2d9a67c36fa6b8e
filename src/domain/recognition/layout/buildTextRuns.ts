import { getBoundingRect, getHorizontalOverlap } from '../../geometry/rects';
import type { ImageRect } from '../../geometry/types';
import { isSameRow, sortLeftToRight, splitIntoRuns } from '../rows';
import { findItemMarker, findItemNumber } from '../textPatterns';
import { mergeFractions } from './mergeFractions';
import { mergeTextRuns, type TextRun } from './textRuns';

/** Distances are in text heights. This one is wider than a space of justified text. */
const MAX_WORD_GAP = 1.2;
/** A question's number can hang this far to the left of its text. */
const MAX_MARKER_GAP = 4;

function getGap(left: ImageRect, right: ImageRect): number {
  return -getHorizontalOverlap(left, right);
}

function comparePositions(first: ImageRect, second: ImageRect): number {
  return first.x - second.x || first.y - second.y;
}

/** Widens `run` over the blanks that follow it directly, so that the text after a blank is its neighbour. */
function extendOverBlanks(run: TextRun, blanks: ImageRect[], textHeight: number): TextRun {
  return blanks.reduce<TextRun>((extendedRun, blank) => {
    const isAdjacent =
      blank.x > run.x && isSameRow(run, blank) && getGap(extendedRun, blank) <= MAX_WORD_GAP * textHeight;
    return isAdjacent ? { ...extendedRun, w: getBoundingRect([extendedRun, blank]).w } : extendedRun;
  }, run);
}

function isContinuation(left: TextRun, right: TextRun, textHeight: number): boolean {
  if (!isSameRow(left, right)) {
    return false;
  }
  const maxGap = findItemMarker(left.text) === left.text ? MAX_MARKER_GAP : MAX_WORD_GAP;
  return getGap(left, right) <= maxGap * textHeight && findItemNumber(right.text) === null;
}

/**
 * Regroups the words of `lines`, each given as a run of its own. One recogniser reports a line across two
 * columns and another ends it at every blank; both give the same runs.
 */
export function buildTextRuns(lines: TextRun[][], blanks: ImageRect[], textHeight: number): TextRun[] {
  const sortedBlanks = sortLeftToRight(blanks);
  const lineParts = lines
    .flatMap((words) =>
      splitIntoRuns(
        words,
        (left, right) => getGap(left, right) > MAX_WORD_GAP * Math.max(textHeight, Math.min(left.h, right.h)),
      ),
    )
    .map(mergeTextRuns)
    .sort(comparePositions);
  const fragments = mergeFractions(lineParts, textHeight)
    .map((fragment) => extendOverBlanks(fragment, sortedBlanks, textHeight))
    .sort(comparePositions);

  const runs: TextRun[] = [];
  for (const fragment of fragments) {
    const index = runs.findIndex((run) => isContinuation(run, fragment, textHeight));
    if (index === -1) {
      runs.push(fragment);
    } else {
      runs[index] = mergeTextRuns([runs[index], fragment]);
    }
  }
  return runs;
}
