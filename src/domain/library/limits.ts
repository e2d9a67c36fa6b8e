/** Counts Worksheet records, so each page of a group counts. */
export const MAX_WORKSHEET_COUNT = 5000;

/** Android saves a value of more than about 2 MiB and then cannot read it. */
export const MAX_VALUE_BYTE_COUNT = 1_800_000;

export const MAX_ARCHIVE_ENTRY_BYTE_COUNT = 20_000_000;

const LIMITS = {
  worksheetCount: MAX_WORKSHEET_COUNT,
  valueByteCount: MAX_VALUE_BYTE_COUNT,
  archiveEntryByteCount: MAX_ARCHIVE_ENTRY_BYTE_COUNT,
};

export type LimitName = keyof typeof LIMITS;

export class LimitExceededError extends Error {
  override name = 'LimitExceededError';
  readonly limitName: LimitName;

  constructor(limitName: LimitName, value: number) {
    super(`${limitName} must be at most ${LIMITS[limitName]}, received ${value}`);
    this.limitName = limitName;
  }
}

export function assertWithinLimit(limitName: LimitName, value: number): void {
  if (value > LIMITS[limitName]) {
    throw new LimitExceededError(limitName, value);
  }
}
