import type { TextBlock } from '../content/types';
import { computeMedian } from '../geometry/computeMedian';
import { MAX_TITLE_LENGTH } from '../library/names';
import { getParagraphs, getParagraphWords } from './paragraphs';
import { joinWords, splitIntoPhrases } from './phrases';
import { findItemMarker, PRINTED_BLANK } from './textPatterns';
import type { RecognizedWord } from './types';

/** A heading can follow a running header and a row of name and date fields. */
const CANDIDATE_PARAGRAPH_COUNT = 5;
/** Print this much larger than the page's median word is a heading. */
const MIN_HEADING_SIZE_RATIO = 1.1;
/** The measured size of equal print varies by about this factor. */
const SAME_SIZE_RATIO = 0.9;

/** Uses the area of a character, which depends less on ascenders and descenders than a word's height does. */
function measurePrintSize(words: RecognizedWord[]): number {
  return computeMedian(words.map(({ text, w, h }) => Math.sqrt((w * h) / text.length)));
}

function isHeadingText(text: string): boolean {
  const isLabel = PRINTED_BLANK.test(text) || text.endsWith(':');
  return text.length <= MAX_TITLE_LENGTH && /\p{L}{3}/u.test(text) && !isLabel && !findItemMarker(text);
}

/** Returns the largest print near the top of the page, or null when nothing there stands out. */
export function findPageHeading(textBlocks: TextBlock[]): string | null {
  const paragraphs = getParagraphs(textBlocks);
  const candidates = paragraphs
    .slice(0, CANDIDATE_PARAGRAPH_COUNT)
    .flatMap((paragraph) =>
      paragraph.lines.length > 1
        ? [getParagraphWords(paragraph)]
        : paragraph.lines.flatMap(splitIntoPhrases).map(({ words }) => words),
    )
    .map((words) => ({ text: joinWords(words).text, size: measurePrintSize(words) }))
    .filter(({ text }) => isHeadingText(text));
  const minSize = Math.max(
    measurePrintSize(paragraphs.flatMap(getParagraphWords)) * MIN_HEADING_SIZE_RATIO,
    ...candidates.map(({ size }) => size * SAME_SIZE_RATIO),
  );
  return candidates.find(({ size }) => size >= minSize)?.text ?? null;
}
