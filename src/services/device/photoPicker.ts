import { getPendingResultAsync, type ImagePickerResult, launchImageLibraryAsync } from 'expo-image-picker';

import { MAX_IMPORT_PAGE_COUNT } from '../../domain/capture/importLimits';
import type { PhotoPicker } from '../photoPicker';

function getPhotoUris(result: ImagePickerResult): string[] {
  return result.canceled ? [] : result.assets.map((asset) => asset.uri);
}

export function createDevicePhotoPicker(): PhotoPicker {
  return {
    async pickPhotos() {
      const result = await launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: true,
        orderedSelection: true,
        selectionLimit: MAX_IMPORT_PAGE_COUNT,
        // At full quality both platforms copy the file without decoding it.
        quality: 1,
      });
      return getPhotoUris(result);
    },

    async takePendingPhotos() {
      const result = await getPendingResultAsync();
      return result && 'canceled' in result ? getPhotoUris(result) : [];
    },
  };
}
