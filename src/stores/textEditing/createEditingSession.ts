import { type AnswerTarget, findAnswerPosition } from '../../domain/answers/answerTargets';
import { buildSpokenQuestion } from '../../domain/answers/buildSpokenAnswer';
import { findAnswerTextBox, getFieldGroups } from '../../domain/answers/fieldGroups';
import { fitTextBoxToGroup } from '../../domain/answers/fitTextBoxToGroup';
import { EMPTY_CONTENT, type TextBox, type WorksheetContent } from '../../domain/content/types';
import { getPageMetrics, type PageMetrics } from '../../domain/geometry/pageMetrics';
import type { Worksheet } from '../../domain/library/types';
import { getTextBoxRect } from '../../domain/text/layoutTextBox';
import type { HapticFeedback } from '../../services/hapticFeedback';
import type { IdGenerator } from '../../services/idGenerator';
import type { Notifier } from '../../services/notifier';
import type { ContentStore } from '../contentStore';
import type { EditorStore } from '../editorStore';
import type { LibraryStore } from '../libraryStore';
import type { SettingsStore } from '../settingsStore';
import type { SpeechStore } from '../speechStore';
import { EMPTY_SELECTION, type TextSelection } from './textEditingState';

export interface TextEditingDependencies {
  hapticFeedback: HapticFeedback;
  idGenerator: IdGenerator;
  notifier: Notifier;
  settingsStore: SettingsStore;
  libraryStore: LibraryStore;
  contentStore: ContentStore;
  editorStore: EditorStore;
  speechStore: SpeechStore;
}

/** What the store's actions share. The methods that read the current page require an open Editor. */
export interface EditingSession {
  /** Distinguishes undo steps; edits of one kind share a step while it is unchanged. */
  stepNumber: number;
  /** True while a new answer shrinks to fit its field. Any manual change of size or frame ends that. */
  isAutoFitting: boolean;
  getSelection(): TextSelection;
  setSelection(changes: Partial<TextSelection>): void;
  getPages(): Worksheet[];
  getWorksheet(): Worksheet;
  getPage(): PageMetrics;
  getContent(): WorksheetContent;
  /** Returns an empty, unpositioned box with the last size and colour. */
  createDraft(): TextBox;
  /** Replaces the selection, and gives an unanswered field a draft box. */
  selectTarget(target: AnswerTarget, isTyping: boolean): void;
  /** Derives the selection's field, bounds and position again after `target` or the page has changed. */
  refreshSelection(target: AnswerTarget): void;
  clearSelection(): void;
  speakQuestion(): void;
}

export function createEditingSession(
  dependencies: TextEditingDependencies,
  getSelection: () => TextSelection,
  setSelection: (changes: Partial<TextSelection>) => void,
): EditingSession {
  const { idGenerator, settingsStore, libraryStore, contentStore, editorStore, speechStore } = dependencies;

  function describeTarget(target: AnswerTarget): Partial<TextSelection> {
    const { textBox } = target;
    const { pixelsPerPoint } = session.getPage();
    const storedContent = session.getContent();
    const isDraft = textBox && !storedContent.textBoxes.includes(textBox);
    const content = isDraft
      ? { ...storedContent, textBoxes: [...storedContent.textBoxes, textBox] }
      : storedContent;
    const group = textBox
      ? getFieldGroups(content).find(
          (candidate) => findAnswerTextBox(candidate, content.textBoxes) === textBox,
        )
      : target.group;
    const selectionRect = textBox ? getTextBoxRect(textBox, pixelsPerPoint) : group;
    return {
      textBox: textBox ?? null,
      otherTextBoxes: textBox ? storedContent.textBoxes.filter(({ id }) => id !== textBox.id) : null,
      group: group ?? null,
      selectionRect: selectionRect ?? null,
      position: findAnswerPosition({ group, textBox }, content, pixelsPerPoint),
    };
  }

  const session: EditingSession = {
    stepNumber: 0,
    isAutoFitting: false,
    getSelection,
    setSelection,

    getPages: () =>
      libraryStore.getState().items.find(({ id }) => id === editorStore.getState().itemId)?.pages ?? [],

    getWorksheet() {
      const { worksheetId } = editorStore.getState();
      const worksheet = session.getPages().find(({ id }) => id === worksheetId);
      if (!worksheet) {
        throw new Error(`Text editing requires a current page, but worksheetId is ${worksheetId}`);
      }
      return worksheet;
    },

    getPage: () => getPageMetrics(session.getWorksheet()),
    getContent: () => contentStore.getState().openContents[session.getWorksheet().id] ?? EMPTY_CONTENT,

    createDraft() {
      const { lastFontSize: fontSize, lastTextColor: color } = settingsStore.getState().settings;
      const worksheetId = session.getWorksheet().id;
      return {
        id: idGenerator.generateId(),
        worksheetId,
        x: 0,
        y: 0,
        width: 0,
        text: '',
        fontSize,
        color,
        z: 0,
      };
    },

    selectTarget({ group, textBox: existingTextBox }, isTyping) {
      const needsDraft = !existingTextBox && (group?.kind === 'line' || group?.kind === 'box');
      const textBox = needsDraft
        ? fitTextBoxToGroup(session.createDraft(), group, session.getPage())
        : existingTextBox;
      const textLength = textBox?.text.length ?? 0;
      session.stepNumber += 1;
      session.isAutoFitting = needsDraft;
      const requestedCaret = { start: textLength, end: textLength };
      setSelection({ ...describeTarget({ group, textBox }), isTyping, caretRange: null, requestedCaret });
    },

    refreshSelection: (target) => setSelection(describeTarget(target)),
    clearSelection: () => setSelection(EMPTY_SELECTION),

    speakQuestion() {
      const { group, textBox } = getSelection();
      const { pixelsPerPoint } = session.getPage();
      speechStore
        .getState()
        .speakText(buildSpokenQuestion({ group, textBox }, session.getContent(), pixelsPerPoint));
    },
  };
  return session;
}
