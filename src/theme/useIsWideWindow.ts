import { useWindowDimensions } from 'react-native';

const WIDE_WINDOW_MIN_WIDTH = 768;

export function useIsWideWindow(): boolean {
  return useWindowDimensions().width >= WIDE_WINDOW_MIN_WIDTH;
}
