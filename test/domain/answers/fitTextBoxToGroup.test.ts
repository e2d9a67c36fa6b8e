import { getFieldGroups } from '../../../src/domain/answers/fieldGroups';
import { fitTextBoxToGroup } from '../../../src/domain/answers/fitTextBoxToGroup';
import type { AnswerField, TextBox } from '../../../src/domain/content/types';
import { layoutTextBox } from '../../../src/domain/text/layoutTextBox';
import { buildField, buildTextBox, LETTER_PAGE } from '../../support/textFixtures';

const LINE = buildField('line', 300, 500, 325, 55);

function fitAnswer(answerFields: AnswerField[], overrides: Partial<TextBox>) {
  const [group] = getFieldGroups({ answerFields, textBlocks: [] });
  const textBox = fitTextBoxToGroup(buildTextBox(overrides), group, LETTER_PAGE);
  return { textBox, ...layoutTextBox(textBox, LETTER_PAGE.pixelsPerPoint) };
}

function expectBaselineOnRule(baselineY: number, rule: AnswerField) {
  const gapPoints = (rule.y + rule.h - baselineY) / LETTER_PAGE.pixelsPerPoint;
  expect(gapPoints).toBeGreaterThan(0);
  expect(gapPoints).toBeLessThan(5);
}

test('an answer spans its line and sits on it', () => {
  const { textBox, lines } = fitAnswer([LINE], { text: 'clouds' });

  expect(textBox).toMatchObject({
    x: 300,
    width: 325,
    fontSize: 16,
    fieldId: LINE.id,
    lineHeight: undefined,
  });
  expectBaselineOnRule(lines[0].baselineY, LINE);
});

test('each line of a long answer sits on its own rule', () => {
  const rules = [500, 575, 650].map((y) => buildField('line', 135, y, 1260, 55));

  const { lines } = fitAnswer(rules, {
    text: 'The sun warms the puddle and it turns into vapour. '.repeat(3),
  });

  expect(lines).toHaveLength(3);
  lines.forEach((line, index) => expectBaselineOnRule(line.baselineY, rules[index]));
});

test('a size taller than the field is reduced', () => {
  expect(fitAnswer([LINE], { text: '7', fontSize: 48 }).textBox.fontSize).toBe(17);
});

test('an answer longer than its line shrinks to stay on it', () => {
  const { textBox, lines } = fitAnswer([LINE], { text: 'tiny drops of water' });

  expect(lines).toHaveLength(1);
  expect(textBox.fontSize).toBe(14);
});

test('an answer too long at 10 pt continues below its line', () => {
  const { textBox, lines } = fitAnswer([LINE], { text: 'many tiny drops of water that float in the air' });

  expect(textBox.fontSize).toBe(10);
  expect(lines).toHaveLength(2);
  expectBaselineOnRule(lines[0].baselineY, LINE);
});

test('an answer is centred vertically in a table cell', () => {
  const { textBox, height } = fitAnswer([buildField('box', 500, 900, 400, 100)], { text: 'las casas' });

  expect(textBox.y + height / 2).toBe(950);
});

test('an answer starts at the top of a tall box', () => {
  const { textBox } = fitAnswer([buildField('box', 500, 900, 800, 500)], { text: 'First' });

  expect(textBox.y).toBe(900 + 3 * LETTER_PAGE.pixelsPerPoint);
});
