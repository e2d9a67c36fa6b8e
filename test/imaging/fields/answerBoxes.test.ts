import { getRectCenter } from '../../../src/domain/geometry/rects';
import { detectDrawnFields, drawBox, drawCircle, drawPath, drawRule, drawText, getKinds } from './drawPage';

/** The inner rules and text of a 3 × 3 table with headings, whose only unanswered cell is the middle one. */
const TABLE_CONTENT = [
  drawPath('M40 250h450M40 300h450M190 200v150M340 200v150'),
  drawText('Legs', 200, 232),
  drawText('Wings', 350, 232),
  drawText('Bee', 50, 282),
  drawText('4', 350, 282),
  drawText('Hen', 50, 332),
  drawText('2', 200, 332),
  drawText('2', 350, 332),
];

const GRAPH_PAPER = Array.from({ length: 9 }, (_, index) =>
  drawPath(`M40 ${200 + 30 * index}h240M${40 + 30 * index} 200v240`),
);

describe('answer boxes', () => {
  test.each([
    ['square corners', ''],
    ['rounded corners', 'rx="14"'],
    ['a dashed border', 'stroke-dasharray="6 4"'],
    ['gaps in a pale border', 'stroke="#e4e4e4" stroke-dasharray="127 3"'],
    ['a pale tint', 'fill="#f2f2f2"'],
  ])('finds an empty box with %s', async (_, attributes) => {
    expect(getKinds(await detectDrawnFields([drawBox(40, 200, 300, 90, attributes)]))).toEqual(['box']);
  });

  test.each([
    ['with', [drawBox(40, 200, 450, 150)]],
    ['without', []],
  ])('finds only the unanswered cell of a table %s an outer border', async (_, border) => {
    const fields = await detectDrawnFields([...border, ...TABLE_CONTENT]);

    expect(fields.map(getRectCenter)).toEqual([[265, 275]]);
  });

  test('treats a square after an equals sign as a box', async () => {
    const elements = [drawText('3 × 4 =', 40, 222), drawBox(120, 200, 32, 32)];

    expect(getKinds(await detectDrawnFields(elements))).toEqual(['box']);
  });

  test('finds the space below the prompt of a box', async () => {
    const [field] = await detectDrawnFields([
      drawBox(40, 200, 400, 160),
      drawText('Show the method', 50, 226),
    ]);

    expect(field).toMatchObject({ kind: 'box', y: expect.closeTo(230, -1), h: expect.closeTo(130, -1) });
  });

  test('finds the lines in a frame and not the frame', async () => {
    const elements = [drawBox(40, 200, 500, 110), drawRule(60, 245, 460), drawRule(60, 285, 460)];

    expect(getKinds(await detectDrawnFields(elements))).toEqual(['line', 'line']);
  });

  test.each([
    ['a frame around text', [drawBox(40, 200, 300, 60), drawText('rain, snow, hail', 60, 236)]],
    ['a coloured shape', [drawBox(40, 200, 120, 90, 'fill="#6a9fd8"')]],
    ['graph paper', GRAPH_PAPER],
    [
      'squared paper with a sum in its top row',
      [...GRAPH_PAPER, ...[...'84÷2'].map((sign, index) => drawText(sign, 79 + 30 * index, 222))],
    ],
    [
      'the door and window of a drawn house',
      [drawPath('M60 400V280l110 -90l110 90v120zM200 400v-80h45v80'), drawBox(90, 300, 50, 50)],
    ],
  ])('ignores %s', async (_, elements) => {
    expect(await detectDrawnFields(elements)).toEqual([]);
  });
});

describe('checkboxes', () => {
  const labels = [drawText('True', 80, 216), drawText('False', 80, 256)];

  test.each([
    ['small squares', [drawBox(50, 202, 14, 14), drawBox(50, 242, 14, 14)]],
    ['large squares', [drawBox(40, 195, 28, 28), drawBox(40, 235, 28, 28)]],
    ['bubbles', [drawCircle(58, 209, 10), drawCircle(58, 249, 10)]],
  ])('finds %s before their labels', async (_, outlines) => {
    expect(getKinds(await detectDrawnFields([...outlines, ...labels]))).toEqual(['checkbox', 'checkbox']);
  });

  test.each([
    [
      'a square that is already crossed',
      [drawBox(48, 200, 18, 18), drawPath('M48 200l18 18m0 -18l-18 18'), ...labels],
    ],
    ['the round letters of a title', [drawText('GOOD FOOD', 40, 200, 36)]],
    ['a square counter in the top of a letter', [drawPath('M50 218v-20h14v12h-14m10 0l8 8')]],
    ['the letter O on its own', [drawText('Draw O and then O again', 40, 200)]],
  ])('ignores %s', async (_, elements) => {
    expect(await detectDrawnFields(elements)).toEqual([]);
  });
});
