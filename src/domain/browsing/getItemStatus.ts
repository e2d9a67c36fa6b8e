import { isRecognitionUnfinished } from '../library/items';
import type { LibraryItem } from '../library/types';

export interface ItemStatus {
  kind: 'unreadable' | 'recognizing' | 'recognitionFailed' | 'inProgress' | 'complete';
  /** Short enough for a card's badge. */
  label: string;
  /** For a wide badge and a screen reader. */
  description: string;
}

export function isReadableItem(item: LibraryItem): boolean {
  return item.pages.some((page) => !page.isUnreadable);
}

/** Summarises all pages of `item`. Returns null when recognition has finished and found no answer field. */
export function getItemStatus(item: LibraryItem): ItemStatus | null {
  const { pages } = item;
  if (!isReadableItem(item)) {
    return { kind: 'unreadable', label: "Can't open", description: "Can't be opened" };
  }
  if (pages.some((page) => page.isUnreadable)) {
    return { kind: 'unreadable', label: 'Page error', description: "A page can't be opened" };
  }
  if (pages.some(isRecognitionUnfinished)) {
    return { kind: 'recognizing', label: 'Reading…', description: 'Reading the text…' };
  }
  if (pages.some(({ ocrStatus }) => ocrStatus === 'failed')) {
    return { kind: 'recognitionFailed', label: 'Not read', description: "Couldn't read the text" };
  }
  const answeredCount = pages.reduce((count, page) => count + (page.answerProgress?.answeredCount ?? 0), 0);
  const totalCount = pages.reduce((count, page) => count + (page.answerProgress?.totalCount ?? 0), 0);
  if (totalCount === 0) {
    return null;
  }
  if (answeredCount === totalCount) {
    return { kind: 'complete', label: 'Done', description: 'Done' };
  }
  const label = `${answeredCount} of ${totalCount}`;
  return { kind: 'inProgress', label, description: `${label} answered` };
}
