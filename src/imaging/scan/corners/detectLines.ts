import type { EdgeMap, EdgePoint } from './detectEdges';
import { fitLine, getLineOffset, getTurnSine, type Line } from './line';

/** A point joins a segment when its normal is within about 25 degrees of the segment's mean normal. */
const MIN_NORMAL_COSINE = 0.9;
const MIN_SEGMENT_POINT_COUNT = 6;
const MAX_SEGMENT_COUNT = 200;
/** Segments are parts of one edge when they agree within this distance in cells and this sine. */
const MAX_MERGE_OFFSET = 2;
const MAX_MERGE_SINE = 0.12;
/** The search for quadrilaterals grows with the fourth power of this count. */
const MAX_LINE_COUNT = 40;

interface Segment {
  points: EdgePoint[];
  line: Line;
  weight: number;
}

function createSegment(points: EdgePoint[]): Segment {
  return { points, line: fitLine(points), weight: points.reduce((sum, point) => sum + point.strength, 0) };
}

function sortByWeight(segments: Segment[]): Segment[] {
  return segments.sort((first, second) => second.weight - first.weight);
}

/** Returns the points connected to `seed` that share its orientation, and marks them in `visitedCells`. */
function traceEdge(edges: EdgeMap, seed: EdgePoint, visitedCells: Uint8Array): EdgePoint[] {
  const points = [seed];
  let normalSumX = seed.normalX;
  let normalSumY = seed.normalY;
  visitedCells[seed.cellIndex] = 1;

  for (const { cellIndex } of points) {
    for (let rowStep = -1; rowStep <= 1; rowStep++) {
      for (let columnStep = -1; columnStep <= 1; columnStep++) {
        const neighbor = edges.pointsByCell[cellIndex + rowStep * edges.width + columnStep];
        if (neighbor === undefined || visitedCells[neighbor.cellIndex]) continue;
        const cosine = (neighbor.normalX * normalSumX + neighbor.normalY * normalSumY) / points.length;
        if (Math.abs(cosine) < MIN_NORMAL_COSINE) continue;
        normalSumX += Math.sign(cosine) * neighbor.normalX;
        normalSumY += Math.sign(cosine) * neighbor.normalY;
        visitedCells[neighbor.cellIndex] = 1;
        points.push(neighbor);
      }
    }
  }
  return points;
}

function findSegments(edges: EdgeMap): Segment[] {
  const visitedCells = new Uint8Array(edges.pointsByCell.length);
  const segments: Segment[] = [];
  for (const seed of edges.points) {
    if (visitedCells[seed.cellIndex]) continue;
    const points = traceEdge(edges, seed, visitedCells);
    if (points.length >= MIN_SEGMENT_POINT_COUNT) segments.push(createSegment(points));
  }
  return sortByWeight(segments).slice(0, MAX_SEGMENT_COUNT);
}

/** Joins the parts of an edge that a hand, a pen or glare interrupts. `segments` is sorted by weight. */
function mergeCollinearSegments(segments: Segment[]): Segment[] {
  const mergedSegments: Segment[] = [];
  for (const segment of segments) {
    const index = mergedSegments.findIndex(
      ({ line }) =>
        Math.abs(getTurnSine(line, segment.line)) <= MAX_MERGE_SINE &&
        Math.abs(getLineOffset(line, segment.line)) <= MAX_MERGE_OFFSET,
    );
    if (index === -1) mergedSegments.push(segment);
    else mergedSegments[index] = createSegment(mergedSegments[index].points.concat(segment.points));
  }
  return sortByWeight(mergedSegments);
}

/** Returns the most prominent straight lines of `edges`. */
export function detectLines(edges: EdgeMap): Line[] {
  return mergeCollinearSegments(findSegments(edges))
    .slice(0, MAX_LINE_COUNT)
    .map((segment) => segment.line);
}
