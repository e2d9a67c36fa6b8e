import type { AnswerField, TextBox, WorksheetContent } from '../content/types';
import { findNearestRect } from '../geometry/rects';
import type { ImagePoint, ImageRect } from '../geometry/types';
import { sortInReadingOrder } from '../questions/sortInReadingOrder';
import { layoutTextBox } from '../text/layoutTextBox';
import { type FieldGroup, findAnswerTextBox, getFieldGroups } from './fieldGroups';

/** One stop of Next and Previous: a field group, a free text box, or a group with the box that answers it. */
export interface AnswerTarget {
  group?: FieldGroup | null;
  textBox?: TextBox | null;
}

/** Returns the rectangle that the text of each line covers, which can be much narrower than the box. */
export function getTextLineRects(textBox: TextBox, pixelsPerPoint: number): ImageRect[] {
  const { lines, lineHeight, padding } = layoutTextBox(textBox, pixelsPerPoint);
  return lines.map((line, index) => ({
    x: line.x,
    y: textBox.y + padding + index * lineHeight,
    w: Math.max(line.width, lineHeight / 2),
    h: lineHeight,
  }));
}

/** Returns every field group and every text box that answers none, in reading order. */
export function listAnswerTargets(content: WorksheetContent, pixelsPerPoint: number): AnswerTarget[] {
  const targetsByRect = new Map<ImageRect, AnswerTarget>();
  const freeTextBoxes = new Set(content.textBoxes);
  for (const group of getFieldGroups(content)) {
    const textBox = findAnswerTextBox(group, content.textBoxes);
    targetsByRect.set(group.fields[0], { group, textBox });
    if (textBox) {
      freeTextBoxes.delete(textBox);
    }
  }
  for (const textBox of freeTextBoxes) {
    targetsByRect.set(getTextLineRects(textBox, pixelsPerPoint)[0], { textBox });
  }
  return sortInReadingOrder([...targetsByRect.keys()], content.textBlocks).map((rect) =>
    targetsByRect.get(rect)!,
  );
}

/** Where a target is in the reading order of its page. */
export interface AnswerPosition {
  /** From 1. A field group is counted among the field groups, and a free box among the free boxes. */
  ordinal: number;
  count: number;
  previousTarget?: AnswerTarget;
  nextTarget?: AnswerTarget;
}

/** `content` must hold the group or the text box of the target. */
export function findAnswerPosition(
  { group, textBox }: AnswerTarget,
  content: WorksheetContent,
  pixelsPerPoint: number,
): AnswerPosition {
  const targets = listAnswerTargets(content, pixelsPerPoint);
  const index = targets.findIndex((target) =>
    group ? target.group?.id === group.id : target.textBox === textBox,
  );
  const peerTargets = targets.filter((target) => Boolean(target.group) === Boolean(group));
  return {
    ordinal: peerTargets.indexOf(targets[index]) + 1,
    count: peerTargets.length,
    previousTarget: targets[index - 1],
    nextTarget: targets[index + 1],
  };
}

export type TapTarget =
  | { kind: 'textBox'; textBox: TextBox }
  | { kind: 'fieldGroup'; group: FieldGroup }
  | { kind: 'checkbox'; field: AnswerField };

/** Returns what is nearest to `point` within `maxDistance`. Typed text wins over the field under it. */
export function findTapTarget(
  content: WorksheetContent,
  point: ImagePoint,
  maxDistance: number,
  pixelsPerPoint: number,
): TapTarget | undefined {
  const areas: (ImageRect & { target: TapTarget })[] = [];
  for (const group of getFieldGroups(content)) {
    if (group.kind === 'checkbox') {
      group.fields.forEach((field) => areas.push({ ...field, target: { kind: 'checkbox', field } }));
    } else {
      areas.push({ ...group, target: { kind: 'fieldGroup', group } });
    }
  }
  for (const textBox of content.textBoxes) {
    for (const rect of getTextLineRects(textBox, pixelsPerPoint)) {
      areas.push({ ...rect, target: { kind: 'textBox', textBox } });
    }
  }
  return findNearestRect(areas, point, maxDistance)?.target;
}
