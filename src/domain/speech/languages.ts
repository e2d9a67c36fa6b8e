import type { LibraryItem, Worksheet } from '../library/types';

export interface Language {
  /** ISO 639-1, as in a voice's tag. */
  code: string;
  /** ISO 639-3, as franc reports it. */
  detectorCode: string;
  name: string;
}

/** The languages of franc-min that iOS and Android have voices for. */
export const LANGUAGES: Language[] = [
  { code: 'ar', detectorCode: 'arb', name: 'Arabic' },
  { code: 'cs', detectorCode: 'ces', name: 'Czech' },
  { code: 'de', detectorCode: 'deu', name: 'German' },
  { code: 'en', detectorCode: 'eng', name: 'English' },
  { code: 'es', detectorCode: 'spa', name: 'Spanish' },
  { code: 'fr', detectorCode: 'fra', name: 'French' },
  { code: 'hi', detectorCode: 'hin', name: 'Hindi' },
  { code: 'hr', detectorCode: 'hrv', name: 'Croatian' },
  { code: 'hu', detectorCode: 'hun', name: 'Hungarian' },
  { code: 'id', detectorCode: 'ind', name: 'Indonesian' },
  { code: 'it', detectorCode: 'ita', name: 'Italian' },
  { code: 'ja', detectorCode: 'jpn', name: 'Japanese' },
  { code: 'ko', detectorCode: 'kor', name: 'Korean' },
  { code: 'nl', detectorCode: 'nld', name: 'Dutch' },
  { code: 'pl', detectorCode: 'pol', name: 'Polish' },
  { code: 'pt', detectorCode: 'por', name: 'Portuguese' },
  { code: 'ro', detectorCode: 'ron', name: 'Romanian' },
  { code: 'ru', detectorCode: 'rus', name: 'Russian' },
  { code: 'sv', detectorCode: 'swe', name: 'Swedish' },
  { code: 'tr', detectorCode: 'tur', name: 'Turkish' },
  { code: 'uk', detectorCode: 'ukr', name: 'Ukrainian' },
  { code: 'vi', detectorCode: 'vie', name: 'Vietnamese' },
  { code: 'zh', detectorCode: 'cmn', name: 'Chinese' },
];

export function findLanguage(languageCode: string | undefined): Language | undefined {
  return LANGUAGES.find((language) => language.code === languageCode);
}

/** Returns the page that holds the user's choice of language, which applies to every page of `item`. */
export function findLanguageChoicePage(item: LibraryItem): Worksheet | undefined {
  return item.pages.find(({ speechLanguage }) => speechLanguage !== undefined);
}
