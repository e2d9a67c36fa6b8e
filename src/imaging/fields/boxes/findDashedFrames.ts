import { expandRect, getBoundingRect, getVerticalOverlap } from '../../../domain/geometry/rects';
import type { ImageRect } from '../../../domain/geometry/types';
import type { PageLayout } from '../layout/analyzePage';
import { chainRects } from '../layout/chainRects';
import { containsRect, intersectsRect } from '../layout/rectRelations';
import type { Rule } from '../lines/findRules';
import { haveSameExtent } from '../lines/ruleNeighbors';

/** A box with a dashed or dotted border, which encloses no area because its border has gaps. */
export interface DashedFrame extends ImageRect {
  edges: [top: Rule, bottom: Rule];
  isEmpty: boolean;
}

// Lengths are in text heights.
const MIN_FRAME_HEIGHT = 2;
const MAX_CORNER_RADIUS = 1.5;
const MAX_DASH_THICKNESS = 0.4;
const MAX_DASH_GAP = 0.7;
const CONTENT_MARGIN = 0.4;

const MIN_DASH_COUNT = 3;
const MIN_DASH_PIXEL_COUNT = 3;

function transposeRect({ x, y, w, h }: ImageRect): ImageRect {
  return { x: y, y: x, w: h, h: w };
}

function findVerticalDashedLines({ shapes, textHeight }: PageLayout): ImageRect[] {
  const dashes = shapes.filter(
    (shape) => shape.w <= MAX_DASH_THICKNESS * textHeight && shape.pixelCount >= MIN_DASH_PIXEL_COUNT,
  );
  return chainRects(
    dashes.map(transposeRect),
    MAX_DASH_GAP * textHeight,
    (previous, next) => getVerticalOverlap(previous, next) > 0,
  )
    .filter((chain) => chain.length >= MIN_DASH_COUNT)
    .map((chain) => transposeRect(getBoundingRect(chain)));
}

function hasBothSides(frame: ImageRect, verticalLines: ImageRect[], textHeight: number): boolean {
  return [frame.x, frame.x + frame.w].every((x) =>
    verticalLines.some((line) =>
      containsRect(expandRect(line, MAX_CORNER_RADIUS * textHeight), { ...frame, x, w: 0 }),
    ),
  );
}

export function findDashedFrames(rules: Rule[], page: PageLayout): DashedFrame[] {
  const dottedRules = rules.filter((rule) => rule.isDotted);
  const verticalLines = findVerticalDashedLines(page);
  return dottedRules.flatMap((top) => {
    const bottom = dottedRules.find((rule) => rule.y > top.y && haveSameExtent(rule, top, page.textHeight));
    if (bottom === undefined || bottom.y - top.y < MIN_FRAME_HEIGHT * page.textHeight) return [];
    const frame = getBoundingRect([top, bottom]);
    if (!hasBothSides(frame, verticalLines, page.textHeight)) return [];
    const interior = expandRect(frame, -CONTENT_MARGIN * page.textHeight);
    const isEmpty = ![...page.textSpans, ...rules].some((content) => intersectsRect(interior, content));
    return [{ ...frame, edges: [top, bottom], isEmpty }];
  });
}
