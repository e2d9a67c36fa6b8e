import type { WorksheetContent } from '../domain/content/types';
import { sortFolders } from '../domain/library/folders';
import { buildItem, buildItems } from '../domain/library/items';
import { buildUnreadableFolder, buildUnreadableWorksheet } from '../domain/library/placeholders';
import type { Folder, LibraryItem, Worksheet, WorksheetRecord } from '../domain/library/types';
import type { FileStorage } from '../services/fileStorage';
import type { IdGenerator } from '../services/idGenerator';
import type { KeyValueStorage } from '../services/keyValueStorage';
import type { ContentRepository } from './content/contentRepository';
import { summarizeContent } from './content/summarizeContent';
import { collectRecordIds, createDeletionJournal } from './deletionJournal';
import { ignoreError } from './ignoreError';
import { extractIds } from './keys';
import { resolvePageUris } from './pageFiles';
import { createRecordTable } from './recordTable';
import { folderSchema, groupSchema, worksheetSchema } from './schemas';

/** A page to insert. Its files and content are produced on demand, so only one page is in memory. */
export interface PageDraft {
  record: WorksheetRecord;
  writeFiles(): Promise<void>;
  loadContent(): Promise<WorksheetContent>;
}

/** The pages of a new item, which takes its id, title and folder from the first. */
export type ItemDraft = PageDraft[];

export interface Insertion {
  itemDrafts: ItemDraft[];
  folders?: Folder[];
  replacedItems?: LibraryItem[];
}

interface StoredLibrary {
  folders: Folder[];
  items: LibraryItem[];
  /** Worksheets that are deleted, although their files may still exist. */
  deletedWorksheetIds: string[];
}

/** Each method takes effect completely or not at all. Calls must not overlap. */
export interface LibraryRepository {
  readLibrary(): Promise<StoredLibrary>;
  writeFolder(folder: Folder): Promise<void>;
  writeWorksheet(worksheet: WorksheetRecord): Promise<void>;
  /** Writes the item's title, folder and page order, and the `updatedAt` of its first page. */
  writeItem(item: LibraryItem): Promise<void>;
  insertItems(insertion: Insertion): Promise<LibraryItem[]>;
  appendPages(item: LibraryItem, drafts: PageDraft[]): Promise<LibraryItem>;
  deleteItems(items: LibraryItem[], folders?: Folder[]): Promise<void>;
  /** The group's record may go on listing `worksheetId`; loading skips an id without a record. */
  deletePage(worksheetId: string): Promise<void>;
  /** Throws UnreadableValueError when the worksheet is the placeholder of an unreadable record. */
  assertWorksheetReadable(worksheetId: string): void;
}

interface RepositoryDependencies {
  keyValueStorage: KeyValueStorage;
  fileStorage: FileStorage;
  idGenerator: IdGenerator;
  contentRepository: ContentRepository;
}

export function createLibraryRepository(dependencies: RepositoryDependencies): LibraryRepository {
  const { keyValueStorage, fileStorage, contentRepository } = dependencies;
  const journal = createDeletionJournal(dependencies);
  const folderTable = createRecordTable(keyValueStorage, 'folder', folderSchema);
  const worksheetTable = createRecordTable(keyValueStorage, 'worksheet', worksheetSchema);
  const groupTable = createRecordTable(keyValueStorage, 'group', groupSchema);
  /** An item that has had several pages stays a group when one is left. */
  let groupIds = new Set<string>();

  async function writeGroup({ id, title, folderId, pages }: LibraryItem): Promise<void> {
    groupTable.assertReadable(id);
    // Added before the write, because on iOS a write that reports a failure can still take effect.
    groupIds.add(id);
    await groupTable.writeRecord({ id, title, folderId, worksheetIds: pages.map((page) => page.id) });
  }

  async function writePages(drafts: PageDraft[]): Promise<Worksheet[]> {
    const pages: Worksheet[] = [];
    for (const draft of drafts) {
      const content = await draft.loadContent();
      const record = { ...draft.record, ...summarizeContent(content) };
      await draft.writeFiles();
      await contentRepository.writeContent(record.id, content);
      await worksheetTable.writeRecord(record);
      pages.push(resolvePageUris(fileStorage, record));
    }
    return pages;
  }

  async function writeNewItems(itemDrafts: ItemDraft[], folders: Folder[]): Promise<LibraryItem[]> {
    for (const folder of folders) {
      await folderTable.writeRecord(folder);
    }
    const items: LibraryItem[] = [];
    for (const drafts of itemDrafts) {
      const pages = await writePages(drafts);
      const item = buildItem(pages[0], pages);
      if (pages.length > 1) {
        await writeGroup(item);
      }
      items.push(item);
    }
    return items;
  }

  return {
    writeFolder: folderTable.writeRecord,
    writeWorksheet: worksheetTable.writeRecord,
    assertWorksheetReadable: worksheetTable.assertReadable,

    async readLibrary() {
      const storedKeys = await keyValueStorage.getAllKeys();
      const deletedKeys = await journal.resumeDeletions(storedKeys);
      const keys = storedKeys.filter((key) => !deletedKeys.has(key));
      const storedFolders = await folderTable.readRecords(extractIds('folder', keys));
      const storedGroups = await groupTable.readRecords(extractIds('group', keys));
      const storedWorksheets = await worksheetTable.readRecords(extractIds('worksheet', keys));
      groupIds = new Set(storedGroups.records.map((group) => group.id));

      const folders = [...storedFolders.records, ...storedFolders.unreadableIds.map(buildUnreadableFolder)];
      const worksheets = [
        ...storedWorksheets.records,
        ...storedWorksheets.unreadableIds.map(buildUnreadableWorksheet),
      ].map((record) => resolvePageUris(fileStorage, record));
      return {
        folders: sortFolders(folders),
        items: buildItems(worksheets, storedGroups.records, folders),
        deletedWorksheetIds: extractIds('worksheet', [...deletedKeys]),
      };
    },

    async writeItem(item) {
      if (groupIds.has(item.id)) {
        await writeGroup(item);
        // The group's record holds the change; the page's record only dates it.
        await worksheetTable.writeRecord(item.pages[0]).catch(ignoreError);
      } else {
        await worksheetTable.writeRecord(item.pages[0]);
      }
    },

    insertItems({ itemDrafts, folders = [], replacedItems = [] }) {
      const newItems = itemDrafts.map((drafts) => ({
        id: drafts[0].record.id,
        pages: drafts.map((draft) => draft.record),
      }));
      return journal.insertAtomically(
        collectRecordIds(newItems, folders),
        () => writeNewItems(itemDrafts, folders),
        replacedItems.length > 0 ? collectRecordIds(replacedItems) : undefined,
      );
    },

    appendPages(item, drafts) {
      const worksheetIds = drafts.map((draft) => draft.record.id);
      return journal.insertAtomically({ folderIds: [], groupIds: [], worksheetIds }, async () => {
        const extendedItem = buildItem(item, [...item.pages, ...(await writePages(drafts))]);
        await writeGroup(extendedItem);
        return extendedItem;
      });
    },

    deleteItems: (items, folders) => journal.deleteAtomically(collectRecordIds(items, folders)),

    deletePage: (worksheetId) =>
      journal.deleteAtomically({ folderIds: [], groupIds: [], worksheetIds: [worksheetId] }),
  };
}
