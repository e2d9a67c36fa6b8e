import { getBoundingRect } from '../../../domain/geometry/rects';
import type { PixelComponent } from '../ink/findComponents';
import { getRectArea } from '../layout/rectRelations';
import type { Enclosure } from './findEnclosures';

/** A shape that consists of rectangular cells. A box or a frame is a table of one cell. */
export interface Table {
  outline: PixelComponent;
  cells: Enclosure[];
}

/** In text heights. */
const MIN_CELL_SIZE = 1;
/** Allows for rounded corners and for the skew that remains in a photo. */
const MIN_CELL_RECTANGULARITY = 0.88;
/** The cells of a table span its outline, unlike the door and windows of a drawn house. */
const MIN_CELL_COVERAGE = 0.6;

function sumAreas(enclosures: Enclosure[]): number {
  return enclosures.reduce((sum, enclosure) => sum + getRectArea(enclosure) * enclosure.rectangularity, 0);
}

export function findTables(enclosures: Enclosure[], textHeight: number): Table[] {
  const allCells = enclosures.filter(
    ({ w, h, rectangularity }) =>
      Math.min(w, h) >= MIN_CELL_SIZE * textHeight && rectangularity >= MIN_CELL_RECTANGULARITY,
  );
  return [...new Set(allCells.map((cell) => cell.outline))]
    .map((outline) => ({ outline, cells: allCells.filter((cell) => cell.outline === outline) }))
    .filter(({ outline, cells }) => {
      const enclosedArea = sumAreas(enclosures.filter((enclosure) => enclosure.outline === outline));
      return (
        getRectArea(getBoundingRect(cells)) >= MIN_CELL_COVERAGE * getRectArea(outline) &&
        sumAreas(cells) >= MIN_CELL_COVERAGE * enclosedArea
      );
    });
}
