import fc from 'fast-check';

import { expandRect, getHorizontalOverlap, getVerticalOverlap } from '../../../src/domain/geometry/rects';
import { getRenderRegion, getVisibleRect } from '../../../src/domain/viewport/renderRegion';
import {
  clampPan,
  getFittedZoom,
  getZoomRange,
  type ViewportLayout,
} from '../../../src/domain/viewport/viewportLimits';
import {
  adaptTransform,
  changeZoom,
  getInitialTransform,
  getRevealingTransform,
  getVisibleCenter,
  getZoomPercentage,
} from '../../../src/domain/viewport/viewportNavigation';
import { convertToImagePoint, convertToScreenPoint } from '../../../src/domain/viewport/viewportTransform';
import { pointArbitrary } from '../../support/strokeFixtures';

const PAGE = { width: 2250, height: 3000 };
const LANDSCAPE: ViewportLayout = {
  page: PAGE,
  size: { width: 1180, height: 756 },
  margin: 24,
  topInset: 0,
  bottomInset: 0,
};
const PORTRAIT: ViewportLayout = { ...LANDSCAPE, size: { width: 820, height: 1116 } };
const LAST_LINE = { x: 200, y: 2930, w: 800, h: 70 };

function buildSizeArbitrary(min: number, max: number) {
  return fc.record({ width: fc.integer({ min, max }), height: fc.integer({ min, max }) });
}

/** Any page in any window, at any allowed zoom, after a pan of any distance has been clamped. */
const viewArbitrary = fc
  .record({
    page: buildSizeArbitrary(200, 3000),
    size: buildSizeArbitrary(200, 1366),
    zoomPercentile: fc.nat(100),
    pan: fc.record({
      x: fc.integer({ min: -20_000, max: 5000 }),
      y: fc.integer({ min: -20_000, max: 5000 }),
    }),
  })
  .map(({ page, size, zoomPercentile, pan }) => {
    const layout = { ...LANDSCAPE, page, size };
    const [minZoom, maxZoom] = getZoomRange(layout);
    const zoom = minZoom + ((maxZoom - minZoom) * zoomPercentile) / 100;
    return {
      layout,
      transform: clampPan({ zoom, pan }, layout),
      pageRect: { x: 0, y: 0, w: page.width, h: page.height },
    };
  });

describe('opening', () => {
  test('fits the page to the width of a tablet in landscape, with its top in view', () => {
    const transform = getInitialTransform(LANDSCAPE);

    expect(transform.pan).toEqual({ x: expect.closeTo(24), y: 24 });
    expect(convertToScreenPoint([PAGE.width, 0], transform).x).toBeCloseTo(1180 - 24);
  });

  test('leaves more space below a short page than above it', () => {
    const transform = getInitialTransform({ ...LANDSCAPE, size: { width: 390, height: 720 }, margin: 8 });

    expect(transform.pan.y).toBeGreaterThan(8);
    expect(720 - convertToScreenPoint([0, PAGE.height], transform).y).toBeGreaterThan(transform.pan.y);
  });
});

describe('limits', () => {
  test('zooms in to 8 times the fitted size', () => {
    const { zoom } = changeZoom(getInitialTransform(LANDSCAPE), 1000, LANDSCAPE);

    expect(getZoomPercentage(zoom, LANDSCAPE)).toBe(800);
  });

  test('zooms out until the whole page shows', () => {
    const { zoom } = changeZoom(getInitialTransform(LANDSCAPE), 0, LANDSCAPE);

    expect(PAGE.height * zoom).toBeCloseTo(756 - 2 * 24);
  });

  test('shows as much of the page as fits between the margins after any pan', () => {
    fc.assert(
      fc.property(viewArbitrary, ({ layout, transform, pageRect }) => {
        const visibleRect = getVisibleRect(transform, layout);
        const innerRect = expandRect(visibleRect, -layout.margin / transform.zoom);

        expect(getHorizontalOverlap(pageRect, visibleRect)).toBeGreaterThan(
          Math.min(pageRect.w, innerRect.w) - 1,
        );
        expect(getVerticalOverlap(pageRect, visibleRect)).toBeGreaterThan(
          Math.min(pageRect.h, innerRect.h) - 1,
        );
      }),
    );
  });

  test('converts a point to the screen and back without change', () => {
    fc.assert(
      fc.property(viewArbitrary, pointArbitrary, ({ transform }, point) => {
        const result = convertToImagePoint(convertToScreenPoint(point, transform), transform);

        expect(result).toEqual([expect.closeTo(point[0]), expect.closeTo(point[1])]);
      }),
    );
  });
});

