import { useWindowDimensions } from 'react-native';

const SHORT_WINDOW_MAX_HEIGHT = 600;

/** True for a phone in landscape and for the smallest phones, where the keyboard leaves little room. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < SHORT_WINDOW_MAX_HEIGHT;
}
