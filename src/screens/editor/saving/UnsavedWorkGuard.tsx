import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Dialog } from '../../../components/Dialog';
import { ModalLayer } from '../../../components/ModalLayer';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useStores } from '../../../hooks/useDependencies';
import { hasSaveFailed } from './saveFailure';

/** Saves before the Editor closes, and asks first when the save fails. */
export function UnsavedWorkGuard(): ReactElement | null {
  const navigation = useNavigation();
  const { contentStore } = useStores();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  const { runAction: saveAndLeave } = useAsyncAction(async (action: NavigationAction) => {
    await contentStore.getState().flushEdits();
    if (hasSaveFailed(contentStore.getState().saveStatus)) {
      setBlockedAction(action);
    } else {
      navigation.dispatch(action);
    }
  });

  // Always on, because each change of this flag renders the navigator again.
  usePreventRemove(true, ({ data }) => void saveAndLeave(data.action));

  if (!blockedAction) {
    return null;
  }
  return (
    <ModalLayer onClose={() => setBlockedAction(null)}>
      <Dialog
        title="Leave without saving?"
        message="Your latest changes are not saved and may be lost. Stay to export a copy or free up some space."
        confirmLabel="Leave anyway"
        cancelLabel="Stay"
        isDestructive
        onConfirm={() => navigation.dispatch(blockedAction)}
        onCancel={() => setBlockedAction(null)}
      />
    </ModalLayer>
  );
}
