import { addEventListener } from 'expo-linking';
import {
  clearSharedPayloads,
  getResolvedSharedPayloadsAsync,
  getSharedPayloads,
  type SharePayload,
} from 'expo-sharing';
import pLimit from 'p-limit';

import type { PickedFile } from '../filePicker';
import type { FileLocation, FileStorage } from '../fileStorage';
import type { IdGenerator } from '../idGenerator';
import type { ShareReceiver } from '../shareReceiver';

interface Dependencies {
  fileStorage: FileStorage;
  idGenerator: IdGenerator;
}

function isFilePayload({ shareType }: SharePayload): boolean {
  return shareType === 'image' || shareType === 'file';
}

export function createDeviceShareReceiver({ fileStorage, idGenerator }: Dependencies): ShareReceiver {
  const runExclusively = pLimit(1);

  async function copySharedFiles(): Promise<PickedFile[]> {
    const files: PickedFile[] = [];
    for (const { contentUri, originalName } of await getResolvedSharedPayloadsAsync()) {
      if (contentUri) {
        // React Native's iOS image loader appends ".png" to a path that has no extension.
        const location: FileLocation = {
          directory: 'temporary',
          fileName: `${idGenerator.generateId()}.shared`,
        };
        await fileStorage.copyFile(contentUri, location);
        files.push({ uri: fileStorage.getFileUri(location), fileName: originalName ?? '' });
      }
    }
    return files;
  }

  async function takeSharedFiles(): Promise<PickedFile[]> {
    const payloads = getSharedPayloads();
    if (payloads.length === 0) {
      return [];
    }
    try {
      // Resolving a shared link would request it over the network.
      return payloads.every(isFilePayload) ? await copySharedFiles() : [];
    } finally {
      // This also deletes the payloads' files.
      clearSharedPayloads();
    }
  }

  return {
    takeSharedFiles: () => runExclusively(takeSharedFiles),

    addListener(listener) {
      // Both platforms announce a share to a running app by opening `<scheme>://expo-sharing`.
      const subscription = addEventListener('url', listener);
      return () => subscription.remove();
    },
  };
}
