import type { ImagePoint, ImageRect } from '../geometry/types';
import type { ColorKey } from './inkColors';

export interface TextBlock extends ImageRect {
  id: string;
  worksheetId: string;
  kind: 'paragraph' | 'line' | 'word';
  parentId: string | null;
  text: string;
  /** Index in `WorksheetContent.textBlocks`. */
  order: number;
}

export interface TextBox {
  id: string;
  worksheetId: string;
  x: number;
  y: number;
  width: number;
  text: string;
  /** In points; multiply by `pixelsPerPoint` for image pixels. */
  fontSize: number;
  color: ColorKey;
  z: number;
  /** Distance between baselines in image pixels, set when the text follows ruled lines. */
  lineHeight?: number;
  /** The AnswerField that this box answers. */
  fieldId?: string;
}

export interface Stroke {
  id: string;
  worksheetId: string;
  tool: 'pen' | 'highlighter';
  color: ColorKey;
  /** In points; multiply by `pixelsPerPoint` for image pixels. */
  width: number;
  points: ImagePoint[];
  z: number;
}

/** A printed line, box or checkbox. A line's rectangle has the printed line as its bottom edge. */
export interface AnswerField extends ImageRect {
  /** Unique within the worksheet. */
  id: string;
  kind: 'line' | 'box' | 'checkbox';
  isChecked?: boolean;
  /** Set when the user marks the field as a false detection. */
  isDismissed?: boolean;
}

/** Immutable: an edit returns a new object that shares the unchanged arrays and records. */
export interface WorksheetContent {
  /** Depth-first in reading order: a paragraph, its first line, that line's words, its next line. */
  textBlocks: TextBlock[];
  answerFields: AnswerField[];
  /** In ascending `z`. */
  textBoxes: TextBox[];
  /** In ascending `z`. */
  strokes: Stroke[];
}

export const EMPTY_CONTENT: WorksheetContent = {
  textBlocks: [],
  answerFields: [],
  textBoxes: [],
  strokes: [],
};
