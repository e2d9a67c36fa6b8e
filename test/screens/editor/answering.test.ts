import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { EMPTY_CONTENT, type WorksheetContent } from '../../../src/domain/content/types';
import { getRectCenter } from '../../../src/domain/geometry/rects';
import { readSampleContent } from '../../support/createTestItem';
import { openEditor, pressControl } from '../../support/openEditor';
import { tapPage } from '../../support/pageGestures';
import { buildField } from '../../support/textFixtures';
import { enterAnswer, getAnswerInput } from '../../support/typedAnswers';

const WATER_CYCLE = readSampleContent('water-cycle', { answeredFieldCount: 4 });

async function openAnswering(content: WorksheetContent) {
  const { services } = await openEditor({ contents: [content] });
  await pressControl('tab', 'Text');
  return {
    tapField: (fieldIndex: number) => tapPage(getRectCenter(content.answerFields[fieldIndex])),
    expectSpokenText: (pattern: RegExp) =>
      waitFor(() => expect(services.speechSynthesizer.spokenTexts.at(-1)).toMatch(pattern)),
  };
}

function getTicks() {
  return within(screen.getByTestId('answer-layer')).queryAllByTestId('answer-tick');
}

test('only empty fields are tinted', async () => {
  await openAnswering(WATER_CYCLE);

  expect(screen.getAllByTestId('empty-field')).toHaveLength(5);
});

test('Continue selects the first empty blank', async () => {
  await openAnswering(WATER_CYCLE);

  await pressControl('button', 'Continue');

  expect(screen.getByText('Blank 5 of 8')).toBeOnTheScreen();
});

test('Question speaks the sentence with "blank" at the gap', async () => {
  const { tapField, expectSpokenText } = await openAnswering(WATER_CYCLE);
  await tapField(4);

  await pressControl('button', 'Question');

  await expectSpokenText(/Cool vapour forms blank in the sky/);
});

test('My answer speaks the sentence with the typed answer', async () => {
  const { tapField, expectSpokenText } = await openAnswering(WATER_CYCLE);
  await tapField(4);
  await enterAnswer('clouds');

  await pressControl('button', 'My answer');

  await expectSpokenText(/Cool vapour forms clouds in the sky/);
});

test('Next speaks the next question when "Read questions aloud" is on', async () => {
  const { tapField, expectSpokenText } = await openAnswering(WATER_CYCLE);
  await tapField(4);
  fireEvent(screen.getByLabelText('Read questions aloud'), 'valueChange', true);

  await pressControl('button', 'Next');

  await expectSpokenText(/Heavy drops fall as blank or blank/);
});

test('Previous shows the earlier answer in the same input', async () => {
  const { tapField } = await openAnswering(WATER_CYCLE);
  await tapField(4);
  const input = getAnswerInput();

  await pressControl('button', 'Previous');

  expect(input).toBeOnTheScreen();
  expect(input).toHaveDisplayValue('vapour');
});

test.each([
  { field: 'a single line moves on', fieldIndex: 4, expectedLabel: 'Blank 6 of 8' },
  { field: 'ruled lines stays', fieldIndex: 7, expectedLabel: 'Blank 8 of 8' },
])('the Return key on $field', async ({ fieldIndex, expectedLabel }) => {
  const { tapField } = await openAnswering(WATER_CYCLE);
  await tapField(fieldIndex);
  await enterAnswer('rain');

  await enterAnswer('rain\n');

  expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
});

test.each([
  { field: 'a small box moves on', h: 70, expectedLabel: 'Blank 2 of 2' },
  { field: 'a tall box stays', h: 300, expectedLabel: 'Blank 1 of 2' },
])('the Return key in $field', async ({ h, expectedLabel }) => {
  const answerFields = [200, 800].map((y) => buildField('box', 200, y, 300, h));
  const { tapField } = await openAnswering({ ...EMPTY_CONTENT, answerFields });
  await tapField(0);
  await enterAnswer('12');

  await enterAnswer('12\n');

  expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
});

test('Review selects the first answer of a finished worksheet', async () => {
  await openAnswering(readSampleContent('water-cycle', { answeredFieldCount: 9 }));

  await pressControl('button', 'Review');

  expect(screen.getByText('Blank 1 of 8')).toBeOnTheScreen();
});

test('"Not a blank" dismisses the field and moves on', async () => {
  const { tapField } = await openAnswering(WATER_CYCLE);
  await tapField(4);

  await pressControl('button', 'Not a blank');

  expect(screen.getByText('Blank 5 of 7')).toBeOnTheScreen();
});

test.each([
  { answeredFieldCount: 4, expectedSummary: '3 blanks left' },
  { answeredFieldCount: 7, expectedSummary: 'Every blank is answered' },
])('Finish on the last blank says "$expectedSummary"', async ({ answeredFieldCount, expectedSummary }) => {
  const { tapField } = await openAnswering(readSampleContent('water-cycle', { answeredFieldCount }));
  await tapField(8);
  await enterAnswer('It dries up.');

  await pressControl('button', 'Finish');

  expect(screen.getByText(expectedSummary)).toBeOnTheScreen();
});

test('a tap on a checkbox shows a tick, which Undo removes', async () => {
  const { tapField } = await openAnswering(readSampleContent('plant-quiz'));

  await tapField(2);
  expect(getTicks()).toHaveLength(1);
  await pressControl('button', 'Undo');
  expect(getTicks()).toEqual([]);
});

test('a screen reader can tick an option of the selected question', async () => {
  const { tapField } = await openAnswering(readSampleContent('plant-quiz'));
  await tapField(1);
  await pressControl('button', 'Next');

  fireEvent(screen.getByRole('checkbox', { name: 'Water' }), 'accessibilityAction');

  expect(screen.getByRole('checkbox', { name: 'Water' })).toBeChecked();
});
