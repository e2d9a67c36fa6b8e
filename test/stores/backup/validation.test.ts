import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync, type Unzipped } from 'fflate';

import { MAX_ARCHIVE_ENTRY_BYTE_COUNT } from '../../../src/domain/library/limits';
import { MANIFEST_PATH } from '../../../src/persistence/backup/archiveFormat';
import { readSnapshot } from '../../support/storage/librarySnapshot';
import { launchSession } from '../../support/storage/testDevice';
import { createBackedUpLibrary } from './backedUpLibrary';

const DIRECTORY_HEADER = { signature: 'PK\x01\x02', flagsOffset: 8, byteCountOffset: 24 };

let source: Awaited<ReturnType<typeof createBackedUpLibrary>>;

function editEntries(getChanges: (entries: Unzipped) => Record<string, Uint8Array | undefined>) {
  const entries = unzipSync(source.archive);
  const changedEntries = Object.entries({ ...entries, ...getChanges(entries) }).filter(([, bytes]) => bytes);
  return zipSync(Object.fromEntries(changedEntries) as Unzipped);
}

function editManifest(searchText: string, replacement: string) {
  return editEntries((entries) => ({
    [MANIFEST_PATH]: strToU8(strFromU8(entries[MANIFEST_PATH]).replace(searchText, replacement)),
  }));
}

/** Overwrites a field of the first entry's directory header, in a deflated copy of the archive. */
function editDirectoryHeader(fieldOffset: number, value: number, byteCount: number) {
  const bytes = Buffer.from(editEntries(() => ({})));
  bytes.writeUIntLE(value, bytes.indexOf(DIRECTORY_HEADER.signature) + fieldOffset, byteCount);
  return new Uint8Array(bytes);
}

function renameEntries(getPath: (path: string) => string): Unzipped {
  return Object.fromEntries(
    Object.entries(unzipSync(source.archive)).map(([path, bytes]) => [getPath(path), bytes]),
  );
}

function flipByte(index: number) {
  return source.archive.map((byte, byteIndex) => (byteIndex === index ? byte ^ 0xff : byte));
}

beforeAll(async () => {
  source = await createBackedUpLibrary();
});

test.each([
  ['an empty file', "This isn't a Sheetlark backup", () => new Uint8Array()],
  ['a PDF', "This isn't a Sheetlark backup", () => strToU8('%PDF-1.7 '.repeat(20))],
  [
    "another app's zip file",
    "This isn't a Sheetlark backup",
    () => zipSync({ 'notes.txt': strToU8('notes') }),
  ],
  ['a truncated archive', 'Part of this backup is missing', () => source.archive.slice(0, -10)],
  [
    'an archive without one image',
    'Part of this backup is missing',
    () => editEntries(() => ({ [`pages/${source.worksheet.id}.jpg`]: undefined })),
  ],
  [
    'a changed image',
    'This backup is damaged',
    () => flipByte(Buffer.from(source.archive).indexOf('fractions image')),
  ],
  [
    'invalid content',
    'This backup is damaged',
    () => editEntries(() => ({ [`content/${source.worksheet.id}.json`]: strToU8('{}') })),
  ],
  ['a path as an id', 'This backup is damaged', () => editManifest(`"${source.worksheet.id}"`, '"../id"')],
  [
    'an entry larger than it declares',
    'This backup is damaged',
    () => editDirectoryHeader(DIRECTORY_HEADER.byteCountOffset, 10, 4),
  ],
  [
    'an extra file',
    'This backup has an extra file',
    () => editEntries(() => ({ 'notes.txt': strToU8('notes') })),
  ],
  [
    'paths outside its root',
    'This backup has an extra file',
    () => zipSync(renameEntries((path) => `../${path}`)),
  ],
  [
    'an oversized entry',
    'This backup is too large',
    () => editDirectoryHeader(DIRECTORY_HEADER.byteCountOffset, MAX_ARCHIVE_ENTRY_BYTE_COUNT + 1, 4),
  ],
  [
    'an encrypted archive',
    'This file has a password',
    () => editDirectoryHeader(DIRECTORY_HEADER.flagsOffset, 1, 2),
  ],
  [
    'a newer format',
    'This backup needs a newer Sheetlark',
    () => editManifest('"schemaVersion":1', '"schemaVersion":2'),
  ],
])('refuses %s with "%s" before writing anything', async (_name, expectedTitle, buildArchive) => {
  const { restoreArchive, keyValueStorage, fileStorage } = await launchSession();
  const spies = [jest.spyOn(keyValueStorage, 'setItem'), jest.spyOn(fileStorage, 'writeBytes')];

  expect(await restoreArchive(buildArchive())).toMatchObject({ kind: 'error', title: expectedTitle });
  spies.forEach((spy) => expect(spy).not.toHaveBeenCalled());
});

test.each([
  [
    'macOS',
    () =>
      zipSync({
        'My backup/': new Uint8Array(),
        'My backup/.DS_Store': strToU8('metadata'),
        [`__MACOSX/My backup/._${MANIFEST_PATH}`]: strToU8('metadata'),
        ...renameEntries((path) => `My backup/${path}`),
      }),
  ],
  [
    'Windows',
    () =>
      zipSync({
        'pages\\Thumbs.db': strToU8('metadata'),
        ...renameEntries((path) => path.replace('/', '\\')),
      }),
  ],
])('restores a backup that was zipped again in the layout of %s', async (_name, buildArchive) => {
  const session = await launchSession();

  await session.restoreArchive(buildArchive());

  expect(await readSnapshot(session)).toEqual(await readSnapshot(source));
});

test('restores everything or nothing when any one byte is damaged', async () => {
  const validStates = [await readSnapshot(source), { folderNames: [], items: [] }];

  await fc.assert(
    fc.asyncProperty(fc.nat(source.archive.length - 1), async (byteIndex) => {
      const session = await launchSession();
      await session.restoreArchive(flipByte(byteIndex));
      expect(validStates).toContainEqual(await readSnapshot(session));
    }),
    { numRuns: 200 },
  );
});
