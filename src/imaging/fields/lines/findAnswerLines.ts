import { expandRect, getBoundingRect, getHorizontalOverlap } from '../../../domain/geometry/rects';
import type { ImageRect } from '../../../domain/geometry/types';
import type { Enclosure } from '../boxes/findEnclosures';
import { CORE_INK, measureColumnCoverage, measureRowCoverage } from '../ink/inkMask';
import type { PageLayout } from '../layout/analyzePage';
import { findTextAbove, findTextBelow, findTextBeside } from '../layout/findNearbyText';
import { findRules, type Rule } from './findRules';
import { findWritableParts } from './findWritableParts';

function classify(rule: Rule, rules: Rule[], page: PageLayout): boolean {
  const { textHeight: U, mask } = page;
  const band = { x: rule.x, y: rule.y - U, w: rule.w, h: U };
  const { left, right } = findTextBeside(band, 4 * U, page);
  const neighbors = [left, right].filter((span) => span !== undefined);
  const isInline = neighbors.some((span) => span.baselineY <= rule.y + rule.h + 0.2 * U);
  if (
    rule.w < 4 * U &&
    measureColumnCoverage(mask, { ...rule, y: rule.y + rule.h + 0.15 * U, h: 0.2 * U }, CORE_INK) > 0.4
  )
    return false;
  if (rule.w < 2.2 * U && rule.isDotted)
    return measureRowCoverage(mask, { ...band, x: rule.x - 0.3 * U, w: 0.3 * U }, CORE_INK) === 0;
  if (isInline) return true;
  if (rule.w < 2.5 * U || neighbors.length > 0) return false;
  if (
    rules.some(
      (other) =>
        other !== rule &&
        Math.abs(other.y - rule.y) < 5 * U &&
        getHorizontalOverlap(other, rule) > 0.8 * rule.w,
    )
  )
    return true;
  if (page.textSpans.length === 0 || rule.w < 0.85 * getBoundingRect(page.textSpans).w) return true;
  const above = findTextAbove(rule, page);
  const below = findTextBelow(rule, page);
  return (
    above !== undefined &&
    rule.y - above.baselineY < 4.5 * U &&
    above.x < rule.x + 4 * U &&
    (below === undefined || (below.textHeight < 1.15 * U && below.y - rule.y > U))
  );
}

export function findAnswerLines(enclosures: Enclosure[], page: PageLayout): ImageRect[] {
  const U = page.textHeight;
  const isBorder = (rule: Rule): boolean =>
    enclosures.some(
      (e) =>
        getHorizontalOverlap(e, rule) > 0.5 * Math.min(e.w, rule.w) &&
        (e.w > U || rule.w < 2 * U) &&
        Math.min(Math.abs(e.y - rule.y - rule.h), Math.abs(e.y + e.h - rule.y)) < 0.3 * U,
    );
  const rules = findRules(page)
    .filter((rule) => !rule.isAttached && !isBorder(rule))
    .flatMap((rule) => findWritableParts(rule, page));
  return rules
    .filter((rule) => classify(rule, rules, page))
    .map((rule) => expandRect({ x: rule.x, y: rule.y + rule.h - 1.8 * U, w: rule.w, h: 1.8 * U }, 0));
}
