import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DARK_PALETTE } from '../../../src/theme/palette';
import { createTestItem } from '../../support/createTestItem';
import { createTestServices } from '../../support/createTestServices';
import { pressButton } from '../../support/libraryActions';
import { renderApp } from '../../support/renderApp';

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: { version: '2.3.4' } },
}));

async function openSettings(services = createTestServices()) {
  await renderApp(services);
  await pressButton('Settings');
  return services;
}

test('the sample is spoken at the chosen speed', async () => {
  const { speechSynthesizer } = await openSettings();

  await pressButton('Slower');
  await pressButton('Hear a sample');

  expect(screen.getByText('0.9×')).toBeOnTheScreen();
  await waitFor(() => expect(speechSynthesizer.utterances).toMatchObject([{ rate: 0.9 }]));
});

test('leaving Settings stops the sample', async () => {
  const { speechSynthesizer } = await openSettings();
  await pressButton('Hear a sample');
  await waitFor(() => expect(speechSynthesizer.isSpeaking()).toBe(true));

  await pressButton('Back');

  expect(speechSynthesizer.isSpeaking()).toBe(false);
});

test('Dark changes the colours at once', async () => {
  await openSettings();

  await userEvent.press(screen.getByRole('radio', { name: 'Dark' }));

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: DARK_PALETTE.primaryLabel });
});

test('Include drawings sets the default of the Export sheet', async () => {
  const services = createTestServices();
  await createTestItem(services);
  await openSettings(services);

  fireEvent(screen.getByRole('switch', { name: 'Include drawings' }), 'valueChange', false);
  await pressButton('Back');
  await pressButton(/^More actions for/);
  await pressButton('Export as PDF');

  expect(screen.getByRole('switch', { name: 'Include drawings' })).not.toBeChecked();
});

test('Read questions aloud stays on after a relaunch', async () => {
  const services = await openSettings();
  fireEvent(screen.getByRole('switch', { name: 'Read questions aloud' }), 'valueChange', true);
  await pressButton('Back');

  await openSettings(services);

  expect(screen.getByRole('switch', { name: 'Read questions aloud' })).toBeChecked();
});

test("the privacy page describes this platform's device backup", async () => {
  await openSettings();

  await pressButton('Privacy');

  const expectedText = Platform.OS === 'ios' ? /backup includes your worksheets/ : /backup is turned off/;
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test("the about page shows the build's version", async () => {
  await openSettings();

  await pressButton('About Sheetlark');

  expect(screen.getByText('2.3.4')).toBeOnTheScreen();
});

test.each([
  [/^Inter typeface/, /licensed under the SIL Open Font License/],
  [/^Google ML Kit/, /Google APIs Terms of Service/],
])('the about page shows the terms of %s', async (rowName, expectedText) => {
  await openSettings();
  await pressButton('About Sheetlark');

  await pressButton(rowName);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
