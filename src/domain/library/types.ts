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
  /** Set on a restored folder: the id of the folder that was first backed up. */
  originId?: string;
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
  /** The stored size of the content, copied on each save. */
  contentByteCount?: number;
  /** ISO 639-1 code that the user chose when offered the page's language. Absent until they choose. */
  speechLanguage?: string;
  /** The number of recognition jobs that started and did not finish. */
  recognitionAttemptCount?: number;
  /** Set on a restored worksheet: the id of the worksheet that was first backed up. */
  originId?: string;
  /** Set on the placeholder for a record that is damaged or from a newer version. It can only be deleted. */
  isUnreadable?: boolean;
}

/** A Worksheet as it is stored: its URIs are derived from its id. */
export type WorksheetRecord = Omit<Worksheet, 'imageUri' | 'thumbnailUri'>;

/** Worksheets in page order. A group takes the id of the worksheet it started from. */
export interface WorksheetGroup {
  id: string;
  title: string;
  /** Takes precedence over the `folderId` of its worksheets, so that a move is one write. */
  folderId: string | null;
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
