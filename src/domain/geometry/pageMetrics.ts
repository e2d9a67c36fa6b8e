import type { Size } from './types';

const LETTER_SHORT_EDGE_POINTS = 612;
const LETTER_LONG_EDGE_POINTS = 792;

/** The size of a page in image pixels, with the factor that converts font sizes and stroke widths. */
export interface PageMetrics extends Size {
  /** Image pixels in one printed point when the page is fitted to Letter paper. */
  pixelsPerPoint: number;
}

export function getPageMetrics(page: { imageWidth: number; imageHeight: number }): PageMetrics {
  const { imageWidth: width, imageHeight: height } = page;
  const pixelsPerPoint = Math.max(
    Math.min(width, height) / LETTER_SHORT_EDGE_POINTS,
    Math.max(width, height) / LETTER_LONG_EDGE_POINTS,
  );
  return { width, height, pixelsPerPoint };
}
