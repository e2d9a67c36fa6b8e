import type { PhotoPicker } from '../../src/services/photoPicker';

/** The web build of expo-image-picker judges a file by its extension, which the device's picker does not. */
export function createPreviewPhotoPicker(): PhotoPicker {
  return {
    pickPhotos() {
      const input = Object.assign(document.createElement('input'), {
        type: 'file',
        accept: 'image/*',
        multiple: true,
        hidden: true,
      });
      document.body.append(input);
      return new Promise<string[]>((resolve) => {
        input.addEventListener('change', () =>
          resolve(Array.from(input.files ?? [], (file) => URL.createObjectURL(file))),
        );
        input.addEventListener('cancel', () => resolve([]));
        input.click();
      }).finally(() => input.remove());
    },

    takePendingPhotos: async () => [],
  };
}
