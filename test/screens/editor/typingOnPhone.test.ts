import { act, fireEvent, screen } from '@testing-library/react-native';

import { openEditor, pressControl } from '../../support/openEditor';
import { tapPage, waitForPageTransform } from '../../support/pageGestures';
import { PHONE_WINDOW, TABLET_WINDOW } from '../../support/renderApp';
import { buildTextBox, LETTER_PAGE } from '../../support/textFixtures';
import { getAnswerInput } from '../../support/typedAnswers';

const RAIN_BOX = buildTextBox({ text: 'rain' });
const LANDSCAPE_PHONE_WINDOW = { width: 844, height: 390 };

async function startTyping(windowSize: typeof PHONE_WINDOW) {
  const { services } = await openEditor({ contents: [{ textBoxes: [RAIN_BOX] }] }, windowSize);
  await pressControl('tab', 'Text');
  const initialZoom = await waitForZoom();
  await tapPage([130, 230]);
  await act(async () => services.keyboardObserver.setHeight(200));
  return { initialZoom };
}

async function waitForZoom() {
  return (await waitForPageTransform()).zoom;
}

describe('zoom', () => {
  test('shows the typed answer at 18 points on a phone', async () => {
    await startTyping(PHONE_WINDOW);

    expect((await waitForZoom()) * RAIN_BOX.fontSize * LETTER_PAGE.pixelsPerPoint).toBeCloseTo(18);
  });

  test('is restored by Done', async () => {
    const { initialZoom } = await startTyping(PHONE_WINDOW);

    await pressControl('button', 'Done');

    expect(await waitForZoom()).toBeCloseTo(initialZoom);
  });

  test('is restored by a change of mode', async () => {
    const { initialZoom } = await startTyping(PHONE_WINDOW);

    await pressControl('tab', 'Draw');

    expect(await waitForZoom()).toBeCloseTo(initialZoom);
  });

  test('is unchanged where the answer is already legible', async () => {
    const { initialZoom } = await startTyping(TABLET_WINDOW);

    expect(await waitForZoom()).toBeCloseTo(initialZoom);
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
