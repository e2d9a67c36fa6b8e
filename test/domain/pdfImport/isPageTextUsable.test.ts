import { isPageTextUsable } from '../../../src/domain/pdfImport/isPageTextUsable';
import { buildTextRun } from './buildTextRun';

const PASSAGE = 'The sun warms lakes and seas. '.repeat(10);

test('accepts a short text on a page without images', () => {
  expect(isPageTextUsable({ textRuns: [buildTextRun('Draw a plant.')], hasImages: false })).toBe(true);
});

test('accepts a passage beside an image', () => {
  expect(isPageTextUsable({ textRuns: [buildTextRun(PASSAGE)], hasImages: true })).toBe(true);
});

test('rejects a watermark on a scanned page', () => {
  expect(
    isPageTextUsable({ textRuns: [buildTextRun('Scanned in the school office')], hasImages: true }),
  ).toBe(false);
});

test('rejects a lone page number', () => {
  expect(isPageTextUsable({ textRuns: [buildTextRun('12')], hasImages: false })).toBe(false);
});

test('rejects text from a font without a Unicode mapping', () => {
  expect(
    isPageTextUsable({ textRuns: [buildTextRun('7KH\u0003VXQ\u0003LV\u0003KRW\u0011')], hasImages: false }),
  ).toBe(false);
});

test('rejects a page whose text is mostly sideways', () => {
  const textRuns = [buildTextRun('Science homework'), buildTextRun(PASSAGE, { isUpright: false })];

  expect(isPageTextUsable({ textRuns, hasImages: false })).toBe(false);
});
