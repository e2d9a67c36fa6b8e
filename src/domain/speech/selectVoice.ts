import { getLanguageCode } from './getLanguageCode';
import type { SpeechVoice } from './types';

/** Other languages default to the region with the same code, as in es-ES and fr-FR. */
const DEFAULT_REGIONS: Partial<Record<string, string>> = { en: 'US', zh: 'CN' };

/** Returns a voice for `languageCode`, with the accent of `regionCode` when one is installed. */
export function selectVoice(
  voices: SpeechVoice[],
  languageCode: string,
  regionCode: string | null,
): SpeechVoice | undefined {
  const candidates = voices.filter((voice) => getLanguageCode(voice.languageTag) === languageCode);
  const defaultRegion = DEFAULT_REGIONS[languageCode] ?? languageCode.toUpperCase();
  return (
    candidates.find((voice) => voice.languageTag.endsWith(regionCode ?? defaultRegion)) ??
    candidates.find((voice) => voice.languageTag.endsWith(defaultRegion)) ??
    candidates.at(0)
  );
}
