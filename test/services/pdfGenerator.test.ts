import { Asset } from 'expo-asset';
import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { createDevicePdfGenerator } from '../../src/services/device/pdfGenerator';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-asset', () => ({ Asset: { fromModule: jest.fn() } }));

const A4_SIZE = { width: 595, height: 842 };

test('prints at the paper size, unaffected by the system font size', async () => {
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: 'file:///cache/Print/1.pdf', numberOfPages: 1 });

  await expect(createDevicePdfGenerator().printHtml('<svg/>', A4_SIZE)).resolves.toEqual({
    uri: 'file:///cache/Print/1.pdf',
    pageCount: 1,
  });
  expect(printToFileAsync).toHaveBeenCalledWith({ html: '<svg/>', ...A4_SIZE, textZoom: 100 });
});

test('rejects when the platform fails to print', async () => {
  const code = Platform.select({ ios: 'ERR_PDF_NOT_RENDERED', android: 'ERR_PDF_WRITE' });
  jest.mocked(printToFileAsync).mockRejectedValue(Object.assign(new Error('print failed'), { code }));

  await expect(createDevicePdfGenerator().printHtml('<svg/>', A4_SIZE)).rejects.toMatchObject({ code });
});

test('gives the local copy of the bundled font', async () => {
  jest
    .mocked(Asset.fromModule)
    .mockReturnValue({ downloadAsync: async () => ({ localUri: 'file:///cache/Inter.ttf' }) });

  await expect(createDevicePdfGenerator().getFontUri()).resolves.toBe('file:///cache/Inter.ttf');
});
