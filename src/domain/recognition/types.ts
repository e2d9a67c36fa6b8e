import type { ImageRect } from '../geometry/types';

export interface RecognizedWord extends ImageRect {
  text: string;
}

export interface RecognizedLine extends RecognizedWord {
  words: RecognizedWord[];
}

/** A block as a recogniser or a PDF reports it: in no particular order, and possibly part of a sentence. */
export interface RecognizedBlock extends RecognizedWord {
  lines: RecognizedLine[];
}
