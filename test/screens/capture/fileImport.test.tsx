import { act, screen } from '@testing-library/react-native';

import { ImportError } from '../../../src/domain/capture/importError';
import { createTestServices, type TestServices } from '../../support/createTestServices';
import type { FakeImageProcessor } from '../../support/fakeImageProcessor';
import { openEditor, pressControl } from '../../support/openEditor';
import { renderApp } from '../../support/renderApp';
import { JPEG_HEADER, PDF_HEADER, writeTemporaryFile } from '../../support/temporaryFiles';

async function writeNamedFile(
  { fileStorage }: Pick<TestServices, 'fileStorage'>,
  fileName: string,
  content: string,
) {
  return { uri: await writeTemporaryFile(fileStorage, content), fileName };
}

async function importPdf(pdfPages: FakeImageProcessor['pdfPages']) {
  const app = await renderApp();
  app.services.imageProcessor.pdfPages = pdfPages;
  app.services.filePicker.pickedFile = await writeNamedFile(app.services, 'Fractions.pdf', PDF_HEADER);
  await pressControl('button', 'New worksheet');
  await pressControl('button', 'Import PDF');
  return app;
}

describe('a chosen PDF', () => {
  test('opens in the Editor under its name', async () => {
    await importPdf([undefined]);

    expect(screen.getByRole('tab', { name: 'Read' })).toBeOnTheScreen();
    expect(screen.getByText('Fractions')).toBeOnTheScreen();
  });

  test('imports the selected pages in page order', async () => {
    const { services } = await importPdf(Array(6).fill(undefined));
    for (const pageNumber of [4, 1, 2, 1]) {
      await pressControl('checkbox', `Page ${pageNumber}`);
    }

    await pressControl('button', 'Import 2 pages');

    expect(services.imageProcessor.renderedPageNumbers).toEqual([2, 4]);
  });

  test('shows progress by page', async () => {
    await importPdf([undefined, new Promise(() => {}), undefined]);

    expect(screen.getByText('Importing page 2 of 3')).toBeOnTheScreen();
  });

  test('leaves no record or file after Cancel', async () => {
    let finishPage = (_result: undefined) => {};
    const { services, libraryStore } = await importPdf([
      undefined,
      new Promise((resolve) => (finishPage = resolve)),
    ]);

    await pressControl('button', 'Cancel');
    await act(async () => finishPage(undefined));

    expect(libraryStore.getState().items).toEqual([]);
    expect(services.fileStorage.files.size).toBe(0);
  });

  test('can be tried again after the image processor fails', async () => {
    const { services, libraryStore } = await importPdf([new ImportError('processorFailed', 'no response')]);
    services.imageProcessor.pdfPages = [undefined];

    await pressControl('button', 'Try again');

    expect(libraryStore.getState().items).toHaveLength(1);
  });
});

describe('files from another app', () => {
  test('a PDF is recognized by its content and replaces the open worksheet', async () => {
    const { services } = await openEditor();
    const file = await writeNamedFile(services, 'Fractions', PDF_HEADER);

    await act(async () => services.shareReceiver.shareFiles([file]));

    expect(await screen.findByText('Fractions')).toBeOnTheScreen();
    expect(screen.getAllByRole('tab', { name: 'Read', includeHiddenElements: true })).toHaveLength(1);
  });

  test('an empty file with the name of a PDF gets the message for a PDF', async () => {
    const { services } = await renderApp();
    const file = await writeNamedFile(services, 'Fractions.PDF', '');

    await act(async () => services.shareReceiver.shareFiles([file]));

    expect(await screen.findByText("This file isn't a PDF")).toBeOnTheScreen();
  });

  test('images that launched the app open together in the review', async () => {
    const services = createTestServices();
    services.shareReceiver.shareFiles(
      await Promise.all(
        ['a.jpg', 'b.jpg'].map((fileName) => writeNamedFile(services, fileName, JPEG_HEADER)),
      ),
    );

    await renderApp(services);

    expect(await screen.findByText('Check page 1 of 2')).toBeOnTheScreen();
  });

  test('a photo picked while Android had destroyed the activity opens in the review', async () => {
    const services = createTestServices();
    services.photoPicker.pendingUris = [await writeTemporaryFile(services.fileStorage)];

    await renderApp(services);

    expect(await screen.findByText('Check the page')).toBeOnTheScreen();
  });
});
