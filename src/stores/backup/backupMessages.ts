import { formatByteCount } from '../../domain/formatting/formatByteCount';
import { formatCount } from '../../domain/formatting/formatCount';
import { LimitExceededError } from '../../domain/library/limits';
import { InvalidArchiveError } from '../../persistence/backup/invalidArchiveError';
import type { ArchiveSummary } from '../../persistence/backup/writeArchive';
import { NewerVersionError, UnreadableValueError } from '../../persistence/storedValue';
import { StorageFullError } from '../../services/storageFullError';
import { describeSaveError } from '../describeSaveError';
import type { RestoreSummary } from './mergeArchive';

export interface BackupResult {
  kind: 'success' | 'info' | 'warning' | 'error';
  title: string;
  detail: string;
}

type Message = Omit<BackupResult, 'kind'>;

const MAX_QUOTED_PATH_LENGTH = 60;

const DAMAGED_MESSAGE: Message = { title: 'This backup is damaged', detail: 'Try another copy of it.' };

export function describeBackup(
  { itemCount, skippedPageCount }: ArchiveSummary,
  byteCount: number,
): BackupResult {
  // The share sheet does not report whether the file was saved, so the message cannot claim that.
  const contents = `${formatCount(itemCount, 'worksheet')}, ${formatByteCount(byteCount)}.`;
  return skippedPageCount === 0
    ? {
        kind: 'success',
        title: 'Backup created',
        detail: `${contents} Check that you saved it somewhere other than this device.`,
      }
    : {
        kind: 'warning',
        title: `Backup created without ${formatCount(skippedPageCount, 'page')}`,
        detail: `${contents} Pages that can't be opened were left out, so keep your older backups too.`,
      };
}

export function describeRestore(summary: RestoreSummary): BackupResult {
  const { restoredCount, skippedCount, conflictCount, newFolderCount } = summary;
  if (restoredCount === 0 && newFolderCount === 0) {
    return {
      kind: 'info',
      title: 'Already up to date',
      detail: 'You have the same or a newer version of every worksheet in this backup.',
    };
  }
  const sentences = [
    skippedCount > 0 && `You already had ${formatCount(skippedCount, 'worksheet')} from this backup.`,
    conflictCount > 0 &&
      `Both versions of ${formatCount(conflictCount, 'worksheet')} were kept, so no answer is lost.`,
  ].filter(Boolean);
  return {
    kind: 'success',
    title: `${restoredCount > 0 ? formatCount(restoredCount, 'worksheet') : formatCount(newFolderCount, 'folder')} restored`,
    detail: sentences.join(' ') || 'Everything in this backup is now in your library.',
  };
}

function describeInvalidArchive({ reason, entryPath = '' }: InvalidArchiveError): Message {
  switch (reason) {
    case 'foreign':
      return {
        title: "This isn't a Sheetlark backup",
        detail: 'Choose a zip file that was made with Back up.',
      };
    case 'truncated':
      return { title: 'Part of this backup is missing', detail: 'Download or copy the whole file again.' };
    case 'encrypted':
      return { title: 'This file has a password', detail: 'Unzip it, then zip it again without a password.' };
    case 'unexpectedPath':
      return {
        title: 'This backup has an extra file',
        detail: `Remove “${entryPath.slice(-MAX_QUOTED_PATH_LENGTH)}” from it, or use the original backup.`,
      };
    case 'damaged':
      return DAMAGED_MESSAGE;
  }
}

function describeCause(error: unknown, fallbackTitle: string): Message {
  if (error instanceof InvalidArchiveError) {
    return describeInvalidArchive(error);
  }
  if (error instanceof NewerVersionError) {
    return { title: 'This backup needs a newer Sheetlark', detail: 'Update the app, then try again.' };
  }
  if (error instanceof UnreadableValueError) {
    return DAMAGED_MESSAGE;
  }
  const { title, detail } = describeSaveError(error);
  const isKnownCause = error instanceof StorageFullError || error instanceof LimitExceededError;
  return { title: isKnownCause ? title : fallbackTitle, detail };
}

export function describeBackupError(error: unknown): BackupResult {
  return { kind: 'error', ...describeCause(error, "Couldn't back up") };
}

export function describeRestoreError(error: unknown): BackupResult {
  const { title, detail } = describeCause(error, "Couldn't restore");
  return { kind: 'error', title, detail: `${detail} Your library hasn't changed.` };
}
