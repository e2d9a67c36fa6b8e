import { MAX_TITLE_LENGTH, normalizeName, parseName } from '../library/names';

/** Returns undefined when nothing but the extension is left, so that the default title is used. */
export function buildTitleFromFileName(fileName: string): string | undefined {
  const baseName = fileName
    // iOS stores an accent in a file name as a separate character.
    .normalize('NFC')
    .replace(/(\.pdf)+\s*$/i, '')
    .replace(/%20|_/g, ' ');
  return normalizeName(baseName) === '' ? undefined : parseName(baseName, MAX_TITLE_LENGTH);
}
