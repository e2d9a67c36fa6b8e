import { useEffect } from 'react';

import { useServices } from '../../hooks/useDependencies';
import type { ImportFailure } from '../../stores/importing/describeImportError';

/** Tells a screen reader about each new failure, which appears away from the focused control. */
export function useFailureAnnouncement(failure: ImportFailure | null | undefined): void {
  const { notifier } = useServices();
  useEffect(() => {
    if (failure) {
      notifier.announceText(`${failure.title}. ${failure.message}`);
    }
  }, [failure, notifier]);
}
