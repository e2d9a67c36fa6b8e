import type { TextBlock } from '../content/types';
import { computeMedian } from '../geometry/computeMedian';
import { getParagraphs, type Paragraph } from './paragraphs';
import { findItemMarker, PRINTED_BLANK } from './textPatterns';

/** A heading can follow a running header and a row of name and date fields. */
const CANDIDATE_PARAGRAPH_COUNT = 6;
const MAX_HEADING_LENGTH = 80;
/** Print this much taller than the page's median line is a heading. */
const MIN_HEADING_HEIGHT_RATIO = 1.12;
/** Ascenders and descenders vary the height of equal print by about this factor. */
const SAME_SIZE_RATIO = 0.9;

function getLineHeight(paragraph: Paragraph): number {
  return computeMedian(paragraph.lines.map((line) => Math.max(...line.words.map((word) => word.h))));
}

function isHeadingText(text: string): boolean {
  const isFormLabel = PRINTED_BLANK.test(text) || text.endsWith(':');
  return text.length <= MAX_HEADING_LENGTH && /\p{L}{3}/u.test(text) && !isFormLabel && !findItemMarker(text);
}

/** Returns the largest print near the top of the page, or null when nothing there stands out. */
export function findPageHeading(textBlocks: TextBlock[]): string | null {
  const paragraphs = getParagraphs(textBlocks);
  const bodyHeight = computeMedian(
    paragraphs.flatMap((paragraph) =>
      paragraph.lines.flatMap((line) => line.words.map(() => getLineHeight(paragraph))),
    ),
  );
  const candidates = paragraphs.slice(0, CANDIDATE_PARAGRAPH_COUNT).filter(({ text }) => isHeadingText(text));
  const minHeight = Math.max(
    bodyHeight * MIN_HEADING_HEIGHT_RATIO,
    ...candidates.map((candidate) => getLineHeight(candidate) * SAME_SIZE_RATIO),
  );
  const heading = candidates.find((candidate) => getLineHeight(candidate) >= minHeight);
  return heading?.text.replace(/\s+/g, ' ') ?? null;
}
