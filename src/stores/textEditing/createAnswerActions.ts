import { type AnswerTarget, listAnswerTargets } from '../../domain/answers/answerTargets';
import { buildSpokenAnswer } from '../../domain/answers/buildSpokenAnswer';
import { dismissFieldGroup } from '../../domain/answers/fieldEdits';
import { isGroupAnswered } from '../../domain/answers/fieldGroups';
import { EMPTY_CONTENT } from '../../domain/content/types';
import { getPageMetrics } from '../../domain/geometry/pageMetrics';
import type { Worksheet } from '../../domain/library/types';
import type { EditingSession, TextEditingDependencies } from './createEditingSession';
import type { AnswerActions } from './textEditingState';

type TargetPicker = (targets: AnswerTarget[]) => AnswerTarget | undefined;

function findEmptyField(targets: AnswerTarget[]): AnswerTarget | undefined {
  return targets.find(({ group, textBox }) => group && !isGroupAnswered(group, textBox ? [textBox] : []));
}

export function createAnswerActions(
  session: EditingSession,
  { editorStore, contentStore, settingsStore, speechStore, notifier }: TextEditingDependencies,
): AnswerActions {
  let isSearching = false;
  /** The page that a search is opening. */
  let destinationWorksheetId: string | undefined;

  function goToTarget(target: AnswerTarget): void {
    // Checkboxes need no keyboard, but closing an open one would move the Next button.
    session.selectTarget(target, session.getSelection().isTyping || target.group?.kind !== 'checkbox');
    if (settingsStore.getState().settings.readQuestionsAloud) {
      session.speakQuestion();
    }
  }

  async function findPage(pages: Worksheet[], pickTarget: TargetPicker): Promise<Worksheet | undefined> {
    for (const page of pages) {
      // An unreadable page is skipped; the Editor reports the failure when that page is opened.
      const content = await contentStore
        .getState()
        .readContent(page.id)
        .catch(() => EMPTY_CONTENT);
      if (pickTarget(listAnswerTargets(content, getPageMetrics(page).pixelsPerPoint))) {
        return page;
      }
    }
    return undefined;
  }

  function isAnsweringPage(worksheetId: string): boolean {
    const editor = editorStore.getState();
    return editor.mode === 'text' && editor.worksheetId === worksheetId;
  }

  /** Goes to the target that `pickTarget` returns for the first of `pages` that has one. */
  async function searchPages(
    pages: Worksheet[],
    pickTarget: TargetPicker,
    onNotFound?: () => void,
  ): Promise<void> {
    const startWorksheetId = editorStore.getState().worksheetId;
    if (isSearching || startWorksheetId === null) {
      return;
    }
    isSearching = true;
    const page = await findPage(pages, pickTarget);
    if (page && isAnsweringPage(startWorksheetId)) {
      destinationWorksheetId = page.id;
      await editorStore.getState().selectPage(page.id);
      destinationWorksheetId = undefined;
    }
    isSearching = false;
    if (!isAnsweringPage(page?.id ?? startWorksheetId)) {
      session.clearSelection();
      return;
    }
    const target =
      page && pickTarget(listAnswerTargets(session.getContent(), session.getPage().pixelsPerPoint));
    if (target) {
      goToTarget(target);
    } else {
      onNotFound?.();
    }
  }

  function getPageIndex(): number {
    return session.getPages().indexOf(session.getWorksheet());
  }

  // The selection outlasts a page change by Next or Previous, so the text input keeps the keyboard open.
  editorStore.subscribe((editor, previousEditor) => {
    if (
      editor.mode !== previousEditor.mode ||
      (editor.worksheetId !== previousEditor.worksheetId && editor.worksheetId !== destinationWorksheetId)
    ) {
      session.clearSelection();
    }
  });

  return {
    async selectNextAnswer() {
      const nextTarget = session.getSelection().position?.nextTarget;
      if (nextTarget) {
        goToTarget(nextTarget);
      } else {
        const laterPages = session.getPages().slice(getPageIndex() + 1);
        await searchPages(laterPages, (targets) => targets.at(0), session.clearSelection);
      }
    },

    async selectPreviousAnswer() {
      const previousTarget = session.getSelection().position?.previousTarget;
      if (previousTarget) {
        goToTarget(previousTarget);
      } else {
        const earlierPages = session.getPages().slice(0, getPageIndex()).reverse();
        await searchPages(earlierPages, (targets) => targets.at(-1));
      }
    },

    selectFirstAnswer: () => searchPages(session.getPages(), (targets) => targets.at(0)),

    async selectFirstEmptyAnswer() {
      editorStore.getState().setMode('text');
      await searchPages(session.getPages(), findEmptyField);
    },

    dismissField() {
      const { group, position } = session.getSelection();
      if (!group) {
        return;
      }
      if (position?.nextTarget) {
        goToTarget(position.nextTarget);
      } else {
        session.clearSelection();
      }
      editorStore.getState().applyEdit((content) => dismissFieldGroup(content, group));
      notifier.displayToast({ kind: 'info', title: 'Blank removed', detail: 'Undo brings it back.' });
    },

    speakQuestion: session.speakQuestion,

    speakAnswer() {
      const { pixelsPerPoint } = session.getPage();
      speechStore
        .getState()
        .speakText(buildSpokenAnswer(session.getSelection(), session.getContent(), pixelsPerPoint));
    },

    speakTextBox: () => speechStore.getState().speakText(session.getSelection().textBox?.text ?? ''),

    setReadQuestionsAloud(readQuestionsAloud) {
      settingsStore.getState().updateSettings({ readQuestionsAloud });
      if (readQuestionsAloud && session.getSelection().position) {
        session.speakQuestion();
      } else {
        speechStore.getState().stopSpeech();
      }
    },
  };
}
