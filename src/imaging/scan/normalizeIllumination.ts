import type { PixelImage } from '../pixelImage';
import { estimateIllumination } from './illumination/estimateIllumination';
import { interpolateRow } from './illumination/interpolation';
import { isDigitalImage } from './isDigitalImage';

/** A reflectance above this fraction of the paper's is grain or noise, and becomes white. */
const WHITE_REFLECTANCE = 0.96;
/** Returns to faint pencil the contrast that the white point takes from it. */
const GAMMA = 1.3;
const TONE_STEP_COUNT = 1024;

/** The output level for each reflectance from 0 to 1. */
const TONE_CURVE = Uint8ClampedArray.from(
  { length: TONE_STEP_COUNT + 1 },
  (_, step) => 255 * (step / TONE_STEP_COUNT / WHITE_REFLECTANCE) ** GAMMA,
);

/**
 * Divides `image` by the light that falls on the paper, which removes shadows and colour casts and keeps
 * ink, pencil and pictures. Returns `image` itself when it is digital or shows no paper.
 */
export function normalizeIllumination(image: PixelImage): PixelImage {
  const illumination = isDigitalImage(image) ? null : estimateIllumination(image);
  if (illumination === null) return image;

  const { data, width, height } = image;
  const outputData = new Uint8ClampedArray(data.length).fill(255);
  const paperLevels = new Float32Array(width);
  for (let y = 0; y < height; y++) {
    for (let channel = 0; channel < 3; channel++) {
      interpolateRow(illumination[channel], (y + 0.5) / height, paperLevels);
      for (let x = 0; x < width; x++) {
        const offset = (y * width + x) * 4 + channel;
        const step = Math.floor((TONE_STEP_COUNT * data[offset]) / paperLevels[x]);
        outputData[offset] = TONE_CURVE[Math.min(step, TONE_STEP_COUNT)];
      }
    }
  }
  return { data: outputData, width, height };
}
