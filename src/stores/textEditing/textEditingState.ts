import type { AnswerPosition } from '../../domain/answers/answerTargets';
import type { FieldGroup } from '../../domain/answers/fieldGroups';
import type { ColorKey } from '../../domain/content/inkColors';
import type { TextBox } from '../../domain/content/types';
import type { ImagePoint, ImageRect } from '../../domain/geometry/types';

interface TextRange {
  start: number;
  end: number;
}

export interface TextSelection {
  /** Null when checkboxes are selected. It is part of the page's content only while it has text. */
  textBox: TextBox | null;
  /** The page's boxes without `textBox`, or null without one. Typing leaves the array unchanged. */
  otherTextBoxes: TextBox[] | null;
  group: FieldGroup | null;
  /** The bounds of `textBox`, or else of `group`. The object changes only when its values do. */
  selectionRect: ImageRect | null;
  position: AnswerPosition | null;
  /** True while the text input should have the keyboard. */
  isTyping: boolean;
  /** As last reported by the text input; null for the end of the text. */
  caretRange: TextRange | null;
  /** Where the app has put the caret, until the user types or moves it. */
  requestedCaret: TextRange | null;
}

export const EMPTY_SELECTION: TextSelection = {
  textBox: null,
  otherTextBoxes: null,
  group: null,
  selectionRect: null,
  position: null,
  isTyping: false,
  caretRange: null,
  requestedCaret: null,
};

export interface SelectionActions {
  /** Selects the text or field within `maxDistance` of `point`, toggles a checkbox, or starts a free box. */
  selectAtPoint(point: ImagePoint, maxDistance: number): void;
  addTextBox(point: ImagePoint): void;
  /** Selects a box without opening the keyboard. */
  selectTextBox(textBoxId: string): void;
  clearSelection(): void;
  setIsTyping(isTyping: boolean): void;
}

export interface TextBoxActions {
  /** Refuses, with a message, text that cannot fit on the page. */
  setText(text: string): void;
  setCaretRange(range: TextRange): void;
  /** Replaces the caret range with `text`. */
  insertText(text: string): void;
  /** Applies to the selected box and to new ones. Calls share an undo step until `finishEditStep`. */
  setFontSize(fontSize: number): void;
  setColor(color: ColorKey): void;
  finishEditStep(): void;
  setFrame(frame: Pick<ImageRect, 'x' | 'y' | 'w'>): void;
  /** Adds `offsetPoints` to the frame. Consecutive calls share an undo step. */
  nudgeFrame(offsetPoints: Partial<Pick<ImageRect, 'x' | 'y' | 'w'>>): void;
  duplicateTextBox(): void;
  deleteTextBox(): void;
}

export interface AnswerActions {
  /** Moves on in reading order, across pages. After the last answer it clears the selection. */
  selectNextAnswer(): Promise<void>;
  selectPreviousAnswer(): Promise<void>;
  selectFirstAnswer(): Promise<void>;
  /** Switches to Text mode and selects the first unanswered field of the open item. */
  selectFirstEmptyAnswer(): Promise<void>;
  dismissField(): void;
  speakQuestion(): void;
  speakAnswer(): void;
  /** Speaks the typed text without its question. */
  speakTextBox(): void;
  setReadQuestionsAloud(isEnabled: boolean): void;
}

export type TextEditingState = TextSelection & SelectionActions & TextBoxActions & AnswerActions;
