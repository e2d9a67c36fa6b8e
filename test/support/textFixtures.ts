import type { AnswerField, TextBlock, TextBox } from '../../src/domain/content/types';
import { getPageMetrics } from '../../src/domain/geometry/pageMetrics';

/** A Letter page at 2.5 pixels per point, like the samples. */
export const LETTER_PAGE = getPageMetrics({ imageWidth: 1530, imageHeight: 1980 });

export function buildTextBox(overrides: Partial<TextBox> = {}): TextBox {
  return {
    id: 'box',
    worksheetId: 'worksheet',
    x: 100,
    y: 200,
    width: 500,
    text: '',
    fontSize: 16,
    color: 'blue',
    z: 0,
    ...overrides,
  };
}

export function buildField(
  kind: AnswerField['kind'],
  x: number,
  y: number,
  w: number,
  h: number,
): AnswerField {
  return { id: `${kind}-${x}-${y}`, kind, x, y, w, h };
}

export function buildWordBlock(text: string, x: number, y: number): TextBlock {
  const rect = { x, y, w: text.length * 18, h: 36 };
  return {
    ...rect,
    id: `word-${x}-${y}`,
    worksheetId: 'worksheet',
    kind: 'word',
    parentId: `line-${y}`,
    text,
    order: 0,
  };
}
