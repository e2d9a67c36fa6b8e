/** Android reports some languages by their withdrawn ISO 639 code. */
const CURRENT_LANGUAGE_CODES: Partial<Record<string, string>> = { iw: 'he', in: 'id', ji: 'yi' };

/** Returns `en` for `en-US` and for `en_US`. */
export function getLanguageCode(languageTag: string): string {
  const [languageCode] = languageTag.toLowerCase().split(/[-_]/);
  return CURRENT_LANGUAGE_CODES[languageCode] ?? languageCode;
}
