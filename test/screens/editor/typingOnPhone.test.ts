import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { openEditor, pressControl } from '../../support/openEditor';
import { readDisplayedTransform, tapPage, waitForPageTransform } from '../../support/pageGestures';
import { PHONE_WINDOW, TABLET_WINDOW } from '../../support/renderApp';
import { buildField, buildTextBox, LETTER_PAGE } from '../../support/textFixtures';
import { getAnswerInput } from '../../support/typedAnswers';

const RAIN_BOX = buildTextBox({ text: 'rain' });
const MAGNIFIED_ZOOM = 18 / (RAIN_BOX.fontSize * LETTER_PAGE.pixelsPerPoint);
const CHECKBOX = buildField('checkbox', 100, 600, 30, 30);
const LANDSCAPE_PHONE_WINDOW = { width: 844, height: 390 };

async function startTyping(windowSize: typeof PHONE_WINDOW) {
  const { services } = await openEditor(
    { contents: [{ textBoxes: [RAIN_BOX], answerFields: [CHECKBOX] }] },
    windowSize,
  );
  await pressControl('tab', 'Text');
  const { zoom: initialZoom } = await waitForPageTransform();
  await tapPage([130, 230]);
  await act(async () => services.keyboardObserver.setHeight(200));
  return { initialZoom };
}

function expectZoom(expectedZoom: number) {
  return waitFor(() => expect(readDisplayedTransform().zoom).toBeCloseTo(expectedZoom));
}

describe('zoom', () => {
  test('shows the typed answer at 18 points on a phone', async () => {
    await startTyping(PHONE_WINDOW);

    await expectZoom(MAGNIFIED_ZOOM);
  });

  test('is restored by Done', async () => {
    const { initialZoom } = await startTyping(PHONE_WINDOW);
    await expectZoom(MAGNIFIED_ZOOM);

    await pressControl('button', 'Done');

    await expectZoom(initialZoom);
  });

  test('is restored by a change of mode', async () => {
    const { initialZoom } = await startTyping(PHONE_WINDOW);
    await expectZoom(MAGNIFIED_ZOOM);

    await pressControl('tab', 'Draw');

    await expectZoom(initialZoom);
  });

  test('is restored when Next reaches a checkbox question', async () => {
    const { initialZoom } = await startTyping(PHONE_WINDOW);
    await expectZoom(MAGNIFIED_ZOOM);

    await pressControl('button', 'Next');

    await expectZoom(initialZoom);
  });

  test('is unchanged where the answer is already legible', async () => {
    const { initialZoom } = await startTyping(TABLET_WINDOW);

    await expectZoom(initialZoom);
  });
});

describe('in landscape', () => {
  test('the keyboard hides the header', async () => {
    await startTyping(LANDSCAPE_PHONE_WINDOW);

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  test('Done is available to close the keyboard', async () => {
    await startTyping(LANDSCAPE_PHONE_WINDOW);

    expect(screen.getByRole('button', { name: 'Done' })).toBeOnTheScreen();
  });

  test('the Options panel closes when typing resumes', async () => {
    await startTyping(LANDSCAPE_PHONE_WINDOW);
    await pressControl('switch', 'Options');
    expect(screen.getByRole('switch', { name: 'Options' })).toBeChecked();

    fireEvent(getAnswerInput(), 'focus');

    expect(screen.getByRole('switch', { name: 'Options' })).not.toBeChecked();
  });
});
