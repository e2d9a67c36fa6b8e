import { screen, userEvent } from '@testing-library/react-native';

import { createTestItem, readSampleContent } from './createTestItem';
import { createTestServices, type TestServices } from './createTestServices';
import { renderApp } from './renderApp';

/** Opens the Export sheet of a worksheet with five of its eight blanks answered and one stroke. */
export async function openExportSheet(overrides: Partial<TestServices> = {}) {
  const services = createTestServices(overrides);
  const content = readSampleContent('water-cycle', { answeredFieldCount: 5, circledText: 'ice' });
  await createTestItem(services, { title: 'The Water Cycle', contents: [content] });
  await renderApp(services);
  await userEvent.press(await screen.findByRole('button', { name: /^The Water Cycle/ }));
  await userEvent.press(await screen.findByRole('button', { name: 'Export', disabled: false }));
  return services;
}
