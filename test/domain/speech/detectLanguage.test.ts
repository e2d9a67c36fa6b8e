import { detectForeignLanguage } from '../../../src/domain/speech/detectLanguage';
import { readSampleContent } from '../../support/createTestItem';
import { buildPrintedPage } from '../../support/printedPage';

test('detects a Spanish page on an English device', () => {
  expect(detectForeignLanguage(readSampleContent('spanish-nouns').textBlocks, 'en')?.name).toBe('Spanish');
});

test('detects an English page on a Spanish device', () => {
  expect(detectForeignLanguage(readSampleContent('lighthouse').textBlocks, 'es')?.name).toBe('English');
});

test.each(['water-cycle', 'times-tables', 'lighthouse', 'plant-quiz'] as const)(
  "reports nothing for %s, which is in the device's language",
  (sampleName) => {
    expect(detectForeignLanguage(readSampleContent(sampleName).textBlocks, 'en')).toBeUndefined();
  },
);

test('reports nothing for a page with too little text to tell', () => {
  expect(
    detectForeignLanguage(buildPrintedPage(['Completa la tabla', '3 + 4 = ___']).textBlocks, 'en'),
  ).toBeUndefined();
});

test("reports nothing when the detector does not know the device's language", () => {
  expect(detectForeignLanguage(readSampleContent('spanish-nouns').textBlocks, 'ca')).toBeUndefined();
});
