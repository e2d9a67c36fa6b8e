import type { WorksheetContent } from '../../domain/content/types';
import type { Folder, LibraryItem } from '../../domain/library/types';
import type { ContentRepository } from '../../persistence/content/contentRepository';
import type { LibraryRepository } from '../../persistence/libraryRepository';
import type { FileStorage } from '../../services/fileStorage';
import type { IdGenerator } from '../../services/idGenerator';
import type { ImageManipulator } from '../../services/imageManipulator';
import type { KeyValueStorage } from '../../services/keyValueStorage';
import type { Notifier } from '../../services/notifier';

export interface DataServices {
  keyValueStorage: KeyValueStorage;
  fileStorage: FileStorage;
  idGenerator: IdGenerator;
  imageManipulator: Pick<ImageManipulator, 'createThumbnail' | 'readImageSize'>;
  notifier: Notifier;
}

interface Library {
  folders: Folder[];
  items: LibraryItem[];
}

/** What the library, content and backup stores share. */
export interface DataContext extends DataServices {
  libraryRepository: LibraryRepository;
  contentRepository: ContentRepository;
  /** Runs `task` after all earlier tasks. Every write goes through it. A task must not await another task. */
  runExclusive<Result>(task: () => Promise<Result>): Promise<Result>;
  getLibrary(): Library;
  setLibrary(changes: Partial<Library>): void;
  /** Includes unsaved edits. */
  readContent(worksheetId: string): Promise<WorksheetContent>;
}
