export type InvalidArchiveReason = 'foreign' | 'truncated' | 'damaged' | 'encrypted' | 'unexpectedPath';

export class InvalidArchiveError extends Error {
  override name = 'InvalidArchiveError';
  readonly reason: InvalidArchiveReason;
  readonly entryPath: string | undefined;

  constructor(reason: InvalidArchiveReason, entryPath?: string) {
    super(`archive is invalid: reason ${reason}, entryPath ${entryPath ?? 'none'}`);
    this.reason = reason;
    this.entryPath = entryPath;
  }
}
