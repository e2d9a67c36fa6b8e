import { computeMedian } from '../../../domain/geometry/computeMedian';
import { getChromaDistance, getWhiteness, type LogColor } from '../../raster/color';
import { readSurfaceColor, type PhotoAnalysis } from './analyzePhoto';
import {
  computeArea,
  containsPoint,
  estimatePaperColor,
  MARGIN_OFFSET,
  sampleSideColors,
  type Side,
} from './outline';
import type { ScoredOutline } from './rankOutlines';

/** The best outline in a photo without a page usually scores below this. */
const MIN_SCORE = 0.35;
/** Fractions of the photo. A larger page fills the frame, and a smaller one would be unreadable. */
const MIN_AREA_FRACTION = 0.04;
const MAX_AREA_FRACTION = 0.95;
/** A single edge cannot be told from a printed banner that runs out of frame. */
const MIN_VISIBLE_SIDE_COUNT = 2;
/** A shadow or a pair of pictures can darken the far side of two edges, but seldom of three. */
const CONCLUSIVE_SIDE_COUNT = 3;
/** In cells: far enough to be beyond a printed frame, or beyond other sheets of the same stack. */
const BACKGROUND_OFFSETS = [-10, -20];
const MIN_BACKGROUND_DARKENING = 0.05;
const MAX_PAPER_CHROMA_DISTANCE = 0.12;
/** About one short word; it allows for specks on the desk. */
const MAX_EXCLUDED_INK_POINT_COUNT = 5;

/** Whiteness separates white paper from a light desk, and lightness separates yellow paper from wood. */
function measureDarkening(margin: LogColor, background: LogColor): number {
  return Math.max(getWhiteness(margin) - getWhiteness(background), margin.lightness - background.lightness);
}

function hasDarkerBackground(side: Side, photo: PhotoAnalysis): boolean {
  const marginColors = sampleSideColors(side, MARGIN_OFFSET, photo);
  return BACKGROUND_OFFSETS.every((offset) => {
    const drops = sampleSideColors(side, offset, photo).map((color, index) =>
      measureDarkening(marginColors[index], color),
    );
    return computeMedian(drops) >= MIN_BACKGROUND_DARKENING;
  });
}

/** Returns whether there is ink outside `corners` on a surface that could be the same sheet. */
function excludesInk({ corners }: ScoredOutline, photo: PhotoAnalysis): boolean {
  const paperColor = estimatePaperColor(corners, photo);
  const excludedPoints = photo.inkPoints.filter((point) => {
    if (containsPoint(corners, point)) return false;
    const color = readSurfaceColor(photo, point);
    return (
      getChromaDistance(color, paperColor) < MAX_PAPER_CHROMA_DISTANCE ||
      getWhiteness(color) > getWhiteness(paperColor)
    );
  });
  return excludedPoints.length > MAX_EXCLUDED_INK_POINT_COUNT;
}

/** Returns whether `candidate` is clearly a sheet on a background, or else cuts off no text. */
export function isSafeCrop(candidate: ScoredOutline, photo: PhotoAnalysis): boolean {
  const areaFraction = computeArea(candidate.corners) / (photo.width * photo.height);
  const visibleSides = candidate.outline.filter((side) => !side.border.isFrame);
  const isPlausible =
    candidate.score >= MIN_SCORE &&
    areaFraction >= MIN_AREA_FRACTION &&
    areaFraction <= MAX_AREA_FRACTION &&
    visibleSides.length >= MIN_VISIBLE_SIDE_COUNT;
  if (!isPlausible) return false;

  const contrastingSides = visibleSides.filter((side) => hasDarkerBackground(side, photo));
  return contrastingSides.length >= CONCLUSIVE_SIDE_COUNT || !excludesInk(candidate, photo);
}
