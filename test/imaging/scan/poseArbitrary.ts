import fc from 'fast-check';
import { A4_ASPECT_RATIO, type PagePose } from './createPagePhoto';

const LETTER_ASPECT_RATIO = 8.5 / 11;

/** Unlike `fc.double`, which favours values near 0, this is uniform over the range. */
function createUniformArbitrary(minimum: number, maximum: number): fc.Arbitrary<number> {
  return fc.nat(1000).map((step) => minimum + ((maximum - minimum) * step) / 1000);
}

/** Poses in which the whole page is in the frame of a phone's main camera. */
export const poseArbitrary: fc.Arbitrary<PagePose> = fc.record({
  aspectRatio: fc.constantFrom(A4_ASPECT_RATIO, LETTER_ASPECT_RATIO),
  scale: createUniformArbitrary(0.35, 0.55),
  rotation: createUniformArbitrary(-0.5, 0.5),
  tilt: createUniformArbitrary(0, 0.5),
  focalLengthPixels: createUniformArbitrary(350, 430),
});
