import type { ReactElement } from 'react';

import { Dialog } from '../../../components/Dialog';
import type { FolderCollection } from '../../../domain/browsing/collections';
import { formatCount } from '../../../domain/formatting/formatCount';
import type { LibraryItem } from '../../../domain/library/types';
import { useServices, useStores } from '../../../hooks/useDependencies';
import { useSaveAction } from '../../../hooks/useSaveAction';

interface DeleteDialogProps {
  name: string;
  message: string;
  onDelete: () => Promise<void>;
  onClose: () => void;
}

function DeleteDialog({ name, message, onDelete, onClose }: DeleteDialogProps): ReactElement {
  const { hapticFeedback, notifier } = useServices();
  const { runAction: confirmDeletion, isRunning } = useSaveAction(async () => {
    await onDelete();
    hapticFeedback.playLightImpact();
    notifier.announceText(`${name} deleted`);
    onClose();
  });
  return (
    <Dialog
      title={`Delete “${name}”?`}
      message={message}
      confirmLabel="Delete"
      isDestructive
      isBusy={isRunning}
      onConfirm={confirmDeletion}
      onCancel={onClose}
    />
  );
}

export function DeleteFolderDialog({
  collection,
  onClose,
}: {
  collection: FolderCollection;
  onClose: () => void;
}): ReactElement {
  const { libraryStore } = useStores();
  const itemCount = collection.items.length;
  return (
    <DeleteDialog
      name={collection.name}
      message={
        itemCount === 0
          ? 'This folder is empty.'
          : `This also deletes the ${formatCount(itemCount, 'worksheet')} in it. You can't undo this.`
      }
      onDelete={() => libraryStore.getState().deleteFolder(collection.id)}
      onClose={onClose}
    />
  );
}

export function DeleteItemDialog({
  item,
  onClose,
}: {
  item: LibraryItem;
  onClose: () => void;
}): ReactElement {
  const { libraryStore } = useStores();
  return (
    <DeleteDialog
      name={item.title}
      message={`This deletes ${formatCount(item.pages.length, 'page')} with all answers and drawings. You can't undo this.`}
      onDelete={() => libraryStore.getState().deleteItem(item.id)}
      onClose={onClose}
    />
  );
}
