import type { TextBlock } from '../content/types';
import { computeMedian } from '../geometry/computeMedian';
import { MAX_TITLE_LENGTH } from '../library/names';
import { getParagraphs, getParagraphWords, type Paragraph } from './paragraphs';
import { joinWords, splitIntoPhrases } from './phrases';
import { findItemMarker, PRINTED_BLANK } from './textPatterns';
import type { RecognizedWord } from './types';

/** A heading can follow a running header and a row of name and date fields. */
const CANDIDATE_PARAGRAPH_COUNT = 5;
/** Print this much larger than the page's median word is a heading. */
const MIN_HEADING_SIZE_RATIO = 1.1;
/** The measured size of equal print varies by about this factor. */
const SAME_SIZE_RATIO = 0.9;
/** Text before a colon labels a field, as in "First and last name:", unless it has more words than this. */
const MAX_LABEL_WORD_COUNT = 5;

/** Uses the area of a character, which depends less on ascenders and descenders than a word's height does. */
function measurePrintSize(words: RecognizedWord[]): number {
  return computeMedian(words.map(({ text, w, h }) => Math.sqrt((w * h) / text.length)));
}

function isFieldLabel(text: string): boolean {
  return PRINTED_BLANK.test(text) || (text.endsWith(':') && text.split(' ').length <= MAX_LABEL_WORD_COUNT);
}

function isHeadingText(text: string): boolean {
  return (
    text.length <= MAX_TITLE_LENGTH && /\p{L}{3}/u.test(text) && !isFieldLabel(text) && !findItemMarker(text)
  );
}

function isBodyText({ lines, text }: Paragraph): boolean {
  return lines.length > 1 && text.length > MAX_TITLE_LENGTH;
}

/** A heading can wrap, share its line with other text, or be grouped with the body text directly below it. */
function listPhrases(paragraph: Paragraph): RecognizedWord[][] {
  const lines = paragraph.lines.filter(({ text }) => !isFieldLabel(text));
  if (lines.length > 1 && !isBodyText(paragraph)) {
    return [lines.flatMap(({ words }) => words)];
  }
  return splitIntoPhrases(lines.at(0) ?? paragraph.lines[0]).map(({ words }) => words);
}

function findLargestPhrase(paragraphs: Paragraph[], bodySize: number): string | undefined {
  const candidates = paragraphs
    .flatMap(listPhrases)
    .map((words) => ({ text: joinWords(words).text, size: measurePrintSize(words) }))
    .filter(({ text }) => isHeadingText(text));
  const minSize = Math.max(
    bodySize * MIN_HEADING_SIZE_RATIO,
    ...candidates.map(({ size }) => size * SAME_SIZE_RATIO),
  );
  return candidates.find(({ size }) => size >= minSize)?.text;
}

/**
 * Returns the largest print near the top of the page, or null when nothing there stands out. Print above the
 * first body text takes precedence, because a heading below it usually names a section.
 */
export function findPageHeading(textBlocks: TextBlock[]): string | null {
  const paragraphs = getParagraphs(textBlocks);
  const bodySize = measurePrintSize(paragraphs.flatMap(getParagraphWords));
  const topParagraphs = paragraphs.slice(0, CANDIDATE_PARAGRAPH_COUNT);
  const leadingParagraphs = topParagraphs.slice(0, topParagraphs.findIndex(isBodyText) + 1);
  const heading =
    findLargestPhrase(leadingParagraphs, bodySize) ?? findLargestPhrase(topParagraphs, bodySize);
  return heading?.replace(/ ?:$/, '') ?? null;
}
