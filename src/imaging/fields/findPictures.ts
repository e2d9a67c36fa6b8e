import type { ImageRect } from '../../domain/geometry/types';
import type { Table } from './boxes/findTables';
import type { PageLayout } from './layout/analyzePage';
import { findTextBeside } from './layout/findNearbyText';
import { containsRect, getRectArea } from './layout/rectRelations';

// Lengths are in text heights.
const MIN_PICTURE_SIZE = 3.5;
const MAX_LABEL_DISTANCE = 2;

/** A larger shape is a decorative border around the exercises. */
const MAX_PICTURE_PAGE_FRACTION = 0.2;
/** A field that spans more of a shape's width is framed by it, like the lines in a speech bubble. */
const MAX_DETAIL_WIDTH_FRACTION = 0.5;
const MIN_LABEL_GLYPH_COUNT = 3;

/** Returns the bounds of the large shapes that are not tables or frames. */
export function findPictures(tables: Table[], { shapes, mask, textHeight }: PageLayout): ImageRect[] {
  return shapes
    .filter((shape) => Math.min(shape.w, shape.h) >= MIN_PICTURE_SIZE * textHeight)
    .filter((shape) => getRectArea(shape) <= MAX_PICTURE_PAGE_FRACTION * mask.width * mask.height)
    .filter((shape) => !tables.some((table) => table.outline === shape));
}

/** Returns whether `rect` is a small part of one of `pictures`, with no text beside it to make it a field. */
export function isPictureDetail(rect: ImageRect, pictures: ImageRect[], page: PageLayout): boolean {
  const isInPicture = pictures.some(
    (picture) => containsRect(picture, rect) && rect.w <= MAX_DETAIL_WIDTH_FRACTION * picture.w,
  );
  if (!isInPicture) return false;
  const { left, right } = findTextBeside(rect, MAX_LABEL_DISTANCE * page.textHeight, page);
  return [left, right].every((span) => span === undefined || span.glyphCount < MIN_LABEL_GLYPH_COUNT);
}
