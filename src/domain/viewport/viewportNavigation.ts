import { clampValue } from '../geometry/clampValue';
import type { ImagePoint, ImageRect } from '../geometry/types';
import { clampPan, getFittedZoom, getPanRanges, getZoomRange, type ViewportLayout } from './viewportLimits';
import { convertToImagePoint, type ViewportTransform } from './viewportTransform';

/** Screen points kept around a revealed rectangle, so that its handles and the adjacent line show too. */
export const REVEAL_PADDING = 32;

/** Pans that differ by less than this many screen points look the same. */
const PAN_TOLERANCE = 0.5;

export function getVisibleCenter(transform: ViewportTransform, { size }: ViewportLayout): ImagePoint {
  return convertToImagePoint({ x: size.width / 2, y: size.height / 2 }, transform);
}

function centerOnPoint([x, y]: ImagePoint, requestedZoom: number, layout: ViewportLayout): ViewportTransform {
  const zoom = clampValue(requestedZoom, ...getZoomRange(layout));
  const pan = { x: layout.size.width / 2 - x * zoom, y: layout.size.height / 2 - y * zoom };
  return clampPan({ zoom, pan }, layout);
}

/** Returns `zoom` as a whole percentage of the fitted zoom. */
export function getZoomPercentage(zoom: number, layout: ViewportLayout): number {
  return Math.round((100 * zoom) / getFittedZoom(layout));
}

/** Returns the transform with which a page opens: fitted, with its top edge in view. */
export function getInitialTransform(layout: ViewportLayout): ViewportTransform {
  const zoom = getFittedZoom(layout);
  const ranges = getPanRanges(layout, zoom);
  return { zoom, pan: { x: ranges.x[1], y: ranges.y[1] } };
}

/** Changes the zoom around the centre of the viewport. */
export function changeZoom(
  transform: ViewportTransform,
  zoom: number,
  layout: ViewportLayout,
): ViewportTransform {
  return centerOnPoint(getVisibleCenter(transform, layout), zoom, layout);
}

export function areTransformsClose(first: ViewportTransform, second: ViewportTransform): boolean {
  const panDistance = Math.hypot(first.pan.x - second.pan.x, first.pan.y - second.pan.y);
  return Math.fround(first.zoom) === Math.fround(second.zoom) && panDistance < PAN_TOLERANCE;
}

/** Keeps the same part of the page in view after a rotation, or when a panel, bar or keyboard appears. */
export function adaptTransform(
  transform: ViewportTransform,
  previousLayout: ViewportLayout,
  layout: ViewportLayout,
): ViewportTransform {
  if (areTransformsClose(transform, getInitialTransform(previousLayout))) {
    return getInitialTransform(layout);
  }
  const zoom = transform.zoom * (getFittedZoom(layout) / getFittedZoom(previousLayout));
  return centerOnPoint(getVisibleCenter(transform, previousLayout), zoom, layout);
}

/**
 * Returns the nearest transform, with a zoom of at least `minZoom`, that shows `rect` clear of the insets.
 * A rectangle that is too tall shows its bottom, where typing continues; one that is too wide fills the width.
 */
export function getRevealingTransform(
  transform: ViewportTransform,
  rect: ImageRect,
  layout: ViewportLayout,
  minZoom = 0,
): ViewportTransform {
  const { zoom, pan } = transform.zoom < minZoom ? changeZoom(transform, minZoom, layout) : transform;
  const { size, topInset, bottomInset } = layout;
  const leftAlignedX = REVEAL_PADDING - rect.x * zoom;
  const rightAlignedX = size.width - REVEAL_PADDING - (rect.x + rect.w) * zoom;
  const freeHeight = size.height - topInset - bottomInset - rect.h * zoom;
  const verticalPadding = clampValue(freeHeight / 2, 0, REVEAL_PADDING);
  const topAlignedY = topInset + verticalPadding - rect.y * zoom;
  const bottomAlignedY = size.height - bottomInset - verticalPadding - (rect.y + rect.h) * zoom;
  const x = clampValue(pan.x, Math.min(leftAlignedX, rightAlignedX), Math.max(leftAlignedX, rightAlignedX));
  const y = Math.min(Math.max(pan.y, topAlignedY), bottomAlignedY);
  return clampPan({ zoom, pan: { x, y } }, layout);
}
