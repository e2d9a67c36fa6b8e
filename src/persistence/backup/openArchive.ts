import { strFromU8 } from 'fflate';

import type { WorksheetContent } from '../../domain/content/types';
import { assertWithinLimit, MAX_VALUE_BYTE_COUNT } from '../../domain/library/limits';
import { parseContent } from '../content/contentFormat';
import { contentSchema } from '../content/contentSchema';
import { PAGE_DIRECTORIES, type PageDirectory } from '../pageFiles';
import { parseValue } from '../storedValue';
import {
  getContentPath,
  getImagePath,
  MANIFEST_PATH,
  manifestSchema,
  type Manifest,
  type ProgressListener,
} from './archiveFormat';
import { InvalidArchiveError } from './invalidArchiveError';
import { readZipDirectory, type ZipEntry, type ZipFile } from './readZipDirectory';
import { readVerifiedZipEntry, readZipEntry } from './readZipEntry';

/** Directories, and what macOS and Windows add when a backup is unzipped and zipped again. Never read. */
const IGNORED_PATH_PATTERN = /\/$|^__MACOSX\/|(^|\/)(\.DS_Store|\._[^/]*|Thumbs\.db|desktop\.ini)$/;

/** An absolute path, or one with a parent segment. */
const UNSAFE_PATH_PATTERN = /^\/|(^|\/)\.\.\//;

export interface Archive {
  manifest: Manifest;
  hasImage(directory: PageDirectory, archivedId: string): boolean;
  readImage(directory: PageDirectory, archivedId: string): Promise<Uint8Array>;
  /** Returns the content of the page `archivedId`, with `worksheetId` in its records. */
  readContent(archivedId: string, worksheetId: string): Promise<WorksheetContent>;
}

/** Returns the entries by their path relative to the manifest, which zipping again can nest in a directory. */
function indexEntries(allEntries: ZipEntry[]): Map<string, ZipEntry> {
  const entries = allEntries.filter((entry) => !IGNORED_PATH_PATTERN.test(entry.path));
  const manifestEntry = entries.find((entry) => entry.path.split('/').at(-1) === MANIFEST_PATH);
  if (!manifestEntry) {
    throw new InvalidArchiveError('foreign');
  }
  const rootPath = manifestEntry.path.slice(0, -MANIFEST_PATH.length);
  const entriesByPath = new Map<string, ZipEntry>();
  for (const entry of entries) {
    const relativePath = entry.path.slice(rootPath.length);
    if (
      !entry.path.startsWith(rootPath) ||
      UNSAFE_PATH_PATTERN.test(entry.path) ||
      entriesByPath.has(relativePath)
    ) {
      throw new InvalidArchiveError('unexpectedPath', entry.path);
    }
    entriesByPath.set(relativePath, entry);
  }
  return entriesByPath;
}

function listImagePaths(archivedId: string): string[] {
  return PAGE_DIRECTORIES.map((directory) => getImagePath(directory, archivedId));
}

/** Checks every path, size, checksum and schema in the backup, one entry at a time. Writes nothing. */
export async function openArchive(zipFile: ZipFile, onProgress: ProgressListener): Promise<Archive> {
  const entriesByPath = indexEntries(await readZipDirectory(zipFile));

  function getEntry(path: string): ZipEntry {
    const entry = entriesByPath.get(path);
    if (!entry) {
      throw new InvalidArchiveError('truncated', path);
    }
    return entry;
  }

  const manifestBytes = await readVerifiedZipEntry(zipFile, getEntry(MANIFEST_PATH));
  const manifest = parseValue(manifestSchema, strFromU8(manifestBytes));
  const archivedIds = manifest.items.flatMap((item) => item.pages.map((page) => page.id));
  assertWithinLimit('worksheetCount', archivedIds.length);

  const missingImagePaths = new Set(manifest.missingImagePaths);
  const expectedPaths = new Set([
    MANIFEST_PATH,
    ...archivedIds.map(getContentPath),
    ...archivedIds.flatMap(listImagePaths),
  ]);
  for (const path of entriesByPath.keys()) {
    if (!expectedPaths.has(path) || missingImagePaths.has(path)) {
      throw new InvalidArchiveError('unexpectedPath', path);
    }
  }

  for (const [pageIndex, archivedId] of archivedIds.entries()) {
    onProgress(pageIndex, archivedIds.length);
    const contentEntry = getEntry(getContentPath(archivedId));
    const contentBytes = await readVerifiedZipEntry(zipFile, contentEntry);
    if (contentBytes.length > MAX_VALUE_BYTE_COUNT) {
      throw new InvalidArchiveError('damaged', contentEntry.path);
    }
    parseValue(contentSchema, strFromU8(contentBytes));
    for (const imagePath of listImagePaths(archivedId).filter((path) => !missingImagePaths.has(path))) {
      await readVerifiedZipEntry(zipFile, getEntry(imagePath));
    }
  }

  return {
    manifest,
    hasImage: (directory, archivedId) => entriesByPath.has(getImagePath(directory, archivedId)),
    readImage: (directory, archivedId) =>
      readZipEntry(zipFile, getEntry(getImagePath(directory, archivedId))),
    async readContent(archivedId, worksheetId) {
      const bytes = await readZipEntry(zipFile, getEntry(getContentPath(archivedId)));
      return parseContent(worksheetId, strFromU8(bytes));
    },
  };
}
