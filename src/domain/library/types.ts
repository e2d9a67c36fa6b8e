export const FOLDER_COLOR_KEYS = ['orange', 'purple', 'teal', 'green', 'pink', 'indigo'] as const;
export type FolderColorKey = (typeof FOLDER_COLOR_KEYS)[number];

export const OCR_STATUSES = ['pending', 'running', 'done', 'failed', 'empty'] as const;
export type OcrStatus = (typeof OCR_STATUSES)[number];

export interface Folder {
  id: string;
  name: string;
  color: FolderColorKey;
  createdAt: number;
  updatedAt: number;
}

export interface AnswerProgress {
  answeredCount: number;
  totalCount: number;
}

/** One page: one image, one content record and one PDF page. */
export interface Worksheet {
  id: string;
  folderId: string | null;
  title: string;
  imageUri: string;
  thumbnailUri: string;
  imageWidth: number;
  imageHeight: number;
  ocrStatus: OcrStatus;
  createdAt: number;
  updatedAt: number;
  /** Copied from the content on each save, so that the Library shows it without reading content. */
  answerProgress?: AnswerProgress;
  /** ISO 639-1 code that the user chose when offered the page's language. Absent until they choose. */
  speechLanguage?: string;
}

/** Worksheets in page order. A group takes the id of the worksheet it started from. */
export interface WorksheetGroup {
  id: string;
  title: string;
  worksheetIds: string[];
}

/** What users see as one worksheet: a WorksheetGroup or an ungrouped Worksheet. Derived, never stored. */
export interface LibraryItem {
  /** Stays the same when pages are added, reordered or deleted. */
  id: string;
  title: string;
  folderId: string | null;
  /** In page order, never empty. */
  pages: Worksheet[];
  createdAt: number;
  updatedAt: number;
}
