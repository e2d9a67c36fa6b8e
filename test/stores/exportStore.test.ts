import { PDFDocument } from '@cantoo/pdf-lib';

import { PRINT_TIMEOUT_MS } from '../../src/stores/printPage';
import { createTestItem, readSampleContent } from '../support/createTestItem';
import { createTestStores } from '../support/createTestStores';

async function prepareExport(pageCount = 1) {
  const { services, libraryStore, contentStore, exportStore } = createTestStores();
  const { pages } = await createTestItem(services, { contents: Array(pageCount).fill({}) });
  await libraryStore.getState().loadLibrary();
  function exportPdf(title = 'Homework') {
    return exportStore.getState().exportPdf({ title, pages, pageSize: 'A4', includeDrawings: true });
  }
  return { ...services, pages, contentStore, exportStore, exportPdf };
}

afterEach(() => jest.useRealTimers());

test('the shared PDF has one page for each worksheet, without the blank pages that iOS adds', async () => {
  const { exportPdf, fileSharer, fileStorage } = await prepareExport(3);

  await exportPdf();

  const pdfDocument = await PDFDocument.load(await fileStorage.readBytes(fileSharer.shareRequests[0].uri));
  expect(pdfDocument.getPageCount()).toBe(3);
});

test('a single printed page is shared without the image processor', async () => {
  const { exportPdf, fileStorage, imageProcessor, pdfGenerator } = await prepareExport();
  const uri = 'file:///cache/Print/single.pdf';
  fileStorage.files.set(uri, Buffer.from('%PDF'));
  jest.spyOn(pdfGenerator, 'printHtml').mockResolvedValue({ uri, pageCount: 1 });
  jest.spyOn(imageProcessor, 'joinFirstPages').mockRejectedValue(new Error('WebView ended'));

  await expect(exportPdf()).resolves.toBe(true);
});

test('reports progress after each page', async () => {
  const { exportPdf, exportStore } = await prepareExport(3);
  const printedPageCounts = new Set();
  exportStore.subscribe((state) => printedPageCounts.add(state.printedPageCount));

  await exportPdf();

  expect([...printedPageCounts]).toEqual([0, 1, 2, 3]);
});

test('a cancelled export shares nothing', async () => {
  const { exportPdf, exportStore, fileSharer } = await prepareExport(3);

  const exportPromise = exportPdf();
  exportStore.getState().cancelExport();
  await exportPromise;

  expect(fileSharer.shareRequests).toEqual([]);
});

test('fails when the printer exceeds the timeout', async () => {
  const { exportPdf, exportStore, pdfGenerator } = await prepareExport();
  jest.useFakeTimers();
  jest.spyOn(pdfGenerator, 'printHtml').mockReturnValue(new Promise(() => {}));

  void exportPdf();
  await jest.advanceTimersByTimeAsync(PRINT_TIMEOUT_MS);

  expect(exportStore.getState().status).toBe('failed');
});

test('prints edits that could not be saved', async () => {
  const { exportPdf, contentStore, keyValueStorage, pdfGenerator, pages } = await prepareExport();
  jest.useFakeTimers({ advanceTimers: true });
  await contentStore.getState().openContent(pages[0].id);
  keyValueStorage.setFault('full');
  contentStore
    .getState()
    .editContent(pages[0].id, () => readSampleContent('water-cycle', { answeredFieldCount: 2 }));
  await contentStore.getState().flushEdits();

  await exportPdf();

  expect(pdfGenerator.printRequests[0].html).toContain('9 January');
});

test('names a full disk as the cause of a failure', async () => {
  const { exportPdf, exportStore, fileStorage } = await prepareExport();
  fileStorage.setFault('full');

  await exportPdf();

  expect(exportStore.getState().status).toBe('storageFull');
});

test('names an unreadable page as the cause of a failure', async () => {
  const { exportPdf, exportStore, keyValueStorage, pages } = await prepareExport(3);
  keyValueStorage.values.set(`content:${pages[1].id}`, '{');

  await exportPdf();

  expect(exportStore.getState()).toMatchObject({ status: 'unreadablePage', printedPageCount: 1 });
});

test('exports a worksheet whose image is missing', async () => {
  const { exportPdf, fileStorage, pages } = await prepareExport();
  await fileStorage.deleteFile(pages[0].imageUri);

  await expect(exportPdf()).resolves.toBe(true);
});

test('only the latest export stays in the cache', async () => {
  const { exportPdf, fileStorage } = await prepareExport(2);

  await exportPdf('First');
  await exportPdf('Second');

  const cachedUris = [...fileStorage.files.keys()].filter((uri) => uri.startsWith('file:///cache/'));
  expect(cachedUris).toEqual(['file:///cache/temporary/Second.pdf']);
});
