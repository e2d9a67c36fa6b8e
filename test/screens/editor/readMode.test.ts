import { act, fireEvent, screen } from '@testing-library/react-native';

import { getRectCenter } from '../../../src/domain/geometry/rects';
import * as paletteContext from '../../../src/theme/paletteContext';
import { createTestItem, readSampleContent } from '../../support/createTestItem';
import { createTestServices } from '../../support/createTestServices';
import { createFakeTextRecognizer } from '../../support/fakeTextRecognizer';
import { launchIntoEditor, openEditor, pressControl } from '../../support/openEditor';
import { longPressPage, tapPage } from '../../support/pageGestures';
import { buildPrintedPage, recognizeRows } from '../../support/printedPage';

const FIRST_TEXT = 'The sun warms the sea.';
const SECOND_TEXT = 'Clouds bring rain.';
const PAGE_ROWS = [FIRST_TEXT, '', '', SECOND_TEXT];
const CONTENT = buildPrintedPage(PAGE_ROWS);

function getWordCenter(wordText: string) {
  return getRectCenter(CONTENT.textBlocks.find(({ text }) => text === wordText)!);
}

function getParagraphLabels() {
  return screen.queryAllByTestId('paragraph').map((paragraph) => paragraph.props['aria-label']);
}

async function openReadMode(content = CONTENT) {
  const { services } = await openEditor({ contents: [content] });
  return { services, synthesizer: services.speechSynthesizer };
}

async function openUnrecognizedPage(result: Parameters<typeof createFakeTextRecognizer>[0]) {
  const services = createTestServices({ textRecognizer: createFakeTextRecognizer(result) });
  await createTestItem(services, { ocrStatus: 'pending' });
  await launchIntoEditor(services);
  return services.textRecognizer;
}

beforeEach(() => jest.useFakeTimers());

describe('recognition', () => {
  test('shows progress until the paragraphs are outlined', async () => {
    const recognizer = await openUnrecognizedPage('pending');
    expect(screen.getByText('Finding the text…')).toBeOnTheScreen();

    await act(async () => recognizer.finishJob(recognizeRows(PAGE_ROWS)));

    expect(screen.queryByText('Finding the text…')).toBeNull();
    expect(screen.getAllByTestId('paragraph-outline')).toHaveLength(2);
  });

  test('says "No text found" for an empty result', async () => {
    await openUnrecognizedPage([]);

    expect(screen.getByText('No text found')).toBeOnTheScreen();
  });

  test('"Retry recognition" recognises a page that failed', async () => {
    const recognizer = await openUnrecognizedPage(new Error('Text recognition failed'));
    recognizer.result = recognizeRows(PAGE_ROWS);

    await pressControl('button', 'Retry recognition');

    expect(getParagraphLabels()).toEqual([FIRST_TEXT, SECOND_TEXT]);
  });
});

describe('the page', () => {
  test('a tap on a word speaks and highlights that word only', async () => {
    const { synthesizer } = await openReadMode();

    await tapPage(getWordCenter('warms'));

    expect(synthesizer.spokenTexts).toEqual(['warms']);
    expect(screen.getAllByTestId('word-highlight')).toHaveLength(1);
    expect(screen.queryByTestId('paragraph-highlight')).toBeNull();
  });

  test('a long press on a word speaks its paragraph', async () => {
    const { synthesizer } = await openReadMode();

    await longPressPage(getWordCenter('bring'));

    expect(synthesizer.spokenTexts).toEqual([SECOND_TEXT]);
  });

  test('a spoken word renders only the highlight', async () => {
    const { synthesizer } = await openReadMode();
    await pressControl('button', 'Play');
    // Every outline, bar, button and text reads the palette when it renders.
    const paletteSpy = jest.spyOn(paletteContext, 'usePalette');

    act(() => synthesizer.emitBoundary('warms'));

    expect(screen.getByTestId('word-highlight')).toBeOnTheScreen();
    expect(paletteSpy).toHaveBeenCalledTimes(1);
    paletteSpy.mockRestore();
  });

  test('a speech error clears the highlight and says "Can\'t read aloud"', async () => {
    const { synthesizer } = await openReadMode();
    await pressControl('button', 'Play');

    await act(async () => synthesizer.utterances[0].onError());

    expect(screen.getByText("Can't read aloud")).toBeOnTheScreen();
    expect(screen.queryByTestId('paragraph-highlight')).toBeNull();
  });

  test('a screen reader gets the paragraphs in reading order', async () => {
    await openReadMode(buildPrintedPage(['1. red      3. blue', '2. green    4. pink']));

    expect(getParagraphLabels()).toEqual(['1. red', '2. green', '3. blue', '4. pink']);
  });

  test('a screen reader can play a paragraph', async () => {
    const { synthesizer } = await openReadMode();
    const paragraph = screen.getByRole('button', { name: SECOND_TEXT });

    await act(async () =>
      fireEvent(paragraph, 'accessibilityAction', { nativeEvent: { actionName: 'activate' } }),
    );

    expect(synthesizer.spokenTexts).toEqual([SECOND_TEXT]);
  });
});

