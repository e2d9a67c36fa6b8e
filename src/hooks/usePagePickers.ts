import type { PickedFile } from '../services/filePicker';
import { useServices } from './useDependencies';

interface PagePickers {
  pickPhotos(): Promise<string[]>;
  pickPdf(): Promise<PickedFile | null>;
}

/** The system's pickers. A failure shows a toast and then looks like a cancelled pick. */
export function usePagePickers(): PagePickers {
  const { filePicker, imageProcessor, notifier, photoPicker } = useServices();

  async function awaitSelection<Selection>(
    selection: Promise<Selection>,
    noun: string,
  ): Promise<Selection | null> {
    imageProcessor.preloadProcessor();
    try {
      return await selection;
    } catch {
      notifier.displayToast({
        kind: 'error',
        title: `Can't open that ${noun}`,
        detail: 'Check that it is on this device and that there is free space.',
      });
      return null;
    }
  }

  return {
    pickPhotos: async () => (await awaitSelection(photoPicker.pickPhotos(), 'photo')) ?? [],
    pickPdf: () => awaitSelection(filePicker.pickFile('application/pdf'), 'PDF'),
  };
}
