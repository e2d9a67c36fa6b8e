import { FlashList } from '@shopify/flash-list';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GroupedCell, GroupedCellHeading } from '../../../components/GroupedCell';
import { ListGroup } from '../../../components/ListGroup';
import type { Collection, Collections } from '../../../domain/browsing/collections';
import { SPACING } from '../../../theme/metrics';
import { useOpenModal } from '../modals/modalContext';
import { COLLECTION_SEPARATOR_INSET } from './CollectionIcon';
import { CollectionRow } from './CollectionRow';
import { PlainRowButton } from './PlainRowButton';

interface FolderListProps {
  collections: Collections;
  /** Given in the side pane. Without it, each row has a chevron because it opens another screen. */
  selectedId?: string;
  onSelect: (collectionId: string) => void;
  /** Scrolls with the list, above its first row. */
  header?: ReactNode;
}

export function FolderList({ collections, selectedId, onSelect, header }: FolderListProps): ReactElement {
  const openModal = useOpenModal();

  function renderRow(collection: Collection): ReactElement {
    return (
      <CollectionRow
        collection={collection}
        isSelected={collection.id === selectedId}
        hasChevron={selectedId === undefined}
        onPress={() => onSelect(collection.id)}
      />
    );
  }

  return (
    <FlashList
      data={collections.folders}
      keyExtractor={(collection) => collection.id}
      renderItem={({ item, index }) => (
        <GroupedCell
          rowIndex={index}
          rowCount={collections.folders.length}
          separatorInset={COLLECTION_SEPARATOR_INSET}
        >
          {renderRow(item)}
        </GroupedCell>
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          <ListGroup separatorInset={COLLECTION_SEPARATOR_INSET}>
            {renderRow(collections.all)}
            {renderRow(collections.unfiled)}
          </ListGroup>
          {collections.folders.length > 0 && <GroupedCellHeading text="Folders" />}
        </View>
      }
      ListFooterComponent={
        <PlainRowButton
          label="New folder"
          icon={FolderPlus}
          color="tint"
          onPress={() => openModal({ kind: 'newFolder' })}
        />
      }
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.md },
  header: { gap: SPACING.md },
});
