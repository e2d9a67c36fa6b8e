import { toByteArray } from 'base64-js';

import { limitSize, rotateSize } from '../../../../domain/capture/imageSizes';
import { PAGE_JPEG_QUALITY } from '../../../../domain/capture/importLimits';
import type { Size } from '../../../../domain/geometry/types';
import type { PixelImage } from '../../../../imaging/pixelImage';
import type { EncodedImage } from '../protocol';

interface DecodeOptions {
  maxEdgePixels?: number;
  quarterTurnCount?: number;
}

/** Runs `task` on a white canvas, then frees it: WebKit limits the memory of uncollected canvases. */
async function runOnCanvas<Result>(
  { width, height }: Size,
  task: (context: CanvasRenderingContext2D) => Result | Promise<Result>,
): Promise<Result> {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  try {
    const context = canvas.getContext('2d', { willReadFrequently: true });
    if (!context) {
      throw new Error(`no 2d context for a canvas of ${width} by ${height}`);
    }
    context.fillStyle = 'white';
    context.fillRect(0, 0, width, height);
    return await task(context);
  } finally {
    Object.assign(canvas, { width: 0, height: 0 });
  }
}

export function drawJpeg(
  size: Size,
  drawContent: (context: CanvasRenderingContext2D) => void | Promise<void>,
): Promise<EncodedImage> {
  return runOnCanvas(size, async (context) => {
    await drawContent(context);
    const dataUrl = context.canvas.toDataURL('image/jpeg', PAGE_JPEG_QUALITY);
    return { jpegBase64: dataUrl.slice(dataUrl.indexOf(',') + 1), width: size.width, height: size.height };
  });
}

export function encodePixelImage({ data, width, height }: PixelImage): Promise<EncodedImage> {
  return drawJpeg({ width, height }, (context) =>
    context.putImageData(new ImageData(data, width, height), 0, 0),
  );
}

/** Transparent pixels become white. */
export async function decodePixelImage(
  imageBase64: string,
  { maxEdgePixels = Infinity, quarterTurnCount = 0 }: DecodeOptions = {},
): Promise<PixelImage> {
  const bitmap = await createImageBitmap(new Blob([toByteArray(imageBase64) as Uint8Array<ArrayBuffer>]));
  const { width, height } = limitSize(bitmap, maxEdgePixels);
  const rotatedSize = rotateSize({ width, height }, quarterTurnCount);
  return runOnCanvas(rotatedSize, (context) => {
    context.imageSmoothingQuality = 'high';
    context.translate(rotatedSize.width / 2, rotatedSize.height / 2);
    context.rotate((quarterTurnCount * Math.PI) / 2);
    context.drawImage(bitmap, -width / 2, -height / 2, width, height);
    return context.getImageData(0, 0, rotatedSize.width, rotatedSize.height);
  }).finally(() => bitmap.close());
}
