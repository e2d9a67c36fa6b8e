import * as v from 'valibot';

import type { AnswerField, Stroke, TextBlock, TextBox, WorksheetContent } from '../../domain/content/types';
import { assertWithinLimit } from '../../domain/library/limits';
import { memoizeByIdentity } from '../../domain/memoizeByIdentity';
import { parseValue, SCHEMA_VERSION } from '../storedValue';
import {
  answerFieldSchema,
  contentSchema,
  NO_PARENT_INDEX,
  strokeSchema,
  textBlockSchema,
  textBoxSchema,
} from './contentSchema';
import { createListEncoder, type JsonFragment } from './listEncoder';
import { decodePolyline, encodePolyline } from './polyline';

// Content is immutable, so the JSON of each record is cached by identity and an edit encodes only what changed.

/** An upper bound for the property names, brackets and `schemaVersion` around the fragments. */
const ENVELOPE_BYTE_COUNT = 100;

const textEncoder = new TextEncoder();

/** The validated tuples that strokes were loaded from, so that they are not encoded again. */
const loadedTuples = new WeakMap<Stroke, v.InferOutput<typeof strokeSchema>>();

function buildFragment<Input>(schema: v.GenericSchema<Input>, input: Input): JsonFragment {
  const json = JSON.stringify(v.parse(schema, input));
  // JSON has no Infinity: it would be written as null and make the whole value unreadable.
  v.parse(schema, JSON.parse(json));
  return { json, byteCount: textEncoder.encode(json).length };
}

const encodeTextBlocks = memoizeByIdentity((textBlocks: TextBlock[]) => {
  const indexById = new Map<string | null, number>(textBlocks.map((block, index) => [block.id, index]));
  const tuples = textBlocks.map((block): v.InferInput<typeof textBlockSchema> => [
    block.kind,
    indexById.get(block.parentId) ?? NO_PARENT_INDEX,
    block.text,
    Math.round(block.x),
    Math.round(block.y),
    Math.round(block.w),
    Math.round(block.h),
  ]);
  return buildFragment(contentSchema.entries.textBlocks, tuples);
});

function encodeStroke(stroke: Stroke): JsonFragment {
  const loadedTuple = loadedTuples.get(stroke);
  if (loadedTuple) {
    const asciiJson = JSON.stringify(loadedTuple);
    return { json: asciiJson, byteCount: asciiJson.length };
  }
  const { tool, color, width, z, points } = stroke;
  return buildFragment(strokeSchema, [tool, color, width, z, encodePolyline(points)]);
}

const answerFieldEncoder = createListEncoder((field: AnswerField) => buildFragment(answerFieldSchema, field));
const textBoxEncoder = createListEncoder((textBox: TextBox) => buildFragment(textBoxSchema, textBox));
const strokeEncoder = createListEncoder(encodeStroke);

/** Returns an upper bound for the stored size in bytes, within ENVELOPE_BYTE_COUNT of it. */
export function measureContent(content: WorksheetContent): number {
  return (
    ENVELOPE_BYTE_COUNT +
    encodeTextBlocks(content.textBlocks).byteCount +
    answerFieldEncoder.getByteCount(content.answerFields) +
    textBoxEncoder.getByteCount(content.textBoxes) +
    strokeEncoder.getByteCount(content.strokes)
  );
}

/** Throws LimitExceededError for content that is too large to store, and another error for an invalid number. */
export function assertContentStorable(content: WorksheetContent): void {
  assertWithinLimit('valueByteCount', measureContent(content));
}

export function serializeContent(content: WorksheetContent): string {
  assertContentStorable(content);
  const properties = [
    `"schemaVersion":${SCHEMA_VERSION}`,
    `"textBlocks":${encodeTextBlocks(content.textBlocks).json}`,
    `"answerFields":${answerFieldEncoder.getJson(content.answerFields)}`,
    `"textBoxes":${textBoxEncoder.getJson(content.textBoxes)}`,
    `"strokes":${strokeEncoder.getJson(content.strokes)}`,
  ];
  return `{${properties.join(',')}}`;
}

/** Throws UnreadableValueError. TextBlock and Stroke ids are not stored; they are derived from the index. */
export function parseContent(worksheetId: string, json: string): WorksheetContent {
  const stored = parseValue(contentSchema, json);
  return {
    textBlocks: stored.textBlocks.map(([kind, parentIndex, text, x, y, w, h], order) => ({
      id: `block-${order}`,
      worksheetId,
      kind,
      parentId: parentIndex === NO_PARENT_INDEX ? null : `block-${parentIndex}`,
      text,
      x,
      y,
      w,
      h,
      order,
    })),
    answerFields: stored.answerFields,
    textBoxes: stored.textBoxes.map((textBox) => ({ ...textBox, worksheetId })),
    strokes: stored.strokes.map((tuple, index) => {
      const [tool, color, width, z, polyline] = tuple;
      const points = decodePolyline(polyline);
      const stroke = { id: `${worksheetId}:stroke:${index}`, worksheetId, tool, color, width, points, z };
      loadedTuples.set(stroke, tuple);
      return stroke;
    }),
  };
}
