import type { ReactElement } from 'react';

import { Dialog } from '../../../components/Dialog';
import { useServices, useStores } from '../../../hooks/useDependencies';
import { useSaveAction } from '../../../hooks/useSaveAction';

export function DeletePageDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { editorStore } = useStores();
  const { hapticFeedback } = useServices();
  const { runAction: handleConfirm, isRunning } = useSaveAction(async () => {
    await editorStore.getState().deleteCurrentPage();
    hapticFeedback.playLightImpact();
    onClose();
  });
  return (
    <Dialog
      title="Delete this page?"
      message="Its answers and drawings will be deleted too. You can't undo this."
      confirmLabel="Delete"
      isDestructive
      isBusy={isRunning}
      onConfirm={handleConfirm}
      onCancel={onClose}
    />
  );
}
