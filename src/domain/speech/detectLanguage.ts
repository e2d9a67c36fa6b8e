import { francAll } from 'franc-min';

import type { TextBlock } from '../content/types';
import { getParagraphs } from '../recognition/paragraphs';
import { findLanguage, type Language, LANGUAGES } from './languages';

/** Trigram statistics are unreliable on less text than about one sentence. */
const MIN_PAGE_TEXT_LENGTH = 60;
/** franc scores the best language 1. A page is in another language when the device's scores below this. */
const MAX_DEVICE_LANGUAGE_SCORE = 0.9;

/** Returns the page's language when it is clearly not `deviceLanguageCode`. */
export function detectForeignLanguage(
  textBlocks: TextBlock[],
  deviceLanguageCode: string,
): Language | undefined {
  const deviceLanguage = findLanguage(deviceLanguageCode);
  if (!deviceLanguage) {
    // A page in a language that franc lacks would be reported as the most similar one that it has.
    return undefined;
  }
  const pageText = getParagraphs(textBlocks)
    .map(({ text }) => text)
    .join(' ');
  // Each word counts once, so that a label repeated on every row does not decide the result.
  const words = new Set(pageText.match(/[\p{L}\p{M}]{2,}/gu));
  const scores = francAll([...words].join(' '), {
    only: LANGUAGES.map(({ detectorCode }) => detectorCode),
    minLength: MIN_PAGE_TEXT_LENGTH,
  });
  const deviceScore = new Map(scores).get(deviceLanguage.detectorCode) ?? 0;
  const [[bestDetectorCode]] = scores;
  return deviceScore < MAX_DEVICE_LANGUAGE_SCORE
    ? LANGUAGES.find(({ detectorCode }) => detectorCode === bestDetectorCode)
    : undefined;
}

/** Returns `pageLanguageCode`, unless it is undefined or `text` is in the device's language. */
export function selectSpeechLanguage(
  text: string,
  deviceLanguageCode: string,
  pageLanguageCode: string | undefined,
): string {
  const deviceLanguage = findLanguage(deviceLanguageCode);
  const pageLanguage = findLanguage(pageLanguageCode);
  if (!deviceLanguage || !pageLanguage) {
    return deviceLanguageCode;
  }
  const [[bestDetectorCode]] = francAll(text, {
    only: [deviceLanguage.detectorCode, pageLanguage.detectorCode],
  });
  return bestDetectorCode === deviceLanguage.detectorCode ? deviceLanguage.code : pageLanguage.code;
}
