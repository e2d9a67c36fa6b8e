import type { ImagePoint } from '../../domain/geometry/types';

// The encoded polyline format: each coordinate is the zigzag-encoded difference from the previous point,
// written in groups of five bits, one printable character per group.

/** Rounding to half a pixel moves a point by at most 0.36 image pixels. */
const UNITS_PER_PIXEL = 2;
const BITS_PER_CHARACTER = 5;
const CONTINUATION_BIT = 1 << BITS_PER_CHARACTER;
const VALUE_MASK = CONTINUATION_BIT - 1;
const FIRST_CHARACTER_CODE = 63;

/** Characters of the format, of which the last has no continuation bit. */
export const POLYLINE_PATTERN = /^([?-~]*[?-^])?$/;

function encodeInteger(integer: number): string {
  let remainingBits = integer < 0 ? ~(integer << 1) : integer << 1;
  let characters = '';
  while (remainingBits >= CONTINUATION_BIT) {
    characters += String.fromCharCode(FIRST_CHARACTER_CODE + CONTINUATION_BIT + (remainingBits & VALUE_MASK));
    remainingBits >>= BITS_PER_CHARACTER;
  }
  return characters + String.fromCharCode(FIRST_CHARACTER_CODE + remainingBits);
}

export function encodePolyline(points: ImagePoint[]): string {
  let polyline = '';
  let previousX = 0;
  let previousY = 0;
  for (const point of points) {
    const x = Math.round(point[0] * UNITS_PER_PIXEL);
    const y = Math.round(point[1] * UNITS_PER_PIXEL);
    if (!Number.isFinite(x + y)) {
      throw new RangeError(`points must be finite, received [${point.join(', ')}]`);
    }
    polyline += encodeInteger(x - previousX) + encodeInteger(y - previousY);
    previousX = x;
    previousY = y;
  }
  return polyline;
}

/** One loop without helper calls, because without a JIT it is most of the time taken to open a page. */
export function decodePolyline(polyline: string): ImagePoint[] {
  const points: ImagePoint[] = [];
  let x = 0;
  let y = 0;
  let isReadingX = true;
  let bits = 0;
  let shift = 0;
  for (let index = 0; index < polyline.length; index += 1) {
    const group = polyline.charCodeAt(index) - FIRST_CHARACTER_CODE;
    bits |= (group & VALUE_MASK) << shift;
    if (group >= CONTINUATION_BIT) {
      shift += BITS_PER_CHARACTER;
      continue;
    }
    const difference = bits & 1 ? ~(bits >> 1) : bits >> 1;
    if (isReadingX) {
      x += difference;
    } else {
      y += difference;
      points.push([x / UNITS_PER_PIXEL, y / UNITS_PER_PIXEL]);
    }
    isReadingX = !isReadingX;
    bits = 0;
    shift = 0;
  }
  return points;
}
