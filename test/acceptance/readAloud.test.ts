import { screen } from '@testing-library/react-native';

import { getRectCenter } from '../../src/domain/geometry/rects';
import { readSampleContent } from '../support/createTestItem';
import { openEditor, pressControl } from '../support/openEditor';
import { tapPage } from '../support/pageGestures';

beforeEach(() => jest.useFakeTimers());

test('tapping a paragraph speaks and highlights only that paragraph, and Stop ends it', async () => {
  const content = readSampleContent('water-cycle');
  const { speechSynthesizer } = (await openEditor({ contents: [content] })).services;
  const expectedText = '1. The blank warms the water.';

  await tapPage(getRectCenter(content.answerFields[2]));

  expect(speechSynthesizer.spokenTexts).toEqual([expectedText]);
  expect(screen.getByRole('button', { busy: true })).toHaveAccessibleName(expectedText);
  expect(screen.getAllByTestId('paragraph-highlight')).toHaveLength(1);

  await pressControl('button', 'Stop');

  expect(speechSynthesizer.isSpeaking()).toBe(false);
  expect(screen.queryByTestId('paragraph-highlight')).toBeNull();
  expect(screen.queryByRole('button', { name: 'Stop' })).toBeNull();
});
