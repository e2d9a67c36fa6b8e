import { ImportError } from '../../src/domain/capture/importError';
import { listPageNumbers } from '../../src/domain/pdfImport/pageSelection';
import { MAX_PDF_BYTE_COUNT } from '../../src/stores/importing/openPdfFile';
import { createTestStores } from '../support/createTestStores';
import type { FakeImageProcessor } from '../support/fakeImageProcessor';
import { JPEG_HEADER, PDF_HEADER, writeTemporaryFile } from '../support/temporaryFiles';

const WORD = { text: 'Fractions', x: 100, y: 100, w: 300, h: 40 };
const TEXT_PAGE = [{ ...WORD, lines: [{ ...WORD, words: [WORD] }] }];
const SCANNED_PAGE = undefined;
const DAMAGED_PAGE = new ImportError('damagedPdf', 'page is unreadable');

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
});

async function createImport(pdfPages: FakeImageProcessor['pdfPages'], fileContent = PDF_HEADER) {
  const { services, libraryStore, pdfImportStore } = createTestStores();
  await libraryStore.getState().loadLibrary();
  services.imageProcessor.pdfPages = pdfPages;
  const file = { uri: await writeTemporaryFile(services.fileStorage, fileContent), fileName: 'Unit_4.pdf' };
  return {
    ...services,
    ...pdfImportStore.getState(),
    openTestFile: () => pdfImportStore.getState().openFile(file, { folderId: null }),
    getState: pdfImportStore.getState,
    getItems: () => libraryStore.getState().items,
  };
}

async function openLongFile(pageCount: number) {
  const pdfImport = await createImport(Array(pageCount).fill(TEXT_PAGE));
  await pdfImport.openTestFile();
  return pdfImport;
}

test('imports a short file whole, titled after its name', async () => {
  const { getItems, openTestFile } = await createImport([TEXT_PAGE, TEXT_PAGE, TEXT_PAGE]);

  await openTestFile();

  expect(getItems()).toMatchObject([{ title: 'Unit 4', pages: [{}, {}, {}] }]);
});

test('sends only a page without text to the recognizer', async () => {
  const { getItems, openTestFile, textRecognizer } = await createImport([TEXT_PAGE, SCANNED_PAGE]);

  await openTestFile();
  await jest.advanceTimersByTimeAsync(0);

  expect(textRecognizer.imageUris).toEqual([getItems()[0].pages[1].imageUri]);
});

test('imports only the selected pages of a long file', async () => {
  const { imageProcessor, importSelectedPages, selectPages } = await openLongFile(300);
  selectPages([2, 250]);

  await importSelectedPages();

  expect(imageProcessor.renderedPageNumbers).toEqual([2, 250]);
});

test('refuses a selection of more than 100 pages', async () => {
  const { getState, importSelectedPages, selectPages } = await openLongFile(101);
  selectPages(listPageNumbers(101));

  await importSelectedPages();

  expect(getState().step).toMatchObject({ name: 'selecting', failure: { title: 'Too many pages' } });
});

test('makes one item when the import is started twice', async () => {
  const { getItems, importSelectedPages, selectPages } = await openLongFile(5);
  selectPages([1]);

  await Promise.all([importSelectedPages(), importSelectedPages()]);

  expect(getItems()).toHaveLength(1);
});

test('refuses a file over 50 MB', async () => {
  const { fileStorage, getState, openTestFile } = await createImport([TEXT_PAGE]);
  jest.spyOn(fileStorage, 'getByteCount').mockResolvedValue(MAX_PDF_BYTE_COUNT + 1);

  await openTestFile();

  expect(getState().step).toMatchObject({ failure: { title: 'This PDF is too large' }, canRetry: false });
});

test.each([
  ['an empty file', ''],
  ['a photo with the extension of a PDF', JPEG_HEADER],
])('says that %s is not a PDF', async (_description, fileContent) => {
  const { getState, openTestFile } = await createImport([], fileContent);

  await openTestFile();

  expect(getState().step).toMatchObject({ failure: { title: "This file isn't a PDF" } });
});

test('leaves no item or file when a later page is damaged', async () => {
  const { closeFile, fileStorage, getItems, openTestFile } = await createImport([TEXT_PAGE, DAMAGED_PAGE]);

  await openTestFile();
  await closeFile();

  expect(getItems()).toEqual([]);
  expect(fileStorage.files.size).toBe(0);
});

test('succeeds on a retry after space has been freed', async () => {
  const { getItems, keyValueStorage, openTestFile, retryImport } = await createImport([TEXT_PAGE]);
  keyValueStorage.setFault('full');
  await openTestFile();
  keyValueStorage.setFault(null);

  await retryImport();

  expect(getItems()).toHaveLength(1);
});

test('closes a document that opens after the user has left', async () => {
  const { closeFile, imageProcessor, openTestFile } = await createImport([TEXT_PAGE]);
  const { openPdf } = imageProcessor;
  imageProcessor.openPdf = (uri) => closeFile().then(() => openPdf(uri));

  await openTestFile();

  expect(imageProcessor).toMatchObject({ openDocumentCount: 0, renderedPageNumbers: [] });
});

test('skips the thumbnail of a page that is no longer shown', async () => {
  const { getState, loadThumbnail } = await openLongFile(5);
  const controller = new AbortController();
  const loading = [loadThumbnail(1, new AbortController().signal), loadThumbnail(2, controller.signal)];

  controller.abort();
  await Promise.all(loading);

  expect(Object.keys(getState().thumbnailByPageNumber)).toEqual(['1']);
});

test('deletes the file and its thumbnails on closing', async () => {
  const { closeFile, fileStorage, loadThumbnail } = await openLongFile(5);
  await loadThumbnail(1, new AbortController().signal);

  await closeFile();

  expect(fileStorage.files.size).toBe(0);
});
