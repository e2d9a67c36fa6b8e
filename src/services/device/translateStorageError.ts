import { Paths } from 'expo-file-system';

import { StorageFullError } from '../storageFullError';

/**
 * In order: SQLite's SQLITE_FULL, ENOSPC as Android and POSIX describe it, the codes in an NSError's
 * description, and the English text of NSFileWriteOutOfSpaceError.
 */
const DISK_FULL_PATTERN =
  /disk is full|ENOSPC|No space left|NSCocoaErrorDomain Code=640\b|NSPOSIXErrorDomain Code=28\b|out of space|enough space/i;

/** iOS can report a full disk in the user's language, so a failed write with less free space counts as one. */
const LOW_DISK_SPACE_BYTE_COUNT = 20_000_000;

function isDiskSpaceLow(): boolean {
  // Typed as a number, but null when iOS cannot read the volume's attributes.
  return (Paths.availableDiskSpace ?? Infinity) < LOW_DISK_SPACE_BYTE_COUNT;
}

/** Returns a StorageFullError for a native error that reports a full disk, and otherwise the error itself. */
export function translateStorageError(rejection: unknown): Error {
  // AsyncStorage's `multiRemove` rejects with an array of errors.
  const cause: unknown = Array.isArray(rejection) ? rejection[0] : rejection;
  const error = cause instanceof Error ? cause : new Error(String(cause));
  const isDiskFull = DISK_FULL_PATTERN.test(error.message) || isDiskSpaceLow();
  return isDiskFull ? new StorageFullError(error.message, { cause }) : error;
}
