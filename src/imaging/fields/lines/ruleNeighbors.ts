import { getHorizontalOverlap } from '../../../domain/geometry/rects';
import type { Rule } from './findRules';

/** In text heights. Dotted lines of one width may differ by a dot at each end. */
const MAX_END_DIFFERENCE = 1.5;

export function haveSameExtent(first: Rule, second: Rule, textHeight: number): boolean {
  const difference = Math.max(
    Math.abs(first.x - second.x),
    Math.abs(first.x + first.w - second.x - second.w),
  );
  return difference <= MAX_END_DIFFERENCE * textHeight;
}

/** Returns the nearest of `rules`, which run from top to bottom, that span most of the width of `rule`. */
export function findAdjacentRules(rule: Rule, rules: Rule[]): { above?: Rule; below?: Rule } {
  const column = rules.filter((other) => getHorizontalOverlap(other, rule) > rule.w / 2);
  return {
    above: column.filter((other) => other.y < rule.y).pop(),
    below: column.find((other) => other.y > rule.y),
  };
}
