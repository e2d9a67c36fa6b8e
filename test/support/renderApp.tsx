import { act, cleanupAsync, render } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { App } from '../../src/App';
import { createDeviceNotifier } from '../../src/services/device/notifier';
import { createStores } from '../../src/stores/createStores';
import { createTestServices, type TestServices } from './createTestServices';
import { createFakeCameraPreview } from './fakeCamera';
import { FakePullDownMenu } from './FakePullDownMenu';

export const TABLET_WINDOW = { width: 1180, height: 820 };
export const PHONE_WINDOW = { width: 390, height: 844 };

/**
 * Launches the whole app on fakes, with real toasts, and waits for the Library.
 * Passing the `services` of an earlier call relaunches the app on the same storage.
 */
export async function renderApp(overrides: Partial<TestServices> = {}, windowSize = TABLET_WINDOW) {
  await cleanupAsync();
  Dimensions.set({ window: { ...windowSize, scale: 2, fontScale: 1 } });
  const services = { ...createTestServices(overrides), notifier: createDeviceNotifier() };
  const stores = createStores(services);
  const deviceViews = {
    CameraPreview: createFakeCameraPreview(services),
    ImageProcessorHost: () => null,
    PullDownMenu: FakePullDownMenu,
  };
  render(<App dependencies={{ services, deviceViews, stores }} />);
  // The fakes resolve without timers, so one asynchronous act completes the launch.
  await act(async () => {});
  return { services, ...stores };
}
