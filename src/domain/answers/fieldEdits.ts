import type { WorksheetContent } from '../content/types';
import type { FieldGroup } from './fieldGroups';

export function toggleCheckboxField(content: WorksheetContent, fieldId: string): WorksheetContent {
  const answerFields = content.answerFields.map((field) =>
    field.id === fieldId ? { ...field, isChecked: !field.isChecked } : field,
  );
  return { ...content, answerFields };
}

/** Marks the fields of `group` as false detections. Text typed in them stays, as a free box. */
export function dismissFieldGroup(content: WorksheetContent, group: FieldGroup): WorksheetContent {
  const fieldIds = new Set<string | undefined>(group.fields.map((field) => field.id));
  return {
    ...content,
    answerFields: content.answerFields.map((field) =>
      fieldIds.has(field.id) ? { ...field, isChecked: false, isDismissed: true } : field,
    ),
    textBoxes: content.textBoxes.map((textBox) =>
      fieldIds.has(textBox.fieldId) ? { ...textBox, fieldId: undefined } : textBox,
    ),
  };
}
