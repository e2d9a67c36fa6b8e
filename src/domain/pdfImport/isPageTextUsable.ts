import type { PdfPageContent, PdfTextRun } from './types';

/** Less than this is a page number beside print that was converted to outlines. */
const MIN_CHARACTER_COUNT = 8;
/** Less than this, beside an image, may be the header or watermark of a scanned page. */
const MIN_CHARACTER_COUNT_WITH_IMAGES = 150;
const MIN_UPRIGHT_FRACTION = 0.5;
/** Allows for the bullets and checkboxes of symbol fonts. */
const MAX_UNMAPPED_FRACTION = 0.2;

const READABLE_PATTERN = /[\p{L}\p{N}]/gu;
/** What the glyphs of a font without a Unicode mapping are extracted as. */
const UNMAPPED_PATTERN = /[\p{Cc}\p{Co}\uFFFD]/gu;

function countMatches(textRuns: PdfTextRun[], pattern: RegExp): number {
  return textRuns.reduce((count, run) => count + (run.text.match(pattern)?.length ?? 0), 0);
}

/** Returns false when recognition would read the page better than its own text does. */
export function isPageTextUsable({ textRuns, hasImages }: PdfPageContent): boolean {
  const uprightCount = countMatches(
    textRuns.filter((run) => run.isUpright),
    READABLE_PATTERN,
  );
  return (
    uprightCount >= (hasImages ? MIN_CHARACTER_COUNT_WITH_IMAGES : MIN_CHARACTER_COUNT) &&
    uprightCount >= countMatches(textRuns, READABLE_PATTERN) * MIN_UPRIGHT_FRACTION &&
    countMatches(textRuns, UNMAPPED_PATTERN) <= uprightCount * MAX_UNMAPPED_FRACTION
  );
}
