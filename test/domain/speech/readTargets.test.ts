import { getHorizontalOverlap, getRectCenter, getVerticalOverlap } from '../../../src/domain/geometry/rects';
import { buildReadTargets, findParagraphAt, findWordAt } from '../../../src/domain/speech/readTargets';
import { readSampleContent } from '../../support/createTestItem';
import { BLANK_REPORTS, buildPrintedPage } from '../../support/printedPage';

const TOUCH_RADIUS = 30;

test.each(BLANK_REPORTS)('a point on a blank that is reported as %s selects its paragraph', (blankReport) => {
  const content = buildPrintedPage(['Water turns into __________'], blankReport);
  const targets = buildReadTargets(content, 1);
  const blankCenter = getRectCenter(content.answerFields[0]);

  expect(findWordAt(targets, blankCenter)).toBeNull();
  expect(findParagraphAt(targets, blankCenter, 0)).toEqual({ paragraphId: targets[0].paragraph.id });
});

test('a point between two paragraphs goes to the nearer one', () => {
  const targets = buildReadTargets(buildPrintedPage(['First', '', 'Second']), 1);
  const { paragraph, outline } = targets[1];

  expect(findParagraphAt(targets, [outline.x + 20, outline.y - 5], TOUCH_RADIUS)).toEqual({
    paragraphId: paragraph.id,
  });
});

test('a point far from all text selects nothing', () => {
  expect(
    findParagraphAt(buildReadTargets(buildPrintedPage(['First']), 1), [800, 800], TOUCH_RADIUS),
  ).toBeNull();
});

test.each(['water-cycle', 'times-tables', 'plant-quiz'] as const)(
  'no margin button of %s covers a word or another button',
  (sampleName) => {
    const content = readSampleContent(sampleName);
    const buttons = buildReadTargets(content, 2.5).map(({ button }) => button!);
    const obstacles = [...buttons, ...content.textBlocks.filter(({ kind }) => kind === 'word')];

    const coveringButtons = buttons.filter((button) =>
      obstacles.some(
        (rect) =>
          rect !== button && getHorizontalOverlap(rect, button) > 0 && getVerticalOverlap(rect, button) > 0,
      ),
    );

    expect(coveringButtons).toEqual([]);
  },
);
