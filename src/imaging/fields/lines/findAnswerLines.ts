import { getHorizontalOverlap } from '../../../domain/geometry/rects';
import type { ImageRect } from '../../../domain/geometry/types';
import type { PageLayout } from '../layout/analyzePage';
import { findHandwritingGuides } from './findHandwritingGuides';
import type { Rule } from './findRules';
import { findWritablePart } from './findWritablePart';
import { isAnswerLine } from './isAnswerLine';
import { findAdjacentRules } from './ruleNeighbors';
import { splitLabeledRule } from './splitLabeledRule';

// Lengths are in text heights.
/** About one line of the body text. */
const FIELD_HEIGHT = 1.9;
/** The lower stroke of a double line has less room. */
const MIN_FIELD_HEIGHT = 0.8;
const MAX_BORDER_DISTANCE = 0.3;

function isBorderOf(rule: Rule, enclosure: ImageRect, textHeight: number): boolean {
  const distance = Math.min(
    Math.abs(enclosure.y - rule.y - rule.h),
    Math.abs(enclosure.y + enclosure.h - rule.y),
  );
  return distance <= MAX_BORDER_DISTANCE * textHeight && getHorizontalOverlap(enclosure, rule) > textHeight;
}

function buildFieldRect(line: Rule, lines: Rule[], textHeight: number): ImageRect {
  const { above } = findAdjacentRules(line, lines);
  const bottom = Math.round(line.y + line.h);
  const top = Math.round(Math.max(bottom - FIELD_HEIGHT * textHeight, above ? above.y + above.h : 0));
  return { x: line.x, y: top, w: line.w, h: bottom - top };
}

/** Returns the writing area above each of `allRules` that takes an answer. */
export function findAnswerLines(allRules: Rule[], enclosures: ImageRect[], page: PageLayout): ImageRect[] {
  const { textHeight } = page;
  const freeRules = allRules.filter(
    (rule) => !rule.isAttached && !enclosures.some((enclosure) => isBorderOf(rule, enclosure, textHeight)),
  );
  const guides = findHandwritingGuides(freeRules, textHeight);
  const lines = freeRules.flatMap((rule) => {
    if (guides.some(([, , baseline]) => baseline === rule)) return [rule];
    if (guides.some((guide) => guide.includes(rule))) return [];
    const labeledParts = splitLabeledRule(rule, page);
    if (labeledParts.length > 0) return labeledParts;
    const part = findWritablePart(rule, page);
    return part !== undefined && isAnswerLine(part, freeRules, page) ? [part] : [];
  });
  return lines
    .map((line) => buildFieldRect(line, lines, textHeight))
    .filter((rect) => rect.h >= MIN_FIELD_HEIGHT * textHeight);
}
