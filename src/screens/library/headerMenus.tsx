import Camera from 'lucide-react-native/icons/camera';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileDown from 'lucide-react-native/icons/file-down';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Images from 'lucide-react-native/icons/images';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { type Collection, isFolderCollection } from '../../domain/browsing/collections';
import { useAddPages } from '../../hooks/useAddPages';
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
        {
          title: 'Choose photos',
          icon: Images,
          systemImageName: 'photo.on.rectangle',
          onSelect: choosePhotos,
        },
        { title: 'Import PDF', icon: FileDown, systemImageName: 'arrow.down.doc', onSelect: importPdf },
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
