import type { Size } from '../geometry/types';

export interface ImageFile extends Size {
  uri: string;
}

/** A position as fractions of an image's width and height, so that it holds at any resolution. */
export type NormalizedPoint = [x: number, y: number];

export type CropCorners = [
  topLeft: NormalizedPoint,
  topRight: NormalizedPoint,
  bottomRight: NormalizedPoint,
  bottomLeft: NormalizedPoint,
];

/** The steps that turn a photo into a page, in the order in which they apply. */
export interface PageAdjustments {
  /** Clockwise, from 0 to 3. */
  quarterTurnCount: number;
  /** Relative to the rotated photo. */
  corners: CropCorners;
  isIlluminationNormalized: boolean;
}

export type PhotoOrigin = 'camera' | 'file';

/** A photo under review. Both of its files are temporary. */
export interface DraftPage {
  id: string;
  photo: ImageFile;
  /** A smaller copy of `photo`, for display and page detection. */
  previewPhoto: ImageFile;
  /** Relative to the rotated photo. Undefined until detection ends; null when it finds no page. */
  detectedCorners?: CropCorners | null;
  adjustments: PageAdjustments;
}

/** Where new pages are saved: as a new item in a folder (null for Unfiled), or at the end of an item. */
export type PageDestination = { folderId: string | null } | { itemId: string };
