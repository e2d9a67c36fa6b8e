import type { Stroke } from '../../../src/domain/content/types';
import {
  groupStrokesIntoBatches,
  RECENT_LAYER_Z_RANGE,
  splitRecentStrokes,
} from '../../../src/domain/drawing/strokeBatches';
import { buildStrokeGrid } from '../../support/strokeFixtures';

test('batches keep every stroke in order', () => {
  const strokes = buildStrokeGrid(100);

  expect(groupStrokesIntoBatches(strokes).flat()).toEqual(strokes);
});

test.each<Partial<Stroke>>([{ color: 'red' }, { width: 9 }])(
  'starts a new batch for a stroke with %j',
  (changes) => {
    const [first, second, third] = buildStrokeGrid(3);

    const batches = groupStrokesIntoBatches([first, second, { ...third, ...changes }]);

    expect(batches.map((batch) => batch.length)).toEqual([2, 1]);
  },
);

test('gives each highlighter stroke its own batch', () => {
  const strokes = buildStrokeGrid(3).map((stroke): Stroke => ({ ...stroke, tool: 'highlighter' }));

  expect(groupStrokesIntoBatches(strokes)).toHaveLength(3);
});

test('erasing a stroke leaves the later batches unchanged', () => {
  const strokes = buildStrokeGrid(100);

  expect(groupStrokesIntoBatches(strokes.slice(1)).slice(1)).toEqual(
    groupStrokesIntoBatches(strokes).slice(1),
  );
});

test('changes the older strokes once in RECENT_LAYER_Z_RANGE additions', () => {
  const strokes = buildStrokeGrid(3 * RECENT_LAYER_Z_RANGE);

  const olderCounts = strokes.map(
    (_, index) => splitRecentStrokes(strokes.slice(0, index + 1)).olderStrokes.length,
  );

  expect([...new Set(olderCounts)]).toEqual([0, RECENT_LAYER_Z_RANGE, 2 * RECENT_LAYER_Z_RANGE]);
});
