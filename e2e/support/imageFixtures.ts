import sharp, { type Sharp } from 'sharp';

import type { TestFile } from './importFiles';

export const MARKED_IMAGE_SIZE = { width: 300, height: 400 };
/** Where the upright image has a black bar, as fractions of its size. The rest is blank. */
export const MARK_POSITION = [0.25, 0.11] as const;

const MARKED_IMAGE_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="300" height="400">
  <rect x="30" y="40" width="90" height="8" />
</svg>`;

/** What a camera stores for EXIF orientations 1 to 8: the image mirrored or not, and then rotated. */
const STORED_TRANSFORMS = [
  { isMirrored: false, degrees: 0 },
  { isMirrored: true, degrees: 0 },
  { isMirrored: false, degrees: 180 },
  { isMirrored: true, degrees: 180 },
  { isMirrored: true, degrees: 270 },
  { isMirrored: false, degrees: 270 },
  { isMirrored: true, degrees: 90 },
  { isMirrored: false, degrees: 90 },
];

export const TEXT_FILE: TestFile = {
  name: 'notes.jpg',
  mimeType: 'image/jpeg',
  buffer: Buffer.from('Not a picture'),
};
export const HEIC_FILE: TestFile = {
  name: 'photo.heic',
  mimeType: 'image/heic',
  buffer: Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic'),
};

function drawTransparentImage() {
  return sharp(Buffer.from(MARKED_IMAGE_SVG));
}

function drawOpaqueImage() {
  return drawTransparentImage().flatten({ background: 'white' });
}

async function encodeFile(image: Sharp): Promise<TestFile> {
  const { data, info } = await image.toBuffer({ resolveWithObject: true });
  return { name: `image.${info.format}`, mimeType: `image/${info.format}`, buffer: data };
}

export function buildExifOrientationFiles() {
  return Promise.all(
    STORED_TRANSFORMS.map(({ isMirrored, degrees }, index) =>
      encodeFile(
        drawOpaqueImage()
          .flop(isMirrored)
          .rotate(degrees)
          .withMetadata({ orientation: index + 1 })
          .jpeg(),
      ),
    ),
  );
}

export function buildEncodingFiles() {
  const images = [
    drawTransparentImage().png(),
    drawTransparentImage().webp(),
    drawOpaqueImage().toColorspace('rgb16').png(),
    drawOpaqueImage().toColorspace('cmyk').jpeg(),
    drawOpaqueImage().toColorspace('b-w').jpeg({ progressive: true }),
  ];
  return Promise.all(images.map(encodeFile));
}
