export const MAX_IMAGE_EDGE_PIXELS = 3000;
export const PAGE_JPEG_QUALITY = 0.85;

/** A decoded photo takes 4 bytes per pixel, and resizing holds two copies. */
export const MAX_PHOTO_MEGAPIXELS = 64;

export const MAX_PDF_MEGABYTES = 50;
export const MAX_IMPORT_PAGE_COUNT = 100;
