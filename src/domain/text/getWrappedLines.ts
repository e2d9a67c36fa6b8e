import { measureText } from './measureText';
import { wrapParagraph } from './wrapParagraph';

/** More paragraphs than a full page has. The cache is emptied when it reaches this size. */
const MAX_CACHE_ENTRY_COUNT = 256;

interface WrappedLine {
  text: string;
  widthEms: number;
}

const lineCache = new Map<string, readonly WrappedLine[]>();

/** Caches its result: a keystroke lays a box out several times, but changes only one of its paragraphs. */
export function getWrappedLines(paragraph: string, maxWidthEms: number): readonly WrappedLine[] {
  const key = `${maxWidthEms} ${paragraph}`;
  let lines = lineCache.get(key);
  if (!lines) {
    lines = wrapParagraph(paragraph, maxWidthEms).map((text) => ({ text, widthEms: measureText(text) }));
    if (lineCache.size >= MAX_CACHE_ENTRY_COUNT) {
      lineCache.clear();
    }
    lineCache.set(key, lines);
  }
  return lines;
}
