import { getChromaDistance, getMedianColor, readLogColor, type LogColor } from '../../raster/color';
import type { ColorPlanes, Plane } from '../../raster/plane';

/** A channel that changes by more than this fraction across two cells marks the edge of a region. */
const MAX_SMOOTH_CHANGE = 0.035;
/** Smaller regions, as a fraction of the image, are details of a picture. */
const MIN_REGION_AREA_FRACTION = 0.002;
/** A shadow leaves at least about a quarter of the light, and tints it only slightly. */
const MAX_SHADOW_LIGHTNESS_DROP = 1.25;
const MAX_SHADOW_CHROMA_DISTANCE = 0.35;
/** The tint of a shadow grows with its depth. A tint without that depth is pastel print. */
const BASE_CHROMA_TOLERANCE = 0.08;
const CHROMA_TOLERANCE_PER_LIGHTNESS = 0.6;
/** A sliver of desk, up to about 5 mm wide, may lie between a shadow and the frame. */
const MAX_FRAME_GAP_CELLS = 10;
const COLOR_SAMPLE_COUNT = 200;

interface Region {
  cellIndexes: number[];
  color: LogColor;
  touchesFrame: boolean;
}

function findSmoothCells(surface: ColorPlanes): Uint8Array {
  const smoothCells = new Uint8Array(surface[0].values.length).fill(1);
  for (const { values, width, height } of surface) {
    for (let y = 0; y < height; y++) {
      for (let x = 0; x < width; x++) {
        const index = y * width + x;
        const changeX = values[x < width - 1 ? index + 1 : index] - values[x > 0 ? index - 1 : index];
        const changeY =
          values[y < height - 1 ? index + width : index] - values[y > 0 ? index - width : index];
        if (Math.max(Math.abs(changeX), Math.abs(changeY)) > MAX_SMOOTH_CHANGE * values[index])
          smoothCells[index] = 0;
      }
    }
  }
  return smoothCells;
}

/** Appends to `cellIndexes`, and sets in `mask`, every cell reached by steps that `canStep` allows. */
function floodFill(
  { width, height }: Plane,
  cellIndexes: number[],
  mask: Uint8Array,
  canStep: (fromIndex: number, toIndex: number) => boolean,
): void {
  function visitCell(fromIndex: number, toIndex: number): void {
    if (mask[toIndex] || !canStep(fromIndex, toIndex)) return;
    mask[toIndex] = 1;
    cellIndexes.push(toIndex);
  }

  for (const index of cellIndexes) mask[index] = 1;
  for (const index of cellIndexes) {
    if (index % width > 0) visitCell(index, index - 1);
    if (index % width < width - 1) visitCell(index, index + 1);
    if (index >= width) visitCell(index, index - width);
    if (index < (height - 1) * width) visitCell(index, index + width);
  }
}

function createRegion(cellIndexes: number[], surface: ColorPlanes): Region {
  const { width, height } = surface[0];
  const colors = Array.from({ length: COLOR_SAMPLE_COUNT }, (_, sampleIndex) =>
    readLogColor(surface, cellIndexes[Math.floor((sampleIndex * cellIndexes.length) / COLOR_SAMPLE_COUNT)]),
  );
  const touchesFrame = cellIndexes.some((index) => {
    const x = index % width;
    const y = Math.floor(index / width);
    return Math.min(x, y, width - 1 - x, height - 1 - y) <= MAX_FRAME_GAP_CELLS;
  });
  return { cellIndexes, color: getMedianColor(colors), touchesFrame };
}

function findSmoothRegions(surface: ColorPlanes, smoothCells: Uint8Array): Region[] {
  const visitedCells = new Uint8Array(smoothCells.length);
  const regions: Region[] = [];
  for (let seedIndex = 0; seedIndex < smoothCells.length; seedIndex++) {
    if (!smoothCells[seedIndex] || visitedCells[seedIndex]) continue;
    const cellIndexes = [seedIndex];
    floodFill(surface[0], cellIndexes, visitedCells, (_, toIndex) => smoothCells[toIndex] === 1);
    if (cellIndexes.length >= MIN_REGION_AREA_FRACTION * smoothCells.length) {
      regions.push(createRegion(cellIndexes, surface));
    }
  }
  return regions;
}

/** Favours large, bright and neutral regions, so that a white margin outranks a larger coloured panel. */
function rankAsPaper({ cellIndexes, color }: Region): number {
  const whiteness = color.lightness - Math.hypot(color.redness, color.yellowness);
  return Math.log(cellIndexes.length) / 4 + whiteness;
}

/** A shadow enters the page from outside, whereas a printed panel is enclosed by the margin. */
function isPaperInOtherLight({ color, touchesFrame }: Region, paperColor: LogColor): boolean {
  const lightnessDrop = paperColor.lightness - color.lightness;
  const chromaTolerance = BASE_CHROMA_TOLERANCE + CHROMA_TOLERANCE_PER_LIGHTNESS * Math.abs(lightnessDrop);
  return (
    touchesFrame &&
    lightnessDrop <= MAX_SHADOW_LIGHTNESS_DROP &&
    getChromaDistance(color, paperColor) <= Math.min(chromaTolerance, MAX_SHADOW_CHROMA_DISTANCE)
  );
}

/** Returns 1 for each cell of `surface`, an image without ink, that shows bare paper in light or shadow. */
export function findPaperMask(surface: ColorPlanes): Uint8Array {
  const green = surface[1];
  const smoothCells = findSmoothCells(surface);
  const regions = findSmoothRegions(surface, smoothCells).sort(
    (first, second) => rankAsPaper(second) - rankAsPaper(first),
  );
  const paperCellIndexes = regions
    .filter((region) => region === regions[0] || isPaperInOtherLight(region, regions[0].color))
    .flatMap((region) => region.cellIndexes);

  // Growing to a region's rim and then only towards brighter cells covers the edge of a shadow, and never
  // descends into a picture.
  const paperMask = new Uint8Array(green.values.length);
  floodFill(green, paperCellIndexes, paperMask, (fromIndex, toIndex) => {
    const isRim = smoothCells[fromIndex] && !smoothCells[toIndex];
    return green.values[toIndex] > green.values[fromIndex] * (isRim ? 1 - MAX_SMOOTH_CHANGE : 1);
  });
  return paperMask;
}
