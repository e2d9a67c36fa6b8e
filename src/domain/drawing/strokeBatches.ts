import type { Stroke } from '../content/types';

/** Bounds the path data that is rebuilt when one stroke is added or erased. */
const BATCH_Z_RANGE = 16;

/** The older strokes are redrawn once in this many new strokes. */
export const RECENT_LAYER_Z_RANGE = 128;

function canSharePath(first: Stroke, second: Stroke): boolean {
  return (
    first.tool === 'pen' &&
    second.tool === 'pen' &&
    first.color === second.color &&
    first.width === second.width &&
    Math.floor(first.z / BATCH_Z_RANGE) === Math.floor(second.z / BATCH_Z_RANGE)
  );
}

/**
 * Groups consecutive strokes that look the same when drawn as one path. Translucent strokes stay apart,
 * because two of them darken where they overlap. Boundaries follow `z`, so erasing changes one batch only.
 */
export function groupStrokesIntoBatches(strokes: readonly Stroke[]): Stroke[][] {
  const batches: Stroke[][] = [];
  for (const stroke of strokes) {
    const lastBatch = batches.at(-1);
    if (lastBatch && canSharePath(lastBatch[0], stroke)) {
      lastBatch.push(stroke);
    } else {
      batches.push([stroke]);
    }
  }
  return batches;
}

/** Splits `strokes` so that adding a stroke usually leaves `olderStrokes` unchanged. */
export function splitRecentStrokes(strokes: readonly Stroke[]): {
  olderStrokes: Stroke[];
  recentStrokes: Stroke[];
} {
  const topZ = strokes.at(-1)?.z ?? 0;
  const firstRecentZ = topZ - (topZ % RECENT_LAYER_Z_RANGE);
  const splitIndex = strokes.findLastIndex((stroke) => stroke.z < firstRecentZ) + 1;
  return { olderStrokes: strokes.slice(0, splitIndex), recentStrokes: strokes.slice(splitIndex) };
}
