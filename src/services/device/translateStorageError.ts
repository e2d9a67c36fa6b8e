import { StorageFullError } from '../storageFullError';

/**
 * In order: SQLite's SQLITE_FULL, ENOSPC as Android and POSIX describe it, the codes in an NSError's
 * description, and the English text of NSFileWriteOutOfSpaceError.
 */
const DISK_FULL_PATTERN =
  /disk is full|ENOSPC|No space left|NSCocoaErrorDomain Code=640\b|NSPOSIXErrorDomain Code=28\b|out of space|enough space/i;

/** Returns a StorageFullError for a native error that reports a full disk, and otherwise the error itself. */
export function translateStorageError(rejection: unknown): Error {
  // AsyncStorage's `multiRemove` rejects with an array of errors.
  const cause: unknown = Array.isArray(rejection) ? rejection[0] : rejection;
  const error = cause instanceof Error ? cause : new Error(String(cause));
  return DISK_FULL_PATTERN.test(error.message) ? new StorageFullError(error.message, { cause }) : error;
}
