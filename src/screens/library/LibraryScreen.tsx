import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ActionButton } from '../../components/ActionButton';
import { AppMark } from '../../components/AppMark';
import { MessagePanel } from '../../components/MessagePanel';
import { Spinner } from '../../components/Spinner';
import { ALL_COLLECTION_ID } from '../../domain/browsing/collections';
import { useStores } from '../../hooks/useDependencies';
import { useSharedFiles } from '../../hooks/useSharedFiles';
import { SPACING } from '../../theme/metrics';
import { useIsWideWindow } from '../../theme/useIsWideWindow';
import { LibraryOverview } from './LibraryOverview';
import { LibraryModalProvider } from './modals/LibraryModalProvider';
import { useSearchQuery } from './search/useSearchQuery';
import { useCollections } from './useCollections';
import { WideLibraryLayout } from './WideLibraryLayout';

function LoadedLibrary(): ReactElement {
  const isWideWindow = useIsWideWindow();
  const collections = useCollections();
  const search = useSearchQuery();
  const [selectedId, setSelectedId] = useState(ALL_COLLECTION_ID);
  useSharedFiles();
  return (
    <LibraryModalProvider>
      {isWideWindow ? (
        <WideLibraryLayout
          collections={collections}
          search={search}
          selectedId={selectedId}
          onSelect={setSelectedId}
        />
      ) : (
        <LibraryOverview collections={collections} search={search} />
      )}
    </LibraryModalProvider>
  );
}

export function LibraryScreen(): ReactElement {
  const { libraryStore } = useStores();
  const loadStatus = useStore(libraryStore, (state) => state.loadStatus);
  switch (loadStatus) {
    case 'loading':
      return (
        <View style={styles.loading}>
          <AppMark size={88} />
          <Spinner label="Opening your worksheets" />
        </View>
      );
    case 'failed':
      return (
        <MessagePanel
          icon={TriangleAlert}
          tone="error"
          title="Couldn't open your worksheets"
          message="Nothing has been deleted. Try again, or close Sheetlark and open it again."
        >
          <ActionButton
            label="Try again"
            icon={RefreshCw}
            shape="large"
            onPress={() => libraryStore.getState().loadLibrary()}
          />
        </MessagePanel>
      );
    case 'loaded':
      return <LoadedLibrary />;
  }
}

const styles = StyleSheet.create({
  loading: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.lg },
});
