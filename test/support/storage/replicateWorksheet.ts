import type { TestDevice } from './testDevice';

/** Adds copies of a stored worksheet directly to `device`, which is much faster than saving each one. */
export function replicateWorksheet(
  { keyValueStorage, fileStorage }: TestDevice,
  worksheetId: string,
  copyCount: number,
) {
  function replicateEntries<Value>(entries: Map<string, Value>, nameSuffix: string) {
    for (const [name, value] of [...entries].filter(([entryName]) => entryName.endsWith(nameSuffix))) {
      for (let copyIndex = 0; copyIndex < copyCount; copyIndex += 1) {
        entries.set(name.replace(worksheetId, `${worksheetId}-copy-${copyIndex}`), value);
      }
    }
  }
  replicateEntries(keyValueStorage.values, `:${worksheetId}`);
  replicateEntries(fileStorage.files, `/${worksheetId}.jpg`);
}
