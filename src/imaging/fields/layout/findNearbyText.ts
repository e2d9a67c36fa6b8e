import { getHorizontalOverlap, getVerticalOverlap } from '../../../domain/geometry/rects';
import type { ImageRect } from '../../../domain/geometry/types';
import type { PageLayout } from './analyzePage';
import type { TextSpan } from './findTextSpans';

/** Returns the nearest span on each side of `rect` that is level with it and within `maxDistance` pixels. */
export function findTextBeside(
  rect: ImageRect,
  maxDistance: number,
  page: PageLayout,
): { left?: TextSpan; right?: TextSpan } {
  const spans = page.textSpans
    .filter((span) => getVerticalOverlap(span, rect) > Math.min(span.h, rect.h) / 3)
    .filter((span) => getHorizontalOverlap(span, rect) >= -maxDistance)
    .sort((first, second) => getHorizontalOverlap(second, rect) - getHorizontalOverlap(first, rect));
  return {
    left: spans.find((span) => span.x < rect.x),
    right: spans.find((span) => span.x + span.w > rect.x + rect.w),
  };
}

/** Returns the nearest span straight above `rect`. */
export function findTextAbove(rect: ImageRect, page: PageLayout): TextSpan | undefined {
  return page.textSpans
    .filter((span) => span.baselineY <= rect.y && getHorizontalOverlap(span, rect) > 0)
    .sort((first, second) => second.baselineY - first.baselineY)[0];
}

/** Returns the nearest span straight below `rect`. */
export function findTextBelow(rect: ImageRect, page: PageLayout): TextSpan | undefined {
  return page.textSpans
    .filter((span) => span.y >= rect.y && getHorizontalOverlap(span, rect) > 0)
    .sort((first, second) => first.y - second.y)[0];
}
