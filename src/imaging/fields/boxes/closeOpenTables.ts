import type { ImageRect } from '../../../domain/geometry/types';
import type { PixelComponent } from '../ink/findComponents';
import type { PixelRun } from '../ink/pixelRuns';
import type { PageLayout } from '../layout/analyzePage';

// Lengths are in text heights.
const MIN_TABLE_WIDTH = 8;
const MIN_TABLE_HEIGHT = 3;
const MIN_RULE_RUN_LENGTH = 3;
const SIDE_STRIP_WIDTH = 0.8;

const MAX_OPEN_SIDE_COVERAGE = 0.35;
const MIN_RULE_INK_FRACTION = 0.3;

function isOpenTable(shape: PixelComponent, textHeight: number): boolean {
  if (shape.w < MIN_TABLE_WIDTH * textHeight || shape.h < MIN_TABLE_HEIGHT * textHeight) return false;
  const stripWidth = SIDE_STRIP_WIDTH * textHeight;
  const leftRunCount = shape.runs.filter((run) => run.startX < shape.x + stripWidth).length;
  const rightRunCount = shape.runs.filter((run) => run.endX > shape.x + shape.w - stripWidth).length;
  const hasOpenSides = Math.max(leftRunCount, rightRunCount) <= MAX_OPEN_SIDE_COVERAGE * shape.h;
  const rulePixelCount = shape.runs
    .map((run) => run.endX - run.startX)
    .filter((length) => length >= MIN_RULE_RUN_LENGTH * textHeight)
    .reduce((sum, length) => sum + length, 0);
  return hasOpenSides && rulePixelCount >= MIN_RULE_INK_FRACTION * shape.pixelCount;
}

function buildBorderRuns({ x, y, w, h }: ImageRect): PixelRun[] {
  const runs = [y, y + h - 1].map((row) => ({ y: row, startX: x, endX: x + w }));
  for (let row = y; row < y + h; row++) {
    runs.push({ y: row, startX: x, endX: x + 1 }, { y: row, startX: x + w - 1, endX: x + w });
  }
  return runs;
}

/** Returns the page's ink runs, with a border added around each table that is printed without one. */
export function closeOpenTables(page: PageLayout): PixelRun[] {
  const borderRuns = page.shapes
    .filter((shape) => isOpenTable(shape, page.textHeight))
    .flatMap(buildBorderRuns);
  if (borderRuns.length === 0) return page.inkRuns;
  return page.inkRuns
    .concat(borderRuns)
    .sort((first, second) => first.y - second.y || first.startX - second.startX);
}
