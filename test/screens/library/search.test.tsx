import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { createTestFolder, createTestItem, readSampleContent } from '../../support/createTestItem';
import { createTestServices } from '../../support/createTestServices';
import { getButton, pressButton } from '../../support/libraryActions';
import { renderApp } from '../../support/renderApp';

async function searchLibrary(query: string) {
  const services = createTestServices();
  const folder = await createTestFolder(services, 'Science');
  await createTestItem(services, {
    title: 'Homework',
    folderId: folder.id,
    contents: [readSampleContent('water-cycle')],
  });
  await createTestItem(services, { title: 'Poème' });
  await renderApp(services);
  fireEvent.changeText(screen.getByRole('searchbox'), query);
  await screen.findByText(/found$|^No matches$/);
}

test('a result shows the matching excerpt and the folder', async () => {
  await searchLibrary('VAPOUR');

  expect(getButton(/^Homework/)).toHaveTextContent(/turns into vapour.*Science/);
});

test('a title matches without its accent', async () => {
  await searchLibrary('poeme');

  expect(screen.getByText('1 worksheet found')).toBeOnTheScreen();
  expect(getButton('Poème, in Unfiled')).toBeOnTheScreen();
});

test('a query without a match says what to try', async () => {
  await searchLibrary('(*\\');

  expect(screen.getByText(/try a shorter word/)).toBeOnTheScreen();
});

test('a result opens the Editor', async () => {
  await searchLibrary('vapour');

  await pressButton(/^Homework/);

  expect(getButton('Export')).toBeOnTheScreen();
});

test('a result opens the page that matched', async () => {
  const services = createTestServices();
  const { pages } = await createTestItem(services, { contents: [{}, readSampleContent('water-cycle')] });
  const { editorStore } = await renderApp(services);
  fireEvent.changeText(screen.getByRole('searchbox'), 'vapour');
  await screen.findByText('1 worksheet found');

  await pressButton(/^Homework/);

  expect(editorStore.getState().worksheetId).toBe(pages[1].id);
});

test('clearing the search shows the grid again', async () => {
  await searchLibrary('vapour');

  await pressButton('Clear search');

  expect(getButton(/^Poème/)).toBeOnTheScreen();
});

test("Android's Back clears the search", async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await searchLibrary('vapour');
  const [, topmostListener] = addEventListener.mock.lastCall!;

  await act(async () => topmostListener({ type: 'hardwareBackPress', timeStamp: 0 }));

  expect(screen.getByRole('searchbox')).toHaveDisplayValue('');
});
