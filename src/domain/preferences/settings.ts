import type { ColorKey } from '../content/inkColors';

export const APPEARANCE_PREFERENCES = ['system', 'light', 'dark'] as const;
export type AppearancePreference = (typeof APPEARANCE_PREFERENCES)[number];

export const MIN_SPEECH_RATE = 0.5;
export const MAX_SPEECH_RATE = 1.5;

export interface Settings {
  speechRate: number;
  /** The pen's colour. */
  lastColor: ColorKey;
  /** The pen's width. */
  lastWidth: number;
  lastHighlighterColor: ColorKey;
  lastHighlighterWidth: number;
  lastEraserRadius: number;
  lastTextColor: ColorKey;
  lastFontSize: number;
  includeDrawingsDefault: boolean;
  readQuestionsAloud: boolean;
  appearance: AppearancePreference;
}

export const INITIAL_SETTINGS: Settings = {
  speechRate: 1,
  lastColor: 'blue',
  lastWidth: 2,
  lastHighlighterColor: 'yellow',
  lastHighlighterWidth: 16,
  lastEraserRadius: 8,
  lastTextColor: 'blue',
  lastFontSize: 15,
  includeDrawingsDefault: true,
  readQuestionsAloud: false,
  appearance: 'system',
};
