import { createDeviceKeyValueStorage } from '../../../src/services/device/keyValueStorage';
import { StorageFullError } from '../../../src/services/storageFullError';

type NativeCallback = (errors: unknown, result?: unknown) => void;

const mockNative = { values: new Map<string, string>(), errors: null as unknown };

// The library's JavaScript runs unchanged, on a stand-in for its native module.
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage'),
);
jest.mock('@react-native-async-storage/async-storage/lib/commonjs/RCTAsyncStorage', () => ({
  multiGet: (keys: string[], callback: NativeCallback) =>
    // Android returns rows in the database's order, not in the order of `keys`.
    callback(mockNative.errors, keys.map((key) => [key, mockNative.values.get(key) ?? null]).reverse()),
  multiSet([[key, value]]: string[][], callback: NativeCallback) {
    mockNative.values.set(key, value);
    callback(mockNative.errors);
  },
  multiRemove: (_keys: string[], callback: NativeCallback) => callback(mockNative.errors),
}));

/** RCTInlineValueThreshold in the library's iOS source. */
const MAX_INLINE_VALUE_LENGTH = 1024;

const IOS_DISK_FULL = 'Error Domain=NSCocoaErrorDomain Code=640 "Das Volume ist voll."';

beforeEach(() => {
  mockNative.values.clear();
  mockNative.errors = null;
});

test('returns values in the order of the keys, and null for a missing one', async () => {
  const storage = createDeviceKeyValueStorage();
  await storage.setItem('first', '1');

  expect(await storage.multiGet(['first', 'missing'])).toEqual([
    ['first', '1'],
    ['missing', null],
  ]);
});

describe.each([
  ['Android', { message: 'database or disk is full (code 13 SQLITE_FULL)' }],
  ['an iOS value file', [{ message: `Failed to write value.${IOS_DISK_FULL}`, key: 'key' }]],
  ['the iOS manifest', [{ message: `Failed to write manifest file.${IOS_DISK_FULL}` }]],
])('the full-disk error of %s', (_name, errors) => {
  beforeEach(() => {
    mockNative.errors = errors;
  });

  test('rejects setItem with StorageFullError', async () => {
    await expect(createDeviceKeyValueStorage().setItem('key', '1')).rejects.toThrow(StorageFullError);
  });

  test('rejects multiRemove with StorageFullError', async () => {
    await expect(createDeviceKeyValueStorage().multiRemove(['key'])).rejects.toThrow(StorageFullError);
  });
});

test('does not report another write failure as a full disk', async () => {
  mockNative.errors = { message: 'Database Error' };

  await expect(createDeviceKeyValueStorage().setItem('key', '1')).rejects.toMatchObject({
    name: 'Error',
    message: 'Database Error',
  });
});

test.each([
  ['Android', { message: 'Row too big to fit into CursorWindow requiredPos=0, totalRows=1' }],
  ['iOS', [{ message: 'Failed to read storage file.', key: 'key' }]],
])('rejects a failed read on %s instead of returning null', async (_name, errors) => {
  mockNative.errors = errors;

  await expect(createDeviceKeyValueStorage().getItem('key')).rejects.toThrow();
});

test('keeps a value that shrinks in its own file on iOS', async () => {
  mockNative.values.set('key', 'a'.repeat(MAX_INLINE_VALUE_LENGTH + 1));
  const storage = createDeviceKeyValueStorage();
  await storage.getItem('key');

  await storage.setItem('key', '{}');

  expect(mockNative.values.get('key')?.length).toBeGreaterThan(MAX_INLINE_VALUE_LENGTH);
  expect(await storage.getItem('key')).toBe('{}');
});
