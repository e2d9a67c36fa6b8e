import type { ImagePoint, Quadrilateral, Size } from '../../../src/domain/geometry/types';
import type { PixelImage } from '../../../src/imaging/pixelImage';

export type Color = [red: number, green: number, blue: number];
export type Painter = (x: number, y: number) => Color;

export const PHOTO_SIZE: Size = { width: 360, height: 480 };
export const PAPER_COLOR: Color = [228, 228, 232];
export const INK_COLOR: Color = [50, 50, 60];
export const WOOD_COLOR: Color = [150, 105, 65];
export const A4_ASPECT_RATIO = 210 / 297;

/** How a page lies in front of a pinhole camera. Angles are in radians. */
export interface PagePose {
  aspectRatio: number;
  /** The fraction of the photo's height that the page covers when it faces the camera. */
  scale: number;
  rotation: number;
  tilt: number;
  focalLengthPixels: number;
}

export const TYPICAL_POSE: PagePose = {
  aspectRatio: A4_ASPECT_RATIO,
  scale: 0.68,
  rotation: 0.12,
  tilt: 0.3,
  focalLengthPixels: 390,
};

export function paintImage({ width, height }: Size, getColor: Painter): PixelImage {
  const data = new Uint8ClampedArray(width * height * 4).fill(255);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) data.set(getColor(x + 0.5, y + 0.5), (y * width + x) * 4);
  }
  return { data, width, height };
}

/** Paints an image and adds repeatable sensor noise of up to 3 levels. */
export function paintPhoto(getColor: Painter, size = PHOTO_SIZE): PixelImage {
  let noiseState = 1;
  return paintImage(size, (x, y) => {
    noiseState = (noiseState * 75) % 65537;
    const noise = (noiseState % 7) - 3;
    const color = getColor(x, y);
    return [color[0] + noise, color[1] + noise, color[2] + noise];
  });
}

export function readColor({ data, width }: PixelImage, x: number, y: number): Color {
  const offset = (Math.floor(y) * width + Math.floor(x)) * 4;
  return [data[offset], data[offset + 1], data[offset + 2]];
}

export function scaleColor(color: Color, factor: number): Color {
  return [color[0] * factor, color[1] * factor, color[2] * factor];
}

/** Returns whether the page position (`u`, `v`), each from 0 to 1, is on a stroke of simulated text. */
export function isOnText(u: number, v: number): boolean {
  const isInsideMargins = u > 0.1 && u < 0.9 && v > 0.08 && v < 0.92;
  return isInsideMargins && (v * 20) % 1 < 0.3 && (u * 45) % 1 < 0.3;
}

export function paintTextPage(u: number, v: number): Color {
  return isOnText(u, v) ? INK_COLOR : PAPER_COLOR;
}

export function projectPageCorners({
  aspectRatio,
  scale,
  rotation,
  tilt,
  focalLengthPixels,
}: PagePose): Quadrilateral {
  function projectCorner(signX: number, signY: number): ImagePoint {
    const pageX = (signX * aspectRatio * scale * PHOTO_SIZE.height) / 2;
    const pageY = (signY * scale * PHOTO_SIZE.height) / 2;
    const deskX = pageX * Math.cos(rotation) - pageY * Math.sin(rotation);
    const deskY = pageX * Math.sin(rotation) + pageY * Math.cos(rotation);
    const depth = 1 - (deskY * Math.sin(tilt)) / focalLengthPixels;
    return [PHOTO_SIZE.width / 2 + deskX / depth, PHOTO_SIZE.height / 2 + (deskY * Math.cos(tilt)) / depth];
  }
  return [projectCorner(-1, -1), projectCorner(1, -1), projectCorner(1, 1), projectCorner(-1, 1)];
}

interface SceneOptions {
  pose?: PagePose;
  /** Receives page positions from 0 to 1. */
  paintPage?: Painter;
  paintDesk?: Painter;
}

/** Returns a painter that casts a ray from each photo position onto the page or the desk. */
export function createScenePainter({
  pose = TYPICAL_POSE,
  paintPage = paintTextPage,
  paintDesk = () => WOOD_COLOR,
}: SceneOptions = {}): Painter {
  const [rotationSine, tiltSine] = [pose.rotation, pose.tilt].map(Math.sin);
  const [rotationCosine, tiltCosine] = [pose.rotation, pose.tilt].map(Math.cos);
  const pageHeight = pose.scale * PHOTO_SIZE.height;

  return (x, y) => {
    const rayX = x - PHOTO_SIZE.width / 2;
    const rayY = y - PHOTO_SIZE.height / 2;
    const depth = tiltCosine / (tiltCosine + (rayY * tiltSine) / pose.focalLengthPixels);
    const deskX = rayX * depth;
    const deskY = (rayY * depth) / tiltCosine;
    const u = 0.5 + (deskX * rotationCosine + deskY * rotationSine) / (pageHeight * pose.aspectRatio);
    const v = 0.5 + (deskY * rotationCosine - deskX * rotationSine) / pageHeight;
    return u >= 0 && u <= 1 && v >= 0 && v <= 1 ? paintPage(u, v) : paintDesk(x, y);
  };
}

export function createPagePhoto(options?: SceneOptions): PixelImage {
  return paintPhoto(createScenePainter(options));
}
