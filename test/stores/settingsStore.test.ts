import { INITIAL_SETTINGS, type Settings } from '../../src/domain/preferences/settings';
import {
  createSession,
  createTestDevice,
  launchSession,
  type Session,
  type TestDevice,
} from '../support/storage/testDevice';

async function saveSettings({ settingsStore }: Session, changes: Partial<Settings>) {
  settingsStore.getState().updateSettings(changes);
  await jest.runAllTimersAsync();
}

async function readSettingsAtLaunch(device: TestDevice) {
  return (await launchSession(device)).settingsStore.getState().settings;
}

beforeEach(() => jest.useFakeTimers());

test('keeps a change across launches', async () => {
  const session = await launchSession();

  await saveSettings(session, { speechRate: 0.8 });

  expect(await readSettingsAtLaunch(session.device)).toEqual({ ...INITIAL_SETTINGS, speechRate: 0.8 });
});

test('merges a change made before the stored settings were read', async () => {
  const session = await launchSession();
  await saveSettings(session, { speechRate: 0.8 });

  await saveSettings(createSession(session.device), { appearance: 'dark' });

  expect(await readSettingsAtLaunch(session.device)).toMatchObject({ speechRate: 0.8, appearance: 'dark' });
});

test('saves a burst of changes in one write', async () => {
  const session = await launchSession();
  const setItem = jest.spyOn(session.keyValueStorage, 'setItem');

  await Promise.all([3, 4, 5].map((lastWidth) => saveSettings(session, { lastWidth })));

  expect(setItem.mock.calls).toEqual([['settings', expect.stringContaining('"lastWidth":5')]]);
});

test.each(['{"speechRate"', '{"schemaVersion":2}'])(
  'saves changes without overwriting the value %s',
  async (value) => {
    const device = createTestDevice();
    device.keyValueStorage.values.set('settings', value);

    await saveSettings(await launchSession(device), { speechRate: 0.8 });

    expect((await readSettingsAtLaunch(device)).speechRate).toBe(0.8);
    expect(device.keyValueStorage.values.get('settings')).toBe(value);
  },
);

test('reports a full disk once', async () => {
  const session = await launchSession();
  session.keyValueStorage.setFault('full');

  await saveSettings(session, { lastWidth: 3 });
  await saveSettings(session, { lastWidth: 4 });

  expect(session.toasts).toMatchObject([{ title: 'Not enough space' }]);
});
