import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { GroupedScreen } from '../../components/GroupedScreen';
import { ListGroup } from '../../components/ListGroup';
import { countPages } from '../../domain/library/items';
import { useStores } from '../../hooks/useDependencies';
import type { ScreenProps } from '../../navigation/routes';
import { BackupSection } from './storage/BackupSection';
import { LibraryTotals } from './storage/LibraryTotals';
import { UsageSummary } from './storage/UsageSummary';

export function StorageUsageScreen({ navigation }: ScreenProps<'StorageUsage'>): ReactElement {
  const { libraryStore, backupStore } = useStores();
  const items = useStore(libraryStore, (state) => state.items);
  const folderCount = useStore(libraryStore, (state) => state.folders.length);
  const usage = useStore(backupStore, (state) => state.usage);

  useEffect(() => {
    void backupStore.getState().measureUsage();
  }, [backupStore, items]);

  // A backup or restore holds the write queue, so it must not continue behind the Editor.
  useEffect(
    () => () => {
      backupStore.getState().cancelOperation();
      backupStore.getState().dismissResult();
    },
    [backupStore],
  );

  return (
    <GroupedScreen title="Storage and backup" onBack={navigation.goBack}>
      <ListGroup separatorInset={0}>
        <UsageSummary usage={usage} />
        <LibraryTotals itemCount={items.length} pageCount={countPages(items)} folderCount={folderCount} />
      </ListGroup>
      <BackupSection itemCount={items.length} />
    </GroupedScreen>
  );
}
