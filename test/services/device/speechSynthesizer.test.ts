import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import { createDeviceSpeechSynthesizer } from '../../../src/services/device/speechSynthesizer';

jest.mock('expo-speech', () => ({
  speak: jest.fn(),
  stop: jest.fn(),
  getAvailableVoicesAsync: jest.fn(),
  maxSpeechInputLength: 4000,
}));

const VOICE_ID = Platform.OS === 'ios' ? 'com.apple.voice.compact.en-GB.Daniel' : 'en-gb-x-gba-local';

function listVoices(...identifiers: string[]) {
  const quality = 'Default' as Speech.VoiceQuality;
  jest
    .mocked(Speech.getAvailableVoicesAsync)
    .mockResolvedValue(
      identifiers.map((identifier) => ({ identifier, name: identifier, quality, language: 'en-GB' })),
    );
  return createDeviceSpeechSynthesizer().listVoices();
}

function speakUtterance() {
  const callbacks = {
    onStart: jest.fn(),
    onBoundary: jest.fn(),
    onDone: jest.fn(),
    onStopped: jest.fn(),
    onError: jest.fn(),
  };
  createDeviceSpeechSynthesizer().speakUtterance({
    text: 'Hello there',
    voice: { id: VOICE_ID, languageTag: 'en-GB' },
    rate: 0.8,
    ...callbacks,
  });
  const [text, options] = (Speech.speak as jest.Mock).mock.lastCall;
  return { callbacks, text, options };
}

test("lists the platform's voices", async () => {
  expect(await listVoices(VOICE_ID)).toEqual([{ id: VOICE_ID, languageTag: 'en-GB' }]);
});

test('never lists a network voice', async () => {
  expect(await listVoices('en-gb-x-gba-network')).toEqual([]);
});

test('lists the voices in the same order however the engine orders them', async () => {
  expect(await listVoices('en-gb-x-gbb-local', 'en-GB-language')).toEqual(
    await listVoices('en-GB-language', 'en-gb-x-gbb-local'),
  );
});

test('rejects when the engine cannot list its voices', async () => {
  const error = Object.assign(new Error('Unable to get voices.'), {
    code: 'ERR_SPEECH_UNABLE_TO_GET_VOICES',
  });
  jest.mocked(Speech.getAvailableVoicesAsync).mockRejectedValue(error);

  await expect(createDeviceSpeechSynthesizer().listVoices()).rejects.toBe(error);
});

test('passes the voice in the form that the platform parses', () => {
  const { text, options } = speakUtterance();
  const { language, voice, rate, useApplicationAudioSession } = options;

  expect({ text, rate, language, voice, useApplicationAudioSession }).toEqual({
    text: 'Hello there',
    rate: 0.8,
    ...Platform.select<object>({
      ios: { language: 'en-GB', useApplicationAudioSession: false },
      android: { language: 'en', voice: VOICE_ID },
    }),
  });
});

test('reports the character index of a word boundary', () => {
  const { callbacks, options } = speakUtterance();

  options.onBoundary({ charIndex: 6, charLength: 5 });

  expect(callbacks.onBoundary).toHaveBeenCalledWith(6);
});

test.each(['onStart', 'onDone', 'onStopped', 'onError'] as const)('forwards %s', (callbackName) => {
  const { callbacks, options } = speakUtterance();

  options[callbackName]();

  expect(callbacks[callbackName]).toHaveBeenCalledTimes(1);
});

test('stops the engine', async () => {
  await createDeviceSpeechSynthesizer().stopSpeech();

  expect(Speech.stop).toHaveBeenCalledTimes(1);
});
