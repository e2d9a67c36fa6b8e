import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import waterCycle from '../../dev/samples/water-cycle.json';
import { createFakeTextRecognizer } from '../support/fakeTextRecognizer';
import { pressControl } from '../support/openEditor';
import { openExportSheet } from '../support/openExportSheet';
import { renderApp } from '../support/renderApp';

test('exports the image and text only when "Include drawings" is off, and opens the share sheet', async () => {
  const { pdfGenerator, fileSharer } = await openExportSheet();

  fireEvent(screen.getByLabelText('Include drawings'), 'valueChange', false);
  await pressControl('button', 'Create PDF');

  await waitFor(() => expect(fileSharer.shareRequests).toMatchObject([{ fileName: 'Homework.pdf' }]));
  const [{ html }] = pdfGenerator.printRequests;
  expect(html).toMatch(/<image .*>clouds<\/text>/);
  expect(html).not.toContain('<path');
});

test('captures, recognises, reads aloud and exports while offline', async () => {
  const fetchMock = jest
    .spyOn(globalThis, 'fetch')
    .mockRejectedValue(new TypeError('Network request failed'));
  const { services } = await renderApp({ textRecognizer: createFakeTextRecognizer(waterCycle.blocks) });

  await pressControl('button', 'New worksheet');
  await pressControl('button', 'Take photo');
  await pressControl('button', 'Use');
  await pressControl('button', 'Play');
  await pressControl('button', 'Export');
  await pressControl('button', 'Create PDF');

  await waitFor(() => expect(services.fileSharer.shareRequests).toHaveLength(1));
  expect(services.speechSynthesizer.spokenTexts).toEqual([expect.stringContaining('Name')]);
  expect(fetchMock).not.toHaveBeenCalled();
});
