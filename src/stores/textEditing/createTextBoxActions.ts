import { shallow } from 'zustand/vanilla/shallow';

import { findAnswerTextBox, findFieldGroup } from '../../domain/answers/fieldGroups';
import { fitTextBoxToGroup } from '../../domain/answers/fitTextBoxToGroup';
import type { TextBox } from '../../domain/content/types';
import { getHorizontalOverlap, getVerticalOverlap } from '../../domain/geometry/rects';
import type { ImageRect } from '../../domain/geometry/types';
import { exceedsMaxTextLength, fitTextBoxOnPage } from '../../domain/text/fitTextBoxOnPage';
import { getTextBoxRect } from '../../domain/text/layoutTextBox';
import { applyFontSize, buildDuplicateTextBox } from '../../domain/text/positionTextBox';
import {
  isBlankTextBox,
  normalizeTypedText,
  removeTextBox,
  writeTextBox,
} from '../../domain/text/textBoxEdits';
import type { ToastMessage } from '../../services/notifier';
import type { EditingSession, TextEditingDependencies } from './createEditingSession';
import type { TextBoxActions } from './textEditingState';

const TEXT_TOO_LONG_MESSAGE: ToastMessage = {
  kind: 'error',
  title: "That won't fit on the page",
  detail: 'Use less text or a smaller size.',
};

/** An edit that removes this many characters is a cut or a replaced selection; an emoji is shorter. */
const MIN_RANGE_DELETION_LENGTH = 12;

