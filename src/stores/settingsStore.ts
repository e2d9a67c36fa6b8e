import type { StoreApi } from 'zustand/vanilla';

import type { Settings } from '../domain/preferences/settings';

export interface SettingsState {
  settings: Settings;
  readSettings(): Promise<void>;
  /** Applies `changes` at once and saves them in the background. */
  updateSettings(changes: Partial<Settings>): void;
}

export type SettingsStore = StoreApi<SettingsState>;
