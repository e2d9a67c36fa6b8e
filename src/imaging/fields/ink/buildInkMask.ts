import { computeQuantile } from '../computeQuantile';
import { BACKGROUND_BLOCK_SIZE } from './estimateBackground';
import type { GrayImage } from './grayImage';
import { CORE_INK, FAINT_INK, type InkMask } from './inkMask';

/** Fractions of the background's brightness by which a pixel must be darker. */
const MIN_FAINT_CONTRAST = 0.06;
const MIN_CORE_CONTRAST = 0.14;
/** Multiples of the noise level by which a pixel must be darker. */
const MIN_FAINT_NOISE_RATIO = 3;
const MIN_CORE_NOISE_RATIO = 5;
/** A background below this fraction of the paper's brightness is a banner or a picture, not a shadow. */
const SOLID_INK_BRIGHTNESS = 0.33;
/** A prime, so that the samples do not fall in columns. */
const SAMPLE_STEP = 211;

/** Returns the paper's typical brightness and the approximate standard deviation of the noise. */
function measurePaper({ data }: GrayImage): { paperLevel: number; noiseLevel: number } {
  const levels: number[] = [];
  const differences: number[] = [];
  for (let index = BACKGROUND_BLOCK_SIZE; index < data.length; index += SAMPLE_STEP) {
    levels.push(data[index]);
    differences.push(Math.abs(data[index] - data[index - BACKGROUND_BLOCK_SIZE]));
  }
  return { paperLevel: computeQuantile(levels, 0.75), noiseLevel: computeQuantile(differences, 0.5) };
}

function findDarkestNeighbor({ data, width }: GrayImage, index: number): number {
  let darkestLevel = 255;
  for (let center = index - width; center <= index + width; center += width) {
    darkestLevel = Math.min(darkestLevel, data[center - 1], data[center], data[center + 1]);
  }
  return Math.min(
    darkestLevel,
    data[index - 2],
    data[index + 2],
    data[index - 2 * width],
    data[index + 2 * width],
  );
}

/** Classifies each pixel of `image` by its contrast with `background`. A two-pixel border stays paper. */
export function buildInkMask(image: GrayImage, background: GrayImage): InkMask {
  const { data, width, height } = image;
  const { paperLevel, noiseLevel } = measurePaper(image);
  const output = new Uint8Array(data.length);
  for (let blockIndex = 0; blockIndex < background.data.length; blockIndex++) {
    const level = background.data[blockIndex];
    const isSolid = level < SOLID_INK_BRIGHTNESS * paperLevel;
    const faintLimit =
      level - Math.round(Math.max(MIN_FAINT_CONTRAST * level, MIN_FAINT_NOISE_RATIO * noiseLevel));
    const coreLimit =
      level - Math.round(Math.max(MIN_CORE_CONTRAST * level, MIN_CORE_NOISE_RATIO * noiseLevel));
    const left = (blockIndex % background.width) * BACKGROUND_BLOCK_SIZE;
    const top = Math.floor(blockIndex / background.width) * BACKGROUND_BLOCK_SIZE;
    const right = Math.min(left + BACKGROUND_BLOCK_SIZE, width - 2);
    const bottom = Math.min(top + BACKGROUND_BLOCK_SIZE, height - 2);
    for (let y = Math.max(top, 2); y < bottom; y++) {
      for (let index = y * width + Math.max(left, 2); index < y * width + right; index++) {
        if (isSolid) {
          output[index] = CORE_INK;
        } else if (data[index] < faintLimit) {
          // The true edge of a blurred mark is where it is half as dark as at its centre.
          const isCore =
            data[index] < coreLimit && 2 * data[index] <= level + findDarkestNeighbor(image, index);
          output[index] = isCore ? CORE_INK : FAINT_INK;
        }
      }
    }
  }
  return { data: output, width, height };
}
