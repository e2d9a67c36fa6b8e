import { useWindowDimensions } from 'react-native';

const SHORT_WINDOW_MAX_HEIGHT = 600;

/** True for a phone in landscape, whose keyboard leaves room for only one bar. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < SHORT_WINDOW_MAX_HEIGHT;
}
