import { getBoundingRect } from '../../../domain/geometry/rects';
import type { ImageRect } from '../../../domain/geometry/types';
import { computeQuantile } from '../computeQuantile';
import { CORE_INK, measureColumnCoverage } from '../ink/inkMask';
import type { PageLayout } from '../layout/analyzePage';
import { chainRects } from '../layout/chainRects';
import { findRuleSegments, type RuleSegment } from './findRuleSegments';

/** A horizontal line of any style and purpose. The rectangle follows its middle, where the page is bowed. */
export interface Rule extends ImageRect {
  /** True for dots and dashes. */
  isDotted: boolean;
  /** True when it touches a frame, a table or a drawing. */
  isAttached: boolean;
  segments: RuleSegment[];
}

// Lengths are in text heights.
const MIN_RULE_WIDTH = 1.25;
const MAX_DOT_GAP = 1;
/** The break between two underscores, or where a descender crosses an underline. */
const MAX_STROKE_GAP = 0.4;
const MAX_DASH_WIDTH = 1.2;
const MAX_VERTICAL_STEP = 0.16;

const MIN_DOT_COUNT = 3;

function canFollowSegment(previous: RuleSegment, next: RuleSegment, textHeight: number): boolean {
  const gap = next.x - previous.x - previous.w;
  if (gap < 0) return next.startY >= previous.y && next.startY <= previous.y + previous.h;
  const areDashes = Math.max(previous.w, next.w) <= MAX_DASH_WIDTH * textHeight;
  const isLevel = Math.abs(next.startY - previous.endY) <= MAX_VERTICAL_STEP * textHeight;
  return isLevel && (areDashes || gap <= MAX_STROKE_GAP * textHeight);
}

function buildRule(segments: RuleSegment[], page: PageLayout): Rule {
  const bounds = getBoundingRect(segments);
  const thickness = computeQuantile(
    segments.map((segment) => segment.thickness),
    0.5,
  );
  const dotCount = segments.filter((segment) => segment.w <= MAX_DASH_WIDTH * page.textHeight).length;
  return {
    x: bounds.x,
    y: bounds.y + (bounds.h - thickness) / 2,
    w: bounds.w,
    h: thickness,
    isDotted:
      dotCount >= Math.max(MIN_DOT_COUNT, bounds.w / (2 * page.textHeight)) &&
      measureColumnCoverage(page.mask, bounds, CORE_INK) < 0.9,
    isAttached: segments.some((segment) => segment.isAttached),
    segments,
  };
}

/** Returns the page's solid, dashed and dotted horizontal lines from top to bottom. */
export function findRules(page: PageLayout): Rule[] {
  const { textHeight } = page;
  return chainRects(findRuleSegments(page), MAX_DOT_GAP * textHeight, (previous, next) =>
    canFollowSegment(previous, next, textHeight),
  )
    .filter((segments) => getBoundingRect(segments).w >= MIN_RULE_WIDTH * textHeight)
    .map((segments) => buildRule(segments, page))
    .sort((first, second) => first.y - second.y);
}
