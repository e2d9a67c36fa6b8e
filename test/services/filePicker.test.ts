import { getDocumentAsync } from 'expo-document-picker';

import { createDeviceFilePicker } from '../../src/services/device/filePicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

test('returns the cached copy under the name the user knows', async () => {
  const uri = 'file:///cache/DocumentPicker/7f3c.pdf';
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ canceled: false, assets: [{ uri, name: 'Week 3.pdf', lastModified: 0 }] });

  await expect(createDeviceFilePicker().pickFile('application/pdf')).resolves.toEqual({
    uri,
    fileName: 'Week 3.pdf',
  });
});

test('returns null when the user cancels', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  await expect(createDeviceFilePicker().pickFile('application/zip')).resolves.toBeNull();
});
