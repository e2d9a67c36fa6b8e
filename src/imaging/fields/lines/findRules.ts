import { getBoundingRect } from '../../../domain/geometry/rects';
import type { ImageRect } from '../../../domain/geometry/types';
import { countColumnPixels, type InkMask, measureColumnCoverage } from '../ink/inkMask';
import type { PageLayout } from '../layout/analyzePage';
import { chainRects } from '../layout/chainRects';
import { findRuleSegments, MAX_DASH_WIDTH, type RuleSegment } from './findRuleSegments';

/** A horizontal line of any style and purpose. The rectangle follows its middle, where the page is bowed. */
export interface Rule extends ImageRect {
  /** True for dots and dashes. */
  isDotted: boolean;
  /** True when it has no core ink. */
  isPale: boolean;
  /** True when it touches a frame, a table or a drawing. */
  isAttached: boolean;
  /** The y of its highest pixel. */
  topY: number;
}

// Lengths are in text heights.
const MIN_RULE_WIDTH = 1.25;
const MAX_DOT_GAP = 1.1;
/** The break between two underscores, or where a descender crosses an underline. */
const MAX_STROKE_GAP = 0.4;
const MAX_VERTICAL_STEP = 0.16;
const MAX_DOT_PITCH = 2;

const MIN_DOT_COUNT = 3;
const MAX_DOTTED_COVERAGE = 0.85;
/** The mean distance of a rule's segments from its centre line, as a fraction of its width. */
const MAX_BOW = 0.007;

function canFollowSegment(previous: RuleSegment, next: RuleSegment, textHeight: number): boolean {
  const gap = next.x - previous.x - previous.w;
  const areDashes = Math.max(previous.w, next.w) <= MAX_DASH_WIDTH * textHeight;
  const isLevel = Math.abs(next.startY - previous.endY) <= MAX_VERTICAL_STEP * textHeight;
  return isLevel && (areDashes || gap <= MAX_STROKE_GAP * textHeight);
}

function computeMeanByWidth(segments: RuleSegment[], getValue: (segment: RuleSegment) => number): number {
  const totalWidth = segments.reduce((sum, segment) => sum + segment.w, 0);
  return segments.reduce((sum, segment) => sum + segment.w * getValue(segment), 0) / totalWidth;
}

function getMiddleY(segment: RuleSegment): number {
  return segment.y + segment.h / 2;
}

/** Returns false for the level part of a dashed curve. */
function isStraight(segments: RuleSegment[]): boolean {
  const middleY = computeMeanByWidth(segments, getMiddleY);
  const deviation = computeMeanByWidth(segments, (segment) => Math.abs(getMiddleY(segment) - middleY));
  return deviation <= 1 + MAX_BOW * getBoundingRect(segments).w;
}

function countDots(bounds: ImageRect, mask: InkMask): number {
  let dotCount = 0;
  let wasInked = false;
  for (let x = bounds.x; x < bounds.x + bounds.w; x++) {
    const isInked = countColumnPixels(mask, x, bounds.y, bounds.y + bounds.h) > 0;
    if (isInked && !wasInked) dotCount++;
    wasInked = isInked;
  }
  return dotCount;
}

function buildRule(segments: RuleSegment[], { mask, textHeight }: PageLayout): Rule {
  const bounds = getBoundingRect(segments);
  const thickness = computeMeanByWidth(segments, (segment) => segment.thickness);
  const coverage = measureColumnCoverage(mask, bounds);
  const minDotCount = Math.max(MIN_DOT_COUNT, bounds.w / (MAX_DOT_PITCH * textHeight));
  return {
    x: bounds.x,
    y: computeMeanByWidth(segments, getMiddleY) - thickness / 2,
    w: bounds.w,
    h: thickness,
    isDotted: coverage <= MAX_DOTTED_COVERAGE && countDots(bounds, mask) >= minDotCount,
    isPale: coverage === 0,
    isAttached: segments.some((segment) => segment.isAttached),
    topY: bounds.y,
  };
}

/** Returns the page's solid, dashed and dotted horizontal lines from top to bottom. */
export function findRules(page: PageLayout): Rule[] {
  const { textHeight } = page;
  return chainRects(findRuleSegments(page), MAX_DOT_GAP * textHeight, (previous, next) =>
    canFollowSegment(previous, next, textHeight),
  )
    .filter((segments) => getBoundingRect(segments).w >= MIN_RULE_WIDTH * textHeight && isStraight(segments))
    .map((segments) => buildRule(segments, page))
    .sort((first, second) => first.y - second.y);
}
