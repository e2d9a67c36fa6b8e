import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { openEditor, pressControl } from '../../support/openEditor';
import { buildPrintedPage } from '../../support/printedPage';

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

const backListeners = new Set<BackListener>();

/** Like Android, calls the newest listener first and stops at the one that returns true. */
async function pressBack() {
  await act(async () => {
    [...backListeners].reverse().some((listener) => listener({ type: 'hardwareBackPress', timeStamp: 0 }));
  });
}

async function openSpeechOptions() {
  await openEditor({ contents: [buildPrintedPage(['Clouds bring rain.'])] });
  await pressControl('button', /^Speed/);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    backListeners.add(listener);
    return { remove: () => backListeners.delete(listener) };
  });
});

test('Back closes the speech options', async () => {
  await openSpeechOptions();

  await pressBack();

  expect(screen.getByRole('button', { name: /^Speed/ })).toBeCollapsed();
});

test('Back leaves the Editor once no panel is open', async () => {
  await openSpeechOptions();
  await pressBack();

  await pressBack();

  expect(screen.queryByTestId('page-viewport')).toBeNull();
});

test('Back closes the page strip', async () => {
  await openEditor({ contents: [{}, {}] });
  await pressControl('button', 'Page 1 of 2');

  await pressBack();

  expect(screen.getByRole('button', { name: 'Page 1 of 2' })).toBeCollapsed();
});

test('Back closes Capture before the page strip under it', async () => {
  await openEditor({ contents: [{}, {}] });
  await pressControl('button', 'Page 1 of 2');
  await pressControl('button', 'Add page');
  await pressControl('menuitem', 'Use camera');

  await pressBack();

  expect(screen.getByRole('button', { name: 'Page 1 of 2' })).toBeExpanded();
});

test('Back deselects a text box', async () => {
  await openEditor();
  await pressControl('tab', 'Text');
  await pressControl('button', 'Add text');

  await pressBack();

  expect(screen.getByRole('button', { name: 'Add text' })).toBeOnTheScreen();
});
