import type { TextBox, WorksheetContent } from '../content/types';

export function isBlankTextBox(textBox: TextBox): boolean {
  return textBox.text.trim() === '';
}

/** Replaces what the platforms draw differently: tabs, and line breaks other than a line feed. */
export function normalizeTypedText(text: string): string {
  return text.replace(/\r\n?/g, '\n').replace(/\t/g, ' ');
}

export function removeTextBox(content: WorksheetContent, textBoxId: string): WorksheetContent {
  const textBoxes = content.textBoxes.filter((textBox) => textBox.id !== textBoxId);
  return textBoxes.length === content.textBoxes.length ? content : { ...content, textBoxes };
}

/** Replaces the box with the id of `textBox`, or adds it on top. A blank box is removed, never stored. */
export function writeTextBox(content: WorksheetContent, textBox: TextBox): WorksheetContent {
  if (isBlankTextBox(textBox)) {
    return removeTextBox(content, textBox.id);
  }
  const textBoxes = [...content.textBoxes];
  const index = textBoxes.findIndex((candidate) => candidate.id === textBox.id);
  if (index === -1) {
    textBoxes.push({ ...textBox, z: (textBoxes.at(-1)?.z ?? -1) + 1 });
  } else {
    textBoxes[index] = textBox;
  }
  return { ...content, textBoxes };
}
