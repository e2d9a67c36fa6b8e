import { type AnswerTarget, findTapTarget } from '../../domain/answers/answerTargets';
import { toggleCheckboxField } from '../../domain/answers/fieldEdits';
import { findAnswerTextBox, findFieldGroup } from '../../domain/answers/fieldGroups';
import type { AnswerField } from '../../domain/content/types';
import { getDistanceToRect } from '../../domain/geometry/rects';
import type { ImagePoint } from '../../domain/geometry/types';
import { positionTextBoxAtPoint } from '../../domain/text/positionTextBox';
import type { EditingSession, TextEditingDependencies } from './createEditingSession';
import type { SelectionActions } from './textEditingState';

export function createSelectionActions(
  session: EditingSession,
  { editorStore, settingsStore, hapticFeedback }: TextEditingDependencies,
): SelectionActions {
  function addTextBox(point: ImagePoint): void {
    const neighbors = session.getContent().textBoxes;
    const textBox = positionTextBoxAtPoint(session.createDraft(), point, neighbors, session.getPage());
    session.selectTarget({ textBox }, true);
  }

  function startTyping(target: AnswerTarget): void {
    session.selectTarget(target, true);
    if (session.getSelection().group && settingsStore.getState().settings.readQuestionsAloud) {
      session.speakQuestion();
    }
  }

  function toggleCheckbox(field: AnswerField): void {
    editorStore.getState().applyEdit((content) => toggleCheckboxField(content, field.id));
    session.selectTarget(
      { group: findFieldGroup(session.getContent(), field.id) },
      session.getSelection().isTyping,
    );
    hapticFeedback.playLightImpact();
  }

  return {
    selectAtPoint(point, maxDistance) {
      const page = session.getPage();
      const target = findTapTarget(session.getContent(), point, maxDistance, page.pixelsPerPoint);
      if (target?.kind === 'textBox') {
        startTyping(target);
      } else if (target?.kind === 'fieldGroup') {
        startTyping({
          group: target.group,
          textBox: findAnswerTextBox(target.group, session.getContent().textBoxes),
        });
      } else if (target?.kind === 'checkbox') {
        toggleCheckbox(target.field);
      } else if (getDistanceToRect(point, { x: 0, y: 0, w: page.width, h: page.height }) === 0) {
        addTextBox(point);
      } else {
        session.clearSelection();
      }
    },

    addTextBox,

    selectTextBox(textBoxId) {
      const textBox = session.getContent().textBoxes.find(({ id }) => id === textBoxId);
      if (textBox) {
        session.selectTarget({ textBox }, session.getSelection().isTyping);
      }
    },

    clearSelection: session.clearSelection,
    setIsTyping: (isTyping) => session.setSelection({ isTyping }),
  };
}
