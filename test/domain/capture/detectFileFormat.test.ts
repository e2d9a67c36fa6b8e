import { detectFileFormat } from '../../../src/domain/capture/detectFileFormat';

test.each([
  ['a JPEG', '\xFF\xD8\xFF\xE1', 'jpeg'],
  ['a JPEG whose metadata mentions a PDF', '\xFF\xD8\xFF\xE1 from %PDF-1.4', 'jpeg'],
  ['a HEIC photo', '\0\0\0\x18ftypheic', 'heic'],
  ['a PDF', '%PDF-1.7', 'pdf'],
  ['a PDF after a byte order mark and blank lines', '\xEF\xBB\xBF\r\n\r\n%PDF-1.4', 'pdf'],
  ['a PNG', '\x89PNG\r\n', 'other'],
  ['an empty file', '', 'other'],
])('identifies %s', (_description, header, expectedFormat) => {
  expect(detectFileFormat(Buffer.from(header, 'latin1'))).toBe(expectedFormat);
});
