import { createTestItem, readSampleContent } from './createTestItem';
import { createTestServices } from './createTestServices';
import { launchIntoEditor, pressControl } from './openEditor';

/** Opens the Export sheet of a worksheet with five of its eight blanks answered and one stroke. */
export async function openExportSheet(services = createTestServices()) {
  const content = readSampleContent('water-cycle', { answeredFieldCount: 5, circledText: 'ice' });
  await createTestItem(services, { contents: [content] });
  await launchIntoEditor(services);
  await pressControl('button', 'Export');
  return services;
}
