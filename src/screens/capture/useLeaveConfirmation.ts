import { type NavigationAction, useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';

import { useStores } from '../../hooks/useDependencies';

interface LeaveConfirmation {
  isConfirming: boolean;
  confirmLeaving: () => void;
  cancelLeaving: () => void;
  /** Lets the next navigation leave without a question. */
  allowLeaving: () => void;
}

/** Holds back Close and Android's Back while leaving would discard more than one page. */
export function useLeaveConfirmation(): LeaveConfirmation {
  const navigation = useNavigation();
  const { captureStore } = useStores();
  const [heldAction, setHeldAction] = useState<NavigationAction | null>(null);
  const isLeavingAllowedRef = useRef(false);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', (event) => {
        const { pages, insertionIndex } = captureStore.getState();
        // One page needs no question while it is on screen, but behind the camera it is easily forgotten.
        const needsConfirmation = pages.length > (insertionIndex === null ? 1 : 0);
        if (needsConfirmation && !isLeavingAllowedRef.current) {
          event.preventDefault();
          setHeldAction(event.data.action);
        }
      }),
    [captureStore, navigation],
  );

  function allowLeaving(): void {
    isLeavingAllowedRef.current = true;
  }

  function confirmLeaving(): void {
    allowLeaving();
    setHeldAction(null);
    if (heldAction) {
      navigation.dispatch(heldAction);
    }
  }

  return {
    isConfirming: heldAction !== null,
    confirmLeaving,
    cancelLeaving: () => setHeldAction(null),
    allowLeaving,
  };
}
