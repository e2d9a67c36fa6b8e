import { createContext, use } from 'react';

import { type ColorPalette, LIGHT_PALETTE } from './palette';

/** Provide DARK_PALETTE for an always-dark screen, and LIGHT_PALETTE for marks drawn on the page. */
export const PaletteContext = createContext<ColorPalette>(LIGHT_PALETTE);

export function usePalette(): ColorPalette {
  return use(PaletteContext);
}
