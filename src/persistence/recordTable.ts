import type { KeyValueStorage } from '../services/keyValueStorage';
import { buildKey, type RecordKind } from './keys';
import { parseValue, serializeValue, UnreadableValueError, type ValueSchema } from './storedValue';

/** AsyncStorage's `multiGet` takes quadratic time in its number of keys. */
const READ_BATCH_SIZE = 200;

export type StoredRecord<Value> = Value & { id: string };

/** The records of one kind, each stored under `<kind>:<id>`. */
export interface RecordTable<Value> {
  /** An id without a stored value is in neither list. */
  readRecords(ids: string[]): Promise<{ records: StoredRecord<Value>[]; unreadableIds: string[] }>;
  /** Rejects with UnreadableValueError instead of overwriting a value whose last read failed. */
  writeRecord(record: StoredRecord<Value>): Promise<void>;
  assertReadable(id: string): void;
}

export function createRecordTable<Value extends object>(
  keyValueStorage: KeyValueStorage,
  kind: RecordKind,
  schema: ValueSchema<Value>,
): RecordTable<Value> {
  const unreadableIds = new Set<string>();

  /** Returns the JSON of each key: null when it has no value, and "" when its read fails. */
  async function readBatch(keys: string[]): Promise<(string | null)[]> {
    try {
      return (await keyValueStorage.multiGet(keys)).map((entry) => entry[1]);
    } catch {
      // One unreadable value rejects the whole batch.
      return Promise.all(keys.map((key) => keyValueStorage.getItem(key).catch(() => '')));
    }
  }

  function parseRecord(id: string, json: string | null): StoredRecord<Value>[] {
    unreadableIds.delete(id);
    try {
      return json === null ? [] : [Object.assign(parseValue(schema, json), { id })];
    } catch {
      unreadableIds.add(id);
      return [];
    }
  }

  function assertReadable(id: string): void {
    if (unreadableIds.has(id)) {
      throw new UnreadableValueError(`the value of ${buildKey(kind, id)} is unreadable`);
    }
  }

  return {
    assertReadable,

    async readRecords(ids) {
      const records: StoredRecord<Value>[] = [];
      for (let startIndex = 0; startIndex < ids.length; startIndex += READ_BATCH_SIZE) {
        const batchIds = ids.slice(startIndex, startIndex + READ_BATCH_SIZE);
        const values = await readBatch(batchIds.map((id) => buildKey(kind, id)));
        records.push(...batchIds.flatMap((id, index) => parseRecord(id, values[index])));
      }
      return { records, unreadableIds: ids.filter((id) => unreadableIds.has(id)) };
    },

    async writeRecord(record) {
      assertReadable(record.id);
      await keyValueStorage.setItem(buildKey(kind, record.id), serializeValue(schema, record));
    },
  };
}
