import { buildQuestionText } from '../../../src/domain/questions/buildQuestionText';
import { findCheckboxLabel, findCheckboxQuestion } from '../../../src/domain/questions/checkboxTexts';
import { BLANK_REPORTS, buildPrintedPage } from '../../support/printedPage';
import { buildTextBox } from '../../support/textFixtures';

describe.each(BLANK_REPORTS)('when blanks are reported as %s', (blankReport) => {
  function buildQuestions(rows: string[], answerText?: string) {
    const content = buildPrintedPage(rows, blankReport);
    return content.answerFields.map((field) => buildQuestionText(field, content, answerText));
  }

  test('says "blank" at the gap', () => {
    expect(buildQuestions(['1. The ________ warms the water.'])).toEqual(['1. The blank warms the water.']);
  });

  test('puts the typed answer in the gap', () => {
    expect(buildQuestions(['Water turns into ________.'], 'vapour')).toEqual(['Water turns into vapour.']);
  });

  test('includes a gap at the start of the sentence', () => {
    expect(buildQuestions(['________ is the capital of France.'])).toEqual([
      'blank is the capital of France.',
    ]);
  });

  test('gives only the sentence of the gap, across a line break', () => {
    const rows = ['Plants need light. Their roots take', 'in ________ from the soil. They grow.'];

    expect(buildQuestions(rows)).toEqual(['Their roots take in blank from the soil.']);
  });

  test.each([
    'The U.S. Constitution dates from',
    'John F. Kennedy was born in',
    'Look at Fig. 2 and name the',
    'Mt. Everest is in',
    'A city (e.g. Paris) has a',
  ])('continues past the abbreviation in "%s"', (text) => {
    expect(buildQuestions([`${text} ________.`])).toEqual([`${text} blank.`]);
  });

  test('continues past a gap at the start of the next line', () => {
    const rows = ['The roots of a green plant take in', '______________ from the soil.'];

    expect(buildQuestions(rows)).toEqual(['The roots of a green plant take in blank from the soil.']);
  });

  test('gives a gap after a question to that question', () => {
    expect(buildQuestions(['Look closely. How many legs? ______'])).toEqual(['How many legs? blank']);
  });

  test('gives each gap between two questions to the question before it', () => {
    expect(buildQuestions(['How many legs? ______ How many wings? ______'])).toEqual([
      'How many legs? blank',
      'How many wings? blank',
    ]);
  });

  test('gives a gap before a numbered statement to that statement', () => {
    expect(buildQuestions(['_____ 1. Cats bark.', '_____ 2. Fish swim.'])).toEqual([
      'blank 1. Cats bark.',
      'blank 2. Fish swim.',
    ]);
  });

  test('gives each label of a form row its own gap', () => {
    expect(buildQuestions(['Name __________ Date ______'])).toEqual(['Name blank', 'Date blank']);
  });

  test('gives ruled lines the question above them', () => {
    const rows = ['1. Why is ice cold?', '___________________', '___________________', '2. What is steam?'];

    expect(buildQuestions(rows)).toEqual(['1. Why is ice cold?', '1. Why is ice cold?']);
  });

  test('gives ruled lines the question of their own column', () => {
    const rows = [
      '1. Name an animal that lives      3. Name a bird.',
      '   in the sea.                    _______________',
      '____________________________',
      '2. Name a reptile.                4. Name a fish.',
    ];

    expect(buildQuestions(rows, 'A tern')).toEqual([
      '3. Name a bird. A tern',
      '1. Name an animal that lives in the sea. A tern',
    ]);
  });

  test('gives a table cell its row and column headings', () => {
    const rows = [
      'Complete the table with a number.',
      'Animal      Legs        Wings',
      'Bee         6           4',
      'Spider      [       ]   [       ]',
      'Robin       [       ]   2',
    ];

    expect(buildQuestions(rows)).toEqual([
      'Spider, Legs: blank',
      'Spider, Wings: blank',
      'Robin, Legs: blank',
    ]);
  });

  test('treats a box after an equals sign as a gap, not a table cell', () => {
    expect(buildQuestions(['Sums        Answers', '2 + 2 =     [     ]'], '4')).toEqual(['2 + 2 = 4']);
  });
});

test('fills the other gaps of the sentence with their typed answers', () => {
  const page = buildPrintedPage(['Drops fall as ________ or ________.']);
  const [firstField, secondField] = page.answerFields;
  const content = { ...page, textBoxes: [buildTextBox({ text: 'rain', fieldId: firstField.id })] };

  expect(buildQuestionText(secondField, content)).toBe('Drops fall as rain or blank.');
});

test('gives a free text box the paragraph above it', () => {
  const content = buildPrintedPage(['Describe a cloud.']);

  expect(buildQuestionText({ x: 120, y: 200, w: 200, h: 30 }, content, 'Fluffy')).toBe(
    'Describe a cloud. Fluffy',
  );
});

test('gives only the gap on a page without text', () => {
  const content = buildPrintedPage(['________']);

  expect(buildQuestionText(content.answerFields[0], content)).toBe('blank');
});

test.each([
  [['Which is a solid?', '☐ warm rain    ☐ ice']],
  [['Which is a solid?', '☐ warm rain', '☐ ice']],
  [['Which is a solid?   ☐ warm rain   ☐ ice']],
  [['Which is a solid?   warm rain ☐   ice ☐']],
  [['Which is a solid?', 'warm rain ☐', 'ice ☐']],
])('finds the question and the label of each checkbox in %j', (rows) => {
  const content = buildPrintedPage(rows);

  expect(
    content.answerFields.map((field) => [
      findCheckboxQuestion(field, content),
      findCheckboxLabel(field, content),
    ]),
  ).toEqual([
    ['Which is a solid?', 'warm rain'],
    ['Which is a solid?', 'ice'],
  ]);
});
