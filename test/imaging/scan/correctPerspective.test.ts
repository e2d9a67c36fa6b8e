import fc from 'fast-check';
import { FULL_FRAME_CORNERS, scaleCorners } from '../../../src/domain/capture/cropCorners';
import { correctPerspective } from '../../../src/imaging/scan/correctPerspective';
import { estimateAspectRatio } from '../../../src/imaging/scan/perspective/estimateAspectRatio';
import { computeHomography, projectPoint } from '../../../src/imaging/scan/perspective/homography';
import {
  A4_ASPECT_RATIO,
  createScenePainter,
  paintImage,
  paintPhoto,
  PHOTO_SIZE,
  projectPageCorners,
  readColor,
  TYPICAL_POSE,
} from './createPagePhoto';
import { poseArbitrary } from './poseArbitrary';

describe('computeHomography', () => {
  test('maps the corners of the unit square onto the quadrilateral', () => {
    fc.assert(
      fc.property(poseArbitrary, fc.nat(3), (pose, cornerIndex) => {
        const corners = projectPageCorners(pose);

        const [x, y] = projectPoint(computeHomography(corners), ...FULL_FRAME_CORNERS[cornerIndex]);

        expect(x).toBeCloseTo(corners[cornerIndex][0]);
        expect(y).toBeCloseTo(corners[cornerIndex][1]);
      }),
    );
  });
});

describe('estimateAspectRatio', () => {
  test('is within 3% of the true ratio in any pose', () => {
    fc.assert(
      fc.property(poseArbitrary, (pose) => {
        const aspectRatio = estimateAspectRatio(projectPageCorners(pose), PHOTO_SIZE);

        expect(Math.abs(aspectRatio / pose.aspectRatio - 1)).toBeLessThan(0.03);
      }),
    );
  });

  test('recovers the ratio from a photo taken at 2x zoom', () => {
    const corners = projectPageCorners({ ...TYPICAL_POSE, rotation: 0.5, tilt: 0.7, focalLengthPixels: 780 });

    expect(estimateAspectRatio(corners, PHOTO_SIZE)).toBeCloseTo(A4_ASPECT_RATIO, 2);
  });

  test('is stable when a corner of a nearly frontal page is off by a pixel', () => {
    const errorArbitrary = fc.integer({ min: -1, max: 1 });
    fc.assert(
      fc.property(fc.nat(3), errorArbitrary, errorArbitrary, (cornerIndex, errorX, errorY) => {
        const corners = projectPageCorners({ ...TYPICAL_POSE, tilt: 0.01 });
        corners[cornerIndex][0] += errorX;
        corners[cornerIndex][1] += errorY;

        expect(estimateAspectRatio(corners, PHOTO_SIZE)).toBeCloseTo(A4_ASPECT_RATIO, 2);
      }),
    );
  });
});

describe('correctPerspective', () => {
  const corners = projectPageCorners(TYPICAL_POSE);
  const gradientPhoto = paintImage(
    PHOTO_SIZE,
    createScenePainter({ paintPage: (u, v) => [255 * u, 255 * v, 0] }),
  );

  test('moves each point of the page to its position on the flat sheet', () => {
    const page = correctPerspective(gradientPhoto, corners, 3000);
    const fractionArbitrary = fc.integer({ min: 2, max: 98 }).map((percentage) => percentage / 100);

    fc.assert(
      fc.property(fractionArbitrary, fractionArbitrary, (u, v) => {
        const [red, green] = readColor(page, u * page.width, v * page.height);

        expect(Math.hypot(red - 255 * u, green - 255 * v)).toBeLessThan(2);
      }),
    );
  });

  test('limits the long edge to maxEdgePixels at the true aspect ratio', () => {
    const { width, height } = correctPerspective(gradientPhoto, corners, 297);

    expect({ width, height }).toEqual({ width: 210, height: 297 });
  });

  test('returns the same pixels for the whole frame', () => {
    const photo = paintPhoto((x, y) => [5 * x, 5 * y, 90], { width: 31, height: 17 });

    expect(correctPerspective(photo, scaleCorners(FULL_FRAME_CORNERS, photo), 3000)).toEqual(photo);
  });

  test('rejects corners that enclose no area', () => {
    const collinearCorners = scaleCorners(FULL_FRAME_CORNERS, { width: 100, height: 0 });

    expect(() => correctPerspective(gradientPhoto, collinearCorners, 3000)).toThrow(
      'corners must enclose an area',
    );
  });
});
