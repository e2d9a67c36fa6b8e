import { screen, within } from '@testing-library/react-native';

import { createTestFolder, createTestItem } from '../support/createTestItem';
import { createTestServices } from '../support/createTestServices';
import { createFolder, dragRowLeft, getButton, pressButton, queryButton } from '../support/libraryActions';
import { PHONE_WINDOW, renderApp, TABLET_WINDOW } from '../support/renderApp';

describe.each([
  ['tablet', TABLET_WINDOW],
  ['phone', PHONE_WINDOW],
])('on a %s', (_deviceName, windowSize) => {
  test('the first launch shows the empty state and no folders', async () => {
    await renderApp({}, windowSize);

    expect(screen.getByRole('heading', { name: 'No worksheets yet' })).toBeOnTheScreen();
    expect(getButton('New worksheet')).toBeEnabled();
    expect(screen.queryByRole('heading', { name: 'Folders' })).toBeNull();
  });

  test('a new folder appears with a count of 0', async () => {
    await renderApp({}, windowSize);

    await createFolder('Math');

    expect(within(getButton(/^Math, 0 worksheets/)).getByText('0')).toBeOnTheScreen();
  });

  test('swiping a folder and confirming deletes it with its worksheets and their image files', async () => {
    const services = createTestServices();
    const folder = await createTestFolder(services, 'Math');
    await createTestItem(services, { title: 'Fractions', folderId: folder.id });
    await createTestItem(services, { title: 'Decimals', folderId: folder.id });
    await renderApp(services, windowSize);

    await dragRowLeft(/^Math, 2 worksheets/);
    await pressButton('Delete Math');
    expect(screen.getByText(/also deletes the 2 worksheets/)).toBeOnTheScreen();
    await pressButton('Delete');

    expect(queryButton(/Math|Fractions|Decimals/)).toBeNull();
    expect([...services.fileStorage.files.keys()]).toEqual([]);
  });
});
