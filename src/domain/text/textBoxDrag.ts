import { clampValue } from '../geometry/clampValue';
import { getDistanceToRect } from '../geometry/rects';
import type { ImagePoint, ImageRect, Size } from '../geometry/types';
import { MIN_TEXT_BOX_WIDTH_PIXELS } from './textBoxMetrics';

/** What a drag changes: the position of the box, or one of its side edges. */
type DragPart = 'body' | 'leftEdge' | 'rightEdge';

/** A handle takes at most this fraction of the box from each side, so that a small box can still be moved. */
const MAX_HANDLE_INSET_FRACTION = 0.2;

/** An unselected box needs a closer touch, so that panning a filled page rarely moves an answer. */
const UNSELECTED_RADIUS_FRACTION = 0.25;

export interface DragTarget {
  part: DragPart;
  rect: ImageRect;
  /** Set when the box is not the selected one. */
  textBoxId?: string;
}

interface UnselectedArea {
  textBoxId: string;
  rect: ImageRect;
  /** The part of `rect` that shows text. The rest is invisible, so a drag there pans the page. */
  textRect: ImageRect;
}

// A worklet must be declared before the worklets that call it.
function getSelectedPart(rect: ImageRect, point: ImagePoint, touchRadius: number): DragPart {
  'worklet';
  const insetLeft = point[0] - rect.x;
  const insetRight = rect.x + rect.w - point[0];
  const maxHandleInset = Math.min(touchRadius, rect.w * MAX_HANDLE_INSET_FRACTION);
  if (Math.min(insetLeft, insetRight) > maxHandleInset) {
    return 'body';
  }
  return insetLeft < insetRight ? 'leftEdge' : 'rightEdge';
}

/** Returns the box nearest to `point` within `touchRadius`. Only the selected box has handles. */
export function findDragTarget(
  selectedRect: ImageRect | null,
  unselectedAreas: readonly UnselectedArea[],
  point: ImagePoint,
  touchRadius: number,
): DragTarget | null {
  'worklet';
  if (selectedRect && getDistanceToRect(point, selectedRect) <= touchRadius) {
    return { part: getSelectedPart(selectedRect, point, touchRadius), rect: selectedRect };
  }
  let target: DragTarget | null = null;
  let nearestDistance = touchRadius * UNSELECTED_RADIUS_FRACTION;
  for (const { textBoxId, rect, textRect } of unselectedAreas) {
    const distance = getDistanceToRect(point, textRect);
    if (distance <= nearestDistance) {
      target = { part: 'body', rect, textBoxId };
      nearestDistance = distance;
    }
  }
  return target;
}

/** Returns `rect` after dragging `part` by `offset`, inside `page` and no narrower than the minimum. */
export function applyDragOffset(rect: ImageRect, part: DragPart, offset: ImagePoint, page: Size): ImageRect {
  'worklet';
  const [offsetX, offsetY] = offset;
  const right = rect.x + rect.w;
  if (part === 'leftEdge') {
    const x = clampValue(rect.x + offsetX, 0, right - MIN_TEXT_BOX_WIDTH_PIXELS);
    return { x, y: rect.y, w: right - x, h: rect.h };
  }
  if (part === 'rightEdge') {
    const w = clampValue(rect.w + offsetX, MIN_TEXT_BOX_WIDTH_PIXELS, page.width - rect.x);
    return { x: rect.x, y: rect.y, w, h: rect.h };
  }
  return {
    x: clampValue(rect.x + offsetX, 0, page.width - rect.w),
    y: clampValue(rect.y + offsetY, 0, page.height - rect.h),
    w: rect.w,
    h: rect.h,
  };
}
