import type { TextBox } from '../content/types';
import { clampValue } from '../geometry/clampValue';
import type { PageMetrics } from '../geometry/pageMetrics';
import { clampTextBoxToPage } from '../text/fitTextBoxOnPage';
import { layoutTextBox } from '../text/layoutTextBox';
import { DESCENT_EMS } from '../text/measureText';
import { getTextBoxMetrics, LINE_HEIGHT_EMS, MIN_FONT_SIZE } from '../text/textBoxMetrics';
import type { FieldGroup } from './fieldGroups';
import { getRuleY } from './groupRuledLines';

/** Keeps text off the border of a printed box. */
const BOX_INSET_POINTS = 3;
const MAX_BOX_INSET_FRACTION = 0.05;
/** A printed box that holds fewer lines than this centres its text vertically; a taller one starts at the top. */
const MIN_TOP_ALIGNED_LINE_COUNT = 3;

interface Placement {
  textBox: TextBox;
  maxLineCount: number;
}

/** Returns undefined for a single field. */
function getRuleSpacing({ fields }: FieldGroup): number | undefined {
  const gapCount = fields.length - 1;
  return gapCount === 0 ? undefined : (getRuleY(fields[gapCount]) - getRuleY(fields[0])) / gapCount;
}

function positionOnRules(textBox: TextBox, group: FieldGroup, pixelsPerPoint: number): Placement {
  const rules = group.fields;
  const x = Math.max(...rules.map((rule) => rule.x));
  const width = Math.min(...rules.map((rule) => rule.x + rule.w)) - x;
  const lineHeight = getRuleSpacing(group);
  const { baselineOffset, fontSizePixels } = getTextBoxMetrics({ ...textBox, lineHeight }, pixelsPerPoint);
  const y = getRuleY(rules[0]) - DESCENT_EMS * fontSizePixels - baselineOffset;
  return { textBox: { ...textBox, x, y, width, lineHeight }, maxLineCount: rules.length };
}

function positionInBox(textBox: TextBox, group: FieldGroup, pixelsPerPoint: number): Placement {
  const inset = Math.min(BOX_INSET_POINTS * pixelsPerPoint, MAX_BOX_INSET_FRACTION * group.w);
  const sizedTextBox = { ...textBox, x: group.x + inset, width: group.w - 2 * inset };
  const { height, lineHeight } = layoutTextBox(sizedTextBox, pixelsPerPoint);
  const maxLineCount = Math.max(1, Math.floor(group.h / lineHeight));
  const centeredOffset = (group.h - height) / 2;
  const offsetY = maxLineCount < MIN_TOP_ALIGNED_LINE_COUNT ? centeredOffset : inset;
  return { textBox: { ...sizedTextBox, y: group.y + Math.max(offsetY, -inset) }, maxLineCount };
}

/**
 * Puts `textBox` on the lines or in the box of `group`, at the largest size up to its own `fontSize` at which
 * its text fits. Text that is too long at the smallest size continues below the field.
 */
export function fitTextBoxToGroup(textBox: TextBox, group: FieldGroup, page: PageMetrics): TextBox {
  const { pixelsPerPoint } = page;
  const positionTextBox = group.kind === 'line' ? positionOnRules : positionInBox;
  const rowHeightPoints = (getRuleSpacing(group) ?? group.h) / pixelsPerPoint;
  let fontSize = clampValue(textBox.fontSize, MIN_FONT_SIZE, Math.floor(rowHeightPoints / LINE_HEIGHT_EMS));
  let placement = positionTextBox({ ...textBox, fontSize }, group, pixelsPerPoint);
  while (
    fontSize > MIN_FONT_SIZE &&
    layoutTextBox(placement.textBox, pixelsPerPoint).lines.length > placement.maxLineCount
  ) {
    fontSize -= 1;
    placement = positionTextBox({ ...textBox, fontSize }, group, pixelsPerPoint);
  }
  return clampTextBoxToPage({ ...placement.textBox, fieldId: group.id }, page);
}