export function createTextBoxActions(
  session: EditingSession,
  {
    editorStore,
    contentStore,
    settingsStore,
    notifier,
    idGenerator,
    hapticFeedback,
  }: TextEditingDependencies,
): TextBoxActions {
  let isSaving = false;

  /** Stores `textBox` as the selected box. Edits of one `editKind` share an undo step. */
  function saveTextBox(textBox: TextBox, editKind?: 'typing' | 'fontSize' | 'nudge'): void {
    const page = session.getPage();
    const fittedTextBox = fitTextBoxOnPage(textBox, page);
    if (!fittedTextBox) {
      notifier.displayToast(TEXT_TOO_LONG_MESSAGE);
      return;
    }
    isSaving = true;
    const coalescingKey = editKind && `${editKind}:${session.stepNumber}`;
    editorStore.getState().applyEdit((content) => writeTextBox(content, fittedTextBox), coalescingKey);
    isSaving = false;
    const savedTextBox = readStoredTextBox(fittedTextBox);
    const rect = getTextBoxRect(savedTextBox, page.pixelsPerPoint);
    const { selectionRect } = session.getSelection();
    session.setSelection({
      textBox: savedTextBox,
      selectionRect: shallow(rect, selectionRect) ? selectionRect : rect,
    });
  }

  /** Text that the content lacks was undone or refused, and leaves an empty draft. */
  function readStoredTextBox(textBox: TextBox): TextBox {
    const storedTextBox = session.getContent().textBoxes.find(({ id }) => id === textBox.id);
    return storedTextBox ?? (isBlankTextBox(textBox) ? textBox : { ...textBox, text: '' });
  }

  function saveText(text: string): void {
    const { textBox, group } = session.getSelection();
    if (!textBox || text === textBox.text) {
      return;
    }
    // In the step that typed the text, the deletion would leave nothing for Undo to restore.
    if (textBox.text.length - text.length >= MIN_RANGE_DELETION_LENGTH) {
      session.stepNumber += 1;
    }
    if (group && session.isAutoFitting && !exceedsMaxTextLength(text)) {
      const fontSize = settingsStore.getState().settings.lastFontSize;
      saveTextBox(fitTextBoxToGroup({ ...textBox, text, fontSize }, group, session.getPage()), 'typing');
    } else {
      saveTextBox({ ...textBox, text }, 'typing');
    }
  }

  function saveFrame(frame: Pick<ImageRect, 'x' | 'y' | 'w'>, editKind?: 'nudge'): void {
    const { textBox, group, selectionRect } = session.getSelection();
    if (!textBox || !selectionRect) {
      return;
    }
    const rect = { ...selectionRect, ...frame };
    const isOnField = group && getHorizontalOverlap(rect, group) > 0 && getVerticalOverlap(rect, group) > 0;
    const fieldId = isOnField ? textBox.fieldId : undefined;
    session.isAutoFitting = false;
    saveTextBox({ ...textBox, x: frame.x, y: frame.y, width: frame.w, fieldId }, editKind);
    session.refreshSelection(session.getSelection());
  }

  /** Follows undo, redo and field detection, which change the content under the selection. */
  function handleContentChange(): void {
    const { textBox, group: previousGroup } = session.getSelection();
    const content = session.getContent();
    const group = findFieldGroup(content, previousGroup?.id);
    if (textBox) {
      const storedTextBox = readStoredTextBox(textBox);
      const restoredAnswer =
        group && isBlankTextBox(storedTextBox) && findAnswerTextBox(group, content.textBoxes);
      session.isAutoFitting &&= !restoredAnswer;
      session.refreshSelection({ textBox: restoredAnswer || storedTextBox });
    } else if (group) {
      session.refreshSelection({ group });
    } else {
      session.clearSelection();
    }
  }

  contentStore.subscribe(({ openContents }, { openContents: previousContents }) => {
    const { worksheetId } = editorStore.getState();
    const hasChanged = worksheetId !== null && openContents[worksheetId] !== previousContents[worksheetId];
    if (hasChanged && !isSaving && openContents[worksheetId] && session.getSelection().position) {
      handleContentChange();
    }
  });

  return {
    setText(text) {
      session.setSelection({ requestedCaret: null });
      saveText(normalizeTypedText(text));
    },

    setCaretRange: (caretRange) => session.setSelection({ caretRange, requestedCaret: null }),

    insertText(insertedText) {
      const { textBox, caretRange } = session.getSelection();
      const text = textBox?.text ?? '';
      const { start, end } = caretRange ?? { start: text.length, end: text.length };
      const leadingText = text.slice(0, start) + insertedText;
      const editedText = leadingText + text.slice(end);
      saveText(editedText);
      if (session.getSelection().textBox?.text === editedText) {
        const requestedCaret = { start: leadingText.length, end: leadingText.length };
        session.setSelection({ caretRange: requestedCaret, requestedCaret });
      }
    },

    setFontSize(fontSize) {
      settingsStore.getState().updateSettings({ lastFontSize: fontSize });
      const { textBox } = session.getSelection();
      if (textBox && textBox.fontSize !== fontSize) {
        session.isAutoFitting = false;
        saveTextBox(applyFontSize(textBox, fontSize, session.getPage().pixelsPerPoint), 'fontSize');
      }
    },

    setColor(color) {
      settingsStore.getState().updateSettings({ lastTextColor: color });
      const { textBox } = session.getSelection();
      if (textBox && textBox.color !== color) {
        saveTextBox({ ...textBox, color });
      }
    },

    finishEditStep() {
      session.stepNumber += 1;
    },

    setFrame: (frame) => saveFrame(frame),

    nudgeFrame({ x = 0, y = 0, w = 0 }) {
      const rect = session.getSelection().selectionRect;
      const scale = session.getPage().pixelsPerPoint;
      if (rect) {
        saveFrame({ x: rect.x + x * scale, y: rect.y + y * scale, w: rect.w + w * scale }, 'nudge');
      }
    },

    duplicateTextBox() {
      const { textBox, isTyping } = session.getSelection();
      if (textBox && !isBlankTextBox(textBox)) {
        const duplicate = buildDuplicateTextBox(textBox, idGenerator.generateId(), session.getPage());
        editorStore.getState().applyEdit((content) => writeTextBox(content, duplicate));
        session.selectTarget({ textBox: readStoredTextBox(duplicate) }, isTyping);
      }
    },

    deleteTextBox() {
      const { textBox } = session.getSelection();
      if (textBox) {
        session.clearSelection();
        editorStore.getState().applyEdit((content) => removeTextBox(content, textBox.id));
        hapticFeedback.playLightImpact();
      }
    },
  };
}
