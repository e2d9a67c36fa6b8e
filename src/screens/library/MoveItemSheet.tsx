import FolderPlus from 'lucide-react-native/icons/folder-plus';
import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';

import { ActionButton } from '../../components/ActionButton';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { buildCollections } from '../../domain/browsing/collections';
import type { Folder, LibraryItem } from '../../domain/library/types';
import { useServices, useStores } from '../../hooks/useDependencies';
import { useSaveAction } from '../../hooks/useSaveAction';
import { COLLECTION_SEPARATOR_INSET, CollectionIcon } from './folders/CollectionIcon';
import { FolderDialog } from './modals/FolderDialog';

interface MoveItemSheetProps {
  item: LibraryItem;
  onClose: () => void;
}

/** Moves `item` to Unfiled, an existing folder or a new one. It goes inside a ModalLayer. */
export function MoveItemSheet({ item, onClose }: MoveItemSheetProps): ReactElement {
  const { notifier } = useServices();
  const { libraryStore } = useStores();
  const folders = useStore(libraryStore, (state) => state.folders);
  const [isCreatingFolder, setIsCreatingFolder] = useState(false);
  const collections = buildCollections(folders, [item]);

  const { runAction: moveToFolder } = useSaveAction(async (folder: Folder | null) => {
    const folderId = folder?.id ?? null;
    if (folderId === item.folderId) {
      onClose();
      return;
    }
    await libraryStore.getState().moveItem(item.id, folderId);
    notifier.displayToast({ kind: 'success', title: `Moved to ${(folder ?? collections.unfiled).name}` });
    onClose();
  });

  if (isCreatingFolder) {
    return <FolderDialog onCreate={moveToFolder} onClose={() => setIsCreatingFolder(false)} />;
  }
  return (
    <Sheet
      title="Move to folder"
      onClose={onClose}
      footer={
        <ActionButton
          label="New folder"
          icon={FolderPlus}
          variant="tinted"
          onPress={() => setIsCreatingFolder(true)}
        />
      }
    >
      <ListGroup separatorInset={COLLECTION_SEPARATOR_INSET}>
        {[collections.unfiled, ...collections.folders].map((collection) => (
          <ListRow
            key={collection.id}
            title={collection.name}
            leading={<CollectionIcon collection={collection} />}
            isChecked={collection.items.includes(item)}
            onPress={() => moveToFolder(collection.folder)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
