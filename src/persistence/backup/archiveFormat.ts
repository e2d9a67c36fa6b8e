import * as v from 'valibot';

import { getPageFileLocation, type PageDirectory } from '../pageFiles';
import { folderEntries, worksheetEntries } from '../schemas';

export const MANIFEST_PATH = 'sheetlark-backup.json';

const idSchema = v.pipe(v.string(), v.regex(/^[\w-]+$/));

/** Every page of an item carries the item's title and folder. */
export const manifestSchema = v.object({
  folders: v.array(v.object({ id: idSchema, ...folderEntries })),
  items: v.array(
    v.object({ pages: v.pipe(v.array(v.object({ id: idSchema, ...worksheetEntries })), v.minLength(1)) }),
  ),
  /** Images that the library itself lacked. Any other absent entry makes the archive invalid. */
  missingImagePaths: v.array(v.string()),
});

export type Manifest = v.InferOutput<typeof manifestSchema>;
export type ArchivedItem = Manifest['items'][number];

/** Called between pages. It may throw in order to cancel the operation. */
export type ProgressListener = (completedCount: number, totalCount: number) => void;

export function getContentPath(worksheetId: string): string {
  return `content/${worksheetId}.json`;
}

export function getImagePath(directory: PageDirectory, worksheetId: string): string {
  return `${directory}/${getPageFileLocation(directory, worksheetId).fileName}`;
}
