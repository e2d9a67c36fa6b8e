import { franc, francAll } from 'franc-min';

import type { TextBlock } from '../content/types';
import { getLines } from '../recognition/paragraphs';
import { findLanguage, type Language, LANGUAGES } from './languages';

/** In characters. Trigram statistics are unreliable for a shorter phrase, or a page with less text. */
const MIN_PHRASE_LENGTH = 15;
const MIN_PAGE_TEXT_LENGTH = 60;
/** The longest lines are enough to identify a language, and bound the time that it takes. */
const MAX_SAMPLE_LINE_COUNT = 12;
/** A page is clearly in another language when the device's scores below this fraction of the best. */
const MAX_DEVICE_SCORE_RATIO = 0.9;

const DETECTOR_CODES = LANGUAGES.map(({ detectorCode }) => detectorCode);

/** Removes numbers, blanks, punctuation and single letters. */
function extractWords(text: string): string {
  return text.match(/[\p{L}\p{M}]{2,}/gu)?.join(' ') ?? '';
}

/** Scores each line separately, because franc's scores converge as its input grows. */
function sumLanguageScores(lineTexts: string[]): Map<string, number> {
  const totals = new Map<string, number>();
  for (const text of lineTexts) {
    for (const [detectorCode, score] of francAll(text, { only: DETECTOR_CODES })) {
      totals.set(detectorCode, (totals.get(detectorCode) ?? 0) + score * text.length);
    }
  }
  return totals;
}

/** Returns the page's language when it is clearly not `deviceLanguageCode`. */
export function detectForeignLanguage(
  textBlocks: TextBlock[],
  deviceLanguageCode: string,
): Language | undefined {
  const deviceLanguage = findLanguage(deviceLanguageCode);
  const lineTexts = [...new Set(getLines(textBlocks).map(({ text }) => extractWords(text)))]
    .filter((text) => text.length >= MIN_PHRASE_LENGTH)
    .sort((first, second) => second.length - first.length)
    .slice(0, MAX_SAMPLE_LINE_COUNT);
  // franc would report a page in a device language that it lacks as the most similar one that it has.
  if (!deviceLanguage || lineTexts.join('').length < MIN_PAGE_TEXT_LENGTH) {
    return undefined;
  }
  const scores = sumLanguageScores(lineTexts);
  const bestScore = Math.max(...scores.values());
  const isForeign = (scores.get(deviceLanguage.detectorCode) ?? 0) < MAX_DEVICE_SCORE_RATIO * bestScore;
  return isForeign ? LANGUAGES.find(({ detectorCode }) => scores.get(detectorCode) === bestScore) : undefined;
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
  const detectorCode = franc(extractWords(text), {
    only: [deviceLanguage.detectorCode, pageLanguage.detectorCode],
    minLength: MIN_PHRASE_LENGTH,
  });
  return detectorCode === deviceLanguage.detectorCode ? deviceLanguage.code : pageLanguage.code;
}
