import { Asset } from 'expo-asset';

import { type Folder, FOLDER_COLOR_KEYS } from '../../src/domain/library/types';
import { createContentRepository } from '../../src/persistence/content/contentRepository';
import { createLibraryRepository, type ItemDraft } from '../../src/persistence/libraryRepository';
import { getPageFileLocation } from '../../src/persistence/pageFiles';
import type { Services } from '../../src/services/services';
import { SAMPLE_WORKSHEETS } from '../samples/sampleWorksheets';
import { buildSampleContent } from './buildSampleContent';
import { buildRepeatedItems, SAMPLE_FOLDER_NAMES, SAMPLE_ITEMS, type SampleItem } from './sampleItems';

const LARGE_LIBRARY_ITEM_COUNT = 2000;
const FOLDER_AGE_MINUTES = 30 * 24 * 60;

const thumbnailUris = new Map<string, string>();

function getTimestamp(ageMinutes: number): number {
  return Date.now() - ageMinutes * 60_000;
}

async function writePageFiles(
  { fileStorage, imageManipulator }: Services,
  worksheetId: string,
  imageUri: string,
): Promise<void> {
  const thumbnailUri = thumbnailUris.get(imageUri) ?? (await imageManipulator.createThumbnail(imageUri));
  thumbnailUris.set(imageUri, thumbnailUri);
  await fileStorage.copyFile(imageUri, getPageFileLocation('pages', worksheetId));
  await fileStorage.copyFile(thumbnailUri, getPageFileLocation('thumbnails', worksheetId));
}

function buildItemDraft(services: Services, item: SampleItem, folders: Folder[]): ItemDraft {
  const folderId = folders.find((folder) => folder.name === item.folderName)?.id ?? null;
  const createdAt = getTimestamp(item.ageMinutes);
  return item.pageNames.map((pageName) => {
    const id = services.idGenerator.generateId();
    const sample = SAMPLE_WORKSHEETS[pageName];
    const { imageWidth, imageHeight } = sample;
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
      writeFiles: () => writePageFiles(services, id, Asset.fromModule(sample.imageModule).uri),
      loadContent: async () => buildSampleContent(id, sample, item),
    };
  });
}

/** Writes the library that the `library` URL parameter names, unless storage already holds a worksheet. */
export async function seedLibrary(libraryName: string | null, services: Services): Promise<void> {
  if (libraryName !== 'sample' && libraryName !== 'large') {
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
  const items = libraryName === 'sample' ? SAMPLE_ITEMS : buildRepeatedItems(LARGE_LIBRARY_ITEM_COUNT);
  await libraryRepository.insertItems({
    folders,
    itemDrafts: items.map((item) => buildItemDraft(services, item, folders)),
  });
}
