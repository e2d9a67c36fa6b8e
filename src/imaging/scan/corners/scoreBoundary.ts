import type { Quadrilateral, Size } from '../../../domain/geometry/types';
import { getMeanSupport } from './border';
import { computeMean } from './computeMean';
import { computeArea, type Outline, type Side } from './outline';

/** The length, in cells, over which an edge is examined before and after a corner. */
const CORNER_REACH = 10;
/** Cells next to a corner that are skipped, because blurring rounds it. */
const CORNER_GAP = 1.5;

// Weights are relative to the mean edge support of the four sides, which has the weight 1.
const CORNER_SUPPORT_WEIGHT = 0.6;
const OVERSHOOT_WEIGHT = 1.2;
const SIZE_WEIGHT = 0.4;
const OFF_CENTER_WEIGHT = 1.8;
/** The score of a side that lies on the frame: less than a real edge, more than a chance alignment. */
const FRAME_SIDE_SCORE = 0.4;

/** The edge of a sheet runs all the way to each corner and stops there. */
function scoreSide({ border, start, end }: Side): number {
  if (border.isFrame) return FRAME_SIDE_SCORE;
  const measureBothEnds = (inset: number): number =>
    (getMeanSupport(border, start + inset, start + inset + CORNER_REACH) +
      getMeanSupport(border, end - inset - CORNER_REACH, end - inset)) /
    2;
  const cornerSupport = measureBothEnds(CORNER_GAP);
  const overshoot = measureBothEnds(-CORNER_GAP - CORNER_REACH);
  return (
    getMeanSupport(border, start, end) + CORNER_SUPPORT_WEIGHT * cornerSupport - OVERSHOOT_WEIGHT * overshoot
  );
}

/** Scores `outline` by its edges, size and position. It takes constant time, so every outline gets it. */
export function scoreBoundary(outline: Outline, corners: Quadrilateral, { width, height }: Size): number {
  const relativeSize = Math.sqrt(computeArea(corners) / (width * height));
  const centerOffsetX = computeMean(corners, (corner) => corner[0]) / width - 0.5;
  const centerOffsetY = computeMean(corners, (corner) => corner[1]) / height - 0.5;
  const centerOffset = Math.sqrt(centerOffsetX ** 2 + centerOffsetY ** 2);
  return computeMean(outline, scoreSide) + SIZE_WEIGHT * relativeSize - OFF_CENTER_WEIGHT * centerOffset;
}
