import type { Stroke } from '../content/types';

/** Strokes are immutable, so their identities are compared. */
export function areSameStrokes(first: readonly Stroke[], second: readonly Stroke[]): boolean {
  return (
    first === second ||
    (first.length === second.length && first.every((stroke, index) => stroke === second[index]))
  );
}
