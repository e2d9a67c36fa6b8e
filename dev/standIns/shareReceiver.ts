import type { PickedFile } from '../../src/services/filePicker';
import type { ShareReceiver } from '../../src/services/shareReceiver';

/** Files dropped on the window stand in for files shared by another app. */
export function createPreviewShareReceiver(): ShareReceiver {
  const sharedFiles: PickedFile[] = [];

  document.addEventListener('dragover', (event) => event.preventDefault());
  document.addEventListener('drop', (event) => {
    event.preventDefault();
    for (const file of Array.from(event.dataTransfer?.files ?? [])) {
      sharedFiles.push({ uri: URL.createObjectURL(file), fileName: file.name });
    }
  });

  return {
    takeSharedFiles: async () => sharedFiles.splice(0),

    addListener(listener) {
      // The event reaches the window after the document has recorded its files.
      window.addEventListener('drop', listener);
      return () => window.removeEventListener('drop', listener);
    },
  };
}
