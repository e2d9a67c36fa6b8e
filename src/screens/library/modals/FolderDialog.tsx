import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { ColorSwatches } from '../../../components/ColorSwatches';
import { getNextFolderColor } from '../../../domain/library/folders';
import { MAX_FOLDER_NAME_LENGTH } from '../../../domain/library/names';
import type { Folder } from '../../../domain/library/types';
import { useStores } from '../../../hooks/useDependencies';
import { FOLDER_COLORS } from '../../../theme/palette';
import { NameDialog } from './NameDialog';

interface FolderDialogProps {
  /** The folder to edit. Without it, the dialog creates one. */
  folder?: Folder;
  onCreate?: (folder: Folder) => void;
  onClose: () => void;
}

export function FolderDialog({ folder, onCreate, onClose }: FolderDialogProps): ReactElement {
  const { folders, createFolder, updateFolder } = useStores().libraryStore.getState();
  const [color, setColor] = useState(folder?.color ?? getNextFolderColor(folders));

  async function handleSave(name: string): Promise<void> {
    if (folder) {
      await updateFolder(folder.id, { name, color });
    } else {
      const createdFolder = await createFolder(name, color);
      onCreate?.(createdFolder);
    }
  }

  return (
    <NameDialog
      title={folder ? 'Edit folder' : 'New folder'}
      fieldLabel="Folder name"
      confirmLabel={folder ? 'Save' : 'Create'}
      initialName={folder?.name ?? ''}
      maxLength={MAX_FOLDER_NAME_LENGTH}
      placeholder="Subject or class"
      onSave={handleSave}
      onClose={onClose}
    >
      <View>
        <AppText aria-hidden variant="captionStrong" color="secondaryLabel">
          Colour
        </AppText>
        <ColorSwatches
          colors={FOLDER_COLORS}
          selectedKey={color}
          onSelect={setColor}
          style={styles.swatches}
        />
      </View>
    </NameDialog>
  );
}

const styles = StyleSheet.create({
  // Extends the touch targets into the dialog's padding, so that six fit on one line at a width of 320.
  swatches: { marginHorizontal: -6 },
});
