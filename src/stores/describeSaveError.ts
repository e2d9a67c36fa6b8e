import { formatByteCount } from '../domain/formatting/formatByteCount';
import {
  LimitExceededError,
  MAX_ARCHIVE_ENTRY_BYTE_COUNT,
  MAX_WORKSHEET_COUNT,
  type LimitName,
} from '../domain/library/limits';
import { UnreadableValueError } from '../persistence/storedValue';
import type { ToastMessage } from '../services/notifier';
import { StorageFullError } from '../services/storageFullError';

const LIMIT_MESSAGES: Record<LimitName, { title: string; detail: string }> = {
  worksheetCount: {
    title: 'Your library is full',
    detail: `It holds up to ${MAX_WORKSHEET_COUNT.toLocaleString('en-GB')} pages. Delete some worksheets to add more.`,
  },
  valueByteCount: {
    title: 'This page is full',
    detail: 'Your work is safe. Erase something to add more.',
  },
  archiveEntryByteCount: {
    title: 'This backup is too large',
    detail: `One of the files in it is over ${formatByteCount(MAX_ARCHIVE_ENTRY_BYTE_COUNT)}.`,
  },
};

export function describeSaveError(error: unknown): Required<ToastMessage> {
  if (error instanceof StorageFullError) {
    return { kind: 'error', title: 'Not enough space', detail: 'Free up some space on this device.' };
  }
  if (error instanceof LimitExceededError) {
    return { kind: 'error', ...LIMIT_MESSAGES[error.limitName] };
  }
  if (error instanceof UnreadableValueError) {
    return {
      kind: 'error',
      title: "This can't be changed",
      detail: 'It is damaged or needs a newer Sheetlark. Update the app or restore a backup.',
    };
  }
  return { kind: 'error', title: "Couldn't save", detail: 'Try again in a moment.' };
}
