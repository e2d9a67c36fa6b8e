import type { SpeechVoice } from '../domain/speech/types';

/** A failure can fire no callback at all, and a callback can arrive after the next utterance has started. */
export interface Utterance {
  text: string;
  voice: SpeechVoice;
  /** 1 is the voice's normal speed. */
  rate: number;
  onStart(): void;
  /** Reports the index in `text` of the word about to be spoken. Some engines never call it. */
  onBoundary(characterIndex: number): void;
  onDone(): void;
  onStopped(): void;
  onError(): void;
}

export interface SpeechSynthesizer {
  /** The longest `Utterance.text` that the engine accepts. */
  maxTextLength: number;
  /** Returns the voices that run on the device. Resolves once the engine has started. */
  listVoices(): Promise<SpeechVoice[]>;
  /** Queues `utterance` behind the one that is playing. */
  speakUtterance(utterance: Utterance): void;
  stopSpeech(): Promise<void>;
}
