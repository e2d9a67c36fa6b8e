import type { WorksheetContent } from '../content/types';

function listAnswerKeys({ textBoxes, strokes, answerFields }: WorksheetContent): string[] {
  return [
    ...textBoxes.map((textBox) => `text ${textBox.id} ${textBox.text}`),
    ...strokes.map((stroke) => `stroke ${stroke.points.join()}`),
    ...answerFields.filter((field) => field.isChecked).map((field) => `tick ${field.id}`),
  ];
}

/** Returns whether every typed answer, stroke and tick of `subset` is also in `superset`. */
export function containsAllAnswers(superset: WorksheetContent, subset: WorksheetContent): boolean {
  const answerKeys = new Set(listAnswerKeys(superset));
  return listAnswerKeys(subset).every((key) => answerKeys.has(key));
}
