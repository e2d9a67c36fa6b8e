import { clampValue } from '../../../domain/geometry/clampValue';
import type { Quadrilateral } from '../../../domain/geometry/types';
import { unprojectPage } from '../perspective/estimateAspectRatio';
import { getChromaDistance, type LogColor } from '../../raster/color';
import type { PhotoAnalysis } from './analyzePhoto';
import { computeMean } from './computeMean';
import { INK_TILE_SIZE_CELLS } from './findInkPoints';
import {
  computeArea,
  containsPoint,
  estimatePaperColor,
  MARGIN_OFFSET,
  sampleSideColors,
  type Outline,
  type Side,
} from './outline';

/** Either difference from the paper's colour means another material. Lightness is lenient, for shadows. */
const NON_PAPER_CHROMA_DISTANCE = 0.15;
const NON_PAPER_LIGHTNESS_DROP = 0.8;
/** A tint change of this size across a side shows that it is neither a shadow nor grey print. */
const DISTINCT_TINT_DISTANCE = 0.08;
/** Ink on this fraction of the tiles is enough to tell a page from a bare desk or a tray. */
const TYPICAL_INK_DENSITY = 0.2;
/** Damps the excluded fraction when a photo has so little ink that it may all be specks. */
const STRAY_INK_POINT_COUNT = 10;
/** Long edge divided by short edge: Letter is 1.29 and A4 is 1.41. */
const MIN_PAPER_ELONGATION = 1.27;
const MAX_PAPER_ELONGATION = 1.44;
/** Caps the penalty for other shapes, so that a receipt or a half sheet can still win. */
const MAX_ELONGATION_ERROR = 0.25;

// Weights are on the scale of scoreBoundary.
const NON_PAPER_MARGIN_WEIGHT = 0.9;
const TINT_CHANGE_WEIGHT = 0.8;
const INK_DENSITY_WEIGHT = 0.25;
const EXCLUDED_INK_WEIGHT = 0.5;
const ELONGATION_WEIGHT = 0.7;
const SKEW_WEIGHT = 0.8;

function measureNonPaper(color: LogColor, paperColor: LogColor): number {
  const chromaTerm = getChromaDistance(color, paperColor) / NON_PAPER_CHROMA_DISTANCE;
  const lightnessTerm = Math.max(0, paperColor.lightness - color.lightness) / NON_PAPER_LIGHTNESS_DROP;
  return Math.min(1, chromaTerm + lightnessTerm);
}

/** A page has bare paper just inside each side and another material just outside. */
function scoreSideColors(side: Side, paperColor: LogColor, photo: PhotoAnalysis): number {
  const marginColors = sampleSideColors(side, MARGIN_OFFSET, photo);
  const backgroundColors = side.border.isFrame ? marginColors : sampleSideColors(side, -MARGIN_OFFSET, photo);
  const nonPaperMargin = computeMean(marginColors, (color) => measureNonPaper(color, paperColor));
  const tintChange = computeMean(marginColors, (color, index) =>
    Math.min(1, getChromaDistance(color, backgroundColors[index]) / DISTINCT_TINT_DISTANCE),
  );
  return TINT_CHANGE_WEIGHT * tintChange - NON_PAPER_MARGIN_WEIGHT * nonPaperMargin;
}

/** A page holds ink, and most of the ink in the photo. */
function scoreInk(corners: Quadrilateral, { inkPoints }: PhotoAnalysis): number {
  const includedCount = inkPoints.filter((point) => containsPoint(corners, point)).length;
  const density = (includedCount * INK_TILE_SIZE_CELLS ** 2) / computeArea(corners);
  const excludedFraction = (inkPoints.length - includedCount) / (inkPoints.length + STRAY_INK_POINT_COUNT);
  return (
    INK_DENSITY_WEIGHT * Math.min(1, density / TYPICAL_INK_DENSITY) - EXCLUDED_INK_WEIGHT * excludedFraction
  );
}

/** A page is a rectangle seen in perspective, most often A4 or Letter. */
function scoreShape(corners: Quadrilateral, photo: PhotoAnalysis): number {
  const { aspectRatio, cornerCosine } = unprojectPage(corners, photo);
  const elongation = Math.max(aspectRatio, 1 / aspectRatio);
  const paperElongation = clampValue(elongation, MIN_PAPER_ELONGATION, MAX_PAPER_ELONGATION);
  const elongationError = Math.min(MAX_ELONGATION_ERROR, Math.abs(Math.log(elongation / paperElongation)));
  return -ELONGATION_WEIGHT * elongationError - SKEW_WEIGHT * Math.abs(cornerCosine);
}

/** Scores how much the area inside `outline` looks like a sheet of paper. */
export function scoreContent(outline: Outline, corners: Quadrilateral, photo: PhotoAnalysis): number {
  const paperColor = estimatePaperColor(corners, photo);
  const colorScore = computeMean(outline, (side) => scoreSideColors(side, paperColor, photo));
  return colorScore + scoreInk(corners, photo) + scoreShape(corners, photo);
}
