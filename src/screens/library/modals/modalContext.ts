import { createContext, use } from 'react';

import type { FolderCollection } from '../../../domain/browsing/collections';
import type { LibraryItem } from '../../../domain/library/types';

export type LibraryModal =
  | { kind: 'newFolder' }
  | { kind: 'folderActions' | 'editFolder' | 'exportFolder' | 'deleteFolder'; collection: FolderCollection }
  | {
      kind: 'itemActions' | 'renameItem' | 'moveItem' | 'duplicateItem' | 'exportItem' | 'deleteItem';
      item: LibraryItem;
    };

/** Shows `modal` instead of the one that is open, if any. */
export type OpenModal = (modal: LibraryModal) => void;

export const OpenModalContext = createContext<OpenModal | null>(null);

export function useOpenModal(): OpenModal {
  const openModal = use(OpenModalContext);
  if (openModal === null) {
    throw new Error('OpenModalContext has no provider; render the component inside LibraryModalProvider');
  }
  return openModal;
}
