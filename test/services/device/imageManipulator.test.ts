import { ImageManipulator } from 'expo-image-manipulator';
import { Image, Platform } from 'react-native';

import type { Size } from '../../../src/domain/geometry/types';
import { createDeviceImageManipulator } from '../../../src/services/device/imageManipulator';
import type { ImageTransform } from '../../../src/services/imageManipulator';
import { StorageFullError } from '../../../src/services/storageFullError';

jest.mock('expo-file-system', () => ({ Paths: { availableDiskSpace: 1e9 } }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

const PHOTO_URI = 'file:///cache/Camera/photo.jpg';
const RESULT_URI = 'file:///cache/ImageManipulator/result.jpg';
const PAGE_TRANSFORM: ImageTransform = { maxEdgePixels: 3000, format: 'jpeg', quality: 0.85 };
const PHOTO_SIZE = { width: 3024, height: 4032 };

const { readImageSize, transformImage } = createDeviceImageManipulator();

/** Records the steps that reach the native module and counts its unreleased objects. */
function mockNativeModule(sourceSize: Size, errors: { render?: Error; save?: Error } = {}) {
  const nativeModule = { steps: [] as unknown[], retainedCount: 0 };
  let size = sourceSize;

  function retainObject<Members>(members: Members) {
    nativeModule.retainedCount++;
    return { ...members, release: () => nativeModule.retainedCount-- };
  }

  async function saveAsync(options: unknown) {
    nativeModule.steps.push({ save: options });
    return errors.save ? Promise.reject(errors.save) : { uri: RESULT_URI, ...size, base64: null };
  }

  (ImageManipulator.manipulate as jest.Mock).mockImplementation(() =>
    retainObject({
      resize(newSize: Size) {
        size = newSize;
        nativeModule.steps.push({ resize: newSize });
      },
      rotate: (degrees: number) => nativeModule.steps.push({ rotate: degrees }),
      crop: (rect: unknown) => nativeModule.steps.push({ crop: rect }),
      renderAsync: async () =>
        errors.render ? Promise.reject(errors.render) : retainObject({ ...size, saveAsync }),
    }),
  );
  return nativeModule;
}

describe('transformImage', () => {
  test('returns the saved file with its size', async () => {
    mockNativeModule(PHOTO_SIZE);

    expect(await transformImage(PHOTO_URI, PAGE_TRANSFORM)).toEqual({
      uri: RESULT_URI,
      width: 2250,
      height: 3000,
    });
  });

  test('resizes before it rotates and crops', async () => {
    const { steps } = mockNativeModule(PHOTO_SIZE);

    await transformImage(PHOTO_URI, {
      ...PAGE_TRANSFORM,
      quarterTurnCount: 3,
      cropRect: { x: 1, y: 2, w: 30, h: 40 },
    });

    expect(steps).toEqual([
      { resize: { width: 2250, height: 3000 } },
      { rotate: 270 },
      { crop: { originX: 1, originY: 2, width: 30, height: 40 } },
      { save: { format: 'jpeg', compress: 0.85 } },
    ]);
  });

  test('does not enlarge a small image', async () => {
    mockNativeModule({ width: 720, height: 240 });

    expect(await transformImage(PHOTO_URI, PAGE_TRANSFORM)).toMatchObject({ width: 720, height: 240 });
  });

  test('at most halves the size in one step', async () => {
    const { steps } = mockNativeModule({ width: 8000, height: 6000 });

    await transformImage(PHOTO_URI, PAGE_TRANSFORM);

    expect(steps.slice(0, -1)).toEqual([
      { resize: { width: 4000, height: 3000 } },
      { resize: { width: 3000, height: 2250 } },
    ]);
  });

  test.each([
    ['succeeds', {}],
    ['fails to decode', { render: new Error('Could not load the image') }],
    ['fails to save', { save: new Error('EIO') }],
  ])('releases every native object when it %s', async (_description, errors) => {
    const nativeModule = mockNativeModule(PHOTO_SIZE, errors);

    await Promise.allSettled([transformImage(PHOTO_URI, PAGE_TRANSFORM)]);

    expect(nativeModule.retainedCount).toBe(0);
  });

  test('rejects with StorageFullError on a full disk', async () => {
    const message = Platform.select({
      ios: 'Writing image data to the file has failed: You can’t save the file because the volume is out of space.',
      android: 'java.io.FileNotFoundException: open failed: ENOSPC (No space left on device)',
    });
    mockNativeModule(PHOTO_SIZE, { save: new Error(message) });

    await expect(transformImage(PHOTO_URI, PAGE_TRANSFORM)).rejects.toThrow(StorageFullError);
  });
});

describe('readImageSize', () => {
  const getSize = jest.spyOn(Image, 'getSize') as jest.Mock;

  test('returns the size from the header', async () => {
    getSize.mockResolvedValue(PHOTO_SIZE);

    expect(await readImageSize(PHOTO_URI)).toEqual(PHOTO_SIZE);
  });

  test('rejects for a file that is not an image', async () => {
    getSize.mockImplementation(async () =>
      Platform.OS === 'ios'
        ? { width: 0, height: 0 }
        : Promise.reject(new Error('Failed to get the size of the image')),
    );

    await expect(readImageSize(PHOTO_URI)).rejects.toThrow('size');
  });
});
