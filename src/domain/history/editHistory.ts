import type { WorksheetContent } from '../content/types';
import {
  type AnnotationSnapshot,
  areSnapshotsEqual,
  restoreSnapshot,
  takeSnapshot,
} from './annotationSnapshot';

const MAX_UNDO_STEP_COUNT = 50;

interface HistoryStacks {
  undoStack: AnnotationSnapshot[];
  redoStack: AnnotationSnapshot[];
}

/** The state before the latest step, which a further edit with the same `coalescingKey` extends. */
interface StepOrigin extends HistoryStacks {
  snapshot: AnnotationSnapshot;
  coalescingKey: string | undefined;
}

export interface EditHistory extends HistoryStacks {
  stepOrigin?: StepOrigin;
}

export interface HistoryTransition {
  history: EditHistory;
  content: WorksheetContent;
}

export const EMPTY_HISTORY: EditHistory = { undoStack: [], redoStack: [] };

/** Records the change from `content` to `editedContent`. A step without a net effect leaves no trace. */
export function recordEdit(
  history: EditHistory,
  content: WorksheetContent,
  editedContent: WorksheetContent,
  coalescingKey?: string,
): EditHistory {
  const { undoStack, redoStack } = history;
  const stepOrigin =
    coalescingKey !== undefined && history.stepOrigin?.coalescingKey === coalescingKey
      ? history.stepOrigin
      : { undoStack, redoStack, snapshot: takeSnapshot(content), coalescingKey };
  if (areSnapshotsEqual(stepOrigin.snapshot, editedContent)) {
    return { undoStack: stepOrigin.undoStack, redoStack: stepOrigin.redoStack, stepOrigin };
  }
  return {
    undoStack: [...stepOrigin.undoStack, stepOrigin.snapshot].slice(-MAX_UNDO_STEP_COUNT),
    redoStack: [],
    stepOrigin,
  };
}

export function undoStep(history: EditHistory, content: WorksheetContent): HistoryTransition {
  const snapshot = history.undoStack.at(-1);
  if (!snapshot) {
    return { history, content };
  }
  return {
    history: {
      undoStack: history.undoStack.slice(0, -1),
      redoStack: [...history.redoStack, takeSnapshot(content)],
    },
    content: restoreSnapshot(content, snapshot),
  };
}

export function redoStep(history: EditHistory, content: WorksheetContent): HistoryTransition {
  const snapshot = history.redoStack.at(-1);
  if (!snapshot) {
    return { history, content };
  }
  return {
    history: {
      undoStack: [...history.undoStack, takeSnapshot(content)],
      redoStack: history.redoStack.slice(0, -1),
    },
    content: restoreSnapshot(content, snapshot),
  };
}
