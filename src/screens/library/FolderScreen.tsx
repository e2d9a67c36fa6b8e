import { type ReactElement, useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenHeader } from '../../components/ScreenHeader';
import { findCollection } from '../../domain/browsing/collections';
import type { ScreenProps } from '../../navigation/routes';
import { MIN_TOUCH_TARGET, SPACING } from '../../theme/metrics';
import { useIsWideWindow } from '../../theme/useIsWideWindow';
import { EmptyCollectionView } from './EmptyCollectionView';
import { WorksheetGrid } from './grid/WorksheetGrid';
import { AddMenu, FolderMenu } from './headerMenus';
import { LibraryModalProvider } from './modals/LibraryModalProvider';
import { NarrowLibraryLayout } from './NarrowLibraryLayout';
import { NewWorksheetButton } from './NewWorksheetButton';
import { useSearchQuery } from './search/useSearchQuery';
import { useCollections } from './useCollections';
import { WideLibraryLayout } from './WideLibraryLayout';

/** One collection's grid. It is pushed in a narrow window, and gains the folder pane if the window widens. */
export function FolderScreen({ route, navigation }: ScreenProps<'Folder'>): ReactElement | null {
  const insets = useSafeAreaInsets();
  const { width: windowWidth } = useWindowDimensions();
  const isWideWindow = useIsWideWindow();
  const collections = useCollections();
  const search = useSearchQuery();
  const collection = findCollection(collections, route.params.collectionId);
  const isDeleted = collection === undefined;

  useEffect(() => {
    if (isDeleted) {
      navigation.goBack();
    }
  }, [isDeleted, navigation]);

  if (isDeleted) {
    return null;
  }
  const hasItems = collection.items.length > 0;
  const header = (
    <ScreenHeader
      title={collection.name}
      onBack={navigation.goBack}
      leading={collection.folder && <View style={styles.folderMenuSpacer} />}
      trailing={
        <View style={styles.menus}>
          <FolderMenu collection={collection} />
          <AddMenu collection={collection} />
        </View>
      }
    />
  );
  return (
    <LibraryModalProvider>
      {isWideWindow ? (
        <WideLibraryLayout
          collections={collections}
          search={search}
          selectedId={collection.id}
          onSelect={(collectionId) => navigation.setParams({ collectionId })}
        />
      ) : (
        <NarrowLibraryLayout
          collections={collections}
          search={search}
          header={header}
          footer={hasItems && <NewWorksheetButton collection={collection} shape="large" />}
        >
          {hasItems ? (
            <WorksheetGrid items={collection.items} width={windowWidth - insets.left - insets.right} />
          ) : (
            <EmptyCollectionView collection={collection} />
          )}
        </NarrowLibraryLayout>
      )}
    </LibraryModalProvider>
  );
}

const styles = StyleSheet.create({
  menus: { flexDirection: 'row', gap: SPACING.sm },
  // Gives both header slots the same width, which centres the title.
  folderMenuSpacer: { width: MIN_TOUCH_TARGET + SPACING.sm },
});
