import { format } from 'date-fns/format';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ProgressListener } from '../persistence/backup/archiveFormat';
import { openArchive } from '../persistence/backup/openArchive';
import { writeArchive } from '../persistence/backup/writeArchive';
import { ignoreError } from '../persistence/ignoreError';
import { measurePageFiles } from '../persistence/pageFiles';
import type { FilePicker } from '../services/filePicker';
import type { FileSharer } from '../services/fileSharer';
import type { FileLocation } from '../services/fileStorage';
import {
  describeBackup,
  describeBackupError,
  describeRestore,
  describeRestoreError,
  type BackupResult,
} from './backup/backupMessages';
import { mergeArchive } from './backup/mergeArchive';
import type { DataContext } from './library/dataContext';

export interface StorageUsage {
  imageByteCount: number;
  contentByteCount: number;
  totalByteCount: number;
}

export interface BackupProgress {
  phase: 'archiving' | 'verifying' | 'comparing' | 'restoring';
  completedCount: number;
  totalCount: number;
}

type BackupOperation = 'backup' | 'restore';

export interface BackupState {
  /** Null until it has been measured. */
  usage: StorageUsage | null;
  activeOperation: BackupOperation | null;
  /** Null while the file picker or the share sheet is open. */
  progress: BackupProgress | null;
  result: BackupResult | null;
  /** Never rejects; a failure leaves `usage` unchanged. */
  measureUsage(): Promise<void>;
  /** Writes the library to a zip file and opens the share sheet. The outcome is in `result`. */
  createBackup(): Promise<void>;
  /** Merges a zip file from the file picker into the library. The outcome is in `result`. */
  restoreBackup(): Promise<void>;
  /** Stops the active operation after its current page, and undoes what it has written. */
  cancelOperation(): void;
  dismissResult(): void;
}

export type BackupStore = StoreApi<BackupState>;

export interface BackupServices {
  filePicker: FilePicker;
  fileSharer: FileSharer;
}

class CancellationError extends Error {
  override name = 'CancellationError';
}

export function createBackupStore(
  context: DataContext,
  { filePicker, fileSharer }: BackupServices,
): BackupStore {
  const { fileStorage, notifier, runExclusive, readContent } = context;
  let isCancelled = false;

  return createStore<BackupState>((set, get) => {
    function createProgressListener(phase: BackupProgress['phase']): ProgressListener {
      return (completedCount, totalCount) => {
        if (isCancelled) {
          throw new CancellationError(`cancelled in phase ${phase}`);
        }
        set({ progress: { phase, completedCount, totalCount } });
      };
    }

    async function shareArchive(): Promise<BackupResult> {
      const fileName = `Sheetlark-backup-${format(Date.now(), 'yyyy-MM-dd')}.zip`;
      const location: FileLocation = { directory: 'temporary', fileName };
      try {
        const onProgress = createProgressListener('archiving');
        const summary = await runExclusive(() =>
          writeArchive({ ...context.getLibrary(), fileStorage, location, readContent, onProgress }),
        );
        set({ progress: null });
        const uri = fileStorage.getFileUri(location);
        const byteCount = (await fileStorage.getByteCount(uri)) ?? 0;
        await fileSharer.shareFile({ uri, fileName, mimeType: 'application/zip' });
        return describeBackup(summary, byteCount);
      } catch (error) {
        await fileStorage.deleteFile(fileStorage.getFileUri(location)).catch(ignoreError);
        throw error;
      }
    }

    async function restorePickedArchive(): Promise<BackupResult | null> {
      const file = await filePicker.pickFile('application/zip');
      if (!file) {
        return null;
      }
      try {
        const archive = await openArchive(
          { fileStorage, uri: file.uri },
          createProgressListener('verifying'),
        );
        const listeners = {
          onCompareProgress: createProgressListener('comparing'),
          onWriteProgress: createProgressListener('restoring'),
        };
        return describeRestore(await runExclusive(() => mergeArchive(context, archive, listeners)));
      } finally {
        // The picker's copy in the cache directory is as large as the backup.
        await fileStorage.deleteFile(file.uri).catch(ignoreError);
      }
    }

    async function runOperation(
      operation: BackupOperation,
      task: () => Promise<BackupResult | null>,
      describeError: (error: unknown) => BackupResult,
    ): Promise<void> {
      if (get().activeOperation !== null) {
        return;
      }
      isCancelled = false;
      set({ activeOperation: operation, result: null });
      let result: BackupResult | null = null;
      try {
        result = await task();
      } catch (error) {
        if (error instanceof CancellationError) {
          const title = operation === 'backup' ? 'Backup cancelled' : 'Restore cancelled';
          notifier.displayToast({ kind: 'info', title, detail: "Your library hasn't changed." });
        } else {
          result = describeError(error);
        }
      }
      set({ activeOperation: null, progress: null, result });
      if (result) {
        notifier.announceText(`${result.title}. ${result.detail}`);
      }
    }

    return {
      usage: null,
      activeOperation: null,
      progress: null,
      result: null,

      async measureUsage() {
        const imageByteCount = await measurePageFiles(fileStorage).catch(ignoreError);
        if (imageByteCount !== undefined) {
          const pages = context.getLibrary().items.flatMap((item) => item.pages);
          const contentByteCount = pages.reduce((sum, page) => sum + (page.contentByteCount ?? 0), 0);
          set({
            usage: { imageByteCount, contentByteCount, totalByteCount: imageByteCount + contentByteCount },
          });
        }
      },
      createBackup: () => runOperation('backup', shareArchive, describeBackupError),
      restoreBackup: () => runOperation('restore', restorePickedArchive, describeRestoreError),
      cancelOperation() {
        isCancelled = true;
      },
      dismissResult: () => set({ result: null }),
    };
  });
}
