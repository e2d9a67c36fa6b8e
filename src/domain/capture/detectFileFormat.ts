export type FileFormat = 'jpeg' | 'heic' | 'pdf' | 'other';

/** PDF readers accept a header anywhere in the first 1024 bytes. */
export const FILE_HEADER_BYTE_COUNT = 1024;

/** Identifies a file by its first FILE_HEADER_BYTE_COUNT bytes, since names and MIME types can be wrong. */
export function detectFileFormat(headerBytes: Uint8Array): FileFormat {
  const header = String.fromCharCode(...headerBytes);
  if (header.startsWith('\xFF\xD8\xFF')) {
    return 'jpeg';
  }
  if (/^ftyp(hei|hev|mif1)/.test(header.slice(4))) {
    return 'heic';
  }
  return header.includes('%PDF-') ? 'pdf' : 'other';
}
