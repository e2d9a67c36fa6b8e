import type { PickedFile } from '../../src/services/filePicker';
import type { ShareReceiver } from '../../src/services/shareReceiver';

export interface FakeShareReceiver extends ShareReceiver {
  /** Acts as another app that shares `files`. */
  shareFiles(files: PickedFile[]): void;
}

export function createFakeShareReceiver(): FakeShareReceiver {
  const sharedFiles: PickedFile[] = [];
  const listeners = new Set<() => void>();
  return {
    takeSharedFiles: async () => sharedFiles.splice(0),
    addListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    shareFiles(files) {
      sharedFiles.push(...files);
      listeners.forEach((listener) => listener());
    },
  };
}
