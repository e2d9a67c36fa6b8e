/** Consecutive characters of one font on one baseline, in image pixels. It may start or end inside a word. */
export interface PdfTextRun {
  text: string;
  /** The left edge, also of right-to-left text. */
  x: number;
  baselineY: number;
  width: number;
  fontSize: number;
  /** False for text that is turned or vertical on the rendered page. */
  isUpright: boolean;
  isRightToLeft: boolean;
  /** Advance width by character, in the font's own units. Characters may be missing. */
  glyphWidths: ReadonlyMap<string, number>;
}

export interface PdfPageContent {
  /** In the order in which the PDF draws them. */
  textRuns: PdfTextRun[];
  hasImages: boolean;
}
