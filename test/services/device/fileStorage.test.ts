import { File, Paths } from 'expo-file-system';

import { createDeviceFileStorage } from '../../../src/services/device/fileStorage';
import type { FileLocation } from '../../../src/services/fileStorage';
import { StorageFullError } from '../../../src/services/storageFullError';

// jest-expo backs expo-file-system with the library's own in-memory mock, whose files date from 1970.

const PAGE: FileLocation = { directory: 'pages', fileName: 'page.jpg' };
const BYTES = Uint8Array.of(1, 2, 3);
const GERMAN_DISK_FULL_MESSAGE = 'Die Datei „page.jpg“ kann nicht gesichert werden, da das Volume voll ist.';

function createCacheFile(path: string) {
  const file = new File(Paths.cache, path);
  file.create({ intermediates: true });
  file.write(BYTES);
  return file;
}

function failToWrite(message: string, availableByteCount: number | null) {
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(availableByteCount as number);
  jest.spyOn(File.prototype, 'write').mockImplementation(() => {
    throw new Error(message);
  });
  return createDeviceFileStorage().writeBase64(PAGE, 'AQID');
}

afterEach(() => {
  jest.restoreAllMocks();
  [...Paths.cache.list(), ...Paths.document.list()].forEach((entry) => entry.delete());
});

test('lists nothing in a directory that does not exist yet', async () => {
  const storage = createDeviceFileStorage();

  expect([await storage.listFiles('pages'), await storage.listFileNames('pages')]).toEqual([[], []]);
});

test('copies a page into the document directory', async () => {
  const storage = createDeviceFileStorage();

  await storage.copyFile(createCacheFile('Camera/photo.jpg').uri, PAGE);

  expect(storage.getFileUri(PAGE)).toBe(`${Paths.document.uri}pages/page.jpg`);
  expect(await storage.listFiles('pages')).toEqual([{ fileName: 'page.jpg', byteCount: 3 }]);
});

test('moves a file over an existing one', async () => {
  const storage = createDeviceFileStorage();
  const sourceUri = createCacheFile('Print/output.pdf').uri;
  await storage.writeBytes(PAGE, Uint8Array.of(9));

  await storage.moveFile(sourceUri, PAGE);

  expect(await storage.readBase64(storage.getFileUri(PAGE))).toBe('AQID');
  expect(await storage.getByteCount(sourceUri)).toBeNull();
});

test('escapes a file name in its URI', () => {
  const uri = createDeviceFileStorage().getFileUri({ directory: 'temporary', fileName: '50% #1?.pdf' });

  expect(new File(uri).name).toBe('50% #1?.pdf');
});

test('reads a range across appended chunks', async () => {
  const storage = createDeviceFileStorage();
  await storage.appendBytes(PAGE, BYTES);
  await storage.appendBytes(PAGE, Uint8Array.of(4, 5));

  expect([...(await storage.readByteRange(storage.getFileUri(PAGE), 2, 10))]).toEqual([3, 4, 5]);
});

test('resolves when the file to delete does not exist', async () => {
  const storage = createDeviceFileStorage();

  await expect(storage.deleteFile(storage.getFileUri(PAGE))).resolves.toBeUndefined();
});

test("never deletes the user's own document behind a content URI", async () => {
  jest.spyOn(File.prototype, 'exists', 'get').mockReturnValue(true);
  const deleteFile = jest.spyOn(File.prototype, 'delete');

  await createDeviceFileStorage().deleteFile(
    'content://com.android.providers.downloads.documents/document/1',
  );

  expect(deleteFile).not.toHaveBeenCalled();
});

test.each([
  ['Android', 'java.io.IOException: write failed: ENOSPC (No space left on device)', 1e9],
  ['iOS', 'You can’t save the file “page.jpg” because the volume “User” is out of space.', null],
  ['iOS in German', GERMAN_DISK_FULL_MESSAGE, 4096],
])('reports a full disk on %s as StorageFullError', async (_name, message, availableByteCount) => {
  await expect(failToWrite(message, availableByteCount)).rejects.toThrow(StorageFullError);
});

test('does not take unknown free space for a full disk', async () => {
  await expect(failToWrite('Missing permission for uri', null)).rejects.toMatchObject({ name: 'Error' });
});

describe('deleteTemporaryFiles', () => {
  test.each(['temporary', 'Camera', 'DocumentPicker', 'ImagePicker', 'ImageManipulator', 'Print'])(
    'deletes an old file in %s',
    async (directoryName) => {
      const file = createCacheFile(`${directoryName}/leftover`);

      await createDeviceFileStorage().deleteTemporaryFiles();

      expect(file.exists).toBe(false);
    },
  );

  test('keeps a photo that was picked just before Android restarted the app', async () => {
    const file = createCacheFile('ImagePicker/photo.jpg');
    jest.spyOn(Date, 'now').mockReturnValue(file.lastModified! + 60_000);

    await createDeviceFileStorage().deleteTemporaryFiles();

    expect(file.exists).toBe(true);
  });

  test('keeps a shared file with an old date that this launch copied', async () => {
    const storage = createDeviceFileStorage();
    await storage.copyFile(createCacheFile('expo-sharing/old.pdf').uri, {
      directory: 'temporary',
      fileName: 'My sheet.pdf',
    });

    await storage.deleteTemporaryFiles();

    expect(await storage.listFiles('temporary')).toMatchObject([{ fileName: 'My sheet.pdf' }]);
  });
});
