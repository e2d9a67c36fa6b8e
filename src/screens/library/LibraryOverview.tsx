import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';

import { AppMark } from '../../components/AppMark';
import { IconButton } from '../../components/IconButton';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { Collections } from '../../domain/browsing/collections';
import { isReadableItem } from '../../domain/browsing/getItemStatus';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { EmptyCollectionView } from './EmptyCollectionView';
import { ContinueCard } from './folders/ContinueCard';
import { FolderList } from './folders/FolderList';
import { AddMenu } from './headerMenus';
import { NarrowLibraryLayout } from './NarrowLibraryLayout';
import { NewWorksheetButton } from './NewWorksheetButton';
import type { SearchQuery } from './search/useSearchQuery';

interface LibraryOverviewProps {
  collections: Collections;
  search: SearchQuery;
}

function NoWorksheetsCard(): ReactElement {
  return (
    <ListGroup>
      <ListRow
        title="No worksheets yet"
        subtitle="Tap New worksheet to add one."
        leading={<AppMark size={48} />}
      />
    </ListGroup>
  );
}

/** The Library in a narrow window: the last worksheet and the folder list. */
export function LibraryOverview({ collections, search }: LibraryOverviewProps): ReactElement {
  const navigation = useAppNavigation();
  const { items } = collections.all;
  const latestItem = items.find(isReadableItem);
  const isEmpty = items.length === 0 && collections.folders.length === 0;
  return (
    <NarrowLibraryLayout
      collections={collections}
      search={search}
      header={
        <ScreenHeader
          title="Sheetlark"
          leading={
            <IconButton icon={Settings} label="Settings" onPress={() => navigation.navigate('Preferences')} />
          }
          trailing={<AddMenu collection={collections.all} />}
        />
      }
      footer={!isEmpty && <NewWorksheetButton collection={collections.all} shape="large" />}
    >
      {isEmpty ? (
        <EmptyCollectionView collection={collections.all} />
      ) : (
        <FolderList
          collections={collections}
          header={
            items.length === 0 ? <NoWorksheetsCard /> : latestItem && <ContinueCard item={latestItem} />
          }
          onSelect={(collectionId) => navigation.navigate('Folder', { collectionId })}
        />
      )}
    </NarrowLibraryLayout>
  );
}
