import { Asset } from 'expo-asset';

import type { WorksheetContent } from '../../src/domain/content/types';
import { type Folder, FOLDER_COLOR_KEYS } from '../../src/domain/library/types';
import { createContentRepository } from '../../src/persistence/content/contentRepository';
import { createLibraryRepository, type ItemDraft } from '../../src/persistence/libraryRepository';
import { getPageFileLocation } from '../../src/persistence/pageFiles';
import type { Services } from '../../src/services/services';
import { SAMPLE_WORKSHEETS, type SampleName } from '../samples/sampleWorksheets';
import { buildSampleContent, type SampleWork } from './buildSampleContent';
import {
  buildRepeatedItems,
  REPEATED_ITEM_COUNTS,
  SAMPLE_FOLDER_NAMES,
  SAMPLE_ITEMS,
  type SampleItem,
} from './sampleItems';

const FOLDER_AGE_MINUTES = 30 * 24 * 60;

type PageUris = Record<'pages' | 'thumbnails', string>;

const contentByKey = new Map<string, WorksheetContent>();
const pageUrisByName = new Map<SampleName, Promise<PageUris>>();

function getTimestamp(ageMinutes: number): number {
  return Date.now() - ageMinutes * 60_000;
}

/** Fetches a sample once. Copies of a stored file share its bytes. */
async function loadPageUris(
  { fileStorage, imageManipulator }: Services,
  pageName: SampleName,
): Promise<PageUris> {
  async function storeFile(sourceUri: string, fileName: string): Promise<string> {
    await fileStorage.copyFile(sourceUri, { directory: 'temporary', fileName });
    return fileStorage.getFileUri({ directory: 'temporary', fileName });
  }
  const imageUri = Asset.fromModule(SAMPLE_WORKSHEETS[pageName].imageModule).uri;
  return {
    pages: await storeFile(imageUri, `${pageName}.jpg`),
    thumbnails: await storeFile(
      await imageManipulator.createThumbnail(imageUri),
      `${pageName}-thumbnail.jpg`,
    ),
  };
}

async function writePageFiles(services: Services, worksheetId: string, pageName: SampleName): Promise<void> {
  const urisPromise = pageUrisByName.get(pageName) ?? loadPageUris(services, pageName);
  pageUrisByName.set(pageName, urisPromise);
  const uris = await urisPromise;
  await services.fileStorage.copyFile(uris.pages, getPageFileLocation('pages', worksheetId));
  await services.fileStorage.copyFile(uris.thumbnails, getPageFileLocation('thumbnails', worksheetId));
}

/** The stored form of content has no worksheet id, so pages with the same work share one object. */
function getContent(pageName: SampleName, work: SampleWork): WorksheetContent {
  const key = [pageName, work.answeredFieldCount, work.highlightedText, work.circledText].join();
  const content = contentByKey.get(key) ?? buildSampleContent(pageName, SAMPLE_WORKSHEETS[pageName], work);
  contentByKey.set(key, content);
  return content;
}

function buildItemDraft(services: Services, item: SampleItem, folders: Folder[]): ItemDraft {
  const folderId = folders.find((folder) => folder.name === item.folderName)?.id ?? null;
  const createdAt = getTimestamp(item.ageMinutes);
  return item.pageNames.map((pageName) => {
    const id = services.idGenerator.generateId();
    const { imageWidth, imageHeight } = SAMPLE_WORKSHEETS[pageName];
    return {
      record: {
        id,
        folderId,
        title: item.title,
        imageWidth,
        imageHeight,
        ocrStatus: 'done',
        createdAt,
        updatedAt: createdAt,
      },
      writeFiles: () => writePageFiles(services, id, pageName),
      loadContent: async () => getContent(pageName, item),
    };
  });
}

/** Writes the library that the `library` URL parameter names, unless storage already holds a worksheet. */
export async function seedLibrary(libraryName: string | null, services: Services): Promise<void> {
  const repeatedItemCount = REPEATED_ITEM_COUNTS.get(libraryName);
  if (libraryName !== 'sample' && !repeatedItemCount) {
    return;
  }
  const contentRepository = createContentRepository(services.keyValueStorage);
  const libraryRepository = createLibraryRepository({ ...services, contentRepository });
  const storedLibrary = await libraryRepository.readLibrary();
  if (storedLibrary.items.length > 0) {
    return;
  }
  const createdAt = getTimestamp(FOLDER_AGE_MINUTES);
  const folders = SAMPLE_FOLDER_NAMES.map((name, index) => ({
    id: services.idGenerator.generateId(),
    name,
    color: FOLDER_COLOR_KEYS[index],
    createdAt,
    updatedAt: createdAt,
  }));
  const items = repeatedItemCount ? buildRepeatedItems(repeatedItemCount) : SAMPLE_ITEMS;
  await libraryRepository.insertItems({
    folders,
    itemDrafts: items.map((item) => buildItemDraft(services, item, folders)),
  });
}
