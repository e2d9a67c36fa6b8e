import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';

import { buildCollections, type Collections } from '../../domain/browsing/collections';
import { useStores } from '../../hooks/useDependencies';

/** Follows the library only while the screen is focused, so that an autosave renders no card under the Editor. */
export function useCollections(): Collections {
  const { libraryStore } = useStores();
  const [{ folders, items }, setLibraryState] = useState(libraryStore.getState);
  useFocusEffect(
    useCallback(() => {
      setLibraryState(libraryStore.getState());
      return libraryStore.subscribe((state) => setLibraryState(state));
    }, [libraryStore]),
  );
  return useMemo(() => buildCollections(folders, items), [folders, items]);
}
