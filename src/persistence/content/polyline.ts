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

export function decodePolyline(polyline: string): ImagePoint[] {
  const points: ImagePoint[] = [];
  let characterIndex = 0;

  function readInteger(): number {
    let bits = 0;
    let shift = 0;
    let group: number;
    do {
      group = polyline.charCodeAt(characterIndex) - FIRST_CHARACTER_CODE;
      characterIndex += 1;
      bits |= (group & VALUE_MASK) << shift;
      shift += BITS_PER_CHARACTER;
    } while (group >= CONTINUATION_BIT);
    return bits & 1 ? ~(bits >> 1) : bits >> 1;
  }

  let x = 0;
  let y = 0;
  while (characterIndex < polyline.length) {
    x += readInteger();
    y += readInteger();
    points.push([x / UNITS_PER_PIXEL, y / UNITS_PER_PIXEL]);
  }
  return points;
}
