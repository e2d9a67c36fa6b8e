import { truncateName } from '../library/names';

/** File systems allow 255 bytes, and one UTF-16 code unit takes at most 3 bytes of UTF-8. */
const MAX_BASE_NAME_LENGTH = 80;
const FALLBACK_BASE_NAME = 'Worksheet';

/** Returns a name that is valid on iOS, Android, macOS and Windows, and inside a `java.net.URI`. */
export function buildPdfFileName(title: string): string {
  const validName = title
    .replace(/:\s/g, ' - ')
    .replace(/[/\\:|]/g, '-')
    .replace(/[\s\p{Cc}*?"<>^`[\]{}]+/gu, ' ');
  const baseName = truncateName(validName, MAX_BASE_NAME_LENGTH).replace(/^[ .-]+|[ .-]+$/g, '');
  return `${baseName || FALLBACK_BASE_NAME}.pdf`;
}
