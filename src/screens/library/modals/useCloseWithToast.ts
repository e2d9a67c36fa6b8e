import { useEffect, useRef } from 'react';

import { useServices } from '../../../hooks/useDependencies';
import type { ToastMessage } from '../../../services/notifier';

/**
 * Returns a function that calls `onClose` and shows a toast once the component has unmounted.
 * A toast requested together with `onClose` goes to the ModalLayer's host, which unmounts before drawing it.
 */
export function useCloseWithToast(onClose: () => void): (toast: ToastMessage) => void {
  const { notifier } = useServices();
  const pendingToastRef = useRef<ToastMessage>(null);

  useEffect(
    () => () => {
      if (pendingToastRef.current) {
        notifier.displayToast(pendingToastRef.current);
      }
    },
    [notifier],
  );

  return (toast) => {
    pendingToastRef.current = toast;
    onClose();
  };
}
