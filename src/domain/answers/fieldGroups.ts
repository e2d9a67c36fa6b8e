import type { AnswerField, TextBlock, TextBox, WorksheetContent } from '../content/types';
import { getBoundingRect, getDistanceToRect } from '../geometry/rects';
import type { ImageRect } from '../geometry/types';
import { memoizeByIdentity } from '../memoizeByIdentity';
import { groupCheckboxes } from './groupCheckboxes';
import { groupRuledLines } from './groupRuledLines';
import { getPrintedWords } from './printedWords';

/** The fields that take one answer, which users count as one blank: a box, ruled lines or a question's options. */
export interface FieldGroup extends ImageRect {
  /** The id of the first field. */
  id: string;
  kind: AnswerField['kind'];
  fields: AnswerField[];
}

type PrintedContent = Pick<WorksheetContent, 'answerFields' | 'textBlocks'>;

function buildFieldGroups({ answerFields, textBlocks }: PrintedContent): FieldGroup[] {
  const words = getPrintedWords(textBlocks);
  function filterFields(kind: AnswerField['kind']): AnswerField[] {
    return answerFields.filter((field) => field.kind === kind && !field.isDismissed);
  }
  return [
    ...groupRuledLines(filterFields('line'), words),
    ...filterFields('box').map((field) => [field]),
    ...groupCheckboxes(filterFields('checkbox'), words),
  ].map((fields) => ({ ...getBoundingRect(fields), id: fields[0].id, kind: fields[0].kind, fields }));
}

const getGroupBuilder = memoizeByIdentity((answerFields: AnswerField[]) =>
  memoizeByIdentity((textBlocks: TextBlock[]) => buildFieldGroups({ answerFields, textBlocks })),
);

/** Leaves out dismissed fields. Returns the same array until the fields or the recognised text change. */
export function getFieldGroups(content: PrintedContent): FieldGroup[] {
  return getGroupBuilder(content.answerFields)(content.textBlocks);
}

export function findFieldGroup(content: PrintedContent, fieldId: string | undefined): FieldGroup | undefined {
  return getFieldGroups(content).find((group) => group.fields.some((field) => field.id === fieldId));
}

/** A free box also answers the field that it starts in, for example one typed before detection finished. */
function isAnswerToGroup(textBox: TextBox, group: FieldGroup): boolean {
  if (textBox.fieldId !== undefined) {
    return group.fields.some((field) => field.id === textBox.fieldId);
  }
  // The corner of a box that sits on a line lies above and left of its text.
  const inset = group.kind === 'line' ? group.fields[0].h / 2 : 0;
  return group.kind !== 'checkbox' && getDistanceToRect([textBox.x + inset, textBox.y + inset], group) === 0;
}

export function findAnswerTextBox(group: FieldGroup, textBoxes: readonly TextBox[]): TextBox | undefined {
  return textBoxes.find((textBox) => isAnswerToGroup(textBox, group));
}

/** `lineHeight` is that of the answer, in image pixels. */
export function holdsSingleLine(group: FieldGroup, lineHeight: number): boolean {
  return group.kind === 'line' ? group.fields.length === 1 : group.h < 2 * lineHeight;
}

export function isGroupAnswered(group: FieldGroup, textBoxes: readonly TextBox[]): boolean {
  return group.kind === 'checkbox'
    ? group.fields.some((field) => field.isChecked)
    : findAnswerTextBox(group, textBoxes) !== undefined;
}
