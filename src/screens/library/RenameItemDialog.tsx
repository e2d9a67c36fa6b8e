import type { ReactElement } from 'react';

import { hasDefaultTitle, MAX_TITLE_LENGTH } from '../../domain/library/names';
import type { LibraryItem } from '../../domain/library/types';
import { findPageHeading } from '../../domain/recognition/findPageHeading';
import { useStores } from '../../hooks/useDependencies';
import { useWorksheetContent } from '../../hooks/useWorksheetContent';
import { NameDialog } from './modals/NameDialog';

interface RenameItemDialogProps {
  item: LibraryItem;
  onClose: () => void;
}

/** Offers the first page's heading while the title is the default. It goes inside a ModalLayer. */
export function RenameItemDialog({ item, onClose }: RenameItemDialogProps): ReactElement {
  const { libraryStore } = useStores();
  const content = useWorksheetContent(item.pages[0]);
  const heading = content && hasDefaultTitle(item) ? findPageHeading(content.textBlocks) : null;
  return (
    <NameDialog
      title="Rename worksheet"
      fieldLabel="Title"
      confirmLabel="Save"
      initialName={item.title}
      maxLength={MAX_TITLE_LENGTH}
      suggestedName={heading ?? undefined}
      onSave={(title) => libraryStore.getState().renameItem(item.id, title)}
      onClose={onClose}
    />
  );
}
