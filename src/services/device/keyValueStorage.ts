import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '../keyValueStorage';
import { translateStorageError } from './translateStorageError';

/**
 * iOS stores a value of at least this length in its own file, and a shorter one in the manifest. When a value
 * shrinks below it, the file is deleted before the manifest is written, so a kill or a full disk in between
 * loses both versions. Such a value is padded with spaces instead, and its file is replaced atomically.
 */
const MIN_FILE_VALUE_LENGTH = 1025;

function throwTranslatedError(rejection: unknown): never {
  throw translateStorageError(rejection);
}

export function createDeviceKeyValueStorage(): KeyValueStorage {
  const fileBackedKeys = new Set<string>();

  function removePadding(key: string, value: string | null): string | null {
    if (value && value.length >= MIN_FILE_VALUE_LENGTH) {
      fileBackedKeys.add(key);
    }
    return value?.trimEnd() ?? null;
  }

  function addPadding(key: string, value: string): string {
    if (value.length >= MIN_FILE_VALUE_LENGTH) {
      fileBackedKeys.add(key);
    }
    return fileBackedKeys.has(key) ? value.padEnd(MIN_FILE_VALUE_LENGTH) : value;
  }

  return {
    getAllKeys: () => AsyncStorage.getAllKeys(),
    getItem: async (key) => removePadding(key, await AsyncStorage.getItem(key)),
    async multiGet(keys) {
      const entries = await AsyncStorage.multiGet(keys);
      return entries.map(([key, value]) => [key, removePadding(key, value)]);
    },
    setItem: (key, value) => AsyncStorage.setItem(key, addPadding(key, value)).catch(throwTranslatedError),
    multiRemove: (keys) => AsyncStorage.multiRemove(keys).catch(throwTranslatedError),
  };
}
