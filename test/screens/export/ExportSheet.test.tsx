import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { createTestItem, readSampleContent } from '../../support/createTestItem';
import { createTestServices, type TestServices } from '../../support/createTestServices';
import { createFakeLocaleProvider } from '../../support/fakeSystemServices';
import { pressControl } from '../../support/openEditor';
import { openExportSheet } from '../../support/openExportSheet';
import { renderApp } from '../../support/renderApp';

function queryPreviewStrokes() {
  return within(screen.getByTestId('export-preview')).queryAllByTestId('stroke-path', {
    includeHiddenElements: true,
  });
}

function waitForSheetToClose() {
  return waitFor(() => expect(screen.queryByTestId('export-preview')).not.toBeOnTheScreen());
}

async function openSheetFromLibrary(services: TestServices) {
  await renderApp(services);
  await pressControl('button', 'More actions for Homework');
  await pressControl('button', 'Export as PDF');
}

test('includes drawings by default', async () => {
  const { pdfGenerator } = await openExportSheet();

  await pressControl('button', 'Create PDF');
  await waitForSheetToClose();

  expect(pdfGenerator.printRequests[0].html).toContain('stroke="#E53935"');
});

test('the preview follows the "Include drawings" switch', async () => {
  await openExportSheet();
  expect(queryPreviewStrokes()).toHaveLength(1);

  fireEvent(screen.getByLabelText('Include drawings'), 'valueChange', false);

  expect(queryPreviewStrokes()).toHaveLength(0);
});

test('offers A4 in Britain', async () => {
  await openExportSheet(createTestServices({ localeProvider: createFakeLocaleProvider('en-GB') }));

  expect(screen.getByRole('radio', { name: 'A4' })).toBeChecked();
});

test('"Fit to image" prints a page in the shape of the image', async () => {
  const { pdfGenerator } = await openExportSheet(
    createTestServices({ localeProvider: createFakeLocaleProvider('en-GB') }),
  );

  await pressControl('radio', 'Fit to image');
  await pressControl('button', 'Create PDF');
  await waitForSheetToClose();

  expect(pdfGenerator.printRequests[0].paperSize).toEqual({ width: 612, height: 792 });
});

test('Retry shares the PDF after "Couldn\'t create PDF"', async () => {
  const { pdfGenerator, fileSharer } = await openExportSheet();
  jest.spyOn(pdfGenerator, 'printHtml').mockRejectedValueOnce(new Error('print failed'));
  await pressControl('button', 'Create PDF');
  await screen.findByText("Couldn't create PDF");

  await pressControl('button', 'Retry');
  await waitForSheetToClose();

  expect(fileSharer.shareRequests).toHaveLength(1);
});

test('names the worksheet whose page cannot be read', async () => {
  const services = createTestServices();
  const { pages } = await createTestItem(services, { contents: [{}, {}] });
  services.keyValueStorage.values.set(`content:${pages[1].id}`, '{');
  await openSheetFromLibrary(services);

  await pressControl('button', 'Create PDF');

  expect(await screen.findByText(/^A page of “Homework” can't be opened/)).toBeOnTheScreen();
});

test('counts the empty blanks when it is opened from the Library', async () => {
  const services = createTestServices();
  await createTestItem(services, { contents: [readSampleContent('water-cycle', { answeredFieldCount: 5 })] });

  await openSheetFromLibrary(services);

  expect(screen.getByText('3 blanks are still empty')).toBeOnTheScreen();
});

test('the count of empty blanks leads to the first of them', async () => {
  await openExportSheet();

  await pressControl('button', '3 blanks are still empty · Show');

  expect(await screen.findByText('Blank 6 of 8')).toBeOnTheScreen();
});
