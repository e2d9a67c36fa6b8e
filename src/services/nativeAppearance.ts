import type { AppearancePreference } from '../domain/preferences/settings';

export interface NativeAppearance {
  /** Makes the keyboard, menus and pickers follow `preference`. */
  applyPreference(preference: AppearancePreference): void;
}
