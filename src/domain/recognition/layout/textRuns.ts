import { getBoundingRect } from '../../geometry/rects';
import type { RecognizedWord } from '../types';

/** Neighbouring words on one row. Its rectangle has the page's skew removed; those of `words` do not. */
export interface TextRun extends RecognizedWord {
  words: RecognizedWord[];
}

/** `runs` must be ordered from left to right. */
export function mergeTextRuns(runs: TextRun[]): TextRun {
  const words = runs.flatMap((run) => run.words);
  return { ...getBoundingRect(runs), text: words.map(({ text }) => text).join(' '), words };
}
