import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { createDeviceFileSharer } from '../../src/services/device/fileSharer';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const REQUEST = {
  uri: 'file:///cache/Maths.pdf',
  fileName: 'Maths.pdf',
  mimeType: 'application/pdf',
} as const;

test('shares the file with its type and a popover anchor', async () => {
  jest.mocked(shareAsync).mockResolvedValue();

  await createDeviceFileSharer().shareFile(REQUEST);

  expect(shareAsync).toHaveBeenCalledWith(REQUEST.uri, {
    mimeType: 'application/pdf',
    dialogTitle: 'Maths.pdf',
    anchor: { x: expect.any(Number), y: expect.any(Number) },
  });
});

test('rejects when the platform cannot open the share sheet', async () => {
  const code = Platform.select({ ios: 'ERR_FILE_PERMISSION', android: 'ERR_SHARING_IN_PROGRESS' });
  jest.mocked(shareAsync).mockRejectedValue(Object.assign(new Error('share failed'), { code }));

  await expect(createDeviceFileSharer().shareFile(REQUEST)).rejects.toMatchObject({ code });
});