describe('adaptTransform', () => {
  const zoomedTransform = { zoom: 3 * getFittedZoom(LANDSCAPE), pan: { x: -1500, y: -2400 } };

  test('keeps the same point in the centre after a rotation', () => {
    const [expectedX, expectedY] = getVisibleCenter(zoomedTransform, LANDSCAPE);

    const transform = adaptTransform(zoomedTransform, LANDSCAPE, PORTRAIT);

    expect(getVisibleCenter(transform, PORTRAIT)).toEqual([
      expect.closeTo(expectedX),
      expect.closeTo(expectedY),
    ]);
  });

  test('keeps the zoom percentage after a rotation', () => {
    expect(getZoomPercentage(adaptTransform(zoomedTransform, LANDSCAPE, PORTRAIT).zoom, PORTRAIT)).toBe(300);
  });

  test('does not move the page when the keyboard appears', () => {
    const transform = getInitialTransform(PORTRAIT);

    expect(adaptTransform(transform, PORTRAIT, { ...PORTRAIT, bottomInset: 400 })).toEqual(transform);
  });

  test('moves the top of the page below a bar that appears over it', () => {
    const transform = adaptTransform(getInitialTransform(LANDSCAPE), LANDSCAPE, {
      ...LANDSCAPE,
      topInset: 76,
    });

    expect(transform.pan.y).toBe(76 + 24);
  });
});

describe('getRevealingTransform', () => {
  test.each([
    ['landscape', { ...LANDSCAPE, bottomInset: 520 }],
    ['portrait', { ...PORTRAIT, bottomInset: 440 }],
  ])('moves the last line above the keyboard in %s', (_orientation, layout) => {
    const transform = getRevealingTransform(getInitialTransform(layout), LAST_LINE, layout);

    expect(convertToScreenPoint([0, LAST_LINE.y], transform).y).toBeGreaterThan(0);
    expect(convertToScreenPoint([0, PAGE.height], transform).y).toBeLessThan(
      layout.size.height - layout.bottomInset,
    );
  });

  test('does not move the page for a visible rectangle', () => {
    const transform = getInitialTransform(LANDSCAPE);

    expect(getRevealingTransform(transform, { ...LAST_LINE, y: 500 }, LANDSCAPE)).toEqual(transform);
  });

  test('zooms in to minZoom', () => {
    expect(getRevealingTransform(getInitialTransform(PORTRAIT), LAST_LINE, PORTRAIT, 0.8).zoom).toBe(0.8);
  });
});

describe('getRenderRegion', () => {
  test('covers the visible part of the page', () => {
    fc.assert(
      fc.property(viewArbitrary, ({ layout, transform, pageRect }) => {
        const visibleRect = getVisibleRect(transform, layout);

        const region = getRenderRegion(transform, layout);

        expect(getHorizontalOverlap(region, visibleRect)).toBeCloseTo(
          getHorizontalOverlap(pageRect, visibleRect),
        );
        expect(getVerticalOverlap(region, visibleRect)).toBeCloseTo(
          getVerticalOverlap(pageRect, visibleRect),
        );
      }),
    );
  });

  test('needs a bitmap of at most 2.25 viewports at any zoom', () => {
    fc.assert(
      fc.property(viewArbitrary, ({ layout, transform }) => {
        const { w, h } = getRenderRegion(transform, layout);

        expect(Math.floor(w * h * transform.zoom ** 2)).toBeLessThanOrEqual(
          2.25 * layout.size.width * layout.size.height,
        );
      }),
    );
  });
});
