import Camera from 'lucide-react-native/icons/camera';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { type Collection, isFolderCollection } from '../../domain/browsing/collections';
import { useAddPages } from '../../hooks/useAddPages';
import { buildImportActions } from '../buildImportActions';
import { HeaderMenu } from '../HeaderMenu';
import { buildFolderActions } from './menuActions';
import { useOpenModal } from './modals/modalContext';

/** The ways to add a worksheet to `collection`, and New folder. */
export function AddMenu({ collection }: { collection: Collection }): ReactElement {
  const openModal = useOpenModal();
  const { takePhoto, choosePhotos, importPdf } = useAddPages({ folderId: collection.folder?.id ?? null });
  return (
    <HeaderMenu
      label="Add"
      icon={Plus}
      variant="surface"
      actions={[
        { title: 'New worksheet', icon: Camera, systemImageName: 'camera', onSelect: takePhoto },
        ...buildImportActions({ choosePhotos, importPdf }),
        {
          title: 'New folder',
          icon: FolderPlus,
          systemImageName: 'folder.badge.plus',
          onSelect: () => openModal({ kind: 'newFolder' }),
        },
      ]}
    />
  );
}

/** Renders nothing for All worksheets and Unfiled. */
export function FolderMenu({ collection }: { collection: Collection }): ReactElement | null {
  const openModal = useOpenModal();
  if (!isFolderCollection(collection)) {
    return null;
  }
  return (
    <HeaderMenu
      label="Folder actions"
      icon={Ellipsis}
      variant="surface"
      actions={buildFolderActions(collection, openModal)}
    />
  );
}
