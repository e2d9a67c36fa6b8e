import { act, fireEvent, screen } from '@testing-library/react-native';

import { createTestItem } from './createTestItem';
import { createTestServices, type TestServices } from './createTestServices';
import { PHONE_WINDOW, renderApp, TABLET_WINDOW } from './renderApp';

/** Presses the last control with `role` and `name`, which is in the topmost layer, and awaits its action. */
export async function pressControl(role: string, name: string | RegExp) {
  const control = (await screen.findAllByRole(role, { name })).at(-1)!;
  await act(async () => fireEvent.press(control));
}

/** Launches the app on the storage of `services` and opens the item titled "Homework". */
export async function launchIntoEditor(services: TestServices, windowSize = TABLET_WINDOW) {
  const app = await renderApp(services, windowSize);
  if (windowSize === PHONE_WINDOW) {
    await pressControl('button', /^All worksheets/);
  }
  await pressControl('button', /^Homework/);
  return app;
}

/** Stores one item and opens it in the Editor. */
export async function openEditor(
  itemOptions?: Parameters<typeof createTestItem>[1],
  windowSize = TABLET_WINDOW,
) {
  const services = createTestServices();
  const item = await createTestItem(services, itemOptions);
  return { item, ...(await launchIntoEditor(services, windowSize)) };
}
