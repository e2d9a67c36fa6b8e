import { extractSearchTerms, normalizeSearchText } from './normalizeSearchText';

interface TextSegment {
  text: string;
  isMatch: boolean;
}

/** Converts an offset in the normalised form of `text` to an offset in `text`, by binary search. */
function findSourceOffset(text: string, normalizedOffset: number): number {
  let lowerBound = 0;
  let upperBound = text.length;
  while (lowerBound < upperBound) {
    const offset = Math.ceil((lowerBound + upperBound) / 2);
    if (normalizeSearchText(text.slice(0, offset)).length <= normalizedOffset) {
      lowerBound = offset;
    } else {
      upperBound = offset - 1;
    }
  }
  return lowerBound;
}

/** Returns the range of `text` at which each word of `query` first occurs, sorted by `start`. */
export function findMatchRanges(text: string, query: string): { start: number; end: number }[] {
  const normalizedText = normalizeSearchText(text);
  return extractSearchTerms(query)
    .filter((term) => normalizedText.includes(term))
    .map((term) => {
      const offset = normalizedText.indexOf(term);
      return { start: findSourceOffset(text, offset), end: findSourceOffset(text, offset + term.length) };
    })
    .sort((first, second) => first.start - second.start);
}

/** Splits `text` into consecutive segments, marking those that match a word of `query`. */
export function splitByMatches(text: string, query: string): TextSegment[] {
  const segments: TextSegment[] = [];
  let offset = 0;
  for (const { start, end } of findMatchRanges(text, query)) {
    segments.push(
      { text: text.slice(offset, start), isMatch: false },
      { text: text.slice(Math.max(offset, start), end), isMatch: true },
    );
    offset = Math.max(offset, end);
  }
  segments.push({ text: text.slice(offset), isMatch: false });
  return segments.filter((segment) => segment.text !== '');
}
