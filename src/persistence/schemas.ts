import * as v from 'valibot';

import { COLOR_KEYS } from '../domain/content/inkColors';
import {
  FOLDER_COLOR_KEYS,
  OCR_STATUSES,
  type Folder,
  type Worksheet,
  type WorksheetGroup,
} from '../domain/library/types';
import { APPEARANCE_PREFERENCES, type Settings } from '../domain/preferences/settings';

/** Makes the type check fail when a record gains a field that its schema would drop. */
export type SchemaEntries<Value> = Record<keyof Value, v.GenericSchema>;

/** The largest time value of a Date. Formatting a larger one throws. */
const MAX_TIMESTAMP = 8.64e15;

export const colorSchema = v.picklist(COLOR_KEYS);
const imageEdgeSchema = v.pipe(v.number(), v.minValue(1));
const timestampSchema = v.pipe(v.number(), v.minValue(0), v.maxValue(MAX_TIMESTAMP));

export const folderEntries = {
  name: v.string(),
  color: v.picklist(FOLDER_COLOR_KEYS),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  originId: v.optional(v.string()),
} satisfies SchemaEntries<Omit<Folder, 'id'>>;

export const worksheetEntries = {
  folderId: v.nullable(v.string()),
  title: v.string(),
  imageWidth: imageEdgeSchema,
  imageHeight: imageEdgeSchema,
  ocrStatus: v.picklist(OCR_STATUSES),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  answerProgress: v.optional(v.object({ answeredCount: v.number(), totalCount: v.number() })),
  contentByteCount: v.optional(v.number()),
  speechLanguage: v.optional(v.string()),
  recognitionAttemptCount: v.optional(v.number()),
  originId: v.optional(v.string()),
} satisfies SchemaEntries<Omit<Worksheet, 'id' | 'imageUri' | 'thumbnailUri' | 'isUnreadable'>>;

const groupEntries = {
  title: v.string(),
  folderId: v.nullable(v.string()),
  worksheetIds: v.array(v.string()),
} satisfies SchemaEntries<Omit<WorksheetGroup, 'id'>>;

const settingsEntries = {
  speechRate: v.number(),
  lastColor: colorSchema,
  lastWidth: v.number(),
  lastHighlighterColor: colorSchema,
  lastHighlighterWidth: v.number(),
  lastEraserRadius: v.number(),
  lastTextColor: colorSchema,
  lastFontSize: v.number(),
  includeDrawingsDefault: v.boolean(),
  readQuestionsAloud: v.boolean(),
  appearance: v.picklist(APPEARANCE_PREFERENCES),
} satisfies SchemaEntries<Settings>;

export const folderSchema = v.object(folderEntries);
export const worksheetSchema = v.object(worksheetEntries);
export const groupSchema = v.object(groupEntries);
export const settingsSchema = v.object(settingsEntries);
export const searchTextSchema = v.object({ text: v.string() });
export const recordIdsSchema = v.object({
  folderIds: v.array(v.string()),
  groupIds: v.array(v.string()),
  worksheetIds: v.array(v.string()),
});
