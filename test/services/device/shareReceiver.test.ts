import {
  clearSharedPayloads,
  getResolvedSharedPayloadsAsync,
  getSharedPayloads,
  type ResolvedSharePayload,
} from 'expo-sharing';
import { Platform } from 'react-native';

import { createDeviceShareReceiver } from '../../../src/services/device/shareReceiver';
import { StorageFullError } from '../../../src/services/storageFullError';
import { createInMemoryFileStorage } from '../../support/inMemoryFileStorage';

jest.mock('expo-sharing', () => ({
  clearSharedPayloads: jest.fn(),
  getResolvedSharedPayloadsAsync: jest.fn(),
  getSharedPayloads: jest.fn(),
}));

const FILE_BYTES = Uint8Array.of(1, 2, 3);
const CONTENT_URI = Platform.OS === 'ios' ? 'file:///AppGroup/Unit%204.pdf' : 'file:/data/cache/Unit%204.pdf';
const PDF_PAYLOAD: ResolvedSharePayload = {
  value: Platform.OS === 'ios' ? CONTENT_URI : 'content://downloads/17',
  shareType: 'file',
  mimeType: 'application/pdf',
  contentUri: CONTENT_URI,
  contentType: 'file',
  contentMimeType: 'application/pdf',
  contentSize: FILE_BYTES.length,
  originalName: 'Unit 4.pdf',
};

function receivePayload(payload: ResolvedSharePayload) {
  const fileStorage = createInMemoryFileStorage();
  fileStorage.files.set(CONTENT_URI, FILE_BYTES);
  jest.resetAllMocks();
  jest.mocked(getSharedPayloads).mockReturnValue([payload]);
  jest.mocked(getResolvedSharedPayloadsAsync).mockResolvedValue([payload]);
  jest.mocked(clearSharedPayloads).mockImplementation(() => {
    jest.mocked(getSharedPayloads).mockReturnValue([]);
    fileStorage.files.delete(CONTENT_URI);
  });
  return {
    fileStorage,
    receiver: createDeviceShareReceiver({ fileStorage, idGenerator: { generateId: () => 'copy' } }),
  };
}

test('returns a named copy that outlives the payload', async () => {
  const { fileStorage, receiver } = receivePayload(PDF_PAYLOAD);

  const [file] = await receiver.takeSharedFiles();

  expect(file.fileName).toBe('Unit 4.pdf');
  expect([...fileStorage.files]).toEqual([[file.uri, FILE_BYTES]]);
});

test('returns a share to only one of two simultaneous calls', async () => {
  const { receiver } = receivePayload(PDF_PAYLOAD);

  const results = await Promise.all([receiver.takeSharedFiles(), receiver.takeSharedFiles()]);

  expect(results.flat()).toHaveLength(1);
});

test('never resolves a shared link, which would use the network', async () => {
  const { receiver } = receivePayload({
    ...PDF_PAYLOAD,
    shareType: 'url',
    value: 'https://example.com/a.pdf',
  });

  expect(await receiver.takeSharedFiles()).toEqual([]);
  expect(getResolvedSharedPayloadsAsync).not.toHaveBeenCalled();
});

test('reports a full disk once', async () => {
  const { fileStorage, receiver } = receivePayload(PDF_PAYLOAD);
  fileStorage.setFault('full');

  await expect(receiver.takeSharedFiles()).rejects.toThrow(StorageFullError);
  expect(await receiver.takeSharedFiles()).toEqual([]);
});
