import type { FolderColorKey } from '../domain/library/types';

export const LIGHT_PALETTE = {
  screenBackground: '#F2F2F7',
  surface: '#FFFFFF',
  surfaceSelected: '#E5E5EA',
  surfaceTinted: '#E0EEFF',
  /** Behind the page in the Editor. */
  canvasBackground: '#E5E5EA',
  primaryLabel: '#000000',
  secondaryLabel: '#66666B',
  tint: '#0063CF',
  filledButtonLabel: '#FFFFFF',
  errorLabel: '#C22D24',
  errorSurface: '#FCEBEA',
  successLabel: '#1E7534',
  successSurface: '#E4F1E7',
  warningLabel: '#965800',
  warningSurface: '#FCF0DC',
  controlOutline: '#8B8B8D',
  rowSeparator: '#C6C6C8',
  scrim: 'rgba(0, 0, 0, 0.4)',
};

export type ColorPalette = typeof LIGHT_PALETTE;
export type ColorToken = keyof ColorPalette;

export const DARK_PALETTE: ColorPalette = {
  screenBackground: '#000000',
  surface: '#1C1C1E',
  surfaceSelected: '#2C2C2E',
  surfaceTinted: '#192C40',
  canvasBackground: '#000000',
  primaryLabel: '#FFFFFF',
  secondaryLabel: '#939398',
  tint: '#2D95FF',
  filledButtonLabel: '#000000',
  errorLabel: '#FF5A50',
  errorSurface: '#3A1D1C',
  successLabel: '#30D158',
  successSurface: '#17321F',
  warningLabel: '#FF9F0A',
  warningSurface: '#392A12',
  controlOutline: '#68686A',
  rowSeparator: '#38383A',
  scrim: 'rgba(0, 0, 0, 0.6)',
};

/** Sheets and dialogs are one step lighter than the black screen behind them. */
const ELEVATED_DARK_PALETTE: ColorPalette = {
  ...DARK_PALETTE,
  screenBackground: '#1C1C1E',
  surface: '#2C2C2E',
  surfaceSelected: '#3A3A3C',
  secondaryLabel: '#AEAEB2',
  tint: '#52A8FF',
  errorLabel: '#FF8078',
  controlOutline: '#8B8B8D',
  rowSeparator: '#48484A',
};

export function getElevatedPalette(palette: ColorPalette): ColorPalette {
  return palette === LIGHT_PALETTE ? LIGHT_PALETTE : ELEVATED_DARK_PALETTE;
}

export const FOLDER_COLORS: Record<FolderColorKey, string> = {
  orange: '#C2571D',
  purple: '#8A3FC4',
  teal: '#0A7D8C',
  green: '#1E7534',
  pink: '#C22D66',
  indigo: '#3949AB',
};

/** The page, slider thumbs and icons on a coloured tile are white in both appearances. */
export const FIXED_WHITE = '#FFFFFF';
