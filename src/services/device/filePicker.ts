import { getDocumentAsync } from 'expo-document-picker';

import type { FilePicker } from '../filePicker';

/** Android's document providers report an archive that was uploaded from Windows with the second type. */
const ZIP_MIME_TYPES = ['application/zip', 'application/x-zip-compressed'];

/** expo-file-system also has a picker, but on Android it gives a content URI without the file's name. */
export function createDeviceFilePicker(): FilePicker {
  return {
    async pickFile(mimeType) {
      const type = mimeType === 'application/zip' ? ZIP_MIME_TYPES : mimeType;
      const { assets } = await getDocumentAsync({ type, copyToCacheDirectory: true, base64: false });
      return assets ? { uri: assets[0].uri, fileName: assets[0].name } : null;
    },
  };
}
