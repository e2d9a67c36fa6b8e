import fc from 'fast-check';

import { COLOR_KEYS } from '../../src/domain/content/inkColors';
import { EMPTY_CONTENT, type WorksheetContent } from '../../src/domain/content/types';
import { LimitExceededError, MAX_VALUE_BYTE_COUNT } from '../../src/domain/library/limits';
import { measureContent, parseContent, serializeContent } from '../../src/persistence/content/contentFormat';
import { NewerVersionError, UnreadableValueError } from '../../src/persistence/storedValue';
import { generateContent, generateStroke } from '../support/storage/generateContent';

const WORKSHEET_ID = '3b241101-e2bb-4255-8caf-4136c566a962';

const coordinate = fc.double({ min: -100, max: 3100, noNaN: true }).map((value) => value + 0);
const text = fc.string({ unit: 'binary' });
const color = fc.constantFrom(...COLOR_KEYS);
const identity = { id: fc.uuid(), worksheetId: fc.constant(WORKSHEET_ID) };

const contentArbitrary: fc.Arbitrary<WorksheetContent> = fc.record({
  textBlocks: fc
    .nat(70)
    .map((wordCount) => generateContent(WORKSHEET_ID, { wordCount, strokeCount: 0 }).textBlocks),
  answerFields: fc.array(
    fc.record({
      id: fc.uuid(),
      kind: fc.constantFrom('line', 'box', 'checkbox'),
      x: coordinate,
      y: coordinate,
      w: coordinate,
      h: coordinate,
      isChecked: fc.option(fc.boolean(), { nil: undefined }),
      isDismissed: fc.option(fc.boolean(), { nil: undefined }),
    }),
  ),
  textBoxes: fc.array(
    fc.record({
      ...identity,
      x: coordinate,
      y: coordinate,
      width: coordinate,
      text,
      fontSize: fc.integer({ min: 10, max: 48 }),
      color,
      z: fc.nat(),
      lineHeight: fc.option(coordinate, { nil: undefined }),
      fieldId: fc.option(fc.uuid(), { nil: undefined }),
    }),
  ),
  strokes: fc.array(
    fc.record({
      ...identity,
      tool: fc.constantFrom('pen', 'highlighter'),
      color,
      width: fc.integer({ min: 1, max: 30 }),
      points: fc.array(fc.tuple(coordinate, coordinate), { minLength: 1 }),
      z: fc.nat(),
    }),
  ),
});

function reloadContent(content: WorksheetContent) {
  return parseContent(WORKSHEET_ID, serializeContent(content));
}

function assertForAllContent(checkContent: (content: WorksheetContent) => void) {
  fc.assert(fc.property(contentArbitrary, checkContent));
}

test('keeps text boxes and answer fields exactly', () => {
  assertForAllContent((content) => {
    const { textBoxes, answerFields } = reloadContent(content);
    expect([textBoxes, answerFields]).toEqual([content.textBoxes, content.answerFields]);
  });
});

test('keeps the style and order of strokes', () => {
  function listStyles({ strokes }: WorksheetContent) {
    return strokes.map((stroke) => ({ ...stroke, id: null, points: stroke.points.length }));
  }
  assertForAllContent((content) => expect(listStyles(reloadContent(content))).toEqual(listStyles(content)));
});

test('keeps every stroke point within 0.36 image pixels', () => {
  assertForAllContent((content) => {
    const reloadedPoints = reloadContent(content).strokes.flatMap((stroke) => stroke.points);
    const distances = content.strokes
      .flatMap((stroke) => stroke.points)
      .map(([x, y], index) => Math.hypot(x - reloadedPoints[index][0], y - reloadedPoints[index][1]));
    expect(Math.max(0, ...distances)).toBeLessThan(0.36);
  });
});

test('keeps the text, position and hierarchy of text blocks', () => {
  function listBlocks({ textBlocks }: WorksheetContent) {
    return textBlocks.map((block) => ({
      ...block,
      id: null,
      parentId: textBlocks.findIndex(({ id }) => id === block.parentId),
    }));
  }
  assertForAllContent((content) => expect(listBlocks(reloadContent(content))).toEqual(listBlocks(content)));
});

test('stores reloaded content unchanged, so repeated saves do not drift', () => {
  assertForAllContent((content) => {
    const uncachedContent = JSON.parse(JSON.stringify(reloadContent(content)));
    expect(serializeContent(uncachedContent)).toBe(serializeContent(content));
  });
});

test('measures the UTF-8 size from above, within 100 bytes', () => {
  assertForAllContent((content) => {
    const excessByteCount = measureContent(content) - Buffer.byteLength(serializeContent(content));
    expect(excessByteCount).toBeGreaterThanOrEqual(0);
    expect(excessByteCount).toBeLessThanOrEqual(100);
  });
});

test('measures edited content as it measures a fresh copy', () => {
  fc.assert(
    fc.property(fc.array(fc.option(fc.nat(5), { freq: 2 })), (erasedIndexes) => {
      let content = generateContent(WORKSHEET_ID, { wordCount: 0, strokeCount: 3, pointCount: 2 });
      erasedIndexes.forEach((erasedIndex, step) => {
        const remainingStrokes = content.strokes.filter((_stroke, index) => index !== erasedIndex);
        content = {
          ...content,
          strokes: [...remainingStrokes, generateStroke(WORKSHEET_ID, step, step + 1)],
        };
        expect(measureContent(content)).toBe(measureContent(JSON.parse(JSON.stringify(content))));
      });
    }),
  );
});

test('rejects a value that is truncated anywhere', () => {
  fc.assert(
    fc.property(contentArbitrary, fc.nat(), (content, length) => {
      const json = serializeContent(content);
      expect(() => parseContent(WORKSHEET_ID, json.slice(0, length % json.length))).toThrow(
        UnreadableValueError,
      );
    }),
  );
});

test('rejects a value from a newer version', () => {
  const json = serializeContent(EMPTY_CONTENT).replace('"schemaVersion":1', '"schemaVersion":2');

  expect(() => parseContent(WORKSHEET_ID, json)).toThrow(NewerVersionError);
});

test.each([{ width: NaN }, { z: Infinity }, { points: [[NaN, 0] as [number, number]] }])(
  'refuses to write a stroke with %p, which could not be read again',
  (changes) => {
    const strokes = [{ ...generateStroke(WORKSHEET_ID, 0), ...changes }];

    expect(() => serializeContent({ ...EMPTY_CONTENT, strokes })).toThrow();
  },
);

test('stores 600 words and 500 strokes in at most a quarter of their plain JSON', () => {
  const content = generateContent(WORKSHEET_ID, { wordCount: 600, strokeCount: 500 });

  expect(serializeContent(content).length).toBeLessThan(JSON.stringify(content).length / 4);
});

test('stores 1,000 words and 4,000 strokes of 120 points within the value limit', () => {
  const content = generateContent(WORKSHEET_ID, { wordCount: 1000, strokeCount: 4000, pointCount: 120 });

  expect(serializeContent(content).length).toBeLessThan(MAX_VALUE_BYTE_COUNT);
});

test('counts bytes, not characters, against the value limit', () => {
  const [block] = generateContent(WORKSHEET_ID, { wordCount: 1, strokeCount: 0 }).textBlocks;
  const textBlocks = [{ ...block, text: '字'.repeat(MAX_VALUE_BYTE_COUNT / 3) }];

  expect(() => serializeContent({ ...EMPTY_CONTENT, textBlocks })).toThrow(LimitExceededError);
});
