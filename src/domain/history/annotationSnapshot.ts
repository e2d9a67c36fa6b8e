import type { AnswerField, TextBox, WorksheetContent } from '../content/types';
import { areSameStrokes } from '../drawing/areSameStrokes';

/**
 * What the user has added to a page. It shares its arrays with the content. Of `answerFields` only
 * `isChecked` and `isDismissed` count.
 */
export type AnnotationSnapshot = Pick<WorksheetContent, 'textBoxes' | 'strokes' | 'answerFields'>;

export function takeSnapshot({ textBoxes, strokes, answerFields }: WorksheetContent): AnnotationSnapshot {
  return { textBoxes, strokes, answerFields };
}

function areTextBoxesEqual(first: TextBox, second: TextBox): boolean {
  if (first === second) {
    return true;
  }
  const keys = Object.keys({ ...first, ...second }) as (keyof TextBox)[];
  return keys.every((key) => first[key] === second[key]);
}

function haveEqualTextBoxes(first: AnnotationSnapshot, second: AnnotationSnapshot): boolean {
  return (
    first.textBoxes.length === second.textBoxes.length &&
    first.textBoxes.every((textBox, index) => areTextBoxesEqual(textBox, second.textBoxes[index]))
  );
}

/** Copies the flags of `sourceFields` to `fields` by id. Returns `fields` itself when none differs. */
function copyFieldFlags(fields: AnswerField[], sourceFields: AnswerField[]): AnswerField[] {
  const sourceFieldsById = new Map(sourceFields.map((field) => [field.id, field]));
  const updatedFields = fields.map((field) => {
    const source = sourceFieldsById.get(field.id);
    const hasEqualFlags =
      Boolean(field.isChecked) === Boolean(source?.isChecked) &&
      Boolean(field.isDismissed) === Boolean(source?.isDismissed);
    return hasEqualFlags
      ? field
      : { ...field, isChecked: source?.isChecked, isDismissed: source?.isDismissed };
  });
  return updatedFields.every((field, index) => field === fields[index]) ? fields : updatedFields;
}

export function areSnapshotsEqual(first: AnnotationSnapshot, second: AnnotationSnapshot): boolean {
  return (
    areSameStrokes(first.strokes, second.strokes) &&
    haveEqualTextBoxes(first, second) &&
    copyFieldFlags(second.answerFields, first.answerFields) === second.answerFields
  );
}

/** Returns `content` with the annotations of `snapshot`. Recognised text and detected fields are kept. */
export function restoreSnapshot(content: WorksheetContent, snapshot: AnnotationSnapshot): WorksheetContent {
  return {
    ...content,
    strokes: snapshot.strokes,
    textBoxes: snapshot.textBoxes,
    answerFields: copyFieldFlags(content.answerFields, snapshot.answerFields),
  };
}
