import { randomUUID } from 'node:crypto';

import { buildSampleContent, type SampleWork } from '../../dev/sampleLibrary/buildSampleContent';
import type { SampleName } from '../../dev/samples/sampleWorksheets';
import { EMPTY_CONTENT, type WorksheetContent } from '../../src/domain/content/types';
import type { Folder, WorksheetRecord } from '../../src/domain/library/types';
import { createContentRepository } from '../../src/persistence/content/contentRepository';
import { createLibraryRepository, type PageDraft } from '../../src/persistence/libraryRepository';
import { getPageFileLocation } from '../../src/persistence/pageFiles';
import type { Services } from '../../src/services/services';

type StorageServices = Pick<Services, 'keyValueStorage' | 'fileStorage' | 'idGenerator'>;

interface TestItemOptions extends Partial<WorksheetRecord> {
  /** One entry for each page. */
  contents?: Partial<WorksheetContent>[];
}

const JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9);

async function openRepository(services: StorageServices) {
  const contentRepository = createContentRepository(services.keyValueStorage);
  const repository = createLibraryRepository({ ...services, contentRepository });
  await repository.readLibrary();
  return repository;
}

/** Returns the recognised text and fields of a page in dev/samples, which is 1530 by 1980 pixels. */
export function readSampleContent(sampleName: SampleName, work?: SampleWork) {
  return buildSampleContent('sample', jest.requireActual(`../../dev/samples/${sampleName}.json`), work);
}

/** Stores a folder, as an earlier launch would have. */
export async function createTestFolder(services: StorageServices, name: string) {
  const folder: Folder = {
    id: randomUUID(),
    name,
    color: 'teal',
    createdAt: Date.now(),
    updatedAt: Date.now(),
  };
  await (await openRepository(services)).writeFolder(folder);
  return folder;
}

/** Stores a recognised item of Letter pages at 2.5 pixels per point, as an earlier launch would have. */
export async function createTestItem(
  services: StorageServices,
  { contents = [{}], ...recordFields }: TestItemOptions = {},
) {
  const itemDraft = contents.map((content): PageDraft => {
    const id = randomUUID();
    return {
      record: {
        id,
        folderId: null,
        title: 'Homework',
        imageWidth: 1530,
        imageHeight: 1980,
        ocrStatus: 'done',
        createdAt: Date.now(),
        updatedAt: Date.now(),
        ...recordFields,
      },
      async writeFiles() {
        await services.fileStorage.writeBytes(getPageFileLocation('pages', id), JPEG_BYTES);
        await services.fileStorage.writeBytes(getPageFileLocation('thumbnails', id), JPEG_BYTES);
      },
      loadContent: async () => ({ ...EMPTY_CONTENT, ...content }),
    };
  });
  const [item] = await (await openRepository(services)).insertItems({ itemDrafts: [itemDraft] });
  return item;
}
