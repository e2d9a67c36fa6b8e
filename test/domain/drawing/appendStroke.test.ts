import { EMPTY_CONTENT, type Stroke, type TextBlock } from '../../../src/domain/content/types';
import { appendStroke } from '../../../src/domain/drawing/appendStroke';
import type { ImagePoint } from '../../../src/domain/geometry/types';
import { buildPenStroke } from '../../support/strokeFixtures';

const OPTIONS = { pixelsPerPoint: 2.5, isShapesEnabled: false };

/** Four words, 100 by 32 pixels, at x = 100, 220, 340 and 460. */
function buildLineWords(y: number, dropPerWord = 0): TextBlock[] {
  return [0, 1, 2, 3].map((order) => ({
    id: `word-${y}-${order}`,
    worksheetId: 'worksheet-1',
    kind: 'word',
    parentId: `line-${y}`,
    text: 'word',
    order,
    x: 100 + order * 120,
    y: y + order * dropPerWord,
    w: 100,
    h: 32,
  }));
}

const TWO_LINES = [...buildLineWords(100), ...buildLineWords(145)];
const POINTS_ALONG_TWO_WORDS: ImagePoint[] = [
  [235, 110],
  [320, 125],
  [420, 112],
];

function drawStroke(tool: Stroke['tool'], points: ImagePoint[], textBlocks = TWO_LINES) {
  return appendStroke({ ...EMPTY_CONTENT, textBlocks }, { ...buildPenStroke(points), tool }, OPTIONS)
    .strokes[0];
}

test('puts the stroke above the existing ones', () => {
  const content = { ...EMPTY_CONTENT, strokes: [buildPenStroke([[0, 0]], 7)] };

  const { strokes } = appendStroke(content, buildPenStroke([[5, 5]]), OPTIONS);

  expect(strokes.map((stroke) => stroke.z)).toEqual([7, 8]);
});

test('snaps a highlighter along a printed line to the middle of the words it covers', () => {
  expect(drawStroke('highlighter', POINTS_ALONG_TWO_WORDS).points).toEqual([
    [230, 116],
    [430, 116],
  ]);
});

test('gives a snapped highlight a width in points that covers the words', () => {
  expect(drawStroke('highlighter', POINTS_ALONG_TWO_WORDS).width).toBe(16);
});

test('snaps a highlighter between two lines to the nearer one', () => {
  expect(
    drawStroke('highlighter', [
      [430, 142],
      [230, 142],
    ]).points,
  ).toEqual([
    [230, 161],
    [430, 161],
  ]);
});

test('follows a skewed printed line', () => {
  const { points } = drawStroke(
    'highlighter',
    [
      [100, 112],
      [560, 150],
    ],
    buildLineWords(100, 10),
  );

  expect(points).toEqual([
    [110, 116],
    [550, 146],
  ]);
});

test.each<[string, ImagePoint[]]>([
  [
    'crosses several lines',
    [
      [220, 60],
      [440, 220],
    ],
  ],
  [
    'is far from the text',
    [
      [220, 400],
      [440, 400],
    ],
  ],
  [
    'mostly lies beside the text',
    [
      [460, 116],
      [1200, 116],
    ],
  ],
  ['is a dot on a word', [[270, 116]]],
])('keeps a highlighter stroke that %s', (_description, points) => {
  expect(drawStroke('highlighter', points).points).toEqual(points);
});

test('does not snap a pen', () => {
  const points: ImagePoint[] = [
    [235, 110],
    [420, 112],
  ];

  expect(drawStroke('pen', points).points).toEqual(points);
});
