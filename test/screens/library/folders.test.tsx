import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { createTestFolder, createTestItem } from '../../support/createTestItem';
import { createTestServices } from '../../support/createTestServices';
import {
  createFolder,
  getButton,
  pressButton,
  queryButton,
  selectMenuAction,
} from '../../support/libraryActions';
import { PHONE_WINDOW, renderApp, TABLET_WINDOW } from '../../support/renderApp';

/** "Fractions" has two pages and is in Math; "Poem" is unfiled and the most recent. */
async function renderLibrary(windowSize = TABLET_WINDOW) {
  const services = createTestServices();
  const folder = await createTestFolder(services, 'Math');
  await createTestItem(services, {
    title: 'Fractions',
    folderId: folder.id,
    contents: [{}, {}],
    updatedAt: Date.now() - 1000,
  });
  await createTestItem(services, { title: 'Poem' });
  return renderApp(services, windowSize);
}

describe('New folder', () => {
  test('asks for a name when it is blank', async () => {
    await renderApp();

    await createFolder('   ');

    expect(screen.getByRole('alert')).toHaveTextContent('Type a name first.');
  });

  test('trims a duplicate name and adds a suffix', async () => {
    await renderLibrary();

    await createFolder('  Math ');

    expect(getButton(/^Math \(2\), 0 worksheets/)).toBeOnTheScreen();
  });

  test('creates one folder for a double tap', async () => {
    await renderApp();
    await pressButton('New folder');
    fireEvent.changeText(screen.getByLabelText('Folder name'), 'Art');
    const createButton = getButton('Create');

    await act(async () => {
      fireEvent.press(createButton);
      fireEvent.press(createButton);
    });

    expect(screen.getAllByRole('button', { name: /^Art/ })).toHaveLength(1);
  });

  test('keeps the typed name when storage is full', async () => {
    const { services } = await renderApp();
    services.keyValueStorage.setFault('full');

    await createFolder('Art');

    expect(screen.getByText('Not enough space')).toBeOnTheScreen();
    expect(screen.getByLabelText('Folder name')).toHaveDisplayValue('Art');
  });
});

test.each([
  [/^Math/, /^Fractions/, /^Poem/],
  [/^Unfiled/, /^Poem/, /^Fractions/],
])('%s shows only its own worksheets', async (rowName, includedName, excludedName) => {
  await renderLibrary();

  await pressButton(rowName);

  expect(getButton(includedName)).toBeOnTheScreen();
  expect(queryButton(excludedName)).toBeNull();
});

test('an empty folder prompts for the first worksheet', async () => {
  await renderApp({}, PHONE_WINDOW);
  await createFolder('Art');

  await pressButton(/^Art/);

  expect(screen.getByText(/add the first worksheet/)).toBeOnTheScreen();
});

test('a long press leads to renaming a folder', async () => {
  await renderLibrary();

  await userEvent.longPress(getButton(/^Math/));
  await pressButton('Rename or change colour');
  fireEvent.changeText(screen.getByLabelText('Folder name'), 'Algebra');
  await pressButton('Save');

  expect(getButton(/^Algebra, 1 worksheet/)).toBeOnTheScreen();
});

test('a folder keeps its new colour after a relaunch', async () => {
  const { services } = await renderLibrary();
  await pressButton(/^Math/);
  await selectMenuAction('Folder actions', 'Rename or change colour');
  await userEvent.press(screen.getByRole('radio', { name: 'Pink' }));
  await pressButton('Save');

  await renderApp(services);
  await pressButton(/^Math/);
  await selectMenuAction('Folder actions', 'Rename or change colour');

  expect(screen.getByRole('radio', { name: 'Pink' })).toBeChecked();
});

test('a screen reader can delete a folder without swiping', async () => {
  await renderLibrary();

  fireEvent(getButton(/^Math/), 'accessibilityAction', { nativeEvent: { actionName: 'Delete folder' } });
  await pressButton('Delete');

  expect(queryButton(/^Math/)).toBeNull();
});

test.each([
  ['All worksheets', TABLET_WINDOW],
  ['Sheetlark', PHONE_WINDOW],
])('deleting the open folder returns to "%s"', async (expectedHeading, windowSize) => {
  await renderLibrary(windowSize);
  await pressButton(/^Math/);

  await selectMenuAction('Folder actions', 'Delete folder');
  await pressButton('Delete');

  expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
});

test('exporting a folder shares one PDF of its pages, named after it', async () => {
  const { services } = await renderLibrary();
  await pressButton(/^Math/);

  await selectMenuAction('Folder actions', 'Export folder as PDF');
  await pressButton('Create PDF');

  await waitFor(() => expect(services.fileSharer.shareRequests).toMatchObject([{ fileName: 'Math.pdf' }]));
  expect(services.pdfGenerator.printRequests).toHaveLength(2);
});

test('the open folder stays selected when the window widens', async () => {
  await renderLibrary(PHONE_WINDOW);
  await pressButton(/^Math/);

  await act(async () => Dimensions.set({ window: { ...Dimensions.get('window'), ...TABLET_WINDOW } }));

  expect(getButton(/^Math, 1 worksheet/)).toBeSelected();
});

test('the Continue card opens the most recent worksheet', async () => {
  await renderLibrary(PHONE_WINDOW);

  await pressButton('Continue Poem');

  expect(getButton('Export')).toBeOnTheScreen();
  expect(screen.getByText('Poem')).toBeOnTheScreen();
});

test('a library that could not be read opens after Try again', async () => {
  const services = createTestServices();
  await createTestItem(services, { title: 'Poem' });
  services.keyValueStorage.setFault('readError');
  await renderApp(services);
  services.keyValueStorage.setFault(null);

  await pressButton('Try again');

  expect(getButton(/^Poem/)).toBeOnTheScreen();
});
