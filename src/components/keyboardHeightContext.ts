import { createContext, use } from 'react';

export const KeyboardHeightContext = createContext(0);

/** Returns the distance from the window's bottom edge to the keyboard's top edge; 0 when it is hidden. */
export function useKeyboardHeight(): number {
  return use(KeyboardHeightContext);
}
