import type { SpeechSynthesizer, Utterance } from '../../src/services/speechSynthesizer';

declare global {
  /** The text of every utterance given to the timed fake, for browser tests. */
  var spokenTexts: string[];
}

const FAKE_LANGUAGE_TAGS = ['en-US', 'en-GB', 'es-ES', 'fr-FR'];
const FAKE_WORD_DURATION_MS = 350;
/** Chromium loads its voices after the first request, and fires no event when it has none. */
const VOICES_CHANGED_TIMEOUT_MS = 1000;
const MAX_TEXT_LENGTH = 4000;

function createTimedSynthesizer(): SpeechSynthesizer {
  let playback: { utterance: Utterance; timer: ReturnType<typeof setTimeout> } | undefined;
  globalThis.spokenTexts = [];

  function playWords(utterance: Utterance, wordIndexes: number[]): void {
    if (wordIndexes.length === 0) {
      playback = undefined;
      utterance.onDone();
      return;
    }
    const duration = FAKE_WORD_DURATION_MS / utterance.rate;
    playback = { utterance, timer: setTimeout(() => playWords(utterance, wordIndexes.slice(1)), duration) };
    utterance.onBoundary(wordIndexes[0]);
  }

  return {
    maxTextLength: MAX_TEXT_LENGTH,
    listVoices: async () => FAKE_LANGUAGE_TAGS.map((languageTag) => ({ id: languageTag, languageTag })),
    speakUtterance(utterance) {
      const wordIndexes = [...utterance.text.matchAll(/\S+/g)].map((match) => match.index);
      globalThis.spokenTexts.push(utterance.text);
      utterance.onStart();
      playWords(utterance, wordIndexes);
    },
    async stopSpeech() {
      clearTimeout(playback?.timer);
      playback?.utterance.onStopped();
      playback = undefined;
    },
  };
}

async function listLocalVoices(): Promise<SpeechSynthesisVoice[]> {
  if (speechSynthesis.getVoices().length === 0) {
    await new Promise((resolve) => {
      speechSynthesis.addEventListener('voiceschanged', resolve, { once: true });
      setTimeout(resolve, VOICES_CHANGED_TIMEOUT_MS);
    });
  }
  return speechSynthesis.getVoices().filter((voice) => voice.localService);
}

function createBrowserSynthesizer(): SpeechSynthesizer {
  return {
    maxTextLength: MAX_TEXT_LENGTH,
    async listVoices() {
      const voices = await listLocalVoices();
      return voices.map((voice) => ({ id: voice.voiceURI, languageTag: voice.lang }));
    },
    speakUtterance({ text, voice, rate, onStart, onBoundary, onDone, onStopped, onError }) {
      const utterance = new SpeechSynthesisUtterance(text);
      utterance.voice = speechSynthesis.getVoices().find(({ voiceURI }) => voiceURI === voice.id) ?? null;
      utterance.rate = rate;
      utterance.onstart = onStart;
      utterance.onboundary = ({ charIndex }) => onBoundary(charIndex);
      utterance.onend = onDone;
      utterance.onerror = ({ error }) =>
        ['interrupted', 'canceled'].includes(error) ? onStopped() : onError();
      speechSynthesis.speak(utterance);
    },
    stopSpeech: async () => speechSynthesis.cancel(),
  };
}

/** `speechSynthesizer=fake|paused|error` replaces the browser's voices. `paused` stays on the middle word. */
export function createPreviewSpeechSynthesizer(parameters: URLSearchParams): SpeechSynthesizer {
  switch (parameters.get('speechSynthesizer')) {
    case 'fake':
      return createTimedSynthesizer();
    case 'paused':
      return {
        ...createTimedSynthesizer(),
        speakUtterance({ text, onStart, onBoundary }) {
          onStart();
          onBoundary(Math.floor(text.length / 2));
        },
      };
    case 'error':
      return { ...createTimedSynthesizer(), speakUtterance: (utterance) => utterance.onError() };
    default:
      return createBrowserSynthesizer();
  }
}
