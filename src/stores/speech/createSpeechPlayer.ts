import pTimeout from 'p-timeout';

import { selectVoice } from '../../domain/speech/selectVoice';
import { splitSpeechText } from '../../domain/speech/splitSpeechText';
import type { SpeechVoice } from '../../domain/speech/types';
import { ignoreError } from '../../persistence/ignoreError';
import type { SpeechSynthesizer, Utterance } from '../../services/speechSynthesizer';

/** The engines report most failures by never starting. */
export const SPEECH_START_TIMEOUT_MS = 5000;

export interface SpeechRequest {
  text: string;
  languageCode: string;
  regionCode: string | null;
  rate: number;
  onBoundary(characterIndex: number): void;
  /** Not called for a request that was stopped or replaced through the player. */
  onEnd(result: SpeechResult): void;
}

/** "interrupted" means that the system stopped the speech, as for a phone call. */
export type SpeechResult = 'done' | 'interrupted' | 'missingVoice' | 'failed';

interface SpeechPlayer {
  /** Stops the current request and starts `request`. */
  playRequest(request: SpeechRequest): Promise<void>;
  stopPlayback(): void;
}

export function createSpeechPlayer(synthesizer: SpeechSynthesizer): SpeechPlayer {
  let activeRequest: SpeechRequest | null = null;
  let voices: SpeechVoice[] = [];

  /** Lists the voices again when none matches, because the user may have installed one since. */
  async function findVoice({ languageCode, regionCode }: SpeechRequest): Promise<SpeechVoice | undefined> {
    if (!selectVoice(voices, languageCode, regionCode)) {
      voices = await pTimeout(synthesizer.listVoices(), { milliseconds: SPEECH_START_TIMEOUT_MS });
    }
    return selectVoice(voices, languageCode, regionCode);
  }

  function playUtterance(
    utterance: Pick<Utterance, 'text' | 'voice' | 'rate' | 'onBoundary'>,
  ): Promise<SpeechResult> {
    let startTimer: ReturnType<typeof setTimeout>;
    return new Promise<SpeechResult>((resolve) => {
      startTimer = setTimeout(() => resolve('failed'), SPEECH_START_TIMEOUT_MS);
      synthesizer.speakUtterance({
        ...utterance,
        onStart: () => clearTimeout(startTimer),
        onDone: () => resolve('done'),
        onStopped: () => resolve('interrupted'),
        onError: () => resolve('failed'),
      });
    }).finally(() => clearTimeout(startTimer));
  }

  async function speakRequest(request: SpeechRequest): Promise<SpeechResult> {
    await synthesizer.stopSpeech();
    // Android cannot stop an utterance queued while its engine starts; the voice list waits for the engine.
    const voice = await findVoice(request);
    if (!voice) {
      return 'missingVoice';
    }
    let partOffset = 0;
    for (const text of splitSpeechText(request.text, synthesizer.maxTextLength - 1)) {
      if (request !== activeRequest) {
        return 'interrupted';
      }
      const result = await playUtterance({
        text,
        voice,
        rate: request.rate,
        onBoundary(characterIndex) {
          if (request === activeRequest) {
            request.onBoundary(partOffset + characterIndex);
          }
        },
      });
      if (result !== 'done') {
        return result;
      }
      partOffset += text.length;
    }
    return 'done';
  }

  function stopPlayback(): void {
    if (activeRequest) {
      activeRequest = null;
      // An engine that rejects a stop is not speaking.
      synthesizer.stopSpeech().catch(ignoreError);
    }
  }

  async function playRequest(request: SpeechRequest): Promise<void> {
    activeRequest = request;
    const result = await speakRequest(request).catch((): SpeechResult => 'failed');
    if (request !== activeRequest) {
      return;
    }
    if (result === 'failed') {
      // The utterance could still start after its timeout, or its voice may have been removed.
      stopPlayback();
      voices = [];
    }
    activeRequest = null;
    request.onEnd(result);
  }

  return { playRequest, stopPlayback };
}
