import { normalizeIllumination } from '../../../src/imaging/scan/normalizeIllumination';
import {
  INK_COLOR,
  paintImage,
  paintPhoto,
  paintTextPage,
  PAPER_COLOR,
  PHOTO_SIZE,
  readColor,
  scaleColor,
  WOOD_COLOR,
  type Color,
} from './createPagePhoto';

const PAGE_SIZE = { width: 300, height: 600 };
const LIT_X = 80;
const SHADOW_EDGE_X = 150;
const SHADOW_X = 220;
const BLANK_Y = 30;
const INK_Y = 60;
const PENCIL_Y = 90;
const HIGHLIGHT_Y = 150;
const GRAY_PANEL_Y = 280;
const PICTURE_Y = 470;

function getPrintedColor(x: number, y: number): Color {
  if (x < 40 || x > 260) return PAPER_COLOR;
  if (Math.abs(y - INK_Y) < 2) return INK_COLOR;
  if (Math.abs(y - PENCIL_Y) < 1) return scaleColor(PAPER_COLOR, 0.85);
  if (Math.abs(y - HIGHLIGHT_Y) < 12) return [228, 225, 110];
  if (Math.abs(y - GRAY_PANEL_Y) < 60) return scaleColor(PAPER_COLOR, 0.75);
  if (Math.abs(y - PICTURE_Y) < 70) return [60, 120, 200];
  return PAPER_COLOR;
}

/** Warm light on the left and a hard, cooler shadow on the right. */
function getLitColor(x: number, y: number): Color {
  const [red, green, blue] = getPrintedColor(x, y);
  return x < SHADOW_EDGE_X ? [red, 0.95 * green, 0.85 * blue] : [0.55 * red, 0.55 * green, 0.55 * blue];
}

describe('on a page with a hard shadow', () => {
  const page = normalizeIllumination(paintPhoto(getLitColor, PAGE_SIZE));

  test('makes bare paper white across the edge of the shadow', () => {
    const levels = Array.from({ length: page.width }, (_, x) => readColor(page, x, BLANK_Y)).flat();

    expect(Math.min(...levels)).toBeGreaterThan(245);
  });

  describe.each([
    ['in the light', LIT_X],
    ['in the shadow', SHADOW_X],
  ])('%s', (_, x) => {
    test('keeps ink dark', () => {
      expect(Math.max(...readColor(page, x, INK_Y))).toBeLessThan(70);
    });

    test('keeps faint pencil visible', () => {
      expect(Math.max(...readColor(page, x, PENCIL_Y))).toBeLessThan(225);
    });

    test('keeps highlighter yellow', () => {
      const [red, green, blue] = readColor(page, x, HIGHLIGHT_Y);

      expect(Math.min(red, green) - blue).toBeGreaterThan(110);
    });

    test('keeps a large panel grey', () => {
      const color = readColor(page, x, GRAY_PANEL_Y);

      expect(Math.min(...color)).toBeGreaterThan(150);
      expect(Math.max(...color)).toBeLessThan(210);
    });

    test('keeps the colour of a picture', () => {
      const [red, green, blue] = readColor(page, x, PICTURE_Y);

      expect(Math.hypot(red - 60, green - 120, blue - 200)).toBeLessThan(40);
    });
  });
});

test('removes a shadow that a sliver of desk separates from the frame', () => {
  const photo = paintPhoto((x, y) => {
    const distanceToFrame = Math.min(x, y, PAGE_SIZE.width - x, PAGE_SIZE.height - y);
    return distanceToFrame < 6 ? WOOD_COLOR : getLitColor(x, y);
  }, PAGE_SIZE);

  const page = normalizeIllumination(photo);

  expect(Math.min(...readColor(page, SHADOW_X, BLANK_Y))).toBeGreaterThan(245);
});

test('returns a digital page itself', () => {
  const page = paintImage(PHOTO_SIZE, (x, y) => paintTextPage(x / PHOTO_SIZE.width, y / PHOTO_SIZE.height));

  expect(normalizeIllumination(page)).toBe(page);
});

test('returns a photo of a landscape itself', () => {
  const skyColor: Color = [170, 195, 230];
  const photo = paintPhoto((x, y) => (y < 280 ? skyColor : [40, 70 + 3 * (x % 20), 30]), PAGE_SIZE);

  expect(normalizeIllumination(photo)).toBe(photo);
});

test('returns a photo of clouds itself', () => {
  const paintClouds = (x: number, y: number): Color =>
    scaleColor(PAPER_COLOR, 0.8 + 0.15 * Math.sin(x / 25) * Math.sin(y / 25));
  const photo = paintPhoto(paintClouds, PAGE_SIZE);

  expect(normalizeIllumination(photo)).toBe(photo);
});
