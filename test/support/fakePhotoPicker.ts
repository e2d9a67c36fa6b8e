import type { PhotoPicker } from '../../src/services/photoPicker';

export interface FakePhotoPicker extends PhotoPicker {
  /** What the next pick returns. Empty means that the user cancels. */
  selectedUris: string[];
  pendingUris: string[];
}

export function createFakePhotoPicker(): FakePhotoPicker {
  const picker: FakePhotoPicker = {
    selectedUris: [],
    pendingUris: [],
    pickPhotos: async () => picker.selectedUris.splice(0),
    takePendingPhotos: async () => picker.pendingUris.splice(0),
  };
  return picker;
}
