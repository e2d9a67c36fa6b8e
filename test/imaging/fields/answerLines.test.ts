import { detectDrawnFields, drawBox, drawCircle, drawPath, drawRule, drawText, getKinds } from './drawPage';

const QUESTION = drawText('Why does ice float?', 40, 200);

describe('answer lines', () => {
  test.each([
    ['underscores', [drawText('The ________ is hot.', 40, 200)]],
    ['full stops', [drawText('The .................... is hot.', 40, 200)]],
    ['spaced dots', [drawText('The . . . . . . . . is hot.', 40, 200)]],
    ['ellipsis characters', [drawText('The …………… is hot.', 40, 200)]],
    ['a dashed rule', [drawText('Name', 40, 200), drawRule(110, 202, 200, 'stroke-dasharray="8 5"')]],
    ['a pale rule', [drawText('Name', 40, 200), drawRule(110, 202, 200, 'stroke="#e0e0e0"')]],
    [
      'a rule on a tinted panel',
      [drawBox(20, 150, 600, 100, 'fill="#ccd" stroke="none"'), drawText('3 × 4 = ______', 40, 200)],
    ],
    [
      'a rule between tall brackets',
      [drawText('(', 40, 208, 44), drawRule(62, 201, 100), drawText(')', 168, 208, 44)],
    ],
    ['a rule above a caption', [drawRule(40, 300, 180), drawText('Parent’s signature', 45, 320)]],
  ])('finds one blank made of %s', async (_, elements) => {
    expect(getKinds(await detectDrawnFields(elements))).toEqual(['line']);
  });

  test('has the printed line as the bottom edge of the field', async () => {
    const [field] = await detectDrawnFields([drawText('Name', 40, 200), drawRule(110, 202, 200)]);

    expect({ x: field.x, w: field.w, bottom: field.y + field.h }).toEqual({ x: 110, w: 200, bottom: 203 });
  });

  test('finds each of several ruled lines', async () => {
    const rules = [240, 275, 310].map((y) => drawRule(40, y, 560));

    expect(getKinds(await detectDrawnFields([QUESTION, ...rules]))).toEqual(['line', 'line', 'line']);
  });

  test('keeps the fields of closely ruled lines from overlapping', async () => {
    const [upper, lower] = await detectDrawnFields([
      QUESTION,
      drawRule(40, 240, 560),
      drawRule(40, 262, 560),
    ]);

    expect(lower.y).toBe(upper.y + upper.h);
  });

  test('finds only the baseline of a handwriting guide', async () => {
    const guide = [
      drawRule(40, 230, 400),
      drawRule(40, 250, 400, 'stroke-dasharray="6"'),
      drawRule(40, 270, 400),
    ];

    const fields = await detectDrawnFields([QUESTION, ...guide]);

    expect(fields.map((field) => field.y + field.h)).toEqual([271]);
  });

  test('splits a rule that two labels share', async () => {
    const elements = [drawText('Name:', 40, 40), drawText('Date:', 400, 40), drawRule(40, 48, 560)];

    expect(getKinds(await detectDrawnFields(elements))).toEqual(['line', 'line']);
  });

  test('ignores the part of a shared rule that follows a title', async () => {
    const labels = [drawText('Ice', 40, 40), drawText('Name:', 200, 40), drawText('Date:', 440, 40)];

    expect(getKinds(await detectDrawnFields([...labels, drawRule(40, 48, 560)]))).toEqual(['line', 'line']);
  });

  test('finds the last line of a frame that a heading follows', async () => {
    const elements = [
      drawBox(20, 165, 600, 100),
      QUESTION,
      drawRule(40, 240, 560),
      drawText('Part Two', 40, 320, 30),
    ];

    expect(getKinds(await detectDrawnFields(elements))).toEqual(['line']);
  });

  test('ignores the rule that closes a title block', async () => {
    const elements = [drawText('Name', 40, 126), drawRule(110, 128, 200), drawRule(40, 156, 560)];

    expect((await detectDrawnFields(elements)).map((field) => field.w)).toEqual([200]);
  });

  test('accepts a rule midway between paragraphs when the recognised text above it is a question', async () => {
    const elements = [QUESTION, drawRule(40, 240, 560), drawText('Then turn the page.', 40, 295)];

    const fields = await detectDrawnFields(elements, [{ text: 'float?', x: 170, y: 185, w: 55, h: 15 }]);

    expect(getKinds(fields)).toEqual(['line']);
  });

  test.each([
    ['an underline', [QUESTION, drawRule(40, 204, 180)]],
    [
      'a rule between paragraphs',
      [drawText('Ice floats.', 40, 200), drawRule(40, 240, 560), drawText('Then it melts.', 40, 295)],
    ],
    ['a rule under a heading', [drawText('Part Two', 40, 200, 30), drawRule(40, 235, 560)]],
    ['a footer rule', [drawRule(40, 590, 560), drawText('Page 1', 40, 615)]],
    [
      'a dashed border in the margin',
      [drawText('Page 1', 40, 626), drawRule(120, 626, 480, 'stroke-dasharray="9"')],
    ],
    ['an equals sign before a minus sign', [drawText('y', 40, 200), drawPath('M58 192h14m-14 6h14m6 -4h14')]],
    [
      'a line segment with end points',
      [drawRule(40, 250, 150), drawCircle(40, 250, 2), drawCircle(190, 250, 2)],
    ],
    ['a fragment of a pale grid', [250, 280].map((y) => drawRule(40, y, 60, 'stroke="#e4e4e4"'))],
    ['a dash', [drawText('Ice floats — mostly.', 40, 200)]],
    ['an ellipsis that ends a word', [drawText('It floats.... and melts.', 40, 200)]],
    ['a fraction bar', [drawText('125', 50, 200), drawRule(40, 207, 60), drawText('1000', 45, 228)]],
    ['an overline', [drawRule(40, 181, 42), drawText('ABC', 40, 200)]],
    ['an arrow', [drawPath('M40 250h150m-9 -6l9 6l-9 6')]],
    ['a number line', [drawPath('M40 250h400M60 244v12M180 244v12M300 244v12M420 244v12')]],
    [
      'the rules between table rows',
      [
        drawPath('M40 200h300M40 250h300M40 300h300'),
        drawText('Solid', 50, 232),
        drawText('Liquid', 50, 282),
      ],
    ],
    ['the edges of a tinted panel', [drawBox(40, 150, 300, 100, 'fill="#ccd" stroke="none"')]],
  ])('ignores %s', async (_, elements) => {
    expect(await detectDrawnFields(elements)).toEqual([]);
  });
});
