import type { AnswerField } from '../content/types';

export interface SpeechVoice {
  id: string;
  /** BCP 47 tag, such as `en-US`. */
  languageTag: string;
}

/** A word or a blank, in the order in which it is read. */
export interface TextToken {
  /** As printed, or BLANK_TEXT. */
  text: string;
  /** The word blocks to highlight: two for a word split at a line end, none for a detected field. */
  wordIds: string[];
  /** The detected field that a blank stands for. */
  field?: AnswerField;
  /** Set after a gap between table cells or options, where the voice pauses. */
  isAfterGap?: boolean;
}

export const BLANK_TEXT = '___';

/** A paragraph of the current page or, with `wordId`, one of its words. */
export interface SpeechSelection {
  paragraphId: string;
  wordId?: string;
}
