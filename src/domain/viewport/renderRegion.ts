import { clampValue } from '../geometry/clampValue';
import type { ImageRect } from '../geometry/types';
import type { ViewportLayout } from './viewportLimits';
import { getVisibleCenter } from './viewportNavigation';
import { convertToImagePoint, type ViewportTransform } from './viewportTransform';

/**
 * Android allocates a bitmap of each Svg's layout size, so an Svg cannot cover a zoomed page. Its area is at
 * most this factor squared times the viewport's, which holds a whole page fitted to a tablet in landscape.
 */
const OVERSCAN_FACTOR = 1.5;

export function getVisibleRect(transform: ViewportTransform, { size }: ViewportLayout): ImageRect {
  const [x, y] = convertToImagePoint({ x: 0, y: 0 }, transform);
  return { x, y, w: size.width / transform.zoom, h: size.height / transform.zoom };
}

/** Returns the part of the page that vector layers draw: the visible part and what a short pan uncovers. */
export function getRenderRegion(transform: ViewportTransform, layout: ViewportLayout): ImageRect {
  const { page } = layout;
  const visibleRect = getVisibleRect(transform, layout);
  const maxArea = visibleRect.w * visibleRect.h * OVERSCAN_FACTOR ** 2;
  const w = Math.min(page.width, visibleRect.w * OVERSCAN_FACTOR);
  const h = Math.min(page.height, maxArea / w);
  const [centerX, centerY] = getVisibleCenter(transform, layout);
  return {
    x: clampValue(centerX - w / 2, 0, page.width - w),
    y: clampValue(centerY - h / 2, 0, page.height - h),
    w,
    h,
  };
}
