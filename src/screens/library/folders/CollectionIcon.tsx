import type { LucideIcon } from 'lucide-react-native';
import FolderIcon from 'lucide-react-native/icons/folder';
import Inbox from 'lucide-react-native/icons/inbox';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { ReactElement } from 'react';

import { IconTile } from '../../../components/IconTile';
import { ALL_COLLECTION_ID, type Collection } from '../../../domain/browsing/collections';
import { FOLDER_COLORS, LIGHT_PALETTE } from '../../../theme/palette';

/** Aligns a separator with the title of a row that starts with a CollectionIcon. */
export const COLLECTION_SEPARATOR_INSET = 60;

/** `color` is the same in both appearances, and has AA contrast with white. */
export function getCollectionStyle({ id, folder }: Collection): { icon: LucideIcon; color: string } {
  if (folder) {
    return { icon: FolderIcon, color: FOLDER_COLORS[folder.color] };
  }
  return id === ALL_COLLECTION_ID
    ? { icon: LayoutGrid, color: LIGHT_PALETTE.tint }
    : { icon: Inbox, color: LIGHT_PALETTE.secondaryLabel };
}

export function CollectionIcon({ collection }: { collection: Collection }): ReactElement {
  const { icon, color } = getCollectionStyle(collection);
  return <IconTile icon={icon} backgroundColor={color} />;
}
