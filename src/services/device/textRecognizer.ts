import TextRecognition, {
  type TextBlock,
  type TextElement,
  type TextLine,
  TextRecognitionScript,
} from '@react-native-ml-kit/text-recognition';
import { getLocales } from 'expo-localization';

import { getBoundingRect } from '../../domain/geometry/rects';
import type { RecognizedBlock, RecognizedLine, RecognizedWord } from '../../domain/recognition/types';
import type { TextRecognizer } from '../textRecognizer';

/** Each of these models also recognises Latin text. */
const SCRIPTS_BY_LANGUAGE: Partial<Record<string, TextRecognitionScript>> = {
  zh: TextRecognitionScript.CHINESE,
  yue: TextRecognitionScript.CHINESE,
  ja: TextRecognitionScript.JAPANESE,
  ko: TextRecognitionScript.KOREAN,
  hi: TextRecognitionScript.DEVANAGARI,
  mr: TextRecognitionScript.DEVANAGARI,
  ne: TextRecognitionScript.DEVANAGARI,
  sa: TextRecognitionScript.DEVANAGARI,
};

/** Returns no word for an element without a position: Android can omit `frame` and `cornerPoints`. */
function convertElement({ text, frame, cornerPoints }: TextElement): RecognizedWord[] {
  if (frame) {
    return [{ text, x: frame.left, y: frame.top, w: frame.width, h: frame.height }];
  }
  if (cornerPoints?.length) {
    return [{ text, ...getBoundingRect(cornerPoints.map(({ x, y }) => ({ x, y, w: 0, h: 0 }))) }];
  }
  return [];
}

/** A line without positioned elements becomes one word, so that its text can still be spoken. */
function convertLine(line: TextLine): RecognizedLine[] {
  const elementWords = line.elements.flatMap(convertElement);
  const words = elementWords.length > 0 ? elementWords : convertElement(line);
  return words.length > 0 ? [{ text: line.text, ...getBoundingRect(words), words }] : [];
}

function convertBlock(block: TextBlock): RecognizedBlock[] {
  const lines = block.lines.flatMap(convertLine);
  return lines.length > 0 ? [{ text: block.text, ...getBoundingRect(lines), lines }] : [];
}

export function createDeviceTextRecognizer(): TextRecognizer {
  return {
    async recognizeText(imageUri) {
      // The native module downloads an http(s) URL.
      if (!imageUri.startsWith('file://')) {
        throw new Error(`imageUri must start with file://, received ${imageUri}`);
      }
      const [{ languageCode }] = getLocales();
      const script = SCRIPTS_BY_LANGUAGE[languageCode ?? ''] ?? TextRecognitionScript.LATIN;
      const { blocks } = await TextRecognition.recognize(imageUri, script);
      return blocks.flatMap(convertBlock);
    },
  };
}
