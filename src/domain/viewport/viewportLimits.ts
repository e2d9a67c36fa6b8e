import { clampValue } from '../geometry/clampValue';
import type { Size } from '../geometry/types';
import type { ViewportTransform } from './viewportTransform';

/** Relative to the fitted zoom. */
const MAX_ZOOM_FACTOR = 8;

/** A narrow strip fitted to the width would show only a few lines, so its fitted height is limited. */
const MAX_FITTED_HEIGHT_TO_WIDTH_RATIO = 1.6;

/** A page that is shorter than the viewport has this share of the free height above it; bars float below. */
const TOP_SPACE_FRACTION = 0.3;

export interface ViewportLayout {
  /** In image pixels. */
  page: Size;
  /** In screen points, like the remaining properties. */
  size: Size;
  /** The gap around the fitted page. */
  margin: number;
  /** The heights that bars and the keyboard cover at the top and bottom of the viewport. */
  topInset: number;
  bottomInset: number;
}

export type Range = [minimum: number, maximum: number];

/** Returns the zoom at which the page fills the width of the viewport. */
export function getFittedZoom({ page, size, margin }: ViewportLayout): number {
  const availableWidth = size.width - 2 * margin;
  const maxHeight = Math.max(size.height - 2 * margin, availableWidth * MAX_FITTED_HEIGHT_TO_WIDTH_RATIO);
  return Math.min(availableWidth / page.width, maxHeight / page.height);
}

/** The minimum shows the whole page. */
export function getZoomRange(layout: ViewportLayout): Range {
  const fittedZoom = getFittedZoom(layout);
  const wholePageZoom = (layout.size.height - 2 * layout.margin) / layout.page.height;
  return [Math.min(fittedZoom, wholePageZoom), fittedZoom * MAX_ZOOM_FACTOR];
}

/** Each edge of the page can be moved just clear of the insets, and no farther. */
export function getPanRanges(layout: ViewportLayout, zoom: number): { x: Range; y: Range } {
  'worklet';
  const { page, size, margin, topInset, bottomInset } = layout;
  const freeWidth = size.width - page.width * zoom;
  const freeHeight = size.height - page.height * zoom;
  const restingY = freeHeight * TOP_SPACE_FRACTION;
  return {
    x: [Math.min(freeWidth - margin, freeWidth / 2), Math.max(margin, freeWidth / 2)],
    y: [Math.min(freeHeight - bottomInset - margin, restingY), Math.max(topInset + margin, restingY)],
  };
}

export function clampPan({ zoom, pan }: ViewportTransform, layout: ViewportLayout): ViewportTransform {
  const ranges = getPanRanges(layout, zoom);
  return { zoom, pan: { x: clampValue(pan.x, ...ranges.x), y: clampValue(pan.y, ...ranges.y) } };
}
