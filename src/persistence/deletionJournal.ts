import type { InferOutput } from 'valibot';

import type { Folder } from '../domain/library/types';
import type { FileStorage } from '../services/fileStorage';
import type { IdGenerator } from '../services/idGenerator';
import type { KeyValueStorage } from '../services/keyValueStorage';
import { StorageFullError } from '../services/storageFullError';
import { ignoreError } from './ignoreError';
import { buildKey, extractIds } from './keys';
import { deletePageFiles } from './pageFiles';
import { createRecordTable, type StoredRecord } from './recordTable';
import { recordIdsSchema } from './schemas';

export type RecordIds = InferOutput<typeof recordIdsSchema>;
type JournalEntry = StoredRecord<RecordIds>;

/**
 * Makes changes to several keys and files atomic. A `pendingDeletions` entry names records that count as
 * deleted: writing one commits a deletion, and removing one commits an insertion.
 */
export interface DeletionJournal {
  /**
   * Runs `writeRecords`, which writes the records in `newIds`. They are deleted again unless it completes.
   * The records in `replacedIds` are deleted in the same commit.
   */
  insertAtomically<Result>(
    newIds: RecordIds,
    writeRecords: () => Promise<Result>,
    replacedIds?: RecordIds,
  ): Promise<Result>;
  deleteAtomically(ids: RecordIds): Promise<void>;
  /** Continues the deletions that are among `storedKeys`. Returns the keys that count as deleted. */
  resumeDeletions(storedKeys: readonly string[]): Promise<Set<string>>;
}

interface JournalDependencies {
  keyValueStorage: KeyValueStorage;
  fileStorage: FileStorage;
  idGenerator: IdGenerator;
}

export function collectRecordIds(
  items: { id: string; pages: { id: string }[] }[],
  folders: Folder[] = [],
): RecordIds {
  return {
    folderIds: folders.map((folder) => folder.id),
    groupIds: items.map((item) => item.id),
    worksheetIds: items.flatMap((item) => item.pages.map((page) => page.id)),
  };
}

function listKeys({ folderIds, groupIds, worksheetIds }: RecordIds): string[] {
  return [
    ...worksheetIds.flatMap((id) => [
      buildKey('worksheet', id),
      buildKey('content', id),
      buildKey('searchText', id),
    ]),
    ...groupIds.map((id) => buildKey('group', id)),
    ...folderIds.map((id) => buildKey('folder', id)),
  ];
}

export function createDeletionJournal(dependencies: JournalDependencies): DeletionJournal {
  const { keyValueStorage, fileStorage, idGenerator } = dependencies;
  const entries = createRecordTable(keyValueStorage, 'pendingDeletions', recordIdsSchema);

  function removeEntry(entryId: string): Promise<void> {
    return keyValueStorage.multiRemove([buildKey('pendingDeletions', entryId)]);
  }

  /** Files go first, because on a full disk the database needs their space in order to remove keys. */
  async function applyEntry(entry: JournalEntry): Promise<void> {
    const areFilesDeleted = await deletePageFiles(fileStorage, entry.worksheetIds);
    await keyValueStorage.multiRemove(listKeys(entry));
    if (areFilesDeleted) {
      await removeEntry(entry.id).catch(ignoreError);
    }
  }

  return {
    async insertAtomically(newIds, writeRecords, replacedIds) {
      const id = idGenerator.generateId();
      const rollbackEntry = { ...newIds, id };
      const commitEntry = replacedIds && { ...replacedIds, id };
      try {
        await entries.writeRecord(rollbackEntry);
        const result = await writeRecords();
        if (commitEntry) {
          await entries.writeRecord(commitEntry);
          await applyEntry(commitEntry).catch(ignoreError);
        } else {
          await removeEntry(id);
        }
        return result;
      } catch (error) {
        // On iOS a commit that reported a failure can still take effect, so the entry is written again.
        await entries.writeRecord(rollbackEntry).catch(ignoreError);
        await applyEntry(rollbackEntry).catch(ignoreError);
        throw error;
      }
    },

    async deleteAtomically(ids) {
      const entry = { ...ids, id: idGenerator.generateId() };
      try {
        await entries.writeRecord(entry);
      } catch (error) {
        if (error instanceof StorageFullError) {
          // Deleting is how the user frees space, so it proceeds without the entry.
          await applyEntry(entry);
          return;
        }
        await removeEntry(entry.id).catch(ignoreError);
        throw error;
      }
      await applyEntry(entry).catch(ignoreError);
    },

    async resumeDeletions(storedKeys) {
      const { records, unreadableIds } = await entries.readRecords(
        extractIds('pendingDeletions', storedKeys),
      );
      // The worksheets of an unreadable entry are about to be shown, so no later launch may delete them.
      for (const entryId of unreadableIds) {
        await removeEntry(entryId);
      }
      for (const entry of records) {
        await applyEntry(entry).catch(ignoreError);
      }
      return new Set(records.flatMap(listKeys));
    },
  };
}
