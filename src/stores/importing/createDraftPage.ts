import { FULL_FRAME_CORNERS } from '../../domain/capture/cropCorners';
import type { FileFormat } from '../../domain/capture/detectFileFormat';
import { ImportError } from '../../domain/capture/importError';
import { MAX_IMAGE_EDGE_PIXELS, MAX_PHOTO_MEGAPIXELS } from '../../domain/capture/importLimits';
import type { DraftPage, ImageFile } from '../../domain/capture/types';
import type { ImageTransform } from '../../services/imageManipulator';
import { readFileFormat } from '../../services/readFileFormat';
import type { Services } from '../../services/services';
import { StorageFullError } from '../../services/storageFullError';
import { discardFiles } from './discardFiles';

/** Fills a tablet's review screen at 2x pixel density. */
const PREVIEW_EDGE_PIXELS = 1600;
/** Above the page's quality, because a draft is encoded again when it is saved. */
const DRAFT_JPEG_QUALITY = 0.95;

type Dependencies = Pick<Services, 'fileStorage' | 'idGenerator' | 'imageManipulator'>;

function buildTransform(fileFormat: FileFormat, maxEdgePixels: number): ImageTransform {
  // Other formats may have transparency, which PNG keeps until the image processor paints it white.
  const format = fileFormat === 'jpeg' || fileFormat === 'heic' ? 'jpeg' : 'png';
  return { maxEdgePixels, format, quality: DRAFT_JPEG_QUALITY };
}

async function createUprightCopy(
  { imageManipulator }: Dependencies,
  sourceUri: string,
  fileFormat: FileFormat,
): Promise<ImageFile> {
  try {
    const { width, height } = await imageManipulator.readImageSize(sourceUri);
    // A camera sold as 64 megapixels takes photos of slightly more, such as 9248 by 6936.
    if (Math.floor((width * height) / 1_000_000) > MAX_PHOTO_MEGAPIXELS) {
      throw new ImportError(
        'photoTooLarge',
        `photo must be at most ${MAX_PHOTO_MEGAPIXELS} megapixels, received ${width} by ${height}`,
      );
    }
    return await imageManipulator.transformImage(
      sourceUri,
      buildTransform(fileFormat, MAX_IMAGE_EDGE_PIXELS),
    );
  } catch (error) {
    if (error instanceof ImportError || error instanceof StorageFullError) {
      throw error;
    }
    throw new ImportError(
      fileFormat === 'heic' ? 'unsupportedHeic' : 'unreadableImage',
      `decoding failed: ${error}`,
    );
  }
}

/** Copies the photo at `sourceUri` into a page that keeps the whole frame. Leaves no file when it rejects. */
export async function createDraftPage(dependencies: Dependencies, sourceUri: string): Promise<DraftPage> {
  const { fileStorage, idGenerator, imageManipulator } = dependencies;
  const fileFormat = await readFileFormat(fileStorage, sourceUri);
  const photo = await createUprightCopy(dependencies, sourceUri, fileFormat);
  try {
    return {
      id: idGenerator.generateId(),
      photo,
      previewPhoto: await imageManipulator.transformImage(
        photo.uri,
        buildTransform(fileFormat, PREVIEW_EDGE_PIXELS),
      ),
      adjustments: { quarterTurnCount: 0, corners: FULL_FRAME_CORNERS, isIlluminationNormalized: true },
    };
  } catch (error) {
    await discardFiles(fileStorage, [photo.uri]);
    throw error;
  }
}
