import { getPendingResultAsync, type ImagePickerResult, launchImageLibraryAsync } from 'expo-image-picker';

import { createDevicePhotoPicker } from '../../../src/services/device/photoPicker';

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

const PHOTO_URIS = ['file:///cache/ImagePicker/b.heic', 'file:///cache/ImagePicker/a.png'];
const SELECTION: ImagePickerResult = {
  canceled: false,
  assets: PHOTO_URIS.map((uri) => ({ uri, width: 3024, height: 4032 })),
};

test('returns the photos in the order of selection', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue(SELECTION);

  expect(await createDevicePhotoPicker().pickPhotos()).toEqual(PHOTO_URIS);
});

test('returns no photos when the user cancels', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await createDevicePhotoPicker().pickPhotos()).toEqual([]);
});

test('returns the selection that Android kept for a destroyed activity', async () => {
  jest.mocked(getPendingResultAsync).mockResolvedValue(SELECTION);

  expect(await createDevicePhotoPicker().takePendingPhotos()).toEqual(PHOTO_URIS);
});

test.each([
  ['null, as on iOS', null],
  ['an error', { code: 'ERR_FAILED_TO_READ_FILE', message: 'Failed to read a file' }],
])('returns no pending photos when the result is %s', async (_description, result) => {
  jest.mocked(getPendingResultAsync).mockResolvedValue(result);

  expect(await createDevicePhotoPicker().takePendingPhotos()).toEqual([]);
});
