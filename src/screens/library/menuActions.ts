import Copy from 'lucide-react-native/icons/copy';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import type { AccessibilityProps } from 'react-native';

import type { FolderCollection } from '../../domain/browsing/collections';
import { isReadableItem } from '../../domain/browsing/getItemStatus';
import type { LibraryItem } from '../../domain/library/types';
import type { MenuAction } from '../../services/pullDownMenu';
import type { OpenModal } from './modals/modalContext';

export function buildItemActions(item: LibraryItem, openModal: OpenModal): MenuAction[] {
  const deleteAction = {
    title: 'Delete',
    icon: Trash,
    systemImageName: 'trash',
    isDestructive: true,
    onSelect: () => openModal({ kind: 'deleteItem', item }),
  };
  if (!isReadableItem(item)) {
    return [deleteAction];
  }
  return [
    {
      title: 'Rename',
      icon: Pencil,
      systemImageName: 'pencil',
      onSelect: () => openModal({ kind: 'renameItem', item }),
    },
    {
      title: 'Move to folder',
      icon: FolderInput,
      systemImageName: 'folder',
      onSelect: () => openModal({ kind: 'moveItem', item }),
    },
    {
      title: 'Duplicate',
      icon: Copy,
      systemImageName: 'plus.square.on.square',
      onSelect: () => openModal({ kind: 'duplicateItem', item }),
    },
    {
      title: 'Export as PDF',
      icon: Share,
      systemImageName: 'square.and.arrow.up',
      onSelect: () => openModal({ kind: 'exportItem', item }),
    },
    deleteAction,
  ];
}

export function buildFolderActions(collection: FolderCollection, openModal: OpenModal): MenuAction[] {
  const editAction = {
    title: 'Rename or change colour',
    icon: Pencil,
    systemImageName: 'pencil',
    onSelect: () => openModal({ kind: 'editFolder', collection }),
  };
  const exportAction = {
    title: 'Export folder as PDF',
    icon: Share,
    systemImageName: 'square.and.arrow.up',
    onSelect: () => openModal({ kind: 'exportFolder', collection }),
  };
  const deleteAction = {
    title: 'Delete folder',
    icon: Trash,
    systemImageName: 'trash',
    isDestructive: true,
    onSelect: () => openModal({ kind: 'deleteFolder', collection }),
  };
  return collection.items.some(isReadableItem)
    ? [editAction, exportAction, deleteAction]
    : [editAction, deleteAction];
}

/** Offers `actions` to a screen reader, whose users have no swipe or long press. */
export function buildAccessibilityActionProps(
  actions: MenuAction[],
): Pick<AccessibilityProps, 'accessibilityActions' | 'onAccessibilityAction'> {
  return {
    accessibilityActions: actions.map(({ title }) => ({ name: title, label: title })),
    onAccessibilityAction: ({ nativeEvent }) =>
      actions.find(({ title }) => title === nativeEvent.actionName)?.onSelect(),
  };
}
