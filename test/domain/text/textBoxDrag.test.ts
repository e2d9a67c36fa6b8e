import type { ImagePoint } from '../../../src/domain/geometry/types';
import { applyDragOffset, findDragTarget } from '../../../src/domain/text/textBoxDrag';
import { LETTER_PAGE } from '../../support/textFixtures';

const RECT = { x: 100, y: 200, w: 400, h: 60 };
const TOUCH_RADIUS = 40;

describe('findDragTarget', () => {
  test.each<[ImagePoint, string | undefined]>([
    [[90, 190], 'leftEdge'],
    [[510, 270], 'rightEdge'],
    [[300, 230], 'body'],
    [[300, 310], undefined],
  ])('the part of the selected box at %j is %s', (point, expectedPart) => {
    expect(findDragTarget(RECT, [], point, TOUCH_RADIUS)?.part).toBe(expectedPart);
  });

  test('the middle of the smallest box moves it', () => {
    expect(findDragTarget({ ...RECT, w: 60 }, [], [130, 230], TOUCH_RADIUS)?.part).toBe('body');
  });

  test('an unselected box is dragged by its text only', () => {
    const areas = [{ textBoxId: 'box', rect: RECT, textRect: { ...RECT, w: 80 } }];

    expect(findDragTarget(null, areas, [105, 230], TOUCH_RADIUS)).toEqual({
      part: 'body',
      rect: RECT,
      textBoxId: 'box',
    });
    expect(findDragTarget(null, areas, [400, 230], TOUCH_RADIUS)).toBeNull();
  });
});

describe('applyDragOffset', () => {
  test('a moved box stops at the edges of the page', () => {
    expect(applyDragOffset(RECT, 'body', [5000, -5000], LETTER_PAGE)).toEqual({ ...RECT, x: 1130, y: 0 });
  });

  test('the left handle stops 60 pixels from the right edge of the box', () => {
    expect(applyDragOffset(RECT, 'leftEdge', [900, 50], LETTER_PAGE)).toEqual({ ...RECT, x: 440, w: 60 });
  });

  test('the right handle stops at the edge of the page', () => {
    expect(applyDragOffset(RECT, 'rightEdge', [5000, 50], LETTER_PAGE)).toEqual({ ...RECT, w: 1430 });
  });
});
