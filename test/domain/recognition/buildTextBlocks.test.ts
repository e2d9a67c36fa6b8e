import fc from 'fast-check';

import plantQuiz from '../../../dev/samples/plant-quiz.json';
import { buildTextBlocks } from '../../../src/domain/recognition/buildTextBlocks';
import { getParagraphs } from '../../../src/domain/recognition/paragraphs';
import type { RecognizedBlock, RecognizedWord } from '../../../src/domain/recognition/types';
import { recognizeRows } from '../../support/printedPage';

function getParagraphTexts(blocks: RecognizedBlock[]) {
  return getParagraphs(buildTextBlocks('worksheet', blocks)).map(({ text }) => text.replace(/\n/g, ' '));
}

test('builds paragraph, line and word blocks, each word with the box that the recogniser gave', () => {
  expect(buildTextBlocks('worksheet', recognizeRows(['Hello world']))).toMatchObject([
    { kind: 'paragraph', id: 'block-0', parentId: null, text: 'Hello world', order: 0, x: 100, w: 110 },
    { kind: 'line', id: 'block-1', parentId: 'block-0', text: 'Hello world', order: 1 },
    { kind: 'word', parentId: 'block-1', text: 'Hello', order: 2, x: 100, y: 100, w: 50, h: 20 },
    { kind: 'word', parentId: 'block-1', text: 'world', order: 3, x: 160, worksheetId: 'worksheet' },
  ]);
});

test('returns no blocks for a page of rules without letters or digits', () => {
  expect(buildTextBlocks('worksheet', recognizeRows(['________', '........'], 'underscores'))).toEqual([]);
});

test('joins the fragments of a sentence that a blank splits', () => {
  const blocks = recognizeRows(['The ______________ warms the water.']);

  expect(getParagraphTexts(blocks)).toEqual(['The warms the water.']);
});

test('keeps sentences whole when their blanks line up like a gutter', () => {
  const blocks = recognizeRows([
    '1. In the morning the bright ________ rises over the eastern hills.',
    '2. During the night the pale ________ shines over the sleeping town.',
  ]);

  expect(getParagraphTexts(blocks)).toEqual([
    '1. In the morning the bright rises over the eastern hills.',
    '2. During the night the pale shines over the sleeping town.',
  ]);
});

describe.each(['omitted', 'underscores'] as const)('when blanks are reported as %s', (blankReport) => {
  function readRows(...rows: string[]) {
    return getParagraphTexts(recognizeRows(rows, blankReport));
  }

  test('keeps two numbered questions apart and joins the lines of each', () => {
    expect(
      readRows(
        '1. Which planet is nearest to the',
        '   Sun, and how hot is it?',
        '2. Which planet is the largest?',
      ),
    ).toEqual([
      '1. Which planet is nearest to the Sun, and how hot is it?',
      '2. Which planet is the largest?',
    ]);
  });

  test('keeps a heading apart from the text below it', () => {
    expect(readRows('Ground rules', 'Never stretch the spring with your hands.')).toHaveLength(2);
  });

  test('joins double-spaced lines of one sentence', () => {
    expect(readRows('The sun warms the lakes and the', '', 'seas all day long.')).toHaveLength(1);
  });

  test('reads the left column of text before the right', () => {
    expect(
      readRows(
        'A heading that runs across both of the columns below',
        '',
        'Frogs lay their eggs in ponds    Toads prefer to live on land',
        'early in the spring, and the     and return to the water only',
        'tadpoles hatch in two weeks.     when it is time to lay eggs.',
      ),
    ).toEqual([
      'A heading that runs across both of the columns below',
      'Frogs lay their eggs in ponds early in the spring, and the tadpoles hatch in two weeks.',
      'Toads prefer to live on land and return to the water only when it is time to lay eggs.',
    ]);
  });

  test('follows questions that are numbered down the columns', () => {
    expect(readRows('1. red      3. blue', '2. green    4. pink')).toEqual([
      '1. red',
      '2. green',
      '3. blue',
      '4. pink',
    ]);
  });

  test('follows questions that are numbered across the rows', () => {
    expect(readRows('1. red      2. green', '3. blue     4. pink')).toEqual([
      '1. red',
      '2. green',
      '3. blue',
      '4. pink',
    ]);
  });

  test('finishes the columns of one exercise before the next heading', () => {
    expect(
      readRows(
        '1. a1     3. a3',
        '2. a2     4. a4',
        '',
        'Part B',
        '',
        '1. b1     3. b3',
        '2. b2     4. b4',
      ).join(' '),
    ).toBe('1. a1 2. a2 3. a3 4. a4 Part B 1. b1 2. b2 3. b3 4. b4');
  });

  test('reads on past a heading inside a column while the numbering continues', () => {
    expect(
      readRows('1. a1     4. b4', '2. a2     5. b5', '', 'Part B', '', '3. b3     6. b6').join(' '),
    ).toBe('1. a1 2. a2 Part B 3. b3 4. b4 5. b5 6. b6');
  });

  test('reads a table row by row', () => {
    expect(readRows('Animal     Legs', 'Spider     8', 'Ant        6')).toEqual([
      'Animal Legs',
      'Spider 8',
      'Ant 6',
    ]);
  });

  test('reads each wrapped cell of a table row to its end', () => {
    expect(readRows('Total mass      Height above', 'in grams        the ground')).toEqual([
      'Total mass in grams',
      'Height above the ground',
    ]);
  });
});

test('gives the same result for any order of the blocks', () => {
  const expectedTexts = getParagraphTexts(plantQuiz.blocks);
  const shuffledBlocks = fc.shuffledSubarray(plantQuiz.blocks, { minLength: plantQuiz.blocks.length });

  fc.assert(
    fc.property(shuffledBlocks, (blocks) => expect(getParagraphTexts(blocks)).toEqual(expectedTexts)),
    { numRuns: 25 },
  );
});

test.each([-2, 2])('gives the same result for a page skewed by %d degrees', (degrees) => {
  const slope = Math.tan((degrees * Math.PI) / 180);
  const skewWord = (word: RecognizedWord) => ({
    ...word,
    x: word.x - slope * word.y,
    y: word.y + slope * word.x,
  });
  const skewedBlocks = plantQuiz.blocks.map((block) => ({
    ...block,
    lines: block.lines.map((line) => ({ ...line, words: line.words.map(skewWord) })),
  }));

  expect(getParagraphTexts(skewedBlocks)).toEqual(getParagraphTexts(plantQuiz.blocks));
});

test('keeps every word of any arrangement exactly once', () => {
  const wordArbitrary = fc.record({
    text: fc.constantFrom('1.', '2)', 'a', 'The', 'end.', '12', 'x=3'),
    x: fc.nat(600),
    y: fc.nat(300),
    w: fc.nat(300),
    h: fc.nat(40),
  });

  fc.assert(
    fc.property(fc.array(wordArbitrary, { maxLength: 40, size: 'max' }), (words) => {
      const blocks = words.map((word) => ({ ...word, lines: [{ ...word, words: [word] }] }));
      const wordBlocks = buildTextBlocks('worksheet', blocks).filter(({ kind }) => kind === 'word');
      expect(wordBlocks.map(({ text }) => text).sort()).toEqual(words.map(({ text }) => text).sort());
    }),
  );
});
