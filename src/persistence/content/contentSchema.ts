import * as v from 'valibot';

import type { AnswerField, TextBox } from '../../domain/content/types';
import { colorSchema, type SchemaEntries } from '../schemas';
import { POLYLINE_PATTERN } from './polyline';

export const NO_PARENT_INDEX = -1;

/** `[kind, parentIndex, text, x, y, w, h]` */
export const textBlockSchema = v.strictTuple([
  v.picklist(['paragraph', 'line', 'word']),
  v.number(),
  v.string(),
  v.number(),
  v.number(),
  v.number(),
  v.number(),
]);

/** `[tool, color, width, z, polyline]` */
export const strokeSchema = v.strictTuple([
  v.picklist(['pen', 'highlighter']),
  colorSchema,
  v.number(),
  v.number(),
  v.pipe(v.string(), v.regex(POLYLINE_PATTERN)),
]);

export const textBoxSchema = v.object({
  id: v.string(),
  x: v.number(),
  y: v.number(),
  width: v.number(),
  text: v.string(),
  fontSize: v.number(),
  color: colorSchema,
  z: v.number(),
  lineHeight: v.optional(v.number()),
  fieldId: v.optional(v.string()),
} satisfies SchemaEntries<Omit<TextBox, 'worksheetId'>>);

export const answerFieldSchema = v.object({
  id: v.string(),
  kind: v.picklist(['line', 'box', 'checkbox']),
  x: v.number(),
  y: v.number(),
  w: v.number(),
  h: v.number(),
  isChecked: v.optional(v.boolean()),
  isDismissed: v.optional(v.boolean()),
} satisfies SchemaEntries<AnswerField>);

export const contentSchema = v.object({
  textBlocks: v.array(textBlockSchema),
  answerFields: v.array(answerFieldSchema),
  textBoxes: v.array(textBoxSchema),
  strokes: v.array(strokeSchema),
});
