import { isFullFrame, mapCorners, scaleCorners } from '../../../../domain/capture/cropCorners';
import { MAX_IMAGE_EDGE_PIXELS } from '../../../../domain/capture/importLimits';
import { clampValue } from '../../../../domain/geometry/clampValue';
import { detectAnswerFields } from '../../../../imaging/fields/detectAnswerFields';
import { correctPerspective } from '../../../../imaging/scan/correctPerspective';
import { DETECTION_LONG_EDGE_PIXELS, detectPageCorners } from '../../../../imaging/scan/detectPageCorners';
import { normalizeIllumination } from '../../../../imaging/scan/normalizeIllumination';
import type { Operations, PhotoSignatures } from '../protocol';
import { decodePixelImage, encodePixelImage } from './canvasImages';

export const PHOTO_OPERATIONS: Operations<keyof PhotoSignatures> = {
  async detectPageCorners({ imageBase64 }) {
    const photo = await decodePixelImage(imageBase64, { maxEdgePixels: DETECTION_LONG_EDGE_PIXELS });
    const corners = detectPageCorners(photo);
    return (
      corners &&
      mapCorners(corners, ([x, y]) => [clampValue(x / photo.width, 0, 1), clampValue(y / photo.height, 0, 1)])
    );
  },

  async renderPhoto({ imageBase64, adjustments: { quarterTurnCount, corners, isIlluminationNormalized } }) {
    const photo = await decodePixelImage(imageBase64, { quarterTurnCount });
    const page = isFullFrame(corners)
      ? photo
      : correctPerspective(photo, scaleCorners(corners, photo), MAX_IMAGE_EDGE_PIXELS);
    return encodePixelImage(isIlluminationNormalized ? normalizeIllumination(page) : page);
  },

  async detectAnswerFields({ imageBase64, words }) {
    return detectAnswerFields(await decodePixelImage(imageBase64), words);
  },
};
