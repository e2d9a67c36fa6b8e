import { getParagraphs } from '../../src/domain/recognition/paragraphs';
import { SPEECH_START_TIMEOUT_MS } from '../../src/stores/speech/createSpeechPlayer';
import { createTestItem } from '../support/createTestItem';
import { createTestServices, type TestServices } from '../support/createTestServices';
import { createTestStores } from '../support/createTestStores';
import { createFakeSpeechSynthesizer } from '../support/fakeSpeechSynthesizer';
import { createFakeLocaleProvider } from '../support/fakeSystemServices';
import { buildPrintedPage } from '../support/printedPage';
import { settlePromises } from '../support/settlePromises';

const ENGLISH_TEXT = 'Write the missing word in each sentence.';
const SPANISH_TEXT = 'Mi abuela vive en una casa muy grande.';
const CONTENT = buildPrintedPage([ENGLISH_TEXT, '', SPANISH_TEXT]);

async function openPage(overrides: Partial<TestServices> = {}, speechLanguage?: string) {
  const services = createTestServices(overrides);
  await createTestItem(services, { contents: [CONTENT, CONTENT], speechLanguage });
  const stores = createTestStores(services);
  await stores.libraryStore.getState().loadLibrary();
  const [item] = stores.libraryStore.getState().items;
  await stores.editorStore.getState().openItem(item.id);
  const { textBlocks } = await stores.contentStore.getState().readContent(item.pages[0].id);
  const { speechStore } = stores;
  return {
    ...stores,
    item,
    synthesizer: services.speechSynthesizer,
    toasts: services.notifier.toasts,
    getSpokenWords: () =>
      textBlocks
        .filter(({ id }) => speechStore.getState().spokenWordIds.includes(id))
        .map(({ text }) => text),
    speakParagraph(index: number) {
      speechStore.getState().speakSelection({ paragraphId: getParagraphs(textBlocks)[index].id });
      return settlePromises();
    },
  };
}

type OpenPage = Awaited<ReturnType<typeof openPage>>;

beforeEach(() => jest.useFakeTimers());

test("speaks with the device's voice at the rate in Settings", async () => {
  const app = await openPage({ localeProvider: createFakeLocaleProvider('en-GB') });
  app.settingsStore.getState().updateSettings({ speechRate: 0.7 });

  await app.speakParagraph(1);

  expect(app.synthesizer.utterances).toMatchObject([
    { text: SPANISH_TEXT, rate: 0.7, voice: { languageTag: 'en-GB' } },
  ]);
});

test("uses the chosen language, except for a paragraph in the device's language", async () => {
  const app = await openPage({}, 'es');

  await app.speakParagraph(0);
  await app.speakParagraph(1);

  expect(app.synthesizer.utterances.map(({ voice }) => voice.languageTag)).toEqual(['en-US', 'es-ES']);
});

test('ends after one paragraph', async () => {
  const app = await openPage();
  await app.speakParagraph(0);

  app.synthesizer.finishUtterance();
  await settlePromises();

  expect(app.synthesizer.spokenTexts).toEqual([ENGLISH_TEXT]);
  expect(app.speechStore.getState().isSpeaking).toBe(false);
});

test('ignores the late events of an utterance that was replaced', async () => {
  const app = await openPage();
  await app.speakParagraph(0);
  await app.speakParagraph(1);

  app.synthesizer.emitBoundary('abuela');
  app.synthesizer.utterances[0].onBoundary(0);
  await jest.runOnlyPendingTimersAsync();

  expect(app.getSpokenWords()).toEqual(['abuela']);
});

test.each<[string, (app: OpenPage) => unknown]>([
  ['leaving the Editor', ({ editorStore }) => editorStore.getState().closeItem()],
  ['turning the page', ({ editorStore, item }) => editorStore.getState().selectPage(item.pages[1].id)],
  ['changing the mode', ({ editorStore }) => editorStore.getState().setMode('draw')],
])('%s stops speech', async (_description, performAction) => {
  const app = await openPage();
  await app.speakParagraph(0);

  await performAction(app);

  expect(app.synthesizer.isSpeaking()).toBe(false);
});

test('speaks nothing when it is stopped while the engine starts', async () => {
  const app = await openPage();
  const voices = await app.synthesizer.listVoices();
  app.synthesizer.listVoices = () => new Promise((resolve) => setTimeout(resolve, 1000, voices));
  await app.speakParagraph(0);

  app.speechStore.getState().stopSpeech();
  await jest.advanceTimersByTimeAsync(1000);

  expect(app.synthesizer.spokenTexts).toEqual([]);
});

test("splits text above the engine's limit and keeps the highlight on the spoken word", async () => {
  const app = await openPage();
  app.synthesizer.maxTextLength = 25;
  await app.speakParagraph(0);

  app.synthesizer.finishUtterance();
  await settlePromises();
  app.synthesizer.emitBoundary('each');

  expect(app.synthesizer.spokenTexts).toEqual(['Write the missing word ', 'in each sentence.']);
  expect(app.getSpokenWords()).toEqual(['each']);
});

test('lets a started utterance play beyond the start timeout', async () => {
  const app = await openPage();
  await app.speakParagraph(0);

  await jest.advanceTimersByTimeAsync(2 * SPEECH_START_TIMEOUT_MS);

  expect(app.speechStore.getState().isSpeaking).toBe(true);
});

test.each<[string, Partial<OpenPage['synthesizer']>]>([
  ['reports an error', { speakUtterance: (utterance) => utterance.onError() }],
  ['never starts the utterance', { speakUtterance() {} }],
  ['has no voices', { listVoices: async () => [] }],
  ['never lists its voices', { listVoices: () => new Promise(() => {}) }],
  ['cannot list its voices', { listVoices: () => Promise.reject(new Error('Unable to get voices')) }],
])('says "Can\'t read aloud" within 5 seconds when the engine %s', async (_description, behavior) => {
  const app = await openPage({ speechSynthesizer: { ...createFakeSpeechSynthesizer(), ...behavior } });

  await app.speakParagraph(0);
  await jest.advanceTimersByTimeAsync(5000);

  expect(app.toasts).toMatchObject([{ title: "Can't read aloud" }]);
  expect(app.speechStore.getState().isSpeaking).toBe(false);
});

test('explains how to install a missing voice', async () => {
  const app = await openPage({ speechSynthesizer: createFakeSpeechSynthesizer(['en-US']) }, 'es');

  await app.speakParagraph(1);

  expect(app.toasts[0].detail).toMatch(/^Install a voice for Spanish.*Settings/);
});

test('uses a voice that was installed while the app is open', async () => {
  const languageTags = ['en-US'];
  const app = await openPage({ speechSynthesizer: createFakeSpeechSynthesizer(languageTags) }, 'es');
  await app.speakParagraph(1);

  languageTags.push('es-MX');
  await app.speakParagraph(1);

  expect(app.synthesizer.utterances).toMatchObject([{ voice: { languageTag: 'es-MX' } }]);
});
