import type { WorksheetContent } from '../content/types';

/** Returns the blank sheet: its recognised text and answer fields, without text boxes, strokes or ticks. */
export function removeAnswers(content: WorksheetContent): WorksheetContent {
  return {
    textBlocks: content.textBlocks,
    answerFields: content.answerFields.map((field) =>
      field.isChecked ? { ...field, isChecked: false } : field,
    ),
    textBoxes: [],
    strokes: [],
  };
}
