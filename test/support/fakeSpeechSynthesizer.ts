import type { SpeechSynthesizer, Utterance } from '../../src/services/speechSynthesizer';

export interface FakeSpeechSynthesizer extends SpeechSynthesizer {
  /** Every utterance received, oldest first. */
  utterances: Utterance[];
  /** The text of each of `utterances`. */
  spokenTexts: string[];
  isSpeaking(): boolean;
  /** Sends the boundary event for the first occurrence of `word` in the playing utterance. */
  emitBoundary(word: string): void;
  /** Fires `onDone` for the playing utterance and starts the next queued one. */
  finishUtterance(): void;
}

/** Like the native engines, it queues utterances and reports a stop after `stopSpeech` has resolved. */
export function createFakeSpeechSynthesizer(
  languageTags = ['en-US', 'en-GB', 'es-ES'],
): FakeSpeechSynthesizer {
  const utterances: Utterance[] = [];
  const spokenTexts: string[] = [];
  const queue: Utterance[] = [];
  return {
    utterances,
    spokenTexts,
    maxTextLength: 4000,
    listVoices: async () => languageTags.map((languageTag) => ({ id: `${languageTag}-local`, languageTag })),
    speakUtterance(utterance) {
      utterances.push(utterance);
      spokenTexts.push(utterance.text);
      queue.push(utterance);
      if (queue.length === 1) {
        utterance.onStart();
      }
    },
    async stopSpeech() {
      for (const utterance of queue.splice(0)) {
        setTimeout(utterance.onStopped, 0);
      }
    },
    isSpeaking: () => queue.length > 0,
    emitBoundary: (word) => queue[0].onBoundary(queue[0].text.indexOf(word)),
    finishUtterance() {
      queue.shift()?.onDone();
      queue[0]?.onStart();
    },
  };
}
