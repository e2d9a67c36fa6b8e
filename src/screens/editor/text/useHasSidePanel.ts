import { useIsShortWindow } from '../../../theme/useIsShortWindow';
import { useIsWideWindow } from '../../../theme/useIsWideWindow';

/** A phone in landscape is wide, but its keyboard would cover most of a side panel. */
export function useHasSidePanel(): boolean {
  const isWideWindow = useIsWideWindow();
  const isShortWindow = useIsShortWindow();
  return isWideWindow && !isShortWindow;
}
