import type { ColorToken } from './palette';

export type Tone = 'info' | 'success' | 'warning' | 'error' | 'neutral';

/** The tinted background and matching label colour of badges, toasts and message icons. */
export const TONE_COLORS: Record<Tone, { background: ColorToken; foreground: ColorToken }> = {
  info: { background: 'surfaceTinted', foreground: 'tint' },
  success: { background: 'successSurface', foreground: 'successLabel' },
  warning: { background: 'warningSurface', foreground: 'warningLabel' },
  error: { background: 'errorSurface', foreground: 'errorLabel' },
  neutral: { background: 'surfaceSelected', foreground: 'secondaryLabel' },
};
