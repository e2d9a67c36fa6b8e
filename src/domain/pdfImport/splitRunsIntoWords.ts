import { getBoundingRect, getHorizontalOverlap } from '../geometry/rects';
import type { ImageRect } from '../geometry/types';
import { isSameRow } from '../recognition/rows';
import type { RecognizedWord } from '../recognition/types';
import type { PdfTextRun } from './types';

/** The extent of typical letters in ems, which makes boxes as tight as a recognizer's. */
const ASCENT_EMS = 0.78;
const DESCENT_EMS = 0.22;
/** Relative to the font's mean glyph width. Many PDFs position each word and draw no space. */
const DEFAULT_SPACE_WIDTH_RATIO = 0.6;
/** Wider than kerning and narrower than a space. */
const MAX_GAP_IN_WORD_EMS = 0.15;

/** Returns the distance from the start of the run to each UTF-16 index of its text, and to its end. */
function computeCharacterOffsets({ text, width, glyphWidths }: PdfTextRun): number[] {
  const meanWidth = [...glyphWidths.values()].reduce((sum, value) => sum + value, 0) / glyphWidths.size || 1;
  let advance = 0;
  const endOffsets = text.split('').map((character) => {
    advance += glyphWidths.get(character) ?? meanWidth * (character === ' ' ? DEFAULT_SPACE_WIDTH_RATIO : 1);
    return advance;
  });
  return [0, ...endOffsets].map((offset) => (offset * width) / (advance || 1));
}

function splitRun(run: PdfTextRun): { word: RecognizedWord; isAtRunStart: boolean }[] {
  const offsets = computeCharacterOffsets(run);
  return [...run.text.matchAll(/\S+/g)].map(({ 0: text, index }) => {
    const start = offsets[index];
    const end = offsets[index + text.length];
    const word = {
      text,
      x: run.x + (run.isRightToLeft ? run.width - end : start),
      y: run.baselineY - run.fontSize * ASCENT_EMS,
      w: end - start,
      h: run.fontSize * (ASCENT_EMS + DESCENT_EMS),
    };
    return { word, isAtRunStart: index === 0 };
  });
}

function areTouching(first: ImageRect, second: ImageRect): boolean {
  return (
    isSameRow(first, second) && Math.abs(getHorizontalOverlap(first, second)) < second.h * MAX_GAP_IN_WORD_EMS
  );
}

/** Splits runs at white space, and joins the parts of a word that a change of font or kerning divided. */
export function splitRunsIntoWords(textRuns: PdfTextRun[]): RecognizedWord[] {
  const words: RecognizedWord[] = [];
  let isAfterSpace = true;
  for (const run of textRuns.filter(({ text }) => text !== '')) {
    for (const { word, isAtRunStart } of splitRun(run)) {
      const lastWord = words[words.length - 1];
      if (isAtRunStart && !isAfterSpace && areTouching(lastWord, word)) {
        words[words.length - 1] = { ...getBoundingRect([lastWord, word]), text: lastWord.text + word.text };
      } else {
        words.push(word);
      }
    }
    isAfterSpace = /\s$/.test(run.text);
  }
  return words;
}
