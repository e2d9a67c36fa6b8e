import { type ReactElement, type ReactNode, useState } from 'react';

import { ModalLayer } from '../../../components/ModalLayer';
import { listExportPages } from '../../../domain/browsing/collections';
import { ExportSheetContent } from '../../export/ExportSheet';
import { buildFolderActions, buildItemActions } from '../menuActions';
import { MoveItemSheet } from '../MoveItemSheet';
import { RenameItemDialog } from '../RenameItemDialog';
import { ActionListSheet } from './ActionListSheet';
import { DeleteFolderDialog, DeleteItemDialog } from './DeleteDialog';
import { DuplicateItemSheet } from './DuplicateItemSheet';
import { FolderDialog } from './FolderDialog';
import { type LibraryModal, OpenModalContext, useOpenModal } from './modalContext';

function ModalContent({ modal, onClose }: { modal: LibraryModal; onClose: () => void }): ReactElement {
  const openModal = useOpenModal();
  switch (modal.kind) {
    case 'newFolder':
      return <FolderDialog onClose={onClose} />;
    case 'folderActions': {
      const actions = buildFolderActions(modal.collection, openModal);
      return <ActionListSheet title={modal.collection.name} actions={actions} onClose={onClose} />;
    }
    case 'editFolder':
      return <FolderDialog folder={modal.collection.folder} onClose={onClose} />;
    case 'exportFolder':
      return (
        <ExportSheetContent
          title={modal.collection.name}
          pages={listExportPages(modal.collection)}
          onClose={onClose}
        />
      );
    case 'deleteFolder':
      return <DeleteFolderDialog collection={modal.collection} onClose={onClose} />;
    case 'itemActions': {
      const actions = buildItemActions(modal.item, openModal);
      return <ActionListSheet title={modal.item.title} actions={actions} onClose={onClose} />;
    }
    case 'renameItem':
      return <RenameItemDialog item={modal.item} onClose={onClose} />;
    case 'moveItem':
      return <MoveItemSheet item={modal.item} onClose={onClose} />;
    case 'duplicateItem':
      return <DuplicateItemSheet item={modal.item} onClose={onClose} />;
    case 'exportItem':
      return <ExportSheetContent title={modal.item.title} pages={modal.item.pages} onClose={onClose} />;
    case 'deleteItem':
      return <DeleteItemDialog item={modal.item} onClose={onClose} />;
  }
}

/** Shows the dialogs and sheets that its descendants request through `useOpenModal`. */
export function LibraryModalProvider({ children }: { children: ReactNode }): ReactElement {
  const [modal, setModal] = useState<LibraryModal | null>(null);

  function handleClose(): void {
    setModal(null);
  }

  return (
    <OpenModalContext value={setModal}>
      {children}
      {modal && (
        <ModalLayer onClose={handleClose}>
          <ModalContent modal={modal} onClose={handleClose} />
        </ModalLayer>
      )}
    </OpenModalContext>
  );
}
