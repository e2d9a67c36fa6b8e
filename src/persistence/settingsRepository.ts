import { INITIAL_SETTINGS, type Settings } from '../domain/preferences/settings';
import type { KeyValueStorage } from '../services/keyValueStorage';
import { settingsSchema } from './schemas';
import { parseValue, serializeValue, UnreadableValueError } from './storedValue';

/** The second key is used while the first holds an unreadable value, which is never overwritten. */
const SETTINGS_KEYS = ['settings', 'fallbackSettings'];

export interface SettingsRepository {
  /** Never rejects. Returns the initial settings when none can be read. */
  readSettings(): Promise<Settings>;
  writeSettings(settings: Settings): Promise<void>;
}

export function createSettingsRepository(keyValueStorage: KeyValueStorage): SettingsRepository {
  async function findReadableEntry(): Promise<{ key: string; settings: Settings } | null> {
    for (const key of SETTINGS_KEYS) {
      try {
        const json = await keyValueStorage.getItem(key);
        return { key, settings: json === null ? INITIAL_SETTINGS : parseValue(settingsSchema, json) };
      } catch {
        continue;
      }
    }
    return null;
  }

  let writableKey: string | undefined;

  return {
    async readSettings() {
      const entry = await findReadableEntry();
      writableKey = entry?.key;
      return entry?.settings ?? INITIAL_SETTINGS;
    },

    async writeSettings(settings) {
      if (writableKey === undefined) {
        throw new UnreadableValueError(`none of ${SETTINGS_KEYS.join(', ')} has been read`);
      }
      await keyValueStorage.setItem(writableKey, serializeValue(settingsSchema, settings));
    },
  };
}
