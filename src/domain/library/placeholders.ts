import { FOLDER_COLOR_KEYS, type Folder, type WorksheetRecord } from './types';

/** The proportions of the card, since the image's size is in the unreadable record. */
const PLACEHOLDER_IMAGE_SIZE = { imageWidth: 1700, imageHeight: 2200 };

export function buildUnreadableWorksheet(id: string): WorksheetRecord {
  const now = Date.now();
  return {
    id,
    folderId: null,
    title: 'Unreadable worksheet',
    ...PLACEHOLDER_IMAGE_SIZE,
    ocrStatus: 'done',
    createdAt: now,
    updatedAt: now,
    isUnreadable: true,
  };
}

/** Keeps the worksheets of a folder together when the folder's record is unreadable. */
export function buildUnreadableFolder(id: string): Folder {
  const now = Date.now();
  return { id, name: 'Recovered folder', color: FOLDER_COLOR_KEYS[0], createdAt: now, updatedAt: now };
}
