import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { createInMemoryStorage } from '../support/inMemoryStorage';
import { getDisplayedStrokes } from '../support/displayedStrokes';
import { launchIntoEditor, openEditor, pressControl } from '../support/openEditor';
import { dragOnPage, tapPage } from '../support/pageGestures';
import { buildEllipsePoints } from '../support/strokeFixtures';
import { createTestServices } from '../support/createTestServices';

const CIRCLE_POINTS = buildEllipsePoints([700, 500], 150);

function getAnswerStyle(text: string) {
  const options = { includeHiddenElements: true };
  return within(screen.getByTestId('answer-layer', options)).getByText(text, options).props.style;
}

beforeEach(() => jest.useFakeTimers());

test('erasing across a circle removes it, and Undo brings it back', async () => {
  await openEditor();
  await pressControl('tab', 'Draw');
  await pressControl('radio', 'Red');
  fireEvent(screen.getByLabelText('Thickness'), 'valueChange', 8);
  await dragOnPage(CIRCLE_POINTS);
  const strokesBeforeErasing = getDisplayedStrokes();
  expect(strokesBeforeErasing).toMatchObject([{ stroke: '#E53935', strokeWidth: 8 * 2.5 }]);

  await pressControl('radio', 'Eraser');
  await dragOnPage([
    [400, 500],
    [1000, 500],
  ]);
  expect(getDisplayedStrokes()).toEqual([]);

  await pressControl('button', 'Undo');
  expect(getDisplayedStrokes()).toEqual(strokesBeforeErasing);
});

test('a text box and a stroke keep their positions after a force-quit', async () => {
  const { services } = await openEditor();
  await pressControl('tab', 'Text');
  await tapPage([300, 900]);
  fireEvent.changeText(screen.getByLabelText('Answer'), 'evaporation');
  await pressControl('tab', 'Draw');
  await dragOnPage(CIRCLE_POINTS);
  const expectedStrokes = getDisplayedStrokes();
  const expectedAnswerStyle = getAnswerStyle('evaporation');
  await act(() => jest.advanceTimersByTimeAsync(1000));

  // A force-quit does not close the Editor, so the relaunch gets only what has been written so far.
  const keyValueStorage = createInMemoryStorage();
  services.keyValueStorage.values.forEach((value, key) => keyValueStorage.values.set(key, value));
  await launchIntoEditor(createTestServices({ keyValueStorage, fileStorage: services.fileStorage }));

  expect(expectedStrokes).toHaveLength(1);
  expect(getDisplayedStrokes()).toEqual(expectedStrokes);
  expect(getAnswerStyle('evaporation')).toEqual(expectedAnswerStyle);
});
