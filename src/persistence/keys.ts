export type RecordKind = 'folder' | 'worksheet' | 'group' | 'content' | 'searchText' | 'pendingDeletions';

export function buildKey(kind: RecordKind, id: string): string {
  return `${kind}:${id}`;
}

/** Returns the id in each of `keys` that names a record of `kind`. */
export function extractIds(kind: RecordKind, keys: readonly string[]): string[] {
  const prefix = buildKey(kind, '');
  return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
}
