import { getFieldGroups } from '../../src/domain/answers/fieldGroups';
import { fitTextBoxToGroup } from '../../src/domain/answers/fitTextBoxToGroup';
import type { Stroke, TextBlock, WorksheetContent } from '../../src/domain/content/types';
import { getPageMetrics } from '../../src/domain/geometry/pageMetrics';
import { getBoundingRect, getRectCenter } from '../../src/domain/geometry/rects';
import type { ImagePoint, ImageRect } from '../../src/domain/geometry/types';
import { buildTextBlocks } from '../../src/domain/recognition/buildTextBlocks';
import type { SampleWorksheet } from '../samples/sampleWorksheets';

export interface SampleWork {
  /** How many of the page's fields, in reading order, hold their model answer. */
  answeredFieldCount?: number;
  highlightedText?: string;
  circledText?: string;
}

const CIRCLE_POINT_COUNT = 26;

function findTextRect(textBlocks: TextBlock[], text: string): ImageRect {
  const words = textBlocks.filter((block) => block.kind === 'word');
  const texts = text.split(' ');
  const startIndex = words.findIndex((_, index) =>
    texts.every((word, offset) => words[index + offset]?.text === word),
  );
  return getBoundingRect(words.slice(startIndex, startIndex + texts.length));
}

function buildStrokes(worksheetId: string, textBlocks: TextBlock[], work: SampleWork): Stroke[] {
  const strokes: Stroke[] = [];
  if (work.highlightedText !== undefined) {
    const { x, y, w, h } = findTextRect(textBlocks, work.highlightedText);
    const points: ImagePoint[] = [
      [x + h / 4, y + h / 2],
      [x + w - h / 4, y + h / 2],
    ];
    strokes.push({
      id: 'highlight',
      worksheetId,
      tool: 'highlighter',
      color: 'yellow',
      width: 18,
      points,
      z: 0,
    });
  }
  if (work.circledText !== undefined) {
    const rect = findTextRect(textBlocks, work.circledText);
    const [centerX, centerY] = getRectCenter(rect);
    const points = Array.from({ length: CIRCLE_POINT_COUNT + 2 }, (_, index): ImagePoint => {
      const angle = (2 * Math.PI * index) / CIRCLE_POINT_COUNT;
      return [centerX - rect.w * Math.sin(angle), centerY - (rect.h + index / 4) * Math.cos(angle)];
    });
    strokes.push({ id: 'circle', worksheetId, tool: 'pen', color: 'red', width: 2, points, z: 1 });
  }
  return strokes;
}

/** Returns the content of a recognised sample page on which `work` has been done. */
export function buildSampleContent(
  worksheetId: string,
  sample: Omit<SampleWorksheet, 'imageModule'>,
  work: SampleWork = {},
): WorksheetContent {
  const textBlocks = buildTextBlocks(worksheetId, sample.blocks);
  const answers = new Map(
    sample.fields
      .slice(0, work.answeredFieldCount ?? 0)
      .map(({ answer }, index) => [`field-${index}`, answer]),
  );
  const answerFields = sample.fields.map(({ kind, x, y, w, h }, index) => {
    const id = `field-${index}`;
    return { id, kind, x, y, w, h, isChecked: kind === 'checkbox' && answers.get(id) === 'x' };
  });
  const textBoxes = getFieldGroups({ textBlocks, answerFields })
    .filter((group) => group.kind !== 'checkbox' && answers.has(group.id))
    .map((group, z) => {
      const text = group.fields
        .map((field) => answers.get(field.id) ?? '')
        .join(' ')
        .trim();
      const position = { x: group.x, y: group.y, width: group.w, z };
      return fitTextBoxToGroup(
        { ...position, id: `answer-${z}`, worksheetId, text, fontSize: 15, color: 'blue' },
        group,
        getPageMetrics(sample),
      );
    });
  return { textBlocks, answerFields, textBoxes, strokes: buildStrokes(worksheetId, textBlocks, work) };
}
