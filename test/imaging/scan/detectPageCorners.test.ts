import fc from 'fast-check';
import type { ImagePoint, Quadrilateral } from '../../../src/domain/geometry/types';
import { detectPageCorners } from '../../../src/imaging/scan/detectPageCorners';
import {
  createPagePhoto,
  createScenePainter,
  INK_COLOR,
  isOnText,
  paintImage,
  paintPhoto,
  paintTextPage,
  PHOTO_SIZE,
  projectPageCorners,
  scaleColor,
  TYPICAL_POSE,
  WOOD_COLOR,
  type Painter,
} from './createPagePhoto';
import { poseArbitrary } from './poseArbitrary';

const TOLERANCE_PIXELS = 4;
const TYPICAL_CORNERS = projectPageCorners(TYPICAL_POSE);
const FULL_FRAME_POSE = { ...TYPICAL_POSE, scale: 1.12, rotation: 0.02, tilt: 0 };

function measureCornerError(actual: Quadrilateral | null, expected: ImagePoint[]): number {
  if (actual === null) return Infinity;
  return Math.max(...expected.map(([x, y], index) => Math.hypot(actual[index][0] - x, actual[index][1] - y)));
}

const paintFramedPage: Painter = (u, v) => {
  const distanceToEdge = Math.min(u, 1 - u, v, 1 - v);
  return distanceToEdge > 0.07 && distanceToEdge < 0.085 ? INK_COLOR : paintTextPage(u, v);
};

const paintPageWithPanel: Painter = (u, v) => {
  const isOnPanel = u > 0.2 && u < 0.8 && v > 0.22 && v < 0.78;
  return scaleColor(paintTextPage(u, v), isOnPanel ? 0.7 : 1);
};

const paintPageWithBanner: Painter = (u, v) => (v < 0.1 ? [60, 60, 60] : paintTextPage(u, v));

function addShadow(paintScene: Painter): Painter {
  return (x, y) => scaleColor(paintScene(x, y), x + y / 4 > 270 ? 0.6 : 1);
}

describe('finds the page', () => {
  test('in any pose', () => {
    fc.assert(
      fc.property(poseArbitrary, (pose) => {
        const corners = detectPageCorners(createPagePhoto({ pose }));

        expect(measureCornerError(corners, projectPageCorners(pose))).toBeLessThan(TOLERANCE_PIXELS);
      }),
      { numRuns: 8 },
    );
  });

  const paintPlainScene = createScenePainter();

  test.each<[string, Painter]>([
    ['on a white desk', createScenePainter({ paintDesk: () => [228, 222, 216] })],
    [
      'on a striped cloth',
      createScenePainter({ paintDesk: (x) => (x % 50 < 25 ? WOOD_COLOR : [40, 70, 130]) }),
    ],
    [
      'of yellow paper',
      createScenePainter({ paintPage: (u, v) => (isOnText(u, v) ? INK_COLOR : [235, 220, 120]) }),
    ],
    ['and not its printed frame', createScenePainter({ paintPage: paintFramedPage })],
    ['and not its shaded panel', createScenePainter({ paintPage: paintPageWithPanel })],
    ['with a banner that reaches its edges', createScenePainter({ paintPage: paintPageWithBanner })],
    ['under a hard shadow', addShadow(paintPlainScene)],
    ['with a thumb over a corner', (x, y) => (x > 255 && y > 400 ? [190, 130, 100] : paintPlainScene(x, y))],
  ])('%s', (_, paintScene) => {
    const corners = detectPageCorners(paintPhoto(paintScene));

    expect(measureCornerError(corners, TYPICAL_CORNERS)).toBeLessThan(TOLERANCE_PIXELS);
  });

  test('in the pixels of an image of another size', () => {
    const photo = paintPhoto((x, y) => paintPlainScene(x / 2, y / 2), { width: 720, height: 960 });
    const expected = TYPICAL_CORNERS.map(([x, y]): ImagePoint => [2 * x, 2 * y]);

    expect(measureCornerError(detectPageCorners(photo), expected)).toBeLessThan(2 * TOLERANCE_PIXELS);
  });

  test('up to the frame when its bottom side is out of view', () => {
    const photo = paintPhoto((x, y) =>
      x > 30 && x < 330 && y > 90 ? paintTextPage((x - 30) / 300, (y - 90) / 424) : WOOD_COLOR,
    );
    const expected: Quadrilateral = [
      [30, 90],
      [330, 90],
      [330, 480],
      [30, 480],
    ];

    expect(measureCornerError(detectPageCorners(photo), expected)).toBeLessThan(TOLERANCE_PIXELS);
  });
});

describe('keeps the whole frame', () => {
  test.each<[string, Painter]>([
    ['a page that fills it', createScenePainter({ pose: FULL_FRAME_POSE })],
    [
      'a close-up of a page with a printed frame',
      createScenePainter({ pose: FULL_FRAME_POSE, paintPage: paintFramedPage }),
    ],
    [
      'a close-up of a page with a shaded panel',
      createScenePainter({ pose: FULL_FRAME_POSE, paintPage: paintPageWithPanel }),
    ],
    ['a close-up of a page under a hard shadow', addShadow(createScenePainter({ pose: FULL_FRAME_POSE }))],
    ['an empty desk', () => WOOD_COLOR],
  ])('for %s', (_, paintScene) => {
    expect(detectPageCorners(paintPhoto(paintScene))).toBeNull();
  });

  test('for a screenshot of a page in a viewer', () => {
    const pose = { ...TYPICAL_POSE, rotation: 0, tilt: 0 };
    const screenshot = paintImage(PHOTO_SIZE, createScenePainter({ pose, paintDesk: () => [60, 60, 60] }));

    expect(detectPageCorners(screenshot)).toBeNull();
  });

  test.each([
    { width: 1, height: 1 },
    { width: 2000, height: 1 },
    { width: 9, height: 2000 },
  ])('for an image of $width x $height pixels', (size) => {
    expect(detectPageCorners(paintPhoto(() => WOOD_COLOR, size))).toBeNull();
  });
});
