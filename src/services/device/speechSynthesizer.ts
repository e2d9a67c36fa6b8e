import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import { getLanguageCode } from '../../domain/speech/getLanguageCode';
import type { SpeechVoice } from '../../domain/speech/types';
import type { SpeechSynthesizer } from '../speechSynthesizer';

/** Android voices with this suffix send the text to a server. */
const NETWORK_VOICE_SUFFIX = '-network';

function getVoiceOptions(voice: SpeechVoice): Speech.SpeechOptions {
  if (Platform.OS === 'android') {
    // Android parses all of `language` as a language code, and its default voice can be a network voice.
    return { language: getLanguageCode(voice.languageTag), voice: voice.id };
  }
  // Without an identifier, iOS uses the system's default voice for the tag.
  // The synthesiser's own audio session is not muted by the silent switch.
  return { language: voice.languageTag, useApplicationAudioSession: false };
}

export function createDeviceSpeechSynthesizer(): SpeechSynthesizer {
  return {
    maxTextLength: Speech.maxSpeechInputLength,

    async listVoices() {
      const voices = await Speech.getAvailableVoicesAsync();
      // Android lists its voices in no fixed order; sorting keeps the selected voice the same.
      return voices
        .filter((voice) => !voice.identifier.endsWith(NETWORK_VOICE_SUFFIX))
        .map((voice) => ({ id: voice.identifier, languageTag: voice.language }))
        .sort((first, second) => (first.id < second.id ? -1 : 1));
    },

    speakUtterance({ text, voice, onBoundary, ...options }) {
      Speech.speak(text, {
        ...options,
        ...getVoiceOptions(voice),
        onBoundary: ({ charIndex }: { charIndex: number }) => onBoundary(charIndex),
      });
    },

    stopSpeech: () => Speech.stop(),
  };
}
