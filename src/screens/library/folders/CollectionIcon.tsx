import FolderIcon from 'lucide-react-native/icons/folder';
import Inbox from 'lucide-react-native/icons/inbox';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { ReactElement } from 'react';

import { IconTile } from '../../../components/IconTile';
import { ALL_COLLECTION_ID, type Collection } from '../../../domain/browsing/collections';
import { FOLDER_COLORS, LIGHT_PALETTE } from '../../../theme/palette';

/** Aligns a separator with the title of a row that starts with a CollectionIcon. */
export const COLLECTION_SEPARATOR_INSET = 60;

export function CollectionIcon({ collection }: { collection: Collection }): ReactElement {
  if (collection.folder) {
    return <IconTile icon={FolderIcon} backgroundColor={FOLDER_COLORS[collection.folder.color]} />;
  }
  return collection.id === ALL_COLLECTION_ID ? (
    <IconTile icon={LayoutGrid} backgroundColor={LIGHT_PALETTE.tint} />
  ) : (
    <IconTile icon={Inbox} backgroundColor={LIGHT_PALETTE.secondaryLabel} />
  );
}
