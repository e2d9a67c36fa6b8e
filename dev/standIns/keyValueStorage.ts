import { createStore, delMany, get, getMany, keys as getKeys, set } from 'idb-keyval';

import type { KeyValueStorage } from '../../src/services/keyValueStorage';
import { isFaultActive, simulateWriteFaults, throwIfFaultActive, waitWhileFaultActive } from './storageFault';

export function createPreviewKeyValueStorage(): KeyValueStorage {
  const database = createStore('sheetlark-values', 'values');

  return {
    async getAllKeys() {
      await waitWhileFaultActive('library-loading');
      throwIfFaultActive('library-error');
      return getKeys<string>(database);
    },
    async getItem(key) {
      if (key.startsWith('content:')) {
        await waitWhileFaultActive('content-loading');
        throwIfFaultActive('content-error');
      }
      return (await get<string>(key, database)) ?? null;
    },
    async multiGet(keys) {
      const values = await getMany<string | undefined>([...keys], database);
      if (isFaultActive('damaged-record') && keys[0].startsWith('worksheet:')) {
        values[0] = values[0]?.slice(0, -1);
      }
      return keys.map((key, index) => [key, values[index] ?? null]);
    },
    async setItem(key, value) {
      await simulateWriteFaults();
      await set(key, value, database);
    },
    async multiRemove(keys) {
      throwIfFaultActive('write-error');
      await delMany([...keys], database);
    },
  };
}
