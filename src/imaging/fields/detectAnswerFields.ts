import type { AnswerField } from '../../domain/content/types';
import type { RecognizedWord } from '../../domain/recognition/types';
import type { PixelImage } from '../pixelImage';
import { findAnswerBoxes } from './boxes/findAnswerBoxes';
import { findCheckboxes } from './boxes/findCheckboxes';
import { findDashedFrames } from './boxes/findDashedFrames';
import { findEnclosures } from './boxes/findEnclosures';
import { findTables } from './boxes/findTables';
import { findPictures, isPictureDetail } from './findPictures';
import { analyzePage, convertToImageRect } from './layout/analyzePage';
import { intersectsRect } from './layout/rectRelations';
import { findAnswerLines } from './lines/findAnswerLines';
import { findRules } from './lines/findRules';

/**
 * Returns the lines, boxes and checkboxes of the page in `image` that take an answer, from top to bottom.
 * Fields are found in the pixels. `words` only help to judge ambiguous ones, and may be empty.
 */
export function detectAnswerFields(image: PixelImage, words: RecognizedWord[]): AnswerField[] {
  const page = analyzePage(image, words);
  const enclosures = findEnclosures(page);
  const tables = findTables(enclosures, page.textHeight);
  const pictures = findPictures(tables, page);
  const rules = findRules(page);
  const dashedFrames = findDashedFrames(rules, page);
  const unframedRules = rules.filter((rule) => !dashedFrames.some((frame) => frame.edges.includes(rule)));

  const lines = findAnswerLines(unframedRules, enclosures, page);
  const checkboxes = findCheckboxes(enclosures, page);
  const boxes = [...findAnswerBoxes(tables, page), ...dashedFrames.filter((frame) => frame.isEmpty)].filter(
    (box) => !checkboxes.some((checkbox) => intersectsRect(box, checkbox)),
  );

  return [
    ...lines.map((rect) => ({ kind: 'line' as const, rect })),
    ...boxes.map((rect) => ({ kind: 'box' as const, rect })),
    ...checkboxes.map((rect) => ({ kind: 'checkbox' as const, rect })),
  ]
    .filter(({ rect }) => !isPictureDetail(rect, pictures, page))
    .sort((first, second) => first.rect.y - second.rect.y || first.rect.x - second.rect.x)
    .map(({ kind, rect }, index) => ({ id: `field-${index}`, kind, ...convertToImageRect(rect, page) }));
}
