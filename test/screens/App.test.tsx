import { act, fireEvent, screen } from '@testing-library/react-native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { AppState, Modal } from 'react-native';

import { createTestServices } from '../support/createTestServices';
import { createTestStores } from '../support/createTestStores';
import { openEditor, pressControl } from '../support/openEditor';
import { openExportSheet } from '../support/openExportSheet';
import { dragOnPage } from '../support/pageGestures';
import { renderApp } from '../support/renderApp';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));
jest.useFakeTimers();

async function drawUnsavedStroke() {
  const { services, item } = await openEditor();
  await pressControl('tab', 'Draw');
  await dragOnPage([
    [200, 300],
    [600, 400],
  ]);

  async function countStoredStrokes() {
    const { contentStore, libraryStore } = createTestStores(services);
    await libraryStore.getState().loadLibrary();
    return (await contentStore.getState().readContent(item.id)).strokes.length;
  }
  return { services, countStoredStrokes };
}

async function causeRenderError(services) {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  services.localeProvider.getLocale = () => {
    throw new Error('getLocale failed');
  };
  await pressControl('button', 'Export');
  jest.mocked(console.error).mockRestore();
}

test('the splash screen stays until the Library has loaded', async () => {
  const services = createTestServices();
  let resolveKeys;
  jest
    .spyOn(services.keyValueStorage, 'getAllKeys')
    .mockReturnValueOnce(new Promise((resolve) => (resolveKeys = resolve)));
  jest.mocked(hideSplashScreen).mockClear();
  await renderApp(services);
  expect(hideSplashScreen).not.toHaveBeenCalled();

  await act(async () => resolveKeys([]));

  expect(hideSplashScreen).toHaveBeenCalled();
});

test('backgrounding 100 ms after an edit saves it', async () => {
  jest.mocked(AppState.addEventListener).mockClear();
  const { countStoredStrokes } = await drawUnsavedStroke();
  await act(() => jest.advanceTimersByTimeAsync(100));
  expect(await countStoredStrokes()).toBe(0);

  await act(async () =>
    jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener('background')),
  );

  expect(await countStoredStrokes()).toBe(1);
});

test('a render error saves the unsaved work', async () => {
  const { services, countStoredStrokes } = await drawUnsavedStroke();

  await causeRenderError(services);

  expect(await countStoredStrokes()).toBe(1);
});

test('the unexpected error screen leads back to the Library', async () => {
  const { services } = await openEditor();
  await causeRenderError(services);

  await pressControl('button', 'Back to Library');

  expect(await screen.findByRole('button', { name: /^Homework/ })).toBeOnTheScreen();
});

test("Android's Back closes an open sheet and leaves the screen below it", async () => {
  await openExportSheet();

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  expect(screen.queryByRole('button', { name: 'Create PDF' })).not.toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Draw' })).toBeOnTheScreen();
});

test('a toast stays when the sheet that shows it closes', async () => {
  const { services } = await openEditor();
  await pressControl('button', 'Export');
  act(() => services.notifier.displayToast({ kind: 'success', title: 'Moved to Science' }));

  await pressControl('button', 'Close');

  expect(screen.getByText('Moved to Science')).toBeOnTheScreen();
});
