import { clampValue } from '../../../domain/geometry/clampValue';
import { expandRect, getRectCenter } from '../../../domain/geometry/rects';
import type { ImagePoint } from '../../../domain/geometry/types';
import { deskewRect } from '../ink/skew';
import type { PageLayout } from '../layout/analyzePage';
import type { Enclosure } from './findEnclosures';

/** Relative to the paper around the outline. A paler tint often marks where to write. */
const MAX_SHADED_BRIGHTNESS = 0.84;

function readBackgroundLevel([x, y]: ImagePoint, { background, mask, skewSlope }: PageLayout): number {
  const position = deskewRect({ x, y, w: 0, h: 0 }, mask, -skewSlope);
  const column = clampValue(Math.floor(position.x / background.blockSize), 0, background.width - 1);
  const row = clampValue(Math.floor(position.y / background.blockSize), 0, background.height - 1);
  return background.values[row * background.width + column];
}

/** Returns whether `enclosure` is darker than the paper on all four sides. A shadow also covers one of them. */
export function isShaded(enclosure: Enclosure, page: PageLayout): boolean {
  const [centerX, centerY] = getRectCenter(enclosure);
  const { x, y, w, h } = expandRect(enclosure.outline, page.textHeight);
  const outerPoints: ImagePoint[] = [
    [x, centerY],
    [x + w, centerY],
    [centerX, y],
    [centerX, y + h],
  ];
  const outerLevel = Math.min(...outerPoints.map((point) => readBackgroundLevel(point, page)));
  return readBackgroundLevel([centerX, centerY], page) < MAX_SHADED_BRIGHTNESS * outerLevel;
}
