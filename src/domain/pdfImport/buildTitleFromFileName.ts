import { MAX_TITLE_LENGTH } from '../library/names';

/** Returns undefined when the name has no letter or digit, so that the default title is used. */
export function buildTitleFromFileName(fileName: string): string | undefined {
  const title = fileName
    // iOS stores an accent in a file name as a separate character.
    .normalize('NFC')
    .replace(/(\.pdf)+\s*$/i, '')
    .replace(/(%20|[_\s])+/g, ' ')
    .trim()
    .slice(0, MAX_TITLE_LENGTH)
    // The cut can leave a space or half of a surrogate pair.
    .replace(/[\s\uD800-\uDBFF]+$/, '');
  return /[\p{L}\p{N}]/u.test(title) ? title : undefined;
}
