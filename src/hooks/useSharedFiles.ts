import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { AppRouteParams } from '../navigation/routes';
import { describeSaveError } from '../stores/describeSaveError';
import { type IncomingFiles, takeIncomingFiles } from '../stores/importing/takeIncomingFiles';
import { useServices, useStores } from './useDependencies';

const UNFILED_DESTINATION = { folderId: null };

/**
 * Imports the files that other apps share. The Library calls it, and an import starts only once the
 * screens above have closed, so that they can ask about unsaved work and no second Editor opens.
 */
export function useSharedFiles(): void {
  const navigation = useNavigation<NativeStackNavigationProp<AppRouteParams>>();
  const services = useServices();
  const isLibraryLoaded = useStore(useStores().libraryStore, (state) => state.loadStatus === 'loaded');

  useEffect(() => {
    if (!isLibraryLoaded) {
      return undefined;
    }
    const queue: IncomingFiles[] = [];

    function openNextImport(): void {
      const files = queue.shift();
      if (files && 'file' in files) {
        navigation.navigate('PdfImport', { destination: UNFILED_DESTINATION, ...files });
      } else if (files) {
        navigation.navigate('Capture', { destination: UNFILED_DESTINATION, ...files });
      }
    }

    async function receiveFiles(): Promise<void> {
      try {
        queue.push(...(await takeIncomingFiles(services)));
      } catch (error) {
        services.notifier.displayToast(describeSaveError(error));
      }
      if (navigation.isFocused()) {
        openNextImport();
      } else if (queue.length > 0) {
        navigation.popToTop();
      }
    }

    void receiveFiles();
    const removeShareListener = services.shareReceiver.addListener(() => void receiveFiles());
    const removeFocusListener = navigation.addListener('focus', openNextImport);
    return () => {
      removeShareListener();
      removeFocusListener();
    };
  }, [isLibraryLoaded, navigation, services]);
}
