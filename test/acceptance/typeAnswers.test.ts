import { fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { openEditor, pressControl } from '../support/openEditor';
import { tapPage } from '../support/pageGestures';
import { enterAnswer, getAnswerInput, getAnswerLines } from '../support/typedAnswers';

const THREE_SENTENCES = 'The sun warms the sea. The water rises as vapour. It cools and forms clouds.';
const LETTER_WIDTH_POINTS = 612;

beforeEach(async () => {
  await openEditor();
  await pressControl('tab', 'Text');
  await tapPage([300, 400]);
});

test('typing three sentences wraps the text and makes the box taller', async () => {
  const emptyHeight = StyleSheet.flatten(getAnswerInput().props.style).height;

  await enterAnswer(THREE_SENTENCES);

  expect(StyleSheet.flatten(getAnswerInput().props.style).height).toBeGreaterThan(2 * emptyHeight);
  await pressControl('button', 'Done');
  const lineTexts = getAnswerLines().map((line) => line.props.children);
  expect(lineTexts.length).toBeGreaterThanOrEqual(3);
  expect(lineTexts.join(' ')).toBe(THREE_SENTENCES);
});

test('moving the slider to 30 draws the text at 30 pt', async () => {
  await enterAnswer('clouds');

  fireEvent(screen.getByLabelText('Font size'), 'valueChange', 30);
  await pressControl('button', 'Done');

  const pageWidth = StyleSheet.flatten(screen.getByTestId('answer-layer').props.style).width;
  expect(getAnswerLines()[0]).toHaveStyle({ fontSize: (30 * pageWidth) / LETTER_WIDTH_POINTS });
  expect(screen.getByText('30 pt')).toBeOnTheScreen();
});
