import { getMeanSupport } from './border';
import type { Outline, Side } from './outline';
import type { ScoredOutline } from './rankOutlines';

/** A strip of desk in the crop does less harm than a missing line of text. */
const MAX_SCORE_LOSS = 0.2;
const MIN_ADDED_LENGTH_CELLS = 4;
/** Relative to the side's length. A longer continuation is the facing page of a book. */
const MAX_ADDED_FRACTION = 0.3;
const MIN_ADDED_SUPPORT = 0.3;

/** Returns whether `longer` is `shorter` continued at one end along a visible edge. */
function continuesSide(longer: Side, shorter: Side): boolean {
  if (longer.border !== shorter.border) return false;
  const [start, end] =
    longer.start < shorter.start ? [longer.start, shorter.start] : [shorter.end, longer.end];
  return (
    end - start >= MIN_ADDED_LENGTH_CELLS &&
    end - start <= MAX_ADDED_FRACTION * (shorter.end - shorter.start) &&
    getMeanSupport(longer.border, start, end) >= MIN_ADDED_SUPPORT
  );
}

/** Returns whether `outer` is `inner` with one side moved outwards along the edges of the two adjacent sides. */
function isExtensionOf(outer: Outline, inner: Outline): boolean {
  const sharedSides = outer.filter((side) => inner.some(({ border }) => border === side.border));
  const continuedSides = sharedSides.filter((side) =>
    inner.some((innerSide) => continuesSide(side, innerSide)),
  );
  return sharedSides.length === 3 && continuedSides.length === 2;
}

/**
 * A banner, a fold or a shadow across the sheet can outscore its true side, but the sheet's edges run on past
 * it. Returns the first of `alternatives` that follows those edges, or else `best`.
 */
export function extendOutline(best: ScoredOutline, alternatives: ScoredOutline[]): ScoredOutline {
  const extension = alternatives.find(
    ({ outline, score }) => best.score - score <= MAX_SCORE_LOSS && isExtensionOf(outline, best.outline),
  );
  return extension ?? best;
}
