/** File systems allow 255 bytes, and one UTF-16 code unit takes at most 3 bytes of UTF-8. */
const MAX_BASE_NAME_LENGTH = 80;
const FALLBACK_BASE_NAME = 'Worksheet';

/** Returns a name that is valid on iOS, Android, macOS and Windows, and inside a `java.net.URI`. */
export function buildPdfFileName(title: string): string {
  const baseName = title
    .replace(/:\s/g, ' - ')
    .replace(/[/\\:|]/g, '-')
    .replace(/[\s\p{Cc}*?"<>^`[\]{}]+/gu, ' ')
    .slice(0, MAX_BASE_NAME_LENGTH)
    .replace(/[\uD800-\uDBFF]$/, '') // The first half of a surrogate pair that `slice` split.
    .replace(/^[ .-]+|[ .-]+$/g, '');
  return `${baseName || FALLBACK_BASE_NAME}.pdf`;
}
