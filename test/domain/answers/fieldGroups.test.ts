import { computeAnswerProgress } from '../../../src/domain/answers/computeAnswerProgress';
import { getFieldGroups } from '../../../src/domain/answers/fieldGroups';
import { type AnswerField, EMPTY_CONTENT, type TextBlock } from '../../../src/domain/content/types';
import { readSampleContent } from '../../support/createTestItem';
import { buildField, buildTextBox, buildWordBlock } from '../../support/textFixtures';

function getGroupSizes(answerFields: AnswerField[], textBlocks: TextBlock[] = []) {
  return getFieldGroups({ answerFields, textBlocks }).map((group) => group.fields.length);
}

function buildRules(yCoordinates: number[], width = 1200) {
  return yCoordinates.map((y) => buildField('line', 150, y, width, 50));
}

describe('lines', () => {
  test('consecutive ruled lines are one group', () => {
    expect(getGroupSizes(buildRules([250, 100, 175]))).toEqual([3]);
  });

  test('a question between rules starts a new group', () => {
    expect(getGroupSizes(buildRules([100, 220]), [buildWordBlock('Why?', 150, 170)])).toEqual([1, 1]);
  });

  test('numbered rules are separate', () => {
    const numbers = [buildWordBlock('1.', 100, 110), buildWordBlock('2.', 100, 185)];

    expect(getGroupSizes(buildRules([100, 175]), numbers)).toEqual([1, 1]);
  });

  test('underscores reported as a word do not separate rules', () => {
    expect(getGroupSizes(buildRules([100, 175]), [buildWordBlock('_____', 150, 185)])).toEqual([2]);
  });

  test('short lines in a column are separate', () => {
    expect(getGroupSizes(buildRules([100, 175], 200))).toEqual([1, 1]);
  });

  test('a change of spacing starts a new group', () => {
    expect(getGroupSizes(buildRules([100, 160, 280, 340]))).toEqual([2, 2]);
  });
});

describe('checkboxes', () => {
  const grid = [100, 170, 240].flatMap((y) => [800, 1000].map((x) => buildField('checkbox', x, y, 40, 40)));

  test('each row of an unlabelled grid is one question', () => {
    expect(getGroupSizes(grid)).toEqual([2, 2, 2]);
  });

  test('each row of True and False is one question', () => {
    const labels = grid.map(({ x, y }) => buildWordBlock(x === 800 ? 'True' : 'False', x + 55, y));

    expect(getGroupSizes(grid, labels)).toEqual([2, 2, 2]);
  });

  test('each list of options on a two-column page is one question', () => {
    const { answerFields, textBlocks } = readSampleContent('plant-quiz');

    expect(getGroupSizes(answerFields, textBlocks)).toEqual([1, 1, 3, 3, 3, 3, 3, 3]);
  });
});

describe('computeAnswerProgress', () => {
  const [rule] = buildRules([100]);

  test('counts ruled lines as one answer', () => {
    const content = readSampleContent('water-cycle', { answeredFieldCount: 5 });

    expect(computeAnswerProgress(content)).toEqual({ answeredCount: 5, totalCount: 8 });
  });

  test('a quiz is complete without every option ticked', () => {
    const content = readSampleContent('plant-quiz', { answeredFieldCount: 20 });

    expect(computeAnswerProgress(content)).toEqual({ answeredCount: 8, totalCount: 8 });
  });

  test('leaves out a dismissed field', () => {
    const content = { ...EMPTY_CONTENT, answerFields: [{ ...rule, isDismissed: true }] };

    expect(computeAnswerProgress(content).totalCount).toBe(0);
  });

  test.each([
    { y: 95, answeredCount: 1 },
    { y: 160, answeredCount: 0 },
  ])('a free box at y $y answers $answeredCount lines', ({ y, answeredCount }) => {
    const content = {
      ...EMPTY_CONTENT,
      answerFields: [rule],
      textBoxes: [buildTextBox({ x: 200, y, text: 'rain' })],
    };

    expect(computeAnswerProgress(content).answeredCount).toBe(answeredCount);
  });
});
