import type { KeyValueStorage } from '../../src/services/keyValueStorage';
import { StorageFullError } from '../../src/services/storageFullError';

/** Android's CursorWindow: a larger value is saved and then cannot be read. */
const MAX_READABLE_BYTE_COUNT = 2 * 1024 * 1024;

type KeyValueFault = 'full' | 'writeError' | 'readError';

export interface InMemoryStorage extends KeyValueStorage {
  values: Map<string, string>;
  /** Reading one of these keys rejects, as does every `multiGet` that includes it. */
  unreadableKeys: Set<string>;
  /** With "full", `setItem` rejects and keys can still be removed. With "writeError" both reject. */
  setFault(fault: KeyValueFault | null): void;
}

export function createInMemoryStorage(initialValues: Iterable<[string, string]> = []): InMemoryStorage {
  const values = new Map(initialValues);
  const unreadableKeys = new Set<string>();
  let activeFault: KeyValueFault | null = null;

  function readValue(key: string): string | null {
    const value = values.get(key) ?? null;
    if (activeFault === 'readError' || unreadableKeys.has(key)) {
      throw new Error('Failed to read storage file.');
    }
    if (value !== null && Buffer.byteLength(value) > MAX_READABLE_BYTE_COUNT) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    return value;
  }

  function assertWritable(): void {
    if (activeFault === 'writeError') {
      throw new Error('disk I/O error (code 778 SQLITE_IOERR_WRITE)');
    }
  }

  return {
    values,
    unreadableKeys,
    setFault(fault) {
      activeFault = fault;
    },
    async getAllKeys() {
      if (activeFault === 'readError') {
        throw new Error('Database Error');
      }
      return [...values.keys()];
    },
    getItem: async (key) => readValue(key),
    multiGet: async (keys) => keys.map((key) => [key, readValue(key)]),
    async setItem(key, value) {
      assertWritable();
      if (activeFault === 'full') {
        throw new StorageFullError('database or disk is full (code 13 SQLITE_FULL)');
      }
      values.set(key, value);
    },
    async multiRemove(keys) {
      assertWritable();
      keys.forEach((key) => values.delete(key));
    },
  };
}
