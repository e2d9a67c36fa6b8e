import type { ReactElement } from 'react';

import { ModalLayer } from '../../components/ModalLayer';
import type { LibraryItem } from '../../domain/library/types';
import { useStores } from '../../hooks/useDependencies';
import { ExportSheet } from '../export/ExportSheet';
import { MoveItemSheet } from '../library/MoveItemSheet';
import { RenameItemDialog } from '../library/RenameItemDialog';
import { DeletePageDialog } from './pages/DeletePageDialog';

export type EditorModalName = 'rename' | 'move' | 'deletePage' | 'export';

interface EditorModalProps {
  name: EditorModalName;
  item: LibraryItem;
  onClose: () => void;
}

export function EditorModal({ name, item, onClose }: EditorModalProps): ReactElement {
  const { textEditingStore } = useStores();

  function handleShowEmptyField(): void {
    onClose();
    void textEditingStore.getState().selectFirstEmptyAnswer();
  }

  if (name === 'export') {
    return (
      <ExportSheet
        title={item.title}
        pages={item.pages}
        onClose={onClose}
        onShowEmptyField={handleShowEmptyField}
      />
    );
  }
  return (
    <ModalLayer onClose={onClose}>
      {name === 'rename' && <RenameItemDialog item={item} onClose={onClose} />}
      {name === 'move' && <MoveItemSheet item={item} onClose={onClose} />}
      {name === 'deletePage' && <DeletePageDialog onClose={onClose} />}
    </ModalLayer>
  );
}
