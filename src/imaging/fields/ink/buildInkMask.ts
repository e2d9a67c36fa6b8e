import { computeQuantile } from '../computeQuantile';
import type { Background } from './estimateBackground';
import type { GrayImage } from '../../raster/grayImage';
import { CORE_INK, FAINT_INK, type InkMask } from './inkMask';

/** How much darker than the background a pixel must be: the larger of a fraction of it and a multiple of the noise. */
const PALE_LINE_CONTRAST = { fraction: 0.035, noiseRatio: 1.5 };
const FAINT_CONTRAST = { fraction: 0.07, noiseRatio: 3.5 };
const CORE_CONTRAST = { fraction: 0.14, noiseRatio: 5 };
/** A background below this fraction of the paper's brightness is a banner or a picture, not a shadow. */
const SOLID_INK_BRIGHTNESS = 0.33;
const PAPER_QUANTILE = 0.75;
/** A prime, so that the samples do not fall in columns. */
const SAMPLE_STEP = 211;
/** The distance in pixels of the furthest neighbour that is read. JPEG noise is correlated over less. */
const NEIGHBOR_REACH = 4;

/** The levels below which a pixel counts as each kind of ink, on one level of background. */
interface InkLimits {
  backgroundLevel: number;
  isSolid: boolean;
  paleLine: number;
  faint: number;
  core: number;
}

/** Returns the limits for each of the 256 background levels, from the paper's brightness and noise. */
function buildInkLimits({ data }: GrayImage): InkLimits[] {
  const levels: number[] = [];
  const differences: number[] = [];
  for (let index = NEIGHBOR_REACH; index < data.length; index += SAMPLE_STEP) {
    levels.push(data[index]);
    differences.push(Math.abs(data[index] - data[index - NEIGHBOR_REACH]));
  }
  const paperLevel = computeQuantile(levels, PAPER_QUANTILE);
  const noiseLevel = computeQuantile(differences, 0.5);
  return Array.from({ length: 256 }, (_, backgroundLevel) => {
    const [paleLine, faint, core] = [PALE_LINE_CONTRAST, FAINT_CONTRAST, CORE_CONTRAST].map(
      ({ fraction, noiseRatio }) =>
        backgroundLevel - Math.round(Math.max(fraction * backgroundLevel, noiseRatio * noiseLevel)),
    );
    return {
      backgroundLevel,
      isSolid: backgroundLevel < SOLID_INK_BRIGHTNESS * paperLevel,
      paleLine,
      faint,
      core,
    };
  });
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

function averageAlongAxis({ data }: GrayImage, index: number, stride: number): number {
  let sum = 0;
  for (let offset = -NEIGHBOR_REACH; offset <= NEIGHBOR_REACH; offset++) sum += data[index + offset * stride];
  return sum / (2 * NEIGHBOR_REACH + 1);
}

function classifyPixel(image: GrayImage, index: number, limits: InkLimits): number {
  const level = image.data[index];
  // The true edge of a blurred mark is where it is half as dark as at its centre, which is at most black.
  if (2 * level <= limits.backgroundLevel && level < limits.core) return CORE_INK;
  if (level < limits.core) {
    return 2 * level <= limits.backgroundLevel + findDarkestNeighbor(image, index) ? CORE_INK : FAINT_INK;
  }
  if (level < limits.faint) return FAINT_INK;
  // Noise averages out along a row or a column, and a pale line does not.
  const lineLevel = Math.min(averageAlongAxis(image, index, 1), averageAlongAxis(image, index, image.width));
  return lineLevel < limits.paleLine && findDarkestNeighbor(image, index) >= limits.core ? FAINT_INK : 0;
}

function classifyBlock(
  image: GrayImage,
  firstIndex: number,
  blockSize: number,
  limits: InkLimits,
  output: Uint8Array,
): void {
  const { data, width } = image;
  const { isSolid, paleLine } = limits;
  for (let rowStart = firstIndex; rowStart < firstIndex + blockSize * width; rowStart += width) {
    for (let index = rowStart; index < rowStart + blockSize; index++) {
      if (data[index] < paleLine) output[index] = classifyPixel(image, index, limits);
    }
    if (isSolid) output.fill(CORE_INK, rowStart, rowStart + blockSize);
  }
}

/** Classifies each pixel of `image` by its contrast with `background`. The first and last rows stay paper. */
export function buildInkMask(image: GrayImage, background: Background): InkMask {
  const { values, width, height, blockSize } = background;
  const limitsByLevel = buildInkLimits(image);
  const data = new Uint8Array(image.data.length);
  for (let row = 1; row < height - 1; row++) {
    for (let column = 0; column < width; column++) {
      const limits = limitsByLevel[values[row * width + column]];
      classifyBlock(image, (row * image.width + column) * blockSize, blockSize, limits, data);
    }
  }
  return { data, width: image.width, height: image.height };
}
