import { getBoundingRect, getHorizontalOverlap, getVerticalOverlap } from '../../geometry/rects';
import { groupIntoRows, splitIntoRuns } from '../rows';
import { findItemMarker } from '../textPatterns';
import { getItemNumbers, isColumnPair } from './isColumnPair';
import type { TextRun } from './textRuns';

/** Distances are in text heights. */
const MIN_GUTTER_WIDTH = 0.8;
/** White space across both columns ends them: this much before a heading, or the larger amount anywhere. */
const MIN_HEADING_GAP = 1;
const MIN_SECTION_GAP = 2.5;
/** A column's own heading starts within this distance of the column's left edge. */
const MAX_HEADING_INDENT = 2;

type Row = TextRun[];

/** Consecutive rows with a vertical strip of white space at `gutterX`. */
interface Section {
  rows: Row[];
  gutterX: number;
}

function getSides({ rows, gutterX }: Section): [left: TextRun[], right: TextRun[]] {
  const runs = rows.flat();
  return [runs.filter(({ x }) => x < gutterX), runs.filter(({ x }) => x >= gutterX)];
}

function getRowGap(upperRows: Row[], lowerRow: Row): number {
  return -getVerticalOverlap(getBoundingRect(upperRows.flat()), getBoundingRect(lowerRow));
}

/** Returns an x just left of each run that has other text to its left, one for each cluster of left edges. */
function findGutterCandidates(runs: TextRun[], textHeight: number): number[] {
  const minX = Math.min(...runs.map(({ x, w }) => x + w));
  const positions = runs
    .map(({ x }) => x - MIN_GUTTER_WIDTH * textHeight)
    .filter((x) => x > minX)
    .sort((first, second) => first - second);
  return splitIntoRuns(positions, (_previous, next, cluster) => next - cluster[0] > textHeight / 2).map(
    ([x]) => x,
  );
}

function startsSection(upperRows: Row[], row: Row, gutterX: number, textHeight: number): boolean {
  const isHeading = row.every(({ x }) => x < gutterX);
  const minGap = (isHeading ? MIN_HEADING_GAP : MIN_SECTION_GAP) * textHeight;
  return getRowGap(upperRows, row) >= minGap && !row.some(({ text }) => findItemMarker(text));
}

/** Returns whether `lower` continues the left column's numbering towards the right column's first number. */
function continuesNumbering(upper: Section, lower: Section): boolean {
  const [upperLeft, upperRight] = getSides(upper).map(getItemNumbers);
  const [nextNumber] = getItemNumbers(getSides(lower)[0]);
  return nextNumber - 1 === upperLeft.at(-1) && nextNumber < upperRight[0];
}

/** Removes a first row, such as "Name" and "Date", that only happens to leave the gutter free. */
function removePageHeader(section: Section, textHeight: number): Section {
  const [firstRow, ...rows] = section.rows;
  const body = { ...section, rows };
  const firstRightRun = firstRow.find(({ x }) => x >= section.gutterX);
  const [, rightRuns] = getSides(body);
  if (!firstRightRun || rightRuns.length === 0) {
    return section;
  }
  const isAligned =
    Math.abs(firstRightRun.x - getBoundingRect(rightRuns).x) <= MAX_HEADING_INDENT * textHeight;
  return !isAligned && getRowGap([firstRow], rows[0]) >= MIN_HEADING_GAP * textHeight ? body : section;
}

function findSections(rows: Row[], gutterX: number, textHeight: number): Section[] {
  function isBlocked(row: Row): boolean {
    return row.some((run) => getHorizontalOverlap(run, { ...run, x: gutterX, w: 0 }) >= 0);
  }

  return splitIntoRuns(rows, (upper, lower) => isBlocked(upper) || isBlocked(lower))
    .filter((freeRows) => freeRows.length > 1)
    .flatMap((freeRows) => {
      const parts = splitIntoRuns(freeRows, (_upper, row, upperRows) =>
        startsSection(upperRows, row, gutterX, textHeight),
      );
      return splitIntoRuns(
        parts,
        (_upper, lower, upperParts) =>
          !continuesNumbering({ rows: upperParts.flat(), gutterX }, { rows: lower, gutterX }),
      );
    })
    .map((parts) => removePageHeader({ rows: parts.flat(), gutterX }, textHeight));
}

/**
 * Splits `runs` into single-column regions in reading order. It cuts the page at the gutter between the
 * tallest pair of columns, then repeats for the text above, left, right and below.
 */
export function splitIntoColumns(runs: TextRun[], textHeight: number): TextRun[][] {
  const rows = groupIntoRows(runs);
  const section = findGutterCandidates(runs, textHeight)
    .flatMap((gutterX) => findSections(rows, gutterX, textHeight))
    .sort((first, second) => second.rows.length - first.rows.length || first.gutterX - second.gutterX)
    .find((candidate) => isColumnPair(...getSides(candidate), textHeight));
  if (!section) {
    return runs.length > 0 ? [runs] : [];
  }
  const startIndex = rows.indexOf(section.rows[0]);
  const runsAbove = rows.slice(0, startIndex).flat();
  const runsBelow = rows.slice(startIndex + section.rows.length).flat();
  return [runsAbove, ...getSides(section), runsBelow].flatMap((region) =>
    splitIntoColumns(region, textHeight),
  );
}
