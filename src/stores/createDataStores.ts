import pLimit from 'p-limit';

import { createContentRepository } from '../persistence/content/contentRepository';
import { createLibraryRepository } from '../persistence/libraryRepository';
import { createBackupStore, type BackupServices, type BackupStore } from './backupStore';
import { createContentStore, type ContentStore } from './contentStore';
import type { DataContext, DataServices } from './library/dataContext';
import { createLibraryStore, type LibraryStore } from './libraryStore';
import { createSettingsStore, type SettingsStore } from './settingsStore';

export interface DataStores {
  settingsStore: SettingsStore;
  libraryStore: LibraryStore;
  contentStore: ContentStore;
  backupStore: BackupStore;
}

/** Creates the stores that own stored data. */
export function createDataStores(services: DataServices & BackupServices): DataStores {
  const contentRepository = createContentRepository(services.keyValueStorage);
  const context: DataContext = {
    ...services,
    contentRepository,
    libraryRepository: createLibraryRepository({ ...services, contentRepository }),
    runExclusive: pLimit(1),
    getLibrary: () => libraryStore.getState(),
    setLibrary: (changes) => libraryStore.setState(changes),
    readContent: (worksheetId) => contentStore.getState().readContent(worksheetId),
  };
  const libraryStore = createLibraryStore(context);
  const contentStore = createContentStore(context);

  return {
    settingsStore: createSettingsStore(services),
    libraryStore,
    contentStore,
    backupStore: createBackupStore(context, services),
  };
}
