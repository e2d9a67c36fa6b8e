import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { INITIAL_SETTINGS, type Settings } from '../domain/preferences/settings';
import { createSettingsRepository } from '../persistence/settingsRepository';
import type { KeyValueStorage } from '../services/keyValueStorage';
import type { Notifier } from '../services/notifier';
import { describeSaveError } from './describeSaveError';

export interface SettingsState {
  settings: Settings;
  /** Never rejects. Unreadable settings leave the initial ones in effect. */
  readSettings(): Promise<void>;
  /** Applies `changes` at once and saves them in the background. */
  updateSettings(changes: Partial<Settings>): void;
}

export type SettingsStore = StoreApi<SettingsState>;

interface SettingsDependencies {
  keyValueStorage: KeyValueStorage;
  notifier: Notifier;
}

export function createSettingsStore({ keyValueStorage, notifier }: SettingsDependencies): SettingsStore {
  const repository = createSettingsRepository(keyValueStorage);
  const runExclusive = pLimit(1);
  let unsavedChanges: Partial<Settings> | null = null;
  let isLoaded = false;
  let hasReportedFailure = false;

  return createStore<SettingsState>((set, get) => {
    async function applyStoredSettings(): Promise<void> {
      const storedSettings = await repository.readSettings();
      isLoaded = true;
      set({ settings: { ...storedSettings, ...unsavedChanges } });
    }

    /** A slider queues many of these. The first saves the latest value and the others find nothing to do. */
    async function saveChanges(): Promise<void> {
      if (!isLoaded) {
        await applyStoredSettings();
      }
      const changes = unsavedChanges;
      if (changes === null) {
        return;
      }
      try {
        await repository.writeSettings(get().settings);
        hasReportedFailure = false;
        if (unsavedChanges === changes) {
          unsavedChanges = null;
        }
      } catch (error) {
        if (!hasReportedFailure) {
          notifier.displayToast(describeSaveError(error));
        }
        hasReportedFailure = true;
      }
    }

    return {
      settings: INITIAL_SETTINGS,
      readSettings: () => runExclusive(applyStoredSettings),
      updateSettings(changes) {
        unsavedChanges = { ...unsavedChanges, ...changes };
        set({ settings: { ...get().settings, ...changes } });
        void runExclusive(saveChanges);
      },
    };
  });
}
