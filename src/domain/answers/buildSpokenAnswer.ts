import type { AnswerField, WorksheetContent } from '../content/types';
import { buildQuestionText } from '../questions/buildQuestionText';
import { findCheckboxLabel, findCheckboxQuestion } from '../questions/checkboxTexts';
import { type AnswerTarget, getTextLineRects } from './answerTargets';

function buildOptionsText(
  firstOption: AnswerField,
  options: AnswerField[],
  content: WorksheetContent,
): string {
  const labels = options.map((option) => findCheckboxLabel(option, content)).filter(Boolean);
  return `${findCheckboxQuestion(firstOption, content)} ${labels.join(', ')}`.trim();
}

function buildSentence(
  { group, textBox }: AnswerTarget,
  content: WorksheetContent,
  pixelsPerPoint: number,
  answerText?: string,
): string {
  const gapRect = group?.fields[0] ?? (textBox && getTextLineRects(textBox, pixelsPerPoint)[0]);
  return gapRect ? buildQuestionText(gapRect, content, answerText) : '';
}

/** Returns the question of `target` with "blank" at its gap, or followed by all its options. */
export function buildSpokenQuestion(
  target: AnswerTarget,
  content: WorksheetContent,
  pixelsPerPoint: number,
): string {
  const { group } = target;
  return group?.kind === 'checkbox'
    ? buildOptionsText(group.fields[0], group.fields, content)
    : buildSentence(target, content, pixelsPerPoint);
}

/** Returns the question of `target` with the typed answer in its gap, or followed by the ticked options. */
export function buildSpokenAnswer(
  target: AnswerTarget,
  content: WorksheetContent,
  pixelsPerPoint: number,
): string {
  const { group, textBox } = target;
  if (group?.kind === 'checkbox') {
    const checkedOptions = group.fields.filter((field) => field.isChecked);
    return buildOptionsText(group.fields[0], checkedOptions, content);
  }
  return buildSentence(target, content, pixelsPerPoint, textBox?.text.trim());
}
