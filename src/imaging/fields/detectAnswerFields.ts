import type { AnswerField } from '../../domain/content/types';
import { getDistanceToRect, getRectCenter } from '../../domain/geometry/rects';
import type { RecognizedWord } from '../../domain/recognition/types';
import type { PixelImage } from '../pixelImage';
import { findAnswerBoxes } from './boxes/findAnswerBoxes';
import { findCheckboxes } from './boxes/findCheckboxes';
import { findEnclosures } from './boxes/findEnclosures';
import { analyzePage, convertToImageRect } from './layout/analyzePage';
import { findAnswerLines } from './lines/findAnswerLines';

/**
 * Returns the lines, boxes and checkboxes of the page in `image` that take an answer, from top to bottom.
 * Fields are found in the pixels. `words` only help to judge ambiguous ones, and may be empty.
 */
export function detectAnswerFields(image: PixelImage, words: RecognizedWord[]): AnswerField[] {
  const page = analyzePage(image, words);
  const enclosures = findEnclosures(page);
  const checkboxes = findCheckboxes(enclosures, page);
  const boxes = findAnswerBoxes(enclosures, page).filter((box) =>
    checkboxes.every((checkbox) => getDistanceToRect(getRectCenter(box), checkbox) > 0),
  );
  const lines = findAnswerLines(enclosures, page);
  return [
    ...lines.map((rect) => ({ kind: 'line' as const, rect })),
    ...boxes.map((rect) => ({ kind: 'box' as const, rect })),
    ...checkboxes.map((rect) => ({ kind: 'checkbox' as const, rect })),
  ]
    .sort((first, second) => first.rect.y - second.rect.y || first.rect.x - second.rect.x)
    .map(({ kind, rect }, index) => ({ id: `field-${index}`, kind, ...convertToImageRect(rect, page) }));
}
