import type { Rule } from './findRules';
import { findAdjacentRules, haveSameExtent } from './ruleNeighbors';

/** Three rules that guide one line of handwriting. */
export type HandwritingGuide = [top: Rule, midline: Rule, baseline: Rule];

// Lengths are in text heights.
const MAX_GUIDE_HEIGHT = 6;
const MAX_MIDLINE_OFFSET = 0.3;

/** Returns each dashed rule that lies halfway between two solid ones, together with them. */
export function findHandwritingGuides(rules: Rule[], textHeight: number): HandwritingGuide[] {
  return rules
    .filter((rule) => rule.isDotted)
    .flatMap((midline): HandwritingGuide[] => {
      const { above, below } = findAdjacentRules(midline, rules);
      if (above === undefined || below === undefined) return [];
      const isGuide =
        [above, below].every(
          (rule) => !rule.isDotted && !rule.isAttached && haveSameExtent(rule, midline, textHeight),
        ) &&
        below.y - above.y <= MAX_GUIDE_HEIGHT * textHeight &&
        Math.abs(midline.y - (above.y + below.y) / 2) <= MAX_MIDLINE_OFFSET * textHeight;
      return isGuide ? [[above, midline, below]] : [];
    });
}
