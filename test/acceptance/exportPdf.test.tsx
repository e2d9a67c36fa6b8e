import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { openExportSheet } from '../support/openExportSheet';

test('exports the image and text without strokes when "Include drawings" is off, and opens the share sheet', async () => {
  const { pdfGenerator, fileSharer } = await openExportSheet();

  fireEvent(screen.getByLabelText('Include drawings'), 'valueChange', false);
  await userEvent.press(screen.getByRole('button', { name: 'Create PDF' }));

  await waitFor(() => expect(fileSharer.shareRequests).toMatchObject([{ fileName: 'The Water Cycle.pdf' }]));
  const [{ html }] = pdfGenerator.printRequests;
  expect(html).toMatch(/<image .*>clouds<\/text>/);
  expect(html).not.toContain('<path');
});
