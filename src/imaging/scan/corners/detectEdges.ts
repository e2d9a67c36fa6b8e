import { createPlane, type ColorPlanes, type Plane } from '../../raster/plane';

/** White paper on a light desk often differs from it in tint alone, so chroma outweighs luminance. */
const CHROMA_GAIN = 1.5;
/** Levels per two cells. Smaller gradients are sensor noise or uneven light. */
const MIN_EDGE_MAGNITUDE = 3;
/** The magnitude at which an edge has a strength of 0.5. */
const HALF_STRENGTH_MAGNITUDE = 6;

export interface Gradient {
  magnitude: Plane;
  /** The unit normal of the edge through each cell. Its sign is arbitrary. */
  normalX: Float32Array;
  normalY: Float32Array;
}

export interface EdgePoint {
  cellIndex: number;
  x: number;
  y: number;
  normalX: number;
  normalY: number;
  /** From 0 to 1. It saturates, so a long faint edge outweighs a short strong one. */
  strength: number;
}

export interface EdgeMap {
  width: number;
  height: number;
  points: EdgePoint[];
  pointsByCell: (EdgePoint | undefined)[];
}

/** Returns the direction and size of the greatest colour change at each cell (Di Zenzo's gradient). */
export function computeGradient(surface: ColorPlanes): Gradient {
  const [red, green, blue] = surface.map((plane) => plane.values);
  const { width, height } = surface[0];
  const magnitude = createPlane({ width, height });
  const normalX = new Float32Array(width * height);
  const normalY = new Float32Array(width * height);

  for (let y = 1; y < height - 1; y++) {
    for (let index = y * width + 1; index < (y + 1) * width - 1; index++) {
      const redX = red[index + 1] - red[index - 1];
      const greenX = green[index + 1] - green[index - 1];
      const blueX = blue[index + 1] - blue[index - 1];
      const redY = red[index + width] - red[index - width];
      const greenY = green[index + width] - green[index - width];
      const blueY = blue[index + width] - blue[index - width];
      const luminanceX = (redX + greenX + blueX) / 3;
      const luminanceY = (redY + greenY + blueY) / 3;
      const rednessX = CHROMA_GAIN * (redX - greenX);
      const rednessY = CHROMA_GAIN * (redY - greenY);
      const yellownessX = CHROMA_GAIN * ((redX + greenX) / 2 - blueX);
      const yellownessY = CHROMA_GAIN * ((redY + greenY) / 2 - blueY);

      const xx = luminanceX * luminanceX + rednessX * rednessX + yellownessX * yellownessX;
      const yy = luminanceY * luminanceY + rednessY * rednessY + yellownessY * yellownessY;
      const xy = luminanceX * luminanceY + rednessX * rednessY + yellownessX * yellownessY;
      magnitude.values[index] = Math.sqrt(xx + yy);
      if (magnitude.values[index] < MIN_EDGE_MAGNITUDE) continue;
      normalX[index] = Math.sqrt(xx / (xx + yy));
      normalY[index] = Math.sqrt(yy / (xx + yy)) * (xy < 0 ? -1 : 1);
    }
  }
  return { magnitude, normalX, normalY };
}

/** Returns the cells at which the gradient's magnitude peaks across an edge, with sub-cell positions. */
export function detectEdges({ magnitude, normalX, normalY }: Gradient): EdgeMap {
  const { values, width, height } = magnitude;
  const points: EdgePoint[] = [];
  const pointsByCell = new Array<EdgePoint | undefined>(width * height).fill(undefined);

  for (let cellIndex = width; cellIndex < values.length - width; cellIndex++) {
    const peak = values[cellIndex];
    if (peak < MIN_EDGE_MAGNITUDE) continue;
    const isVertical = normalX[cellIndex] > Math.SQRT1_2;
    const stride = isVertical ? 1 : width;
    const before = values[cellIndex - stride];
    const after = values[cellIndex + stride];
    if (peak <= before || peak < after) continue;

    // The vertex of the parabola through the three magnitudes.
    const shift = (after - before) / (2 * (2 * peak - before - after));
    const point = {
      cellIndex,
      x: (cellIndex % width) + 0.5 + (isVertical ? shift : 0),
      y: Math.floor(cellIndex / width) + 0.5 + (isVertical ? 0 : shift),
      normalX: normalX[cellIndex],
      normalY: normalY[cellIndex],
      strength: peak / (peak + HALF_STRENGTH_MAGNITUDE),
    };
    points.push(point);
    pointsByCell[cellIndex] = point;
  }
  return { width, height, points, pointsByCell };
}