describe('the playback bar', () => {
  test('Next and Previous each speak one neighbouring paragraph', async () => {
    const { synthesizer } = await openReadMode();

    await pressControl('button', 'Next paragraph');
    await pressControl('button', 'Previous paragraph');

    expect(synthesizer.spokenTexts).toEqual([SECOND_TEXT, FIRST_TEXT]);
  });

  test('Next is disabled at the last paragraph', async () => {
    await openReadMode();

    await pressControl('button', 'Next paragraph');

    expect(screen.getByRole('button', { name: 'Next paragraph' })).toBeDisabled();
  });

  test('Replay repeats what was spoken last', async () => {
    const { synthesizer } = await openReadMode();
    await tapPage(getWordCenter('Clouds'));
    await act(async () => synthesizer.finishUtterance());

    await pressControl('button', 'Replay');

    expect(synthesizer.spokenTexts).toEqual(['Clouds', 'Clouds']);
  });

  test('a new speed restarts the paragraph at that speed', async () => {
    const { synthesizer } = await openReadMode();
    await pressControl('button', 'Play');

    await pressControl('button', 'Speed 1.0×');
    await pressControl('button', 'Slower');

    expect(synthesizer.utterances.at(-1)).toMatchObject({ text: FIRST_TEXT, rate: 0.9 });
    expect(screen.getByRole('button', { name: 'Speed 0.9×' })).toBeOnTheScreen();
  });
});

describe('a page in another language', () => {
  const spanishContent = readSampleContent('spanish-nouns');

  test.each([
    ['Read in Spanish', 'es-ES'],
    ['No thanks', 'en-US'],
  ])('"%s" is remembered after a relaunch, and the offer does not return', async (choice, expectedTag) => {
    const { services, synthesizer } = await openReadMode(spanishContent);
    await pressControl('button', choice);

    await launchIntoEditor(services);
    await pressControl('button', 'Next paragraph');

    expect(screen.queryByText('This page looks like Spanish')).toBeNull();
    expect(synthesizer.utterances).toMatchObject([{ voice: { languageTag: expectedTag } }]);
  });

  test('a declined offer can be accepted later beside the speed', async () => {
    const { synthesizer } = await openReadMode(spanishContent);
    await pressControl('button', 'No thanks');
    await pressControl('button', /^Speed/);

    await act(async () => fireEvent(screen.getByLabelText('Read in Spanish'), 'valueChange', true));
    await pressControl('button', 'Next paragraph');

    expect(synthesizer.utterances).toMatchObject([{ voice: { languageTag: 'es-ES' } }]);
  });
});

describe('the large-text view', () => {
  async function submitCorrection(wordText: string, correctedText: string) {
    await pressControl('button', 'Large text');
    await pressControl('button', 'Fix a word');
    await pressControl('button', wordText);
    fireEvent.changeText(screen.getByLabelText('Word'), correctedText);
    await pressControl('button', 'Save');
  }

  test('shows the current paragraph and highlights the spoken word', async () => {
    const { synthesizer } = await openReadMode();
    await pressControl('button', 'Next paragraph');
    await pressControl('button', 'Large text');

    act(() => synthesizer.emitBoundary('bring'));

    expect(screen.getByText('Paragraph 2 of 2')).toBeOnTheScreen();
    expect(screen.getByTestId('large-word-highlight')).toHaveTextContent('bring');
  });

  test('a corrected word is spoken from then on', async () => {
    const { synthesizer } = await openReadMode();

    await submitCorrection('warms', 'heats');
    await pressControl('button', 'Done');
    await pressControl('button', 'Play');

    expect(synthesizer.spokenTexts).toEqual(['The sun heats the sea.']);
  });

  test('an empty correction is refused with a message', async () => {
    await openReadMode();

    await submitCorrection('warms', '  ');

    expect(screen.getByText('Type the word as it is printed.')).toBeOnTheScreen();
  });
});
