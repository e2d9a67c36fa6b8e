import { getLocales } from 'expo-localization';
import { NativeModules, Platform } from 'react-native';

import { createDeviceTextRecognizer } from '../../../src/services/device/textRecognizer';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
// The package reads its native module on import, so the module is registered first.
jest.mock('@react-native-ml-kit/text-recognition', () => {
  jest.requireActual('react-native').NativeModules.TextRecognition = { recognize: jest.fn() };
  return jest.requireActual('@react-native-ml-kit/text-recognition');
});

const IMAGE_URI = 'file:///documents/pages/page.jpg';
const recognizeNatively = jest.mocked(NativeModules.TextRecognition.recognize);

function setDeviceLanguage(languageCode: string | null) {
  (getLocales as jest.Mock).mockReturnValue([{ languageCode }]);
}

async function recognizeLine(line: object) {
  recognizeNatively.mockResolvedValue({
    text: 'Hi',
    blocks: [{ text: 'Hi', lines: [{ text: 'Hi', ...line }] }],
  });
  return createDeviceTextRecognizer().recognizeText(IMAGE_URI);
}

beforeEach(() => {
  recognizeNatively.mockReset();
  setDeviceLanguage('en');
});

test.each([
  [
    'the fractional frame of iOS',
    { frame: { left: 1.5, top: 2.25, width: 30.5, height: 9.75 }, cornerPoints: [] },
    { x: 1.5, y: 2.25, w: 30.5, h: 9.75 },
  ],
  [
    'the integer frame of Android',
    { frame: { left: 1, top: 2, width: 30, height: 10 } },
    { x: 1, y: 2, w: 30, h: 10 },
  ],
  [
    'the corner points when Android omits the frame',
    {
      cornerPoints: [
        { x: 1, y: 2 },
        { x: 31, y: 3 },
        { x: 30, y: 12 },
        { x: 1, y: 11 },
      ],
    },
    { x: 1, y: 2, w: 30, h: 10 },
  ],
])('positions a word by %s', async (_description, position, expectedRect) => {
  const blocks = await recognizeLine({ elements: [{ text: 'Hi', ...position }] });

  const word = { text: 'Hi', ...expectedRect };
  expect(blocks).toEqual([{ ...word, lines: [{ ...word, words: [word] }] }]);
});

test('makes one word of a line that has no elements', async () => {
  const [block] = await recognizeLine({ frame: { left: 1, top: 2, width: 30, height: 10 }, elements: [] });

  expect(block.lines[0].words).toEqual([{ text: 'Hi', x: 1, y: 2, w: 30, h: 10 }]);
});

test('drops text that has no position at all', async () => {
  expect(await recognizeLine({ elements: [{ text: 'Hi' }] })).toEqual([]);
});

test.each([
  ['en', 'Latin'],
  ['zh', 'Chinese'],
  ['hi', 'Devanagari'],
  ['ja', 'Japanese'],
  ['ko', 'Korean'],
  [null, 'Latin'],
])('selects for the language %s the script %s', async (languageCode, expectedScript) => {
  setDeviceLanguage(languageCode);

  await recognizeLine({ elements: [] });

  expect(recognizeNatively).toHaveBeenCalledWith(IMAGE_URI, expectedScript);
});

test("rejects with the platform's error", async () => {
  const code = Platform.select({ ios: 'Text Recognition', android: 'Text recognition failed' });
  recognizeNatively.mockRejectedValue(Object.assign(new Error('Text recognition failed'), { code }));

  await expect(createDeviceTextRecognizer().recognizeText(IMAGE_URI)).rejects.toMatchObject({ code });
});

test('rejects when the package throws synchronously, as it does without its native module', async () => {
  recognizeNatively.mockImplementation(() => {
    throw new Error("The package doesn't seem to be linked");
  });

  await expect(createDeviceTextRecognizer().recognizeText(IMAGE_URI)).rejects.toThrow('linked');
});

test('never passes a remote URL to the native module', async () => {
  await expect(
    createDeviceTextRecognizer().recognizeText('https://example.invalid/page.jpg'),
  ).rejects.toThrow('file://');

  expect(recognizeNatively).not.toHaveBeenCalled();
});
